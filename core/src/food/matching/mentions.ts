import type { Food } from '../food';
import { closestNames, foodNames, type Language } from './food-names';
import { foodById, isFlesh, isKindOf } from './kinds';
import { PhraseBook, within, type Span } from './phrase-book';
import { lazy } from './remember';
import {
  BEFORE_FRENCH_BAR,
  CUTS,
  FALSE_FRIENDS,
  HINTS,
  NEVER_FOOD,
  ROOTS,
  SHAPES,
} from './vocabulary/ambiguous-words';
import { isNumber, keyOf, stemSet, type Word } from './words';

export interface Mention extends Span {
  food: Food;
  language?: Language;
  /** The text may hold this food, but does not name it outright: the butter of "buttered peas". */
  isHint?: boolean;
}

export function isOr(word: Word | undefined): boolean {
  return word?.stem === 'or' || word?.stem === 'ou';
}

const ORDINARY = stemSet('regular normal ordinary standard plain real dairy cow wheat classique ordinaire');

/** "Vegan butter (or regular)" lets the ordinary food back in without naming it. */
export function offersOrdinary(words: readonly Word[], mentions: readonly Mention[]): boolean {
  const rest = words.slice(mentions[mentions.length - 1]?.to);
  return rest.some(
    ({ stem }, place) => ORDINARY.has(stem) && (isOr(rest[place - 1]) || isOr(rest[place - 2])),
  );
}

const WITHOUT = stemSet('without no sans');
const NEGATIONS = stemSet('not t no never pas jamais');

/** "Sans noix" brings no nuts. "With or without nuts" and "never without nuts" do, and "no-egg pasta" is pasta. */
export function isLeftOut(words: readonly Word[], { from, to }: Span): boolean {
  const before = words[from]?.afterBreak ? '' : (words[from - 1]?.stem ?? '');
  if (!WITHOUT.has(before) || (before === 'no' && to - from > 1) || isOr(words[from - 2])) return false;
  return !words.slice(0, from - 1).some(({ stem }) => NEGATIONS.has(stem));
}

function mentionsOf(phrase: readonly Word[], span: Span): Mention[] {
  const names = closestNames(foodNames().get(keyOf(phrase)) ?? [], phrase);
  return names
    .filter((name, place) => names.findIndex((other) => other.food === name.food) === place)
    .map(({ food, language }, place) => ({ ...span, food, language, isHint: place > 0 }));
}

const MOST_ALTERNATIVES = 4;

/** The places of "fish" and "soy" in "fish, soy or oyster sauce". */
function alternativesBefore(words: readonly Word[], { from }: Span): number[] {
  if (from < 2 || !isOr(words[from - 1])) return [];
  const places = [from - 2];
  for (
    let place = from - 2;
    place > 0 && words[place]?.afterBreak && places.length < MOST_ALTERNATIVES;
    place--
  ) {
    places.push(place - 1);
  }
  return places;
}

/** "Chicken or vegetable stock" also means chicken stock, and "regular or oat milk" also means milk. */
function withSharedNoun(words: readonly Word[], place: number, phrase: Span, isFood: boolean): Mention[] {
  const span = { from: place, to: place + 1 };
  for (let cut = phrase.from + 1; cut < phrase.to; cut++) {
    const noun = words.slice(cut, phrase.to);
    const joined = mentionsOf([...words.slice(span.from, span.to), ...noun], span);
    if (joined.length > 0) return joined;
    const plain = isFood || place < phrase.from - 2 ? [] : mentionsOf(noun, span);
    if (plain.length > 0) return plain.map((mention) => ({ ...mention, isHint: true }));
  }
  return [];
}

