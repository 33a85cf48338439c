import type { Food } from '../food/food';
import { isHouseholdGood } from '../food/matching/find-food';
import { foodNames } from '../food/matching/food-names';
import { within, type Span } from '../food/matching/phrase-book';
import { lazy, remember } from '../food/matching/remember';
import { HINTS } from '../food/matching/vocabulary/ambiguous-words';
import { DESCRIBING_WORDS } from '../food/matching/vocabulary/describing-words';
import { isNumber, splitWords, stemSet, type Word } from '../food/matching/words';
import { ingredientNames, type CheckedRecipe } from './checked-recipe';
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

/** Thai basil is a herb, but Thai chicken is a dish, and crispy cod is coated in something. */
const DISH_WORDS =
  stemSet(`thai chinese indian korean japanese vietnamese mexican moroccan caribbean jamaican asian
  oriental normande style fried crispy crunchy ball bite flavour flavor flavoured flavored meal bowl pot`);

function namesDish(words: readonly Word[], foods: readonly Food[]): boolean {
  const isNamed = within(foodNames().findIn(words));
  return (
    foods.some(({ category }) => category === 'meat' || category === 'fish') &&
    words.some(({ stem }, from) => DISH_WORDS.has(stem) && !isNamed({ from, to: from + 1 }))
  );
}

/** The check vouches for a name only if it knows every word, and what goes into every food named. */
export const isRecognised = remember((name): boolean => {
  const foods = readName(name).flatMap(({ food, isHint }) => (isHint ? [] : [food]));
  if (foods.length === 0 || foods.some((food) => food.traits.includes('varies'))) return false;
  if (PICTOGRAM.test(name)) return false;
  const words = splitWords(name);
  return (
    unknownWords(words, findClaims(words)).length === 0 && !namesDish(words, foods) && !isHouseholdGood(name)
  );
});

export function findUnrecognised(recipe: CheckedRecipe): string[] {
  return ingredientNames(recipe).filter((name) => !isRecognised(name));
}
