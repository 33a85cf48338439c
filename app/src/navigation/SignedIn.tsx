import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { enableScreens } from 'react-native-screens';
import { useExpiryAlerts } from '../hooks/use-alerts';
import { useKeepingUp } from '../hooks/use-keeping-up';
import { useUser } from '../hooks/use-resource';
import { WizardScreen } from '../screens/Auth/WizardScreen';
import { CommunityScreen } from '../screens/Community/CommunityScreen';
import { SharedRecipeScreen } from '../screens/Community/SharedRecipeScreen';
import { FavouritesScreen } from '../screens/Cook/FavouritesScreen';
import { PickerScreen } from '../screens/Cook/PickerScreen';
import { RecipeScreen } from '../screens/Cook/RecipeScreen';
import { RecipeResultsScreen } from '../screens/Cook/RecipeResultsScreen';
import { AddScreen } from '../screens/Fridge/AddScreen';
import { UrgentScreen } from '../screens/Fridge/UrgentScreen';
import { ShoppingScreen } from '../screens/Plan/ShoppingScreen';
import { WeekScreen } from '../screens/Plan/WeekScreen';
import { PaywallScreen } from '../screens/Profile/PaywallScreen';
import { PreferencesScreen } from '../screens/Profile/PreferencesScreen';
import { CameraScreen } from '../screens/Scan/CameraScreen';
import { DetectionReviewScreen } from '../screens/Scan/DetectionReviewScreen';
import { DishHistoryScreen } from '../screens/Scan/DishHistoryScreen';
import { DishResultScreen } from '../screens/Scan/DishResultScreen';
import { ReceiptReviewScreen } from '../screens/Scan/ReceiptReviewScreen';
import { ItemSheetHost } from '../screens/Fridge/ItemSheetHost';
import { layout } from '../styles/theme';
import type { Routes } from './routes';
import { Tabs } from './Tabs';

// Already on for phones. In a browser it takes hidden screens out of the keyboard's reach.
enableScreens();

const Stack = createStackNavigator<Routes>();

export function SignedIn() {
  const { onboarded } = useUser();
  useKeepingUp();
  return (
    <GestureHandlerRootView style={layout.fill}>
      <NavigationContainer documentTitle={{ enabled: false }}>
        <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: layout.fill }}>
          {onboarded ? (
            <>
              <Stack.Screen name="Tabs" component={Tabs} />
              <Stack.Screen name="Add" getComponent={() => AddScreen} />
              <Stack.Screen name="Urgent" getComponent={() => UrgentScreen} />
              <Stack.Screen name="Camera" getComponent={() => CameraScreen} />
              <Stack.Screen name="DetectionReview" getComponent={() => DetectionReviewScreen} />
              <Stack.Screen name="ReceiptReview" getComponent={() => ReceiptReviewScreen} />
              <Stack.Screen name="DishResult" getComponent={() => DishResultScreen} />
              <Stack.Screen name="DishHistory" getComponent={() => DishHistoryScreen} />
              <Stack.Screen name="Picker" getComponent={() => PickerScreen} />
              <Stack.Screen name="RecipeResults" getComponent={() => RecipeResultsScreen} />
              <Stack.Screen name="Recipe" getComponent={() => RecipeScreen} />
              <Stack.Screen name="Favourites" getComponent={() => FavouritesScreen} />
              <Stack.Screen name="Week" getComponent={() => WeekScreen} />
              <Stack.Screen name="Shopping" getComponent={() => ShoppingScreen} />
              <Stack.Screen name="Community" getComponent={() => CommunityScreen} />
              <Stack.Screen name="SharedRecipe" getComponent={() => SharedRecipeScreen} />
              <Stack.Screen name="Preferences" getComponent={() => PreferencesScreen} />
              <Stack.Screen name="Paywall" getComponent={() => PaywallScreen} />
            </>
          ) : (
            <Stack.Screen name="Wizard" getComponent={() => WizardScreen} />
          )}
        </Stack.Navigator>
        <ItemSheetHost />
        <ExpiryAlerts />
      </NavigationContainer>
    </GestureHandlerRootView>
  );
}

/** A component of its own, so that a change in the fridge does not redraw the navigator. */
function ExpiryAlerts() {
  useExpiryAlerts();
  return null;
}
