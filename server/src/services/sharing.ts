import { randomUUID } from 'node:crypto';
import {
  completeRecipe,
  POINTS_PER_ADOPTION,
  Refusal,
  relink,
  sharedSnapshot,
  standingAt,
  type Community,
  type Recipe,
} from '@zestover/core';
import { IsNull, Not } from 'typeorm';
import { Adoptions, Recipes, Users, type RecipeRow } from '../entities';
import type { Caller, Visitor } from './caller';
import { fileRecipes, ownRecipe, toRecipe } from './recipe-box';
import { getRecipe } from './recipes';
import { newSecret } from './secrets';
import { findCaller } from './sessions';
import { kitchenOf } from './stock';
import { commitOnce } from './transactions';

const CODE_BYTES = 12;
const COMMUNITY_RECIPES = 50;

export function shareUrl({ parts }: Visitor, code: string): string {
  return `${parts.publicUrl}/r/${code}`;
}

/** The key of the recipe that earns the points: an adopted copy's original, or else the recipe itself. */
function originalOf({ userId, id, originalUserId, originalId }: RecipeRow) {
  return { userId: originalUserId ?? userId, id: originalId ?? id };
}

async function sharedUnder({ db }: Visitor, code: string): Promise<RecipeRow> {
  const recipe = await db.findOneBy(Recipes, { sharedCode: code });
  if (!recipe) throw new Refusal('not-found', 'This recipe is no longer shared.');
  return recipe;
}

export function shareRecipe(caller: Caller, id: string) {
  return commitOnce(caller, async (caller) => {
    const { db, user } = caller;
    const recipe = await ownRecipe(caller, id);
    const standing = recipe.sharedCode ?? (await db.findOneBy(Recipes, originalOf(recipe)))?.sharedCode;
    const code = standing ?? newSecret(CODE_BYTES);
    if (!standing) await db.update(Recipes, { userId: user.id, id }, { sharedCode: code });
    return { code, url: shareUrl(caller, code) };
  });
}

export async function stopSharing({ db, user }: Caller, id: string): Promise<undefined> {
  await db.update(Recipes, { userId: user.id, id }, { sharedCode: null });
}

export async function readSharedRecipe(
  visitor: Visitor,
  code: string,
  authorization?: string,
): Promise<Recipe> {
  const snapshot = sharedSnapshot(toRecipe(await sharedUnder(visitor, code)));
  const reader = await findCaller(visitor, authorization);
  return reader ? relink(snapshot, await kitchenOf(reader)) : snapshot;
}

async function creditSharer({ db, user, now }: Caller, original: { userId: string; id: string }) {
  const adoption = { sharerId: original.userId, recipeId: original.id, userId: user.id };
  if (original.userId === user.id || (await db.existsBy(Adoptions, adoption))) return;
  // The sharer's row comes first, as it does when they delete their account, so that the two cannot deadlock.
  await db.increment(Users, { id: original.userId }, 'points', POINTS_PER_ADOPTION);
  await db.increment(Recipes, original, 'adoptions', 1);
  await db.insert(Adoptions, { ...adoption, at: now.toISOString() });
}

export function adoptRecipe(caller: Caller, code: string): Promise<Recipe> {
  return commitOnce(caller, async (caller) => {
    const { db, user, now } = caller;
    const shared = await sharedUnder(caller, code);
    const original = originalOf(shared);
    await creditSharer(caller, original);

    const lineage = { originalUserId: original.userId, originalId: original.id };
    const held = { userId: user.id, deleted: false };
    const own = await db.findOneBy(Recipes, [
      { ...held, ...lineage },
      ...(original.userId === user.id ? [{ ...held, id: original.id }] : []),
    ]);
    if (own) {
      await db.update(Recipes, { userId: user.id, id: own.id }, { favourite: true });
      return getRecipe(caller, own.id);
    }

    const text = relink(sharedSnapshot(toRecipe(shared)), await kitchenOf(caller));
    const copy: Recipe = { ...completeRecipe(text, randomUUID(), now), source: 'shared', favourite: true };
    await fileRecipes(caller, [{ ...copy, ...lineage }]);
    return copy;
  });
}

export async function readCommunity({ db, user }: Caller): Promise<Community> {
  const recipes = await db.find(Recipes, {
    where: { userId: user.id, sharedCode: Not(IsNull()) },
    order: { adoptions: 'DESC', sequence: 'DESC' },
    take: COMMUNITY_RECIPES,
  });
  return { ...standingAt(user.points), recipes: recipes.map(toRecipe) };
}
