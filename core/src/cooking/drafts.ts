import { LIMITS } from '../contract/limits';
import type { DishKind, Ingredient } from '../contract/recipe';
import { inSmallestUnit, type Amount } from '../food/units';
import type { Day } from '../fridge/days';
import { completeItem } from '../fridge/items';
import { findConflicts, findUnrecognised, hasAllergy, type Restrictions } from '../safety';
import { linkToFridge, type Kitchen } from './linking';
import { relink, type RecipeText } from './recipes';
import type { FoodAtHome, ScreenedRequest } from './request';
import { objectionToName } from './screening';

const PLENTY = { quantity: LIMITS.quantity, unit: 'kg' } as const;

/** A writer only proposes. The caller checks the draft, scales it and links it to the fridge. */
export interface RecipeDraft {
  /** The same for every version of one dish. */
  dish: string;
  kind: DishKind;
  title: string;
  minutes: number;
  servings: number;
  ingredients: (Amount & { name: string })[];
  steps: string[];
}

/** Fails closed: for someone with an allergy, a food that we do not recognise fails the draft. */
export function passesCheck({ title, ingredients, steps }: RecipeDraft, restrictions: Restrictions): boolean {
  const recipe = { title, addIngredients: ingredients, steps };
  return (
    !ingredients.some(({ name }) => objectionToName(name, restrictions)) &&
    findConflicts(recipe, restrictions).length === 0 &&
    !(hasAllergy(restrictions) && findUnrecognised(recipe).length > 0)
  );
}

/** Puts what the cook named, but keeps no record of, under "You have" without a link. */
function sortByNamedFoods(ingredients: Ingredient[], named: readonly FoodAtHome[], day: Day) {
  const items = named.map(({ name, amount = PLENTY }, index) =>
    completeItem({ id: String(index), name, ...inSmallestUnit(amount) }, day),
  );
  const { haveIngredients, addIngredients } = linkToFridge(
    { haveIngredients: [], addIngredients: ingredients },
    { items, restrictions: {}, day },
  );
  return {
    haveIngredients: haveIngredients.map(({ fridgeItemId, ...unlinked }) => unlinked),
    addIngredients,
  };
}

/** Splits a draft's ingredients into "You have" and "To add". */
export function linkDraft(
  { dish, kind, title, minutes, servings, ingredients, steps }: RecipeDraft,
  kitchen: Kitchen,
  { listed = [], without = [] }: Partial<ScreenedRequest> = {},
): RecipeText {
  const named = listed.filter((food) => food.daysLeft === undefined);
  const lists = sortByNamedFoods(ingredients, named, kitchen.day);
  return relink({ dish, kind, title, minutes, servings, steps, ...lists, without: [...without] }, kitchen);
}
