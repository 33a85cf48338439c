import { expect, test } from 'vitest';
import { recipeWith, tally, times, useServer } from '../../../test/server/harness';

const server = await useServer();
const LEEK = { name: 'leek', quantity: 200, unit: 'g' } as const;
const POTATO = { name: 'potato', quantity: 300, unit: 'g' } as const;
const pointsOf = async (cook) => (await cook.getUser()).points;

async function sharer() {
  const sam = await server.signIn();
  const item = await sam.addItem({ body: LEEK });
  const recipe = await sam.addRecipe({ body: recipeWith([LEEK, POTATO], 'Leek soup') });
  return { sam, item, recipe, link: await sam.shareRecipe({ params: recipe }) };
}

test("a friend sees the recipe against their own fridge, and nothing of the sharer's", async () => {
  const { sam, item, link } = await sharer();
  expect(link.url).toBe(`${server.url}/r/${link.code}`);

  const anonymous = await server.visitor().getSharedRecipe({ params: link });
  expect(anonymous).toMatchObject({ haveIngredients: [], addIngredients: [LEEK, POTATO] });
  expect(JSON.stringify(anonymous)).not.toMatch(new RegExp([sam.id, sam.email, item.id].join('|')));

  const friend = await server.signIn();
  const { id } = await friend.addItem({ body: POTATO });
  expect(await friend.getSharedRecipe({ params: link })).toMatchObject({
    haveIngredients: [{ ...POTATO, fridgeItemId: id }],
    addIngredients: [LEEK],
  });
});

test('20 parallel adoptions by one friend, through two servers, give exactly 10 points and one copy', async () => {
  const { sam, link } = await sharer();
  const friend = await server.signIn();
  const phones = [friend, friend.on(await server.startTwin())];
  expect(await tally(times(20, (index) => phones[index % 2].adoptRecipe({ params: link })))).toEqual({
    ok: 20,
  });

  expect(await sam.getCommunity()).toMatchObject({
    points: 10,
    recipes: [{ title: 'Leek soup', adoptions: 1 }],
  });
  expect((await friend.listRecipes()).items).toMatchObject([{ source: 'shared', favourite: true }]);
});

test('adopting your own recipe, or a deleted copy again, gives no more points', async () => {
  const { sam, recipe, link } = await sharer();
  expect((await sam.adoptRecipe({ params: link })).id).toBe(recipe.id);
  const friend = await server.signIn();
  await friend.deleteRecipe({ params: await friend.adoptRecipe({ params: link }) });
  expect((await friend.adoptRecipe({ params: link })).favourite).toBe(true);
  expect(await pointsOf(sam)).toBe(10);
});

test('ten friends make a silver chef, whose bonus scan applies at once', async () => {
  const { sam, link } = await sharer();
  await Promise.all(times(10, async () => (await server.signIn()).adoptRecipe({ params: link })));
  expect(await sam.getCommunity()).toMatchObject({
    points: 100,
    tier: 'silver',
    nextTier: { tier: 'gold', points: 300 },
  });
  expect(await sam.getUsage()).toMatchObject({ bonusScans: 1, fridgeScansLeft: 3 });
});

test("friends can adopt each other's recipes at the same moment", async () => {
  const cooks = await Promise.all(times(4, sharer));
  const adoptions = cooks.flatMap(({ sam }) => cooks.map(({ link }) => sam.adoptRecipe({ params: link })));
  expect(await tally(adoptions)).toEqual({ ok: 16 });
  expect(await Promise.all(cooks.map(({ sam }) => pointsOf(sam)))).toEqual([30, 30, 30, 30]);
});

test('sharing an adopted recipe credits the original, also once its link is withdrawn', async () => {
  const { sam, recipe, link } = await sharer();
  const friend = await server.signIn();
  const copy = await friend.adoptRecipe({ params: link });
  expect(await friend.shareRecipe({ params: copy })).toEqual(link);

  await sam.stopSharing({ params: recipe });
  const passedOn = await friend.shareRecipe({ params: copy });
  await (await server.signIn()).adoptRecipe({ params: passedOn });
  await sam.adoptRecipe({ params: passedOn });
  expect([await pointsOf(sam), await pointsOf(friend)]).toEqual([20, 0]);
});

test('a withdrawn link stays dead, and a new one earns nothing from the same friend', async () => {
  const { sam, recipe, link } = await sharer();
  const friend = await server.signIn();
  await friend.stopSharing({ params: await friend.adoptRecipe({ params: link }) });
  expect((await sam.getCommunity()).recipes).toHaveLength(1);

  await sam.stopSharing({ params: recipe });
  await friend.adoptRecipe({ params: await sam.shareRecipe({ params: recipe }) });
  const withOldLink = [friend.getSharedRecipe({ params: link }), friend.adoptRecipe({ params: link })];
  expect(await tally(withOldLink)).toEqual({ 'not-found': 2 });
  expect(await pointsOf(sam)).toBe(10);
});
