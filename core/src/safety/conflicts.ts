import { keyOf, splitWords } from '../food/matching/words';
import { ingredientNames, type CheckedRecipe } from './checked-recipe';
import { RULED_OUT } from './contents';
import { readMethod } from './method';
import { readOwnTerm } from './own-terms';
import { readName, type Sighting } from './reading';
import type { Restrictions } from './restrictions';

interface Conflict {
  /** The id or own term, as the user has it. */
  restriction: string;
  /** The ingredient's name, or the words of the title or step. */
  text: string;
}

function offendingTexts(recipe: CheckedRecipe, method: readonly Sighting[], restriction: string): string[] {
  const known = RULED_OUT.get(restriction);
  const term = known ? undefined : readOwnTerm(restriction);
  const ruledOut = known ?? term?.contents ?? [];
  const offends = (sighting: Sighting) =>
    sighting.contents.some((content) => ruledOut.includes(content)) || term?.isIn(sighting);
  const offendingWords = (text: string) => term?.findWords(text) ?? [];

  const names = ingredientNames(recipe).filter(
    (name) =>
      readName(name).some((sighting) => offends(sighting) || term?.mayBe(sighting.food)) ||
      offendingWords(name).length > 0,
  );
  const inProse = [
    ...method.filter(offends).map(({ written }) => written),
    ...[recipe.title ?? '', ...(recipe.steps ?? [])].flatMap(offendingWords),
  ];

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
  const limits = [...new Set([...allergies, ...intolerances, ...diets])];
  const method = limits.length > 0 ? readMethod(recipe) : [];
  return limits.flatMap((restriction) =>
    offendingTexts(recipe, method, restriction).map((text) => ({ restriction, text })),
  );
}

export function findNameConflicts(name: string, restrictions: Restrictions): Conflict[] {
  return findConflicts({ haveIngredients: [{ name }] }, restrictions);
}

/** Whether foods that the check does not recognise must be kept out. */
export function hasAllergy({ allergies = [], intolerances = [] }: Restrictions): boolean {
  return allergies.length + intolerances.length > 0;
}
