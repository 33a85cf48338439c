import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { recipeWith } from '../server/samples';
import { refusalOf, type ServerUnderTest } from './servers';

const ROAST = recipeWith([{ name: 'chicken', quantity: 500, unit: 'g' }], 'Roast chicken');
const CHICKEN = { name: 'Chicken', quantity: 1, unit: 'kg', pricePaidEur: 12 } as const;

export function recipeContract({ visitor, signIn }: ServerUnderTest) {
  test('two recipes come for the household, and what conflicts is left out', async () => {
    const cook = await signIn();
    await cook.changeUser({ body: { preferences: { allergies: ['peanut'], servings: 4 } } });
    const ingredients = [{ name: 'eggs' }, { name: 'tomato' }, { name: 'peanut butter' }];
    const { items, leftOut } = await cook.suggestRecipes({ body: { ingredients } });
    expect(items).toMatchObject([{ servings: 4 }, { servings: 4 }]);
    expect(JSON.stringify(items)).not.toMatch(/peanut/i);
    expect(leftOut).toContainEqual({ name: 'peanut butter', reason: 'conflict', restriction: 'peanut' });
    expect((await cook.listRecipes()).items).toEqual(items);
    const body = { ingredients: [{ name: 'peanuts' }] };
    expect(await refusalOf(cook.suggestRecipes({ body }))).toBe('no-safe-recipe');
  });

  test('a saved recipe is linked afresh, favoured and deleted', async () => {
    const cook = await signIn();
    const params = { id: (await cook.addRecipe({ body: ROAST })).id };
    const chicken = await cook.addItem({ body: CHICKEN });
    expect(await cook.getRecipe({ params })).toMatchObject({
      haveIngredients: [{ fridgeItemId: chicken.id }],
    });
    const favourites = async () => (await cook.listRecipes({ query: { favourite: 'true' } })).items;
    expect(await favourites()).toEqual([]);
    await cook.changeRecipe({ params, body: { favourite: true } });
    expect(await favourites()).toMatchObject([params]);
    await cook.deleteRecipe({ params });
    expect(await refusalOf(cook.changeRecipe({ params, body: { favourite: true } }))).toBe('not-found');
    expect(await refusalOf(cook.cookRecipe({ params }))).toBe('not-found');
  });

  test('a meal counts once, however often it is sent', async () => {
    const cook = await signIn();
    await cook.addItem({ body: CHICKEN });
    const meal = { params: { id: (await cook.addRecipe({ body: ROAST })).id }, body: { id: randomUUID() } };
    expect(await cook.cookRecipe(meal)).toEqual(await cook.cookRecipe(meal));
    const saved = { savedKg: 0.5, savedEur: 6, savedCo2Kg: 1.25 };
    expect(await cook.getImpact()).toMatchObject({
      ...saved,
      meals: 1,
      months: [{ ...saved, month: '2027-04' }],
    });
    expect((await cook.listItems()).items).toMatchObject([{ quantity: 0.5, pricePaidEur: 6 }]);
  });

  test('a meal sent late counts in its own month, and passes over what has been thrown away since', async () => {
    const cook = await signIn();
    const [kept, binned] = [await cook.addItem({ body: CHICKEN }), await cook.addItem({ body: CHICKEN })];
    const params = { id: (await cook.addRecipe({ body: ROAST })).id };
    await cook.changeItem({ params: { id: binned.id }, body: { status: 'wasted' } });
    const uses = [kept, binned].map(({ id }) => ({ fridgeItemId: id, grams: 250 }));
    const cookedAt = '2027-03-31T18:00:00.000Z';
    await cook.cookRecipe({ params, body: { uses, cookedAt } });
    expect((await cook.getImpact()).months).toMatchObject([{ month: '2027-03', savedEur: 3 }]);
    expect(await cook.getRecipe({ params })).toMatchObject({ lastCookedAt: cookedAt });
  });

  test('only a subscriber gets an image, and keeps the first', async () => {
    const [cook, freeCook] = [await signIn({ subscribed: true }), await signIn()];
    const params = { id: (await cook.addRecipe({ body: ROAST })).id };
    expect(await refusalOf(freeCook.illustrateRecipe({ params }))).toBe('paid-only');
    const { imageUrl } = await cook.illustrateRecipe({ params });
    await visitor().getRecipeImage({ params: { id: imageUrl!.split('/').at(-1)! } });
    expect(await cook.illustrateRecipe({ params })).toMatchObject({ imageUrl });
  });

  test("a friend's adoption earns 10 points once, and one's own earns none", async () => {
    const [cook, friend] = [await signIn(), await signIn()];
    await friend.addItem({ body: CHICKEN });
    const { id } = await cook.addRecipe({ body: ROAST });
    const { code, url } = await cook.shareRecipe({ params: { id } });
    const params = { code };
    expect(new URL(url).pathname).toBe(`/r/${code}`);
    expect(await visitor().getSharedRecipe({ params })).toMatchObject({
      source: 'shared',
      haveIngredients: [],
    });
    expect(await friend.getSharedRecipe({ params })).toMatchObject({ addIngredients: [] });

    const copy = await friend.adoptRecipe({ params });
    expect(await friend.adoptRecipe({ params })).toEqual({ ...copy, favourite: true });
    expect(await cook.adoptRecipe({ params })).toMatchObject({ id, favourite: true });
    expect(await friend.shareRecipe({ params: { id: copy.id } })).toEqual({ code, url });
    expect(await cook.getCommunity()).toMatchObject({ points: 10, recipes: [{ id, adoptions: 1 }] });

    await cook.stopSharing({ params: { id } });
    expect(await refusalOf(friend.getSharedRecipe({ params }))).toBe('not-found');
  });
}
