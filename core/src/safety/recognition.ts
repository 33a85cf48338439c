import { isHouseholdGood } from '../food/matching/find-food';
import { foodNames } from '../food/matching/food-names';
import { splitName } from '../food/matching/misspellings';
import type { Span } from '../food/matching/phrase-book';
import { lazy, remember } from '../food/matching/remember';
import { HINTS } from '../food/matching/vocabulary/ambiguous-words';
import { DESCRIBING_WORDS } from '../food/matching/vocabulary/describing-words';
import { isNumber, stemSet, type Word } from '../food/matching/words';
import { namesDish } from './dish-names';
import { findClaims } from './free-from';
import { readName } from './reading';

const describingWords = lazy(() => new Set([...stemSet(DESCRIBING_WORDS), ...HINTS.keys()]));

/** The words that are no food, number or harmless description, and are outside the `known` phrases. */
export function unknownWords(words: readonly Word[], known: readonly Span[]): Word[] {
  const isKnown = words.map((word) => isNumber(word) || describingWords().has(word.stem));
  for (const { from, to } of [...foodNames().findIn(words), ...known]) isKnown.fill(true, from, to);
  return words.filter((_, place) => !isKnown[place]);
}

/** An emoji is no word, but may well be a peanut. */
const PICTOGRAM = /[\u{1f300}-\u{1faff}]/u;

/** A till cuts "chocolat noisette" to "chocolat no" or "chocolat n", and these happen to be words too. */
const CUT_SHORT = /\D (?:[a-zà]|aux?|de|du|des|et|ou|avec|la|le|sa|ses|and|or|with|no|co)$/i;

function isCutShort(name: string, words: readonly Word[], named: readonly Span[]): boolean {
  const endsInFood =
    words[words.length - 1]?.end === name.length && named.some(({ to }) => to === words.length);
  return CUT_SHORT.test(name) && !endsInFood;
}

/** The check vouches for a name only if it knows every word, and what goes into every food named. */
export const isRecognised = remember((name): boolean => {
  const named = readName(name).filter(({ isHint }) => !isHint);
  if (named.length === 0 || named.some(({ food }) => food.traits.includes('varies'))) return false;
  if (PICTOGRAM.test(name) || isHouseholdGood(name)) return false;
  const words = splitName(name);
  if (isCutShort(name, words, named)) return false;
  return unknownWords(words, [...named, ...findClaims(words)]).length === 0 && !namesDish(words, named);
});
