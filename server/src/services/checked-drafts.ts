import {
  foldText,
  newRecipeSchema,
  NO_SAFE_RECIPE,
  passesCheck,
  Refusal,
  scaleDraft,
  type RecipeDraft,
} from '@zestover/core';
import type { RecipeBrief } from '../parts/recipe-writer';
import type { Caller } from './caller';
import { unlessAborted } from './deadline';

/** The draft for this household, unless it breaks a restriction or the contract. */
export function vetDraft({ user }: Caller, draft: RecipeDraft): RecipeDraft | undefined {
  const { success } = newRecipeSchema.safeParse({
    ...draft,
    haveIngredients: [],
    addIngredients: draft.ingredients,
  });
  return success && passesCheck(draft, user.preferences)
    ? scaleDraft(draft, user.preferences.servings)
    : undefined;
}

const spellingOf = (text: string) => foldText(text) || text;

/** Discards what fails the check and retries once, keeping what passed. Gives the full count or refuses. */
export async function writeChecked(
  caller: Caller,
  brief: Omit<RecipeBrief, 'preferences'>,
  signal: AbortSignal,
): Promise<RecipeDraft[]> {
  const passed = new Map<string, RecipeDraft>();
  let { avoid } = brief;
  for (const isRetry of [false, true]) {
    const rest = { ...brief, avoid, preferences: caller.user.preferences, count: brief.count - passed.size };
    const drafts = await unlessAborted(signal, () => caller.parts.recipeWriter.write(rest, signal));
    for (const draft of drafts) {
      // A dish that was not to come again is worth a retry, but it is better than no dinner.
      const isRepeat =
        passed.has(spellingOf(draft.title)) ||
        (!isRetry && avoid.map(spellingOf).includes(spellingOf(draft.dish)));
      const vetted = !isRepeat && vetDraft(caller, draft);
      if (vetted) passed.set(spellingOf(draft.title), vetted);
    }
    if (passed.size >= brief.count) return [...passed.values()].slice(0, brief.count);
    avoid = [...avoid, ...drafts.map(({ dish }) => dish)];
  }
  throw new Refusal('no-safe-recipe', NO_SAFE_RECIPE);
}
