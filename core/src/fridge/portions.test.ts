import { expect, test } from 'vitest';
import { completeItem, inKitchenUnit } from '..';

test.each([
  ['Onions', 0.945, 'kg', 945, 55, '945 g'],
  ['Milk', 1, 'l', 1030, 200, '1000 ml'],
  ['Eggs', 6, 'pcs', 300, 100, '6 pcs'],
  ['Lemons', 2, 'pcs', 200, 50, '2 pcs'],
  ['Yogurt', 3, 'pcs', 375, 80, '375 g'],
  ['Yogurt', 2.36, 'pcs', 295, undefined, '295 g'],
])('%s, %d %s', (name, quantity, unit, weightGrams, grams, measured) => {
  const item = inKitchenUnit(
    completeItem({ id: 'a', name, quantity, unit, weightGrams }, '2027-04-06'),
    grams,
  );
  expect(`${item.quantity} ${item.unit}`).toBe(measured);
});
