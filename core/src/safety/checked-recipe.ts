/** The parts of a recipe that the check reads. */
export interface CheckedRecipe {
  title?: string;
  haveIngredients?: readonly { name: string }[];
  addIngredients?: readonly { name: string }[];
  steps?: readonly string[];
}

export function ingredientNames({ haveIngredients = [], addIngredients = [] }: CheckedRecipe): string[] {
  return [...new Set([...haveIngredients, ...addIngredients].map(({ name }) => name))];
}
