import { PhraseBook, type Span } from '../food/matching/phrase-book';
import { lazy } from '../food/matching/remember';
import { isNumber, splitList, stemSet, type Word } from '../food/matching/words';
import { listParts } from './list-parts';
import { ADDING, AFTER_ADDITIONS, DRESSING, MEASURES, TOPPING } from './step-words';

const LONGEST_LIST = 24;
/** The "each bowl generously" of "top each bowl generously with". */
const MOST_WORDS_BEFORE_WITH = 5;
const END_OF_CLAUSE = /[;:!?()–—\n]|\.\s/;

interface Addition extends Span {
  /** What is measured out or sprinkled on. In "add the rice and stir", stir is not even a thing. */
  isSurelyFood: boolean;
}

const vocabulary = lazy(() => ({
  adding: PhraseBook.listing(splitList(ADDING)),
  dressing: stemSet(DRESSING),
  topping: stemSet(TOPPING),
  links: stemSet('with de avec'),
  closing: stemSet(AFTER_ADDITIONS),
  measures: stemSet(MEASURES),
  counting: stemSet('a an any one two three half un une deux trois quelques'),
}));

/** The places at which a step starts to say what it adds. */
function openings(words: readonly Word[]): { start: number; isTopping: boolean }[] {
  const { adding, dressing, topping, links } = vocabulary();
  const afterLinks = words.flatMap(({ stem }, place) => {
    if (!dressing.has(stem) && !topping.has(stem)) return [];
    const next = words.slice(place + 1, place + 1 + MOST_WORDS_BEFORE_WITH);
    const link = next.findIndex((word) => word.afterBreak || links.has(word.stem));
    return next[link]?.afterBreak === false ? { start: place + link + 2, isTopping: topping.has(stem) } : [];
  });
  return [...adding.findIn(words).map(({ to }) => ({ start: to, isTopping: false })), ...afterLinks];
}

/** What a step tells the cook to add: "top with chives and a few nuts, then serve" gives two things. */
export function findAdditions(step: string, words: readonly Word[]): Addition[] {
  const { closing, counting, measures } = vocabulary();
  return openings(words).flatMap(({ start, isTopping }) => {
    const rest = words.slice(start, start + LONGEST_LIST);
    const end = rest.findIndex(
      (word, place) =>
        closing.has(word.stem) || END_OF_CLAUSE.test(step.slice(words[start + place - 1]?.end, word.start)),
    );
    const parts = rest[0]?.afterBreak ? [] : listParts(rest.slice(0, end < 0 ? undefined : end));
    return parts.map(({ from, to }) => {
      const isCounted = isNumber(rest[from]) || counting.has(rest[from]?.stem ?? '');
      const isMeasured = rest.slice(from, to).some(({ stem }) => measures.has(stem));
      return {
        from: start + from,
        to: start + to,
        isSurelyFood: isCounted ? isMeasured : isTopping && from === 0,
      };
    });
  });
}
