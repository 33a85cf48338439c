import type { Food } from '../food/food';
import { foodNames } from '../food/matching/food-names';
import { foodById, isKindOf } from '../food/matching/kinds';
import { findMentions, foodsOf } from '../food/matching/mentions';
import { covers, PhraseBook } from '../food/matching/phrase-book';
import { lazy, remember } from '../food/matching/remember';
import { isTypoOf, typosAllowed } from '../food/matching/typos';
import { keyOf, splitList, splitWords, stemSet, type Word } from '../food/matching/words';
import type { Content } from './contents';
import { FOOD_FAMILIES } from './food-families';
import { unknownWords } from './recognition';

/** What a restriction that the user typed rules out. */
interface OwnTerm {
  contents: readonly Content[];
  isIn(food: Food): boolean;
  /** To look for as they stand, since the catalogue does not know them. */
  unknownPhrases?: PhraseBook<true>;
}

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

function meaningOf(words: readonly Word[]) {
  const mentions = findMentions(words);
  // "Pine nuts" names one food, not the family of nuts.
  const named = families()
    .findIn(words)
    .filter((family) => !mentions.some((mention) => covers(mention, family) && !covers(family, mention)));
  const members = named.flatMap(({ meaning }) => findMentions(splitWords(meaning.members ?? '')));
  const others = mentions.filter((mention) => !named.some((family) => covers(family, mention)));
  return {
    contents: named.flatMap(({ meaning }) => meaning.contents ?? []),
    foods: foodsOf([...members, ...others]),
  };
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

export const readOwnTerm = remember((term): OwnTerm => {
  const words = splitWords(term).filter((word) => !ABOUT_ALLERGY.has(word.stem));
  const unknown = unknownWords(words, [...findMentions(words), ...families().findIn(words)]);
  const misspelt = unknown.length > 0 ? new Set([keyOf(words), ...unknown.map((word) => word.stem)]) : [];
  const meanings = [words, ...[...misspelt].flatMap(corrections).map(splitWords)].map(meaningOf);
  const contents = meanings.flatMap((meaning) => meaning.contents);
  const avoided = meanings.flatMap((meaning) => meaning.foods);

  const phrases = unknown.map((word) => word.spelling);
  if (contents.length + avoided.length === 0) phrases.push(words.map((word) => word.spelling).join(' '));
  return {
    contents,
    // Plain "cheese" may be the cheddar that the user avoids.
    isIn: (food) => avoided.some((each) => sourcesOf(food.id).has(each.id) || isKindOf(each, food.id)),
    unknownPhrases: phrases.length > 0 ? PhraseBook.listing(phrases) : undefined,
  };
});
