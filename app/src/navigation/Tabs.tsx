import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect, type ReactElement } from 'react';
import { CookScreen } from '../screens/Cook/CookScreen';
import { FridgeScreen } from '../screens/Fridge/FridgeScreen';
import { ImpactScreen } from '../screens/Impact/ImpactScreen';
import { ProfileScreen } from '../screens/Profile/ProfileScreen';
import { useArrivals } from '../store/arrivals';
import { useRoutes, type TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs({ screenLayout }: { screenLayout?(): ReactElement }) {
  useFollowingArrivals();
  return (
    <Tab.Navigator
      screenLayout={screenLayout}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Fridge" getComponent={() => FridgeScreen} />
      <Tab.Screen name="Cook" getComponent={() => CookScreen} />
      <Tab.Screen name="Impact" getComponent={() => ImpactScreen} />
      <Tab.Screen name="Profile" getComponent={() => ProfileScreen} />
    </Tab.Navigator>
  );
}

function useFollowingArrivals() {
  const routes = useRoutes();
  const { sharedCode, tappedAlert } = useArrivals();

  useEffect(() => {
    if (sharedCode) routes.navigate('SharedRecipe', { code: sharedCode });
    else if (tappedAlert) routes.navigate('Urgent');
    else return;
    useArrivals.setState({ sharedCode: undefined, tappedAlert: false });
  }, [routes, sharedCode, tappedAlert]);
}
