import { addDays, completeItem, type Receipt } from '@zestover/core';
import type { EditName } from '../../app/src/api';
import type { Removal } from '../../app/src/api/fridge';
import type { Act, Ledger, Purchase } from './ledger';
import { TODAY, type Phone } from './phone';

/** No history is long enough to use up a sack. */
export const SACK_GRAMS = 50_000;
const ALLERGIES = ['peanut', 'egg', 'ginger'];

export interface Hand {
  phone: Phone;
  ledger: Ledger;
  choose<Choice>(choices: readonly Choice[] | undefined): Choice | undefined;
  newName(): string;
  newId(): string;
  receipts: Receipt[];
  undoable: { removal: Removal; noted: Purchase['removals'][number] }[];
  /** Notes the edit just made, as being about this record. */
  did(subject: string): Act;
  /** Notes that the edit just made set a field. */
  set(subject: string, field: string, value: unknown): void;
}

/** For each kind of edit, a cook makes one on what their phone shows, if there is anything to make it on. */
export const TAPS: Record<EditName, (hand: Hand) => void> = {
  addItem({ phone, ledger, choose, newName, did }) {
    const quantity = choose([SACK_GRAMS, 150]);
    const item = phone.add({ name: newName(), quantity, unit: 'g', pricePaidEur: choose([0, 0.99, 77.77]) });
    ledger.bought(item);
    did(item.id);
  },

  changeItem({ phone, ledger, choose, set }) {
    const item = choose(phone.view('fridge'));
    if (!item) return;
    const days = choose([1, 2, 3, 4, 5])!;
    const change = choose([
      { expiresOn: addDays(TODAY, days) },
      { opened: !item.opened },
      { quantity: 100 * days },
    ])!;
    phone.edit('changeItem', { item, change });
    set(item.id, ...Object.entries(change)[0]!);
    if (change.quantity) ledger.purchases.get(item.id)!.isReweighed = true;
  },

  removeItem({ phone, ledger, choose, undoable, did }) {
    const item = choose(phone.view('fridge'));
    if (!item) return;
    const removal = phone.remove(item, choose(['eaten', 'wasted', 'deleted'] as const)!);
    const noted = { ...did(item.id), status: removal.status, isUndone: false };
    ledger.purchases.get(item.id)!.removals.push(noted);
    undoable.splice(0, Infinity, { removal, noted });
  },

  undoRemoval(hand) {
    if (hand.undoable.length === 0) TAPS.removeItem(hand);
    const last = hand.undoable.pop();
    if (!last) return;
    hand.phone.edit('undoRemoval', last.removal);
    hand.did(last.removal.item.id);
    last.noted.isUndone = true;
  },

  takePortion({ phone, ledger, choose, newId, did }) {
    const item = choose(phone.view('fridge'));
    if (!item) return;
    const [grams, status] = [choose([33, 100])!, choose(['eaten', 'wasted'] as const)!];
    phone.edit('takePortion', {
      item,
      portion: { id: newId(), grams, status, statusAt: new Date().toISOString() },
    });
    ledger.purchases.get(item.id)!.takings.push({ ...did(item.id), grams });
  },

  cookRecipe({ phone, ledger, choose, did }) {
    const [recipe, item, grams] = [
      choose(phone.view('recipes')),
      choose(phone.view('fridge')),
      choose([70, 125])!,
    ];
    if (!recipe || !item) return;
    const { id } = phone.cook(recipe, item, grams);
    const act = did(recipe.id);
    ledger.meals.push({ ...act, id });
    ledger.purchases.get(item.id)!.takings.push({ ...act, grams });
  },

  confirmReceipt({ phone, ledger, receipts, newName, did }) {
    const receipt = receipts.pop();
    if (!receipt) return;
    const lines = receipt.lines.slice(-3).map((line) => ({ ...line, name: newName() }));
    phone.edit('confirmReceipt', { id: receipt.id, purchasedOn: TODAY, lines });
    did(receipt.id);
    for (const line of lines) {
      if (line.included) ledger.bought(completeItem({ ...line, pricePaidEur: line.priceEur }, TODAY));
    }
  },

  markFavourite({ phone, choose, set }) {
    const recipe = choose(phone.view('recipes'));
    if (!recipe) return;
    phone.edit('markFavourite', { recipe, favourite: !recipe.favourite });
    set(recipe.id, 'favourite', !recipe.favourite);
  },

  addToList({ phone, ledger, newName, did }) {
    const { id } = phone.addToList(newName());
    ledger.listRows.add(id);
    did(id);
  },

  tickOnList({ phone, choose, set }) {
    const row = choose(phone.view('shopping'));
    if (!row) return;
    phone.edit('tickOnList', { row, bought: !row.bought });
    set(row.id, 'bought', !row.bought);
  },

  deleteFromList({ phone, ledger, choose, did }) {
    const row = choose(phone.view('shopping'));
    if (!row) return;
    phone.edit('deleteFromList', { row });
    ledger.deleted.add(row.id);
    did(row.id);
  },

  unpackShopping({ phone, ledger, did }) {
    const bought = phone.view('shopping')?.filter((row) => row.bought);
    if (!bought?.length) return;
    phone.edit('unpackShopping', { bought, addedOn: TODAY });
    for (const row of bought) ledger.bought(completeItem(row, TODAY));
    did('list');
  },

  changeUser({ phone, choose, set }) {
    const allergy = choose(ALLERGIES)!;
    const hasIt = phone.view('user')!.preferences.allergies.includes(allergy);
    phone.edit('changeUser', { [hasIt ? 'removeTerms' : 'addTerms']: { allergies: [allergy] } });
    set('allergies', allergy, hasIt ? undefined : true);
  },

  correctDishScan({ phone, choose, set }) {
    const scan = choose(phone.view('dishScans'));
    if (!scan) return;
    const components = [{ name: 'rice', grams: choose([100, 200, 300])! }];
    phone.edit('correctDishScan', { ...scan, components });
    set(scan.id, 'components', components);
  },

  deleteDishScan({ phone, ledger, choose, did }) {
    const scan = choose(phone.view('dishScans'));
    if (!scan) return;
    phone.edit('deleteDishScan', scan);
    ledger.deleted.add(scan.id);
    did(scan.id);
  },
};
