import { randomUUID } from 'node:crypto';
import { addDays, completeItem, LIMITS } from '@zestover/core';
import { expect, test, vi } from 'vitest';
import { RESOURCE_NAMES } from '../../app/src/api';
import { put } from '../memory-server/records';
import { times } from '../server/samples';
import { PHOTO, samsKitchen } from './kitchen';
import { TODAY, useStillClock, wait } from './phone';
import { ANDROID } from './storage';

useStillClock();
const FOODS = ['Crème fraîche épaisse', 'Chicken breast', 'Pommes de terre', 'Eggs', 'Tomatoes', 'Salmon'];

function fillFridge(home, count, nameOf = (index) => FOODS[index % FOODS.length]) {
  for (let index = home.items.size; index < count; index++) {
    const food = {
      id: randomUUID(),
      name: nameOf(index),
      pricePaidEur: 2.49,
      expiresOn: addDays(TODAY, index % 300),
    };
    put(home.items, completeItem(food, TODAY));
  }
}

async function expectToReopenOffline({ server, phone }) {
  const shown = RESOURCE_NAMES.map(phone.view);
  server.fail('unreachable');
  await phone.restart();
  expect(JSON.stringify(RESOURCE_NAMES.map(phone.view)) === JSON.stringify(shown)).toBe(true);
  expect(phone.storageFailures).toEqual([]);
}

const sizesOf = (disk) =>
  `${disk.bytes()} bytes, ${disk.peakBytes} at most, longest row ${disk.longestRowBytes()}`;

test('a year of heavy use takes a quarter of the storage at most, and stops growing', async ({
  annotate,
}) => {
  const kitchen = await samsKitchen();
  const { server, onServer, phone, home, userId } = kitchen;
  server.subscribe(userId);
  const body = { ingredients: FOODS.map((name) => ({ name })) };
  const { items: written } = await onServer('suggestRecipes', { body });
  const scan = await onServer('scanDish', { photo: PHOTO });
  const bytesByDay = [];
  for (let day = 0; day < 365; day++) {
    vi.setSystemTime(`${addDays(TODAY, day)}T12:00:00Z`);
    const [dinner] = times(6, (index) => put(home.recipes, { ...written[index % 2], id: randomUUID() }));
    put(home.recipes, { ...dinner, favourite: true, sharedCode: randomUUID() });
    times(3, () => put(home.dishScans, { ...scan, id: randomUUID() }));
    const item = phone.add({ name: FOODS[day % FOODS.length] });
    phone.cook(dinner, item, item.weightGrams / 2);
    phone.remove(item, 'wasted');
    if (day % 28 === 0) await phone.catchUp();
    bytesByDay.push(phone.disk.bytes());
  }
  await annotate(sizesOf(phone.disk));
  expect(phone.view('impact').meals).toBe(365);
  expect(phone.disk.bytes()).toBeLessThan(ANDROID.totalBytes / 4);
  expect(bytesByDay[364] / bytesByDay[224]).toBeLessThan(1.01);
  await expectToReopenOffline(kitchen);
}, 120_000);

test('a full fridge opens offline, with 500 edits waiting on top', async ({ annotate }) => {
  const kitchen = await samsKitchen();
  const { server, phone, home } = kitchen;
  fillFridge(home, LIMITS.activeItems);
  await phone.catchUp();
  await annotate(`Alone: ${sizesOf(phone.disk)}`);
  server.fail('unreachable');
  for (const item of phone.view('fridge').slice(0, 500))
    phone.edit('changeItem', { item, change: { opened: true } });
  await wait();
  await expectToReopenOffline(kitchen);
  expect(phone.view('fridge')).toHaveLength(LIMITS.activeItems);

  server.recover();
  server.delay(100);
  await phone.catchUp();
  await wait(100);
  await annotate(`With the edits: ${sizesOf(phone.disk)}`);
  expect(phone.queue().waiting).toHaveLength(499);
  expect(phone.disk.peakBytes).toBeLessThan(0.75 * ANDROID.totalBytes);
});

test('a fridge too large to store is not shown in part, and its edits are still kept', async () => {
  const { server, phone, home } = await samsKitchen();
  fillFridge(home, 4000, () => '豆腐'.repeat(60));
  await phone.catchUp();
  expect(phone.view('fridge')).toHaveLength(4000);
  server.fail('unreachable');
  phone.add({ name: 'Milk' });
  await wait();
  await phone.restart();
  expect([phone.fridge(), phone.queue().waiting.length, phone.storageFailures]).toEqual([undefined, 1, []]);
});

test('emoji survive the cut between two rows', async () => {
  const kitchen = await samsKitchen();
  fillFridge(kitchen.home, 2000, () => '🥕'.repeat(150));
  await kitchen.phone.catchUp();
  await expectToReopenOffline(kitchen);
});

test('of very long recipes, the newest are kept', async () => {
  const { server, phone, home, recipe } = await samsKitchen();
  const steps = times(40, () => 'é'.repeat(2000));
  const ids = times(20, () => put(home.recipes, { ...recipe, id: randomUUID(), steps }).id).reverse();
  await phone.catchUp();
  server.fail('unreachable');
  await phone.restart();
  expect(phone.view('recipes').map(({ id }) => id)).toEqual(ids.slice(0, 4));
});

test('when the storage is full, the cache gives way to an edit, and returns once there is room', async () => {
  const kitchen = await samsKitchen();
  const { server, phone, home } = kitchen;
  fillFridge(home, 50);
  await phone.catchUp();
  server.fail('unreachable');
  phone.disk.roomBytes = phone.disk.bytes();
  phone.add({ name: 'Milk' });
  await wait();
  expect([...phone.disk.rows.values()].join()).toContain('Milk');
  expect(phone.storageFailures.splice(0)).toHaveLength(1);

  phone.disk.roomBytes = ANDROID.totalBytes;
  phone.add({ name: 'Butter' });
  await wait();
  await expectToReopenOffline(kitchen);
});

test('wherever a save is cut off, the fridge is whole, earlier edits are kept, and no meal counts twice', async () => {
  const outcomes = new Set();
  for (let writes = 0, wasCutOff = true; wasCutOff; writes++) {
    const { server, phone, home, chicken, recipe } = await samsKitchen();
    fillFridge(home, 1600);
    await phone.catchUp();
    const releaseReply = server.holdReplies('cookRecipe');
    phone.cook(recipe, chicken, 100);
    await wait();
    server.fail('unreachable');

    phone.losePowerAfter(writes);
    phone.cook(recipe, chicken, 50);
    await wait();
    releaseReply();
    await wait();
    wasCutOff = !phone.isOn();
    await phone.restart();
    const fridge = phone.view('fridge');
    const { quantity } = fridge.find(({ id }) => id === chicken.id);
    outcomes.add(`${fridge.length} items, ${quantity} g, ${phone.view('impact').meals} meals`);
  }
  expect([...outcomes]).toEqual(['1600 items, 400 g, 1 meals', '1600 items, 350 g, 2 meals']);
});
