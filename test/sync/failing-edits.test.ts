import { expect, test } from 'vitest';
import { samsKitchen } from './kitchen';
import { TODAY, useStillClock, wait } from './phone';

useStillClock();
const AN_HOUR = 3_600_000;

const waiting = (phone) => phone.queue().waiting.map(({ name }) => name);

test('an edit that keeps getting a 500 holds up only those of its own record, and none is dropped', async () => {
  const { server, onServer, phone, home, chicken } = await samsKitchen();
  server.fail('internal', { route: 'addItem' });
  const milk = phone.add({ name: 'Milk' });
  phone.edit('changeItem', { item: milk, change: { name: 'Oat milk' } });
  phone.edit('changeItem', { item: chicken, change: { quantity: 300 } });
  phone.edit('changeUser', { addTerms: { allergies: ['peanut'] } });
  await onServer('addItem', { body: { name: 'Rice' } });
  await wait(AN_HOUR);
  expect(phone.fridge()).toEqual(['Chicken', 'Oat milk', 'Rice']);
  expect([home.items.get(chicken.id).quantity, home.user.preferences.allergies]).toEqual([300, ['peanut']]);
  await phone.restart();
  expect(waiting(phone)).toEqual(['addItem', 'changeItem']);

  server.recover();
  await wait(AN_HOUR);
  expect(phone.queue()).toEqual({ waiting: [], setAside: [] });
  expect(home.items.get(milk.id).name).toBe('Oat milk');
});

test('order holds along a chain of records, from a row of the list to the meal that uses it', async () => {
  const { server, phone, home, chicken, recipe } = await samsKitchen();
  server.fail('internal', { route: 'unpackShopping' });
  const row = phone.addToList('Rice');
  phone.edit('unpackShopping', { bought: [row], addedOn: TODAY });
  phone.cook(recipe, phone.view('fridge')[1], 100);
  phone.cook(recipe, chicken, 100);
  phone.remove(chicken, 'wasted');
  phone.addToList('Lemons');
  await wait();
  expect(waiting(phone)).toEqual(['unpackShopping', 'cookRecipe', 'cookRecipe', 'removeItem']);

  server.recover();
  await wait(AN_HOUR);
  expect(home.items.get(row.id).quantity).toBe(400);
  expect(phone.view('impact')).toMatchObject({ savedKg: 0.2, wastedKg: 0.4 });
});

test('a meal waits for a failing tick, since it takes unticked rows off the list', async () => {
  const { server, phone, chicken, recipe } = await samsKitchen();
  server.fail('internal', { route: 'changeShoppingItem' });
  phone.edit('tickOnList', { row: phone.addToList('Rice'), bought: true });
  phone.cook(recipe, chicken, 100);
  await wait();
  expect(waiting(phone)).toEqual(['tickOnList', 'cookRecipe']);
});

test('a meal that was carried out before the 500s began does not show twice', async () => {
  const { server, onServer, phone, chicken, recipe } = await samsKitchen();
  server.fail('internal', { route: 'cookRecipe' });
  server.fail('lost-reply', { times: 1 });
  phone.cook(recipe, chicken, 100);
  await wait();
  await onServer('addItem', { body: { name: 'Rice' } });
  await phone.restart();
  expect(phone.view('fridge')).toMatchObject([{ quantity: 400 }, { name: 'Rice' }]);
  expect([phone.view('impact').meals, waiting(phone)]).toEqual([1, ['cookRecipe']]);
});

test('an allergy from another phone shows while a change of preferences is failing', async () => {
  const { server, onServer, phone } = await samsKitchen();
  server.fail('internal', { route: 'changeUser' });
  phone.edit('changeUser', { addTerms: { allergies: ['egg'] } });
  await onServer('changeUser', { body: { addTerms: { allergies: ['peanut'] } } });
  await phone.catchUp();
  expect(phone.view('user').preferences.allergies).toEqual(['peanut', 'egg']);
});

test('a request waits only for the edits that it needs', async () => {
  const { server, phone } = await samsKitchen();
  server.fail('internal', { route: 'addItem' });
  phone.add({ name: 'Milk' });
  await expect(phone.account().sendEdits(['user'])).resolves.toBeUndefined();
  await expect(phone.account().sendEdits(['user', 'fridge'])).rejects.toMatchObject({ code: 'internal' });
});

test.each([
  ['internal', 3],
  ['unavailable', 1],
])('in an hour of "%s" nothing is set aside, and %i edits are tried a minute', async (failure, tried) => {
  const { server, phone, home } = await samsKitchen();
  server.fail(failure);
  for (const name of ['Milk', 'Rice', 'Ham']) phone.add({ name });
  await wait(AN_HOUR);
  server.requests.length = 0;
  await wait(60_000);
  expect(server.requests).toHaveLength(tried);

  server.recover();
  await wait(60_000);
  expect([home.items.size, phone.queue()]).toEqual([4, { waiting: [], setAside: [] }]);
});
