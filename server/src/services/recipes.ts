import { randomUUID } from 'node:crypto';
import { completeRecipe, relink, type NewRecipe, type Recipe } from '@zestover/core';
import { RecipeImages, Recipes } from '../entities';
import { refuseAsMissing, type Caller } from './caller';
import { readPage, type PageQuery } from './history';
import { fileRecipes, ownRecipe, toRecipe } from './recipe-box';
import { kitchenOf } from './stock';
import { changeOnce, commitOnce, inTurn } from './transactions';
import { dropDinner } from './week-plans';

export function listRecipes({ db, user }: Caller, query: PageQuery & { favourite?: 'true' }) {
  const history = db.createQueryBuilder(Recipes, 'recipe').where({ userId: user.id, deleted: false });
  if (query.favourite) history.andWhere({ favourite: true });
  return readPage(history, query, toRecipe);
}

export async function getRecipe(caller: Caller, id: string): Promise<Recipe> {
  return relink(toRecipe(await ownRecipe(caller, id)), await kitchenOf(caller));
}

export function addRecipe(
  caller: Caller,
  { id = randomUUID(), favourite, ...text }: NewRecipe,
): Promise<Recipe> {
  return commitOnce(caller, async (caller) => {
    const known = await caller.db.findOneBy(Recipes, { userId: caller.user.id, id });
    if (known) return toRecipe(known);
    const recipe = { ...completeRecipe(relink(text, await kitchenOf(caller)), id, caller.now), favourite };
    await fileRecipes(caller, [recipe]);
    return recipe;
  });
}

export async function setFavourite(caller: Caller, id: string, favourite: boolean): Promise<Recipe> {
  await changeOnce(caller, async ({ db, user }) => {
    const { affected } = await db.update(Recipes, { userId: user.id, id, deleted: false }, { favourite });
    if (!affected) refuseAsMissing('recipe');
  });
  return getRecipe(caller, id);
}

export async function deleteRecipe(caller: Caller, id: string): Promise<undefined> {
  const userId = caller.user.id;
  await inTurn(caller, async (caller) => {
    const erased = { deleted: true, favourite: false, sharedCode: null, imageUrl: null };
    await caller.db.update(Recipes, { userId, id }, erased);
    await caller.db.delete(RecipeImages, { userId, recipeId: id });
    await dropDinner(caller, id);
  });
}