/** The second word of "tuna steak", "feta cheese" or "harissa paste" adds no food to the first. */
function onlyDescribes(words: readonly Word[], mention: Mention, neighbour: Mention | undefined): boolean {
  if (!neighbour || neighbour.food === mention.food || mention.to - mention.from > 1) return false;
  const follows = neighbour.to === mention.from && !words[mention.from]?.afterBreak;
  const link = words[mention.to];
  const introduces =
    neighbour.from === mention.to + 1 && !link?.afterBreak && (link?.stem === 'de' || link?.stem === 'of');
  if (!follows && !introduces) return false;

  const stem = words[mention.from]?.stem ?? '';
  const { name, category, traits } = neighbour.food;
  if (SHAPES.has(stem)) return follows || link?.stem === 'of';
  if (CUTS.has(stem)) return isFlesh(neighbour.food);
  if (stem === 'sauce') return follows && name.endsWith(' sauce');
  if (stem === 'paste') return follows && traits.includes('condiment') && category === 'other';
  return follows && isKindOf(neighbour.food, mention.food.id);
}

const neverFood = lazy(() => PhraseBook.listing(NEVER_FOOD));

function isFalseFriend(words: readonly Word[], place: number): boolean {
  const [before, word] = [words[place - 1], words[place]];
  if (word?.stem !== 'bar') return FALSE_FRIENDS.has(word?.spelling ?? '');
  return before !== undefined && !word.afterBreak && !isNumber(before) && !BEFORE_FRENCH_BAR.has(before.stem);
}

function hintsIn(words: readonly Word[], isNamed: (span: Span) => boolean): Mention[] {
  return words.flatMap(({ stem }, from) => {
    const span = { from, to: from + 1 };
    if (isNamed(span)) return [];
    const food = foodById(HINTS.get(stem) ?? ROOTS.find(([root]) => root.test(stem))?.[1] ?? '');
    return food ? [{ ...span, food, isHint: true }] : [];
  });
}

/** The foods that a phrase's words would name if each stood alone. */
export function hiddenMentions(words: readonly Word[], { from, to }: Span): Mention[] {
  return words
    .slice(from, to)
    .flatMap((word) => mentionsOf([word], { from, to }))
    .map((mention) => ({ ...mention, isHint: true }));
}

/** Every food that the words name or hint at, in reading order. A phrase hides the shorter ones inside it. */
export function findMentions(words: readonly Word[]): Mention[] {
  // "À café" is a spoon, and "au café" a flavour.
  const isNoFood = within(
    neverFood()
      .findIn(words)
      .filter(({ from }) => words[from]?.spelling !== 'au'),
  );
  const phrases = foodNames()
    .findIn(words)
    .filter((phrase) => !isNoFood(phrase))
    .filter(({ from, to }) => to - from > 1 || !isFalseFriend(words, from));

  const isNamed = within(phrases);
  const shared = phrases.flatMap((phrase) =>
    alternativesBefore(words, phrase).flatMap((from) =>
      withSharedNoun(words, from, phrase, isNamed({ from, to: from + 1 })),
    ),
  );
  const replaced = new Set(shared.map(({ from }) => from));
  const named = phrases
    .flatMap(({ from, to }) => mentionsOf(words.slice(from, to), { from, to }))
    // "Chestnut or button mushrooms" offers no chestnuts.
    .filter(({ from }) => !replaced.has(from) || words[from]?.spelling !== 'chestnut')
    .map((mention) => (replaced.has(mention.from) ? { ...mention, isHint: true } : mention));
  const abridged = phrases.filter(({ meaning }) => meaning[0]?.isAbridged);
  return named
    .filter(
      (mention, place) =>
        !onlyDescribes(words, mention, named[place - 1]) && !onlyDescribes(words, mention, named[place + 1]),
    )
    .concat(
      shared,
      hintsIn(words, isNamed),
      abridged.flatMap((phrase) => hiddenMentions(words, phrase)),
    )
    .sort((a, b) => a.from - b.from);
}

export function foodsOf(mentions: readonly Mention[]): Food[] {
  return [...new Set(mentions.map((mention) => mention.food))];
}
