import { keyOf, splitWords } from '../food/matching/words';
import { ingredientNames, type CheckedRecipe } from './checked-recipe';
import { RULED_OUT } from './contents';
import { readOwnTerm } from './own-terms';
import { asWritten, readName, readProse, type Sighting } from './reading';
import type { Restrictions } from './restrictions';

export interface Conflict {
  /** The id or own term, as the user has it. */
  restriction: string;
  /** The ingredient's name, or the words of the title or step. */
  text: string;
}

interface Rule {
  forbids(sighting: Sighting): boolean;
  forbiddenWords(text: string): string[];
}

function ruleOf(restriction: string): Rule {
  const known = RULED_OUT.get(restriction);
  const term = known ? undefined : readOwnTerm(restriction);
  const ruledOut = known ?? term?.contents ?? [];
  return {
    forbids: ({ food, contents }) =>
      contents.some((content) => ruledOut.includes(content)) || term?.isIn(food) === true,
    forbiddenWords(text) {
      if (!term?.unknownPhrases) return [];
      const words = splitWords(text);
      return term.unknownPhrases.findIn(words).map((span) => asWritten(text, words, span));
    },
  };
}

function offendingTexts(recipe: CheckedRecipe, { forbids, forbiddenWords }: Rule): string[] {
  const names = ingredientNames(recipe).filter(
    (name) => readName(name).some(forbids) || forbiddenWords(name).length > 0,
  );
  const inProse = [recipe.title ?? '', ...(recipe.steps ?? [])].flatMap((text) => [
    ...readProse(text)
      .filter(forbids)
      .map(({ written }) => written),
    ...forbiddenWords(text),
  ]);

  // "Eggs" in the list and "egg" in a step make one warning.
  const firstWritten = new Map<string, string>();
  for (const text of [...names, ...inProse]) {
    const key = keyOf(splitWords(text));
    if (!firstWritten.has(key)) firstWritten.set(key, text);
  }
  return [...new Set([...names, ...firstWritten.values()])];
}

/** What a recipe's title, ingredients and steps hold that the restrictions rule out. */
export function findConflicts(recipe: CheckedRecipe, restrictions: Restrictions): Conflict[] {
  const { allergies = [], intolerances = [], diets = [] } = restrictions;
  return [...new Set([...allergies, ...intolerances, ...diets])].flatMap((restriction) =>
    offendingTexts(recipe, ruleOf(restriction)).map((text) => ({ restriction, text })),
  );
}

export function findNameConflicts(name: string, restrictions: Restrictions): Conflict[] {
  return findConflicts({ haveIngredients: [{ name }] }, restrictions);
}

/** Whether foods that the check does not recognise must be kept out. */
export function hasAllergy({ allergies = [], intolerances = [] }: Restrictions): boolean {
  return allergies.length + intolerances.length > 0;
}
