import {
  addMeals,
  cookMeal,
  inFridge,
  LIMITS,
  localDay,
  type Meal,
  type Recipe,
  type Savings,
  type WeekPlan,
} from '@zestover/core';
import type { Api } from './client';
import { editKind, withRowChanged, withRows } from './resource';

export const recipeReads = {
  /** The recent recipes and the newest favourites. */
  async recipes(api: Api) {
    const [recent, favourites] = await Promise.all([
      api('listRecipes', { query: {} }),
      api('listRecipes', { query: { favourite: 'true', limit: LIMITS.pageSize } }),
    ]);
    return withRows(recent.items, favourites.items);
  },
};

function changeInWeek(week: WeekPlan | null, id: string, change: Partial<Recipe>): WeekPlan | null {
  if (!week) return null;
  const days = week.days.map((day) =>
    day.recipe?.id === id ? { ...day, recipe: { ...day.recipe, ...change } } : day,
  );
  return { ...week, days };
}

export const recipeEdits = {
  markFavourite: editKind<{ recipe: Recipe; favourite: boolean }>({
    send: (api, { recipe, favourite }) =>
      api('changeRecipe', { params: { id: recipe.id }, body: { favourite } }),
    about: ({ recipe }) => recipe.title,
    records: ({ recipe }) => [recipe.id],
    shows: {
      recipes: (recipes, { recipe, favourite }) =>
        withRowChanged(withRows(recipes, [recipe]), recipe.id, (row) => ({ ...row, favourite })),
      week: (week, { recipe, favourite }) => changeInWeek(week, recipe.id, { favourite }),
    },
  }),

  cookRecipe: editKind<{ id: string; title: string; meal: Required<Meal>; savings: Savings }>({
    send: (api, { id, meal }) => api('cookRecipe', { params: { id }, body: meal }),
    about: ({ title }) => title,
    records: ({ id, meal }) => [id, ...meal.uses.map((use) => use.fridgeItemId)],
    // The server takes a cooked dinner's rows off the list, unless it knows that they were ticked.
    follows: 'shopping',
    shows: {
      // The eaten parts drop out of the list, so their ids do not matter here.
      fridge: (items, { meal }) => inFridge(withRows(cookMeal(items, meal, () => meal.id).changed, items)),
      impact: (impact, { meal, savings }) =>
        addMeals(impact, { ...savings, meals: 1, month: localDay(new Date(meal.cookedAt)).slice(0, 7) }),
      recipes: (recipes, { id, meal }) =>
        withRowChanged(recipes, id, (row) => ({ ...row, lastCookedAt: meal.cookedAt })),
      week: (week, { id, meal }) => changeInWeek(week, id, { lastCookedAt: meal.cookedAt }),
    },
  }),
};
