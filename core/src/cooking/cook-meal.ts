import type { FridgeItem } from '../contract/fridge-item';
import type { Meal, StockUse } from '../contract/recipe';
import type { Aisle } from '../food/food';
import { findFood } from '../food/matching';
import type { Day } from '../fridge/days';
import { handlingsFor, type Handling } from '../fridge/handling';
import { savingsFrom, type Savings } from '../fridge/impact';
import { weighNamed } from '../fridge/items';
import { takeFromItem } from '../fridge/portions';

/** Marks what a meal used as eaten. Whatever has left the fridge in the meantime is passed over. */
export function cookMeal(
  items: readonly FridgeItem[],
  meal: Required<Meal>,
  newId: () => string,
): { changed: FridgeItem[]; savings: Savings } {
  const fate = {
    status: 'eaten',
    statusAt: new Date(meal.cookedAt).toISOString(),
    cookLogId: meal.id,
  } as const;
  const gramsUsed = new Map<string, number>();
  for (const { fridgeItemId, grams } of meal.uses) {
    gramsUsed.set(fridgeItemId, (gramsUsed.get(fridgeItemId) ?? 0) + grams);
  }
  const changed = items.flatMap((item) => {
    const grams = gramsUsed.get(item.id);
    return grams && item.status === 'active' ? takeFromItem(item, { id: newId(), grams }, fate) : [];
  });
  return { changed, savings: savingsFrom(changed.filter((item) => item.status === 'eaten')) };
}

const SEALED_AISLES: readonly Aisle[] = ['dairy', 'chilled', 'tins'];

/** True of a tin or a carton, but not of rice or a box of eggs. */
function spoilsOnceOpen({ name }: FridgeItem): boolean {
  const food = findFood(name);
  if (!food) return false;
  return food.openedDays !== undefined || (SEALED_AISLES.includes(food.aisle) && food.pack.unit !== 'pcs');
}

/** One row may stand for six cartons, of which five are still sealed. */
function isLastPack({ name, quantity, unit, weightGrams }: FridgeItem): boolean {
  const pack = findFood(name)?.pack;
  return unit === 'pcs' || !pack ? quantity < 1 : weightGrams < weighNamed({ name, ...pack });
}

export interface OpenPack {
  item: FridgeItem;
  change: Handling['change'];
  /** Whether all that is left of the item is open. */
  isLast: boolean;
}

/** The packs that a meal left part-used and that keep less long once open, each with the date to propose. */
export function packsLeftOpen(
  itemsAfter: readonly FridgeItem[],
  uses: readonly StockUse[],
  today: Day,
): OpenPack[] {
  return itemsAfter
    .filter(
      ({ id, status }) => status === 'active' && uses.some((use) => use.fridgeItemId === id && use.grams > 0),
    )
    .filter(spoilsOnceOpen)
    .flatMap((item) =>
      handlingsFor(item, today)
        .filter(({ action, change }) => action === 'opened' && change.expiresOn < item.expiresOn)
        .map(({ change }) => ({ item, change, isLast: isLastPack(item) })),
    );
}
