import type { Food } from '../food/food';
import { foodsOf, hiddenMentions, isLeftOut } from '../food/matching/mentions';
import { splitName } from '../food/matching/misspellings';
import { findMentionsInName } from '../food/matching/names';
import type { Span } from '../food/matching/phrase-book';
import { findMentionsInProse, type ProseMention } from '../food/matching/prose';
import { remember } from '../food/matching/remember';
import { keyOf, splitWords, stemSet, type Word } from '../food/matching/words';
import { findClippedNames } from './clipped-names';
import { contentsOf, type Content } from './contents';
import { applyClaims } from './free-from';
import { findSharedNouns } from './shared-nouns';

/** A food that a text brings into the recipe. */
export interface Sighting extends Span {
  food: Food;
  contents: readonly Content[];
  /** The foods that single words of its name stand for, such as the peach of "peach jam". */
  namesakes: readonly Food[];
  written: string;
  /** The stems of its words. */
  key: string;
  isHint: boolean;
  isMixture: boolean;
  /** "The hot stock" and "to make a batter" speak of what the recipe has, and "serve with gravy" does not. */
  refersBack: boolean;
}

export const DEFINITE = stemSet('the this your remaining le la les l cette ce votre');
const MAKING = stemSet('make form get have to into obtenir former');
/** American recipes drop the article: "stir in stock". */
const ADDING = stemSet('add in');
const BRINGS_IN = stemSet('with and or of some plus avec et ou de');
const MOST_WORDS_BACK = 4;

export function asWritten(text: string, words: readonly Word[], { from, to }: Span): string {
  return text.slice(words[from]?.start, words[to - 1]?.end);
}

function refersBack(words: readonly Word[], { from, isMixture }: ProseMention): boolean {
  for (let place = from - 1; place >= Math.max(0, from - MOST_WORDS_BACK); place--) {
    const stem = words[place]?.stem ?? '';
    if (BRINGS_IN.has(stem) || words[place + 1]?.afterBreak) return false;
    if (DEFINITE.has(stem) || (isMixture ? MAKING : ADDING).has(stem)) return true;
  }
  return false;
}

function sight(
  text: string,
  words: readonly Word[],
  mentions: readonly ProseMention[],
  isName: boolean,
): Sighting[] {
  const shared: ProseMention[] = findSharedNouns(words, mentions, isName);
  const clipped: ProseMention[] = findClippedNames(words, [...mentions, ...shared]);
  const present = [...mentions, ...clipped].filter((mention) => !isLeftOut(words, mention));
  // The claim of "vegan butter or salted" does not reach the alternative.
  const unclaimed = shared
    .filter(({ from, food }) => !mentions.some((other) => other.from === from && other.food === food))
    .map((mention) => ({ ...mention, contents: contentsOf(mention.food) }));
  return [...applyClaims(words, present), ...unclaimed].map((mention) => ({
    from: mention.from,
    to: mention.to,
    food: mention.food,
    contents: mention.contents,
    namesakes: foodsOf(hiddenMentions(words, mention)),
    written: asWritten(text, words, mention),
    key: keyOf(words.slice(mention.from, mention.to)),
    isHint: mention.isHint === true,
    isMixture: mention.isMixture === true,
    refersBack: refersBack(words, mention),
  }));
}

export const readName = remember((name) => {
  const words = splitName(name);
  return sight(name, words, findMentionsInName(name, words), true);
});

export const readProse = remember((text) => {
  const words = splitWords(text);
  return sight(text, words, findMentionsInProse(text, words), false);
});
