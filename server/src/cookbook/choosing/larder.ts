import { findFood } from '@zestover/core';
import type { FoodAtHome } from '../../parts/recipe-writer';
import { SLOTS_FOR } from '../dishes';
import type { Slot } from '../dishes/dish';
import { INGREDIENTS, type Ingredient } from '../ingredients';

/** One pack or fridge item. */
export interface Lot {
  ingredient: Ingredient;
  /** Infinity when the cook only named the food. */
  grams: number;
  /** Set when the cook counts it in pieces. */
  pieceGrams?: number;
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
  /** In the order in which they are used. */
  lots: ValuedLot[];
  bonus: number;
  /** The points for a usual helping all round. */
  appeal: number;
}

/** What is at home for each slot, most appealing first. */
export type Larder = ReadonlyMap<Slot, readonly Supply[]>;

export function lotOf({ name, amount }: FoodAtHome): Lot | undefined {
  const ingredient = INGREDIENTS.get(findFood(name)?.id ?? '');
  if (!ingredient || ingredient.role === 'water' || amount?.grams === 0) return undefined;
  const pieceGrams = amount?.unit === 'pcs' ? amount.grams / amount.quantity : undefined;
  return { ingredient, grams: amount?.grams ?? Infinity, pieceGrams };
}

export function pointsForUsing({ lots }: Supply, grams: number): number {
  let points = 0;
  let wanted = grams;
  for (const { lot, pointsPerGram } of lots) {
    const taken = Math.min(wanted, lot.grams);
    points += taken * pointsPerGram;
    wanted -= taken;
  }
  return points;
}

export function stockLarder(lots: readonly ValuedLot[], servings: number): Larder {
  const supplies = new Map<Ingredient, Supply>();
  for (const valued of lots) {
    const { ingredient, grams, pieceGrams } = valued.lot;
    const supply = supplies.get(ingredient) ?? {
      ingredient,
      pieceGrams,
      grams: 0,
      lots: [],
      bonus: 0,
      appeal: 0,
    };
    supply.lots.push(valued);
    supply.grams += grams;
    supply.bonus = Math.max(supply.bonus, valued.bonus);
    supply.appeal = supply.bonus + pointsForUsing(supply, ingredient.portionGrams * servings);
    supplies.set(ingredient, supply);
  }

  const larder = new Map<Slot, Supply[]>();
  for (const supply of [...supplies.values()].sort((a, b) => b.appeal - a.appeal)) {
    for (const slot of SLOTS_FOR.get(supply.ingredient) ?? []) {
      const suitable = larder.get(slot);
      if (suitable) suitable.push(supply);
      else larder.set(slot, [supply]);
    }
  }
  return larder;
}
