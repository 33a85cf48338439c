import { findNameConflicts, hasAllergy, isRecognised, type Preferences } from '@zestover/core';
import type { Slot } from '../dishes/dish';
import { INGREDIENTS, type Ingredient } from '../ingredients';
import { measureToBuy } from './amounts';
import type { Helping } from './fill-dish';

/** The people at the table, and what they will eat. */
export interface Household {
  servings: number;
  mayEat(ingredient: Ingredient): boolean;
  enjoys(ingredient: Ingredient): boolean;
  /** What it would buy to fill the whole of a slot. */
  wouldBuy(slot: Slot): Helping | undefined;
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
  const mayEat = once(
    ({ food: { name } }: Ingredient) =>
      findNameConflicts(name, preferences).length === 0 && (!hasAllergy(preferences) || isRecognised(name)),
  );
  const enjoys = once(
    (ingredient: Ingredient) =>
      mayEat(ingredient) && findNameConflicts(ingredient.food.name, dislikes).length === 0,
  );
  const wouldBuy = once((slot: Slot) => {
    const ingredient = slot.roles
      .map((id) => INGREDIENTS.get(id))
      .find((each) => each && !each.handling.leftover && enjoys(each));
    const portions = slot.portions * preferences.servings;
    return (
      ingredient && { slot, ingredient, amount: measureToBuy(ingredient, portions, slot), supply: undefined }
    );
  });
  return { servings: preferences.servings, mayEat, enjoys, wouldBuy };
}
