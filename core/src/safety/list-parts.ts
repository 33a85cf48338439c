import { isOr } from '../food/matching/mentions';
import type { Span } from '../food/matching/phrase-book';
import { isNumber, stemSet, type Word } from '../food/matching/words';

/** One of the things in a list, and what joins it to the one before. */
export interface ListPart extends Span {
  joint: 'or' | 'and' | 'punctuation';
}

const AMOUNTS =
  stemSet(`g kg ml cl dl l litre oz ounce lb pint cup tbsp tsp tablespoon teaspoon spoon spoonful
  cuillère splash dash slice tranche half one two three four deux trois quatre`);

const AFTER_NOUN = stemSet(`and or with on onto over to in into for from until then if as at through is are
  inside between under instead just before after when while et ou avec sur dans puis pour en au si hors par selon avant après jusqu un bien sec corsé`);

const ADVERB = /(ently|fully|enly|ement)$/;

export function isAnd(word: Word | undefined): boolean {
  return word?.stem === 'and' || word?.stem === 'et';
}

export function isAmount(word: Word): boolean {
  return isNumber(word) || AMOUNTS.has(word.stem);
}

/** Whether no noun follows the words before this place: "whole, as you like", but not "whole spices". */
export function endsPhrase(words: readonly Word[], place: number): boolean {
  const next = words[place];
  return !next || next.afterBreak || AFTER_NOUN.has(next.stem) || ADVERB.test(next.stem);
}

export function listParts(words: readonly Word[]): ListPart[] {
  const parts: ListPart[] = [];
  let joint: ListPart['joint'] | undefined;
  words.forEach((word, place) => {
    const last = parts[parts.length - 1];
    if (isOr(word) || isAnd(word)) {
      joint = isOr(word) ? 'or' : 'and';
    } else if (last && !joint && !word.afterBreak) {
      last.to++;
    } else {
      parts.push({ from: place, to: place + 1, joint: joint ?? 'punctuation' });
      joint = undefined;
    }
  });
  return parts;
}
