import type { FridgeItem } from '../contract/fridge-item';
import type { Meal } from '../contract/recipe';
import { savingsFrom, type Savings } from '../fridge/impact';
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
