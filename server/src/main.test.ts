import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { afterAll, expect, test } from 'vitest';
import { replies } from '../../test/model-server';
import { drawReceipt } from '../../test/photos/receipt-photo';
import { openSite } from '../../test/server/site';

const site = await openSite();
afterAll(site.close);
const { database, model } = site;
const server = await site.start();

test('the built server goes from an empty database to a cooked dinner, with no stand-in', async () => {
  const cook = await server.signIn('pro@zestover.test');
  expect(await cook.getUser()).toMatchObject({ isPro: false, subscription: null, onboarded: false });
  await cook.changeUser({ body: { preferences: { allergies: ['peanut'] } } });
  const { id, name } = await cook.addItem({
    body: { name: 'chicken breast', quantity: 250, unit: 'g', pricePaidEur: 3 },
  });
  const { items } = await cook.suggestRecipes({ body: { ingredients: [{ name, fridgeItemId: id }] } });
  await cook.cookRecipe({ params: items[0] });
  expect(await cook.getImpact()).toMatchObject({ savedKg: 0.25, savedEur: 3, meals: 1 });

  const { code } = await cook.shareRecipe({ params: items[0] });
  const paths = [`/r/${code}`, '/covers/lime.png', '/fonts/400-normal.woff2', '/openapi.json', '/dev/status'];
  expect(await Promise.all(paths.map(async (path) => (await fetch(server.url + path)).status))).toEqual([
    200, 200, 200, 200, 404,
  ]);
  expect((await cook.getUsage()).readsPhotos).toBe(false);
  expect(await readFile(server.script, 'utf8')).not.toMatch(
    /zestover\.test|dev\.subscriptions|samplePhotoReader/,
  );
});

test('the built server finds its OCR worker', async () => {
  const cook = await server.signIn();
  const { lines } = await cook.scanReceipt({ photo: await drawReceipt() });
  expect(lines[0]).toMatchObject({ category: 'meat', priceEur: 6 });
}, 60_000);

test('SIGTERM hangs up on unused connections and lets a request finish, and then the process ends', async () => {
  const { kill, ended, url, signIn } = await site.start({
    settings: { AI_BASE_URL: model.baseUrl, AI_TEXT_MODEL: model.model },
  });
  const cook = await signIn();
  const unused = connect(Number(new URL(url).port), '127.0.0.1').resume();
  model.replyWith(async (response) => {
    kill('SIGTERM');
    await once(unused, 'close');
    replies.recipes({ title: 'One' }, { title: 'Two' })(response);
  });
  expect((await cook.suggestRecipes({ body: { ingredients: [{ name: 'rice' }] } })).items).toHaveLength(2);
  expect(await ended).toEqual({ code: 0, said: '' });
});

test.each([
  ['a busy port', { PORT: new URL(server.url).port }, /^Port \d+ is in use: .*set PORT to another\.\n$/],
  [
    'a missing database',
    { DATABASE_URL: database.url.replace('_test_', '_gone_') },
    /^Cannot open .*set DATABASE_URL.*\n$/,
  ],
])('%s gets one sentence that says what to do', async (_fault, settings, sentence) => {
  expect(await site.run({ settings }).ended).toEqual({ code: 1, said: expect.stringMatching(sentence) });
});
