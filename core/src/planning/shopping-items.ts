import type { FridgeItem } from '../contract/fridge-item';
import type { NewShoppingItem, ShoppingItem } from '../contract/plan';
import { isCupboardBasic } from '../cooking/linking';
import { foldText } from '../food/fold-text';
import { AISLES, type Aisle } from '../food/food';
import { findFood, isHouseholdGood } from '../food/matching';
import { inHandiestUnit, UNITS, type Amount, type Unit } from '../food/units';
import type { Day } from '../fridge/days';
import { compareText } from '../fridge/expiry';
import { capitalised, completeItem, fillAmount, weighNamed } from '../fridge/items';

const LOOSE_AISLES: readonly Aisle[] = ['produce', 'meat', 'fish'];
const LEAST_WEIGHED_GRAMS = 50;
const SMALL_SHARE_OF_PACK = 1 / 3;

function amountToBuy({ name, quantity, unit: measure }: NewShoppingItem): Amount<Unit> {
  const unit = UNITS.find((unit) => unit === measure);
  return measure && !unit
    ? inHandiestUnit({ quantity: quantity ?? 1, unit: measure })
    : fillAmount({ name, quantity, unit });
}

/** Fills in from the name whatever the shopper did not say. */
export function completeShoppingItem(item: NewShoppingItem & { id: string }): ShoppingItem {
  const { id, name, bought = false } = item;
  const aisle = item.aisle ?? (isHouseholdGood(name) ? 'household' : (findFood(name)?.aisle ?? 'other'));
  return { id, name, ...amountToBuy(item), aisle, bought, fromPlanId: null };
}

/** Rows of one food are neighbours, and a tick never moves a row. */
export function inAisleOrder(items: readonly ShoppingItem[]): ShoppingItem[] {
  return items
    .map((item) => ({ item, food: foldText(findFood(item.name)?.name ?? item.name) }))
    .sort(
      (a, b) =>
        AISLES.indexOf(a.item.aisle) - AISLES.indexOf(b.item.aisle) ||
        compareText(a.food, b.food) ||
        compareText(a.item.unit, b.item.unit) ||
        compareText(a.item.id, b.item.id),
    )
    .map(({ item }) => item);
}

/** The usual pack, where a plan needs less of a food than any shop would sell. */
export function packToBuy(row: ShoppingItem): Amount<Unit> | undefined {
  const pack = row.fromPlanId && findFood(row.name)?.pack;
  if (!pack) return undefined;
  const grams = weighNamed(row);
  const share = grams / weighNamed({ ...row, ...pack });
  if (isCupboardBasic(row.name) || (row.aisle === 'tins' && row.unit !== 'pcs'))
    return share < 1 ? pack : undefined;
  const isSoldLoose =
    row.unit === 'pcs' || (LOOSE_AISLES.includes(row.aisle) && grams >= LEAST_WEIGHED_GRAMS);
  return !isSoldLoose && share <= SMALL_SHARE_OF_PACK ? pack : undefined;
}

/** A plan asks for half a lemon or 10 g of mustard, but what comes home is the lemon and the jar. */
export function amountBought(row: ShoppingItem): Amount<Unit> {
  const { quantity, unit, fromPlanId } = row;
  return packToBuy(row) ?? { quantity: fromPlanId && unit === 'pcs' ? Math.ceil(quantity) : quantity, unit };
}

/** A plan's row is named as in a recipe: "potato". */
function nameInFridge(row: ShoppingItem): string {
  if (!row.fromPlanId) return row.name;
  const food = findFood(row.name);
  const isSeveral = food?.name === row.name && weighNamed({ ...row, ...amountBought(row) }) > food.pieceGrams;
  return capitalised((isSeveral && food.plural) || row.name);
}

/** The fridge items that rows become, under the same ids. Household goods become none. */
export function unpackedItems(rows: readonly ShoppingItem[], addedOn: Day): FridgeItem[] {
  return rows
    .filter((row) => row.aisle !== 'household')
    .map((row) => completeItem({ id: row.id, name: nameInFridge(row), ...amountBought(row) }, addedOn));
}
