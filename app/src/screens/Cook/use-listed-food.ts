import { needsPlainerName, screenListed, type ListedIngredient } from '@zestover/core';
import { useMemo } from 'react';
import { useKnown, useUser } from '../../hooks/use-resource';
import type { Routes } from '../../navigation/routes';
import { useToday } from '../../store/clock';

/** A request's food as the fridge has it now: the cook may have renamed, redated or binned some since. */
export function useListedFood(request: Routes['RecipeResults']) {
  const fridge = useKnown('fridge');
  const restrictions = useUser().preferences;
  const day = useToday();

  return useMemo(() => {
    const { without = [] } = request;
    const items = fridge ?? [];
    const ingredients = request.ingredients.flatMap((ingredient): ListedIngredient[] =>
      fridge && ingredient.fridgeItemId
        ? items
            .filter(({ id }) => id === ingredient.fridgeItemId)
            .map(({ name }) => ({ ...ingredient, name }))
        : [ingredient],
    );
    const { leftOut } = screenListed({ ingredients, without }, { items, restrictions, day });
    const reasonFor = ({ name }: { name: string }) => leftOut.find((food) => food.name === name)?.reason;
    const leftovers = items.filter((item) => item.leftoverOf && reasonFor(item) === 'unused');
    const toRename = items.filter(
      (item) => reasonFor(item) === 'unrecognised' && needsPlainerName(item.name, restrictions),
    );
    const shownApart = new Set([...leftovers, ...toRename].map(({ name }) => name));

    return {
      ingredients,
      without,
      usable: ingredients.filter((ingredient) => !reasonFor(ingredient)).map(({ name }) => name),
      leftovers,
      toRename,
      ruledOut: leftOut.filter(({ name }) => !shownApart.has(name)),
    };
  }, [request, fridge, restrictions, day]);
}
