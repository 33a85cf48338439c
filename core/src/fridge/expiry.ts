import type { FridgeItem } from '../contract/fridge-item';
import type { Category } from '../food/food';
import { findFood } from '../food/matching';
import { addDays, daysBetween, type Day } from './days';

const SHELF_LIFE_DAYS: Record<Category, number> = {
  dairy: 7,
  meat: 3,
  fish: 2,
  vegetables: 5,
  fruit: 6,
  bread: 4,
  'dry-goods': 180,
  other: 7,
};

const RED_WITHIN_DAYS = 1;
const URGENT_WITHIN_DAYS = 3;
const LONGEST_REPRIEVE_DAYS = 30;

/** Anyone can see or smell when these have gone off. */
const JUDGED_BY_EYE: readonly Category[] = ['fruit', 'vegetables', 'bread', 'dry-goods'];

export function estimateExpiry(category: Category, addedOn: Day): Day {
  return addDays(addedOn, SHELF_LIFE_DAYS[category]);
}

export function badgeColour(expiresOn: Day, today: Day): 'red' | 'orange' | 'green' {
  const daysLeft = daysBetween(today, expiresOn);
  if (daysLeft <= RED_WITHIN_DAYS) return 'red';
  return daysLeft <= URGENT_WITHIN_DAYS ? 'orange' : 'green';
}

export function isPastDate(item: Pick<FridgeItem, 'expiresOn'>, today: Day): boolean {
  return item.expiresOn < today;
}

/** Whether an item must be reviewed before it goes into a recipe. */
export function isHeldBack(item: FridgeItem, today: Day): boolean {
  if (!isPastDate(item, today)) return false;
  if (item.expirySource === 'user' || item.leftoverOf) return true;
  return !JUDGED_BY_EYE.includes(item.category) && !findFood(item.name)?.traits.includes('condiment');
}

/** The date to propose for an item that is past its date but still good. */
export function stillGoodUntil({ category, opened, freezer, leftoverOf }: FridgeItem, today: Day): Day {
  const keeps = JUDGED_BY_EYE.includes(category) && !opened && freezer !== 'thawed' && !leftoverOf;
  return addDays(today, keeps ? Math.min(SHELF_LIFE_DAYS[category], LONGEST_REPRIEVE_DAYS) : 1);
}

export const compareText = (a: string, b: string) => Number(a > b) - Number(a < b);

/** The active items, soonest expiry first. */
export function inFridge(items: readonly FridgeItem[]): FridgeItem[] {
  return items
    .filter((item) => item.status === 'active')
    .sort(
      (a, b) =>
        compareText(a.expiresOn, b.expiresOn) || compareText(a.name, b.name) || compareText(a.id, b.id),
    );
}

export function toFinishSoon(items: readonly FridgeItem[], today: Day): FridgeItem[] {
  const lastUrgentDay = addDays(today, URGENT_WITHIN_DAYS);
  return items.filter((item) => item.status === 'active' && item.expiresOn <= lastUrgentDay);
}
