import { weigh, type Food } from '@zestover/core';
import type { Slot } from '../dishes/dish';
import type { Ingredient } from '../ingredients';
import type { Portion } from '../ingredients/handling';
import type { Lot } from './larder';

export interface Measured extends Portion {
  grams: number;
}

const TEASPOONS_IN_TABLESPOON = 3;
/** Any more carrots or onions than this are weighed. */
const MOST_COUNTED = 6.5;
/** A dish takes whole packs that come to these shares of its amount. */
const WHOLE_PACKS = { least: 0.75, most: 1.25 };
/** Pieces of this size are counted if the cook counts them: sausages and courgettes, but not prawns or pumpkins. */
const HANDY_PIECE_GRAMS = { least: 40, most: 310 };

export const packGrams = (food: Food) => weigh(food.pack, food.pieceGrams);

/** The finest difference that a cook would measure at this size. */
function stepOf(quantity: number, unit: Portion['unit']): number {
  if (unit === 'pinch') return 1;
  if (unit === 'pcs' || unit === 'tsp' || unit === 'tbsp') {
    if (quantity < 0.375) return 0.25;
    return quantity < (unit === 'pcs' ? 1 : 2) ? 0.5 : 1;
  }
  if (quantity < 5) return 1;
  if (quantity < 30) return 5;
  if (quantity < 100) return 10;
  if (quantity < 300) return 25;
  return quantity < 1000 ? 50 : 100;
}

function tidy(quantity: number, unit: Portion['unit'], { handling, food }: Ingredient): number {
  const isWhole = unit === 'pcs' && (handling.indivisible || food.category === 'meat');
  const step = isWhole ? 1 : stepOf(quantity, unit);
  return Math.max(1, Math.round(quantity / step)) * step;
}

/** So many portions, rounded as a recipe would give them. */
export function measure(ingredient: Ingredient, portions: number, pieceGrams?: number): Measured {
  let { quantity, unit } = ingredient.handling.portion;
  quantity *= portions;
  const isHandy = pieceGrams && pieceGrams >= HANDY_PIECE_GRAMS.least && pieceGrams <= HANDY_PIECE_GRAMS.most;
  if (unit === 'g' && isHandy && ingredient.food.plural) [quantity, unit] = [quantity / pieceGrams, 'pcs'];
  else if (unit === 'pcs' && quantity > MOST_COUNTED && !pieceGrams && !ingredient.handling.indivisible)
    [quantity, unit] = [quantity * ingredient.food.pieceGrams, 'g'];
  else if (unit === 'tsp' && quantity > TEASPOONS_IN_TABLESPOON - 0.6)
    [quantity, unit] = [quantity / TEASPOONS_IN_TABLESPOON, 'tbsp'];
  else if (unit === 'tbsp' && quantity < 0.8) [quantity, unit] = [quantity * TEASPOONS_IN_TABLESPOON, 'tsp'];
  const amount = { quantity: tidy(quantity, unit, ingredient), unit, grams: 0 };
  amount.grams = weigh(amount, pieceGrams ?? ingredient.food.pieceGrams);
  return amount;
}

/** What is bought for a dish is a whole pack or tin, where that is near enough. */
export function measureToBuy(ingredient: Ingredient, portions: number, { exact }: Slot): Measured {
  const { food } = ingredient;
  const amount = measure(ingredient, portions, food.pack.unit === 'pcs' ? food.pieceGrams : undefined);
  const isLoose = food.aisle === 'produce' && food.pack.unit === 'pcs';
  if (exact || isLoose || (amount.unit !== 'g' && amount.unit !== 'ml')) return amount;
  const wanted = portions * ingredient.portionGrams;
  const grams = Math.round(wanted / packGrams(food)) * packGrams(food);
  const isNear = grams >= wanted * WHOLE_PACKS.least && grams <= wanted * WHOLE_PACKS.most;
  return isNear ? { quantity: grams, unit: amount.unit, grams } : amount;
}

/** The whole of a lot, in pieces if that is how the cook counts it. */
export function measureAll({ ingredient, grams, pieceGrams }: Lot): Measured {
  const { food } = ingredient;
  const { portion } = ingredient.handling;
  const quarters = (4 * grams) / (pieceGrams ?? NaN);
  if (
    (food.plural || portion.unit === 'pcs') &&
    quarters > 0.9 &&
    Math.abs(quarters - Math.round(quarters)) < 0.01
  )
    return { quantity: Math.round(quarters) / 4, unit: 'pcs', grams };
  if (ingredient.role === 'egg')
    return { quantity: Math.max(1, Math.floor(grams / (pieceGrams ?? food.pieceGrams))), unit: 'pcs', grams };
  const isPoured = portion.unit === 'ml' || food.pack.unit === 'ml' || food.pack.unit === 'l';
  return { quantity: Math.max(1, Math.round(grams)), unit: isPoured ? 'ml' : 'g', grams };
}

/** The whole of a lot, and a round amount more to buy. */
export function measureWithMore(lot: Lot, portions: number): Measured {
  const { quantity, unit, grams } = measureAll(lot);
  const more = tidy((quantity * portions) / portionsIn(lot), unit, lot.ingredient);
  const total =
    unit === 'pcs' && lot.ingredient.handling.indivisible ? Math.floor(quantity + more) : quantity + more;
  return { quantity: total, unit, grams: (grams * total) / quantity };
}

export function portionsIn({ ingredient, grams, pieceGrams }: Lot): number {
  const { portion } = ingredient.handling;
  return (
    grams / (pieceGrams && portion.unit === 'pcs' ? pieceGrams * portion.quantity : ingredient.portionGrams)
  );
}
