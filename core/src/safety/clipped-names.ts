import { foodById } from '../food/matching/kinds';
import { isOr, type Mention } from '../food/matching/mentions';
import { foodNamed } from '../food/matching/misspellings';
import { within, type Span } from '../food/matching/phrase-book';
import { lazy, remember } from '../food/matching/remember';
import { splitWords, stemSet, type Word } from '../food/matching/words';
import { CLIPPED_NAMES, type ClippedName } from './clipped-words';
import { endsPhrase, isAmount, isAnd } from './list-parts';

const BEFORE_NOUN = 'the some of with on onto in for add le la les de un une avec';
/** "Until blue" and "preferably Swiss" say what something else is like. */
const BEFORE_ADJECTIVE =
  'is are be turn go look stay still not longer than until preferably ideally such like';
const PREPARED = `grated shredded sliced crumbled crushed melted toasted buttered beaten whisked stiff stale
  ready rolled aged remaining little good dry crusty`;
const MOST_WORDS_AWAY = 4;

const stemsOf = remember(stemSet);
const holds = (words: readonly Word[], cues = '') => words.some(({ stem }) => stemsOf(cues).has(stem));
const formOf = ({ stem, spelling }: Word) => (spelling.endsWith('s') ? `${stem}s` : stem);

const namesByForm = lazy(() => {
  const names = new Map<string, ClippedName[]>();
  for (const name of CLIPPED_NAMES) {
    for (const form of splitWords(name.words).map(formOf))
      names.set(form, [...(names.get(form) ?? []), name]);
  }
  return names;
});

type IsFood = (place: number) => boolean;

/** The words that lead up to one, back to the last food or punctuation. */
function leadOf(words: readonly Word[], place: number, isFood: IsFood): Word[] {
  let from = place;
  while (from > Math.max(0, place - MOST_WORDS_AWAY) && !words[from]?.afterBreak && !isFood(from - 1)) from--;
  return words.slice(from, place);
}

/** "English or Persian cucumber" and "red, white or black quinoa" only keep their noun waiting. */
function awaitsNoun(words: readonly Word[], place: number, isFood: IsFood): boolean {
  const or = [place + 1, place + 2].find((later) => isOr(words[later]));
  if (!or || words.slice(place + 1, or + 2).some(({ stem }) => foodNamed(stem))) return false;
  return isFood(or + 2) || isFood(or + 3);
}

/** "The Swiss", "ham and Swiss" and "ham, Swiss and pickles" name a thing, but "yellow or blue" does not. */
function isPlainlyNoun(
  words: readonly Word[],
  place: number,
  lead: readonly Word[],
  isFood: IsFood,
): boolean {
  const [last, ...earlier] = lead.filter((word) => !holds([word], PREPARED)).reverse();
  if (isAnd(last) || isOr(last)) return earlier.length === 0;
  if (last) return holds([last], BEFORE_NOUN) || last.spelling === 'au' || isAmount(last);
  const listGoesOn = isFood(place + 1) || (isAnd(words[place + 1]) && isFood(place + 2));
  return place === lead.length || (words[place - lead.length]?.afterBreak === true && listGoesOn);
}

/** What a word may be short for when no noun follows it. A food that it names outright still counts. */
export function findClippedNames(words: readonly Word[], mentions: readonly Span[]): Mention[] {
  const isNamed = within(mentions);
  const isFood = (from: number) => from >= 0 && isNamed({ from, to: from + 1 });
  return words.flatMap((word, from) => {
    const names = namesByForm().get(formOf(word));
    const to = from + 1;
    if (!names || isNamed({ from: from - 1, to }) || isNamed({ from, to: to + 1 })) return [];
    if (!endsPhrase(words, to) || awaitsNoun(words, from, isFood)) return [];

    const [lead, rest] = [leadOf(words, from, isFood), words.slice(to, from + MOST_WORDS_AWAY)];
    const isNoun = isPlainlyNoun(words, from, lead, isFood);
    const describesFood = isFood(from - lead.length - 1) && !holds(lead, 'with avec');
    const mayBeNoun = isNoun || !(describesFood || holds(lead, BEFORE_ADJECTIVE));
    return names
      .filter(({ after }) => (after ? isNoun && holds(lead, after) : mayBeNoun))
      .filter(({ notAfter, notBefore }) => !holds(lead, notAfter) && !holds(rest, notBefore))
      .flatMap(({ means }) => foodById(means) ?? [])
      .map((food) => ({ from, to, food, isHint: true }));
  });
}
