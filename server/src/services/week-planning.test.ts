import { addDays, linkWeek } from '@zestover/core';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { replies, startModelServer } from '../../../test/model-server';
import { tally, times, TODAY, useServer } from '../../../test/server/harness';
import { createModelRecipeWriter } from '../ai';

const server = await useServer();
const model = await startModelServer();
afterAll(model.close);

const titlesOf = (plan) => plan.days.map((day) => day.recipe?.title ?? null);
const idsOf = (plan) => plan.days.map((day) => day.recipeId);
const listOf = async (cook) => (await cook.listShopping()).items;

describe('from the cookbook', () => {
  test('seven different dinners start today with the soonest item, and the list has what is missing', async () => {
    const sam = await server.signIn({ subscribed: true });
    expect(await sam.getWeekPlan()).toBeNull();
    for (const name of ['carrots', 'chicken breast', 'eggs']) await sam.addItem({ body: { name } });
    const soonest = await sam.addItem({ body: { name: 'spinach', expiresOn: TODAY } });

    const plan = await sam.planWeek();
    expect(plan.days.map((day) => day.date)).toEqual(times(7, (index) => addDays(TODAY, index)));
    expect(new Set(titlesOf(plan).filter(Boolean)).size).toBe(7);
    expect(plan.days[0].recipe!.haveIngredients.map((used) => used.fridgeItemId)).toContain(soonest.id);
    expect(await listOf(sam)).toContainEqual(expect.objectContaining({ name: 'salt', fromPlanId: plan.id }));
    expect(await sam.planWeek()).toEqual(plan);
  });

  test('phones that open an empty fridge’s menu at once get the same seven dinners', async () => {
    const sam = await server.signIn({ subscribed: true });
    const [first, ...others] = await Promise.all(times(3, () => sam.planWeek()));
    expect(others).toEqual([first, first]);
    expect((await sam.listRecipes()).items).toHaveLength(7);
  });

  test('redoing a day again and again gives new dishes, and disturbs no other day', async () => {
    const sam = await server.signIn({ subscribed: true });
    for (const name of ['cheddar', 'leeks', 'eggs', 'potatoes']) await sam.addItem({ body: { name } });
    const plans = [await sam.planWeek()];
    for (let redo = 0; redo < 3; redo++) plans.push(await sam.redoDay({ params: { date: TODAY } }));

    expect(new Set(plans.map((plan) => plan.days[0].recipe!.dish)).size).toBe(4);
    expect(idsOf(plans[3]).slice(1)).toEqual(idsOf(plans[0]).slice(1));
    const kitchen = { ...(await sam.listItems()), restrictions: {}, today: TODAY };
    expect(linkWeek(plans[3].days, kitchen).flatMap((day) => day.gone)).toEqual([]);
  });

  test('a day can be redone when the fridge holds only food that nobody has heard of', async () => {
    const sam = await server.signIn({ subscribed: true });
    await sam.addItem({ body: { name: 'Zorblax' } });
    const [before] = idsOf(await sam.planWeek());
    expect(idsOf(await sam.redoDay({ params: { date: TODAY } }))).not.toContain(before);
  });

  test('once its dinners are cooked, nothing is left to buy for them', async () => {
    const sam = await server.signIn({ subscribed: true });
    for (const id of idsOf(await sam.planWeek())) await sam.cookRecipe({ params: { id } });
    expect(await listOf(sam)).toEqual([]);
  });

  test('after a lapse, the plan and its list stay usable until the week ends', async () => {
    const sam = await server.signIn({ subscribed: true });
    const plan = await sam.planWeek();
    await server.billingFor(sam.id).setState('expired');
    expect(await tally([sam.planWeek(), sam.redoDay({ params: { date: TODAY } })])).toEqual({
      'paid-only': 2,
    });
    expect(
      (await sam.changeShoppingItem({ params: (await listOf(sam))[0], body: { bought: true } })).bought,
    ).toBe(true);

    server.setTime('2027-04-12T23:59:00Z');
    expect(await sam.getWeekPlan()).toEqual(plan);
    server.setTime('2027-04-13T00:01:00Z');
    expect(await sam.getWeekPlan()).toBeNull();
  });
});

