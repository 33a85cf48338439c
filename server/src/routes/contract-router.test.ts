import { randomUUID } from 'node:crypto';
import { ROUTES } from '@zestover/core';
import { describe, expect, test } from 'vitest';
import { createClient } from '../../../test/server/client';
import { plainPhoto, recipeWith, tally, times, TODAY, useServer } from '../../../test/server/harness';
import { fixedReceiptReader, liveIn } from '../../../test/server/lived-in-account';

const server = await useServer({ parts: { receiptReader: fixedReceiptReader } });
const routesWhere = (matches) => Object.keys(ROUTES).filter((name) => matches(ROUTES[name]));

test('every route that is not open needs a real session', async () => {
  const closed = routesWhere((route) => !route.open);
  for (const stranger of [server.visitor(), createClient(server.url, { Authorization: 'Bearer guess' })]) {
    const params = { id: randomUUID(), code: 'code', date: TODAY };
    expect(await tally(closed.map((name) => stranger[name]({ params })))).toEqual({
      'signed-out': closed.length,
    });
  }
});

test("one user cannot read, change or even detect another's rows, on any route, with their ids", async () => {
  const [sam, snoop] = await Promise.all(times(2, () => server.signIn({ subscribed: true })));
  const { item, recipe, receipt, dishScan, row, meal } = await liveIn(sam);
  const before = await sam.exportUser();
  const edit = {
    name: 'Mine',
    favourite: true,
    grams: 1,
    status: 'eaten',
    components: [{ name: 'rice', grams: 1 }],
  };
  async function answerTo(name, id) {
    const body = ROUTES[name].body && { ...edit, id: randomUUID() };
    const response = await snoop.send(name, { params: { id }, body });
    return `${response.status} ${await response.text()}`;
  }

  for (const name of routesWhere((route) => route.path.includes(':id'))) {
    const toUnknownId = await answerTo(name, randomUUID());
    expect(toUnknownId, name).toMatch(ROUTES[name].method === 'delete' ? /^204/ : /^404/);
    for (const { id } of [item, recipe, receipt, dishScan, row])
      expect(await answerTo(name, id)).toBe(toUnknownId);
  }

  const own = await snoop.addRecipe({ body: { ...recipeWith([], 'Mine'), id: recipe.id } });
  const body = { id: meal.id, uses: [{ fridgeItemId: item.id, grams: 100 }] };
  expect(own.title).toBe('Mine');
  expect((await snoop.cookRecipe({ params: own, body })).savedGrams).toBe(0);
  expect((await snoop.unpackShopping({ body: { ids: [row.id] } })).items).toEqual([]);
  expect((await snoop.addItem({ body: { id: item.id, name: 'Mine' } })).name).toBe('Mine');
  expect((await snoop.addShoppingItem({ body: { id: row.id, name: 'Mine' } })).name).toBe('Mine');
  expect(await sam.exportUser()).toEqual(before);
});

describe('with an Idempotency-Key', () => {
  test('every POST that is repeated gives its first success and changes nothing', async () => {
    const [sam, friend] = await Promise.all(times(2, () => server.signIn({ subscribed: true })));
    const { item, recipe, receipt, row } = await liveIn(sam);
    const photo = await plainPhoto();
    const posts = {
      addItem: { body: { name: 'milk' } },
      takePortion: { params: item, body: { id: randomUUID(), grams: 10, status: 'eaten' } },
      scanFridge: { photo },
      scanReceipt: { photo },
      confirmReceipt: { params: receipt },
      scanDish: { photo },
      suggestRecipes: { body: { ingredients: [{ name: 'eggs' }] } },
      addRecipe: { body: recipeWith([]) },
      cookRecipe: { params: recipe },
      illustrateRecipe: { params: await sam.addRecipe({ body: recipeWith([]) }) },
      shareRecipe: { params: recipe },
      adoptRecipe: {
        params: await friend.shareRecipe({ params: await friend.addRecipe({ body: recipeWith([]) }) }),
      },
      planWeek: { body: { startAgain: true } },
      redoDay: { params: { date: TODAY } },
      addShoppingItem: { body: { name: 'milk' } },
      unpackShopping: { body: { ids: [row.id] } },
    };
    const signedInPosts = routesWhere((route) => route.method === 'post' && !route.open);
    expect(signedInPosts.filter((name) => !(name in posts))).toEqual(['signOut', 'linkToExport']);

    for (const [name, request] of Object.entries(posts)) {
      const first = await sam[name]({ ...request, key: 'one key' });
      const records = await sam.exportUser();
      expect(await sam[name]({ ...request, key: 'one key' }), name).toEqual(first);
      expect(await sam.exportUser(), name).toEqual(records);
    }
  });

  test('repeats that race through two servers add one item, and the key is the user’s own', async () => {
    const [sam, neighbour] = [await server.signIn(), await server.signIn()];
    const phones = [sam, sam.on(await server.startTwin())];
    const added = await Promise.all(
      times(10, (index) => phones[index % 2].addItem({ body: { name: 'milk' }, key: 'k' })),
    );
    expect(new Set(added.map(({ id }) => id)).size).toBe(1);
    expect((await sam.listItems()).items).toHaveLength(1);
    expect((await neighbour.addItem({ body: { name: 'ham' }, key: 'k' })).name).toBe('ham');
  });

  test('a refusal is not remembered', async () => {
    const sam = await server.signIn();
    await expect(sam.planWeek({ key: 'k' })).rejects.toMatchObject({ code: 'paid-only' });
    await server.billingFor(sam.id).purchase('yearly');
    expect((await sam.planWeek({ key: 'k' })).days).toHaveLength(7);
  });
});

test.each([
  ['/fridge-items', '{"name": "milk", "quantity": -1}', 400, 'quantity: Use an amount above zero.'],
  ['/fridge-items', '{"name": "milk", "expiresOn": "2027-02-30"}', 400, 'expiresOn: Use a real date'],
  ['/fridge-items', '{"name": "mi\\u0000lk"}', 400, 'cannot be stored'],
  ['/fridge-items', '{"name": "mi', 400, 'not a JSON object'],
  ['/fridge-items', JSON.stringify({ name: 'm'.repeat(300_000) }), 413, '256 KB'],
  ['/fridge-items/milk', undefined, 404, 'nothing at this address'],
  ['/fridge-items/%E0', undefined, 404, 'no longer there'],
  ['/larder', undefined, 404, 'nothing at this address'],
])('a bad request to %s names its cause (%#)', async (path, body, status, cause) => {
  const headers = { Authorization: `Bearer ${(await server.signIn()).token}` };
  const response = await fetch(server.url + path, { method: body ? 'POST' : 'GET', headers, body });
  expect([response.status, (await response.json()).message]).toEqual([
    status,
    expect.stringContaining(cause),
  ]);
});

test('/openapi.json describes every route', async () => {
  const { paths, components } = await (await fetch(`${server.url}/openapi.json`)).json();
  const operations = Object.values(paths).flatMap((path) =>
    Object.values(path).map((route) => route.operationId),
  );
  expect(operations.sort()).toEqual(Object.keys(ROUTES).sort());
  expect(components.schemas.FridgeItem.required).toContain('expiresOn');
});
