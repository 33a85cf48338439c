import {
  completeRecipe,
  cookMeal,
  dayIn,
  fillPath,
  leftOutOf,
  linkDraft,
  linkToFridge,
  NO_SAFE_RECIPE,
  passesCheck,
  Refusal,
  relink,
  ROUTES,
  scaleDraft,
  screenRequest,
  type Recipe,
} from '@zestover/core';
import type { RecipeBrief } from '../../server/src/parts/recipe-writer';
import { plainPhoto } from '../server/samples';
import { kitchenOf, requireSubscription, type Caller, type Handlers } from './call';
import { newestFirst, put, refuseAsMissing } from './records';

export const ownRecipe = ({ home }: Caller, id: string) => home.recipes.get(id) ?? refuseAsMissing('recipe');

/** Stores a change, and returns the recipe linked afresh. */
export function revise(caller: Caller, id: string, change: Partial<Recipe> = {}): Recipe {
  return relink(put(caller.home.recipes, { ...ownRecipe(caller, id), ...change }), kitchenOf(caller));
}

export async function writeDrafts({ home, recipeWriter }: Caller, brief: Omit<RecipeBrief, 'preferences'>) {
  const { preferences } = home.user;
  const drafts = await recipeWriter.write({ ...brief, preferences }, new AbortController().signal);
  const passed = drafts.filter((draft) => passesCheck(draft, preferences));
  if (passed.length < brief.count) throw new Refusal('no-safe-recipe', NO_SAFE_RECIPE);
  return passed.map((draft) => scaleDraft(draft, preferences.servings));
}

export const recipeRoutes = {
  async suggestRecipes(call) {
    const { home, newId, now, body } = call;
    const kitchen = kitchenOf(call);
    const screened = screenRequest(body, kitchen);
    if (screened.listed.length === 0) throw new Refusal('no-safe-recipe', NO_SAFE_RECIPE);
    const drafts = await writeDrafts(call, { ...screened, avoid: body.avoid, count: 2 });
    const items = drafts.map((draft) => completeRecipe(linkDraft(draft, kitchen, screened), newId(), now()));
    for (const recipe of [...items].reverse()) put(home.recipes, recipe);
    return { items, leftOut: leftOutOf(items, screened) };
  },

  listRecipes: ({ home, query }) =>
    newestFirst(
      [...home.recipes.values()].filter((recipe) => recipe.favourite || !query.favourite),
      query,
    ),
  addRecipe(call) {
    const { id = call.newId(), favourite, ...text } = call.body;
    const recipe = { ...completeRecipe(relink(text, kitchenOf(call)), id, call.now()), favourite };
    return call.home.recipes.get(id) ?? put(call.home.recipes, recipe);
  },
  getRecipe: (call) => revise(call, call.params.id),
  changeRecipe: (call) => revise(call, call.params.id, call.body),
  deleteRecipe: ({ home, params }) => void home.recipes.delete(params.id),

  cookRecipe(call) {
    const { home, newId, now, params, body } = call;
    const { id = newId() } = body;
    const known = home.meals.get(id);
    if (known) return known.log;

    const recipe = ownRecipe(call, params.id);
    const cookedAt = new Date(body.cookedAt ?? now()).toISOString();
    const cookedOn = dayIn(home.user.timeZone, new Date(cookedAt));
    const uses = body.uses ?? linkToFridge(recipe, { ...kitchenOf(call), day: cookedOn }).uses;
    const { changed, savings } = cookMeal([...home.items.values()], { id, cookedAt, uses }, newId);
    const log = { id, recipeId: recipe.id, cookedAt, ...savings };
    for (const item of changed) put(home.items, item);
    home.meals.set(id, { log, cookedOn });
    if (cookedAt > (recipe.lastCookedAt ?? '')) put(home.recipes, { ...recipe, lastCookedAt: cookedAt });
    return log;
  },

  async illustrateRecipe(call) {
    requireSubscription(call);
    const id = call.newId();
    call.records.recipeImages.set(id, await plainPhoto());
    const imageUrl = ownRecipe(call, call.params.id).imageUrl ?? fillPath(ROUTES.getRecipeImage.path, { id });
    return revise(call, call.params.id, { imageUrl });
  },
  getRecipeImage: ({ records, params }) => records.recipeImages.get(params.id) ?? refuseAsMissing('image'),
} satisfies Partial<Handlers>;
