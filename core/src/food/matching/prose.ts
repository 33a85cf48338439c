import type { Food } from '../food';
import { findMentions, foodsOf, type Mention } from './mentions';
import { PhraseBook, within } from './phrase-book';
import { lazy } from './remember';
import * as PROSE from './vocabulary/prose-words';
import { isNumber, splitWords, type Word } from './words';

export interface ProseMention extends Mention {
  /** A soup, a batter or the like, which the recipe may be making itself. */
  isMixture?: boolean;
}

/** Pâtes and pâté only share their stem with pâte. */
const NEVER_MIXTURES = new Set(['pasta', 'pate']);

const notFood = lazy(() => PhraseBook.listing(PROSE.NOT_FOOD_IN_PROSE));
const mixtures = lazy(() => PhraseBook.listing(PROSE.MIXTURES));
const comparisons = lazy(() => PhraseBook.listing(PROSE.COMPARISONS));

/** "Walnut-sized" and "nut-like", but not "a nut like almond". */
function isLikeness(text: string, word: Word | undefined): boolean {
  if (!word || word.afterBreak || !PROSE.LIKENESSES.has(word.stem)) return false;
  return word.stem.startsWith('size') || text[word.start - 1] === '-';
}

/** Where the walnut of "the size of a large walnut" stands. */
function comparedPlaces(words: readonly Word[]): Set<number> {
  const places = new Set<number>();
  for (const { to } of comparisons().findIn(words)) {
    for (let place = to; words[place]?.afterBreak === false; place++) {
      places.add(place);
      if (!PROSE.COMPARISON_FILLERS.has(words[place]?.stem ?? '')) break;
    }
  }
  return places;
}

/** A test of whether a food is only named for its looks or its smell. */
export function comparedIn(text: string, words: readonly Word[]): (mention: Mention) => boolean {
  const compared = comparedPlaces(words);
  return ({ from, to }) => compared.has(from) || isLikeness(text, words[to]);
}

function isVerb(words: readonly Word[], { from, to }: Mention, followsFood: boolean): boolean {
  const word = words[from];
  if (!word || (to - from > 1 && word.stem !== 'stir') || word.spelling.endsWith('s')) return false;
  const before = word.afterBreak ? undefined : words[from - 1]?.stem;
  if (PROSE.USUALLY_VERBS.has(word.stem)) return !before || !(followsFood || PROSE.NOUN_MARKERS.has(before));
  if (!PROSE.SOMETIMES_VERBS.has(word.stem)) return false;

  const after = words[to]?.afterBreak === false ? words[to].stem : '';
  const opensOrder = from === 0 || PROSE.BEFORE_ORDER.has(before ?? '');
  if (!opensOrder && before !== undefined && before !== 'and') return false;
  if (PROSE.OBJECTS.has(after)) return after !== 'all' || opensOrder;
  // "Whisk the eggs and cream until smooth" names cream, while "and toast until golden" names no toast.
  if (word.stem === 'cream') return from === 0 && after === 'together';
  const isTimed = after === 'until' || (after === 'for' && isNumber(words[to + 1]));
  return isTimed || (opensOrder && PROSE.AFTER_ORDER.has(after));
}

/** Whether a word is food, where an accent or a plural decides: a moule is a tin, but moules are mussels. */
function judgeSpelling(words: readonly Word[], place: number): boolean | undefined {
  switch (words[place]?.spelling) {
    case 'moules':
    case 'coques':
      return !/^(muffin|tartelette|cake|tarte|madeleine|souffle)$/.test(words[place + 2]?.stem ?? '');
    case 'mais':
    case 'rose':
      return ['de', 'le', 'the'].includes(words[place - 1]?.stem ?? '');
    default:
      return undefined;
  }
}

export function findMentionsInProse(text: string, words: readonly Word[]): ProseMention[] {
  const isOrdinary = within(notFood().findIn(words));
  const isMixture = within(mixtures().findIn(words));
  const isCompared = comparedIn(text, words);
  return findMentions(words)
    .filter((mention, place, mentions) => {
      const { from, to } = mention;
      const verdict = to - from === 1 ? judgeSpelling(words, from) : undefined;
      if (verdict !== undefined) return verdict;
      return (
        !isOrdinary(mention) &&
        !isCompared(mention) &&
        !isVerb(words, mention, mentions[place - 1]?.to === from)
      );
    })
    .map((mention) => ({
      ...mention,
      isMixture: isMixture(mention) && !NEVER_MIXTURES.has(mention.food.id),
    }));
}

/** The ingredients in a title or a step, where many food names are ordinary words. */
export function findFoodsInProse(text: string): Food[] {
  return foodsOf(findMentionsInProse(text, splitWords(text)).filter((mention) => !mention.isMixture));
}
