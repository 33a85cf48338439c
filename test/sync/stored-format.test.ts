import { expect, test } from 'vitest';
import { RESOURCE_NAMES } from '../../app/src/api';
import { createMemoryServer } from '../memory-server';
import { put } from '../memory-server/records';
import { createPhone, SAM, useStillClock } from './phone';
import { createDisk } from './storage';
// Phones hold these very rows. If they stop opening, mend the app: never this file.
import FORMAT_1 from './stored-format-1.json';

useStillClock();

const stored = (name) => JSON.parse(Object.entries(FORMAT_1).find(([key]) => key.includes(`/${name}/`))[1]);

/** The phone, and the server as that phone last saw it. */
function restore() {
  const server = createMemoryServer();
  const { token, user } = server.startSession(SAM);
  const home = server.householdOf(user.id);
  for (const item of stored('fridge')) put(home.items, item);
  for (const recipe of stored('recipes')) put(home.recipes, recipe);
  for (const scan of stored('dishScans')) put(home.dishScans, scan);
  for (const item of stored('shopping')) home.shopping.set(item.id, { item, status: 'listed' });
  put(home.receipts, stored('queue').waiting.find(({ name }) => name === 'confirmReceipt').details);
  home.week = stored('week');

  const phone = createPhone(server, { disk: createDisk(new Map(Object.entries(FORMAT_1))) });
  phone.keychain.token = token;
  return { server, phone };
}

const WITH_THE_EDITS = {
  user: { email: SAM, preferences: { allergies: ['peanut'] } },
  fridge: [
    { name: 'Chicken', quantity: 350, pricePaidEur: 4.2, expiresOn: '2027-04-07' },
    ...['Ham', 'Crème fraîche', 'Eggs', 'pasta'].map((name) => ({ name })),
  ],
  recipes: [{ favourite: true, lastCookedAt: '2027-04-06T12:00:00.000Z' }],
  week: { days: { 0: { recipe: { favourite: true } } } },
  impact: { meals: 1, savedEur: 1.2, wastedEur: 2 },
  shopping: [{ name: 'Lemons', bought: false }],
  dishScans: [{ components: [{ name: 'rice', grams: 200 }] }],
  usage: { fridgeScansLeft: 2 },
  community: { tier: 'bronze' },
};

test('format 1 opens offline with its 15 kinds of edit, and they still sync', async () => {
  const { server, phone } = restore();
  const shown = () => Object.fromEntries(RESOURCE_NAMES.map((name) => [name, phone.view(name)]));
  server.fail('unreachable');
  await phone.restart();
  expect(new Set(phone.queue().waiting.map(({ name }) => name)).size).toBe(15);
  expect(shown()).toMatchObject(WITH_THE_EDITS);
  expect(phone.account().reviews.getState()).toMatchObject({
    fridge: { ingredients: [{ name: 'Tomato' }], removed: ['Milk'] },
    receipt: { lines: [{ name: 'chicken breast' }] },
  });

  server.recover();
  await phone.catchUp();
  expect(phone.queue()).toMatchObject({ waiting: [], setAside: [{ about: 'Milk' }] });
  expect(shown()).toMatchObject(WITH_THE_EDITS);
});
