import type { ReadyDish } from '../dishes';
import type { Slot } from '../dishes/dish';
import { overlap, type Ingredient } from '../ingredients';
import { measure, measureToBuy, measureWithMore, type Measured } from './amounts';
import type { Household } from './household';
import type { Larder, Supply } from './larder';

/** A slot takes up to this much of its usual amount to finish a pack. */
const MOST_TO_FINISH = 1.5;
/** Raw meat and fish do not keep once opened, so each person may get up to this much of a pack. */
const MOST_RAW = { grams: 260, portions: 1.8 };
/** A slot for less than this holds a side part of the dish. */
const MAIN_PORTIONS = 0.8;
/** With this much of the usual amount at home, nobody goes shopping. */
const ENOUGH = { exact: 0.85, essential: 0.6, optional: 0.5, leftovers: 0.4, accent: 0.25 };
/** Any less of a food would be lost in the dish. */
const LEAST_SHARE = 0.2;
/** A food makes room for another only if that is about as urgent. */
const COMPARABLE_APPEAL = 0.4;
/** Vegetables, white fish and lean poultry. */
const LIGHT_KCAL_PER_100G = 130;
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
  const takesAll =
    portions >= supply.portions || (ingredient.handling.roastPerKg && supply.grams <= LARGEST_JOINT_GRAMS);
  const part = takesAll ? undefined : measure(ingredient, portions, pieceGrams);
  const amount = part && part.grams < supply.grams ? part : supply.whole;
  return { slot, ingredient, amount, supply };
}

type Stretch = typeof stretchOf;

function stretchOf({ exact, portions }: Slot, { handling, portionGrams }: Ingredient): number {
  if (exact) return 1;
  if (!handling.isRaw || portions < MAIN_PORTIONS) return MOST_TO_FINISH;
  return Math.max(MOST_TO_FINISH, Math.min(MOST_RAW.grams / portionGrams, MOST_RAW.portions) / portions);
}

function stretchIfLight(slot: Slot, ingredient: Ingredient): number {
  return ingredient.food.nutrients.kcal < LIGHT_KCAL_PER_100G ? stretchOf(slot, ingredient) : 1;
}

/** Shares a slot between foods at home, finishing each one where there is room. */
function shareOut(supplies: readonly Supply[], slot: Slot, wanted: number, stretch: Stretch): Helping[] {
  const helpings: Helping[] = [];
  let filled = 0;
  for (const [place, supply] of supplies.entries()) {
    const rivals = supplies
      .slice(place + 1)
      .filter(({ appeal }) => appeal >= supply.appeal * COMPARABLE_APPEAL);
    const open = wanted - filled;
    const forRivals = rivals.reduce(
      (sum, rival) => sum + Math.min(rival.portions, open / (rivals.length + 1)),
      0,
    );
    const canFinish =
      filled + supply.portions + rivals.length * wanted * LEAST_SHARE <=
      wanted * stretch(slot, supply.ingredient);
    const portions = canFinish ? supply.portions : open - forRivals;
    if (!canFinish && portions < wanted * LEAST_SHARE) continue;
    helpings.push(helpingFrom(supply, slot, portions));
    filled += Math.min(portions, supply.portions);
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
  if (toBuy && supplies.length < slot.upTo && isNewTo(supplies, toBuy))
    return [
      ...helpings,
      { slot, ingredient: toBuy, amount: measureToBuy(toBuy, missing, slot), supply: undefined },
    ];

  const [supply] = supplies;
  if (!supply || supply.ingredient.handling.leftover) return helpings;
  const amount = measureWithMore(supply, missing);
  return [{ slot, ingredient: supply.ingredient, amount, supply }, ...helpings.slice(1)];
}

function enoughFor({ exact, accent, essential }: Slot, [first]: readonly Supply[]): number {
  if (accent) return ENOUGH.accent;
  // Everyone wants an egg or a chop of their own.
  if (exact || (first?.ingredient.handling.indivisible && first.ingredient.food.aisle !== 'produce'))
    return ENOUGH.exact;
  return essential ? ENOUGH.essential : ENOUGH.optional;
}

function isNewTo(chosen: readonly { ingredient: Ingredient }[], ingredient: Ingredient): boolean {
  return !chosen.some((each) => overlap(each.ingredient, ingredient));
}

/** The most appealing foods that the slot has room for. */
function choose(
  suitable: readonly Supply[],
  slot: Slot,
  wanted: number,
  taken: readonly Helping[],
): Supply[] {
  const isCountedOn = slot.essential || slot.worthBuying;
  // What cannot be topped up is passed over when there is too little of it.
  const least = wanted * (isCountedOn ? ENOUGH.leftovers : Number(slot.exact));
  const chosen: Supply[] = [];
  for (const supply of suitable) {
    const { ingredient, portions } = supply;
    if (portions < least && (!isCountedOn || ingredient.handling.leftover)) continue;
    if (isNewTo(chosen, ingredient) && isNewTo(taken, ingredient)) chosen.push(supply);
    if (chosen.length === slot.upTo) break;
  }
  return chosen;
}

function fillFromHome(
  supplies: readonly Supply[],
  slot: Slot,
  wanted: number,
  toBuy: Ingredient | undefined,
  stretch: Stretch,
): Helping[] {
  const atHome = supplies.reduce((sum, { portions }) => sum + portions, 0);
  const isShort = (slot.essential || slot.worthBuying) && atHome < wanted * enoughFor(slot, supplies);
  return isShort ? topUp(supplies, slot, wanted - atHome, toBuy) : shareOut(supplies, slot, wanted, stretch);
}

/** Not if it would be linked to a kind of it that is at home but does not suit the slot. */
function canBeAskedFor(ingredient: Ingredient, taken: readonly Helping[], { widerFoods }: Larder): boolean {
  return isNewTo(taken, ingredient) && (ingredient.isBasic || !widerFoods.has(ingredient.food));
}

function fillSlots(
  dish: ReadyDish,
  larder: Larder,
  household: Household,
  stretch: Stretch,
): FilledDish | undefined {
  const helpings: Helping[] = [];
  for (const slot of dish.slotList) {
    const suitable = larder.bySlot.get(slot);
    const wanted = suitable ? household.portionsFor(slot) : 0;
    const supplies = suitable && choose(suitable, slot, wanted, helpings);
    const onOffer = slot.worthBuying ? household.wouldBuy(slot) : undefined;
    const bought = onOffer && canBeAskedFor(onOffer.ingredient, helpings, larder) ? onOffer : undefined;
    if (supplies?.length) helpings.push(...fillFromHome(supplies, slot, wanted, bought?.ingredient, stretch));
    else if (bought) helpings.push(bought);
    else if (slot.essential) return undefined;
  }
  return { dish, helpings };
}

/** Chooses a food and an amount for each slot, unless the household cannot make the dish. */
export function fillDish(dish: ReadyDish, larder: Larder, household: Household): FilledDish | undefined {
  const filled = fillSlots(dish, larder, household, stretchOf);
  const isTooHeavy = filled && household.findsTooHeavy(filled.helpings);
  return isTooHeavy ? fillSlots(dish, larder, household, stretchIfLight) : filled;
}
