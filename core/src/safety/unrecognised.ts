import { lazy, remember } from '../food/matching/remember';
import { splitWords, stemSet, type Word } from '../food/matching/words';
import { ingredientNames, type CheckedRecipe } from './checked-recipe';
import { findClaims } from './free-from';
import { asWritten, DEFINITE, readName, readProse, type Sighting } from './reading';
import { isRecognised, unknownWords } from './recognition';
import { findAdditions } from './step-additions';
import { KITCHEN_THINGS, VAGUE_THINGS } from './step-words';

const stepWords = lazy(() => ({ kitchen: stemSet(KITCHEN_THINGS), vague: stemSet(VAGUE_THINGS) }));
/** Adverbs and participles: "gradually", "sizzled", "délicatement", "réservés". */
const SAYS_HOW = /..(ly|ed|ing|ement|[ae]mment|ée?s?|ante?s?)$/;
/** In mid-sentence, that is as a rule a brand. */
const CAPITALISED = /^\p{Lu}\p{Ll}/u;

/** "The streusel" and "a spoonful of the hot mixture" come from an earlier step. */
function isNewFood({ stem, spelling }: Word, phrase: readonly Word[]): boolean {
  const { kitchen, vague } = stepWords();
  if (vague.has(stem) || stem.length < 3 || SAYS_HOW.test(spelling)) return false;
  return !phrase.some((word) => DEFINITE.has(word.stem) || kitchen.has(word.stem));
}

/** A bought food whose contents vary, unless it is only a measure: "a spritz of lemon". */
function isBought({ food, to, isHint, isMixture, refersBack }: Sighting, words: readonly Word[]): boolean {
  return food.traits.includes('varies') && !isHint && !isMixture && !refersBack && words[to]?.stem !== 'of';
}

/** Each thing that a step adds, with the words and the foods in it that the check cannot vouch for. */
const readAdditions = remember((step) => {
  const [words, foods] = [splitWords(step), readProse(step)];
  return findAdditions(step, words).map((addition) => {
    const named = foods.filter(({ from, to }) => from < addition.to && addition.from < to);
    const phrase = words.slice(addition.from, addition.to);
    const strange = unknownWords(phrase, findClaims(phrase)).filter(
      (word) =>
        CAPITALISED.test(step.slice(word.start, word.end)) ||
        (addition.isSurelyFood && named.length === 0 && isNewFood(word, phrase)),
    );
    const bought = named.filter((sighting) => isBought(sighting, words));
    return { written: asWritten(step, words, addition), strange, bought };
  });
});

/** The ingredients that the check cannot vouch for, and then any such thing that only a step adds. */
export function findUnrecognised(recipe: CheckedRecipe): string[] {
  const names = ingredientNames(recipe);
  const listedWords = stemSet(names.join(', '));
  const listedFoods = new Set(names.flatMap((name) => readName(name).map(({ food }) => food)));
  const unlisted = (recipe.steps ?? [])
    .flatMap((step) => readAdditions(step))
    .filter(
      ({ strange, bought }) =>
        strange.some(({ stem }) => !listedWords.has(stem)) ||
        bought.some(({ food }) => !listedFoods.has(food)),
    );
  return [
    ...new Set([...names.filter((name) => !isRecognised(name)), ...unlisted.map(({ written }) => written)]),
  ];
}
