import type { RecipeDraft } from './recipe-writer';

/** Resolves to a JPEG. */
export type RecipeIllustrator = (
  recipe: Pick<RecipeDraft, 'title' | 'kind' | 'ingredients'>,
  signal: AbortSignal,
) => Promise<Buffer>;
