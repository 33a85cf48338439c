import type { Goal, Preferences } from '@zestover/core';
import type { Helping } from './fill-dish';

/** Kilocalories in a serving of dinner: what the goal calls for, and the most that saving food can excuse. */
export const DINNER_SIZE: Record<Goal, { least: number; most: number; limit: number }> = {
  lose: { least: 330, most: 520, limit: 700 },
  balanced: { least: 430, most: 800, limit: 900 },
  maintain: { least: 430, most: 800, limit: 900 },
  gain: { least: 720, most: 1150, limit: 1200 },
};

export function totalOf(nutrient: 'kcal' | 'proteinG', helpings: readonly Helping[]): number {
  return helpings.reduce((total, { ingredient, amount }) => {
    const { nutrients, drainedShare = 1 } = ingredient.food;
    return total + (amount.grams * drainedShare * nutrients[nutrient]) / 100;
  }, 0);
}

/** A joint is roasted whole however few sit down to it, and its recipe says to keep the rest. */
export function isTooHeavy(helpings: readonly Helping[], { goal, servings }: Preferences): boolean {
  if (totalOf('kcal', helpings) / servings <= DINNER_SIZE[goal].limit) return false;
  return !helpings.some(({ ingredient }) => ingredient.handling.roastPerKg);
}
