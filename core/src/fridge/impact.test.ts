import { expect, test } from 'vitest';
import { addMeals, addWaste, completeItem, NO_IMPACT, savingsFrom, wasteOf } from '..';

const food = (name, quantity, pricePaidEur) =>
  completeItem({ id: name, name, quantity, unit: 'g', pricePaidEur }, '2027-04-06');

test('500 g of chicken at €6 saves 0.5 kg, €6 and 1.25 kg of CO₂', () => {
  expect(savingsFrom([food('Chicken', 500, 6)])).toEqual({ savedGrams: 500, savedEur: 6, savedCo2Kg: 1.25 });
});

test('a missing price counts as €1 per 100 g, and a price of zero as zero', () => {
  expect([null, 0].map((price) => savingsFrom([food('Leeks', 250, price)]).savedEur)).toEqual([2.5, 0]);
});

test('months add up in whole cents, oldest first, also when a meal arrives late', () => {
  const meal = { savedGrams: 100, savedEur: 0.1, savedCo2Kg: 0.25, meals: 1 };
  const impact = ['2027-04', '2027-04', '2027-03']
    .map((month) => ({ ...meal, month }))
    .reduce(addMeals, NO_IMPACT);
  expect(impact).toMatchObject({ meals: 3, savedKg: 0.3, savedEur: 0.3 });
  expect(impact.months.map(({ month, savedEur }) => `${month} ${savedEur}`)).toEqual([
    '2027-03 0.1',
    '2027-04 0.2',
  ]);
});

test('waste saves nothing, is summed by food in either language, and can be taken back', () => {
  const items = [food('Milk', 250, 1), food('Poireaux', 200, 1), food('leek', 100, 1)];
  const impact = addWaste(
    NO_IMPACT,
    items.map((item) => wasteOf(item)),
  );
  expect(impact).toMatchObject({ savedKg: 0, wastedKg: 0.55, wastedEur: 3 });
  expect(impact.mostWasted).toMatchObject([{ name: 'leek', kg: 0.3, times: 2 }, { name: 'milk' }]);
  expect(addWaste(impact, [wasteOf(items[0], -1)])).toMatchObject({
    wastedKg: 0.3,
    mostWasted: [{ name: 'leek' }],
  });
});

test('leftovers that are thrown away are listed as leftovers, whatever their title names', () => {
  const leftovers = { ...food('Eggy bread with tomatoes', 300, 0), leftoverOf: {} };
  expect(addWaste(NO_IMPACT, [wasteOf(leftovers)]).mostWasted).toMatchObject([{ name: 'leftovers' }]);
});
