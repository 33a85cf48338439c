import { expect, test } from 'vitest';
import { isPaid } from './billing';
import { countScans, dailyScans } from './quota';
import { scanDayAt } from './scan-day';
import { standingAt } from './tiers';

test.each([
  [0, 'bronze', 2, 5, 100],
  [90, 'bronze', 2, 5, 100],
  [100, 'silver', 3, 6, 300],
  [290, 'silver', 3, 6, 300],
  [300, 'gold', 4, 7, 800],
  [790, 'gold', 4, 7, 800],
  [800, 'platinum', 5, 8, undefined],
])(
  '%i points make a %s chef, with %i free or %i paid fridge scans a day',
  (points, tier, free, paid, next) => {
    expect([standingAt(points).tier, standingAt(points).nextTier?.points]).toEqual([tier, next]);
    expect(dailyScans({ isPro: false, points })).toEqual({ fridgeScans: free, dishScans: 2 });
    expect(dailyScans({ isPro: true, points })).toEqual({ fridgeScans: paid, dishScans: null });
  },
);

test('grace counts as paid, and a lapse in the middle of a day leaves no scans rather than fewer than none', () => {
  expect(['active', 'grace', 'expired'].map((status) => isPaid({ status }))).toEqual([true, true, false]);
  const counts = countScans({ isPro: false, points: 0 }, { fridgeScans: 4, dishScans: 9 });
  expect(counts).toMatchObject({ fridgeScansLeft: 0, dishScansLeft: 0 });
});

test('after scans at 23:50 in Paris, 00:10 is a new day', () => {
  const lastScan = scanDayAt(new Date('2027-04-06T23:50+02:00'), 'Europe/Paris');
  expect(scanDayAt(new Date('2027-04-07T00:10+02:00'), 'Europe/Paris', lastScan).day).toBe('2027-04-07');
});

test.each(['Pacific/Auckland', 'Pacific/Honolulu'])(
  'moving the phone to %s gives no extra day of scans',
  (zone) => {
    const lastScan = scanDayAt(new Date('2027-04-06T08:00+02:00'), 'Europe/Paris');
    for (const time of ['08:05', '23:00']) {
      expect(scanDayAt(new Date(`2027-04-06T${time}+02:00`), zone, lastScan).day).toBe('2027-04-06');
    }
  },
);
