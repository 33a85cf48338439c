import { findFood, isHouseholdGood, isRecognised } from '@zestover/core';
import { MAKERS_WORDS } from './makers';
import type { Vocabulary } from './vocabulary';

/** What OCR gives, and what the paper may have shown. */
const MISREAD_FROM: Record<string, string> = {
  u: 'v',
  v: 'uy',
  h: 'mn',
  m: 'h',
  i: 'tl',
  l: 'i',
  d: 'o',
  s: 'g',
};
/** Each begins the name of a food, but is a word already. */
const WHOLE_WORDS = new Set(
  `smooth super smart start break brisk power group match course better clean gentle
  origin earth steam nutri nutrition reduce print close shall force alpha digest stripe slide arrow martin victor
  chris chine casse roche aliment blush`.split(/\s+/),
);
const SHORTEST_GUESS = 5;
const SHORTEST_PART = 4;

const consonantsOf = (word: string) =>
  (word.charAt(0) + word.slice(1).replace(/[aeiou]/g, '')).replace(/(.)\1/g, '$1');

/** The shortest of the words, if the others are its plural, its feminine or another name for the same food. */
function theOnly(words: readonly string[]): string | undefined {
  const [shortest = '', ...others] = words.toSorted((a, b) => a.length - b.length);
  const food = findFood(shortest);
  const meansTheSame = (word: string) =>
    /^e?[sx]?$/.test(word.replace(shortest, '')) || (food && (findFood(word) ?? food) === food);
  if (!shortest || !others.every(meansTheSame)) return undefined;
  return words.find((word) => word === food?.french) ?? shortest;
}

function misreadings(word: string): string[] {
  return [...word].flatMap((letter, place) =>
    [...(MISREAD_FROM[letter] ?? '')].map((meant) => word.slice(0, place) + meant + word.slice(place + 1)),
  );
}

export function isKnown(word: string, { spellings }: Vocabulary): boolean {
  const describesFood = isRecognised(`${word} apple`);
  return (
    spellings.has(word) ||
    WHOLE_WORDS.has(word) ||
    MAKERS_WORDS.has(word) ||
    describesFood ||
    findFood(word) !== undefined ||
    isHouseholdGood(word)
  );
}

/** Reads a word that was misread, cut short, stripped of vowels or run into the next, if only one reading fits. */
export function mendWord(word: string, vocabulary: Vocabulary, isLast: boolean): string[] {
  const lacksVowels = /[^aeiouy]{4}|^[^aeiou]{5,}$/.test(word);
  const isLong = word.length >= SHORTEST_GUESS;
  if (!(isLong || lacksVowels) || !/^[a-z]+$/.test(word) || isKnown(word, vocabulary)) return [word];
  const { spellings } = vocabulary;
  const alike = [...spellings.keys()].filter((known) => known[0] === word[0] && known.length > word.length);
  // French tills cut any word short. English ones drop its vowels, and cut only the last.
  const mayBeCut = isLong && (vocabulary.isFrench || isLast);
  const mended =
    theOnly(alike.filter((known) => mayBeCut && known.startsWith(word) && known !== `${word}e`)) ??
    theOnly(misreadings(word).filter((meant) => word.length > SHORTEST_GUESS && spellings.has(meant))) ??
    theOnly(alike.filter((known) => lacksVowels && consonantsOf(known) === consonantsOf(word)));
  if (mended) return [mended];

  for (let cut = SHORTEST_PART; cut <= word.length - SHORTEST_PART; cut++) {
    const parts = [word.slice(0, cut), word.slice(cut)];
    if (parts.every((part) => spellings.has(part))) return parts;
  }
  return [word];
}
