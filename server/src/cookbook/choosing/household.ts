import { findNameConflicts, objectionToName, type Preferences } from '@zestover/core';
import type { Slot } from '../dishes/dish';
import { INGREDIENTS, type Ingredient } from '../ingredients';

/** The people at the table, and what they will eat. */
export interface Household {
  preferences: Preferences;
  mayEat(ingredient: Ingredient): boolean;
  enjoys(ingredient: Ingredient): boolean;
  wouldBuy(slot: Slot): Ingredient | undefined;
}

function once<Key, Answer>(work: (key: Key) => Answer): (key: Key) => Answer {
  const answers = new Map<Key, { answer: Answer }>();
  return (key) => {
    let known = answers.get(key);
    if (!known) answers.set(key, (known = { answer: work(key) }));
    return known.answer;
  };
}

export function householdOf(preferences: Preferences): Household {
  const dislikes = { allergies: preferences.dislikes };
  const mayEat = once(({ food }: Ingredient) => !objectionToName(food.name, preferences));
  const enjoys = once(
    (ingredient: Ingredient) =>
      mayEat(ingredient) && findNameConflicts(ingredient.food.name, dislikes).length === 0,
  );
  const wouldBuy = once(({ worthBuying, roles }: Slot) => {
    if (!worthBuying) return undefined;
    return roles
      .map((id) => INGREDIENTS.get(id))
      .find((each) => each && !each.handling.leftover && enjoys(each));
  });
  return { preferences, mayEat, enjoys, wouldBuy };
}
