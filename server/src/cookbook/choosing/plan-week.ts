import type { RecipeDraft } from '@zestover/core';
import type { WeekBrief } from '../../parts/recipe-writer';
import { DINNERS, type ReadyDish } from '../dishes';
import { writeRecipe } from '../writing/write-recipe';
import { fillDish, type FilledDish } from './fill-dish';
import { householdOf } from './household';
import { judge, type Judged } from './judge';
import { stockLarder } from './larder';
import { afterCooking, lotsAtHome, valueOn, wastedAfter, type DatedLot } from './week-stock';

/** A week is scored in grams of waste, and everything else as so many grams. */
interface Search {
  /** How many part-planned weeks go on to the next day. */
  width: number;
  gramsPerDrawback: number;
  gramsPerRepeat: number;
}

const USUAL_SEARCH: Search = { width: 4, gramsPerDrawback: 16, gramsPerRepeat: 25 };
/** Past this many lots, the search narrows to take no longer. */
const LOTS_AT_FULL_WIDTH = 60;
const MOST_OF_ONE_KIND = 2;
const COST_OF_AVOIDED_DISH = 1e6;

interface PartWeek {
  dinners: FilledDish[];
  lots: DatedLot[];
  cost: number;
}

/** How often the week has already had this kind of dish, or its main food. Yesterday counts double. */
function repeats({ dish, helpings }: FilledDish, dinners: readonly FilledDish[]): number {
  return dinners.reduce((sum, earlier, place) => {
    const alike =
      Number(earlier.dish.kind === dish.kind) +
      Number(earlier.helpings[0]?.ingredient === helpings[0]?.ingredient);
    return sum + alike * (place === dinners.length - 1 ? 2 : 1);
  }, 0);
}

export function keepsWeekVaried(dish: ReadyDish, dinners: readonly FilledDish[]): boolean {
  const ofKind = dinners.reduce((count, dinner) => count + Number(dinner.dish.kind === dish.kind), 0);
  return ofKind < MOST_OF_ONE_KIND && !dinners.some((dinner) => dinner.dish === dish);
}

/** The dinners that use the soonest food that any of them can use. */
function usingSoonest(dinners: Judged[], lots: readonly DatedLot[]): Judged[] {
  for (const { ingredient } of lots) {
    const using = dinners.filter(({ helpings }) =>
      helpings.some((each) => each.supply?.ingredient === ingredient),
    );
    if (using.length > 0) return using;
  }
  return dinners;
}

/** A beam search: each day extends the most promising part-planned weeks by every dinner. */
export function searchWeek(brief: WeekBrief, search: Search, dishes = DINNERS): FilledDish[] {
  const { preferences, days, avoid } = brief;
  const household = householdOf(preferences);

  function options(week: PartWeek, day: number) {
    const valued = valueOn(week.lots, day, days);
    const larder = stockLarder(valued, preferences.servings);
    const atRisk = valued.reduce((sum, { lot, pointsPerGram }) => sum + lot.grams * pointsPerGram, 0);
    const dinners: Judged[] = [];
    for (const dish of dishes) {
      const filled = keepsWeekVaried(dish, week.dinners) && fillDish(dish, larder, household);
      if (filled) dinners.push(judge(filled, preferences));
    }
    // Whoever redoes one day wants another dish above all.
    const others = days.length === 1 ? dinners.filter(({ dish }) => !avoid.includes(dish.id)) : [];
    const open = others.length > 0 ? others : dinners;
    return (day === days[0] ? usingSoonest(open, week.lots) : open).map((dinner) => {
      const cost =
        week.cost +
        dinner.drawbacks * search.gramsPerDrawback +
        repeats(dinner, week.dinners) * search.gramsPerRepeat +
        (avoid.includes(dinner.dish.id) ? COST_OF_AVOIDED_DISH : 0);
      return { week, dinner, cost, outlook: cost + atRisk - dinner.rescued };
    });
  }

  let weeks: PartWeek[] = [{ dinners: [], lots: lotsAtHome(brief.stock, household), cost: 0 }];
  for (const day of days) {
    // The same dinners in another order would crowd out other ideas.
    const byMenu = new Map<string, PartWeek>();
    const ranked = weeks.flatMap((week) => options(week, day)).sort((a, b) => a.outlook - b.outlook);
    for (const { week, dinner, cost } of ranked) {
      const dinners = [...week.dinners, dinner];
      const menu = dinners
        .map(({ dish }) => dish.id)
        .sort()
        .join();
      if (byMenu.has(menu)) continue;
      const lots = afterCooking(week.lots, dinner, day);
      byMenu.set(menu, { dinners, lots, cost: cost + wastedAfter(lots, day, days) });
      if (byMenu.size >= search.width) break;
    }
    if (byMenu.size === 0) break;
    weeks = [...byMenu.values()];
  }
  return weeks[0]?.dinners ?? [];
}

export function planWeek(brief: WeekBrief): RecipeDraft[] {
  let width = Math.ceil(USUAL_SEARCH.width * Math.min(1, LOTS_AT_FULL_WIDTH / brief.stock.length));
  let dishes = DINNERS;
  for (;;) {
    const dinners = searchWeek(brief, { ...USUAL_SEARCH, width }, dishes);
    const drafts = dinners.map((dinner) => writeRecipe(dinner, brief.preferences));
    if (drafts.every((draft) => draft !== undefined)) return drafts;
    // A word of these dishes is among the user's own terms.
    dishes = dishes.filter(
      (dish) => !dinners.some((dinner, place) => dinner.dish === dish && !drafts[place]),
    );
    width = Math.ceil(width / 2);
  }
}
