import { randomUUID } from 'node:crypto';
import { APP_TIMEOUT_MS, preferenceChange } from '@zestover/core';
import { expect, test } from 'vitest';
import { PHOTO, samsKitchen } from './kitchen';
import { useStillClock, wait } from './phone';

useStillClock();
const A_MINUTE = 60_000;

test('when the server never answers, the list shows and ticks wait, then sync by themselves', async () => {
  const { server, onServer, phone } = await samsKitchen();
  const row = phone.addToList('Lemons');
  await wait();
  server.fail('no-answer');
  await phone.restart();
  phone.edit('tickOnList', { row, bought: true });
  await wait(5 * A_MINUTE);
  expect(phone.view('shopping')).toEqual([{ ...row, bought: true }]);
  expect(phone.queue().waiting).toHaveLength(1);

  server.recover();
  await wait(APP_TIMEOUT_MS + A_MINUTE);
  expect((await onServer('listShopping', {})).items).toEqual([{ ...row, bought: true }]);
});

test('an item added, edited and eaten offline arrives after a restart as one eaten item', async () => {
  const { server, phone, home, chicken } = await samsKitchen();
  server.fail('unreachable');
  const item = phone.add({ name: 'Yoghurt' });
  phone.edit('changeItem', { item, change: { expiresOn: '2027-04-20' } });
  phone.remove(item, 'eaten');
  await wait();
  await phone.restart();
  expect(phone.fridge()).toEqual(['Chicken']);

  server.recover();
  await phone.catchUp();
  expect([...home.items.values()]).toMatchObject([
    chicken,
    { id: item.id, status: 'eaten', expiresOn: '2027-04-20' },
  ]);
});

test('"Add ticked" and Cooked are done once when their replies are lost, even a week later', async () => {
  const { server, phone, home, chicken, recipe } = await samsKitchen();
  const receipt = await phone.account().api('scanReceipt', { photo: PHOTO });
  for (const act of [() => phone.edit('confirmReceipt', receipt), () => phone.cook(recipe, chicken, 100)]) {
    server.fail('lost-reply');
    act();
    const shown = [phone.view('fridge'), phone.view('impact')];
    await wait(A_MINUTE);
    await phone.restart();
    expect([phone.view('fridge'), phone.view('impact')]).toEqual(shown);

    // By then the server has forgotten its first replies.
    home.replies.clear();
    server.recover();
    await phone.catchUp();
    expect([phone.view('fridge'), phone.view('impact')]).toEqual(shown);
  }
  expect(phone.view('fridge')).toHaveLength(5);
  expect(phone.view('impact')).toMatchObject({ meals: 1, savedEur: 1.2 });
  expect(home.items.get(chicken.id)).toMatchObject({ quantity: 400 });
});

test('an edit of an item that another phone deleted is set aside with a notice, and the rest sync', async () => {
  const { server, onServer, phone, chicken } = await samsKitchen();
  server.fail('unreachable');
  phone.edit('changeItem', { item: chicken, change: { quantity: 300 } });
  phone.add({ name: 'Milk' });
  await onServer('deleteItem', { params: { id: chicken.id } });
  server.recover();
  await wait(A_MINUTE);
  await phone.restart();
  expect(phone.queue()).toMatchObject({
    waiting: [],
    setAside: [{ about: 'Chicken', message: 'This item is no longer there.' }],
  });
  expect(phone.fridge()).toEqual(['Milk']);
});

test('one phone changes the date and another the quantity, and both end with both', async () => {
  const { server, phone, newPhone, chicken } = await samsKitchen();
  const other = await newPhone();
  server.fail('unreachable');
  phone.edit('changeItem', { item: chicken, change: { expiresOn: '2027-04-11' } });
  other.edit('changeItem', { item: chicken, change: { quantity: 300 } });
  await wait();
  server.recover();
  for (const each of [phone, other, phone]) await each.catchUp();
  expect(phone.view('fridge')).toMatchObject([{ expiresOn: '2027-04-11', quantity: 300 }]);
  expect(other.view('fridge')).toEqual(phone.view('fridge'));
});

