import { foldText } from '../fold-text';
import { remember } from './remember';

export interface Word {
  /** Lower case, with its accents, which tell pâte from pâté. */
  spelling: string;
  /** Shared by the word's singular, plural and unaccented forms. */
  stem: string;
  /** Its place in the text. */
  start: number;
  end: number;
  /** Punctuation parts it from the word before, so no phrase runs across. */
  afterBreak: boolean;
}

// Modifier letters are left out, since one of them is typed as an apostrophe.
const WORD = /[\p{Ll}\p{Lu}\p{Lo}\p{M}\p{Cf}]+|\p{N}+|[&+/]/gu;
const INVISIBLE = /\p{Cf}/gu;
const PLAIN = /^[a-z0-9&+/]+$/;
const BREAK = /[,;:.!?()[\]{}|•·…\n\r–—]|\s-|-\s/;

const SAME_WORD = new Map(
  Object.entries({
    '&': 'and',
    '+': 'and',
    '/': 'or',
    n: 'and',
    d: 'de',
    du: 'de',
    des: 'de',
    au: 'a',
    aux: 'a',
    leaves: 'leaf',
    loaves: 'loaf',
    halves: 'half',
    calves: 'calf',
    geese: 'goose',
    octopuses: 'octopu',
    chile: 'chilli',
    chiles: 'chilli',
    chili: 'chilli',
    chilis: 'chilli',
    chilies: 'chilli',
    chillies: 'chilli',
    yoghurt: 'yogurt',
    yoghurts: 'yogurt',
    filet: 'fillet',
    filets: 'fillet',
    canned: 'tinned',
  }),
);

/** Their singular is another word: green, sweet, fry. */
const ONLY_PLURAL = new Set(['greens', 'sweets', 'bitters', 'crisps', 'fries', 'sprinkles', 'brains']);
const FRENCH_ARTICLES = new Set(['l', 'la', 'le', 'les']);
export const FRENCH_LINKS = new Set(['de', 'a', 'en']);

/** Not always the singular: cookie and cookies both give "cooky", which is all that matching needs. */
function stemOf(folded: string): string {
  const same = SAME_WORD.get(folded);
  if (same) return same;
  if (folded.length < 4 || ONLY_PLURAL.has(folded)) return folded;
  return folded
    .replace(/([^s])s$|([aeo]u)x$/, '$1$2')
    .replace(/(..)ie$/, '$1y')
    .replace(/(..o|ch|sh|ss|x)e$/, '$1');
}

const readWord = remember((written) => {
  const lower = written.toLowerCase();
  if (PLAIN.test(lower)) return { spelling: lower, stem: stemOf(lower) };
  const spelling = lower.replace(INVISIBLE, '').normalize('NFC');
  return { spelling, stem: stemOf(foldText(spelling)) };
});

export function splitWords(text: string): Word[] {
  const words: Word[] = [];
  let end = 0;
  for (const written of text.match(WORD) ?? []) {
    const start = text.indexOf(written, end);
    const gap = text.slice(end, start);
    end = start + written.length;
    const { spelling, stem } = readWord(written);
    const last = words[words.length - 1];
    const afterBreak = gap !== '' && gap !== ' ' && BREAK.test(gap) && last?.stem !== 'st';
    const previous = afterBreak ? undefined : last;
    // The s of "goat's" and the la of "à la crème" tell no two foods apart.
    const isSilent =
      previous && (spelling === 's' || (FRENCH_ARTICLES.has(spelling) && FRENCH_LINKS.has(previous.stem)));
    if (stem && !isSilent) words.push({ spelling, stem, start, end, afterBreak });
  }
  return words;
}

export function isNumber(word: Word | undefined): boolean {
  return /^\d/.test(word?.stem ?? '');
}

export function keyOf(words: readonly Word[]): string {
  return words.map((word) => word.stem).join(' ');
}

/** The stems of a list of words written as plain text. */
export function stemSet(text: string): ReadonlySet<string> {
  return new Set(splitWords(text).map((word) => word.stem));
}

export function splitList(commaSeparated: string): string[] {
  return commaSeparated.trim().split(/,\s+/);
}
