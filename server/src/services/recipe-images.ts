import { randomUUID } from 'node:crypto';
import { fillPath, ROUTES, type Recipe } from '@zestover/core';
import { IsNull } from 'typeorm';
import { RecipeImages, Recipes } from '../entities';
import { refuseAsMissing, requireSubscription, type Caller, type Visitor } from './caller';
import { unlessAborted } from './deadline';
import { countAgainst } from './rate-limits';
import { getRecipe } from './recipes';
import { commitOnce } from './transactions';

export async function illustrateRecipe(
  caller: Caller,
  recipeId: string,
  signal: AbortSignal,
): Promise<Recipe> {
  await requireSubscription(caller, 'recipe images');
  const recipe = await getRecipe(caller, recipeId);
  if (recipe.imageUrl) return recipe;

  const userId = caller.user.id;
  await countAgainst(caller, 'images', userId);
  const { title, kind } = recipe;
  const ingredients = [...recipe.haveIngredients, ...recipe.addIngredients];
  const jpeg = await unlessAborted(signal, () =>
    caller.parts.illustrate({ title, kind, ingredients }, signal),
  );

  return commitOnce(caller, async (caller) => {
    const id = randomUUID();
    const { affected } = await caller.db.update(
      Recipes,
      { userId, id: recipeId, deleted: false, imageUrl: IsNull() },
      { imageUrl: fillPath(ROUTES.getRecipeImage.path, { id }) },
    );
    if (affected) await caller.db.insert(RecipeImages, { id, userId, recipeId, jpeg });
    return getRecipe(caller, recipeId);
  });
}

export async function readRecipeImage({ db }: Visitor, id: string): Promise<Buffer> {
  return (await db.findOneBy(RecipeImages, { id }))?.jpeg ?? refuseAsMissing('image');
}
