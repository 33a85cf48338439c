import { weigh, type Amount, type Food } from '@zestover/core';
import type { Slot } from '../dishes/dish';
import type { Ingredient } from '../ingredients';
import type { Portion } from '../ingredients/handling';
import type { Lot } from './larder';

export interface Measured extends Amount {
  grams: number;
}

const TEASPOONS_IN_TABLESPOON = 3;
/** As shares of the amount that the dish asks for. */
const WHOLE_PACK = { least: 0.8, most: 1.34 };

/** The finest difference that a cook would measure at this size. */
function stepOf({ quantity, unit }: Portion, indivisible = false): number {
  if (unit === 'pinch' || indivisible) return 1;
  if (unit === 'pcs' || unit === 'tsp' || unit === 'tbsp') {
    if (quantity < 0.375) return 0.25;
    return quantity < (unit === 'pcs' ? 1 : 2) ? 0.5 : 1;
  }
  if (quantity < 30) return 5;
  if (quantity < 100) return 10;
  return quantity < 300 ? 25 : 50;
}

function inHandySpoons({ quantity, unit }: Portion): Portion {
  if (unit === 'tsp' && quantity >= TEASPOONS_IN_TABLESPOON)
    return { quantity: quantity / TEASPOONS_IN_TABLESPOON, unit: 'tbsp' };
  if (unit === 'tbsp' && quantity < 0.8) return { quantity: quantity * TEASPOONS_IN_TABLESPOON, unit: 'tsp' };
  return { quantity, unit };
}

/** So many portions, rounded as a recipe would give them. */
export function measure(ingredient: Ingredient, portions: number, pieceGrams?: number): Measured {
  const { portion, indivisible } = ingredient.handling;
  const exact = inHandySpoons({ quantity: portion.quantity * portions, unit: portion.unit });
  const step = stepOf(exact, indivisible);
  const amount = {
    quantity: Math.max(1, Math.round(exact.quantity / step)) * step,
    unit: exact.unit,
    grams: 0,
  };
  amount.grams = weigh(amount, pieceGrams ?? ingredient.food.pieceGrams);
  return amount;
}

export const packGrams = (food: Food) => weigh(food.pack, food.pieceGrams);

/** What is bought for a dish is a whole pack or tin, where that is near enough. */
export function measureToBuy(ingredient: Ingredient, portions: number, { exact }: Slot): Measured {
  const amount = measure(ingredient, portions);
  if (exact || (amount.unit !== 'g' && amount.unit !== 'ml')) return amount;
  const grams = Math.round(amount.grams / packGrams(ingredient.food)) * packGrams(ingredient.food);
  const isNear = grams >= amount.grams * WHOLE_PACK.least && grams <= amount.grams * WHOLE_PACK.most;
  const { pack, pieceGrams } = ingredient.food;
  return isNear
    ? measureAll({ ingredient, grams, pieceGrams: pack.unit === 'pcs' ? pieceGrams : undefined })
    : amount;
}

/** The whole of a lot, in pieces if that is how the cook counts it. */
export function measureAll({ ingredient, grams, pieceGrams }: Lot): Measured {
  const { food } = ingredient;
  const { portion, indivisible, roastPerKg } = ingredient.handling;
  if (pieceGrams && (food.plural || portion.unit === 'pcs') && Number.isInteger((4 * grams) / pieceGrams))
    return { quantity: grams / pieceGrams, unit: 'pcs', grams };
  if (indivisible && !roastPerKg) {
    return { quantity: Math.max(1, Math.round(grams / (pieceGrams ?? food.pieceGrams))), unit: 'pcs', grams };
  }
  const isPoured = portion.unit === 'ml' || food.pack.unit === 'ml' || food.pack.unit === 'l';
  return { quantity: Math.max(1, Math.round(grams)), unit: isPoured ? 'ml' : 'g', grams };
}

export function portionsIn({ ingredient, grams, pieceGrams }: Lot): number {
  const { portion } = ingredient.handling;
  return (
    grams / (pieceGrams && portion.unit === 'pcs' ? pieceGrams * portion.quantity : ingredient.portionGrams)
  );
}
