import {
  completeRecipe,
  POINTS_PER_ADOPTION,
  relink,
  sharedSnapshot,
  standingAt,
  type Recipe,
} from '@zestover/core';
import { kitchenOf, type Handlers } from './call';
import { ownRecipe, revise } from './recipe-routes';
import { put, refuseAsMissing, type Records } from './records';

function findAnywhere({ households }: Records, isWanted: (recipe: Recipe) => boolean) {
  return [...households.values()]
    .flatMap((owner) => [...owner.recipes.values()].map((recipe) => ({ owner, recipe })))
    .find(({ recipe }) => isWanted(recipe));
}

function sharedUnder(records: Records, code: string): Recipe {
  return findAnywhere(records, (recipe) => recipe.sharedCode === code)?.recipe ?? refuseAsMissing('recipe');
}

/** The recipe that earns the points: an adopted copy's original, or else the recipe itself. */
function originalOf(records: Records, id: string) {
  const lineages = [...records.households.values()].flatMap(({ adopted }) => [...adopted]);
  const [originalId] = lineages.find(([, copyId]) => copyId === id) ?? [];
  return (
    findAnywhere(records, (recipe) => recipe.id === originalId) ??
    findAnywhere(records, (recipe) => recipe.id === id)!
  );
}

export const sharingRoutes = {
  shareRecipe(call) {
    const { id, sharedCode } = ownRecipe(call, call.params.id);
    const standing = sharedCode ?? originalOf(call.records, id).recipe.sharedCode;
    const code = standing ?? revise(call, id, { sharedCode: call.newId() }).sharedCode!;
    return { code, url: `${call.publicUrl}/r/${code}` };
  },
  stopSharing: (call) =>
    void (call.home.recipes.has(call.params.id) && revise(call, call.params.id, { sharedCode: null })),

  getSharedRecipe({ home, ...call }) {
    const snapshot = sharedSnapshot(sharedUnder(call.records, call.params.code));
    return home ? relink(snapshot, kitchenOf({ ...call, home })) : snapshot;
  },

  adoptRecipe(call) {
    const { records, home, newId, now, params } = call;
    const shared = sharedUnder(records, params.code);
    const { owner, recipe: original } = originalOf(records, shared.id);
    const heldId = owner === home ? original.id : home.adopted.get(original.id);
    if (heldId && home.recipes.has(heldId)) return revise(call, heldId, { favourite: true });
    if (!heldId) {
      owner.user.points += POINTS_PER_ADOPTION;
      put(owner.recipes, { ...original, adoptions: original.adoptions + 1 });
    }
    const copy = completeRecipe(relink(sharedSnapshot(shared), kitchenOf(call)), newId(), now());
    home.adopted.set(original.id, copy.id);
    return put(home.recipes, { ...copy, source: 'shared' as const, favourite: true });
  },

  getCommunity({ home }) {
    const shared = [...home.recipes.values()].filter((recipe) => recipe.sharedCode).reverse();
    return {
      ...standingAt(home.user.points),
      recipes: shared.sort((a, b) => b.adoptions - a.adoptions).slice(0, 50),
    };
  },
} satisfies Partial<Handlers>;
