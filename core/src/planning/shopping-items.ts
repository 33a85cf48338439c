import type { FridgeItem } from '../contract/fridge-item';
import type { NewShoppingItem, ShoppingItem } from '../contract/plan';
import { isCupboardBasic } from '../cooking/linking';
import { foldText } from '../food/fold-text';
import { AISLES } from '../food/food';
import { findFood, isHouseholdGood } from '../food/matching';
import { inHandiestUnit, UNITS, type Amount, type Unit } from '../food/units';
import type { Day } from '../fridge/days';
import { compareText } from '../fridge/expiry';
import { completeItem, fillAmount, weighNamed } from '../fridge/items';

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

/** A plan asks for half a lemon or 3 g of salt, but what comes home is the lemon and the packet. */
function amountBought(row: ShoppingItem): Amount<Unit> {
  const { name, quantity, unit } = row;
  if (!row.fromPlanId) return { quantity, unit };
  const pack = isCupboardBasic(name) && findFood(name)?.pack;
  if (pack && weighNamed({ name, ...pack }) > weighNamed(row)) return pack;
  return { quantity: unit === 'pcs' ? Math.ceil(quantity) : quantity, unit };
}

/** The fridge items that rows become, under the same ids. Household goods become none. */
export function unpackedItems(rows: readonly ShoppingItem[], addedOn: Day): FridgeItem[] {
  return rows
    .filter((row) => row.aisle !== 'household')
    .map((row) => completeItem({ id: row.id, name: row.name, ...amountBought(row) }, addedOn));
}
