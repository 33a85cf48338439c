import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import {
  completeRecipe,
  datesToPlan,
  daysBetween,
  emptyWeek,
  foodForDinner,
  foodForWeek,
  kitchenForDinner,
  linkDraft,
  Refusal,
  withDinner,
  type Day,
  type Recipe,
  type RecipeDraft,
  type WeekPlan,
} from '@zestover/core';
import { requireSubscription, todayOf, type Caller } from './caller';
import { vetDraft, writeChecked } from './checked-drafts';
import { countAgainst } from './rate-limits';
import { fileRecipes } from './recipe-box';
import { commitOnce, inTurn } from './transactions';
import { currentWeek, findWeek, saveWeek, weekKitchenOf, type StoredWeek } from './week-plans';

const PASSED_OVER_REMEMBERED = 12;

interface Dinner {
  date: Day;
  draft: RecipeDraft;
}

const dishesOf = (plan: WeekPlan) => plan.days.flatMap((day) => day.recipe?.dish ?? []);

async function admit(caller: Caller): Promise<void> {
  await requireSubscription(caller, 'the weekly menu');
  await countAgainst(caller, 'generations', caller.user.id);
}

async function writeDinner(
  caller: Caller,
  week: StoredWeek,
  date: Day,
  signal: AbortSignal,
): Promise<Dinner[]> {
  const food = foodForDinner(week.plan.days, date, await weekKitchenOf(caller));
  const avoid = [...week.passedOver, ...dishesOf(week.plan)];
  const drafts = await writeChecked(caller, { ...food, avoid, count: 1 }, signal);
  return drafts.map((draft) => ({ date, draft }));
}

/** All the empty days at once, from a writer that can. A dinner that fails the check leaves its day empty. */
async function writeWholeWeek(caller: Caller, plan: WeekPlan, dates: Day[]): Promise<Dinner[]> {
  const writer = caller.parts.recipeWriter;
  if (!writer.writeWeek || dates.length === 0) return [];
  const kitchen = await weekKitchenOf(caller);
  const drafts = writer.writeWeek({
    stock: foodForWeek(plan.days, kitchen),
    preferences: caller.user.preferences,
    days: dates.map((date) => daysBetween(kitchen.today, date)),
    avoid: dishesOf(plan),
  });
  return dates.flatMap((date, index) => {
    const draft = drafts[index] && vetDraft(caller, drafts[index]);
    return draft ? { date, draft } : [];
  });
}

/** Links each dinner to what the others leave of the fridge as it is now. Call it in the user's turn. */
async function serve(caller: Caller, { plan, passedOver }: StoredWeek, dinners: readonly Dinner[]) {
  if (dinners.length === 0) return;
  const kitchen = await weekKitchenOf(caller);
  const recipes: Recipe[] = [];
  for (const { date, draft } of dinners) {
    const text = linkDraft(draft, kitchenForDinner(plan.days, date, kitchen));
    const recipe = completeRecipe(text, randomUUID(), caller.now);
    plan = withDinner(plan, date, recipe);
    recipes.push(recipe);
    // With thousands of items each dinner takes a while, so other requests get in between them.
    await setImmediate();
  }
  await fileRecipes(caller, recipes);
  await saveWeek(caller, { plan, passedOver }, kitchen);
}

/** Saves each dinner as it comes. A new week replaces the old one only once it has a dinner. */
export async function planWeek(caller: Caller, startAgain: boolean, signal: AbortSignal): Promise<WeekPlan> {
  await admit(caller);
  const today = todayOf(caller);
  const before = await findWeek(caller);
  const start = before && !startAgain ? before : { plan: emptyWeek(randomUUID(), today), passedOver: [] };

  // Another phone may have filled a day, or started a week of its own, while ours was being written.
  const fillIn = (dinners: Dinner[]) =>
    inTurn(caller, async (caller) => {
      const stored = await findWeek(caller);
      const week = !stored || (startAgain && stored.plan.id === before?.plan.id) ? start : stored;
      const stillEmpty = datesToPlan(week.plan.days, today);
      await serve(
        caller,
        week,
        dinners.filter(({ date }) => stillEmpty.includes(date)),
      );
      return currentWeek(caller);
    });

  let week = start;
  try {
    const dates = datesToPlan(start.plan.days, today);
    const atOnce = await writeWholeWeek(caller, start.plan, dates);
    if (atOnce.length > 0) week = await fillIn(atOnce);
    for (const date of dates) {
      if (datesToPlan(week.plan.days, today).includes(date)) {
        week = await fillIn(await writeDinner(caller, week, date, signal));
      }
    }
  } catch (error) {
    // The days that were filled are the answer. If the fault lasts, the next request reports it.
    if (week === start || !(error instanceof Refusal)) throw error;
  }
  return commitOnce(caller, async () => week.plan);
}

export async function redoDay(caller: Caller, date: Day, signal: AbortSignal): Promise<WeekPlan> {
  await admit(caller);
  function dayOf({ plan }: StoredWeek) {
    const day = plan.days.find((day) => day.date === date && date >= todayOf(caller));
    if (!day) throw new Refusal('not-found', 'This day has passed or is not on the menu.');
    return day;
  }
  const asked = await currentWeek(caller);
  const dinners = await writeDinner(caller, asked, dayOf(asked).date, signal);

  return commitOnce(caller, async (caller) => {
    const week = await currentWeek(caller);
    const passedOver = week.passedOver.concat(dayOf(week).recipe?.dish ?? []).slice(-PASSED_OVER_REMEMBERED);
    await serve(caller, { ...week, passedOver }, dinners);
    return (await currentWeek(caller)).plan;
  });
}
