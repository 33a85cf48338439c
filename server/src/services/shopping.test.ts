import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { times, TODAY, useServer } from '../../../test/server/harness';

const server = await useServer();

test('rows are filled in from their names, and listed by aisle', async () => {
  const sam = await server.signIn();
  for (const name of ['bin bags', 'Milk', 'poireaux']) await sam.addShoppingItem({ body: { name } });
  expect((await sam.listShopping()).items).toMatchObject([
    { name: 'poireaux', aisle: 'produce' },
    { name: 'Milk', aisle: 'dairy', quantity: 1, unit: 'l' },
    { name: 'bin bags', aisle: 'household' },
  ]);
});

test('a tick on one phone and a new amount on another both hold', async () => {
  const sam = await server.signIn();
  const params = await sam.addShoppingItem({ body: { name: 'eggs' } });
  await Promise.all(
    [{ bought: true }, { quantity: 12 }, {}].map((body) => sam.changeShoppingItem({ params, body })),
  );
  expect(await sam.getShoppingItem({ params })).toMatchObject({ bought: true, quantity: 12 });
});

test('a deleted row takes no tick, and an add that arrives again does not bring it back', async () => {
  const sam = await server.signIn();
  const body = { id: randomUUID(), name: 'eggs' };
  await sam.deleteShoppingItem({ params: await sam.addShoppingItem({ body }) });
  await sam.deleteShoppingItem({ params: await sam.addShoppingItem({ body }) });
  await sam.addShoppingItem({ body });
  expect((await sam.listShopping()).items).toEqual([]);
  await expect(sam.changeShoppingItem({ params: body, body: { bought: true } })).rejects.toMatchObject({
    code: 'not-found',
  });
});

test('bought food moves to the fridge once, and household goods just leave the list', async () => {
  const sam = await server.signIn();
  const [milk, bags, eggs] = await Promise.all(
    ['milk', 'bin bags', 'eggs'].map((name) => sam.addShoppingItem({ body: { name } })),
  );
  await Promise.all(times(3, () => sam.unpackShopping({ body: { ids: [milk.id, bags.id] } })));
  expect((await sam.listItems()).items).toMatchObject([
    { id: milk.id, addedOn: TODAY, expiresOn: '2027-04-13' },
  ]);
  expect((await sam.listShopping()).items).toEqual([eggs]);
});
