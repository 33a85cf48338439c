import { findNameConflicts, hasAllergy, isRecognised, type Goal, type Preferences } from '@zestover/core';
import type { Slot } from '../dishes/dish';
import { INGREDIENTS, type Ingredient } from '../ingredients';
import { splitIds } from '../ingredients/handling';
import { measureToBuy } from './amounts';
import { isTooHeavy } from './dinner-size';
import type { Helping } from './fill-dish';

/** The goal sets how much of these a dish serves. */
const FILLING_FOODS = splitIds(
  'pasta spaghetti noodles rice couscous bulgur quinoa bread potato new-potato cheddar',
);
const APPETITE: Record<Goal, number> = { lose: 0.75, balanced: 1, maintain: 1, gain: 1.25 };

/** The people at the table, and what they will eat. */
export interface Household {
  /** For the whole table. */
  portionsFor(slot: Slot): number;
  mayEat(ingredient: Ingredient): boolean;
  enjoys(ingredient: Ingredient): boolean;
  /** What it would buy to fill the whole of a slot. */
  wouldBuy(slot: Slot): Helping | undefined;
  findsTooHeavy(helpings: readonly Helping[]): boolean;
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
  const portionsFor = once(({ roles: [usual = ''], portions, exact }: Slot) => {
    const isFilling = !exact && FILLING_FOODS.includes(INGREDIENTS.get(usual)?.role ?? usual);
    return portions * preferences.servings * (isFilling ? APPETITE[preferences.goal] : 1);
  });
  const wouldBuy = once((slot: Slot) => {
    const ingredient = slot.roles
      .map((id) => INGREDIENTS.get(id))
      .find((each) => each && !each.handling.leftover && enjoys(each));
    const portions = portionsFor(slot);
    return (
      ingredient && { slot, ingredient, amount: measureToBuy(ingredient, portions, slot), supply: undefined }
    );
  });
  return {
    portionsFor,
    mayEat,
    enjoys,
    wouldBuy,
    findsTooHeavy: (helpings) => isTooHeavy(helpings, preferences),
  };
}
