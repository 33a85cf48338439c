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

const receiptLineSchema = z.object({
  id: idField.describe('Becomes the id of the fridge item.'),
  name: nameField,
  printed: nameField,
  quantity: quantityField,
  unit: unitField,
  weightGrams: gramsField,
  category: categoryField,
  price: priceField.nullable().describe("As printed, in the receipt's currency."),
  priceEur: priceField.nullable().describe('What was paid after discounts. Null in another currency.'),
  estExpiresOn: dayField,
  included: z.boolean(),
});
export type ReceiptLine = z.infer<typeof receiptLineSchema>;

export const receiptSchema = z
  .object({
    id: idField,
    imageRef: z.string().describe('A path on this server, served to the owner only.'),
    scannedAt: instantField,
    store: z.string().nullable(),
    purchasedOn: dayField,
    dateDoubt: z.enum(['old', 'ambiguous']).nullable().describe('Why the user should confirm the date.'),
    currency: z.string().describe('An ISO 4217 code.'),
    total: z.number().nullable(),
    addsUp: z.boolean().nullable().describe('Whether the lines add up to the total. Null without a total.'),
    addedBefore: z.boolean().describe('Whether a receipt like this one has already gone into the fridge.'),
    confirmedAt: instantField.nullable(),
    lines: z.array(receiptLineSchema),
  })
  .meta({ id: 'Receipt' });
export type Receipt = z.infer<typeof receiptSchema>;

export const receiptChangeSchema = z
  .object({ purchasedOn: dayField, lines: z.array(receiptLineSchema).max(LIMITS.receiptLines) })
  .partial();
export type ReceiptChange = z.infer<typeof receiptChangeSchema>;
