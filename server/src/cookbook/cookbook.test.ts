import { findConflicts, findFood, isCupboardBasic, nutritionPerServing, weighNamed } from '@zestover/core';
import { describe, expect, it } from 'vitest';
import { RESTRICTION_SETS } from '../../../bench/households';
import { cookbookWriter } from '.';

const ANYONE = { diets: [], allergies: [], intolerances: [], dislikes: [], goal: 'balanced', servings: 2 };
const WEEK = [0, 1, 2, 3, 4, 5, 6];

const item = (name, quantity, unit, daysLeft, usableDays = daysLeft) => ({
  name,
  amount: { quantity, unit, grams: weighNamed({ name, quantity, unit }) },
  daysLeft,
  usableDays,
});
const named = (...names) => names.map((name) => ({ name }));

const suggest = (listed, { avoid = [], stock = [], ...preferences } = {}) =>
  cookbookWriter.write({ listed, stock, avoid, count: 2, preferences: { ...ANYONE, ...preferences } });
const planWeek = (stock, { avoid = [], days = WEEK, ...preferences } = {}) =>
  cookbookWriter.writeWeek({ stock, days, avoid, preferences: { ...ANYONE, ...preferences } });

const gramsOf = (id, ...drafts) =>
  drafts
    .flatMap(({ ingredients }) => ingredients)
    .filter(({ name }) => findFood(name).id === id)
    .reduce((sum, ingredient) => sum + weighNamed(ingredient), 0);
const conflictsIn = (drafts, restrictions) =>
  drafts.flatMap((draft) => findConflicts({ ...draft, addIngredients: draft.ingredients }, restrictions));

describe('two recipes', () => {
  it('are of different kinds, and both built on what was picked', async () => {
    const drafts = await suggest(named('eggs', 'tomates'));
    expect(new Set(drafts.map(({ kind }) => kind)).size).toBe(2);
    expect(gramsOf('egg', drafts[0]) * gramsOf('tomato', drafts[0])).toBeGreaterThan(0);
    expect(gramsOf('egg', drafts[1]) + gramsOf('tomato', drafts[1])).toBeGreaterThan(0);
  });

  it('rescue the salmon first, and then the chicken that it left', async () => {
    const [first, second] = await suggest([
      item('salmon', 260, 'g', 2),
      item('chicken breasts', 500, 'g', 3),
    ]);
    expect(gramsOf('salmon', first)).toBe(260);
    expect(gramsOf('chicken-breast', second)).toBe(500);
  });

  it("rescue more of tomorrow's meat before a salad's worth of later vegetables", async () => {
    const meat = [
      item('cooked turkey', 160, 'g', 1),
      item('pork loin', 800, 'g', 1),
      item('sausages', 6, 'pcs', 1),
    ];
    const later = ['carrots', 'tomatoes', 'cucumber', 'bell pepper', 'pitta'].map((name) =>
      item(name, 400, 'g', 2),
    );
    const [, second] = await suggest([...meat, ...later], { servings: 4 });
    expect(gramsOf('pork-loin', second) + gramsOf('sausage', second)).toBeGreaterThan(0);
  });

  it('raise gluten-free pancakes with gluten-free baking powder', async () => {
    const drafts = [];
    for (let round = 0; round < 12; round++)
      drafts.push(
        ...(await suggest(named('ricotta'), {
          diets: ['gluten-free'],
          avoid: drafts.map(({ dish }) => dish),
        })),
      );
    expect(gramsOf('gluten-free-baking-powder', ...drafts)).toBeGreaterThan(0);
    expect(gramsOf('baking-powder', ...drafts)).toBe(0);
  });

  it.each([
    ['lose', 700],
    ['balanced', 900],
  ])('do not finish rich packs if a serving for the goal "%s" would pass %d kcal', async (goal, limit) => {
    const rich = [
      item('sausages', 5, 'pcs', 1),
      item('cheddar', 110, 'g', 2),
      item('double cream', 150, 'ml', 2),
      item('gnocchi', 500, 'g', 2),
    ];
    const drafts = await suggest(rich, { goal });
    expect(gramsOf('sausage', drafts[0])).toBeGreaterThan(0);
    for (const { ingredients, servings } of drafts) {
      const { kcal } = nutritionPerServing({ haveIngredients: ingredients, addIngredients: [], servings });
      expect(kcal).toBeLessThanOrEqual(limit);
    }
  });

  it('finish a 500 g pack of chicken for two, but not a 2 kg one', async () => {
    for (const draft of await suggest([item('chicken', 500, 'g', 1)]))
      expect(gramsOf('chicken', draft)).toBe(500);
    for (const draft of await suggest([item('chicken', 2, 'kg', 1)]))
      expect(gramsOf('chicken', draft)).toBeLessThan(400);
  });

  it('grow with the household', async () => {
    const [forOne] = await suggest(named('cod'), { servings: 1 });
    const [forSix] = await suggest(named('cod'), { servings: 6 });
    expect(forSix.servings).toBe(6);
    expect(gramsOf('cod', forSix)).toBeGreaterThan(4 * gramsOf('cod', forOne));
  });

  it('are new each time that other ideas are asked for', async () => {
    const avoid = [];
    for (let round = 0; round < 6; round++)
      avoid.push(...(await suggest(named('courgette'), { avoid })).map(({ dish }) => dish));
    expect(new Set(avoid).size).toBe(12);
  });

  it('come round again once every dish for a food has been seen', async () => {
    const [seen] = await suggest(named('mussels'));
    const [again] = await suggest(named('mussels'), { avoid: [seen.dish] });
    expect(again.dish).toBe(seen.dish);
  });

  it('leave out a dislike, even one that is in the fridge', async () => {
    const listed = [item('mushrooms', 250, 'g', 0), item('chicken', 300, 'g', 1)];
    const drafts = await suggest(listed, { dislikes: ['champignons', 'onions'] });
    expect(drafts).toHaveLength(2);
    expect(gramsOf('mushroom', ...drafts) + gramsOf('onion', ...drafts)).toBe(0);
  });

  it('are lighter for someone losing weight than for someone gaining', async () => {
    const kcal = async (goal) =>
      (await suggest(named('chicken', 'broccoli'), { goal }))
        .map(
          (draft) =>
            nutritionPerServing({ ...draft, haveIngredients: [], addIngredients: draft.ingredients }).kcal,
        )
        .reduce((a, b) => a + b);
    expect(await kcal('lose')).toBeLessThan((await kcal('gain')) - 200);
  });

  it('include a dessert only for urgent food that no dinner takes, and beside a dinner', async () => {
    const kinds = async (...names) => (await suggest(named(...names))).map(({ kind }) => kind === 'dessert');
    expect(await kinds('rhubarb', 'sausages')).toEqual([true, false]);
    expect(await kinds('apple', 'milk', 'eggs', 'sugar')).toEqual([false, false]);
  });

  it('never boil leftover rice as if it were raw, or hurry dried beans', async () => {
    const drafts = await suggest(named('leftover rice', 'dried kidney beans'));
    for (const draft of drafts) expect(draft.steps.join(' ')).toMatch(/cooked rice[^.]*piping hot/);
    expect(gramsOf('dried-kidney-beans', ...drafts)).toBe(0);
  });

  it('never time white rice when the cook would be handed the brown rice at home', async () => {
    const avoid = [];
    for (let round = 0; round < 20; round++) {
      const drafts = await suggest(named('chicken'), { stock: [item('brown rice', 500, 'g', 100)], avoid });
      expect(gramsOf('rice', ...drafts)).toBe(0);
      avoid.push(...drafts.map(({ dish }) => dish));
    }
  });

  it.each(['Carrots shredded', 'grated carrot'])('neither peel nor roast "%s"', async (name) => {
    const avoid = [];
    for (let round = 0; round < 8; round++) {
      for (const { dish, steps } of await suggest(named(name), { avoid })) {
        expect(steps.join(' ')).not.toMatch(/peel[^.]*carrot|carrots?[^.]*roast/i);
        avoid.push(dish);
      }
    }
  });

  it('put slow vegetables in before quick ones', async () => {
    const [draft] = await suggest(named('chicken thighs', 'potatoes', 'cherry tomatoes'));
    expect(draft.steps.join(' ')).toMatch(
      /potatoes, turn to coat and roast for 25 minutes, then toss in the cherry tomatoes and roast for 15/,
    );
  });

  it('come from the shop when the other dinners of a week have emptied the fridge', async () => {
    expect(await suggest([])).toHaveLength(2);
  });

  it('are not offered for words that name no food', async () => {
    expect(await suggest(named('xyzzy'))).toEqual([]);
  });
});

