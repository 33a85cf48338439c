import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';
import type { DishScan, ListedIngredient, Recipe } from '@zestover/core';

export type ScanKind = 'fridge' | 'receipt' | 'dish';
type PaywallReason = 'fridge' | 'dish' | 'week' | 'shopping' | 'profile';

export type TabRoutes = {
  Fridge: undefined;
  Cook: undefined;
  Impact: undefined;
  Profile: undefined;
};

export type Routes = {
  Wizard: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Add: undefined;
  Urgent: undefined;
  Camera: { kind: ScanKind };
  /** The photo is a temporary file, so a review that is resumed later has none. */
  DetectionReview: { photoUri: string } | undefined;
  ReceiptReview: undefined;
  DishResult: { scan: DishScan };
  DishHistory: undefined;
  Picker: { chosen: ListedIngredient[] } | undefined;
  RecipeResults: { ingredients: ListedIngredient[]; without?: string[] };
  Recipe: { recipe: Recipe };
  Favourites: undefined;
  Week: undefined;
  Shopping: undefined;
  Community: undefined;
  SharedRecipe: { code: string };
  Preferences: undefined;
  Paywall: { reason: PaywallReason };
};

export type ScreenProps<Name extends keyof Routes> = StackScreenProps<Routes, Name>;

export const useRoutes = () => useNavigation<StackNavigationProp<Routes>>();
