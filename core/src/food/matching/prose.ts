import type { Food } from '../food';
import { findMentions, foodsOf, type Mention } from './mentions';
import { PhraseBook } from './phrase-book';
import { lazy } from './remember';
import { COMPARISONS, LIKENESSES, NOT_FOOD_IN_PROSE } from './vocabulary/prose-words';
import { splitWords, type Word } from './words';

const notFood = lazy(() => PhraseBook.listing(NOT_FOOD_IN_PROSE));
const comparisons = lazy(() => PhraseBook.listing(COMPARISONS));

/** "Walnut-sized" and "nut-like", but not "a nut like almond". */
function isLikeness(text: string, word: Word | undefined): boolean {
  if (!word || word.afterBreak || !LIKENESSES.has(word.stem)) return false;
  return word.stem === 'sized' || text[word.start - 1] !== ' ';
}

export function findMentionsInProse(text: string, words: readonly Word[]): Mention[] {
  const ordinaryUntil = new Map<number, number>();
  for (const { from, to } of notFood().findIn(words)) {
    for (let place = from; place < to; place++) ordinaryUntil.set(place, to);
  }
  const compared = new Set(
    comparisons()
      .findIn(words)
      .map((phrase) => phrase.to),
  );
  return findMentions(words).filter(
    ({ from, to }) =>
      to > (ordinaryUntil.get(from) ?? 0) &&
      !(compared.has(from) && !words[from]?.afterBreak) &&
      !isLikeness(text, words[to]),
  );
}

/** The foods in a title or a step, where many food names are ordinary words. */
export function findFoodsInProse(text: string): Food[] {
  return foodsOf(findMentionsInProse(text, splitWords(text)));
}
