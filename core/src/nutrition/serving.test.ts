import { expect, test } from 'vitest';
import { findFood } from '../food';
import { nutritionPerServing } from './serving';

const of = (quantity, unit, name) => ({ name, quantity, unit });
const forOne = (...haveIngredients) =>
  nutritionPerServing({ servings: 1, haveIngredients, addIngredients: [] });

test('both lists count, shared out over the servings', () => {
  const [pasta, oil] = [findFood('pasta')!.nutrients, findFood('olive oil')!.nutrients];
  expect(
    nutritionPerServing({
      servings: 4,
      haveIngredients: [of(0.4, 'kg', 'pasta')],
      addIngredients: [of(4, 'tbsp', 'olive oil')],
    }),
  ).toMatchObject({
    kcal: Math.round(pasta.kcal + 0.15 * oil.kcal),
    fatG: Math.round(pasta.fatG + 0.15 * oil.fatG),
    uncounted: [],
  });
});

test('two eggs are weighed as eggs', () => {
  expect(forOne(of(2, 'pcs', 'œufs'))).toEqual(forOne(of(2 * findFood('egg')!.pieceGrams, 'g', 'egg')));
});

test('rice is dry unless the recipe says that it is cooked', () => {
  const dry = forOne(of(100, 'g', 'rice')).kcal;
  expect(forOne(of(100, 'g', 'uncooked rice')).kcal).toBe(dry);
  for (const name of ['cooked rice', 'leftover basmati rice', 'riz cuit']) {
    expect(forOne(of(100, 'g', name)).kcal).toBeLessThan(dry / 2);
  }
});

test('a tin of chickpeas counts without its liquid, and baked beans with their sauce', () => {
  const drained = Math.round(2.4 * findFood('chickpeas')!.nutrients.kcal);
  expect(forOne(of(400, 'g', 'chickpeas')).kcal).toBe(drained);
  expect(forOne(of(240, 'g', 'cooked chickpeas')).kcal).toBe(drained);
  expect(forOne(of(240, 'g', 'drained chickpeas')).kcal).toBe(drained);
  expect(forOne(of(400, 'g', 'baked beans')).kcal).toBe(4 * findFood('baked beans')!.nutrients.kcal);
});

test('a food that the catalogue lacks is named and not guessed at', () => {
  const carrots = of(200, 'g', 'carrots');
  expect(forOne(carrots, of(300, 'g', 'zorblax'))).toEqual({ ...forOne(carrots), uncounted: ['zorblax'] });
});

test('someone who roasts a chicken alone eats a helping of it', () => {
  expect(forOne(of(1, 'pcs', 'whole chicken'))).toEqual(forOne(of(250, 'g', 'whole chicken')));
});
