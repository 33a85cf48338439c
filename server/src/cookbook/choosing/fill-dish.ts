import type { ReadyDish } from '../dishes';
import type { Slot } from '../dishes/dish';
import { overlap, type Ingredient } from '../ingredients';
import { measure, measureAll, measureToBuy, measureWithMore, portionsIn, type Measured } from './amounts';
import type { Household } from './household';
import type { Larder, Supply } from './larder';

/** A slot takes up to this much of its usual amount to finish a pack. */
const MOST_TO_FINISH = 1.5;
/** With this much of the usual amount at home, nobody goes shopping. */
const ENOUGH = { exact: 0.9, essential: 0.6, optional: 0.5 };
/** Nobody can buy more leftovers, so a dish makes do with this much. */
const ENOUGH_LEFTOVERS = 0.4;
/** Any less of a food would be lost in the dish. */
const LEAST_SHARE = 0.2;
/** A food makes room for another only if that is about as urgent. */
const COMPARABLE_APPEAL = 0.4;
const LARGEST_JOINT_GRAMS = 3000;

export interface Helping {
  slot: Slot;
  ingredient: Ingredient;
  amount: Measured;
  /** Missing when all of it is bought. */
  supply: Supply | undefined;
}

export interface FilledDish {
  dish: ReadyDish;
  helpings: Helping[];
}

function helpingFrom(supply: Supply, slot: Slot, portions: number): Helping {
  const { ingredient, pieceGrams } = supply;
  const isOneJoint = ingredient.handling.roastPerKg !== undefined && supply.grams <= LARGEST_JOINT_GRAMS;
  const rounded =
    portions < portionsIn(supply) && !isOneJoint ? measure(ingredient, portions, pieceGrams) : undefined;
  const amount = rounded && rounded.grams < supply.grams ? rounded : measureAll(supply);
  return { slot, ingredient, amount, supply };
}

/** Shares a slot between foods at home, finishing each one where there is room. */
function shareOut(supplies: readonly Supply[], slot: Slot, wanted: number): Helping[] {
  const helpings: Helping[] = [];
  const most = slot.exact ? wanted : wanted * MOST_TO_FINISH;
  let filled = 0;
  for (const [place, supply] of supplies.entries()) {
    const rivals = supplies
      .slice(place + 1)
      .filter(({ appeal }) => appeal >= supply.appeal * COMPARABLE_APPEAL);
    const open = wanted - filled;
    const forRivals = rivals.reduce(
      (sum, rival) => sum + Math.min(portionsIn(rival), open / (rivals.length + 1)),
      0,
    );
    const canFinish = filled + portionsIn(supply) + rivals.length * wanted * LEAST_SHARE <= most;
    const portions = canFinish ? portionsIn(supply) : open - forRivals;
    if (!canFinish && portions < wanted * LEAST_SHARE) continue;
    helpings.push(helpingFrom(supply, slot, portions));
    filled += Math.min(portions, portionsIn(supply));
  }
  return helpings;
}

/** Makes up a slot with a second food where it has room for one, or else with more of the first. */
function topUp(
  supplies: readonly Supply[],
  slot: Slot,
  missing: number,
  toBuy: Ingredient | undefined,
): Helping[] {
  const helpings = supplies.map((supply) => helpingFrom(supply, slot, Infinity));
  if (toBuy && supplies.length < (slot.upTo ?? 1) && isNewTo(supplies, toBuy))
    return [
      ...helpings,
      { slot, ingredient: toBuy, amount: measureToBuy(toBuy, missing, slot), supply: undefined },
    ];

  const [supply] = supplies;
  if (!supply || supply.ingredient.handling.leftover) return helpings;
  const amount = measureWithMore(supply, missing);
  return [{ slot, ingredient: supply.ingredient, amount, supply }, ...helpings.slice(1)];
}

function enoughFor({ exact, essential }: Slot): number {
  if (exact) return ENOUGH.exact;
  return essential ? ENOUGH.essential : ENOUGH.optional;
}

function isNewTo(chosen: readonly { ingredient: Ingredient }[], ingredient: Ingredient): boolean {
  return !chosen.some((each) => overlap(each.ingredient, ingredient));
}

function fillSlot(slot: Slot, larder: Larder, household: Household, taken: readonly Helping[]): Helping[] {
  const wanted = slot.portions * household.preferences.servings;
  const isCountedOn = slot.essential || slot.worthBuying;
  const supplies: Supply[] = [];
  let atHome = 0;
  for (const supply of larder.get(slot) ?? []) {
    const { ingredient } = supply;
    const isScrap =
      isCountedOn && ingredient.handling.leftover && portionsIn(supply) < wanted * ENOUGH_LEFTOVERS;
    if (isScrap || !isNewTo(supplies, ingredient) || !isNewTo(taken, ingredient)) continue;
    atHome += portionsIn(supply);
    if (supplies.push(supply) === (slot.upTo ?? 1)) break;
  }
  if (!isCountedOn || atHome >= wanted * enoughFor(slot)) return shareOut(supplies, slot, wanted);
  const toBuy = household.wouldBuy(slot);
  return topUp(supplies, slot, wanted - atHome, toBuy && isNewTo(taken, toBuy) ? toBuy : undefined);
}

/** Chooses a food and an amount for each slot, unless the household cannot make the dish. */
export function fillDish(dish: ReadyDish, larder: Larder, household: Household): FilledDish | undefined {
  const helpings: Helping[] = [];
  for (const slot of dish.slotList) {
    const chosen = fillSlot(slot, larder, household, helpings);
    if (chosen.length === 0 && slot.essential) return undefined;
    helpings.push(...chosen);
  }
  return { dish, helpings };
}
