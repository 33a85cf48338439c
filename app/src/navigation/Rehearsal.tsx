import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { Activity } from 'react';
import { Chip } from '../components/Chip';
import { SearchField } from '../components/SearchField';
import { SwipeRow } from '../components/SwipeRow';
import { Tag } from '../components/Tag';
import { Tabs } from './Tabs';

const Stack = createStackNavigator();
const nothing = () => null;

const fridgeParts = () => (
  <>
    <SearchField label="" value="" onChangeText={nothing} />
    <Chip label="" onPress={nothing} />
    <SwipeRow actions={[]} onPress={nothing}>
      {() => <Tag label="" look="green" />}
    </SwipeRow>
  </>
);

const EmptyTabs = () => <Tabs screenLayout={fridgeParts} />;

/**
 * Draws the signed-in frame unseen while the cook fetches a code, which halves the wait after Sign in.
 * React does this in idle moments, and runs none of its effects.
 */
export function Rehearsal() {
  return (
    <Activity mode="hidden">
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={EmptyTabs} />
        </Stack.Navigator>
      </NavigationContainer>
    </Activity>
  );
}
