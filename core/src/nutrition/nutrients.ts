import { foldText } from '../food/fold-text';
import type { Food, Nutrients } from '../food/food';

export interface Helping {
  grams: number;
  per100g: Nutrients;
}

const SAYS_RAW = /\b(raw|uncooked|dry|crue?s?)\b/;
const SAYS_COOKED = /\b(cooked|boiled|steamed|roast|roasted|grilled|leftovers?|cuite?s?|restes?)\b/;
const SAYS_DRAINED = /^drained\b|\b(drained weight|poids egoutte)\b/;

/** A recipe weighs its beans with the tin's liquid, unless it calls for cooked or drained beans. */
export function eatenShare({ drainedShare = 1 }: Food, name: string): number {
  const folded = foldText(name);
  return SAYS_COOKED.test(folded) || SAYS_DRAINED.test(folded) ? 1 : drainedShare;
}

/** A recipe weighs its rice dry, unless it calls for cooked rice. */
export function asWeighed(food: Food, name: string): Nutrients {
  return food.cooked && SAYS_COOKED.test(foldText(name)) ? food.cooked : food.nutrients;
}

/** Spinach on a plate is cooked, unless it is called raw. */
export function asServed(food: Food, name: string): Nutrients {
  return food.cooked && !SAYS_RAW.test(foldText(name)) ? food.cooked : food.nutrients;
}

export function amountIn({ grams, per100g }: Helping, nutrient: keyof Nutrients): number {
  return (grams * per100g[nutrient]) / 100;
}

export function totalOf(helpings: readonly Helping[], nutrient: keyof Nutrients): number {
  return helpings.reduce((total, helping) => total + amountIn(helping, nutrient), 0);
}

/** In whole numbers, since the figures are no finer than that. */
export function macrosOf(helpings: readonly Helping[], servings = 1) {
  const perServing = (nutrient: keyof Nutrients) => Math.round(totalOf(helpings, nutrient) / servings);
  return {
    kcal: perServing('kcal'),
    proteinG: perServing('proteinG'),
    carbsG: perServing('carbsG'),
    fatG: perServing('fatG'),
  };
}
