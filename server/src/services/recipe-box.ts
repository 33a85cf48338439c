import { LIMITS, Refusal, type Recipe } from '@zestover/core';
import { Recipes, type RecipeRow } from '../entities';
import { refuseAsMissing, type Caller } from './caller';

/** How many recipes that the cook has done nothing to keep stay in the history. */
const RECENT_RECIPES = 500;

export function toRecipe({
  userId,
  sequence,
  originalUserId,
  originalId,
  deleted,
  ...recipe
}: RecipeRow): Recipe {
  return recipe;
}

export async function ownRecipe({ db, user }: Caller, id: string): Promise<RecipeRow> {
  return (await db.findOneBy(Recipes, { userId: user.id, id, deleted: false })) ?? refuseAsMissing('recipe');
}

/** Drops generated and adopted recipes, oldest first, but none that is a favourite, shared or planned. */
async function prune({ db, user }: Caller, overLimit: number): Promise<number> {
  const [, pruned] = await db.query<[unknown, number]>(
    `WITH spare AS (
       SELECT id, row_number() OVER (ORDER BY sequence) AS place, count(*) OVER () AS total FROM recipes
       WHERE "userId" = $1 AND NOT deleted AND NOT favourite AND "sharedCode" IS NULL AND adoptions = 0
         AND (dish IS NOT NULL OR source = 'shared')
         AND id::text NOT IN (
           SELECT day->>'recipeId' FROM week_plans, jsonb_array_elements(days) AS day
           WHERE "userId" = $1 AND day->>'recipeId' IS NOT NULL))
     DELETE FROM recipes
     WHERE "userId" = $1 AND id IN (SELECT id FROM spare WHERE place <= greatest(total - $2, $3))`,
    [user.id, RECENT_RECIPES, overLimit],
  );
  return pruned;
}

/** The history shows the first of these first. Call it in the user's turn. */
export async function fileRecipes(caller: Caller, recipes: readonly (Recipe & Partial<RecipeRow>)[]) {
  const { db, user } = caller;
  const count = (await db.countBy(Recipes, { userId: user.id, deleted: false })) + recipes.length;
  const overLimit = count - LIMITS.savedRecipes;
  if (count > RECENT_RECIPES && (await prune(caller, overLimit)) < overLimit) {
    const limit = LIMITS.savedRecipes.toLocaleString('en');
    throw new Refusal('limit-reached', `You can keep at most ${limit} recipes. Delete some first.`);
  }
  const rows = recipes.map((recipe) => ({ ...recipe, userId: user.id, deleted: false }));
  await db.insert(Recipes, rows.reverse());
}
