import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { startModelServer } from '../../../test/model-server';
import { recipeWith, times, useServer } from '../../../test/server/harness';
import { createImageServerIllustrator } from '../ai';

const server = await useServer();
const LEEKS = [{ name: 'leek', quantity: 200, unit: 'g' as const }];
const EGGS = { body: { ingredients: [{ name: 'eggs' }] } };

const copyRecipe = (recipe, copies) =>
  server.query(
    `INSERT INTO recipes SELECT copy.* FROM recipes AS recipe, generate_series(1, $2) AS n,
       jsonb_populate_record(recipe, jsonb_build_object('id', md5(n::text), 'sequence', recipe.sequence - n)) AS copy
     WHERE recipe.id = $1`,
    [recipe.id, copies],
  );

test('a recipe is linked afresh when it is opened', async () => {
  const sam = await server.signIn();
  const params = await sam.addRecipe({ body: recipeWith(LEEKS) });
  const { id } = await sam.addItem({ body: { name: 'Poireaux', quantity: 1, unit: 'kg' } });
  expect(await sam.getRecipe({ params })).toMatchObject({
    haveIngredients: [{ fridgeItemId: id }],
    addIngredients: [],
  });
});

test('the history is paged newest first, and a new recipe shifts no page', async () => {
  const sam = await server.signIn();
  const save = (title) => sam.addRecipe({ body: { ...recipeWith([], title), favourite: title === 'B' } });
  for (const title of ['A', 'B', 'C']) await save(title);
  const first = await sam.listRecipes({ query: { limit: 2 } });
  await save('D');

  expect(first.items).toMatchObject([{ title: 'C' }, { title: 'B' }]);
  expect(await sam.listRecipes({ query: { after: first.next! } })).toMatchObject({
    items: [{ title: 'A' }],
    next: null,
  });
  expect((await sam.listRecipes({ query: { favourite: 'true' } })).items).toMatchObject([{ title: 'B' }]);
  await expect(sam.listRecipes({ query: { after: 'soup' } })).rejects.toMatchObject({ code: 'invalid' });
});

test('a save that arrives again does not bring a deleted recipe back', async () => {
  const sam = await server.signIn();
  const body = { ...recipeWith(LEEKS), id: randomUUID() };
  await sam.deleteRecipe({ params: await sam.addRecipe({ body }) });
  await sam.addRecipe({ body });
  expect((await sam.listRecipes()).items).toEqual([]);
});

test('old suggestions make way, and what is a favourite, shared, planned or saved by hand stays', async () => {
  const sam = await server.signIn({ subscribed: true });
  const [favourite, shared] = (await sam.suggestRecipes(EGGS)).items;
  await sam.changeRecipe({ params: favourite, body: { favourite: true } });
  await sam.shareRecipe({ params: shared });
  const saved = await sam.addRecipe({ body: recipeWith(LEEKS) });
  const planned = (await sam.planWeek()).days.map((day) => day.recipe!);
  await server.query('UPDATE recipes SET sequence = sequence - 10000 WHERE "userId" = $1', [sam.id]);
  await copyRecipe((await sam.suggestRecipes(EGGS)).items[0], 4988);

  expect((await sam.suggestRecipes(EGGS)).items).toHaveLength(2);
  const kept = (await sam.exportUser()).recipes.map(({ id }) => id);
  expect(kept).toEqual(expect.arrayContaining([favourite, shared, saved, ...planned].map(({ id }) => id)));
  expect(kept).toHaveLength(10 + 500 + 2);
});

test('5,000 favourites are the limit', async () => {
  const sam = await server.signIn();
  await copyRecipe(await sam.addRecipe({ body: { ...recipeWith([]), favourite: true } }), 4999);
  await expect(sam.suggestRecipes(EGGS)).rejects.toThrow('at most 5,000 recipes');
});

test("a subscriber's recipe gets one image, which goes when the recipe does", async () => {
  const sam = await server.signIn({ subscribed: true });
  const params = await sam.addRecipe({ body: recipeWith(LEEKS) });
  const [one, other] = await Promise.all(times(2, () => sam.illustrateRecipe({ params })));
  expect(other.imageUrl).toBe(one.imageUrl);

  const image = await (await fetch(server.url + one.imageUrl)).arrayBuffer();
  expect((await sharp(image).metadata()).format).toBe('jpeg');
  await sam.deleteRecipe({ params });
  expect((await fetch(server.url + one.imageUrl)).status).toBe(404);
});

test('a failed image leaves the recipe as it was', async () => {
  const failing = await startModelServer();
  onTestFinished(failing.close);
  server.parts.illustrate = createImageServerIllustrator(failing);
  const sam = await server.signIn({ subscribed: true });
  const params = await sam.addRecipe({ body: recipeWith(LEEKS) });
  await expect(sam.illustrateRecipe({ params })).rejects.toMatchObject({ code: 'model-failed' });
  expect(await sam.getRecipe({ params })).toEqual(params);
});
