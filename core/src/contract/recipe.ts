import { z } from 'zod';
import {
  gramsField,
  idField,
  instantField,
  listOf,
  measureField,
  nameField,
  quantityField,
  textField,
} from './fields';
import { LIMITS } from './limits';

export const DISH_KINDS = [
  'soup',
  'stew',
  'curry',
  'pasta',
  'noodles',
  'rice',
  'bowl',
  'salad',
  'stir-fry',
  'pan',
  'traybake',
  'gratin',
  'tart',
  'pizza',
  'eggs',
  'fritters',
  'pancakes',
  'toast',
  'wrap',
  'dessert',
  'other',
] as const;
export type DishKind = (typeof DISH_KINDS)[number];

const ingredientSchema = z
  .object({
    name: nameField,
    quantity: quantityField,
    unit: measureField,
    fridgeItemId: idField.nullish(),
  })
  .meta({ id: 'Ingredient' });
export type Ingredient = z.infer<typeof ingredientSchema>;

const TOO_MANY = `Use at most ${LIMITS.ingredientsPerRequest} ingredients.`;
const ingredients = z.array(ingredientSchema).max(LIMITS.ingredientsPerRequest, TOO_MANY);
const names = z.array(nameField).max(LIMITS.ingredientsPerRequest, TOO_MANY);

const recipeTextSchema = z.object({
  title: nameField,
  minutes: z.int().min(1).max(2880),
  servings: z.int().min(1).max(100),
  haveIngredients: ingredients,
  addIngredients: ingredients,
  steps: z.array(textField(2000)).min(1).max(40),
});

export const newRecipeSchema = recipeTextSchema.extend({
  id: idField.optional(),
  kind: z.enum(DISH_KINDS).default('other'),
  favourite: z.boolean().default(false),
});
export type NewRecipe = z.infer<typeof newRecipeSchema>;

export const recipeSchema = recipeTextSchema
  .extend({
    id: idField,
    kind: z.enum(DISH_KINDS),
    dish: z.string().nullable().describe('Pass in `avoid` to be offered other dishes.'),
    kcalPerServing: z.int(),
    imageUrl: z.string().nullable().describe('A path on this server.'),
    source: z.enum(['generated', 'shared']),
    sharedCode: z.string().nullable(),
    adoptions: z.int(),
    favourite: z.boolean(),
    without: z.array(z.string()).describe('Foods that the cook said are not at home.'),
    createdAt: instantField,
    lastCookedAt: instantField.nullable(),
  })
  .meta({ id: 'Recipe' });
export type Recipe = z.infer<typeof recipeSchema>;

const listedIngredientSchema = z.object({
  name: nameField,
  quantity: quantityField.optional(),
  unit: measureField.optional(),
  fridgeItemId: idField.nullish(),
});
export type ListedIngredient = z.infer<typeof listedIngredientSchema>;

export const recipeRequestSchema = z.object({
  ingredients: z
    .array(listedIngredientSchema)
    .min(1, 'Choose at least one ingredient.')
    .max(LIMITS.ingredientsPerRequest, TOO_MANY),
  without: names.default([]),
  avoid: names.default([]).describe('The `dish` of each recipe already offered.'),
});
export type RecipeRequest = z.infer<typeof recipeRequestSchema>;

const leftOutSchema = z.object({
  name: z.string(),
  reason: z.enum(['conflict', 'unrecognised', 'not-food', 'past-date', 'unused']),
  restriction: z.string().optional(),
});
export type LeftOut = z.infer<typeof leftOutSchema>;

export const suggestionsSchema = listOf(recipeSchema).extend({ leftOut: z.array(leftOutSchema) });

const stockUseSchema = z.object({ fridgeItemId: idField, grams: gramsField });
export type StockUse = z.infer<typeof stockUseSchema>;

export const mealSchema = z
  .object({
    id: idField.describe('The id that the log gets. A second request with it counts nothing more.'),
    cookedAt: instantField,
    uses: z
      .array(stockUseSchema)
      .max(5 * LIMITS.ingredientsPerRequest)
      .describe("What was really used. Without it, the recipe's amounts are drawn from the fridge."),
  })
  .partial();
export type Meal = z.infer<typeof mealSchema>;

export const cookLogSchema = z
  .object({
    id: idField,
    recipeId: idField.nullable(),
    cookedAt: instantField,
    savedGrams: z.number(),
    savedEur: z.number(),
    savedCo2Kg: z.number(),
  })
  .meta({ id: 'CookLog' });
export type CookLog = z.infer<typeof cookLogSchema>;
