import { FOODS } from '../catalogue';
import type { Food } from '../food';
import { foldText } from '../fold-text';
import { findFood } from './find-food';
import { foodNames } from './food-names';
import { isKindOf, namesOf } from './kinds';
import { lazy, remember } from './remember';
import { isTypoOf, typosAllowed } from './typos';
import { EVERYDAY_FOODS } from './vocabulary/everyday-foods';
import { keyOf, splitWords } from './words';

interface Listing {
  food: Food;
  words: readonly string[];
  /** Lower comes first. */
  rank: number;
}

interface TypedWord {
  text: string;
  stem: string;
}

const PENALTY = { notEveryday: 30, french: 28, synonym: 40, laterWord: 25, extraWord: 4, unfinished: 6 };
const MOST_TYPED_WORDS = 8;
/** "Sar" is a fish, but whoever types it is more likely on the way to sardines. */
const SHORTEST_WHOLE_NAME = 5;

/** Each name under each of its words, and each word under its first letter. */
const wordsByLetter = lazy(() => {
  const everyday = new Map(EVERYDAY_FOODS.map((name, place) => [findFood(name), place]));
  const byLetter = new Map<string, Map<string, Listing[]>>();
  for (const food of FOODS) {
    const place = everyday.get(food);
    const foodRank = place === undefined ? PENALTY.notEveryday : (10 * place) / EVERYDAY_FOODS.length;
    for (const name of namesOf(food)) {
      const words = foldText(name).split(' ');
      const isEnglish = name === food.name || name === food.plural;
      const nameRank = isEnglish ? 0 : name === food.french ? PENALTY.french : PENALTY.synonym;
      const listing = { food, words, rank: foodRank + nameRank + PENALTY.extraWord * words.length };
      for (const word of words) {
        const byWord = byLetter.get(word.charAt(0)) ?? new Map<string, Listing[]>();
        const listings = byWord.get(word) ?? [];
        listings.push(listing);
        byLetter.set(word.charAt(0), byWord.set(word, listings));
      }
    }
  }
  return byLetter;
});

const readQuery = remember((query): TypedWord[] =>
  foldText(query)
    .split(' ', MOST_TYPED_WORDS)
    .filter(Boolean)
    .map((text) => ({ text, stem: splitWords(text)[0]?.stem ?? text })),
);

function begins(typed: TypedWord, word: string): boolean {
  return word.startsWith(typed.text) || word === typed.stem;
}

function nearlyBegins(mostTypos: number) {
  return ({ text }: TypedWord, word: string) =>
    isTypoOf(text, word, Math.min(mostTypos, typosAllowed(text)), 'start');
}

function rankFoods(typed: readonly TypedWord[], fits: (typed: TypedWord, word: string) => boolean): Food[] {
  const [first] = typed;
  const byWord = wordsByLetter().get(first?.text.charAt(0) ?? '');
  if (!first || !byWord) return [];
  const [fitting = new Set<string>(), ...others] = typed.map((each) => {
    const words = wordsByLetter().get(each.text.charAt(0))?.keys() ?? [];
    return new Set([...words].filter((word) => fits(each, word)));
  });

  const ranks = new Map<Food, number>();
  for (const { food, words, rank } of [...fitting].flatMap((word) => byWord.get(word) ?? [])) {
    if (!others.every((other) => words.some((word) => other.has(word)))) continue;
    const opening = words[0] ?? '';
    const total =
      rank +
      (fitting.has(opening) ? 0 : PENALTY.laterWord) +
      (opening.length > first.text.length + 1 ? PENALTY.unfinished : 0);
    ranks.set(food, Math.min(total, ranks.get(food) ?? total));
  }
  return [...ranks].sort((a, b) => a[1] - b[1]).map(([food]) => food);
}

/** Suggestions for what has been typed so far. Typos are tried only when nothing starts that way. */
export function searchFoods(query: string, limit = 8): Food[] {
  const typed = readQuery(query);
  const named = findFood(query);
  let foods = rankFoods(typed, begins);
  const mostTypos = Math.max(...typed.map(({ text }) => typosAllowed(text)));
  for (let typos = 1; foods.length === 0 && typos <= mostTypos; typos++) {
    foods = rankFoods(typed, nearlyBegins(typos));
  }
  if (!named) return foods.slice(0, limit);
  const isWholeName =
    foodNames().get(keyOf(splitWords(query))) !== undefined && query.trim().length >= SHORTEST_WHOLE_NAME;
  return [...new Set(isWholeName ? [named, ...foods] : [...foods, named])].slice(0, limit);
}

const searchableWords = remember((name) => {
  const food = findFood(name);
  return foldText([name, food?.name, food?.plural, food?.french].join(' ')).split(' ');
});

/** Whether a list filtered by the query keeps this name: "oeuf" keeps Eggs, and "cheese" keeps Brie. */
export function matchesSearch(name: string, query: string): boolean {
  const typed = readQuery(query);
  const holdsQuery = (words: readonly string[]) =>
    typed.every((each) => words.some((word) => begins(each, word)));
  if (holdsQuery(searchableWords(name))) return true;
  const food = findFood(name);
  const sought = soughtFood(query);
  return food !== undefined && sought !== undefined && isKindOf(food, sought.id);
}

const soughtFood = remember((query): Food | undefined => searchFoods(query, 1)[0]);
