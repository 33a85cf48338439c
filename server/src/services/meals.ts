import { randomUUID } from 'node:crypto';
import {
  addMeals,
  addWaste,
  cookMeal,
  dayIn,
  FALLBACK_EUR_PER_GRAM,
  linkToFridge,
  NO_IMPACT,
  type CookLog,
  type FridgeItem,
  type Impact,
  type Meal,
  type Savings,
  type Waste,
} from '@zestover/core';
import { CookLogs, Recipes } from '../entities';
import type { Caller } from './caller';
import { ownRecipe } from './recipe-box';
import { kitchenOf, rewriteItems } from './stock';
import { commitOnce } from './transactions';
import { stopShoppingFor } from './week-plans';

/** Past the heaviest this many names, waste counts only in the totals. */
const WASTED_NAMES = 5000;

export function cookRecipe(caller: Caller, recipeId: string, meal: Meal): Promise<CookLog> {
  const { user, now } = caller;
  const { id = randomUUID() } = meal;
  const cookedAt = new Date(meal.cookedAt ?? now).toISOString();
  const cookedOn = dayIn(user.timeZone, new Date(cookedAt));

  return commitOnce(caller, async (caller) => {
    const { db } = caller;
    const known = await db.findOneBy(CookLogs, { userId: user.id, id });
    if (known) {
      const { userId, cookedOn, ...log } = known;
      return log;
    }

    const recipe = await ownRecipe(caller, recipeId);
    const uses = meal.uses ?? linkToFridge(recipe, await kitchenOf(caller, cookedOn)).uses;
    const cook = (items: FridgeItem[]) => cookMeal(items, { id, cookedAt, uses }, randomUUID);
    const usedIds = uses.map((use) => use.fridgeItemId);
    const used = await rewriteItems(caller, usedIds, (batch) => cook(batch).changed);
    const log = { id, recipeId, cookedAt, ...cook(used).savings };

    await db.insert(CookLogs, { ...log, userId: user.id, cookedOn });
    if (cookedAt > (recipe.lastCookedAt ?? '')) {
      await db.update(Recipes, { userId: user.id, id: recipeId }, { lastCookedAt: cookedAt });
      await stopShoppingFor(caller, recipeId);
    }
    return log;
  });
}

export async function readImpact({ db, user }: Caller): Promise<Impact> {
  const months = await db.query<(Savings & { month: string; meals: number })[]>(
    `SELECT to_char("cookedOn", 'YYYY-MM') AS month, count(*) AS meals, sum("savedGrams") AS "savedGrams",
            sum("savedEur") AS "savedEur", sum("savedCo2Kg") AS "savedCo2Kg"
     FROM cook_logs WHERE "userId" = $1 GROUP BY 1`,
    [user.id],
  );
  const wastes = await db.query<Waste[]>(
    `WITH wasted AS (
       SELECT CASE WHEN "leftoverOf" IS NULL THEN name ELSE 'leftovers' END AS name,
              count(*) AS times, sum("weightGrams") AS grams,
              sum(coalesce("pricePaidEur", round("weightGrams"::numeric * $2, 2))) AS eur,
              row_number() OVER (ORDER BY sum("weightGrams") DESC) AS place
       FROM fridge_items WHERE "userId" = $1 AND status = 'wasted' GROUP BY 1)
     SELECT name, times, grams, eur FROM wasted WHERE place <= $3
     UNION ALL SELECT '', 0, sum(grams), sum(eur) FROM wasted WHERE place > $3 HAVING count(*) > 0`,
    [user.id, FALLBACK_EUR_PER_GRAM, WASTED_NAMES],
  );
  return addWaste(months.reduce(addMeals, NO_IMPACT), wastes);
}
