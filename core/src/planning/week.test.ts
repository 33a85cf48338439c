import fc from 'fast-check';
import { expect, test } from 'vitest';
import { completeRecipe, linkDraft } from '../cooking';
import { addDays, completeItem, isHeldBack } from '../fridge';
import {
  emptyWeek,
  foodForDinner,
  foodForWeek,
  inAisleOrder,
  kitchenForDinner,
  linkWeek,
  shoppingFor,
  unpackedItems,
  withDinner,
} from '.';

const TODAY = '2027-04-06';

function amountOf(text) {
  const [quantity, unit, ...name] = text.split(' ');
  return { name: name.join(' '), quantity: Number(quantity), unit };
}
const inWords = (rows) => rows.map(({ quantity, unit, name }) => `${quantity} ${unit} ${name}`);
const stocked = (text, daysLeft?, id = text) =>
  completeItem(
    { id, ...amountOf(text), expiresOn: daysLeft === undefined ? undefined : addDays(TODAY, daysLeft) },
    TODAY,
  );
const kitchenOf = (items) => ({ items, restrictions: {}, today: TODAY });

function planDay(plan, day, ingredients, items) {
  const date = addDays(TODAY, day);
  const draft = {
    dish: 'supper',
    kind: 'other',
    title: 'Supper',
    minutes: 20,
    servings: 2,
    steps: ['Cook.'],
  };
  const kitchen = kitchenForDinner(plan.days, date, kitchenOf(items));
  const text = linkDraft({ ...draft, ingredients: ingredients.map(amountOf) }, kitchen);
  return withDinner(plan, date, completeRecipe(text, date, new Date(TODAY)));
}
const planOf = (dinners, items = []) =>
  dinners.reduce((plan, dinner, day) => planDay(plan, day, dinner, items), emptyWeek('plan', TODAY));

let ids = 0;
const listFor = (plan, rows = {}, today = TODAY) =>
  inAisleOrder(shoppingFor(plan, { settled: [], open: [], ...rows }, today, () => String(ids++)));

test('250 g of cheese over four dinners of 100 g leaves 150 g to buy', () => {
  const plan = planOf(Array(4).fill(['100 g cheese']), [stocked('250 g cheese', 20)]);
  expect(inWords(listFor(plan))).toEqual(['150 g cheese']);
});

test.each([
  [['500 g flour', '1 kg flour'], ['1.5 kg flour']],
  [['20 cl milk', '1 l milk'], ['1.2 l milk']],
  [
    ['2 pcs tomato', '1 pcs turnip', '200 g tomates'],
    ['200 g tomates', '2 pcs tomato', '1 pcs turnip'],
  ],
  [['1 pinch salt', '1 tsp salt', '2 g salt', ...Array(4).fill('1 pinch salt')], ['9.5 g salt']],
  [['2 tbsp flour', '100 g flour'], ['130 g flour']],
  [['1 pcs poireau', '2 pcs poireaux'], ['3 pcs poireau']],
])('dinners that need %j put %j on the list', (needs, list) => {
  expect(inWords(listFor(planOf(needs.map((need) => [need]))))).toEqual(list);
});

test('pâte, pâtes and pâté stay apart', () => {
  expect(listFor(planOf([['100 g pâte'], ['100 g pâtes'], ['100 g pâté']]))).toHaveLength(3);
});

test('a ticked row counts towards the need, unless a past dinner has used it', () => {
  const plan = planOf([
    ['200 g leek', '3 g salt'],
    ['300 g leek', '3 g salt'],
  ]);
  const settled = listFor(planOf([['200 g leek', '3 g salt']]));
  expect(inWords(listFor(plan, { settled }))).toEqual(['300 g leek']);
  expect(inWords(listFor(plan, { settled }, addDays(TODAY, 1)))).toEqual(['300 g leek']);
});

test('a row keeps its id when its amount changes, so that a waiting tick still finds it', () => {
  const open = listFor(planOf([['200 g leek']]));
  expect(listFor(planOf([['1 kg leeks']]), { open })).toMatchObject([{ id: open[0].id, quantity: 1 }]);
});

test('half a lemon and a pinch of salt come home as a lemon and a packet', () => {
  const [lemon, salt] = unpackedItems(listFor(planOf([['0.5 pcs lemon', '1 pinch salt']])), TODAY);
  expect(lemon.quantity).toBe(1);
  expect(salt.weightGrams).toBeGreaterThan(100);
});

test('part of a tin comes home as the tin, and each food under a name fit for the fridge', () => {
  const rows = listFor(planOf([['0.5 pcs lemon', '375 g potato', '150 g tinned tomatoes']]));
  expect(unpackedItems(rows, TODAY)).toMatchObject([
    { name: 'Lemon' },
    { name: 'Potatoes' },
    { name: 'Tinned tomatoes', weightGrams: 400 },
  ]);
});

