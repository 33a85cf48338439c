import { randomUUID } from 'node:crypto';
import type { RouteName } from '@zestover/core';
import { expect, test } from 'vitest';
import { plainPhoto, recipeWith } from '../server/samples';
import type { ServerUnderTest } from './servers';

const rice = (grams: number) => ({ components: [{ name: 'rice', grams }] });
const peanut = { allergies: ['peanut'] };

/** The route that changes a record, the one that makes it, and two changes of one field. */
const CHANGES = [
  ['changeUser', 'getUser', { removeTerms: peanut }, { addTerms: peanut }],
  ['changeUser', 'getUser', { preferences: { servings: 3 } }, { preferences: { servings: 4 } }],
  ['changeItem', 'addItem', { name: 'Sauce' }, { name: 'Satay sauce' }],
  ['changeItem', 'addItem', { status: 'wasted' }, { status: 'active' }],
  ['changeItem', 'addItem', { opened: false }, { opened: true }],
  ['changeShoppingItem', 'addShoppingItem', { bought: true }, { bought: false }],
  ['changeRecipe', 'addRecipe', { favourite: false }, { favourite: true }],
  ['changeDishScan', 'scanDish', rice(100), rice(200)],
  ['changeReceipt', 'scanReceipt', { purchasedOn: '2027-04-01' }, { purchasedOn: '2027-04-02' }],
] as const;

export function lateChangeContract({ signIn }: ServerUnderTest) {
  test.each(CHANGES)(
    '%s after %s: a late copy of %j does not undo %j',
    async (change, make, first, later) => {
      const cook = await signIn();
      const call = (name: string, request: object) => cook[name as RouteName](request);
      const params = await call(make, {
        ...(make.startsWith('add') && { body: { name: 'Ham', ...recipeWith([]) } }),
        ...(make.startsWith('scan') && { photo: await plainPhoto() }),
      });
      const delayed = { params, body: first, key: randomUUID() };
      await call(change, delayed);
      const latest = await call(change, { params, body: later, key: randomUUID() });
      expect(await call(change, delayed)).toEqual(latest);
      expect(await call(change.replace('change', 'get'), { params })).toEqual(latest);
    },
  );

  test('another change under the same key is no repeat', async () => {
    const cook = await signIn();
    const params = await cook.addItem({ body: { name: 'Ham' } });
    await cook.changeItem({ params, body: { quantity: 3 }, key: 'k' });
    expect(await cook.changeItem({ params, body: { quantity: 4 }, key: 'k' })).toMatchObject({ quantity: 4 });
  });
}
