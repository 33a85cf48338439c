import type { RecipeWriter } from '../parts/recipe-writer';
import { planWeek } from './choosing/plan-week';
import { suggest } from './choosing/suggest';

export const cookbookWriter: RecipeWriter = {
  write: async (brief) => suggest(brief),
  writeWeek: planWeek,
};
