import { nameField } from '@zestover/core';
import * as z from 'zod';
import type { Task } from './chat';

const prompt = `Which different foods can you see in this photo? Look at every shelf.
Answer in JSON with a list "foods". Name each food once, in plain English, without its brand. If you can count it, put the number before its name. If there is no food, the list is empty.`;

/** "3 apples" takes a third of the tokens, and so of the time, of an object with a name and a count. */
const schema = z.object({ foods: z.array(nameField.meta({ maxLength: 40 })).meta({ maxItems: 40 }) });
export type FridgeAnswer = z.infer<typeof schema>;

export const FRIDGE_TASK: Task<FridgeAnswer> = {
  name: 'fridge',
  prompt,
  schema,
  // Without the penalty, a small model names one food again and again.
  sampling: { max_tokens: 700, temperature: 0.1, presence_penalty: 1 },
};
