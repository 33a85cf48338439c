import type { FoodAtHome, Preferences, RecipeDraft } from '@zestover/core';

export type { FoodAtHome, RecipeDraft };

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

export interface WeekBrief {
  /**
   * A food may be used on day `d` only if `d <= usableDays`. That is Infinity for food that is never held
   * back, though it still counts as expired after `daysLeft`.
   */
  stock: readonly (FoodAtHome & { usableDays: number })[];
  preferences: Preferences;
  /** The days that need a dinner, counted from today, ascending. */
  days: readonly number[];
  avoid: readonly string[];
}

export interface RecipeWriter {
  write(brief: RecipeBrief, signal: AbortSignal): Promise<RecipeDraft[]>;
  /** One dinner for each of the brief's days, in order, from a writer that can weigh a whole week at once. */
  writeWeek?(brief: WeekBrief): RecipeDraft[];
}
