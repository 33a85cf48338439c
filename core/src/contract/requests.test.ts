import { expect, test } from 'vitest';
import { codeAnswerSchema, userChangeSchema } from './account';
import { itemChangeSchema, newItemSchema } from './fridge-item';
import { fillPath } from './route';

const problemWith = (schema, input) => schema.safeParse(input).error?.issues[0].message;

test.each([
  [{ name: '  ' }, 'This cannot be empty.'],
  [{ name: 'a'.repeat(301) }, 'Use at most 300 characters.'],
  [{ name: 'Milk\0' }, 'This holds a character that cannot be stored.'],
  [{ name: '🥕'.slice(0, 1) }, 'This holds a character that cannot be stored.'],
  [{ quantity: 0 }, 'Use an amount above zero.'],
  [{ pricePaidEur: -1 }, 'A price cannot be negative.'],
  [{ expiresOn: '2027-02-29' }, 'Use a real date, written YYYY-MM-DD.'],
  [{ expiresOn: '2027-07-19T00:00:00Z' }, 'Use a real date, written YYYY-MM-DD.'],
  [{ expiresOn: '0027-07-19' }, 'Use a date between the years 2000 and 2199.'],
])('a bad item is refused with the cause (%#)', (fields, message) => {
  expect(problemWith(newItemSchema, { name: 'Milk', ...fields })).toBe(message);
});

test('emoji and dates in the past are saved, and prices in whole cents', () => {
  const typed = { name: ' 🥕 Carrots ', expiresOn: '2020-01-01', pricePaidEur: 1.239 };
  expect(newItemSchema.parse(typed)).toEqual({ ...typed, name: '🥕 Carrots', pricePaidEur: 1.24 });
});

test('a change holds only the fields that were given, and cannot rewrite what leftovers hold', () => {
  expect(itemChangeSchema.parse({ quantity: 2, leftoverOf: [] })).toStrictEqual({ quantity: 2 });
  expect(userChangeSchema.parse({ preferences: { servings: 3 } })).toStrictEqual({
    preferences: { servings: 3 },
  });
});

test.each([
  { preferences: { allergy: ['peanut'] } },
  { addTerms: { allergy: ['peanut'] } },
  { addTerms: { diets: ['vegn'] } },
])('the misspelt restriction %j is refused rather than dropped', (change) => {
  expect(problemWith(userChangeSchema, change)).toBeDefined();
});

test('an address and a code count as they are pasted', () => {
  const pasted = { email: ' Sam@Example.com ', code: '123 456\n' };
  expect(codeAnswerSchema.parse(pasted)).toEqual({ email: 'sam@example.com', code: '123456' });
});

test("a link's code stays inside its part of the path", () => {
  expect(fillPath('/shared/:code', { code: '../me?x' })).toBe('/shared/..%2Fme%3Fx');
});
