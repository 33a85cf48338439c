import type { Amount, DishKind, Preferences } from '@zestover/core';

/** A food at home that has passed the user's restrictions and its date. */
export interface FoodAtHome {
  name: string;
  /** Missing when the cook only named the food: assume that there is enough. */
  amount?: Amount & { grams: number };
  /** Missing when the food is not a fridge item. */
  daysLeft?: number;
}

export interface RecipeBrief {
  /** What to build the recipes around, most urgent first. */
  listed: readonly FoodAtHome[];
  /** The rest of the fridge, soonest first. */
  stock: readonly FoodAtHome[];
  preferences: Preferences;
  /** The `dish` of each recipe that should not come again. */
  avoid: readonly string[];
  count: number;
}

/** A writer only proposes. The caller checks the draft, scales it and links it to the fridge. */
export interface RecipeDraft {
  /** The same for every version of one dish. */
  dish: string;
  kind: DishKind;
  title: string;
  minutes: number;
  servings: number;
  ingredients: (Amount & { name: string })[];
  steps: string[];
}

export interface RecipeWriter {
  write(brief: RecipeBrief, signal: AbortSignal): Promise<RecipeDraft[]>;
}
