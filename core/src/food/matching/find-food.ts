import { HOUSEHOLD_GOODS } from '../catalogue';
import type { Food } from '../food';
import { isKindOf } from './kinds';
import { findMentions, foodsOf, isLeftOut, type Mention } from './mentions';
import { splitName } from './misspellings';
import { PhraseBook, within } from './phrase-book';
import { lazy, remember } from './remember';
import { splitWords, stemSet, type Word } from './words';

/** What follows one of these is an extra or an alternative: tuna in oil, yaourt à la fraise. */
const JOINING_WORDS = stemSet('or with without in for from plus such like on ou avec sans pour de à en');

const householdGoods = lazy(() => PhraseBook.listing(HOUSEHOLD_GOODS));

/** A household word counts unless it is part of a food's name. */
function namesHouseholdGood(words: readonly Word[], mentions: readonly Mention[]): boolean {
  return !householdGoods().findIn(words).every(within(mentions));
}

function isAbsent(words: readonly Word[], mention: Mention): boolean {
  const isFreeOf = words[mention.to]?.stem === 'free' && words[mention.to + 1]?.stem !== 'range';
  return isFreeOf || isLeftOut(words, mention);
}

/** The foods up to the first comma or joining word that follows one. */
function firstRun(words: readonly Word[], mentions: readonly Mention[]): Mention[] {
  const end = mentions.findIndex((mention, place) => {
    const between = words.slice(mentions[place - 1]?.to ?? words.length, mention.from + 1);
    // "Ham and cheese sandwich" runs on to its noun, while "salt and pepper" has none.
    const isLast = place === mentions.length - 1;
    return between.some(
      ({ afterBreak, stem }) => afterBreak || JOINING_WORDS.has(stem) || (isLast && stem === 'and'),
    );
  });
  return mentions.slice(0, end < 0 ? undefined : end);
}

/** The one food that a typed, printed or recipe name means. */
export const findFood = remember((name): Food | undefined => {
  const words = splitName(name);
  const mentions = findMentions(words);
  if (namesHouseholdGood(words, mentions)) return undefined;

  const named = mentions.filter((mention) => !mention.isHint && !isAbsent(words, mention));
  const run = firstRun(words, named);
  // The noun comes first in French and last in English: yaourt fraise, strawberry yogurt.
  const languages = run.map(({ language }) => language);
  const isFrench = languages.includes('french') && !languages.includes('english');
  const head = isFrench ? run[0] : run[run.length - 1];
  if (!head) return undefined;
  const narrower = named.find(({ food }) => food !== head.food && isKindOf(food, head.food.id));
  return (narrower ?? head).food;
});

/** Every food that a name mentions: walnut bread gives walnut and bread. */
export function findFoods(text: string): Food[] {
  const words = splitName(text);
  return foodsOf(findMentions(words).filter((mention) => !isAbsent(words, mention)));
}

export const isHouseholdGood = remember((name): boolean => {
  const words = splitWords(name);
  return namesHouseholdGood(words, findMentions(words));
});
