import {
  findConflicts,
  findUnrecognised,
  hasAllergy,
  isHeldBack,
  linkToFridge,
  needsPlainerName,
  standsInFor,
  type Recipe,
} from '@zestover/core';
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

/** A recipe linked afresh to the fridge, with the items that it draws on, and those that it would if renamed. */
export function useLinkedRecipe(recipe: Recipe) {
  const { preferences } = useUser();
  const items = useKnown('fridge');
  const today = useToday();
  return useMemo(() => {
    if (!items) return { linked: recipe, draws: [], toRename: [] };
    const { uses, ...lists } = linkToFridge(recipe, { items, restrictions: preferences, day: today });
    const draws = uses.flatMap(({ fridgeItemId, grams }) =>
      items.filter((item) => item.id === fridgeItemId).map((item) => ({ item, grams })),
    );
    const toRename = items.filter(
      (item) =>
        !item.leftoverOf &&
        !isHeldBack(item, today) &&
        lists.addIngredients.some(({ name }) => standsInFor(item.name, name)) &&
        needsPlainerName(item.name, preferences),
    );
    return { linked: { ...recipe, ...lists }, draws, toRename };
  }, [recipe, items, preferences, today]);
}

export type Draw = ReturnType<typeof useLinkedRecipe>['draws'][number];
