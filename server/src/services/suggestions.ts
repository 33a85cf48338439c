import { randomUUID } from 'node:crypto';
import {
  completeRecipe,
  leftOutOf,
  linkDraft,
  NO_SAFE_RECIPE,
  Refusal,
  screenRequest,
  type RecipeRequest,
} from '@zestover/core';
import type { Caller } from './caller';
import { writeChecked } from './checked-drafts';
import { countAgainst } from './rate-limits';
import { fileRecipes } from './recipe-box';
import { kitchenOf } from './stock';
import { commitOnce } from './transactions';

const RECIPES_PER_REQUEST = 2;

export async function suggestRecipes(caller: Caller, request: RecipeRequest, signal: AbortSignal) {
  const { user, now } = caller;
  await countAgainst(caller, 'generations', user.id);
  const kitchen = await kitchenOf(caller);
  const screened = screenRequest(request, kitchen);
  const { listed, stock } = screened;
  if (listed.length === 0) throw new Refusal('no-safe-recipe', NO_SAFE_RECIPE);

  const brief = { listed, stock, avoid: request.avoid, count: RECIPES_PER_REQUEST };
  const drafts = await writeChecked(caller, brief, signal);
  const items = drafts.map((draft) => completeRecipe(linkDraft(draft, kitchen, screened), randomUUID(), now));
  return commitOnce(caller, async (caller) => {
    await fileRecipes(caller, items);
    return { items, leftOut: leftOutOf(items, screened) };
  });
}
