import { findFood, foldText, FOODS, isKindOf, type Aisle } from '@zestover/core';
import { isKnown, mendWord } from './mend-word';
import type { Vocabulary } from './vocabulary';

const TOKEN =
  /\d\/\d|\d+(?:[.,]\d+)? ?%|\d+[.,]\d+|\bw\/(?=\p{L}{5})|\b\p{L}\/\p{L}*|[\p{L}\d]+(?:['’&]\p{L}+)*\+?|&/gu;
/** A department's letter, or PL for a private label. At the end of a line, PL may be plum or plaice. */
const PREFIX = /^(?:\p{L}-(?!bone)|pl )(?=\w{4})/u;
const LONGEST_SHORTHAND = 3;
const LETTERS_FOR: Record<string, string[]> = { 0: ['o'], 1: ['i', 'l'], 5: ['s'], 8: ['b'], 9: ['g'] };

const FLAVOURS = 'vanilla chocolate caramel honey maple cinnamon mint pepper garlic herb chilli coffee'.split(
  ' ',
);
const FLAVOURED_AISLES: (Aisle | undefined)[] = [
  'dairy',
  'meat',
  'fish',
  'chilled',
  'frozen',
  'bakery',
  'drinks',
  'snacks',
];

const singular = (phrase: string) => foldText(phrase).replace(/e?s?$/, '');
const FOOD_NAMES = new Set(FOODS.flatMap((food) => [food.name, ...food.synonyms]).map(singular));

/** OCR puts digits into words: "P0ULET". Any other digit was printed against a word, and is set apart. */
function withoutStrayDigits(token: string, vocabulary: Vocabulary): string[] {
  if (!/\p{L}{2}/u.test(token) || !/\d/.test(token)) return [token];
  const known = [0, -1]
    .map((choice) => token.replace(/\d/g, (digit) => LETTERS_FOR[digit]?.at(choice) ?? digit))
    .find((word) => !/\d/.test(word) && (isKnown(word, vocabulary) || vocabulary.shorthand.has(word)));
  if (known) return [known];
  return token
    .replace(/(?<=\p{L})0+(?!\d)|^0(?=\p{L})/gu, (zeros) => 'o'.repeat(zeros.length))
    .split(/(?<=\d)(?=\p{L}{4}|mg)|(?<=\p{L}{3})(?=\d)/u);
}

function expandShorthand(label: string, vocabulary: Vocabulary): string[] {
  const printed = label.toLowerCase().replace(PREFIX, '').match(TOKEN) ?? [];
  const tokens = printed.flatMap((token) => withoutStrayDigits(token, vocabulary));
  const unaccented = (token: string) => token.replace(/\p{L}+/gu, foldText);
  const meaningOf = (length: number) =>
    vocabulary.shorthand.get(tokens.slice(0, length).map(unaccented).join(' '));

  const words: string[] = [];
  while (tokens.length > 0) {
    let length = LONGEST_SHORTHAND;
    while (length > 1 && meaningOf(length) === undefined) length--;
    const meaning = meaningOf(length);
    const [token = ''] = tokens.splice(0, length);
    if (meaning !== '') words.push(meaning ?? token);
  }
  // The start of a size that the till cut off.
  while (/^\d+$/.test(words.at(-1) ?? '')) words.pop();
  return words;
}

/** English tills often put the noun first: PEPPER BELL is no peppercorn, and YOGURT VANILLA no spice. */
function inSpokenOrder(words: readonly string[]): readonly string[] {
  const [first = '', second = '', ...others] = words;
  const isName = (...pair: (string | undefined)[]) => FOOD_NAMES.has(singular(pair.join(' ')));
  if (
    second &&
    isName(second, first) &&
    !isName(first, second) &&
    !isName(second, others[0]) &&
    !findFood(second)
  ) {
    return [second, first, ...others];
  }
  const [last = '', ...product] = [words.at(-1), ...words.slice(0, -1)];
  const flavour = findFood(last);
  const isFlavour = FLAVOURS.includes(last) || flavour?.category === 'fruit';
  const takesFlavour = FLAVOURED_AISLES.includes(findFood(product.join(' '))?.aisle);
  return isFlavour && takesFlavour && findFood(words.join(' ')) === flavour ? [last, ...product] : words;
}

function write(words: readonly string[], { isFrench, spellings }: Vocabulary): string {
  if (!isFrench) return inSpokenOrder(words).join(' ');
  return words.map((word) => spellings.get(word) ?? word.replace(/(?<=[^f]{3})ee(?=s?$)/, 'ée')).join(' ');
}

/** A label's words in full and in lower case. A word that is not understood stays: it may be an allergen. */
export function spellOut(label: string, vocabulary: Vocabulary): string {
  const words = expandShorthand(label, vocabulary);
  const certain = write(words, vocabulary);
  const guessed = write(
    words.flatMap((word, place) => mendWord(word, vocabulary, place === words.length - 1)),
    vocabulary,
  );
  // A guess may add to what the label names, but never turn it into another food.
  const [named, guess] = [findFood(certain), findFood(guessed)];
  const narrows = named && guess && (isKindOf(guess, named.id) || guess.name.endsWith(` ${named.name}`));
  return !named || narrows ? guessed : certain;
}