test.each(['before', 'after'])('Undo brings an item back %s its removal has synced', async (when) => {
  const { server, phone, chicken } = await samsKitchen();
  if (when === 'before') server.fail('unreachable');
  const removal = phone.remove(chicken, 'wasted');
  await wait();
  expect(phone.view('impact')).toMatchObject({ wastedEur: 6 });

  const asItWas = [[chicken], { wastedEur: 0, mostWasted: [] }];
  phone.edit('undoRemoval', removal);
  expect([phone.view('fridge'), phone.view('impact')]).toMatchObject(asItWas);
  server.recover();
  await wait(A_MINUTE);
  expect([phone.view('fridge'), phone.view('impact')]).toMatchObject(asItWas);
  expect(phone.queue()).toEqual({ waiting: [], setAside: [] });
});

test('a late Undo does not bring back what another phone has cooked', async () => {
  const { phone, newPhone, chicken, recipe } = await samsKitchen();
  (await newPhone()).cook(recipe, chicken, 500);
  await wait(1000);
  phone.edit('undoRemoval', phone.remove(chicken, 'wasted'));
  await wait();
  expect(phone.fridge()).toEqual([]);
  expect(phone.view('impact')).toMatchObject({ savedEur: 6, wastedEur: 0 });
});

test('a phone with old preferences does not erase an allergy added on another', async () => {
  const { onServer, phone } = await samsKitchen();
  const { preferences } = phone.view('user');
  await onServer('changeUser', { body: { addTerms: { allergies: ['peanut'] } } });
  phone.edit('changeUser', preferenceChange(preferences, { ...preferences, allergies: ['egg'] }));
  await wait();
  expect(phone.view('user').preferences.allergies).toEqual(['peanut', 'egg']);
});

test('recipes cannot be asked for while a new allergy is still waiting', async () => {
  const { server, phone } = await samsKitchen();
  server.fail('internal', { route: 'changeUser' });
  phone.edit('changeUser', { addTerms: { allergies: ['peanut'] } });
  await expect(phone.account().sendEdits()).rejects.toMatchObject({ code: 'internal' });
});

test.each([
  ['a Wi-Fi sign-in page', { status: 200, type: 'text/html', body: '<h1>Accept our terms</h1>' }],
  ['a portal that answers in JSON', { status: 200, type: 'application/json', body: '{"status":"login"}' }],
  ['an empty page', { status: 200, type: 'text/html', body: '' }],
  ["a proxy's 404", { status: 404, type: 'text/html', body: 'Not found' }],
  ["a proxy's 502", { status: 502, type: 'text/html', body: 'Bad gateway' }],
  ['a server error', 'internal'],
  ['a rate limit', 'rate-limited'],
])('%s neither takes an edit nor replaces the cache', async (_, failure) => {
  const { server, phone, home, chicken } = await samsKitchen();
  const user = phone.view('user');
  server.fail(failure);
  const portion = { id: randomUUID(), grams: 100, status: 'eaten', statusAt: new Date().toISOString() };
  phone.edit('takePortion', { item: chicken, portion });
  await phone.catchUp();
  expect(phone.queue()).toMatchObject({ waiting: [{ name: 'takePortion' }], setAside: [] });

  server.recover();
  server.fail(failure, { route: 'addItem' });
  server.fail(failure, { route: 'getUser' });
  phone.add({ name: 'Milk' });
  await phone.catchUp();
  expect(phone.queue()).toMatchObject({ waiting: [{ name: 'addItem' }], setAside: [] });
  expect(phone.view('user')).toEqual(user);

  server.recover();
  await phone.catchUp();
  expect([...home.items.values()]).toMatchObject([{ quantity: 400 }, { quantity: 100 }, { name: 'Milk' }]);
});
