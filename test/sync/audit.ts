import { deepStrictEqual, ok, strictEqual } from 'node:assert';
import { isDeepStrictEqual } from 'node:util';
import type { Household } from '../memory-server/records';
import type { Ledger, Purchase } from './ledger';
import type { Phone } from './phone';
import { SACK_GRAMS } from './taps';

// These checks use sums and the ledger alone, and none of the rules that they are checking.

const sum = (numbers: number[]) => numbers.reduce((total, number) => total + number, 0);
const cents = (eur: number | null) => Math.round((eur ?? 0) * 100);
const gramsTaken = (takings: Purchase['takings']) => sum(takings.map(({ grams }) => grams));
const isPlainSack = ({ item, removals, isReweighed }: Purchase) =>
  item.weightGrams === SACK_GRAMS && removals.length === 0 && !isReweighed;

/** At any moment, a phone shows all that its own cook did, and no more than both cooks did. */
export function auditScreen(phone: Phone, by: number, { meals, purchases }: Ledger): void {
  const isOwn = (act: { by: number }) => act.by === by;
  const shownMeals = phone.view('impact')!.meals;
  ok(shownMeals >= meals.filter(isOwn).length, 'A meal is missing from the screen');
  ok(shownMeals <= meals.length, 'A meal shows twice');

  const fridge = phone.view('fridge')!;
  strictEqual(new Set(fridge.map(({ name }) => name)).size, fridge.length, 'An item shows twice');
  for (const { id, weightGrams } of fridge) {
    const purchase = purchases.get(id)!;
    if (!isPlainSack(purchase)) continue;
    ok(
      SACK_GRAMS - weightGrams >= gramsTaken(purchase.takings.filter(isOwn)),
      'A portion is back on the screen',
    );
    ok(SACK_GRAMS - weightGrams <= gramsTaken(purchase.takings), 'A portion shows as taken twice');
  }
}

function auditFate({ item, takings, removals, isReweighed }: Purchase, status: string): void {
  const mayBeUsedUp = takings.length > 0 && (isReweighed || gramsTaken(takings) > 0.9 * item.weightGrams);
  const standing = removals.filter(({ isUndone }) => !isUndone);
  if (status !== 'active') {
    ok(
      mayBeUsedUp || standing.some((removal) => removal.status === status),
      'An item left that nobody took out',
    );
  } else {
    // A removal that came second changes nothing, so the Undo of the first brings the item back.
    const undone = removals.filter(({ isUndone }) => isUndone);
    ok(
      standing.every(({ by }) => undone.some((other) => other.by !== by)),
      'A removal was lost',
    );
  }
}

function auditFridge(home: Household, { purchases, deleted }: Ledger): void {
  const rows = [...home.items.values()];
  let accountedFor = 0;
  for (const [id, purchase] of purchases) {
    const { item, takings, isReweighed } = purchase;
    const stored = home.items.get(id);
    if (!stored && deleted.has(id)) continue;
    ok(stored, 'An added item is missing');
    auditFate(purchase, stored.status);

    const parts = rows.filter(({ name }) => name === item.name);
    accountedFor += parts.length;
    ok(parts.length <= takings.length + 1, 'A portion was taken twice');
    strictEqual(
      sum(parts.map((part) => cents(part.pricePaidEur))),
      cents(item.pricePaidEur),
      'Cents do not add up',
    );
    if (!isReweighed)
      strictEqual(sum(parts.map((part) => part.weightGrams)), item.weightGrams, 'Grams do not add up');
    if (isPlainSack(purchase))
      strictEqual(stored.weightGrams, SACK_GRAMS - gramsTaken(takings), 'A portion was lost');
  }
  strictEqual(rows.length, accountedFor, 'There is an item that nobody added');
}

function auditMeals(home: Household, { meals, purchases }: Ledger): void {
  const logs = [...home.meals.values()].map(({ log }) => log);
  const idsOf = (rows: { id: string }[]) => rows.map(({ id }) => id).sort();
  deepStrictEqual(idsOf(logs), idsOf(meals), 'The meals are not logged once each');
  for (const { id, savedGrams } of logs) {
    const eaten = [...home.items.values()].filter(({ cookLogId }) => cookLogId === id);
    if (eaten.some((part) => purchases.get(part.id)?.isReweighed)) continue;
    strictEqual(
      savedGrams,
      sum(eaten.map((part) => part.weightGrams)),
      'A meal saved other grams than it used',
    );
  }
}

export function auditServer(home: Household, ledger: Ledger, setAsideIds: string[]): void {
  const { purchases, listRows, deleted, fields, subjects } = ledger;
  auditFridge(home, ledger);
  auditMeals(home, ledger);

  const listed = [...home.shopping].filter(([, row]) => row.status === 'listed').map(([id]) => id);
  const stillWanted = [...listRows].filter((id) => !deleted.has(id) && !purchases.has(id));
  deepStrictEqual(listed.sort(), stillWanted.sort(), 'The list has lost or gained a row');
  ok(![...deleted].some((id) => home.dishScans.has(id)), 'A deleted dish scan is still there');

  const hasLeft = (id: string) =>
    deleted.has(id) ||
    (listRows.has(id) && purchases.has(id)) ||
    (purchases.has(id) &&
      (purchases.get(id)!.removals.length > 0 || home.items.get(id)!.status !== 'active'));
  const refused = setAsideIds.map((editId) => subjects.get(editId)!);
  ok(refused.every(hasLeft), 'An edit was set aside although its record never left');

  const allergies = Object.fromEntries(home.user.preferences.allergies.map((allergy) => [allergy, true]));
  for (const [key, candidates] of fields) {
    const [id, field] = key.split('/') as [string, string];
    const record =
      field === 'bought' ? home.shopping.get(id)?.item : (home.items.get(id) ?? home.recipes.get(id));
    const stored = (id === 'allergies' ? allergies : (record ?? home.dishScans.get(id))) as Record<
      string,
      unknown
    >;
    const isChangedByUse = field === 'quantity' && purchases.get(id)!.takings.length > 0;
    if (refused.includes(id) || deleted.has(id) || isChangedByUse) continue;
    ok(
      candidates.some(({ value }) => isDeepStrictEqual(value, stored[field])),
      `The last change of "${field}" was lost`,
    );
  }
}
