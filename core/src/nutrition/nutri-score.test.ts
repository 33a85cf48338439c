import { expect, test } from 'vitest';
import { nutriScore } from './nutri-score';

const WATER = {
  kj: 0,
  sugarsG: 0,
  saturatesG: 0,
  saltG: 0,
  fibreG: 0,
  proteinG: 0,
  fruitVegLegumesPct: 0,
  redMeat: false,
};
const pointsOf = (figures) => nutriScore({ ...WATER, ...figures }).points;

test.each([
  ['lentil soup', { kj: 260, saltG: 0.55, fibreG: 3.2, proteinG: 4.1, fruitVegLegumesPct: 45 }, -1, 'A'],
  ['sweetened yogurt', { kj: 330, sugarsG: 9, saturatesG: 1.5, saltG: 0.1, proteinG: 3.5 }, 2, 'B'],
  ['cheese pizza', { kj: 1000, sugarsG: 3, saturatesG: 4.5, saltG: 1.3, proteinG: 10 }, 12, 'D'],
  ['milk chocolate', { kj: 2300, sugarsG: 55, saturatesG: 19, saltG: 0.25, proteinG: 7 }, 32, 'E'],
])('%s gets its points and letter', (_, figures, points, letter) => {
  expect(nutriScore({ ...WATER, ...figures })).toEqual({ points, letter });
});

test('a figure must exceed a threshold to earn its point', () => {
  expect([0.6, 0.6001].map((saltG) => pointsOf({ saltG }))).toEqual([2, 3]);
  expect([40, 60, 80, 81].map((fruitVegLegumesPct) => pointsOf({ fruitVegLegumesPct }))).toEqual([
    0, -1, -2, -5,
  ]);
});

test('the letter changes after 0, 2, 10 and 18 points', () => {
  const letterAt = (points) => nutriScore({ ...WATER, saltG: points * 0.2 + 0.1 }).letter;
  expect([0, 1, 2, 3, 10, 11, 18, 19].map(letterAt).join('')).toBe('ABBCCDDE');
});

test('protein stops helping a food with 11 points against it', () => {
  expect(pointsOf({ saltG: 2.1, proteinG: 20 })).toBe(3);
  expect(pointsOf({ saltG: 2.3, proteinG: 20 })).toBe(11);
});

test('red meat earns at most 2 points for its protein', () => {
  expect([false, true].map((redMeat) => pointsOf({ proteinG: 25, redMeat }))).toEqual([-7, -2]);
});
