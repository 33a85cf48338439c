import { afterEach, expect, test, vi } from 'vitest';
import {
  addDays,
  badgeColour,
  CATEGORIES,
  completeItem,
  daysBetween,
  estimateExpiry,
  inFridge,
  isHeldBack,
  isPastDate,
  localDay,
  toFinishSoon,
} from '..';

const TODAY = '2027-04-06';
const dueIn = (days, name = 'Milk', more = {}) => ({
  ...completeItem({ id: name, name, expiresOn: addDays(TODAY, days), expirySource: 'estimate' }, TODAY),
  ...more,
});

afterEach(() => void vi.unstubAllEnvs());

test('each category keeps for its days', () => {
  const days = CATEGORIES.map((category) => [category, daysBetween(TODAY, estimateExpiry(category, TODAY))]);
  expect(Object.fromEntries(days)).toEqual({
    dairy: 7,
    meat: 3,
    fish: 2,
    vegetables: 5,
    fruit: 6,
    bread: 4,
    'dry-goods': 180,
    other: 7,
  });
});

test.each([TODAY, '2027-03-28', '2027-10-31'])('badges hold from 00:01 to 23:59 on %s in Paris', (day) => {
  vi.stubEnv('TZ', 'Europe/Paris');
  const dates = [-1, 0, 1, 2, 3, 4].map((days) => addDays(day, days));
  for (const time of ['00:01', '02:30', '23:59']) {
    const today = localDay(new Date(`${day}T${time}`));
    expect(dates.map((date) => badgeColour(date, today))).toEqual([
      'red',
      'red',
      'red',
      'orange',
      'orange',
      'green',
    ]);
    expect(dates.filter((expiresOn) => isPastDate({ expiresOn }, today))).toEqual([dates[0]]);
  }
});

test('the fridge lists the soonest first, and Finish soon takes what is due within three days', () => {
  const items = [dueIn(4, 'Eggs'), dueIn(3, 'Ham'), dueIn(0, 'Cod', { status: 'eaten' }), dueIn(-2, 'Leeks')];
  expect(inFridge(items).map(({ name }) => name)).toEqual(['Leeks', 'Ham', 'Eggs']);
  expect(toFinishSoon(items, TODAY).map(({ name }) => name)).toEqual(['Ham', 'Leeks']);
});

test.each(['Chicken', 'Salmon', 'Milk', 'Zorblax'])(
  '%s is cooked on its date, and held back after it',
  (name) => {
    expect([0, -1].map((days) => isHeldBack(dueIn(days, name), TODAY))).toEqual([false, true]);
  },
);

test.each(['Apples', 'Carrots', 'Baguette', 'Pasta', 'Mustard'])(
  '%s is held back only past a date set by hand',
  (name) => {
    const heldBack = ['estimate', 'receipt', 'user'].map((expirySource) =>
      isHeldBack(dueIn(-1, name, { expirySource }), TODAY),
    );
    expect(heldBack).toEqual([false, false, true]);
  },
);

test('old leftovers are held back, though they are named after a vegetable', () => {
  expect(isHeldBack(dueIn(-1, 'Carrots', { leftoverOf: ['carrot'] }), TODAY)).toBe(true);
});
