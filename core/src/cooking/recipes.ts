import type { NewRecipe, Recipe } from '../contract/recipe';
import { nutritionPerServing } from '../nutrition';
import { linkToFridge, type Kitchen } from './linking';

export type RecipeText = Omit<NewRecipe, 'id' | 'favourite'> & Partial<Pick<Recipe, 'dish' | 'without'>>;

/** A recipe as it is first stored: not yet cooked, shared or pictured. */
export function completeRecipe(text: RecipeText, id: string, createdAt: Date): Recipe {
  const { title, kind, minutes, servings, haveIngredients, addIngredients, steps } = text;
  return {
    id,
    title,
    kind,
    dish: text.dish ?? null,
    minutes,
    servings,
    haveIngredients,
    addIngredients,
    steps,
    without: text.without ?? [],
    kcalPerServing: Math.round(nutritionPerServing(text).kcal),
    imageUrl: null,
    source: 'generated',
    sharedCode: null,
    adoptions: 0,
    favourite: false,
    createdAt: createdAt.toISOString(),
    lastCookedAt: null,
  };
}

export function relink<Linked extends RecipeText>(recipe: Linked, kitchen: Kitchen): Linked {
  const { haveIngredients, addIngredients } = linkToFridge(recipe, kitchen);
  return { ...recipe, haveIngredients, addIngredients };
}

/** What a friend gets to see: the dish, and nothing of the sharer's fridge or habits. */
export function sharedSnapshot(recipe: Recipe): Recipe {
  return relink(
    {
      ...recipe,
      haveIngredients: [],
      addIngredients: [...recipe.haveIngredients, ...recipe.addIngredients],
      without: [],
      source: 'shared',
      favourite: false,
      lastCookedAt: null,
    },
    { items: [], restrictions: {}, day: recipe.createdAt.slice(0, 10) },
  );
}
