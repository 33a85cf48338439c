import { findFood, quantityField } from '@zestover/core';
import type { FoodAtHome, RecipeBrief, RecipeDraft, RecipeWriter } from '../parts/recipe-writer';
import { chatWith } from './chat';
import type { ModelServer } from './connection';
import { recipeTask, type WrittenRecipe } from './recipe-task';

type WrittenIngredient = WrittenRecipe['ingredients'][number];

/** Keeps a request and its answer within a context of 4,096 tokens, past which Ollama cuts the prompt. */
const MOST_PER_LIST = 20;

/** The app numbers the steps itself. */
const STEP_NUMBER = /^(step\s*)?\d+[.):]\s+/i;

function describeFoods(foods: readonly FoodAtHome[]) {
  return foods.slice(0, MOST_PER_LIST).map(({ name, amount, daysLeft }) => ({
    name,
    amount: amount && `${amount.quantity} ${amount.unit}`,
    daysLeft,
  }));
}

function describeKitchen({ listed, stock, avoid, preferences }: RecipeBrief) {
  // Named one by one, so that a stored row's user id cannot travel along.
  const { allergies, intolerances, diets, dislikes, goal, servings } = preferences;
  return {
    useUp: describeFoods(listed),
    alsoAtHome: describeFoods(stock),
    avoidDishes: avoid.slice(-MOST_PER_LIST),
    preferences: { allergies, intolerances, diets, dislikes, goal, servings } satisfies typeof preferences,
  };
}

/** Models write "to taste" as zero or as one piece, and one piece of oil would be the bottle. */
function withUsableAmount(ingredient: WrittenIngredient): WrittenIngredient {
  const { name, quantity, unit } = ingredient;
  const food = findFood(name);
  const isUncountedBasic = food?.traits.includes('basic') === true && !food.plural;
  if (quantityField.safeParse(quantity).success && !(isUncountedBasic && unit === 'pcs')) return ingredient;
  if (food?.aisle === 'spices') return { name, quantity: 1, unit: 'pinch' };
  return { name, quantity: 1, unit: food?.plural ? 'pcs' : 'tbsp' };
}

function draftOf(recipe: WrittenRecipe): RecipeDraft {
  return {
    ...recipe,
    dish: recipe.title,
    ingredients: recipe.ingredients.map(withUsableAmount),
    steps: recipe.steps.map((step) => step.replace(STEP_NUMBER, '')),
  };
}

export function createModelRecipeWriter(server: ModelServer): RecipeWriter {
  const ask = chatWith(server);
  return {
    async write(brief, signal) {
      const { recipes } = await ask(recipeTask(brief.count), { data: describeKitchen(brief) }, signal);
      return recipes.slice(0, brief.count).map(draftOf);
    },
  };
}
