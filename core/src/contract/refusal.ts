import { z } from 'zod';

export const REFUSAL_STATUS = {
  invalid: 400,
  'wrong-code': 400,
  'signed-out': 401,
  'paid-only': 403,
  'not-found': 404,
  'limit-reached': 409,
  'too-large': 413,
  'not-an-image': 415,
  'no-food-found': 422,
  'no-safe-recipe': 422,
  'quota-used': 429,
  'rate-limited': 429,
  internal: 500,
  'model-failed': 502,
  'no-model': 503,
  unavailable: 503,
  timeout: 504,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;

export const NO_FOOD_FOUND = 'No food found – try again or add by hand.';
export const NO_SAFE_RECIPE = "Couldn't find a safe recipe – edit ingredients.";

export const refusalSchema = z
  .object({
    code: z.enum(Object.keys(REFUSAL_STATUS) as RefusalCode[]),
    message: z.string().describe('A sentence fit to show to the user.'),
    accountDeleted: z
      .literal(true)
      .optional()
      .describe('With `signed-out`: erase what is kept of the account.'),
  })
  .meta({ id: 'Refusal' });

/** A request that cannot be met, with a sentence for the user. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string,
    readonly accountDeleted?: true,
  ) {
    super(message);
  }
}

export const accountDeleted = () => new Refusal('signed-out', 'This account has been deleted.', true);
