import fc from 'fast-check';
import { expect, test } from 'vitest';
import { completeItem, cookMeal, packsLeftOpen } from '..';

const CHICKEN = { name: 'Chicken', quantity: 500, unit: 'g', pricePaidEur: 6 };

/** Cooks from one item, meal after meal. */
function cookInTurn(food, gramsPerMeal) {
  let left = [completeItem({ ...food, id: 'a' }, '2027-04-06')];
  const saved = gramsPerMeal.map((grams) => {
    const uses = [grams].flat().map((grams) => ({ fridgeItemId: 'a', grams }));
    const { changed, savings } = cookMeal(
      left,
      { id: 'meal', cookedAt: '2027-04-06T18:00:00Z', uses },
      () => 'part',
    );
    left = changed.filter(({ status }) => status === 'active');
    return savings;
  });
  return {
    left,
    euros: saved.map(({ savedEur }) => savedEur),
    grams: saved.map(({ savedGrams }) => savedGrams),
  };
}

test('500 g at €6, cooked as 100 g and then 400 g, saves €1.20 and then €4.80', () => {
  expect(cookInTurn(CHICKEN, [100]).left).toMatchObject([{ id: 'a', quantity: 400, pricePaidEur: 4.8 }]);
  expect(cookInTurn(CHICKEN, [100, 400])).toEqual({ left: [], euros: [1.2, 4.8], grams: [100, 400] });
});

test('0.1 kg taken three times from 0.3 kg leaves no row, and no cent', () => {
  const mince = { name: 'Mince', quantity: 0.3, unit: 'kg', pricePaidEur: 1 };
  expect(cookInTurn(mince, [100, 100, 100])).toEqual({
    left: [],
    euros: [0.33, 0.34, 0.33],
    grams: [100, 100, 100],
  });
});

test('a crumb goes with the meal, and no more counts than was there', () => {
  expect(cookInTurn(CHICKEN, [495])).toEqual({ left: [], euros: [6], grams: [500] });
  expect(cookInTurn(CHICKEN, [[400, 400], 100])).toEqual({ left: [], euros: [6, 0], grams: [500, 0] });
});

test('however an item is split, its grams and cents add up', () => {
  const whole = (max) => fc.integer({ min: 1, max });
  const total = (numbers) => numbers.reduce((sum, number) => sum + number, 0);
  const addsUp = fc.property(
    whole(12),
    whole(2000),
    fc.nat(3000),
    fc.array(whole(400)),
    (quantity, weightGrams, cents, meals) => {
      const eggs = { name: 'Eggs', quantity, unit: 'pcs', weightGrams, pricePaidEur: cents / 100 };
      const { left, euros, grams } = cookInTurn(eggs, [...meals, weightGrams]);
      expect([left, total(grams), Math.round(total(euros) * 100)]).toEqual([[], weightGrams, cents]);
      expect(Math.min(...euros)).toBeGreaterThanOrEqual(0);
    },
  );
  fc.assert(addsUp, { seed: 1, numRuns: 300 });
});

test('half a tin or carton is proposed a new date, but not rice, eggs or what is in the freezer', () => {
  const items = [
    { name: 'Chickpeas' },
    { name: 'UHT cream', category: 'dry-goods' },
    { name: 'Rice' },
    { name: 'Eggs' },
    { name: 'Milk', freezer: 'frozen' },
    { name: 'Fish fingers' },
    { name: 'Coconut milk' },
  ].map((food) => completeItem({ ...food, id: food.name }, '2027-04-06'));
  const uses = items.slice(0, -1).map(({ id }) => ({ fridgeItemId: id, grams: 100 }));
  expect(packsLeftOpen(items, uses, '2027-04-06')).toMatchObject(
    items.slice(0, 2).map((item) => ({ item, change: { opened: true, expiresOn: '2027-04-09' } })),
  );
});

test.each([
  [250, 'g', true],
  [650, 'g', false],
  [0.5, 'pcs', true],
  [2, 'pcs', false],
])('%d %s of chickpeas is the last tin: %s', (quantity, unit, isLast) => {
  const rest = completeItem({ id: 'a', name: 'Chickpeas', quantity, unit }, '2027-04-06');
  expect(packsLeftOpen([rest], [{ fridgeItemId: 'a', grams: 150 }], '2027-04-06')).toMatchObject([
    { isLast },
  ]);
});
