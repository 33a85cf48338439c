import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { refusalOf, type ServerUnderTest } from './servers';

const CHICKEN = { name: 'Chicken', quantity: 500, unit: 'g', pricePaidEur: 6 } as const;
const [MORNING, LATER] = ['2027-04-06T08:00:00.000Z', '2027-04-06T09:00:00.000Z'];

export function fridgeContract({ signIn }: ServerUnderTest) {
  async function cookWithChicken() {
    const cook = await signIn();
    return { cook, params: { id: (await cook.addItem({ body: CHICKEN })).id } };
  }

  test('items are filled in from their names, and listed soonest first', async () => {
    const cook = await signIn();
    for (const name of ['Pasta', 'Salmon', 'Milk']) {
      expect((await cook.send('addItem', { body: { name } })).status).toBe(201);
    }
    expect((await cook.listItems()).items).toMatchObject([
      { name: 'Salmon', category: 'fish', expiresOn: '2027-04-08', expirySource: 'estimate' },
      { name: 'Milk', expiresOn: '2027-04-13' },
      { name: 'Pasta', expiresOn: '2027-10-03' },
    ]);
  });

  test('a bad amount is refused with its field, and an unknown item is not found', async () => {
    const { cook, params } = await cookWithChicken();
    await expect(cook.changeItem({ params, body: { quantity: -1 } })).rejects.toMatchObject({
      code: 'invalid',
      message: 'quantity: Use an amount above zero.',
    });
    expect(await refusalOf(cook.getItem({ params: { id: 'milk' } }))).toBe('not-found');
    expect(await refusalOf((await signIn()).getItem({ params }))).toBe('not-found');
  });

  test('a repeated add neither doubles an item nor revives it', async () => {
    const { cook, params } = await cookWithChicken();
    await cook.changeItem({ params, body: { status: 'eaten' } });
    expect(await cook.addItem({ body: { ...CHICKEN, ...params } })).toMatchObject({ status: 'eaten' });
    const milk = { body: { name: 'Milk' }, key: randomUUID() };
    const first = await cook.addItem(milk);
    expect(await cook.addItem(milk)).toEqual(first);
    expect(await cook.listItems()).toEqual({ items: [first] });
  });

  test('the first phone to take an item out decides its fate, and only its Undo counts', async () => {
    const { cook, params } = await cookWithChicken();
    await cook.changeItem({ params, body: { status: 'eaten', statusAt: MORNING } });
    await cook.changeItem({ params, body: { status: 'wasted', statusAt: LATER } });
    await cook.changeItem({ params, body: { status: 'active', statusAt: LATER } });
    await cook.changeItem({ params, body: { quantity: 250 } });
    expect(await cook.getItem({ params })).toMatchObject({ status: 'eaten', weightGrams: 250 });
    await cook.changeItem({ params, body: { status: 'active', statusAt: MORNING } });
    expect((await cook.listItems()).items).toHaveLength(1);
  });

  test('a deleted item takes no edits, but can be deleted again', async () => {
    const { cook, params } = await cookWithChicken();
    await cook.deleteItem({ params });
    expect((await cook.send('deleteItem', { params })).status).toBe(204);
    expect(await refusalOf(cook.changeItem({ params, body: { quantity: 1 } }))).toBe('not-found');
    const body = { id: randomUUID(), grams: 100, status: 'eaten' } as const;
    expect(await refusalOf(cook.takePortion({ params, body }))).toBe('not-found');
  });

  test.each([
    { grams: 100, left: [{ quantity: 400, pricePaidEur: 4.8 }], wastedEur: 1.2 },
    { grams: 500, left: [], wastedEur: 6 },
  ])('$grams g are thrown away once, however often that is sent', async ({ grams, left, wastedEur }) => {
    const { cook, params } = await cookWithChicken();
    const body = { id: randomUUID(), grams, status: 'wasted' } as const;
    await cook.takePortion({ params, body });
    await cook.takePortion({ params, body });
    expect((await cook.listItems()).items).toMatchObject(left);
    expect(await cook.getImpact()).toMatchObject({
      savedKg: 0,
      wastedEur,
      mostWasted: [{ name: 'chicken', kg: grams / 1000, times: 1 }],
    });
  });
}
