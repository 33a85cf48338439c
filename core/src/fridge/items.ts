import type { FridgeItem, ItemChange, NewItem } from '../contract/fridge-item';
import { findFood } from '../food/matching';
import { roundTo, weigh, type Amount, type Unit } from '../food/units';
import type { Day } from './days';
import { estimateExpiry } from './expiry';

const ONE_PIECE = { quantity: 1, unit: 'pcs' } as const;
/** A bare number above this is a weight or a volume, not a count. */
const LARGEST_COUNT = 36;

export const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

export function weighNamed(food: Amount & { name: string }): number {
  return weigh(food, findFood(food.name)?.pieceGrams);
}

export function fillAmount({ name, quantity, unit }: NewItem): Amount<Unit> {
  const pack = findFood(name)?.pack ?? ONE_PIECE;
  if (quantity === undefined) {
    if (!unit || unit === pack.unit) return pack;
    if (unit === 'pcs') return ONE_PIECE;
    return { quantity: roundTo(weighNamed({ name, ...pack }) / weigh({ quantity: 1, unit }), 3), unit };
  }
  if (unit) return { quantity, unit };
  if (quantity <= LARGEST_COUNT) return { quantity, unit: pack.unit === 'l' ? 'l' : 'pcs' };
  return { quantity, unit: pack.unit === 'l' || pack.unit === 'ml' ? 'ml' : 'g' };
}

/** Fills in from the name whatever the cook did not say. */
export function completeItem(item: NewItem & { id: string }, today: Day): FridgeItem {
  const { id, name, category = findFood(name)?.category ?? 'other', addedOn = today } = item;
  const amount = fillAmount(item);
  return {
    id,
    name,
    category,
    ...amount,
    weightGrams: item.weightGrams ?? weighNamed({ name, ...amount }),
    pricePaidEur: item.pricePaidEur ?? null,
    addedOn,
    expiresOn: item.expiresOn ?? estimateExpiry(category, addedOn),
    expirySource: item.expirySource ?? (item.expiresOn ? 'user' : 'estimate'),
    status: 'active',
    statusAt: null,
    opened: item.opened ?? false,
    freezer: item.freezer ?? null,
    leftoverOf: item.leftoverOf ?? null,
    cookLogId: null,
  };
}

/** The first phone to take an item out decides its fate, and only that phone's Undo brings it back. */
function changeStatus(item: FridgeItem, { status, statusAt }: ItemChange, now: Date) {
  if (!status || status === item.status) return {};
  if (item.status === 'active') return { status, statusAt: new Date(statusAt ?? now).toISOString() };
  const undoesThisChange = !statusAt || Date.parse(statusAt) === Date.parse(item.statusAt ?? '');
  return status === 'active' && undoesThisChange && !item.cookLogId ? { status, statusAt: null } : {};
}

function reweigh(before: FridgeItem, after: FridgeItem): number {
  const sameFood = findFood(after.name) === findFood(before.name);
  if (after.unit !== before.unit || (after.unit === 'pcs' && !sameFood)) return weighNamed(after);
  return roundTo((before.weightGrams * after.quantity) / before.quantity, 3);
}

export function changeItem(item: FridgeItem, change: ItemChange, now: Date): FridgeItem {
  const { status, statusAt, ...fields } = change;
  const changed = { ...item, ...fields, ...changeStatus(item, change, now) };
  changed.weightGrams = change.weightGrams ?? reweigh(item, changed);
  if (change.expiresOn) changed.expirySource = 'user';
  const isEstimateOff = changed.category !== item.category || changed.addedOn !== item.addedOn;
  if (isEstimateOff && changed.expirySource !== 'user') {
    changed.expiresOn = estimateExpiry(changed.category, changed.addedOn);
  }
  return changed;
}

/** A deleted item takes no edits, but removing it twice or undoing the deletion is no error. */
export function acceptsChange(item: FridgeItem, change: ItemChange): boolean {
  return item.status !== 'deleted' || change.status === 'active' || change.status === 'deleted';
}
