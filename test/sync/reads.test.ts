import { expect, test, vi } from 'vitest';
import { RESOURCE_NAMES } from '../../app/src/api';
import { withRows } from '../../app/src/api/resource';
import { times } from '../server/samples';
import { samsKitchen } from './kitchen';
import { createPhone, useStillClock, wait } from './phone';

useStillClock();

/** Every value that a screen is told to draw. */
function watch(phone, look) {
  const seen = [];
  phone.account().subscribe(() => seen.push(look()));
  return seen;
}

test('ten quick ticks do not flicker back when an older read arrives', async () => {
  const { server, phone } = await samsKitchen();
  const rows = times(10, (index) => phone.addToList(`Food ${index}`));
  await wait();
  const releaseRead = server.holdReplies('listShopping');
  await phone.catchUp();
  server.delay(150, 'changeShoppingItem');

  const ticked = watch(phone, () => phone.view('shopping').filter((row) => row.bought).length);
  for (const row of rows) {
    phone.edit('tickOnList', { row, bought: true });
    await wait(100);
    if (row === rows[6]) releaseRead();
  }
  await wait(2000);
  expect(ticked).toEqual([...ticked].sort((a, b) => a - b));
  expect(ticked.at(-1)).toBe(10);
});

test('a meal shows exactly once at every moment while it syncs', async () => {
  const { server, phone, chicken, recipe } = await samsKitchen();
  const seen = watch(
    phone,
    () => `${phone.view('fridge')[0].quantity} g, ${phone.view('impact').meals} meal`,
  );
  const releaseReply = server.holdReplies('cookRecipe');
  phone.cook(recipe, chicken, 100);
  await phone.catchUp();
  releaseReply();
  await wait();
  expect(phone.queue().waiting).toEqual([]);
  expect(new Set(seen)).toEqual(new Set(['400 g, 1 meal']));
});

test('after a server error, everything still shows on a cold start offline three days later', async () => {
  const { server, phone } = await samsKitchen();
  const shown = RESOURCE_NAMES.map(phone.view);
  expect(shown).not.toContain(undefined);
  server.fail('internal');
  await phone.catchUp();
  server.fail('unreachable');
  vi.setSystemTime('2027-04-09T12:00:00Z');
  await phone.restart();
  expect(RESOURCE_NAMES.map(phone.view)).toEqual(shown);
});

test('a fridge that has never reached the phone is not shown as empty, or as its one new item', async () => {
  const { server } = await samsKitchen();
  server.fail('unreachable', { route: 'listItems' });
  const phone = createPhone(server);
  await phone.signIn();
  phone.add({ name: 'Milk' });
  await wait();
  expect(phone.fridge()).toBeUndefined();
  server.recover();
  await phone.catchUp();
  expect(phone.fridge()).toEqual(['Chicken', 'Milk']);
});

async function generate(phone) {
  const { items } = await phone
    .account()
    .api('suggestRecipes', { body: { ingredients: [{ name: 'chicken' }] } });
  phone.account().learn('recipes', (known = []) => withRows(items, known));
  await wait();
}

test('two new recipes do not pass for the whole recipe box', async () => {
  const { server } = await samsKitchen();
  server.fail('unreachable', { route: 'listRecipes' });
  const phone = createPhone(server);
  await phone.signIn();
  await generate(phone);
  expect(phone.view('recipes')).toBeUndefined();
  server.recover();
  await generate(phone);
  expect(phone.view('recipes')).toHaveLength(5);
});

test('new recipes stay when an older read of the recipe box arrives', async () => {
  const { server, phone } = await samsKitchen();
  const releaseRead = server.holdReplies('listRecipes');
  await phone.catchUp();
  await generate(phone);
  const counts = watch(phone, () => phone.view('recipes').length);
  releaseRead();
  await wait();
  expect(new Set(counts)).toEqual(new Set([3]));
});

test('a purchase shows although a read from before it was still under way', async () => {
  const { server, phone, userId } = await samsKitchen();
  const releaseRead = server.holdReplies('getUser');
  await phone.catchUp();
  server.subscribe(userId);
  const refreshed = phone.account().refresh(['user']);
  releaseRead();
  await refreshed;
  expect(phone.view('user').isPro).toBe(true);
});

test('a tick does not redraw the fridge, nor one item the others', async () => {
  const { server, phone } = await samsKitchen();
  const [chicken] = phone.view('fridge');
  server.fail('unreachable');
  phone.add({ name: 'Milk' });
  const fridge = phone.view('fridge');
  phone.addToList('Lemons');
  expect(phone.view('fridge')).toBe(fridge);
  server.recover();
  await phone.catchUp();
  expect(phone.view('fridge')[0]).toBe(chicken);
});
