import { foodById } from './kinds';
import { findMentions, type Mention } from './mentions';
import { within } from './phrase-book';
import { HINTS_IN_NAMES, HINTS_WHEN_ALONE } from './vocabulary/ambiguous-words';
import type { Word } from './words';

/** In an ingredient's name every word is about the food, so more of them are hints than in a sentence. */
export function findMentionsInName(words: readonly Word[]): Mention[] {
  const mentions = findMentions(words);
  const isNamed = within(mentions);
  const hinted = words.flatMap(({ stem }, from) => {
    const span = { from, to: from + 1 };
    const id = HINTS_IN_NAMES.get(stem) ?? (mentions.length === 0 ? HINTS_WHEN_ALONE.get(stem) : undefined);
    const food = id === undefined || isNamed(span) ? undefined : foodById(id);
    return food ? [{ ...span, food, isHint: true }] : [];
  });
  return [...mentions, ...hinted];
}
