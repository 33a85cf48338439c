import {
  dishChangeSchema,
  findFood,
  findFoods,
  foldText,
  inHandiestUnit,
  isHouseholdGood,
  isRecognised,
  LIMITS,
  nameField,
  readNamedAmount,
  weigh,
  type Amount,
  type DetectedIngredient,
  type DishComponent,
  type Unit,
} from '@zestover/core';
import type { DishAnswer } from './dish-task';
import type { FridgeAnswer } from './fridge-task';

const MOST_PIECES = 30;
const MOST_PACKS = 3;
/** Lighter pieces, such as berries, are kept by the pack and not by the piece. */
const LIGHTEST_COUNTED_GRAMS = 50;
const HEAVIEST_PACK_GRAMS = 5000;
const MOST_GRAMS_ON_A_PLATE = 1500;

const CONTAINER =
  /\b(an? )?(bag|bottle|box|bunch|carton|container|jar|pack|package|packet|punnet|tub)(e?s)? of /i;
const TOO_VAGUE =
  /^(fresh |other )?(food|fruit|vegetable|dairy|drink|beverage|condiment|bottle|container|jar)s?$/i;

/** "Tomato" and "tomates" are one food. "Walnut bread" stays apart from "bread", for the allergy check. */
function identityOf(name: string): string {
  if (!isRecognised(name)) return foldText(name);
  return findFoods(name)
    .map(({ id }) => id)
    .join(' ');
}

/** A model that names a food twice is repeating itself, so amounts are not added up. */
function eachFoodOnce<Seen extends { name: string }>(sightings: readonly Seen[]): Seen[] {
  const firstSeen = new Map<string, Seen>();
  for (const seen of sightings) {
    const identity = identityOf(seen.name);
    if (identity && !firstSeen.has(identity) && !isHouseholdGood(seen.name)) firstSeen.set(identity, seen);
  }
  return [...firstSeen.values()].slice(0, LIMITS.ingredientsPerRequest);
}

/** A model can count but not weigh, so the catalogue says what a pack holds, unless its label was read. */
function amountOf(name: string, seen: Amount = { quantity: 1, unit: 'pcs' }): Amount<Unit> {
  if (seen.unit !== 'pcs' && weigh(seen) >= 1 && weigh(seen) <= HEAVIEST_PACK_GRAMS)
    return inHandiestUnit(seen);
  const pieces = seen.unit === 'pcs' ? Math.min(seen.quantity, MOST_PIECES) : 1;
  const food = findFood(name);
  if (!food || food.pack.unit === 'pcs' || (food.plural && food.pieceGrams >= LIGHTEST_COUNTED_GRAMS)) {
    return { quantity: pieces, unit: 'pcs' };
  }
  // A high count is of the berries or slices in one pack.
  const packs = pieces > MOST_PACKS ? 1 : pieces;
  return inHandiestUnit({ quantity: packs * food.pack.quantity, unit: food.pack.unit });
}

export function ingredientsSeen({ foods }: FridgeAnswer): DetectedIngredient[] {
  const sightings = foods
    .map((text) => readNamedAmount(text.replace(CONTAINER, '')))
    .filter(({ name }) => !TOO_VAGUE.test(name));
  return eachFoodOnce(sightings).map(({ name, amount }) => ({ name, ...amountOf(name, amount) }));
}

const { per100g: per100gSchema } = dishChangeSchema.shape.components.element.shape;

function ifPossible(per100g: DishAnswer['foods'][number]['per100g']): DishComponent['per100g'] {
  const fitsIn100g = per100g && per100g.proteinG + per100g.carbsG + per100g.fatG <= 100;
  return fitsIn100g ? per100gSchema.safeParse(per100g).data : undefined;
}

export function dishSeen({ title, foods }: DishAnswer): { title: string; components: DishComponent[] } {
  return {
    title: nameField.safeParse(title).data ?? 'Your plate',
    components: eachFoodOnce(foods.filter(({ grams }) => grams > 0)).map(({ name, grams, per100g }) => ({
      name,
      grams: Math.min(grams, MOST_GRAMS_ON_A_PLATE),
      per100g: ifPossible(per100g),
    })),
  };
}
