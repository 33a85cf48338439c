import { ROUTES } from '@zestover/core';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { replies } from '../model-server';
import { liveIn } from '../server/lived-in-account';
import { plainPhoto, recipeWith } from '../server/samples';
import { openSite } from '../server/site';
import { planTour, SIGHTINGS } from '../server/tour';
import { oddText, valuesFor } from './generated-values';

const SEED = Number(process.env.SEED ?? 8);
const REQUESTS = Number(process.env.REQUESTS_PER_ROUTE ?? 50);

const site = await openSite();
afterAll(site.close);
const server = await site.start({ entry: 'all-subscribed', settings: site.allServices });
const photo = await plainPhoto();

async function signInAndLiveIn() {
  const cook = await server.signIn();
  const scan = (name) => (request) => (site.model.replyWith(SIGHTINGS[name]), cook[name](request));
  const records = await liveIn({ ...cook, scanReceipt: scan('scanReceipt'), scanDish: scan('scanDish') });
  const { item, recipe, receipt, dishScan, row, link, plan } = records;
  const ids = {
    'fridge-items': item.id,
    recipes: recipe.id,
    receipts: receipt.id,
    photos: receipt.id,
    'dish-scans': dishScan.id,
    'shopping-items': row.id,
  };
  function paramOf({ path }) {
    if (path.includes(':date')) return plan.weekStart;
    return path.includes(':code')
      ? link.code
      : (ids[path.split('/')[1]] ?? recipe.imageUrl.split('/').at(-1));
  }
  return { ...cook, records, paramOf, ids: [cook.id, records.meal.id, ...Object.values(ids)] };
}

const damaged = fc
  .tuple(fc.nat(photo.length - 1), fc.nat(255))
  .chain(([place, byte]) =>
    fc.constantFrom(photo.subarray(0, place), Buffer.from(photo).fill(byte, place, place + 1)),
  );

function requestsFor(route, sender, neighbour) {
  const param = fc.oneof(
    { arbitrary: fc.constant(sender.paramOf(route)), weight: 4 },
    fc.constantFrom(...neighbour.ids),
    oddText,
  );
  const parts = {
    params: param.map((value) => ({ id: value, code: value, date: value })),
    query: fc.dictionary(fc.constantFrom('after', 'limit', 'favourite', 'after[]'), oddText, { maxKeys: 2 }),
    body: route.body && valuesFor(route.body, [...sender.ids, ...neighbour.ids]),
    photo: fc.oneof(fc.constant(photo), damaged),
  };
  const taken = Object.entries(parts).filter(([part]) => route[part]);
  // Photos and sign-ins have hourly limits.
  const numRuns = route.photo || route.path.startsWith('/auth/') ? 15 : REQUESTS;
  const requests = fc.sample(fc.record(Object.fromEntries(taken)), { seed: SEED, numRuns });
  return [...new Map(requests.map((request) => [JSON.stringify(request), request])).values()];
}

test("generated requests to every route give no 500, and neither show nor change another user's data", async () => {
  const [sam, neighbour] = [await signInAndLiveIn(), await signInAndLiveIn()];
  const { item, receipt, dishScan, row } = neighbour.records;
  const name = 'Not for Sam';
  await neighbour.changeUser({ body: { addTerms: { allergies: [name] } } });
  await neighbour.changeItem({ params: item, body: { name } });
  await neighbour.changeReceipt({ params: receipt, body: { lines: [{ ...receipt.lines[0], name }] } });
  await neighbour.changeDishScan({ params: dishScan, body: { components: [{ name, grams: 1 }] } });
  await neighbour.changeShoppingItem({ params: row, body: { name } });
  neighbour.ids.push((await neighbour.addRecipe({ body: recipeWith([], name) })).id);
  const before = await neighbour.exportUser();

  // Reads come after writes, so that they meet whatever odd values were stored.
  const last = ['unpackShopping', 'deleteUser'];
  const inOrder = ['patch', 'post', 'get', 'delete']
    .flatMap((method) => Object.keys(ROUTES).filter((route) => ROUTES[route].method === method))
    .filter((route) => !last.includes(route));
  const neverReached = new Set(Object.keys(ROUTES));
  const faults = [];
  for (const route of [...inOrder, ...last]) {
    const phone = route === 'signOut' ? await server.signIn(sam.email) : sam;
    if (route in SIGHTINGS) site.model.replyWith(SIGHTINGS[route]);
    for (const request of requestsFor(ROUTES[route], sam, neighbour)) {
      const response = await phone.send(route, request);
      const answer = await response.text();
      if (response.ok || answer.includes('no-safe-recipe')) neverReached.delete(route);
      if (response.status >= 500 || answer.includes(name) || answer.includes(neighbour.email)) {
        faults.push(`${route} ${JSON.stringify(request)}: ${answer}`);
      }
    }
  }

  expect(faults).toEqual([]);
  expect(await neighbour.exportUser()).toEqual(before);
  // The requests are not all turned away at the door: each route did its work, unless that takes a secret.
  expect([...neverReached].filter((route) => !/^\/(auth|exports)\//.test(ROUTES[route].path))).toEqual([]);
}, 180_000);

test('after every route and a failing model, the log holds no code, token, address, allergy or photo', async () => {
  const [sam, friend] = [await server.signIn(), await server.signIn()];
  const link = await friend.shareRecipe({ params: await friend.addRecipe({ body: recipeWith([]) }) });
  site.model.replyWith(replies.text(`lupin for ${sam.email}`));
  await expect(sam.scanFridge({ photo })).rejects.toMatchObject({ code: 'model-failed' });
  for (const step of planTour(site, server.url, { token: sam.token, friendsCode: link.code })) await step();

  expect(await server.kill('SIGTERM')).toEqual({ code: 0, said: '' });
  const log = server.log();
  for (const { path } of Object.values(ROUTES)) expect(log).toContain(`"route":"${path}"`);
  const code = new RegExp(`(?<!"pid":)\\b${site.codeSentTo(sam.email)}\\b`);
  const [anyToken, anyJpeg] = [/[\da-f]{24}/, /\/9j\/|"Buffer"/];
  for (const secret of [code, anyToken, /@\w+\.test/, /"10\.1\./, /lupin/, anyJpeg]) {
    expect(log.split('\n').filter((line) => secret.test(line))).toEqual([]);
  }
}, 60_000);
