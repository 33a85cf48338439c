import { weigh, type Amount } from '@zestover/core';
import type { Ingredient } from '../ingredients';
import type { Portion } from '../ingredients/handling';
import type { Lot } from './larder';

export interface Measured extends Amount {
  grams: number;
}

const TEASPOONS_IN_TABLESPOON = 3;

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
