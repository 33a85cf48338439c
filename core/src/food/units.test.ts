import { expect, test } from 'vitest';
import { inHandiestUnit, weigh } from './units';

test('a millilitre weighs a gram, and an unknown piece 100 g', () => {
  const weights = ['kg', 'l', 'cl', 'tbsp', 'tsp', 'pcs'].map((unit) => weigh({ quantity: 1.1, unit }));
  expect(weights).toEqual([1100, 1100, 11, 16.5, 5.5, 110]);
  expect(weigh({ quantity: 6, unit: 'pcs' }, 55)).toBe(330);
});

test.each([
  [1500, 'g', 1.5, 'kg'],
  [0.25, 'kg', 250, 'g'],
  [20, 'cl', 200, 'ml'],
  [120, 'cl', 1.2, 'l'],
  [2000, 'pcs', 2000, 'pcs'],
])('%d %s is shown as %d %s', (quantity, unit, shownQuantity, shownUnit) => {
  expect(inHandiestUnit({ quantity, unit })).toEqual({ quantity: shownQuantity, unit: shownUnit });
});
