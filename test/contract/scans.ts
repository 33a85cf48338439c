import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { plainPhoto } from '../server/samples';
import { refusalOf, type ServerUnderTest } from './servers';

const photo = await plainPhoto();

export function scanContract({ signIn }: ServerUnderTest) {
  test('a free cook gets two fridge scans a day, and a repeat costs none', async () => {
    const cook = await signIn();
    const scan = { photo, key: randomUUID() };
    expect(await cook.scanFridge(scan)).toEqual(await cook.scanFridge(scan));
    expect(await refusalOf(cook.scanFridge())).toBe('invalid');
    expect(await cook.getUsage()).toMatchObject({ fridgeScansLeft: 1, resetsAt: '2027-04-07T00:00:00.000Z' });
    await cook.scanFridge({ photo });
    expect(await refusalOf(cook.scanFridge({ photo }))).toBe('quota-used');
  });

  test('a subscriber gets five fridge scans and any number of dish scans', async () => {
    const cook = await signIn({ subscribed: true });
    expect(await cook.getUsage()).toMatchObject({ fridgeScansLeft: 5, dishScansLeft: null });
  });

  test("a receipt's ticked lines go into the fridge once", async () => {
    const cook = await signIn();
    const params = { id: (await cook.scanReceipt({ photo })).id };
    const { lines } = await cook.changeReceipt({ params, body: { purchasedOn: '2027-04-05' } });
    const body = { lines: lines.map((line) => (line.name === 'milk' ? { ...line, included: false } : line)) };
    const added = await cook.confirmReceipt({ params, body });
    expect(await cook.confirmReceipt({ params, body: { lines } })).toEqual(added);
    expect((await cook.listItems()).items).toMatchObject([
      { name: 'chicken breast', expiresOn: '2027-04-08', expirySource: 'receipt', pricePaidEur: 6 },
      { name: 'tomato' },
      { name: 'pasta' },
    ]);
    expect(await cook.getReceipt({ params })).toMatchObject({ ...body, confirmedAt: expect.any(String) });
    expect(await cook.scanReceipt({ photo })).toMatchObject({ addedBefore: true });
  });

  test('a photo is served only to its owner, and goes with its receipt', async () => {
    const cook = await signIn();
    const params = { id: (await cook.scanReceipt({ photo })).id };
    await cook.getPhoto({ params });
    expect((await cook.send('getPhoto', { params })).headers.get('content-type')).toBe('image/jpeg');
    expect(await refusalOf((await signIn()).getPhoto({ params }))).toBe('not-found');
    await cook.deleteReceipt({ params });
    expect(await refusalOf(cook.getPhoto({ params }))).toBe('not-found');
    expect(await cook.listReceipts()).toEqual({ items: [], next: null });
  });

  test('dish scans are listed newest first, a page at a time', async () => {
    const cook = await signIn();
    const [older, newer] = [await cook.scanDish({ photo }), await cook.scanDish({ photo })];
    expect(await refusalOf(cook.scanDish({ photo }))).toBe('quota-used');
    const { items, next } = await cook.listDishScans({ query: { limit: 1 } });
    expect(items).toEqual([newer]);
    expect(await cook.listDishScans({ query: { limit: 1, after: next! } })).toEqual({
      items: [older],
      next: null,
    });
  });

  test('a dish is scored again when its portions are corrected, and can be deleted twice', async () => {
    const cook = await signIn();
    const { id, kcal, components } = await cook.scanDish({ photo });
    const params = { id };
    const doubled = components.map((food) => ({ ...food, grams: food.grams * 2 }));
    await cook.changeDishScan({ params, body: { components: doubled } });
    expect((await cook.getDishScan({ params })).kcal / kcal).toBeCloseTo(2, 1);
    await cook.deleteDishScan({ params });
    await cook.deleteDishScan({ params });
    expect(await refusalOf(cook.changeDishScan({ params, body: { components } }))).toBe('not-found');
  });
}
