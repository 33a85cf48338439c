import type { FridgeItem, ItemChange, NewItem } from '../contract/fridge-item';
import { LIMITS } from '../contract/limits';
import type { Recipe } from '../contract/recipe';
import { findFood, findFoodsInProse } from '../food/matching';
import { findConflicts, type Restrictions } from '../safety';
import { addDays, daysBetween, type Day } from './days';
import { isPastDate } from './expiry';
import { weighNamed } from './items';

const OPENED_DAYS = 3;
const FROZEN_DAYS = 90;
const THAWED_DAYS = 1;
const LEFTOVER_DAYS = 3;
const LONGEST_CHILLED_DAYS = 30;

export interface Handling {
  action: 'opened' | 'frozen' | 'thawed';
  change: ItemChange & { expiresOn: Day };
}

/** Nuggets are also sold chilled, and then have a near date. */
function isInFreezer({ name, freezer, expiresOn, leftoverOf }: FridgeItem, today: Day): boolean {
  if (freezer || leftoverOf) return freezer === 'frozen';
  return findFood(name)?.aisle === 'frozen' && daysBetween(today, expiresOn) > LONGEST_CHILLED_DAYS;
}

/** True of rice, flour or oil. */
function keepsOnceOpen({ name }: FridgeItem): boolean {
  const food = findFood(name);
  return food?.category === 'dry-goods' && food.openedDays === undefined;
}

/** What can be done to an item today, each with the date that it proposes. */
export function handlingsFor(item: FridgeItem, today: Day): Handling[] {
  if (isInFreezer(item, today)) {
    return [{ action: 'thawed', change: { freezer: 'thawed', expiresOn: addDays(today, THAWED_DAYS) } }];
  }
  const handlings: Handling[] = [];
  if (!item.opened && !item.leftoverOf && !keepsOnceOpen(item)) {
    const openedUntil = addDays(today, findFood(item.name)?.openedDays ?? OPENED_DAYS);
    const expiresOn = openedUntil < item.expiresOn ? openedUntil : item.expiresOn;
    handlings.push({ action: 'opened', change: { opened: true, expiresOn } });
  }
  if (item.freezer !== 'thawed' && !isPastDate(item, today)) {
    handlings.push({
      action: 'frozen',
      change: { freezer: 'frozen', expiresOn: addDays(today, FROZEN_DAYS) },
    });
  }
  return handlings;
}

/** Leftovers remember every food of the dish, garnishes too, so that they keep its allergens. */
export function leftoversOf(
  recipe: Recipe,
  servings: number,
  today: Day,
  restrictions: Restrictions = {},
): NewItem {
  const ingredients = [...recipe.haveIngredients, ...recipe.addIngredients];
  const mentioned = [recipe.title, ...recipe.steps].flatMap((text) => findFoodsInProse(text));
  // The catalogue cannot spot a garnish that only the cook's own term names.
  const offending = findConflicts(recipe, restrictions).map(({ text }) => ({
    name: text.slice(0, LIMITS.nameLength),
  }));
  const dishGrams = ingredients.reduce((grams, ingredient) => grams + weighNamed(ingredient), 0);
  return {
    name: recipe.title,
    category: 'other',
    quantity: servings,
    unit: 'pcs',
    weightGrams: Math.round((dishGrams * servings) / recipe.servings),
    expiresOn: addDays(today, LEFTOVER_DAYS),
    leftoverOf: [...new Set([...offending, ...ingredients, ...mentioned].map(({ name }) => name))].slice(
      0,
      3 * LIMITS.ingredientsPerRequest,
    ),
  };
}
