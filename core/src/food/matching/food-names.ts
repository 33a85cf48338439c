import { FOODS } from '../catalogue';
import type { Food } from '../food';
import { foldText } from '../fold-text';
import { PhraseBook } from './phrase-book';
import { lazy } from './remember';
import { FRENCH_LINKS, keyOf, splitWords, type Word } from './words';

/** Known for a food's main names where they differ, and not for its synonyms. */
export type Language = 'english' | 'french';

interface FoodName {
  food: Food;
  phrase: string;
  language?: Language;
  /** A French name without its link words, which may as well be a list: "œuf saumon". */
  isAbridged?: boolean;
}

function spell(words: readonly Word[]): string {
  return words.map((word) => word.spelling).join(' ');
}

/** Where foods share a phrase, English names come first, then French names, then synonyms. */
export const foodNames = lazy(() => {
  const book = new PhraseBook<FoodName[]>();
  const withoutLinks: [key: string, name: FoodName][] = [];

  function add(food: Food, phrase: string, language?: Language) {
    const words = splitWords(phrase);
    const key = keyOf(words);
    const name = { food, phrase, language };
    const namesakes = book.get(key);
    if (namesakes) namesakes.push(name);
    else book.set(key, [name]);
    if (words.length < 3) return;
    const nouns = words.filter((word) => !FRENCH_LINKS.has(word.stem));
    if (nouns.length > 1 && nouns.length < words.length) withoutLinks.push([keyOf(nouns), name]);
  }

  const english = ({ name, french }: Food) => (name === french ? undefined : 'english');
  for (const food of FOODS) add(food, food.name, english(food));
  for (const food of FOODS) if (food.plural) add(food, food.plural, english(food));
  for (const food of FOODS) add(food, food.french, 'french');
  for (const food of FOODS) for (const synonym of food.synonyms) add(food, synonym);
  // Tills print "HUILE OLIVE" for huile d'olive.
  for (const [key, name] of withoutLinks) {
    if (!book.get(key)) book.set(key, [{ ...name, language: 'french', isAbridged: true }]);
  }
  return book;
});

/** Of the names that share a stem, those spelt most like the words. "Pate" may still be pâté or pâte. */
export function closestNames(names: readonly FoodName[], words: readonly Word[]): readonly FoodName[] {
  if (names.every((name) => name.food === names[0]?.food)) return names;
  const spelling = spell(words);
  const folded = foldText(spelling);
  const spelt = (test: (written: string) => boolean) =>
    names.filter(({ phrase }) => test(spell(splitWords(phrase))));
  const closestFirst = [
    ...(spelling === folded
      ? []
      : [spelt((name) => name === spelling), spelt((name) => `${name}s` === spelling)]),
    spelt((name) => foldText(name) === folded),
  ];
  return closestFirst.find((closest) => closest.length > 0) ?? names;
}
