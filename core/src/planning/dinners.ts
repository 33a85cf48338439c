import type { PlannedDay, WeekPlan } from '../contract/plan';
import type { Recipe } from '../contract/recipe';
import { foodKey, isCupboardBasic } from '../cooking/linking';
import { itemAtHome, usableItems, type FoodAtHome } from '../cooking/request';
import { objectionToName } from '../cooking/screening';
import { findFood } from '../food/matching';
import { addDays, daysBetween, type Day } from '../fridge/days';
import { isHeldBack } from '../fridge/expiry';
import { isStillToCook, kitchenForDinner, stockLeftBy, linkWeek, type WeekKitchen } from './week';

/** A dinner is built around this many of the soonest items. */
const ITEMS_PER_DINNER = 3;

export function withDinner(plan: WeekPlan, date: Day, recipe: Recipe): WeekPlan {
  return {
    ...plan,
    days: plan.days.map((day) => (day.date === date ? { date, recipeId: recipe.id, recipe } : day)),
  };
}

/** What to offer a writer for one dinner. What the other dinners make the cook buy is worth using again. */
export function foodForDinner(days: readonly PlannedDay[], date: Day, kitchen: WeekKitchen) {
  const atHome = usableItems(kitchenForDinner(days, date, kitchen)).map((item) => itemAtHome(item, date));
  const toBuy = new Map<string, FoodAtHome>(
    days
      .filter((day) => day.date !== date && isStillToCook(day, kitchen.today))
      .flatMap((day) => day.recipe?.addIngredients ?? [])
      .filter(({ name }) => !isCupboardBasic(name) && !objectionToName(name, kitchen.restrictions))
      .map(({ name }) => [foodKey(name), { name }]),
  );
  // A day needs its dinner even when all that is left is food that a writer may not know.
  const listed = atHome.some(({ name }) => findFood(name)) ? atHome.slice(0, ITEMS_PER_DINNER) : [];
  return { listed, stock: [...atHome.slice(listed.length), ...toBuy.values()] };
}

/** What the planned dinners leave, each with the last day, counted from today, on which it may be cooked. */
export function foodForWeek(days: readonly PlannedDay[], kitchen: WeekKitchen) {
  const { restrictions, today } = kitchen;
  const items = stockLeftBy(linkWeek(days, kitchen), kitchen.items);
  return usableItems({ items, restrictions, day: today }).map((item) => ({
    ...itemAtHome(item, today),
    usableDays: isHeldBack(item, addDays(item.expiresOn, 1)) ? daysBetween(today, item.expiresOn) : Infinity,
  }));
}
