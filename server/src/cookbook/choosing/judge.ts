import type { Goal, Preferences } from '@zestover/core';
import { mustBeBought, type FilledDish } from './fill-dish';
import { pointsForUsing } from './larder';

/** Kilocalories in a serving of dinner. */
const DINNER_SIZE: Record<Goal, { least: number; most: number }> = {
  lose: { least: 300, most: 500 },
  balanced: { least: 400, most: 800 },
  maintain: { least: 400, most: 800 },
  gain: { least: 700, most: 1200 },
};
/** Missing the goal by this much is as bad as having to buy one more thing. */
const KCAL_PER_DRAWBACK = 120;
const DRAWBACK_OF_BASIC = 0.1;

export interface Judged extends FilledDish {
  /** Points for the grams that it uses. */
  rescued: number;
  /** Points for the foods that it uses. */
  bonus: number;
  /** Shopping and distance from the goal, counted in things to buy. */
  drawbacks: number;
}

export function judge({ dish, helpings }: FilledDish, { goal, servings }: Preferences): Judged {
  const judged = { dish, helpings, rescued: 0, bonus: 0, drawbacks: 0 };
  let kcal = 0;
  for (const helping of helpings) {
    const { ingredient, amount, supply } = helping;
    kcal += (amount.grams * ingredient.food.nutrients.kcal) / 100 / servings;
    if (mustBeBought(helping)) judged.drawbacks += ingredient.isBasic ? DRAWBACK_OF_BASIC : 1;
    if (!supply) continue;
    judged.rescued += pointsForUsing(supply, amount.grams);
    judged.bonus += supply.bonus;
  }
  const { least, most } = DINNER_SIZE[goal];
  if (dish.kind !== 'dessert') judged.drawbacks += Math.max(0, least - kcal, kcal - most) / KCAL_PER_DRAWBACK;
  return judged;
}
