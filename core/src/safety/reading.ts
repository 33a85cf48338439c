import type { Food } from '../food/food';
import { findMentions, type Mention } from '../food/matching/mentions';
import type { Span } from '../food/matching/phrase-book';
import { findMentionsInProse } from '../food/matching/prose';
import { remember } from '../food/matching/remember';
import { splitWords, type Word } from '../food/matching/words';
import type { Content } from './contents';
import { applyClaims } from './free-from';

/** A food that a text brings into the recipe. */
export interface Sighting {
  food: Food;
  contents: readonly Content[];
  written: string;
}

export function asWritten(text: string, words: readonly Word[], { from, to }: Span): string {
  return text.slice(words[from]?.start, words[to - 1]?.end);
}

function sight(text: string, words: readonly Word[], mentions: readonly Mention[]): Sighting[] {
  return applyClaims(words, mentions).map(({ food, contents, ...span }) => ({
    food,
    contents,
    written: asWritten(text, words, span),
  }));
}

export const readName = remember((name) => {
  const words = splitWords(name);
  return sight(name, words, findMentions(words));
});

export const readProse = remember((text) => {
  const words = splitWords(text);
  return sight(text, words, findMentionsInProse(text, words));
});
