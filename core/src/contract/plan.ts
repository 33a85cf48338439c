import { z } from 'zod';
import { AISLES } from '../food/food';
import { dayField, idField, measureField, nameField, quantityField, unitField } from './fields';
import { LIMITS } from './limits';
import { recipeSchema } from './recipe';

const plannedDaySchema = z.object({
  date: dayField,
  recipeId: idField.nullable().describe('Null until the day has been filled.'),
  recipe: recipeSchema.nullable(),
});
export type PlannedDay = z.infer<typeof plannedDaySchema>;

export const weekPlanSchema = z
  .object({ id: idField, weekStart: dayField, days: z.array(plannedDaySchema) })
  .meta({ id: 'WeekPlan' });
export type WeekPlan = z.infer<typeof weekPlanSchema>;

export const weekRequestSchema = z.object({
  startAgain: z.boolean().default(false).describe('Replace the current plan with a new week from today.'),
});

const shoppingFields = z.object({
  id: idField,
  name: nameField,
  quantity: quantityField,
  unit: unitField,
  aisle: z.enum(AISLES),
  bought: z.boolean(),
});

export const shoppingItemSchema = shoppingFields
  .extend({ fromPlanId: idField.nullable() })
  .meta({ id: 'ShoppingItem' });
export type ShoppingItem = z.infer<typeof shoppingItemSchema>;

export const newShoppingItemSchema = shoppingFields
  .partial()
  .extend({ name: nameField, unit: measureField.optional() });
export type NewShoppingItem = z.infer<typeof newShoppingItemSchema>;

export const shoppingChangeSchema = shoppingFields.omit({ id: true }).partial();
export type ShoppingChange = z.infer<typeof shoppingChangeSchema>;

export const unpackingSchema = z.object({
  ids: z
    .array(idField)
    .max(LIMITS.shoppingItems)
    .describe('Each row becomes a fridge item with the same id.'),
  addedOn: dayField.optional(),
});
