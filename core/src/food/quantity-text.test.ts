import { expect, test } from 'vitest';
import { priceField, quantityField } from '../contract/fields';
import { readNamedAmount, readNumber, typedNumber } from './quantity-text';

test.each(
  Object.entries({
    '1,5': 1.5,
    1.5: 1.5,
    '1,42 €': 1.42,
    '€3': 3,
    '2€50': 2.5,
    ',5': 0.5,
    '0,922': 0.922,
    '1½': 1.5,
    '1/2': 0.5,
    '1\u202f000': 1000,
  }),
)('"%s" reads as %d', (typed, value) => {
  expect(readNumber(typed)).toEqual({ value });
});

test.each([
  ['1,2,3', 'Use only one decimal point or comma.'],
  ['-1', 'This cannot be negative.'],
  ['two', 'Use digits only, as in 1.5.'],
  ['1/0', 'Use digits only, as in 1.5.'],
  [' ', 'Enter a number.'],
  ['1,500', 'This could mean 1.5 or 1500. Type one of those.'],
])('"%s" is refused: %s', (typed, problem) => {
  expect(readNumber(typed)).toEqual({ problem });
});

test('a price may be left blank, and a quantity may be neither blank nor zero', () => {
  expect(['', '0'].map((typed) => typedNumber(priceField.nullable()).parse(typed))).toEqual([null, 0]);
  const problems = ['', '0'].map(
    (typed) => typedNumber(quantityField).safeParse(typed).error.issues[0].message,
  );
  expect(problems).toEqual(['Enter a number.', 'Use an amount above zero.']);
});

test.each([
  ['500 g flour', 'flour', 500, 'g'],
  ['milk 1,5 L', 'milk', 1.5, 'l'],
  ['20cl de crème', 'crème', 200, 'ml'],
  ['6 œufs', 'œufs', 6, 'pcs'],
  ['2 lemons', 'lemons', 2, 'pcs'],
  ['yoghurt x4', 'yoghurt', 4, 'pcs'],
  ['yoghurt x 4', 'yoghurt', 4, 'pcs'],
])('"%s" goes on the list as %s, %d %s', (typed, name, quantity, unit) => {
  expect(readNamedAmount(typed)).toEqual({ name, amount: { quantity, unit } });
});

test.each(['7up', 'farine T55', '00 flour', '70% chocolate'])(
  'the number in "%s" is part of the name',
  (name) => {
    expect(readNamedAmount(name)).toEqual({ name });
  },
);
