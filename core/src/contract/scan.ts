import { z } from 'zod';
import { idField, instantField, nameField, quantityField, unitField } from './fields';
import { LIMITS } from './limits';

const detectedIngredientSchema = z.object({ name: nameField, quantity: quantityField, unit: unitField });
export type DetectedIngredient = z.infer<typeof detectedIngredientSchema>;
export const fridgeScanSchema = z.object({ ingredients: z.array(detectedIngredientSchema) });

export const NUTRI_SCORE_LETTERS = ['A', 'B', 'C', 'D', 'E'] as const;

const gramsPer100g = z.number().min(0).max(100);
const dishComponentSchema = z.object({
  name: nameField,
  grams: z.number().positive('Use an amount above zero.').max(5000, 'Use at most 5,000 g.'),
  per100g: z
    .object({
      kcal: z.number().min(0).max(900),
      proteinG: gramsPer100g,
      carbsG: gramsPer100g,
      fatG: gramsPer100g,
    })
    .optional()
    .describe("The model's estimate, used only for a food that the catalogue lacks."),
});
export type DishComponent = z.infer<typeof dishComponentSchema>;

export const dishChangeSchema = z.object({
  components: z.array(dishComponentSchema).min(1).max(LIMITS.ingredientsPerRequest),
});

export const dishScanSchema = dishChangeSchema
  .extend({
    id: idField,
    title: z.string(),
    imageRef: z.string().describe('A path on this server, served to the owner only.'),
    score: z.int().min(0).max(100),
    nutriScore: z.enum(NUTRI_SCORE_LETTERS),
    kcal: z.int(),
    proteinG: z.number(),
    carbsG: z.number(),
    fatG: z.number(),
    tip: z.string(),
    createdAt: instantField,
  })
  .meta({ id: 'DishScan' });
export type DishScan = z.infer<typeof dishScanSchema>;

export const usageSchema = z
  .object({
    fridgeScans: z.int().describe('Used today.'),
    dishScans: z.int().describe('Used today.'),
    bonusScans: z.int().describe('Extra fridge scans a day from the chef tier.'),
    fridgeScansLeft: z.int(),
    dishScansLeft: z.int().nullable().describe('Null when unlimited.'),
    resetsAt: instantField,
    readsPhotos: z.boolean().describe('Whether this server has a model for fridge and dish photos.'),
  })
  .meta({ id: 'Usage' });
export type Usage = z.infer<typeof usageSchema>;
