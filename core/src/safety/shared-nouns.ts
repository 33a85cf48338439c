import type { Food } from '../food/food';
import type { Mention } from '../food/matching/mentions';
import { foodNamed } from '../food/matching/misspellings';
import { within, type Span } from '../food/matching/phrase-book';
import { keyOf, stemSet, type Word } from '../food/matching/words';
import { endsPhrase, isAmount, listParts, type ListPart } from './list-parts';

const LONGEST_KIND = 3;
const MOST_ALTERNATIVES = 3;
/** The "non sucré" of "lait d'amande non sucré ou entier". */
const MOST_WORDS_BETWEEN = 2;

const BEFORE_KIND = stemSet('the a some of use just even else try de le la bien défaut sinon même');
/** "Coconut milk, or more" and "or homemade" offer no other milk. */
const SAME_KIND = stemSet(`more less extra so to as enough about similar equivalent homemade home shop store
  fresh frozen tinned light reduced plus moins selon en similaire maison frais fraîche surgelé surgelée`);
/** Two of these are two kinds of one food: "white or brown rice flour", "lait de coco entier ou allégé". */
const OPPOSITES = stemSet('white brown salted unsalted entier entière allégé allégée blanche complète');

interface Reading {
  words: readonly Word[];
  isNamed(span: Span): boolean;
  /** An ingredient's name has no verbs, so "and brown" is a kind of something. */
  isName: boolean;
}

const foodsNamed = (...names: Word[][]) => names.flatMap((name) => foodNamed(keyOf(name)) ?? []);

/** What the words of `span` make with a named food, or with its noun: the end in English, the start in French. */
function complete({ words, isNamed }: Reading, phrase: Span, span: Span, joint: ListPart['joint']): Food[] {
  const { from, to } = span;
  if (isNamed({ from: from - 1, to: from + 1 }) || isNamed({ from: to - 1, to: to + 1 })) return [];
  const [name, kind] = [words.slice(phrase.from, phrase.to), words.slice(from, to)];
  const isFood = isNamed({ from: to - 1, to });
  const sharing = (length: number) =>
    foodsNamed([...kind, ...name.slice(-length)], [...name.slice(0, length), ...kind]);
  const narrower = isFood ? [] : sharing(name.length);
  // "Garlic and soy sauce" holds no garlic sauce.
  if (narrower.length > 0 || joint === 'punctuation' || (isFood && joint === 'and')) return narrower;
  return name.slice(1).flatMap((_, last) => sharing(last + 1));
}

/** "Almond milk or barista" offers some other milk, though the catalogue has no name for it. */
function otherKind({ words, isNamed, isName }: Reading, phrase: Span, part: ListPart): Food[] {
  const [name, kind] = [words.slice(phrase.from, phrase.to), words.slice(part.from, part.to)];
  if (!isName || part.joint !== 'or' || part.from !== phrase.to + 1 || name.length < 2) return [];
  const isOther = kind.every(
    ({ stem }, place) =>
      !SAME_KIND.has(stem) && !isNamed({ from: part.from + place, to: part.from + place + 1 }),
  );
  if (!isOther || (kind.length > 1 && kind.every(isAmount))) return [];
  return foodsNamed(words[phrase.to]?.stem === 'ou' ? name.slice(0, 1) : name.slice(-1));
}

function joinsOpposites(words: readonly Word[], { from }: ListPart): boolean {
  return [words[from - 2], words[from]].every((word) => word && OPPOSITES.has(word.stem));
}

function kindAfter(reading: Reading, phrase: Span, part: ListPart): Mention[] {
  const { words, isName } = reading;
  // An amount of its own makes a second food: "200 g rice flour, 100 g plain".
  const joint =
    words.slice(part.from, part.from + 1).some(isAmount) && part.joint !== 'or' ? 'and' : undefined;
  if ((!isName && !joint && part.joint !== 'or') || joinsOpposites(words, part)) return [];
  for (const [skipped, word] of words.slice(part.from, part.to).entries()) {
    const from = part.from + skipped;
    for (let to = Math.min(part.to, from + LONGEST_KIND); to > from; to--) {
      const foods = endsPhrase(words, to) ? complete(reading, phrase, { from, to }, joint ?? part.joint) : [];
      if (foods.length > 0) return foods.map((food) => ({ from: phrase.from, to, food }));
    }
    if (!isAmount(word) && !BEFORE_KIND.has(word.stem)) break;
  }
  return otherKind(reading, phrase, part).map((food) => ({ from: phrase.from, to: part.to, food }));
}

function kindsAfter(reading: Reading, phrase: Span, own: Span, later: readonly ListPart[]): Mention[] {
  if (own.to - phrase.to > MOST_WORDS_BETWEEN) return [];
  const found: Mention[] = [];
  // "Crème de riz, de soja ou fraîche" lists three creams, but "coconut milk, light or whole" describes one milk.
  let describes = false;
  for (const part of later) {
    found.push(...kindAfter(reading, phrase, describes ? { ...part, joint: 'punctuation' } : part));
    const endsInFood = reading.isNamed({ from: part.to - 1, to: part.to });
    const isKind = reading.words[part.from]?.stem === 'de' || found.some(({ to }) => to === part.to);
    if (endsInFood && !isKind) break;
    describes ||= !endsInFood && part.joint !== 'or';
  }
  return found;
}

function kindBefore(reading: Reading, phrase: Span, own: ListPart, part: Span | undefined): Mention[] {
  const isShared = own.joint === 'or' || (own.joint === 'and' && reading.isName);
  const isNear = phrase.from - own.from <= MOST_WORDS_BETWEEN;
  if (!part || !isShared || !isNear || joinsOpposites(reading.words, own)) return [];
  for (let from = Math.max(part.from, part.to - LONGEST_KIND); from < part.to; from++) {
    const foods = complete(reading, phrase, { from, to: part.to }, own.joint);
    if (foods.length > 0) return foods.map((food) => ({ from, to: phrase.to, food }));
  }
  return [];
}

/** The foods of a list that says their noun only once: "crème de soja ou fraîche", "dried or fresh apricots". */
export function findSharedNouns(
  words: readonly Word[],
  mentions: readonly Mention[],
  isName: boolean,
): Mention[] {
  const named = mentions.filter(({ isHint }) => !isHint);
  const reading = { words, isNamed: within(named), isName };
  const parts = listParts(words);
  const partAt = words.map(() => 0);
  parts.forEach(({ from, to }, place) => partAt.fill(place, from, to));
  return named
    .flatMap((phrase) => {
      const [first = 0, last = 0] = [partAt[phrase.from], partAt[phrase.to - 1]];
      const [opening, closing] = [parts[first], parts[last]];
      if (!opening || !closing) return [];
      return [
        ...kindBefore(reading, phrase, opening, parts[first - 1]),
        ...kindsAfter(reading, phrase, closing, parts.slice(last + 1, last + 1 + MOST_ALTERNATIVES)),
      ];
    })
    .map((mention) => ({ ...mention, isHint: true }));
}