test('a spoonful of mustard comes home as a jar, but loose food and typed rows as they are listed', () => {
  const rows = listFor(planOf([['200 g potato', '300 g pasta', '10 g mustard']]));
  const grams = (rows) => unpackedItems(rows, TODAY).map((item) => item.weightGrams);
  const [potatoes, pasta, mustard] = grams(rows);
  expect([potatoes, pasta]).toEqual([200, 300]);
  expect(mustard).toBeGreaterThan(100);
  expect(grams(rows.map((row) => ({ ...row, fromPlanId: null })))).toEqual([200, 300, 10]);
});

test('a dinner names what must come out of the freezer', () => {
  const items = [{ ...stocked('300 g salmon', 90), freezer: 'frozen' }, stocked('1 kg rice')];
  const { days } = planOf([['150 g rice'], ['300 g salmon', '150 g rice']], items);
  expect(linkWeek(days, kitchenOf(items)).slice(0, 2)).toMatchObject([
    { toThaw: [] },
    { toThaw: [items[0]] },
  ]);
});

test('a dinner names what it rescues, and then what has gone', () => {
  const [salmon, rice] = [stocked('300 g salmon', 1), stocked('1 kg rice')];
  const { days } = planOf([['300 g salmon', '150 g rice', '1 pcs lemon']], [salmon, rice]);
  expect(linkWeek(days, kitchenOf([salmon, rice]))[0]).toMatchObject({ rescues: [salmon], gone: [] });
  expect(linkWeek(days, kitchenOf([rice]))[0]).toMatchObject({ rescues: [], gone: ['salmon'] });
});

test('a redone first day takes nothing that a later dinner was planned with', () => {
  const items = [stocked('100 g feta', 20)];
  const plan = planDay(planOf([['100 g rice'], ['100 g feta']], items), 0, ['100 g feta'], items);
  const [first, second] = linkWeek(plan.days, kitchenOf(items));
  expect([first.uses.length, second.uses.length, second.gone]).toEqual([0, 1, []]);
});

test('past and cooked dinners leave their food to the others', () => {
  const items = [stocked('100 g feta', 20)];
  const { days } = planOf(Array(3).fill(['100 g feta']), items);
  days[1].recipe.lastCookedAt = `${TODAY}T19:00:00Z`;
  const week = linkWeek(days, { ...kitchenOf(items), today: addDays(TODAY, 1) });
  expect(week.slice(0, 3).map((day) => day.uses.length)).toEqual([0, 0, 1]);
});

test('a writer is offered only what is left and still good, and what the week already buys', () => {
  const items = [stocked('300 g salmon'), stocked('500 g carrot')];
  const { days } = planOf([['200 g carrot', '100 ml cream', '3 g salt']], items);
  expect(foodForDinner(days, addDays(TODAY, 3), kitchenOf(items))).toMatchObject({
    listed: [{ name: 'carrot', amount: { grams: 300 }, daysLeft: 2 }],
    stock: [{ name: 'cream' }],
  });
  expect(foodForWeek(days, kitchenOf(items))).toMatchObject([{ usableDays: 2 }, { usableDays: Infinity }]);
});

test('no gram is shared out twice, or on a day when it would be held back', () => {
  const food = fc
    .tuple(fc.integer({ min: 1, max: 600 }), fc.constantFrom('cheese', 'cheddar', 'salmon', 'leek'))
    .map(([grams, name]) => `${grams} g ${name}`);
  const fridge = fc.array(fc.tuple(food, fc.integer({ min: -1, max: 8 })), { maxLength: 6 });
  const dinners = fc.array(fc.array(food, { maxLength: 3 }), { maxLength: 7 });

  fc.assert(
    fc.property(fridge, dinners, (fridge, dinners) => {
      const items = fridge.map(([text, daysLeft], index) => stocked(text, daysLeft, String(index)));
      const week = linkWeek(planOf(dinners, items).days, kitchenOf(items));
      expect(week.flatMap((day) => day.gone)).toEqual([]);
      for (const item of items) {
        const uses = week.flatMap(({ date, uses }) =>
          uses.filter((use) => use.fridgeItemId === item.id).map((use) => ({ ...use, date })),
        );
        expect(uses.reduce((grams, use) => grams + use.grams, 0)).toBeLessThanOrEqual(
          item.weightGrams + 0.01,
        );
        expect(uses.filter(({ date }) => isHeldBack(item, date))).toEqual([]);
      }
    }),
    { seed: 7, numRuns: 300 },
  );
});
