import type { FridgeItem } from '../contract/fridge-item';
import type { PlannedDay, WeekPlan } from '../contract/plan';
import type { StockUse } from '../contract/recipe';
import { foodKey, linkToFridge, type Kitchen } from '../cooking/linking';
import { foodById } from '../food/matching';
import { addDays, type Day } from '../fridge/days';
import { inFridge } from '../fridge/expiry';
import { takeFromItem } from '../fridge/portions';

const DINNERS_A_WEEK = 7;

export interface WeekKitchen extends Omit<Kitchen, 'day'> {
  today: Day;
}

export interface LinkedDay extends PlannedDay {
  /** This dinner's share of the fridge. */
  uses: StockUse[];
  /** The items that it uses and that would not outlast the week, soonest first. */
  rescues: FridgeItem[];
  /** The items that it takes from the freezer. */
  toThaw: FridgeItem[];
  /** The ingredients that were in the fridge when it was planned, and now fall short. */
  gone: string[];
}

export function emptyWeek(id: string, weekStart: Day): WeekPlan {
  const days = Array.from({ length: DINNERS_A_WEEK }, (_, index) => ({
    date: addDays(weekStart, index),
    recipeId: null,
    recipe: null,
  }));
  return { id, weekStart, days };
}

export function hasEnded({ weekStart }: Pick<WeekPlan, 'weekStart'>, today: Day): boolean {
  return addDays(weekStart, DINNERS_A_WEEK) <= today;
}

/** A day that went by without a dinner stays empty. */
export function datesToPlan(days: readonly PlannedDay[], today: Day): Day[] {
  return days.filter((day) => !day.recipe && day.date >= today).map((day) => day.date);
}

export function isStillToCook(day: PlannedDay, today: Day): boolean {
  return day.recipe !== null && day.recipe.lastCookedAt === null && day.date >= today;
}

/** The items as they will be once these dinners are cooked. */
export function stockLeftBy(dinners: readonly LinkedDay[], items: readonly FridgeItem[]): FridgeItem[] {
  const uses = dinners.flatMap((day) => day.uses);
  const gramsUsed = new Map<string, number>();
  for (const use of uses) gramsUsed.set(use.fridgeItemId, (gramsUsed.get(use.fridgeItemId) ?? 0) + use.grams);
  return items.flatMap((item) => {
    const grams = gramsUsed.get(item.id);
    if (!grams) return item;
    const [, rest] = takeFromItem(item, { id: item.id, grams }, { status: 'eaten', statusAt: null });
    return rest ?? [];
  });
}

/** Sets aside in one pass what no dinner could use, since linking reads every item for every ingredient. */
function ofUseTo(days: readonly PlannedDay[], items: readonly FridgeItem[]): FridgeItem[] {
  const ingredients = days.flatMap(({ recipe }) =>
    recipe ? [...recipe.haveIngredients, ...recipe.addIngredients] : [],
  );
  const wanted = new Set(ingredients.map(({ name }) => foodKey(name)));
  const isWanted = (key?: string): boolean =>
    key !== undefined && (wanted.has(key) || isWanted(foodById(key)?.kindOf));
  return items.filter((item) => item.leftoverOf || isWanted(foodKey(item.name)));
}

/**
 * Shares the fridge out day by day, never the same gram twice. Each dinner first keeps what it was planned
 * with, so that redoing one day takes nothing from another. Past and cooked dinners take nothing.
 */
export function linkWeek(days: readonly PlannedDay[], whole: WeekKitchen): LinkedDay[] {
  const { today } = whole;
  const items = ofUseTo(days, whole.items);
  const lastDate = days.at(-1)?.date ?? today;
  const week = days.map((day): LinkedDay => ({ ...day, uses: [], rescues: [], toThaw: [], gone: [] }));
  const dinners = week.flatMap((day) =>
    day.recipe && isStillToCook(day, today)
      ? { day, planned: day.recipe, kitchen: { ...whole, items: ofUseTo([day], items) } }
      : [],
  );

  for (const { day, planned, kitchen } of dinners) {
    const kept = linkToFridge({ ...planned, addIngredients: [] }, kitchenOn(day.date, week, kitchen));
    day.uses = kept.uses;
    day.gone = [...new Set(kept.addIngredients.map(({ name }) => name))];
  }
  for (const { day, planned, kitchen } of dinners) {
    const { uses, ...lists } = linkToFridge(planned, kitchenOn(day.date, week, kitchen));
    const usedIds = new Set(uses.map((use) => use.fridgeItemId));
    const used = inFridge(items.filter((item) => usedIds.has(item.id)));
    day.uses = uses;
    day.recipe = { ...planned, ...lists };
    day.rescues = used.filter((item) => item.expiresOn <= lastDate);
    day.toThaw = used.filter((item) => item.freezer === 'frozen');
  }
  return week;
}

function kitchenOn(date: Day, week: readonly LinkedDay[], { items, restrictions }: WeekKitchen): Kitchen {
  const otherDays = week.filter((day) => day.date !== date);
  return { items: stockLeftBy(otherDays, items), restrictions, day: date };
}

/** What a new dinner on this date can draw on, once the week's other dinners have their share. */
export function kitchenForDinner(days: readonly PlannedDay[], date: Day, kitchen: WeekKitchen): Kitchen {
  return kitchenOn(date, linkWeek(days, kitchen), kitchen);
}
