import { afterEach, expect, test, vi } from 'vitest';
import {
  addDays,
  changeItem,
  completeItem,
  dayIn,
  itemChangeSchema,
  localDay,
  localInstant,
  nextMidnightIn,
} from '..';

afterEach(() => void vi.unstubAllEnvs());

test.each([
  ['Europe/Paris', -120],
  ['America/Martinique', 240],
  ['Pacific/Auckland', -720],
])('19 July picked in %s stays 19 July, however often it is saved', (zone, offset) => {
  let item = completeItem({ id: 'a', name: 'Milk', expiresOn: '2027-07-19' }, '2027-07-10');
  for (const hour of [0, 1, 11, 12, 22, 23]) {
    vi.stubEnv('TZ', zone);
    const shown = localInstant(item.expiresOn, hour);
    expect([shown.getTimezoneOffset(), shown.getMonth(), shown.getDate()]).toEqual([offset, 6, 19]);
    const sent = JSON.stringify({ expiresOn: localDay(shown) });

    vi.stubEnv('TZ', 'America/Los_Angeles');
    item = changeItem(item, itemChangeSchema.parse(JSON.parse(sent)), new Date());
    expect(item.expiresOn).toBe('2027-07-19');
  }
});

test('days are counted across month ends, leap days and clock changes', () => {
  vi.stubEnv('TZ', 'Europe/Paris');
  expect([
    addDays('2028-02-28', 1),
    addDays('2027-12-31', 1),
    addDays('2027-10-30', 2),
    addDays('2027-03-29', -2),
  ]).toEqual(['2028-02-29', '2028-01-01', '2027-11-01', '2027-03-27']);
});

test.each([
  ['Europe/Paris', '2027-03-27T23:00:00Z', '2027-03-28', '2027-03-28T22:00:00Z'],
  ['Europe/Paris', '2027-10-30T22:00:00Z', '2027-10-31', '2027-10-31T23:00:00Z'],
  ['Asia/Kathmandu', '2027-04-06T18:14:59Z', '2027-04-06', '2027-04-06T18:15:00Z'],
])('in %s at %s it is %s, until %s', (zone, instant, day, midnight) => {
  expect(dayIn(zone, new Date(instant))).toBe(day);
  expect(nextMidnightIn(zone, new Date(instant))).toEqual(new Date(midnight));
});
