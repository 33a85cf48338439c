import { daysBetween, estimateExpiry, type Food } from '@zestover/core';
import type { WeekBrief } from '../../parts/recipe-writer';
import { packGrams } from './amounts';
import type { FilledDish } from './fill-dish';
import type { Household } from './household';
import { lotOf, type Lot, type ValuedLot } from './larder';

export interface DatedLot extends Lot {
  daysLeft: number;
  usableDays: number;
  /** The rest of a pack that an earlier dinner of the week called for. */
  isBought: boolean;
}

const LAST_DAY_OF_WEEK = 6;
/** The chance that a food is passed over by a dinner that could have used it. */
const CHANCE_PASSED_OVER = 0.7;
/** What using a gram is worth, when a gram that would be wasted tonight is worth 1. */
const WORTH = { pastItsBest: 0.15, outlastingTheWeek: 0.1, restOfPack: 0.08 };
const CRUMBS_GRAMS = 0.5;
const ROUND_GRAMS = 5;
const ANY_DAY = '2000-01-01';

function daysOnceOpened(food: Food): number {
  const shelfLife = daysBetween(ANY_DAY, estimateExpiry(food.category, ANY_DAY));
  return Math.min(shelfLife, food.openedDays ?? Infinity);
}

/** What the household would cook, soonest first. A food with no amount is taken to be one pack. */
export function lotsAtHome(stock: WeekBrief['stock'], household: Household): DatedLot[] {
  const lots = stock.flatMap((food) => {
    const lot = lotOf(food);
    if (!lot || !household.enjoys(lot.ingredient)) return [];
    const { daysLeft = Number.MAX_SAFE_INTEGER, usableDays } = food;
    const grams = food.amount ? lot.grams : packGrams(lot.ingredient.food);
    return {
      ingredient: lot.ingredient,
      grams,
      pieceGrams: lot.pieceGrams,
      isCutUp: lot.isCutUp,
      daysLeft,
      usableDays,
      isBought: false,
    };
  });
  return lots.sort((a, b) => a.daysLeft - b.daysLeft);
}

function dinnersLeftFor({ daysLeft }: DatedLot, day: number, days: readonly number[]): number {
  return days.filter((later) => later > day && later <= daysLeft).length;
}

function worthOn(lot: DatedLot, day: number, days: readonly number[]): number {
  if (lot.isBought) return lot.daysLeft - day > LAST_DAY_OF_WEEK + 1 ? 0 : WORTH.restOfPack;
  if (lot.daysLeft < day) return WORTH.pastItsBest;
  if (lot.daysLeft > LAST_DAY_OF_WEEK) return WORTH.outlastingTheWeek / (lot.daysLeft - LAST_DAY_OF_WEEK);
  return CHANCE_PASSED_OVER ** dinnersLeftFor(lot, day, days);
}

/** The lots that may be cooked on a day, valued by how likely they are to be wasted otherwise. */
export function valueOn(lots: readonly DatedLot[], day: number, days: readonly number[]): ValuedLot[] {
  return lots
    .filter((lot) => day <= lot.usableDays)
    .map((lot) => ({ lot, pointsPerGram: worthOn(lot, day, days), bonus: 0 }));
}

/** The grams whose last chance was that day's dinner. */
export function wastedAfter(lots: readonly DatedLot[], day: number, days: readonly number[]): number {
  return lots
    .filter((lot) => !lot.isBought && lot.daysLeft >= day && lot.daysLeft <= LAST_DAY_OF_WEEK)
    .reduce((sum, lot) => sum + (dinnersLeftFor(lot, day, days) === 0 ? lot.grams : 0), 0);
}

/** Takes a dinner out of stock, soonest lots first, and adds what is left of the packs bought for it. */
export function afterCooking(stock: readonly DatedLot[], { helpings }: FilledDish, day: number): DatedLot[] {
  const lots = [...stock];
  for (const { ingredient, amount } of helpings) {
    let wanted = amount.grams;
    for (const [place, lot] of lots.entries()) {
      if (lot.ingredient !== ingredient || day > lot.usableDays) continue;
      const taken = Math.min(wanted, lot.grams);
      lots[place] = { ...lot, grams: lot.grams - taken };
      wanted -= taken;
    }
    if (wanted < CRUMBS_GRAMS || ingredient.isBasic) continue;
    const { food } = ingredient;
    const isCounted = amount.unit === 'pcs' || food.pack.unit === 'pcs';
    const pieceGrams = isCounted ? food.pieceGrams : undefined;
    // A later dinner may ask for all the rest, which must then be a round amount on the shopping list.
    const step =
      amount.unit === 'pcs' ? food.pieceGrams / (ingredient.handling.indivisible ? 1 : 2) : ROUND_GRAMS;
    const grams = Math.floor((Math.ceil(wanted / packGrams(food)) * packGrams(food) - wanted) / step) * step;
    const daysLeft = day + daysOnceOpened(food);
    lots.push({
      ingredient,
      grams,
      pieceGrams,
      isCutUp: false,
      daysLeft,
      usableDays: daysLeft,
      isBought: true,
    });
  }
  return lots.filter(({ grams }) => grams >= CRUMBS_GRAMS);
}
