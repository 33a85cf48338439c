import type { FridgeItem } from '../contract/fridge-item';
import { inSmallestUnit, roundTo } from '../food/units';

/** Less than this share of an item is a crumb, and goes with the part that was taken. */
const CRUMB_SHARE = 0.02;
const CRUMB_GRAMS = 10;
const SMALLEST_QUANTITY = 0.001;
const SMALLEST_WEIGHED = 0.1;

type Fate = Pick<FridgeItem, 'status' | 'statusAt'> & { cookLogId?: string };

/**
 * Takes some grams out of an item. Returns the changed rows: the part taken, with its share of weight
 * and price, and then the rest if there is any. The rest keeps the item's id.
 */
export function takeFromItem(
  item: FridgeItem,
  part: { id: string; grams: number },
  fate: Fate,
): [taken: FridgeItem] | [taken: FridgeItem, rest: FridgeItem] {
  const share = part.grams / item.weightGrams;
  const gramsLeft = roundTo(item.weightGrams - part.grams, 3);
  const quantity = Math.max(SMALLEST_QUANTITY, roundTo(item.quantity * share, 3));
  const quantityLeft = roundTo(item.quantity - quantity, 3);
  if (gramsLeft <= Math.min(CRUMB_GRAMS, item.weightGrams * CRUMB_SHARE) || quantityLeft <= 0) {
    return [{ ...item, ...fate }];
  }

  const price = item.pricePaidEur;
  const partPrice = roundTo((price ?? 0) * share, 2);
  return [
    { ...item, ...fate, id: part.id, quantity, weightGrams: part.grams, pricePaidEur: price && partPrice },
    {
      ...item,
      quantity: quantityLeft,
      weightGrams: gramsLeft,
      pricePaidEur: price && roundTo(price - partPrice, 2),
    },
  ];
}

/** The weight of some of an item, given in the item's own unit. */
export function gramsOfItem(item: FridgeItem, quantity: number): number {
  return roundTo((item.weightGrams * quantity) / item.quantity, 3);
}

/** The item in the unit that a cook would measure these grams of it in: 55 g, not 0.055 kg or 0.14 of a pot. */
export function inKitchenUnit(item: FridgeItem, grams = item.weightGrams): FridgeItem {
  const quarters = roundTo((4 * item.quantity * grams) / item.weightGrams, 1);
  if (item.unit === 'pcs' && (item.weightGrams === 0 || Number.isInteger(quarters))) return item;
  const { quantity, unit } = inSmallestUnit(
    item.unit === 'pcs' ? { quantity: item.weightGrams, unit: 'g' } : item,
  );
  return { ...item, unit, quantity: Math.max(SMALLEST_WEIGHED, roundTo(quantity, 1)) };
}
