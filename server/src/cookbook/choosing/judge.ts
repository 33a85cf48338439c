import type { Goal, Preferences } from '@zestover/core';
import type { FilledDish, Helping } from './fill-dish';
import { pointsForUsing } from './larder';

/** Kilocalories in a serving of dinner. */
const DINNER_SIZE: Record<Goal, { least: number; most: number }> = {
  lose: { least: 330, most: 520 },
  balanced: { least: 430, most: 800 },
  maintain: { least: 430, most: 800 },
  gain: { least: 720, most: 1150 },
};
const LEAST_PROTEIN_GRAMS = 18;

/** Counted in everyday things to buy. */
const DRAWBACK = {
  basic: 0.1,
  everyday: 1,
  /** Meat, fish, or a food that small shops do not sell. */
  dear: 1.8,
  /** Buying more of a food in order to use up the last of it. */
  toppingUp: 0.8,
  perKcalOffGoal: 1 / 120,
  mostForGoal: 3,
  perProteinGramShort: 0.1,
};

export interface Judged extends FilledDish {
  /** Points for the grams that it uses. */
  rescued: number;
  /** Points for the foods that it uses. */
  bonus: number;
  /** Its shopping, and how far it is from the dinner that the goal calls for. */
  drawbacks: number;
}

function troubleToBuy({ ingredient, amount, supply }: Helping): number {
  if (supply && amount.grams <= supply.grams) return 0;
  if (ingredient.isBasic) return DRAWBACK.basic;
  const { category } = ingredient.food;
  const isDear = category === 'meat' || category === 'fish' || ingredient.handling.hardToFind;
  return (isDear ? DRAWBACK.dear : DRAWBACK.everyday) + (supply ? DRAWBACK.toppingUp : 0);
}

export function judge({ dish, helpings }: FilledDish, { goal, servings }: Preferences): Judged {
  let [rescued, bonus, drawbacks, kcal, protein] = [0, 0, 0, 0, 0];
  for (const helping of helpings) {
    const { ingredient, amount, supply } = helping;
    const hundredsEach = amount.grams / 100 / servings;
    kcal += hundredsEach * ingredient.food.nutrients.kcal;
    protein += hundredsEach * ingredient.food.nutrients.proteinG;
    drawbacks += troubleToBuy(helping);
    if (!supply) continue;
    rescued += pointsForUsing(supply, amount.grams);
    bonus += supply.bonus;
  }
  if (dish.kind !== 'dessert') {
    const offGoal = Math.max(0, DINNER_SIZE[goal].least - kcal, kcal - DINNER_SIZE[goal].most);
    drawbacks += Math.min(offGoal * DRAWBACK.perKcalOffGoal, DRAWBACK.mostForGoal);
    drawbacks += Math.max(0, LEAST_PROTEIN_GRAMS - protein) * DRAWBACK.perProteinGramShort;
  }
  return { dish, helpings, rescued, bonus, drawbacks };
}
