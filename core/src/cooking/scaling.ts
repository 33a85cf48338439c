import { LIMITS } from '../contract/limits';
import type { Recipe } from '../contract/recipe';
import { roundTo, type Amount } from '../food/units';
import type { RecipeDraft } from './drafts';

const SMALLEST_SCALED_QUANTITY = 0.01;
/** Tap water is in neither list, so only the steps give its amount. */
const WATER_ML = / \d+(?= ml of water)/g;

function scaleAmounts<Scaled extends Amount>(amounts: Scaled[], factor: number): Scaled[] {
  return amounts.map((amount) => {
    const scaled = Math.min(amount.quantity * factor, LIMITS.quantity);
    return { ...amount, quantity: Math.max(roundTo(scaled, scaled < 10 ? 2 : 0), SMALLEST_SCALED_QUANTITY) };
  });
}

export function scaleDraft(draft: RecipeDraft, servings: number): RecipeDraft {
  if (draft.servings === servings) return draft;
  return { ...draft, servings, ingredients: scaleAmounts(draft.ingredients, servings / draft.servings) };
}

export function scaleRecipe(recipe: Recipe, servings: number): Recipe {
  if (recipe.servings === servings) return recipe;
  const factor = servings / recipe.servings;
  return {
    ...recipe,
    servings,
    haveIngredients: scaleAmounts(recipe.haveIngredients, factor),
    addIngredients: scaleAmounts(recipe.addIngredients, factor),
    steps: recipe.steps.map((step) => step.replace(WATER_ML, (ml) => ` ${Math.round(Number(ml) * factor)}`)),
  };
}
