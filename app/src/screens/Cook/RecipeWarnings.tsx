import type { Recipe } from '@zestover/core';
import { Banner } from '../../components/Banner';
import { useConfirmation } from '../../components/Dialog';
import { recipeWords } from '../../i18n/cook';
import { useRecipeCheck } from './use-recipe';

function useWarnings(recipe: Recipe) {
  const { conflicts, unchecked } = useRecipeCheck(recipe);
  const warnings = [
    conflicts.length > 0 &&
      ({
        tone: 'danger',
        title: recipeWords.conflict,
        message: recipeWords.conflictLines(conflicts),
      } as const),
    unchecked.length > 0 &&
      ({
        tone: 'caution',
        title: recipeWords.unchecked,
        message: recipeWords.uncheckedLines(unchecked),
      } as const),
  ];
  return warnings.filter((warning) => warning !== false);
}

export function RecipeWarnings({ recipe }: { recipe: Recipe }) {
  return useWarnings(recipe).map(({ tone, title, message }) => (
    <Banner key={tone} tone={tone} title={title}>
      {message}
    </Banner>
  ));
}

/** Lets an action on a recipe with a warning go ahead only once the cook has confirmed it. */
export function useWarningFirst(recipe: Recipe, confirm: string) {
  const [warning] = useWarnings(recipe);
  const { ask, dialog } = useConfirmation();
  return {
    dialog,
    ask,
    afterWarning: (action: () => void) => (warning ? ask({ ...warning, confirm }, action) : action()),
  };
}
