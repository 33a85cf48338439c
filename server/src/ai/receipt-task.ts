import { LIMITS, nameField } from '@zestover/core';
import * as z from 'zod';
import type { Task } from './chat';

const prompt = `Copy the products from this shop receipt, from top to bottom.
Totals, taxes, payments and discounts are not products.

Answer in JSON with:
- "store": the shop's name
- "date": the date, exactly as printed
- "currency": its three-letter code
- "products": a list in which each entry has
  - "label": the product's text, exactly as printed
  - "price": the price printed for it
  - "name": what the product is, in plain English
  - "isFood": true for food and drink
  - "count", "grams", "discount": how many were bought, the weight on the scales and the amount taken off, each only if printed
- "total": the amount paid

Use null for what you cannot read. If the photo shows no receipt, the list is empty.`;

const money = z.number().min(-LIMITS.priceEur).max(LIMITS.priceEur);
const amount = z.number().min(0).max(LIMITS.quantity);
const shortText = z.string().meta({ maxLength: 40 });

const schema = z.object({
  store: shortText.nullable(),
  date: shortText.nullable(),
  currency: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/)
    .nullable(),
  products: z
    .array(
      z.object({
        label: nameField.meta({ maxLength: 50 }),
        price: money.nullable(),
        name: shortText.nullable(),
        isFood: z.boolean(),
        count: amount.nullish(),
        grams: amount.nullish(),
        discount: money.nullish(),
      }),
    )
    .meta({ maxItems: LIMITS.receiptLines }),
  total: money.nullable(),
});
export type ReceiptAnswer = z.infer<typeof schema>;

export const RECEIPT_TASK: Task<ReceiptAnswer> = {
  name: 'receipt',
  prompt,
  schema,
  sampling: { max_tokens: 3000, temperature: 0 },
};
