import { foldText, FOODS } from '@zestover/core';
import { ENGLISH_DESCRIPTIONS, ENGLISH_NOISE, ENGLISH_SHORTHAND } from './english-shorthand';
import { FRENCH_DESCRIPTIONS, FRENCH_NOISE, FRENCH_SHORTHAND } from './french-shorthand';
import { DESCRIPTIONS } from './translate';

export interface Vocabulary {
  isFrench: boolean;
  /** From each folded word to its proper spelling. */
  spellings: ReadonlyMap<string, string>;
  /** From a till's shorthand to its words. Noise gives none. */
  shorthand: ReadonlyMap<string, string>;
}

const FRENCH_SPEAKING = ['EUR', 'CHF', 'CAD'];

const splitList = (list: string) => list.trim().split(/,\s+/);
const wordsOf = (text: string) => text.toLowerCase().match(/\p{L}+/gu) ?? [];

/** A word with several spellings, such as pâte and pâté, stays as the till printed it. */
function spellingsOf(phrases: readonly string[]): Map<string, string> {
  const spellings = new Map<string, string>();
  for (const word of phrases.flatMap(wordsOf)) {
    const folded = foldText(word);
    spellings.set(folded, (spellings.get(folded) ?? word) === word ? word : folded);
  }
  return spellings;
}

function vocabularyOf(own: ReadonlyMap<string, string>, table: string, noise: string) {
  const shorthand = new Map(splitList(noise).map((short) => [short, '']));
  for (const entry of table.split(';')) {
    const [phrase = '', shorts = ''] = entry.trim().split(': ');
    for (const short of splitList(shorts)) shorthand.set(short, phrase);
  }
  // Synonyms come in both languages.
  const shared = spellingsOf([...FOODS.flatMap((food) => food.synonyms), ...shorthand.values()]);
  return { spellings: new Map([...shared, ...own]), shorthand };
}

const FRENCH_WORDS = spellingsOf([
  ...FOODS.map((food) => food.french),
  ...DESCRIPTIONS.keys(),
  FRENCH_DESCRIPTIONS,
]);
const ENGLISH_WORDS = spellingsOf([
  ...FOODS.flatMap((food) => [food.name, food.plural ?? '']),
  ...DESCRIPTIONS.values(),
  ENGLISH_DESCRIPTIONS,
]);
const FRENCH = { isFrench: true, ...vocabularyOf(FRENCH_WORDS, FRENCH_SHORTHAND, FRENCH_NOISE) };
const ENGLISH = { isFrench: false, ...vocabularyOf(ENGLISH_WORDS, ENGLISH_SHORTHAND, ENGLISH_NOISE) };

/** "CRM" is crème or cream, so all labels of a receipt decide together. In a tie, euros mean French. */
export function vocabularyFor(labels: readonly string[], currency: string): Vocabulary {
  if (!FRENCH_SPEAKING.includes(currency)) return ENGLISH;
  const words = labels.flatMap((label) => foldText(label).split(' ')).filter((word) => word.length > 2);
  const known = (own: ReadonlyMap<string, string>, { shorthand }: Vocabulary) =>
    words.filter((word) => own.has(word) || shorthand.has(word)).length;
  const lead = known(FRENCH_WORDS, FRENCH) - known(ENGLISH_WORDS, ENGLISH);
  return lead > 0 || (lead === 0 && currency === 'EUR') ? FRENCH : ENGLISH;
}
