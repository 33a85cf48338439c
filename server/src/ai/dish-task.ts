import { nameField } from '@zestover/core';
import * as z from 'zod';
import type { Task } from './chat';

const prompt = `Name the foods on the plate in this photo, and estimate what each weighs as served.
Name each food once. Include any sauce or dressing that you can see.

Answer in JSON with:
- "title": a short name for the dish
- "components": a list in which each entry has
  - "name": the plain English name of the food
  - "grams": its weight on the plate
  - "per100g": the "kcal", "proteinG", "carbsG" and "fatG" in 100 g of it

If the photo shows no food, the list is empty.`;

const gramsIn100 = z.number().meta({ type: 'integer', minimum: 0, maximum: 100 });

const schema = z.object({
  title: z.string().meta({ maxLength: 60 }),
  components: z
    .array(
      z.object({
        name: nameField.meta({ maxLength: 40 }),
        grams: z.number().meta({ type: 'integer', minimum: 1, maximum: 999 }),
        per100g: z.object({
          kcal: z.number().meta({ type: 'integer', minimum: 0, maximum: 900 }),
          proteinG: gramsIn100,
          carbsG: gramsIn100,
          fatG: gramsIn100,
        }),
      }),
    )
    .meta({ maxItems: 10 }),
});
export type DishAnswer = z.infer<typeof schema>;

export const DISH_TASK: Task<DishAnswer> = {
  name: 'dish',
  prompt,
  schema,
  maxTokens: 1200,
  temperature: 0.1,
};
