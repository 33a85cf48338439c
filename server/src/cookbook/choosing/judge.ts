import type { Preferences } from '@zestover/core';
import { DINNER_SIZE, isTooHeavy, totalOf } from './dinner-size';
import type { FilledDish, Helping } from './fill-dish';
import { pointsForUsing } from './larder';

const LEAST_PROTEIN_GRAMS = 22;

/** Counted in everyday things to buy. */
const DRAWBACK = {
  basic: 0.1,
  everyday: 1,
  meatOrFish: 1.3,
  hardToFind: 2.5,
  /** For each time as much again that is bought in order to use up the last of a food. */
  toppingUp: 1,
  /** Something on toast is barely a dinner. */
  toast: 1,
  perKcalOffGoal: 1 / 90,
  mostForGoal: 6,
  /** Enough that it is served only when nothing lighter uses the food that cannot wait. */
  tooHeavy: 30,
  perProteinGramShort: 0.1,
};
const MOST_TOP_UPS_COUNTED = 8;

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
  const price = ingredient.isMeatOrFish ? DRAWBACK.meatOrFish : DRAWBACK.everyday;
  return (
    (ingredient.isHardToFind ? DRAWBACK.hardToFind : price) +
    (supply ? Math.min(amount.grams / supply.grams - 1, MOST_TOP_UPS_COUNTED) * DRAWBACK.toppingUp : 0)
  );
}

export function judge({ dish, helpings }: FilledDish, preferences: Preferences): Judged {
  let [rescued, bonus, drawbacks] = [0, 0, 0];
  for (const helping of helpings) {
    const { amount, supply } = helping;
    drawbacks += troubleToBuy(helping);
    if (!supply) continue;
    rescued += pointsForUsing(supply.lots, amount.grams);
    bonus += supply.bonus;
  }
  if (dish.kind === 'toast') drawbacks += DRAWBACK.toast;
  if (dish.kind !== 'dessert') {
    const { goal, servings } = preferences;
    const [kcal, protein] = [totalOf('kcal', helpings) / servings, totalOf('proteinG', helpings) / servings];
    const offGoal = Math.max(0, DINNER_SIZE[goal].least - kcal, kcal - DINNER_SIZE[goal].most);
    drawbacks += Math.min(offGoal * DRAWBACK.perKcalOffGoal, DRAWBACK.mostForGoal);
    drawbacks += Math.max(0, LEAST_PROTEIN_GRAMS - protein) * DRAWBACK.perProteinGramShort;
    if (isTooHeavy(helpings, preferences)) drawbacks += DRAWBACK.tooHeavy;
  }
  return { dish, helpings, rescued, bonus, drawbacks };
}