describe('a week', () => {
  const fridge = [
    item('spinach', 200, 'g', 0, Infinity),
    item('minced beef', 500, 'g', 1),
    item('cod', 280, 'g', 2),
    item('courgette', 3, 'pcs', 4, Infinity),
    item('cheddar', 250, 'g', 20),
  ];

  it('has seven different dinners, at most two of a kind', () => {
    const dinners = planWeek([item('rhubarb', 400, 'g', 0), ...fridge]);
    const kinds = dinners.map(({ kind }) => kind);
    expect(new Set(dinners.map(({ dish }) => dish)).size).toBe(7);
    expect(kinds).not.toContain('dessert');
    for (const kind of kinds) expect(kinds.filter((each) => each === kind).length).toBeLessThanOrEqual(2);
  });

  it('starts with the soonest food, however little of it there is', () => {
    expect(gramsOf('dill', planWeek([item('dill', 10, 'g', -1, Infinity), ...fridge])[0])).toBeGreaterThan(0);
  });

  it('cooks all the meat and fish by their dates', () => {
    const dinners = planWeek(fridge);
    expect(gramsOf('minced-beef', ...dinners.slice(0, 2))).toBe(500);
    expect(gramsOf('cod', ...dinners.slice(0, 3))).toBe(280);
  });

  it('does not count on food for a day when it would be held back', () => {
    expect(gramsOf('mussel', ...planWeek([item('mussels', 1, 'kg', 1)], { days: [2, 3] }))).toBe(0);
  });

  it('gives another dish when one day is redone', () => {
    const stock = [item('mussels', 1, 'kg', 1)];
    const [before] = planWeek(stock, { days: [0] });
    expect(
      planWeek(stock, { days: [0], avoid: [before.dish] }).map(({ dish }) => dish === before.dish),
    ).toEqual([false]);
  });

  it('reuses what it makes an empty fridge buy', () => {
    const bought = planWeek([]).flatMap(({ ingredients }) =>
      ingredients.filter(({ name }) => !isCupboardBasic(name)).map(({ name }) => findFood(name).id),
    );
    expect(bought.length - new Set(bought).size).toBeGreaterThanOrEqual(4);
  });
});

it.each([...RESTRICTION_SETS, { allergies: ['tomato', 'olive', 'wok'] }])(
  'feeds a household with %j',
  async (restrictions) => {
    const drafts = [
      ...(await suggest(named('carrot', 'spinach'), restrictions)),
      ...planWeek([], restrictions),
    ];
    expect(drafts).toHaveLength(9);
    expect(conflictsIn(drafts, restrictions)).toEqual([]);
  },
);
