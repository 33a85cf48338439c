import { findConflicts, NO_SAFE_RECIPE } from '@zestover/core';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { replies, startModelServer } from '../../../test/model-server';
import { useServer } from '../../../test/server/harness';
import { createModelRecipeWriter } from '../ai';

const server = await useServer();
const model = await startModelServer();
afterAll(model.close);

const ask = (cook, names, without?) =>
  cook.suggestRecipes({ body: { ingredients: names.map((name) => ({ name })), without } });
const atHome = (recipes) => recipes.flatMap((recipe) => recipe.haveIngredients);

describe('from the cookbook', () => {
  test('two recipes use the fridge, respect the allergies and are kept', async () => {
    const preferences = { allergies: ['peanut', 'milk'] };
    const sam = await server.signIn({ preferences });
    const chicken = await sam.addItem({ body: { name: 'chicken breast' } });
    const { items } = await ask(sam, ['chicken breast', 'rice']);

    expect(items.map((recipe) => findConflicts(recipe, preferences))).toEqual([[], []]);
    expect(atHome(items)).toContainEqual(expect.objectContaining({ fridgeItemId: chicken.id }));
    expect((await sam.listRecipes()).items).toEqual(items);
  });

  test('the cook is told what was left out, and why', async () => {
    const sam = await server.signIn({ preferences: { allergies: ['peanut'] } });
    await sam.addItem({ body: { name: 'salmon', expiresOn: '2027-04-05' } });
    const { leftOut } = await ask(sam, ['eggs', 'satay sauce', 'zorblax', 'bin bags', 'salmon']);
    expect(leftOut).toEqual([
      { name: 'satay sauce', reason: 'conflict', restriction: 'peanut' },
      { name: 'zorblax', reason: 'unrecognised' },
      { name: 'bin bags', reason: 'not-food' },
      { name: 'salmon', reason: 'past-date' },
    ]);
    await expect(ask(sam, ['peanuts', 'salmon'])).rejects.toThrow(NO_SAFE_RECIPE);
  });
});

describe('from a model', () => {
  beforeEach(() => {
    server.parts.recipeWriter = createModelRecipeWriter(model);
  });
  const grams = (name, quantity = 100) => ({ name, quantity, unit: 'g' as const });
  const allergicCook = () => server.signIn({ preferences: { allergies: ['peanut'], dislikes: ['okra'] } });

  test.each([
    ['an ingredient', { ingredients: [grams('rice'), grams('peanuts')] }],
    ['a step', { steps: ['Boil the rice.', 'Finish with a little huile d’arachide.'] }],
    ['the title', { title: 'Satay rice' }],
    ['a food that we cannot check', { ingredients: [grams('rice'), grams('zorblax')] }],
    ['an unknown brand in a step only', { steps: ['Boil the rice.', 'Sprinkle with Crunchy Zorbas.'] }],
  ])('peanut in %s is retried once, and never shown or stored', async (_where, unsafe) => {
    const sam = await allergicCook();
    model.replyWith(replies.recipes({ title: 'Plain rice' }, unsafe), replies.recipes(unsafe));
    await expect(ask(sam, ['rice'])).rejects.toMatchObject({
      code: 'no-safe-recipe',
      message: NO_SAFE_RECIPE,
    });
    expect(model.requests).toHaveLength(2);
    expect((await sam.listRecipes()).items).toEqual([]);
  });

  test('one title in two spellings counts as one recipe', async () => {
    model.replyWith(
      replies.recipes({ title: 'Plain rice' }, { title: 'plain Rice' }),
      replies.recipes({ title: 'Second' }),
    );
    const { items } = await ask(await server.signIn(), ['rice']);
    expect(items).toMatchObject([{ title: 'Plain rice' }, { title: 'Second' }]);
  });

  test('the retry keeps the recipe that passed, and each call has the preferences but no identity', async () => {
    const sam = await allergicCook();
    model.replyWith(
      replies.recipes({ title: 'First' }, { title: 'Peanut rice' }),
      replies.recipes({ title: 'Second' }),
    );
    expect((await ask(sam, ['rice'])).items).toMatchObject([{ title: 'First' }, { title: 'Second' }]);
    for (const request of model.requests.map((request) => JSON.stringify(request))) {
      expect(request).toMatch(/peanut/);
      expect(request).toMatch(/okra/);
      expect(request).not.toMatch(new RegExp([sam.id, sam.email, sam.token].join('|')));
    }
  });

  test.each([
    ['hangs', replies.hang(), 'timeout'],
    ['stalls in mid-answer', replies.stall(), 'timeout'],
    ['fails', replies.failure(500), 'model-failed'],
    ['refuses our key', replies.failure(401), 'model-failed'],
    ['is over its own quota', replies.failure(429), 'model-failed'],
  ])('a model that %s gives an error to retry', async (_fault, reply, code) => {
    const sam = await server.signIn();
    if (code === 'timeout') server.parts.deadlineMs = 200;
    model.replyWith(reply);
    await expect(ask(sam, ['rice'])).rejects.toMatchObject({ code });
  });

  test('"You have" holds what was named and what is in stock, but never a removed chip', async () => {
    const sam = await server.signIn();
    await sam.addItem({ body: { name: 'whole milk' } });
    const cheddar = await sam.addItem({ body: { name: 'cheddar' } });
    const ingredients = [grams('tomato'), grams('cheese'), grams('milk')];
    model.replyWith(replies.recipes({ title: 'One', ingredients }, { title: 'Two', ingredients }));

    const { items, leftOut } = await ask(sam, ['tomatoes', 'banana'], ['milk']);
    expect(items[0].haveIngredients).toEqual([
      grams('tomato'),
      { ...grams('cheese'), fridgeItemId: cheddar.id },
    ]);
    expect(items[0].addIngredients).toEqual([grams('milk')]);
    expect(leftOut).toEqual([{ name: 'banana', reason: 'unused' }]);
    expect(await sam.getRecipe({ params: items[0] })).toEqual(items[0]);
  });
});
