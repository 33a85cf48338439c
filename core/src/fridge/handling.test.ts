import { describe, expect, test } from 'vitest';
import {
  completeItem,
  cookMeal,
  handlingsFor,
  leftoversOf,
  linkToFridge,
  newItemSchema,
  objectionToItem,
  stillGoodUntil,
} from '..';

const TODAY = '2027-04-06';

function proposals(name, expiresOn, more = {}) {
  const handlings = handlingsFor(completeItem({ id: 'a', name, expiresOn, ...more }, TODAY), TODAY);
  return Object.fromEntries(handlings.map(({ action, change }) => [action, change.expiresOn]));
}

test('cream that is due tomorrow is still due tomorrow once opened', () => {
  expect(proposals('Cream', '2027-04-07').opened).toBe('2027-04-07');
});

test('an unknown food keeps three days opened and 90 frozen, and is opened only once', () => {
  expect(proposals('Zorblax', '2027-06-01')).toEqual({ opened: '2027-04-09', frozen: '2027-07-05' });
  expect(proposals('Zorblax', '2027-06-01', { opened: true })).toEqual({ frozen: '2027-07-05' });
});

test('frozen food can only be thawed, and is then due tomorrow', () => {
  expect(proposals('Chicken', '2027-07-05', { freezer: 'frozen' })).toEqual({ thawed: '2027-04-07' });
});

test('a bag of rice has no opened life, and what was bought frozen can only be thawed', () => {
  expect(proposals('Basmati rice', '2027-10-03')).not.toHaveProperty('opened');
  expect(proposals('Fish fingers', '2027-10-03')).toEqual({ thawed: '2027-04-07' });
  expect(Object.keys(proposals('Chicken nuggets', '2027-04-16'))).toEqual(['opened', 'frozen']);
});

test('onions that are still good get their shelf life again, and anything riskier gets a day', () => {
  const until = (name, more) => stillGoodUntil(completeItem({ id: 'a', name, ...more }, '2026-01-01'), TODAY);
  expect([until('Onions'), until('Rice')]).toEqual(['2027-04-11', '2027-05-06']);
  for (const day of [
    until('Salmon'),
    until('Oat milk', { opened: true }),
    until('Peas', { freezer: 'thawed' }),
  ])
    expect(day).toBe('2027-04-07');
});

test('freezing is offered up to the date, and not past it or after thawing', () => {
  expect(proposals('Chicken', TODAY)).toHaveProperty('frozen');
  expect(proposals('Chicken', '2027-04-05')).not.toHaveProperty('frozen');
  expect(proposals('Chicken', '2027-04-07', { freezer: 'thawed' })).not.toHaveProperty('frozen');
});

describe('leftovers', () => {
  const recipe = {
    title: 'Chicken and rice',
    servings: 4,
    haveIngredients: [{ name: 'chicken', quantity: 500, unit: 'g' }],
    addIngredients: [
      { name: 'rice', quantity: 270, unit: 'g' },
      { name: 'soy sauce', quantity: 2, unit: 'tbsp' },
    ],
    steps: ['Fry the chicken and boil the rice.', 'Top with crushed peanuts and a little zorblax.'],
  };
  const saved = (restrictions) =>
    completeItem({ ...newItemSchema.parse(leftoversOf(recipe, 1, TODAY, restrictions)), id: 'a' }, TODAY);

  test('keep three days, and weigh their share of the dish', () => {
    expect(saved({})).toMatchObject({ name: 'Chicken and rice', expiresOn: '2027-04-09', weightGrams: 200 });
  });

  test.each(['soy', 'gluten', 'peanut'])(
    'still hold %s when that allergy is declared later',
    (restriction) => {
      expect(objectionToItem(saved({}), { allergies: [restriction] }, TODAY)).toEqual({
        reason: 'conflict',
        restriction,
      });
    },
  );

  test("still hold a garnish that only the cook's own term names", () => {
    const restrictions = { allergies: ['Zorblax'] };
    expect(objectionToItem(saved(restrictions), restrictions, TODAY)).toEqual({
      reason: 'conflict',
      restriction: 'Zorblax',
    });
    expect(objectionToItem(saved({ allergies: ['egg'] }), { allergies: ['egg'] }, TODAY)).toBeUndefined();
  });

  test('never count as saved a second time', () => {
    const meal = { id: 'meal', cookedAt: `${TODAY}T18:00:00Z`, uses: [{ fridgeItemId: 'a', grams: 100 }] };
    const { changed, savings } = cookMeal([saved({})], meal, () => 'b');
    expect(changed).toMatchObject([
      { status: 'eaten' },
      { status: 'active', leftoverOf: saved({}).leftoverOf },
    ]);
    expect(savings).toEqual({ savedGrams: 0, savedEur: 0, savedCo2Kg: 0 });
  });

  test('do not stand in for the foods in their name', () => {
    const needs = {
      haveIngredients: [],
      addIngredients: [...recipe.haveIngredients, ...recipe.addIngredients],
    };
    expect(linkToFridge(needs, { items: [saved({})], restrictions: {}, day: TODAY }).uses).toEqual([]);
  });
});
