import { expect, test } from 'vitest';
import { recipeWith, tally, times, useServer } from '../../../test/server/harness';
import { fixedReceiptReader, liveIn } from '../../../test/server/lived-in-account';
import { visitorOf } from './caller';
import { hashOf } from './secrets';
import { sweepExpired } from './upkeep';

const server = await useServer({ parts: { receiptReader: fixedReceiptReader } });

async function tablesWithRows(hasRows: boolean) {
  const tables = await server.query(
    `SELECT format('%I.%I', schemaname, relname) AS name FROM pg_stat_user_tables WHERE relname <> 'migrations'`,
  );
  const matching = [];
  for (const { name } of tables) {
    if ((await server.query(`TABLE ${name} LIMIT 1`)).length > 0 === hasRows) matching.push(name);
  }
  return matching;
}

test('deleting accounts leaves nothing in any table but the bare hashes of their tokens', async () => {
  await server.query('TRUNCATE users, sign_in_codes, rate_counters CASCADE');
  const sam = await server.signIn({ email: 'social@zestover.test', subscribed: true });
  const friend = await server.signIn();
  const { link, recipe } = await liveIn(sam);
  await friend.adoptRecipe({ params: link });
  await server.visitor().requestCode({ body: { email: sam.email } });
  const { url } = await server.visitor().startSocialSignIn({ body: { provider: 'local' } });
  await fetch((await fetch(url, { redirect: 'manual' })).headers.get('location')!, { redirect: 'manual' });
  expect(await tablesWithRows(false), 'Give liveIn() a row in each new table').toEqual([
    'public.orphaned_sessions',
  ]);

  await sam.deleteUser();
  await friend.deleteUser();

  await server.query(`DELETE FROM rate_counters WHERE key LIKE 'signInsFromIp:%'`);
  expect(await tablesWithRows(true)).toEqual(['public.orphaned_sessions']);
  expect(await server.query('TABLE orphaned_sessions')).toEqual(
    [sam, friend].map(({ token }) => ({ tokenHash: hashOf(token) })),
  );
  expect((await fetch(server.url + recipe.imageUrl)).status).toBe(404);
  await expect(sam.getUser()).rejects.toMatchObject({ code: 'signed-out' });
});

test("an adopter keeps a deleted account's recipe as their own, and a sharer keeps the points", async () => {
  const [sam, keeper, leaver] = await Promise.all(times(3, () => server.signIn()));
  const link = await sam.shareRecipe({ params: await sam.addRecipe({ body: recipeWith([], 'Soup') }) });
  const copy = await keeper.adoptRecipe({ params: link });
  await leaver.adoptRecipe({ params: link });

  await leaver.deleteUser();
  expect((await sam.getUser()).points).toBe(20);
  await sam.deleteUser();

  expect((await keeper.getRecipe({ params: copy })).title).toBe('Soup');
  await (await server.signIn()).adoptRecipe({ params: await keeper.shareRecipe({ params: copy }) });
  expect((await keeper.getUser()).points).toBe(10);
});

test("the export holds every kind of record, and nobody else's id", async () => {
  const [sam, friend] = [await server.signIn({ subscribed: true }), await server.signIn()];
  await liveIn(sam);
  await sam.adoptRecipe({
    params: await friend.shareRecipe({ params: await friend.addRecipe({ body: recipeWith([]) }) }),
  });

  const { user, identities, ...records } = await sam.exportUser();
  expect(user.email).toBe(sam.email);
  expect(Object.keys(records).filter((kind) => records[kind].length === 0)).toEqual([]);
  expect(JSON.stringify(records)).not.toContain(friend.id);
});

test('the export link downloads a file once, within a minute', async () => {
  const sam = await server.signIn();
  const { url } = await sam.linkToExport();
  const download = await fetch(url);
  expect(download.headers.get('content-disposition')).toBe('attachment; filename=zestover.json');
  expect(download.headers.get('cache-control')).toBe('no-store');
  expect(await download.json()).toEqual(await sam.exportUser());
  expect((await fetch(url)).status).toBe(404);

  const late = await sam.linkToExport();
  server.setTime('2027-04-06T12:01:01Z');
  expect((await fetch(late.url)).status).toBe(404);
});

test('allergies added on several phones at once are all kept', async () => {
  const sam = await server.signIn();
  const allergies = ['celery', 'egg', 'fish', 'ginger', 'milk', 'peanut'];
  await Promise.all(
    allergies.map((allergy) => sam.changeUser({ body: { addTerms: { allergies: [allergy] } } })),
  );
  expect((await sam.getUser()).preferences.allergies.sort()).toEqual(allergies);
});

test('a removal that arrives again months later does not erase an allergy added back since', async () => {
  const sam = await server.signIn({ preferences: { allergies: ['peanut'] } });
  const removal = { body: { removeTerms: { allergies: ['peanut'] } }, key: 'removal' };
  expect((await sam.changeUser(removal)).preferences.allergies).toEqual([]);
  await sam.changeUser({ body: { addTerms: { allergies: ['peanut'] } }, key: 'addition' });

  server.setTime('2027-09-01T12:00:00Z');
  await sweepExpired(visitorOf(server.parts));
  expect((await sam.changeUser(removal)).preferences.allergies).toEqual(['peanut']);
});

test('a list of preferences cannot be grown past its limit', async () => {
  const sam = await server.signIn({ preferences: { dislikes: times(100, (index) => `food ${index}`) } });
  await expect(sam.changeUser({ body: { addTerms: { dislikes: ['okra'] } } })).rejects.toThrow('at most 100');
});

test('no request makes its sender a subscriber or a chef', async () => {
  const sam = await server.signIn();
  const subscription = { plan: 'yearly', status: 'active', expiresAt: '2099-01-01T00:00:00Z' };
  await sam.send('changeUser', { body: { isPro: true, subscription, points: 900, tier: 'platinum' } });
  expect(await sam.getUser()).toMatchObject({ isPro: false, subscription: null, points: 0, tier: 'bronze' });

  const params = await sam.addRecipe({ body: recipeWith([]) });
  const paid = [
    sam.planWeek(),
    sam.redoDay({ params: { date: '2027-04-06' } }),
    sam.illustrateRecipe({ params }),
  ];
  expect(await tally(paid)).toEqual({ 'paid-only': 3 });
});
