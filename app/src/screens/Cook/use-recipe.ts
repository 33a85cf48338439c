import { findConflicts, findUnrecognised, hasAllergy, linkToFridge, type Recipe } from '@zestover/core';
import { useMemo } from 'react';
import { useKnown, useUser } from '../../hooks/use-resource';
import { useToday } from '../../store/clock';

/** Checks a recipe against today's preferences, which may have changed since it was written. */
export function useRecipeCheck(recipe: Recipe) {
  const { preferences } = useUser();
  return useMemo(
    () => ({
      conflicts: findConflicts(recipe, preferences),
      unchecked: hasAllergy(preferences) ? findUnrecognised(recipe) : [],
    }),
    [recipe, preferences],
  );
}

/** A recipe linked afresh to the fridge, with the items that cooking it would draw on. */
export function useLinkedRecipe(recipe: Recipe) {
  const { preferences } = useUser();
  const items = useKnown('fridge');
  const today = useToday();
  return useMemo(() => {
    if (!items) return { linked: recipe, draws: [] };
    const { uses, ...lists } = linkToFridge(recipe, { items, restrictions: preferences, day: today });
    const draws = uses.flatMap(({ fridgeItemId, grams }) =>
      items.filter((item) => item.id === fridgeItemId).map((item) => ({ item, grams })),
    );
    return { linked: { ...recipe, ...lists }, draws };
  }, [recipe, items, preferences, today]);
}

export type Draw = ReturnType<typeof useLinkedRecipe>['draws'][number];
