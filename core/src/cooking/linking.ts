import type { FridgeItem } from '../contract/fridge-item';
import type { Ingredient, Recipe, StockUse } from '../contract/recipe';
import { foldText } from '../food/fold-text';
import { findFood, foodById, isKindOf } from '../food/matching';
import { roundTo } from '../food/units';
import type { Day } from '../fridge/days';
import { compareText, inFridge } from '../fridge/expiry';
import { weighNamed } from '../fridge/items';
import type { Restrictions } from '../safety';
import { objectionToItem } from './screening';

/** Nobody goes to the shop for the last tenth of an ingredient. */
const NEGLIGIBLE_SHORTFALL = 0.1;
const ROUNDING_ERROR = 1e-6;

export interface Kitchen {
  items: readonly FridgeItem[];
  restrictions: Restrictions;
  /** When the dish will be cooked. */
  day: Day;
}

type IngredientLists = Pick<Recipe, 'haveIngredients' | 'addIngredients'>;

/** Equal for any two names of one food. */
export function foodKey(name: string): string {
  return findFood(name)?.id ?? (foldText(name) || name);
}

/** Whether a food at home will do for an ingredient: cheddar does for cheese, but cheese not for cheddar. */
export function standsInFor(name: string, ingredientName: string): boolean {
  const food = findFood(name);
  return food ? isKindOf(food, foodKey(ingredientName)) : foodKey(name) === foodKey(ingredientName);
}

export function isCupboardBasic(name: string): boolean {
  return findFood(name)?.traits.includes('basic') ?? false;
}

/** Many recipes are linked to one fridge, which may hold thousands of items. */
const shelvesOf = new WeakMap<readonly FridgeItem[], Map<string, FridgeItem[]>>();

/** A leftover dish is named after its foods, but is none of them. */
const dishKey = (name: string) => `dish/${foldText(name)}`;

/** Each item under its own food and under every wider one. */
function shelve(items: readonly FridgeItem[]): Map<string, FridgeItem[]> {
  const shelves = new Map<string, FridgeItem[]>();
  for (const item of items) {
    let key: string | undefined = item.leftoverOf ? dishKey(item.name) : foodKey(item.name);
    for (; key !== undefined; key = foodById(key)?.kindOf) {
      const shelf = shelves.get(key);
      if (shelf) shelf.push(item);
      else shelves.set(key, [item]);
    }
  }
  shelvesOf.set(items, shelves);
  return shelves;
}

function suppliersOf(name: string, items: readonly FridgeItem[]): FridgeItem[] {
  const shelves = shelvesOf.get(items) ?? shelve(items);
  return [foodKey(name), dishKey(name)].flatMap((key) => shelves.get(key) ?? []);
}

/** Joins what an earlier linking split over both lists. */
function wholeIngredients({ haveIngredients, addIngredients }: IngredientLists) {
  const whole = new Map<string, Ingredient & { offFridge: number }>();
  for (const ingredient of [...haveIngredients, ...addIngredients]) {
    const key = `${foldText(ingredient.name)}/${foodKey(ingredient.name)}/${ingredient.unit}`;
    const joined = whole.get(key) ?? {
      name: ingredient.name,
      unit: ingredient.unit,
      quantity: 0,
      offFridge: 0,
    };
    joined.quantity += ingredient.quantity;
    if (!ingredient.fridgeItemId && haveIngredients.includes(ingredient))
      joined.offFridge += ingredient.quantity;
    whole.set(key, joined);
  }
  return [...whole.values()].filter(({ name }) => foodKey(name) !== 'water');
}

/** Soonest first. Of packs with one date, the open one is finished before another is started. */
function inDrawingOrder(items: readonly FridgeItem[]): FridgeItem[] {
  return inFridge(items).sort(
    (a, b) => compareText(a.expiresOn, b.expiresOn) || Number(b.opened) - Number(a.opened),
  );
}

/** Draws an ingredient from the items in turn, counting down `gramsLeft`, and says how much they covered. */
function draw(ingredient: Ingredient, items: FridgeItem[], gramsLeft: Map<FridgeItem, number>) {
  let covered = 0;
  let fridgeItemId: string | undefined;
  for (const item of items) {
    const available = gramsLeft.get(item) ?? item.weightGrams;
    if (available <= ROUNDING_ERROR || ingredient.quantity - covered <= ROUNDING_ERROR) continue;
    const gramsEach =
      ingredient.unit === item.unit
        ? item.weightGrams / item.quantity
        : weighNamed({ ...ingredient, quantity: 1 });
    const grams = Math.min(available, (ingredient.quantity - covered) * gramsEach);
    gramsLeft.set(item, available - grams);
    covered += grams / gramsEach;
    fridgeItemId ??= item.id;
  }
  return { covered, fridgeItemId };
}

function shortfall({ quantity, unit }: Ingredient, atHome: number): number {
  const missing = quantity - atHome;
  if (atHome === 0) return roundTo(quantity, 3);
  if (missing <= quantity * NEGLIGIBLE_SHORTFALL) return 0;
  return roundTo(missing, unit === 'g' || unit === 'ml' ? 0 : 2);
}

/**
 * Sorts a recipe's ingredients into "You have" and "To add" for a fridge, drawing on the soonest items
 * first. What is under "You have" without a link was named by the cook, and stays there.
 */
export function linkToFridge(
  recipe: IngredientLists & { without?: readonly string[] },
  { items, restrictions, day }: Kitchen,
): IngredientLists & { uses: StockUse[] } {
  const isRemoved = (name: string) => recipe.without?.some((removed) => standsInFor(name, removed));
  const isUsable = (item: FridgeItem) => !isRemoved(item.name) && !objectionToItem(item, restrictions, day);

  const gramsLeft = new Map<FridgeItem, number>();
  const haveIngredients: Ingredient[] = [];
  const toAdd: Ingredient[] = [];
  for (const { offFridge, ...ingredient } of wholeIngredients(recipe)) {
    const stock = inDrawingOrder(suppliersOf(ingredient.name, items).filter(isUsable));
    const { covered, fridgeItemId } = draw(ingredient, stock, gramsLeft);
    const missing = shortfall(ingredient, Math.max(covered, isRemoved(ingredient.name) ? 0 : offFridge));
    const quantity = roundTo(ingredient.quantity - missing, 3);
    if (quantity > 0)
      haveIngredients.push({ ...ingredient, quantity, ...(fridgeItemId && { fridgeItemId }) });
    if (missing > 0) toAdd.push({ ...ingredient, quantity: missing });
  }

  return {
    haveIngredients,
    addIngredients: toAdd.sort((a, b) => Number(isCupboardBasic(a.name)) - Number(isCupboardBasic(b.name))),
    uses: [...gramsLeft].map(([item, left]) => ({
      fridgeItemId: item.id,
      grams: roundTo(item.weightGrams - left, 3),
    })),
  };
}
