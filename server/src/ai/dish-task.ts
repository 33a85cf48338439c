import { nameField } from '@zestover/core';
import * as z from 'zod';
import type { Task } from './chat';

const prompt = `Which different foods are on this plate, and how much does each weigh as served?
Answer in JSON with a list "foods" and a short "title" for the dish. Give each food once, with its plain English "name" and its "grams". Only for a mixed or unusual food, add "per100g": the "kcal", "proteinG", "carbsG" and "fatG" in 100 g of it. If there is no food, the list is empty.`;

const gramsIn100 = z.number().meta({ type: 'integer', minimum: 0, maximum: 100 });

const schema = z.object({
  foods: z
    .array(
      z.object({
        name: nameField.meta({ maxLength: 40 }),
        grams: z.number().meta({ type: 'integer', minimum: 1, maximum: 999 }),
        per100g: z
          .object({
            kcal: z.number().meta({ type: 'integer', minimum: 0, maximum: 900 }),
            proteinG: gramsIn100,
            carbsG: gramsIn100,
            fatG: gramsIn100,
          })
          .nullish(),
      }),
    )
    .meta({ maxItems: 8 }),
  title: z.string().meta({ maxLength: 60 }),
});
export type DishAnswer = z.infer<typeof schema>;

export const DISH_TASK: Task<DishAnswer> = {
  name: 'dish',
  prompt,
  schema,
  sampling: { max_tokens: 1000, temperature: 0.1 },
};
