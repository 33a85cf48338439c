import { isHouseholdGood } from '../food/matching/find-food';
import { findMentions } from '../food/matching/mentions';
import type { Span } from '../food/matching/phrase-book';
import { lazy, remember } from '../food/matching/remember';
import { DESCRIBING_WORDS } from '../food/matching/vocabulary/describing-words';
import { splitWords, stemSet, type Word } from '../food/matching/words';
import { ingredientNames, type CheckedRecipe } from './checked-recipe';
import { findClaims } from './free-from';
import { readName } from './reading';

const describingWords = lazy(() => stemSet(DESCRIBING_WORDS));

/** The words that are outside the known phrases, and neither a number nor a harmless description. */
export function unknownWords(words: readonly Word[], known: readonly Span[]): Word[] {
  const isKnown = words.map((word) => /^\d/.test(word.stem) || describingWords().has(word.stem));
  for (const { from, to } of known) isKnown.fill(true, from, to);
  return words.filter((_, place) => !isKnown[place]);
}

/** The check vouches for a name only if it knows every word, and what goes into every food named. */
export const isRecognised = remember((name): boolean => {
  const foods = readName(name).map(({ food }) => food);
  if (foods.length === 0 || foods.some((food) => food.traits.includes('varies'))) return false;
  const words = splitWords(name);
  const known = [...findMentions(words), ...findClaims(words)];
  return unknownWords(words, known).length === 0 && !isHouseholdGood(name);
});

export function findUnrecognised(recipe: CheckedRecipe): string[] {
  return ingredientNames(recipe).filter((name) => !isRecognised(name));
}