describe('from a model', () => {
  beforeEach(() => {
    server.parts.recipeWriter = createModelRecipeWriter(model);
  });
  function dinner(title, gramsByName) {
    const ingredients = Object.entries(gramsByName).map(([name, quantity]) => ({
      name,
      quantity,
      unit: 'g',
    }));
    return replies.recipes({ title, ingredients, steps: ['Cook it all.', 'Serve it hot.'] });
  }
  const amountsOn = async (cook) =>
    (await listOf(cook)).map((row) => `${row.quantity} ${row.unit} ${row.name}`).sort();

  test('250 g of cheese and four dinners of 100 g put 150 g on the list', async () => {
    const sam = await server.signIn({ subscribed: true });
    await sam.addItem({ body: { name: 'cheese', quantity: 250, unit: 'g', expiresOn: '2027-05-01' } });
    model.replyWith(
      ...times(4, (day) => dinner(`Gratin ${day}`, { cheese: 100 })),
      dinner('Rice', { rice: 100 }),
    );
    await sam.planWeek();
    expect(await amountsOn(sam)).toEqual(['150 g cheese', '300 g rice']);
  });

  test('a household of 4 gets recipes and a list for 4 when the model writes for 2', async () => {
    const sam = await server.signIn({ subscribed: true, preferences: { servings: 4 } });
    model.replyWith(dinner('Rice', { rice: 150 }));
    expect((await sam.planWeek()).days[0].recipe).toMatchObject({
      servings: 4,
      addIngredients: [{ quantity: 300 }],
    });
    expect(await amountsOn(sam)).toEqual(['2.1 kg rice']);
  });

  test('days show as they come, a failure keeps them, and the next request goes on', async () => {
    const sam = await server.signIn({ subscribed: true });
    const cancel = new AbortController();
    model.replyWith(dinner('A', { rice: 100 }), replies.hang());
    sam.planWeek({ signal: cancel.signal }).catch(() => undefined);
    await expect.poll(() => model.requests.length, { timeout: 20_000 }).toBe(2);
    expect(titlesOf(await sam.getWeekPlan())).toEqual(['A', null, null, null, null, null, null]);
    cancel.abort();

    model.replyWith(dinner('B', { rice: 100 }), replies.failure(500));
    expect(titlesOf(await sam.planWeek())).toEqual(['A', 'B', null, null, null, null, null]);
    await expect(sam.planWeek()).rejects.toMatchObject({ code: 'model-failed' });
    model.replyWith(dinner('C', { rice: 100 }));
    expect(titlesOf(await sam.planWeek()).join('')).toBe('ABCCCCC');
  });

  test('a new week that fails leaves the old one, and one that works replaces its list', async () => {
    const sam = await server.signIn({ subscribed: true, preferences: { allergies: ['peanut'] } });
    model.replyWith(dinner('Rice', { rice: 100 }));
    const old = await sam.planWeek();
    model.replyWith(dinner('Noodles', { peanuts: 50 }));
    await expect(sam.planWeek({ body: { startAgain: true } })).rejects.toMatchObject({
      code: 'no-safe-recipe',
    });
    expect(await sam.getWeekPlan()).toEqual(old);

    model.replyWith(dinner('Pasta', { pasta: 100 }));
    expect((await sam.planWeek({ body: { startAgain: true } })).id).not.toBe(old.id);
    expect(await amountsOn(sam)).toEqual(['700 g pasta']);
  });

  test('redoing a day keeps ticks and manual rows, and brings back nothing deleted or unpacked', async () => {
    const sam = await server.signIn({ subscribed: true });
    model.replyWith(dinner('Old', { leek: 200, ham: 100 }), dinner('Other', { rice: 100, lentils: 50 }));
    await sam.planWeek();
    const row = Object.fromEntries((await listOf(sam)).map((row) => [row.name, row]));
    await sam.changeShoppingItem({ params: row.ham, body: { bought: true } });
    await sam.deleteShoppingItem({ params: row.rice });
    await sam.unpackShopping({ body: { ids: [row.lentils.id] } });
    await sam.addShoppingItem({ body: { name: 'coffee', quantity: 250, unit: 'g' } });

    model.replyWith(dinner('New', { carrot: 300 }));
    await sam.redoDay({ params: { date: TODAY } });
    expect(await amountsOn(sam)).toEqual(['100 g ham', '250 g coffee', '300 g carrot']);
    expect((await sam.getShoppingItem({ params: row.ham })).bought).toBe(true);
  });

  test('a model that offers the same dish for a redo is asked once more', async () => {
    const sam = await server.signIn({ subscribed: true });
    model.replyWith(dinner('Rice', { rice: 100 }));
    await sam.planWeek();
    model.replyWith(dinner('Rice', { rice: 100 }), dinner('Pasta', { pasta: 100 }));
    expect(titlesOf(await sam.redoDay({ params: { date: TODAY } }))[0]).toBe('Pasta');
  });

  test('deleting a planned recipe empties its day and takes its food off the list', async () => {
    const sam = await server.signIn({ subscribed: true });
    model.replyWith(dinner('Leeks', { leek: 200 }), dinner('Rice', { rice: 100 }));
    await sam.deleteRecipe({ params: (await sam.planWeek()).days[0].recipe! });
    expect((await sam.getWeekPlan()).days[0]).toEqual({ date: TODAY, recipeId: null, recipe: null });
    expect(await amountsOn(sam)).toEqual(['600 g rice']);
  });
});
