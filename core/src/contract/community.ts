import { z } from 'zod';
import { TIERS } from '../membership/tiers';
import { recipeSchema } from './recipe';

export const shareLinkSchema = z.object({ code: z.string(), url: z.string() });

export const communitySchema = z
  .object({
    points: z.int(),
    tier: z.enum(TIERS),
    bonusScans: z.int(),
    nextTier: z.object({ tier: z.enum(TIERS), points: z.int(), bonusScans: z.int() }).nullable(),
    recipes: z.array(recipeSchema).describe('The 50 most adopted of the recipes that the user shares.'),
  })
  .meta({ id: 'Community' });
export type Community = z.infer<typeof communitySchema>;
