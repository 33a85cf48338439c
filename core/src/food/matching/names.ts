import type { Food } from '../food';
import { foodById, isFlesh } from './kinds';
import { findMentions, hiddenMentions, offersOrdinary, type Mention } from './mentions';
import { foodNamed, nearNames } from './misspellings';
import { within } from './phrase-book';
import { comparedIn } from './prose';
import { BODY_PARTS, HINTS_IN_NAMES, HINTS_WHEN_ALONE } from './vocabulary/ambiguous-words';
import type { Word } from './words';

/** "A walnut-sized piece" is an amount, while "a Nutella-like spread" is as good as Nutella. */
const MEASURES = ['walnut', 'noix'];

function hintedFoods(stem: string, named: readonly Mention[]): (Food | undefined)[] {
  if (BODY_PARTS.has(stem)) return named.some(({ food }) => isFlesh(food)) ? [] : [foodById('meat')];
  const id = HINTS_IN_NAMES.get(stem);
  if (id || named.length > 0) return [foodById(id ?? '')];
  return [foodById(HINTS_WHEN_ALONE.get(stem) ?? ''), ...nearNames(stem).map(foodNamed)];
}

/** In an ingredient's name every word is about the food, so more of them are hints than in a sentence. */
export function findMentionsInName(name: string, words: readonly Word[]): Mention[] {
  const mentions = findMentions(words);
  const isNamed = within(mentions);
  const hinted = words.flatMap(({ stem }, from) => {
    const span = { from, to: from + 1 };
    const foods = isNamed(span) ? [] : hintedFoods(stem, mentions);
    return foods.flatMap((food) => (food ? [{ ...span, food, isHint: true }] : []));
  });
  const ordinary = offersOrdinary(words, mentions)
    ? mentions.flatMap((mention) => hiddenMentions(words, mention))
    : [];
  const isMeasure = (mention: Mention) =>
    MEASURES.includes(words[mention.to - 1]?.spelling ?? '') && comparedIn(name, words)(mention);
  return [...mentions.filter((mention) => !isMeasure(mention)), ...hinted, ...ordinary];
}
