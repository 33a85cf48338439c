import { isDeepStrictEqual } from 'node:util';
import { hasEnded, linkWeek, Refusal, type Recipe, type WeekKitchen, type WeekPlan } from '@zestover/core';
import { In } from 'typeorm';
import { Recipes, WeekPlans } from '../entities';
import { todayOf, type Caller } from './caller';
import { toRecipe } from './recipe-box';
import { listWhatToAdd } from './shopping';
import { readFridge } from './stock';

export interface StoredWeek {
  plan: WeekPlan;
  passedOver: string[];
}

export async function weekKitchenOf(caller: Caller): Promise<WeekKitchen> {
  return { items: await readFridge(caller), restrictions: caller.user.preferences, today: todayOf(caller) };
}

/** Each recipe is as it was planned, which lets the app tell what has gone from the fridge since. */
export async function findWeek(caller: Caller): Promise<StoredWeek | undefined> {
  const { db, user } = caller;
  const row = await db.findOneBy(WeekPlans, { userId: user.id });
  if (!row || hasEnded(row, todayOf(caller))) return undefined;

  const ids = row.days.flatMap((day) => day.recipeId ?? []);
  const recipes = (await db.findBy(Recipes, { userId: user.id, id: In(ids) })).map(toRecipe);
  const days = row.days.map((day) => ({
    ...day,
    recipe: recipes.find(({ id }) => id === day.recipeId) ?? null,
  }));
  return { plan: { id: row.id, weekStart: row.weekStart, days }, passedOver: row.passedOver };
}

export async function currentWeek(caller: Caller): Promise<StoredWeek> {
  const week = await findWeek(caller);
  if (!week) throw new Refusal('not-found', 'There is no menu for this week yet.');
  return week;
}

/** Stores a week whose recipes are already filed, and its shopping list. Call it in the user's turn. */
export async function saveWeek(caller: Caller, { plan, passedOver }: StoredWeek, kitchen: WeekKitchen) {
  const { db, user } = caller;
  const days = plan.days.map(({ date, recipeId }) => ({ date, recipeId }));
  await db.upsert(WeekPlans, { ...plan, days, passedOver, userId: user.id }, ['userId']);

  // Food that one dinner gave up, or that was bought meanwhile, goes to the others. A loss stays visible.
  const linked = linkWeek(plan.days, kitchen);
  const relinked = linked.flatMap(({ recipe, gone }, index): Recipe | [] =>
    recipe && gone.length === 0 && !isDeepStrictEqual(recipe, plan.days[index]?.recipe) ? recipe : [],
  );
  if (relinked.length > 0) {
    await db.query(
      `UPDATE recipes SET "haveIngredients" = linked."haveIngredients", "addIngredients" = linked."addIngredients"
       FROM jsonb_to_recordset($2) AS linked(id uuid, "haveIngredients" jsonb, "addIngredients" jsonb)
       WHERE "userId" = $1 AND recipes.id = linked.id`,
      [user.id, JSON.stringify(relinked)],
    );
  }
  await listWhatToAdd(caller, { ...plan, days: linked });
}

/** Takes what a dinner that has been cooked was still missing off the list, if it was planned. */
export async function stopShoppingFor(caller: Caller, recipeId: string): Promise<void> {
  const week = await findWeek(caller);
  if (!week?.plan.days.some((day) => day.recipeId === recipeId)) return;
  await saveWeek(caller, week, await weekKitchenOf(caller));
}

/** Empties the day that a deleted recipe was planned for, if any. */
export async function dropDinner(caller: Caller, recipeId: string): Promise<void> {
  const week = await findWeek(caller);
  if (!week?.plan.days.some((day) => day.recipeId === recipeId)) return;
  const days = week.plan.days.map((day) =>
    day.recipeId === recipeId ? { date: day.date, recipeId: null, recipe: null } : day,
  );
  await saveWeek(caller, { ...week, plan: { ...week.plan, days } }, await weekKitchenOf(caller));
}
