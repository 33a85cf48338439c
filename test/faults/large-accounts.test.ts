import { afterAll, expect, test } from 'vitest';
import { recipeWith, times } from '../server/samples';
import { openSite } from '../server/site';

const site = await openSite();
afterAll(site.close);
// This heap cannot hold that many of the largest records along with their JSON.
const server = await site.start({ settings: { NODE_OPTIONS: '--max-old-space-size=128' } });
const RECORDS = 500;
const text = (length) => 'œ'.repeat(length);

function multiply(table, { id }, changes, count = RECORDS) {
  return site.db.query(
    `INSERT INTO ${table} SELECT copy.* FROM ${table} AS record, generate_series(2, ${count}) AS n,
       jsonb_populate_record(record, jsonb_build_object('id', md5(n::text), ${changes})) AS copy
     WHERE record.id = $1`,
    [id],
  );
}

async function cookWithLargestRecipes(count) {
  const cook = await server.signIn();
  const body = { ...recipeWith([]), steps: times(40, () => text(2000)) };
  await multiply('recipes', await cook.addRecipe({ body }), `'sequence', record.sequence + n`, count);
  return cook;
}

const read = async (cook, route, request) => (await cook.send(route, request)).json();

test('the largest recipes are all exported, and all listed by following `next`', async () => {
  const sam = await cookWithLargestRecipes(RECORDS);
  const { recipes } = await read(sam, 'exportUser');
  expect(recipes.map((recipe) => recipe.steps.length)).toEqual(times(RECORDS, () => 40));
  const listed = [];
  for (let query = { limit: 200 }; query;) {
    const { items, next } = await read(sam, 'listRecipes', { query });
    listed.push(...items.map(({ id }) => id));
    query = next && { ...query, after: next };
  }
  expect(listed.sort()).toEqual(recipes.map(({ id }) => id));
}, 60_000);

test('an export that fails halfway is cut off, and the server carries on', async () => {
  const sam = await cookWithLargestRecipes(300);
  const unread = await sam.send('exportUser');
  await site.db.query('ALTER TABLE photos RENAME TO mislaid');
  await expect(unread.text()).rejects.toThrow('terminated');
  await site.db.query('ALTER TABLE mislaid RENAME TO photos');
  expect(await sam.getHealth()).toEqual({ status: 'ok' });
});

test('the largest leftovers are listed whole and in order, and none is linked past an allergy', async () => {
  const sam = await server.signIn();
  await sam.changeUser({ body: { addTerms: { allergies: ['peanut'] } } });
  const leftoverOf = ['peanuts', ...times(299, () => text(300))];
  const stew = await sam.addItem({ body: { name: 'Stew', leftoverOf } });
  await multiply('fridge_items', stew, `'expiresOn', record."expiresOn" + n`);

  const { items } = await read(sam, 'listItems');
  expect(items.map((item) => item.leftoverOf.length)).toEqual(times(RECORDS, () => 300));
  const days = items.map((item) => item.expiresOn);
  expect([items[0], days]).toEqual([stew, days.toSorted()]);
  const recipe = await sam.addRecipe({ body: recipeWith([{ name: 'Stew', quantity: 1, unit: 'pcs' }]) });
  expect(recipe.haveIngredients.filter(({ fridgeItemId }) => fridgeItemId)).toEqual([]);
}, 60_000);

test('a meal that draws on all of the largest leftovers leaves every part its list', async () => {
  const sam = await server.signIn();
  const body = { name: 'Stew', quantity: 500, unit: 'g', leftoverOf: times(300, () => text(300)) };
  await multiply('fridge_items', await sam.addItem({ body }), `'opened', true`);
  const own = `FROM fridge_items WHERE "userId" = '${sam.id}'`;
  const uses = await site.db.query(`SELECT id AS "fridgeItemId", 100 AS grams ${own}`);

  await sam.cookRecipe({ params: await sam.addRecipe({ body: recipeWith([]) }), body: { uses } });
  expect(await site.db.query(`SELECT count(*) ${own} AND jsonb_array_length("leftoverOf") = 300`)).toEqual([
    { count: 2 * RECORDS },
  ]);
}, 60_000);

test('waste under thousands of names still adds up', async () => {
  const sam = await server.signIn();
  const ham = await sam.addItem({ body: { name: 'ham', quantity: 1, unit: 'kg', pricePaidEur: 1 } });
  await sam.changeItem({ params: ham, body: { status: 'wasted' } });
  await multiply('fridge_items', ham, `'name', n, 'weightGrams', 10`, 6001);
  const { mostWasted, ...impact } = await sam.getImpact();
  expect([impact, mostWasted[0]]).toMatchObject([{ wastedKg: 61, wastedEur: 6001 }, { name: 'ham' }]);
});
