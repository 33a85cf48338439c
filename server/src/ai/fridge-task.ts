import { nameField } from '@zestover/core';
import * as z from 'zod';
import type { Task } from './chat';

const prompt = `List the foods and drinks that you can see in this photo of a fridge or kitchen.
Look at every shelf. Name each food once, and do not guess at what is hidden.

Answer in JSON with "foods", a list in which each entry has:
- "name": the plain English name of the food, without its brand or container
- "count": how many pieces you see, or how many packs if it is packed

If the photo shows no food, the list is empty.`;

const schema = z.object({
  foods: z
    .array(
      z.object({
        name: nameField.meta({ maxLength: 40 }),
        count: z.int().meta({ minimum: 1, maximum: 30 }),
      }),
    )
    .meta({ maxItems: 40 }),
});
export type FridgeAnswer = z.infer<typeof schema>;

export const FRIDGE_TASK: Task<FridgeAnswer> = {
  name: 'fridge',
  prompt,
  schema,
  maxTokens: 1500,
  temperature: 0.1,
};
