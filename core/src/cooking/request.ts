import type { FridgeItem } from '../contract/fridge-item';
import type { LeftOut, ListedIngredient, Recipe } from '../contract/recipe';
import { lazy } from '../food/matching/remember';
import type { Amount } from '../food/units';
import { daysBetween, type Day } from '../fridge/days';
import { inFridge, isHeldBack } from '../fridge/expiry';
import { weighNamed } from '../fridge/items';
import { foodKey, standsInFor, type Kitchen } from './linking';
import { objectionToItem, objectionToName, type Objection } from './screening';

/** A food at home that has passed the user's restrictions and its date. */
export interface FoodAtHome {
  name: string;
  /** Missing when the cook only named the food: assume that there is enough. */
  amount?: Amount & { grams: number };
  /** Missing when the food is not a fridge item. */
  daysLeft?: number;
}

export interface ScreenedRequest {
  /** What to build the recipes around, most urgent first. */
  listed: FoodAtHome[];
  /** The rest of the fridge, soonest first. */
  stock: FoodAtHome[];
  leftOut: LeftOut[];
  without: readonly string[];
}

export function itemAtHome(
  { name, quantity, unit, weightGrams, expiresOn }: FridgeItem,
  day: Day,
): FoodAtHome {
  return { name, amount: { quantity, unit, grams: weightGrams }, daysLeft: daysBetween(day, expiresOn) };
}

function namedAtHome({ name, quantity, unit }: ListedIngredient): FoodAtHome {
  if (!quantity || !unit) return { name };
  return { name, amount: { quantity, unit, grams: weighNamed({ name, quantity, unit }) } };
}

/** A leftover dish is eaten as it is, and goes into no recipe. */
function objectionToCooking(item: FridgeItem, { restrictions, day }: Kitchen): Objection | undefined {
  const objection = objectionToItem(item, restrictions, day);
  if (objection?.reason === 'conflict') return objection;
  // Spoilt food is to be reviewed, not renamed.
  if (isHeldBack(item, day) && objection?.reason !== 'not-food') return { reason: 'past-date' };
  return item.leftoverOf ? { reason: 'unused' } : objection;
}

/** The items that may go into a recipe, soonest first. */
export function usableItems(kitchen: Kitchen): FridgeItem[] {
  return inFridge(kitchen.items).filter((item) => !objectionToCooking(item, kitchen));
}

interface Request {
  ingredients: readonly ListedIngredient[];
  without: readonly string[];
}

/** Checks only the food that a request lists, which is quick however full the fridge is. */
export function screenListed({ ingredients, without }: Request, kitchen: Kitchen) {
  const isAtHome = ({ name }: { name: string }) => !without.some((removed) => standsInFor(name, removed));
  const items = inFridge(kitchen.items).filter(isAtHome);
  const keys = lazy(() => items.map((item) => !item.leftoverOf && foodKey(item.name)));

  function itemsMeantBy({ name, fridgeItemId }: ListedIngredient): FridgeItem[] {
    const picked = items.find((item) => item.id === fridgeItemId);
    if (picked) return [picked];
    const key = foodKey(name);
    const sameFood = items.filter((_, index) => keys()[index] === key);
    if (sameFood.length > 0) return sameFood;
    return usableItems({ ...kitchen, items: items.filter((item) => standsInFor(item.name, name)) }).slice(
      0,
      1,
    );
  }

  const chosen = new Set<FridgeItem>();
  const named: FoodAtHome[] = [];
  const leftOut: LeftOut[] = [];
  for (const ingredient of ingredients.filter(isAtHome)) {
    const meant = itemsMeantBy(ingredient);
    const objections =
      meant.length > 0
        ? meant.map((item) => objectionToCooking(item, kitchen))
        : [objectionToName(ingredient.name, kitchen.restrictions)];
    if (objections[0] && objections.every(Boolean)) leftOut.push({ name: ingredient.name, ...objections[0] });
    else if (meant.length === 0) named.push(namedAtHome(ingredient));
    else meant.forEach((item) => chosen.add(item));
  }
  return { items, chosen, named, leftOut };
}

/** Sorts a request into what a writer may cook with and what must be left out, with the reason. */
export function screenRequest(request: Request, kitchen: Kitchen): ScreenedRequest {
  const { items, chosen, named, leftOut } = screenListed(request, kitchen);
  const usable = usableItems({ ...kitchen, items });
  const atHome = (item: FridgeItem) => itemAtHome(item, kitchen.day);
  return {
    listed: [...usable.filter((item) => chosen.has(item)).map(atHome), ...named],
    stock: usable.filter((item) => !chosen.has(item)).map(atHome),
    leftOut,
    without: request.without,
  };
}

/** What was screened out, and then what none of the recipes found a use for. */
export function leftOutOf(
  recipes: readonly Pick<Recipe, 'haveIngredients'>[],
  { listed, leftOut }: ScreenedRequest,
): LeftOut[] {
  const used = recipes.flatMap((recipe) => recipe.haveIngredients);
  const unused = [...new Set(listed.map(({ name }) => name))].filter(
    (name) => !used.some((ingredient) => standsInFor(name, ingredient.name)),
  );
  return [...leftOut, ...unused.map((name) => ({ name, reason: 'unused' as const }))];
}
