import { FOODS } from '../food/catalogue';
import type { Category, Food } from '../food/food';
import { foodNames } from '../food/matching/food-names';
import { foodById, isKindOf } from '../food/matching/kinds';
import { findMentions, foodsOf, type Mention } from '../food/matching/mentions';
import { covers, PhraseBook } from '../food/matching/phrase-book';
import { lazy, remember } from '../food/matching/remember';
import { isTypoOf, typosAllowed } from '../food/matching/typos';
import { keyOf, splitList, splitWords, stemSet, type Word } from '../food/matching/words';
import { contentsOf, SEAFOOD, type Content } from './contents';
import { FOOD_FAMILIES } from './food-families';
import { asWritten, type Sighting } from './reading';
import { unknownWords } from './recognition';

/** What a restriction that the user typed rules out. */
interface OwnTerm {
  contents: readonly Content[];
  isIn(sighting: Sighting): boolean;
  /** An ingredient listed as plain "cheese" may be the cheddar that the user avoids. */
  mayBe(food: Food): boolean;
  /** Where a text repeats the words of a term that the catalogue does not know. */
  findWords(text: string): string[];
}

/** Allergens that span many species, which a compound food's name does not tell apart. */
const MANY_SPECIES: readonly Content[] = ['tree-nut', ...SEAFOOD];
/** A cherry tomato holds no cherry, and a lemon sole no lemon. */
const NAMED_FOR_LOOKS: readonly Category[] = ['vegetables', 'fruit', 'fish'];

const ABOUT_ALLERGY =
  stemSet(`allergy allergic allergie allergique intolerance intolerant intolérante sensitivity
  sensitive severe disease maladie anything everything product produit family famille diet régime avoid i am my`);

const families = lazy(() =>
  PhraseBook.of(
    FOOD_FAMILIES.flatMap((family) => splitList(family.words).map((word) => [word, family] as const)),
  ),
);
const knownPhrases = lazy(() => [...families().keys(), ...foodNames().keys()]);

/** The known names that are fewest typos away. If several are as near, all of them count. */
function corrections(typed: string): string[] {
  for (let typos = 1; typos <= typosAllowed(typed); typos++) {
    const near = knownPhrases().filter((phrase) => isTypoOf(typed, phrase, typos, 'whole'));
    if (near.length > 0) return near;
  }
  return [];
}

function wordsOfKey(key: string): Word[] {
  return key.split(' ').map((stem) => ({ stem, spelling: stem, start: 0, end: 0, afterBreak: false }));
}

function meaningOf(words: readonly Word[]) {
  const mentions = findMentions(words);
  const contents: Content[] = [];
  const members: Mention[] = [];
  let others = mentions;
  for (const family of families().findIn(words)) {
    const { contents: ruledOut = [], members: names = '' } = family.meaning;
    const longer = mentions.find((mention) => covers(mention, family) && !covers(family, mention));
    if (longer) {
      // An allergy to peanut butter is one to peanuts, but an allergy to coconut milk is none to milk.
      contents.push(...contentsOf(longer.food).filter((content) => ruledOut.includes(content)));
    } else {
      contents.push(...ruledOut);
      members.push(...findMentions(splitWords(names)));
      others = others.filter((mention) => !covers(family, mention));
    }
  }
  return { contents, foods: foodsOf([...members, ...others]) };
}

/** The ids of a food, its wider kinds and all that goes into them. */
const sourcesOf = remember((id) => {
  const sources = new Set([id]);
  for (const source of sources) {
    const { kindOf, madeWith = [] } = foodById(source) ?? {};
    for (const next of kindOf ? [kindOf, ...madeWith] : madeWith) sources.add(next);
  }
  return sources;
});

function avoiding(avoided: readonly Food[]): Pick<OwnTerm, 'isIn' | 'mayBe'> {
  const holds = (food: Food) => avoided.some(({ id }) => sourcesOf(food.id).has(id));
  const allergens = avoided
    .flatMap((food) => (food.allergens.length === 1 ? food.allergens : []))
    .filter((allergen) => MANY_SPECIES.includes(allergen));
  // Stock and mince do not say which animal they come from.
  const meats = FOODS.filter((food) => food.dietClasses.includes('meat') && holds(food));
  const narrower = avoided.some(({ category }) => category === 'meat') ? [...avoided, ...meats] : avoided;
  return {
    isIn: ({ food, contents, namesakes }) =>
      holds(food) ||
      (!NAMED_FOR_LOOKS.includes(food.category) &&
        namesakes.some((namesake) => avoided.includes(namesake))) ||
      (food.allergens.length > 1 && allergens.some((allergen) => contents.includes(allergen))),
    mayBe: (food) => narrower.some((each) => isKindOf(each, food.id)),
  };
}

export const readOwnTerm = remember((term): OwnTerm => {
  const words = splitWords(term).filter((word) => !ABOUT_ALLERGY.has(word.stem));
  const unknown = unknownWords(words, families().findIn(words));
  const misspelt =
    unknown.length > 0
      ? new Set([keyOf(words), ...unknown.flatMap(({ stem, spelling }) => [stem, spelling])])
      : [];
  const meanings = [words, ...[...misspelt].flatMap(corrections).map(wordsOfKey)].map(meaningOf);
  const contents = meanings.flatMap((meaning) => meaning.contents);
  const avoided = meanings.flatMap((meaning) => meaning.foods);

  const phrases = unknown.map((word) => word.spelling).filter((spelling) => spelling.length > 1);
  if (contents.length + avoided.length === 0) phrases.push(words.map((word) => word.spelling).join(' '));
  const book = PhraseBook.listing(phrases);
  return {
    contents,
    ...avoiding(avoided),
    findWords(text) {
      const textWords = phrases.length > 0 ? splitWords(text) : [];
      return book.findIn(textWords).map((span) => asWritten(text, textWords, span));
    },
  };
});
