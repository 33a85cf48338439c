import { expect, test } from 'vitest';
import { completeItem, linkToFridge } from '..';

const TODAY = '2027-04-06';
const amount = (name, quantity, unit = 'g') => ({ name, quantity, unit });
const stock = (food, more = {}) => completeItem({ id: food.name, ...food, ...more }, TODAY);

function link(addIngredients, items, { restrictions = {}, ...recipe } = {}) {
  return linkToFridge(
    { haveIngredients: [], addIngredients, ...recipe },
    { items, restrictions, day: TODAY },
  );
}

test('when a recipe wants 1 l and 0.5 l is there, 0.5 l counts and the rest is to add', () => {
  expect(link([amount('milk', 1, 'l')], [stock(amount('Lait', 500, 'ml'))])).toEqual({
    haveIngredients: [{ ...amount('milk', 0.5, 'l'), fridgeItemId: 'Lait' }],
    addIngredients: [amount('milk', 0.5, 'l')],
    uses: [{ fridgeItemId: 'Lait', grams: 500 }],
  });
});

test('nobody is sent to the shop for the last tenth', () => {
  const { addIngredients, uses } = link([amount('pasta', 200)], [stock(amount('Pasta', 185))]);
  expect([addIngredients, uses]).toEqual([[], [{ fridgeItemId: 'Pasta', grams: 185 }]]);
});

test('the soonest pack is used first, and no gram twice', () => {
  const packs = [
    stock(amount('Cheddar', 100), { id: 'fresh' }),
    stock(amount('Cheddar', 100), { id: 'old', expiresOn: TODAY }),
  ];
  expect(link([amount('cheddar', 150)], packs).uses).toEqual([
    { fridgeItemId: 'old', grams: 100 },
    { fridgeItemId: 'fresh', grams: 50 },
  ]);
  expect(link([amount('cheddar', 150), amount('cheese', 150)], packs).addIngredients).toEqual([
    amount('cheese', 100),
  ]);
});

test('cheddar does for cheese, but cheese not for cheddar', () => {
  expect(link([amount('cheese', 50)], [stock(amount('Cheddar', 100))]).uses).toHaveLength(1);
  expect(link([amount('cheddar', 50)], [stock(amount('Cheese', 100))]).uses).toEqual([]);
});

test('pieces are drawn at the weight of the pieces at home', () => {
  const eggs = stock(amount('Eggs', 6, 'pcs'), { weightGrams: 420 });
  expect(link([amount('egg', 2, 'pcs')], [eggs]).uses).toEqual([{ fridgeItemId: 'Eggs', grams: 140 }]);
});

test.each([
  ['a removed chip', {}, { without: ['lait'] }],
  ['an allergen', {}, { restrictions: { allergies: ['milk'] } }],
  ['food past its date', { expiresOn: '2027-04-05' }, {}],
])('%s is never under "You have"', (_, item, recipe) => {
  const milk = amount('milk', 200, 'ml');
  expect(link([milk], [stock(milk, item)], recipe)).toEqual({
    haveIngredients: [],
    addIngredients: [milk],
    uses: [],
  });
});

test('water is in neither list, and cupboard basics close "To add"', () => {
  const { addIngredients } = link(
    [amount('salt', 1, 'pinch'), amount('water', 1, 'l'), amount('leek', 200)],
    [],
  );
  expect(addIngredients.map(({ name }) => name)).toEqual(['leek', 'salt']);
});

test('linked afresh, an eaten item moves to "To add" and a food that the cook only named stays', () => {
  const named = { haveIngredients: [amount('tomato', 2, 'pcs')] };
  const { haveIngredients, addIngredients } = link(
    [amount('leek', 400)],
    [stock(amount('Leeks', 100))],
    named,
  );
  expect(link(addIngredients, [], { haveIngredients })).toEqual({
    ...named,
    addIngredients: [amount('leek', 400)],
    uses: [],
  });
});

test('of two packs with one date, the open one is finished first', () => {
  const packs = [
    stock(amount('Feta', 200), { id: 'a' }),
    stock(amount('Feta', 200), { id: 'b', opened: true }),
  ];
  expect(link([amount('feta', 100)], packs).uses).toEqual([{ fridgeItemId: 'b', grams: 100 }]);
});
