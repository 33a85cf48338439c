import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';
import { tally, times, TODAY, useServer } from '../../../test/server/harness';

const server = await useServer();

test('a name is enough, and the fridge lists the soonest first', async () => {
  const sam = await server.signIn();
  for (const name of ['pasta', 'Milk', 'saumon']) await sam.addItem({ body: { name } });
  expect((await sam.listItems()).items).toMatchObject([
    { name: 'saumon', category: 'fish', addedOn: TODAY, expiresOn: '2027-04-08', expirySource: 'estimate' },
    { name: 'Milk', category: 'dairy', weightGrams: 1000, expiresOn: '2027-04-13' },
    { name: 'pasta', category: 'dry-goods', expiresOn: '2027-10-03' },
  ]);
});

test.each([
  ['Europe/Paris', 'America/Los_Angeles'],
  ['America/Martinique', 'Asia/Tokyo'],
  ['Pacific/Auckland', 'Pacific/Honolulu'],
])('19 July stays 19 July with the phone in %s and the server in %s', async (timeZone, serverZone) => {
  vi.stubEnv('TZ', serverZone);
  onTestFinished(() => void vi.unstubAllEnvs());
  const sam = await server.signIn({ timeZone });
  let item = await sam.addItem({ body: { name: 'ham', expiresOn: '2027-07-19' } });
  for (let save = 1; save <= 5; save++) {
    await sam.changeItem({ params: item, body: { ...item, quantity: save } });
    item = await sam.getItem({ params: item });
    expect(item.expiresOn).toBe('2027-07-19');
  }
  expect((await sam.exportUser()).fridgeItems).toMatchObject([{ expiresOn: '2027-07-19' }]);
});

test("today is the user's own day", async () => {
  const sam = await server.signIn({ timeZone: 'Pacific/Auckland' });
  expect((await sam.addItem({ body: { name: 'milk' } })).addedOn).toBe('2027-04-07');
});

test('marked-down meat can be dated today or yesterday', async () => {
  const sam = await server.signIn();
  const item = await sam.addItem({ body: { name: 'steak', expiresOn: TODAY } });
  expect(item).toMatchObject({ expiresOn: TODAY, expirySource: 'user' });
  await sam.changeItem({ params: item, body: { expiresOn: '2027-04-05' } });
  expect((await sam.listItems()).items).toMatchObject([{ expiresOn: '2027-04-05' }]);
});

test('an add that arrives again neither overwrites nor revives the item', async () => {
  const sam = await server.signIn();
  const body = { id: randomUUID(), name: 'milk' };
  expect(await tally(times(5, () => sam.addItem({ body })))).toEqual({ ok: 5 });
  await sam.changeItem({ params: body, body: { name: 'oat milk', status: 'eaten' } });
  expect(await sam.addItem({ body })).toMatchObject({ name: 'oat milk', status: 'eaten' });
  expect((await sam.listItems()).items).toEqual([]);
});

test('edits of different fields, made at once through two servers, all hold', async () => {
  const sam = await server.signIn();
  const phones = [sam, sam.on(await server.startTwin())];
  const edits = [{ expiresOn: '2027-05-01' }, { quantity: 250 }, { opened: true }, { pricePaidEur: 2.5 }];
  for (let round = 0; round < 10; round++) {
    const params = await sam.addItem({ body: { name: 'cheddar', quantity: 500, unit: 'g' } });
    await Promise.all(edits.map((body, index) => phones[index % 2].changeItem({ params, body })));
    expect(await sam.getItem({ params })).toMatchObject(Object.assign({ weightGrams: 250 }, ...edits));
  }
});

test('tries of one change that race with the next change never undo it', async () => {
  const sam = await server.signIn();
  const params = await sam.addItem({ body: { name: 'eggs' } });
  for (let round = 0; round < 10; round++) {
    const tries = times(8, () => sam.changeItem({ params, body: { quantity: 1 }, key: `first ${round}` }));
    await Promise.race(tries);
    await Promise.all([sam.changeItem({ params, body: { quantity: 2 }, key: `next ${round}` }), ...tries]);
    expect((await sam.getItem({ params })).quantity).toBe(2);
  }
});

test('a deleted item takes no edit, can be deleted again, and comes back with Undo', async () => {
  const sam = await server.signIn();
  const params = await sam.addItem({ body: { name: 'milk' } });
  await sam.deleteItem({ params });
  await sam.deleteItem({ params });
  await expect(sam.changeItem({ params, body: { quantity: 2 } })).rejects.toMatchObject({
    code: 'not-found',
  });
  expect(await sam.changeItem({ params, body: { status: 'active' } })).toEqual(params);
});

test('a portion is taken once however often it is sent, and shows under waste', async () => {
  const sam = await server.signIn();
  const params = await sam.addItem({ body: { name: 'Spinach', quantity: 400, unit: 'g', pricePaidEur: 2 } });
  const body = { id: randomUUID(), grams: 100, status: 'wasted' } as const;
  await Promise.all(times(4, () => sam.takePortion({ params, body })));

  expect(await sam.getItem({ params })).toMatchObject({ quantity: 300, pricePaidEur: 1.5 });
  expect(await sam.getImpact()).toMatchObject({
    savedKg: 0,
    wastedKg: 0.1,
    wastedEur: 0.5,
    mostWasted: [{ name: 'spinach', kg: 0.1, times: 1 }],
  });
});

test('a portion that took the whole item does not take it again after Undo', async () => {
  const sam = await server.signIn();
  const params = await sam.addItem({ body: { name: 'ham', quantity: 100, unit: 'g' } });
  const body = { id: randomUUID(), grams: 100, status: 'eaten' } as const;
  await sam.takePortion({ params, body });
  const another = sam.takePortion({ params, body: { ...body, id: randomUUID() } });
  await expect(another).rejects.toMatchObject({ code: 'not-found' });

  await sam.changeItem({ params, body: { status: 'active' } });
  await sam.takePortion({ params, body });
  expect((await sam.listItems()).items).toEqual([params]);
});

test('the fridge stops at exactly 5,000 items, and says so', async () => {
  const sam = await server.signIn();
  await sam.addItem({ body: { name: 'egg' } });
  await server.query(
    `INSERT INTO fridge_items SELECT copy.* FROM fridge_items AS item, generate_series(1, 4997) AS n,
       jsonb_populate_record(item, jsonb_build_object('id', md5(n::text))) AS copy WHERE item."userId" = $1`,
    [sam.id],
  );
  const addEgg = () => sam.addItem({ body: { name: 'egg' } });
  expect(await tally(times(6, addEgg))).toEqual({ ok: 2, 'limit-reached': 4 });
  await expect(addEgg()).rejects.toThrow('at most 5,000 items');
});
