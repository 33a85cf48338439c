import { HOUSEHOLD_GOODS } from '../catalogue';
import type { Food } from '../food';
import { foodNames } from './food-names';
import { lazy, remember } from './remember';
import { isTypoOf, typosAllowed } from './typos';
import { HINTS, HINTS_IN_NAMES, NOT_MISSPELT } from './vocabulary/ambiguous-words';
import { DESCRIBING_WORDS } from './vocabulary/describing-words';
import { splitWords, stemSet, type Word } from './words';

/** Most shorter words are one letter away from some food. */
const SHORTEST_MISSPELLING = 5;

const VERB = /(ed|ing)$/;

const namesStartingWith = remember((letter) =>
  foodNames()
    .keys()
    .filter((key) => key[0] === letter && !key.includes(' ')),
);
const knownWords = lazy(() => {
  const others = stemSet([DESCRIBING_WORDS, NOT_MISSPELT, ...HOUSEHOLD_GOODS].join(' '));
  return new Set([
    ...foodNames().keys().join(' ').split(' '),
    ...others,
    ...HINTS.keys(),
    ...HINTS_IN_NAMES.keys(),
  ]);
});

function undoubled(word: string): string {
  return word.replace(/(.)\1/g, '$1');
}

export function foodNamed(key: string): Food | undefined {
  return foodNames().get(key)?.[0]?.food;
}

/** The foods' names that an unknown word may be a slip for. */
export const nearNames = remember((stem): string[] => {
  if (stem.length < SHORTEST_MISSPELLING || VERB.test(stem)) return [];
  if (foodNames().get(stem) || knownWords().has(stem)) return [];
  return namesStartingWith(stem.charAt(0)).filter(
    (name) =>
      isTypoOf(stem, name, typosAllowed(stem), 'whole') ||
      (name.length === stem.length && undoubled(name) === undoubled(stem)),
  );
});

/** People who spell by ear get the consonants right. */
function soundOf(stem: string): string {
  return undoubled(stem.replace(/ph/g, 'f').replace(/k/g, 'c').replace(/z/g, 's')).replace(/[aeiouyh]/g, '');
}

const respell = remember((stem) => {
  // A word that only ends differently may be cut short, or a brand: a Salada is a cracker.
  const onlyEndsOtherwise = (name: string) =>
    name.startsWith(stem) || name.slice(0, -1) === stem.slice(0, -1);
  const alike = nearNames(stem).filter(
    (name) =>
      name.length > SHORTEST_MISSPELLING && !onlyEndsOtherwise(name) && soundOf(name) === soundOf(stem),
  );
  const closest = alike.filter((name) => isTypoOf(stem, name, 1, 'whole'));
  const [meant = stem, ...rivals] = closest.length > 0 ? closest : alike;
  return rivals.every((rival) => foodNamed(rival) === foodNamed(meant)) ? meant : stem;
});

/** The words of a name, with "mushroms" and "avacado" read as the one word that they can mean. */
export function splitName(name: string): Word[] {
  return splitWords(name).map((word) => ({ ...word, stem: respell(word.stem) }));
}
