import { findFood, foldText, type Food, type FoodAtHome } from '@zestover/core';
import { SLOTS_FOR } from '../dishes';
import type { Slot } from '../dishes/dish';
import { INGREDIENTS, type Ingredient } from '../ingredients';
import { measureAll, portionsIn, type Measured } from './amounts';

/** One pack or fridge item. */
export interface Lot {
  ingredient: Ingredient;
  /** Infinity when the cook only named the food. */
  grams: number;
  /** Set when the cook counts it in pieces. */
  pieceGrams?: number;
  /** Its name says that it was bought grated or sliced. */
  isCutUp?: boolean;
}

/** A lot, with the points that a dish earns by using it. */
export interface ValuedLot {
  lot: Lot;
  pointsPerGram: number;
  /** For using any of it. */
  bonus: number;
}

/** All that is at home of one food. */
export interface Supply extends Lot {
  portions: number;
  whole: Measured;
  /** In the order in which they are used. */
  lots: ValuedLot[];
  bonus: number;
  /** The points for a usual helping all round. */
  appeal: number;
}

export interface Larder {
  /** What is at home for each slot, most appealing first. */
  bySlot: ReadonlyMap<Slot, readonly Supply[]>;
  /** The wider foods of all that is at home. A recipe that asked for rice would be linked to the brown rice. */
  widerFoods: ReadonlySet<Food>;
}

const CUT_UP = /\b(grated|shredded|sliced|slices|(rape|emince|tranche)e?s?)\b/;

export function lotOf({ name, amount }: FoodAtHome): Lot | undefined {
  const ingredient = INGREDIENTS.get(findFood(name)?.id ?? '');
  if (!ingredient || ingredient.role === 'water' || amount?.grams === 0) return undefined;
  const pieceGrams = amount?.unit === 'pcs' ? amount.grams / amount.quantity : undefined;
  const isCutUp = CUT_UP.test(foldText(name)) && ['vegetables', 'dairy'].includes(ingredient.food.category);
  return { ingredient, grams: amount?.grams ?? Infinity, pieceGrams, isCutUp };
}

export function pointsForUsing(lots: readonly ValuedLot[], grams: number): number {
  let points = 0;
  let wanted = grams;
  for (const { lot, pointsPerGram } of lots) {
    const taken = Math.min(wanted, lot.grams);
    points += taken * pointsPerGram;
    wanted -= taken;
  }
  return points;
}

function supplyOf(lots: [ValuedLot, ...ValuedLot[]], servings: number): Supply {
  const { ingredient, pieceGrams, isCutUp } = lots[0].lot;
  const grams = lots.reduce((sum, { lot }) => sum + lot.grams, 0);
  const bonus = lots.reduce((most, each) => Math.max(most, each.bonus), 0);
  const appeal = bonus + pointsForUsing(lots, ingredient.portionGrams * servings);
  const all = { ingredient, grams, pieceGrams };
  return {
    ingredient,
    grams,
    pieceGrams,
    isCutUp,
    portions: portionsIn(all),
    whole: measureAll(all),
    lots,
    bonus,
    appeal,
  };
}

export function stockLarder(lots: readonly ValuedLot[], servings: number): Larder {
  const lotsOf = new Map<Ingredient, [ValuedLot, ...ValuedLot[]]>();
  for (const valued of lots) addTo(lotsOf, valued.lot.ingredient, valued);
  const supplies = [...lotsOf.values()].map((each) => supplyOf(each, servings));

  const bySlot = new Map<Slot, Supply[]>();
  for (const supply of supplies.sort((a, b) => b.appeal - a.appeal)) {
    for (const slot of SLOTS_FOR.get(supply.ingredient) ?? []) {
      const isTooFine = supply.isCutUp && (slot.cut === 'chunks' || slot.cut === 'whole');
      if (!isTooFine) addTo(bySlot, slot, supply);
    }
  }
  return {
    bySlot,
    widerFoods: new Set(
      supplies.flatMap(({ ingredient, isCutUp }) => ingredient.lineage.slice(isCutUp ? 0 : 1)),
    ),
  };
}

function addTo<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}
