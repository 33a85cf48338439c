import { foldText } from '../fold-text';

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

const WORD = /[\p{L}\p{M}\u00ad\u200b-\u200d]+|\p{N}+|[&+/]/gu;
const INVISIBLE = /[\u00ad\u200b-\u200d]/g;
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

export function splitWords(text: string): Word[] {
  const words: Word[] = [];
  let position = 0;
  for (const { 0: written, index: start } of text.matchAll(WORD)) {
    const lower = written.toLowerCase();
    const isPlain = PLAIN.test(lower);
    const spelling = isPlain ? lower : lower.replace(INVISIBLE, '').normalize('NFC');
    const gap = text.slice(position, start);
    position = start + written.length;
    const previous = words[words.length - 1];
    const isArticle = FRENCH_ARTICLES.has(spelling) && FRENCH_LINKS.has(previous?.stem ?? '');
    // The s of "goat's" and of "egg(s)".
    const isEnding = spelling === 's' && previous !== undefined;
    if (isArticle || isEnding) continue;
    const stem = stemOf(isPlain ? spelling : foldText(spelling));
    if (stem)
      words.push({ spelling, stem, start, end: position, afterBreak: gap !== ' ' && BREAK.test(gap) });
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
