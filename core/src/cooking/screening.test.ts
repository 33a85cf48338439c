import { expect, test } from 'vitest';
import { completeItem, needsPlainerName, objectionToItem, objectionToName, plainFoodIn } from '..';

const PEANUT = { allergies: ['peanut'] };

test.each([
  ['satay sauce', PEANUT, { reason: 'conflict', restriction: 'peanut' }],
  ['lardons', { diets: ['vegetarian'] }, { reason: 'conflict', restriction: 'vegetarian' }],
  ['bin bags', {}, { reason: 'not-food' }],
  ['zorblax', PEANUT, { reason: 'unrecognised' }],
  ['zorblax', {}, undefined],
  ['leeks', PEANUT, undefined],
])('%s for a cook with %j: %j', (name, restrictions, objection) => {
  expect(objectionToName(name, restrictions)).toEqual(objection);
});

test('old fish is left out for its date, unless an allergy is the graver reason', () => {
  const cod = completeItem({ id: 'a', name: 'Cod' }, '2027-04-01');
  expect(objectionToItem(cod, {}, '2027-04-06')).toEqual({ reason: 'past-date' });
  expect(objectionToItem(cod, { allergies: ['fish'] }, '2027-04-06')).toMatchObject({ reason: 'conflict' });
});

test('a new name is asked for only where it would help', () => {
  const names = ['Zorblax saucisse', 'Zorblax peanuts', 'Salad dressing', 'Leeks'];
  expect(names.filter((name) => needsPlainerName(name, PEANUT))).toEqual(['Zorblax saucisse']);
  expect(needsPlainerName('Zorblax saucisse', { diets: ['gluten-free'] })).toBe(false);
});

test.each([
  ['Zorblax saucisse', 'sausage'],
  ['Zorblax chicken with almonds', undefined],
  ['Lindt excellence noi', undefined],
  ['Zorblax', undefined],
])('the plain food proposed for %s is %s', (name, food) => {
  expect(plainFoodIn(name)?.name).toBe(food);
});
