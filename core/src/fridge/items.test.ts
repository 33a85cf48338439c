import { expect, test } from 'vitest';
import { changeItem, changeReceipt, completeItem, findFood, tickedItems } from '..';

const TODAY = '2027-04-06';
const NOW = new Date(`${TODAY}T12:00:00Z`);
const added = (name, more = {}) => completeItem({ id: 'a', name, ...more }, TODAY);
const after = (item, ...changes) =>
  changes.reduce((changed, change) => changeItem(changed, change, NOW), item);

test('a name is enough to add an item', () => {
  expect(added('Saumon')).toMatchObject({
    category: 'fish',
    expiresOn: '2027-04-08',
    expirySource: 'estimate',
  });
  expect(added('Zorblax')).toMatchObject({ category: 'other', quantity: 1, unit: 'pcs', pricePaidEur: null });
});

test.each([
  ['Eggs', 6, 'pcs', 6 * findFood('egg').pieceGrams],
  ['Chicken', 500, 'g', 500],
  ['Milk', 2, 'l', 2000],
  ['Milk', 250, 'ml', 250],
])('%s with a bare %i is taken in %s', (name, quantity, unit, weightGrams) => {
  expect(added(name, { quantity })).toMatchObject({ unit, weightGrams });
});

test('a weight that was typed shrinks with the quantity', () => {
  expect(after(added('Apples', { quantity: 4, weightGrams: 900 }), { quantity: 3 }).weightGrams).toBe(675);
});

test('a new category or day of purchase moves an estimate, and never a date set by hand', () => {
  expect(after(added('Milk'), { category: 'fish' }).expiresOn).toBe('2027-04-08');
  expect(after(added('Milk'), { addedOn: '2027-04-01' }).expiresOn).toBe('2027-04-08');
  expect(
    after(added('Milk'), { expiresOn: '2027-05-01' }, { category: 'fish', addedOn: '2027-04-01' }),
  ).toMatchObject({
    expiresOn: '2027-05-01',
    expirySource: 'user',
  });
});

test("an eaten item comes back by its own Undo, and not by a late edit or another phone's", () => {
  const eaten = after(added('Milk'), { status: 'eaten', statusAt: '2027-04-06T10:00:00+02:00' });
  const elsewhere = '2027-04-06T09:00:00Z';
  expect(
    after(eaten, { quantity: 2 }, { status: 'wasted' }, { status: 'active', statusAt: elsewhere }).status,
  ).toBe('eaten');
  expect(after(eaten, { status: 'active', statusAt: '2027-04-06T08:00:00Z' })).toEqual(added('Milk'));
});

test('what was cooked cannot be put back and counted again', () => {
  expect(after({ ...added('Milk'), status: 'eaten', cookLogId: 'meal' }, { status: 'active' }).status).toBe(
    'eaten',
  );
});

test("a receipt's new date moves the estimates of its ticked lines, and leaves dates set by hand", () => {
  const line = { quantity: 1, unit: 'pcs', category: 'fish', priceEur: 4.2, included: true };
  const lines = [
    { ...line, name: 'Cod', estExpiresOn: '2027-04-08' },
    { ...line, name: 'Trout', estExpiresOn: '2027-04-10' },
    { ...line, name: 'Bag', estExpiresOn: '2027-04-08', included: false },
  ];
  expect(
    tickedItems(changeReceipt({ purchasedOn: TODAY, lines }, { purchasedOn: '2027-04-03' })),
  ).toMatchObject([
    {
      name: 'Cod',
      addedOn: '2027-04-03',
      expiresOn: '2027-04-05',
      expirySource: 'receipt',
      pricePaidEur: 4.2,
    },
    { name: 'Trout', expiresOn: '2027-04-10', expirySource: 'user' },
  ]);
});
