import { z } from 'zod';
import {
  categoryField,
  dayField,
  gramsField,
  idField,
  instantField,
  nameField,
  priceField,
  quantityField,
  unitField,
} from './fields';
import { LIMITS } from './limits';

const itemFields = z.object({
  id: idField,
  name: nameField,
  category: categoryField,
  quantity: quantityField,
  unit: unitField,
  weightGrams: gramsField,
  pricePaidEur: priceField.nullable(),
  addedOn: dayField,
  expiresOn: dayField,
  expirySource: z.enum(['receipt', 'estimate', 'user']),
  status: z.enum(['active', 'eaten', 'wasted', 'deleted']),
  statusAt: instantField.nullable(),
  opened: z.boolean(),
  freezer: z.enum(['frozen', 'thawed']).nullable(),
  leftoverOf: z
    .array(nameField)
    .max(3 * LIMITS.ingredientsPerRequest)
    .nullable()
    .describe('On leftovers, what went into the dish.'),
  cookLogId: idField.nullable().describe('The meal that used the item up.'),
});

export const fridgeItemSchema = itemFields.meta({ id: 'FridgeItem' });
export type FridgeItem = z.infer<typeof fridgeItemSchema>;

export const newItemSchema = itemFields
  .omit({ status: true, statusAt: true, cookLogId: true })
  .partial()
  .extend({ name: nameField });
export type NewItem = z.infer<typeof newItemSchema>;

export const itemChangeSchema = itemFields
  .omit({ id: true, expirySource: true, leftoverOf: true, cookLogId: true })
  .partial()
  .describe('`status: "active"` is Undo. With `statusAt`, it undoes only the change made at that instant.');
export type ItemChange = z.infer<typeof itemChangeSchema>;

export const portionSchema = z.object({
  id: idField.describe('The id that the part gets. A second request with it takes nothing more.'),
  grams: gramsField.positive(),
  status: z.enum(['eaten', 'wasted']),
  statusAt: instantField.optional(),
});
export type Portion = z.infer<typeof portionSchema>;
