import { z } from 'zod';

const savingsSchema = z.object({ savedKg: z.number(), savedEur: z.number(), savedCo2Kg: z.number() });

export const impactSchema = savingsSchema
  .extend({
    meals: z.int(),
    months: z
      .array(savingsSchema.extend({ month: z.string().describe('YYYY-MM') }))
      .describe('Oldest first.'),
    wastedKg: z.number(),
    wastedEur: z.number(),
    mostWasted: z.array(z.object({ name: z.string(), kg: z.number(), times: z.int() })),
  })
  .meta({ id: 'Impact' });
export type Impact = z.infer<typeof impactSchema>;
