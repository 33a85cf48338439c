import { expect, test } from 'vitest';
import { completeItem } from '../fridge';
import { linkDraft, scaleDraft, scaleRecipe, screenRequest } from '.';

const TODAY = '2027-04-06';
const stocked = (name, rest = {}) => completeItem({ id: name, name, ...rest }, TODAY);
const kitchenOf = (...items) => ({ items, restrictions: {}, day: TODAY });
const screen = (ingredients, kitchen) => screenRequest({ ingredients, without: [] }, kitchen);
const draftOf = (...ingredients) => ({
  dish: 'd',
  kind: 'other',
  title: 'Supper',
  minutes: 9,
  servings: 2,
  ingredients,
  steps: [],
});

test('listed items come soonest first, then foods that were only named', () => {
  const kitchen = kitchenOf(stocked('cheddar'), stocked('Saumon'), stocked('rice'));
  expect(screen([{ name: 'leek' }, { name: 'cheese' }, { name: 'salmon' }], kitchen)).toMatchObject({
    listed: [{ name: 'Saumon', daysLeft: 2 }, { name: 'cheddar', daysLeft: 7 }, { name: 'leek' }],
    stock: [{ name: 'rice' }],
    leftOut: [],
  });
});

test('a fresh pack is cooked, and the old one beside it is not', () => {
  const kitchen = kitchenOf(stocked('ham', { id: 'old', expiresOn: '2027-04-01' }), stocked('ham'));
  expect(screen([{ name: 'ham' }], kitchen)).toMatchObject({
    listed: [{ daysLeft: 3 }],
    stock: [],
    leftOut: [],
  });
});

test('a leftover dish is never offered to a writer', () => {
  const curry = stocked('Chicken curry', { leftoverOf: ['chicken', 'rice'] });
  expect(screen([{ name: curry.name, fridgeItemId: curry.id }], kitchenOf(curry))).toMatchObject({
    listed: [],
    stock: [],
    leftOut: [{ name: 'Chicken curry', reason: 'unused' }],
  });
});

test('an unknown food past its date is up for review, not for renaming', () => {
  const old = stocked('Zorblax sausage', { expiresOn: '2027-04-01' });
  const kitchen = { ...kitchenOf(old), restrictions: { allergies: ['peanut'] } };
  expect(screen([old], kitchen).leftOut).toEqual([{ name: old.name, reason: 'past-date' }]);
});

test('two eggs in a photo cover two of the five that a recipe wants', () => {
  const eggs = (quantity) => ({ name: 'eggs', quantity, unit: 'pcs' });
  const recipe = linkDraft(draftOf(eggs(5)), kitchenOf(), screen([eggs(2)], kitchenOf()));
  expect([recipe.haveIngredients, recipe.addIngredients]).toEqual([[eggs(2)], [eggs(3)]]);
});

test('scaling gives amounts that can be measured', () => {
  const draft = draftOf(
    { name: 'rice', quantity: 125, unit: 'g' },
    { name: 'milk', quantity: 0.25, unit: 'l' },
  );
  expect(scaleDraft(draft, 3)).toMatchObject({
    servings: 3,
    ingredients: [{ quantity: 188 }, { quantity: 0.38 }],
  });
});

test("a recipe for four, cooked for one, takes a quarter of the food and of its steps' water", () => {
  const recipe = {
    servings: 4,
    haveIngredients: [{ name: 'rice', quantity: 280, unit: 'g' }],
    addIngredients: [{ name: 'onion', quantity: 2, unit: 'pcs' }],
    steps: ['Pour in 600 ml of water and simmer for 12 minutes.'],
  };
  expect(scaleRecipe(recipe, 1)).toMatchObject({
    haveIngredients: [{ quantity: 70 }],
    addIngredients: [{ quantity: 0.5 }],
    steps: ['Pour in 150 ml of water and simmer for 12 minutes.'],
  });
});
