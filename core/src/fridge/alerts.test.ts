import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { addDays, alertsFor, completeItem } from '..';

const TODAY = '2027-04-06';
const EVENING = new Date('2027-04-06T18:00:00+02:00');
const dueIn = (days, name = 'Fish') =>
  completeItem({ id: name, name, expiresOn: addDays(TODAY, days) }, TODAY);

beforeEach(() => void vi.stubEnv('TZ', 'Europe/Paris'));
afterEach(() => void vi.unstubAllEnvs());

test('an item is named at 09:00 on its lead day and on its day, until it is eaten', () => {
  const fish = dueIn(2);
  expect(alertsFor([fish], 1, EVENING)).toMatchObject([
    { at: new Date('2027-04-07T09:00:00+02:00'), dueToday: [], dueAfterLead: [fish] },
    { at: new Date('2027-04-08T09:00:00+02:00'), dueToday: [fish], dueAfterLead: [] },
  ]);
  expect(alertsFor([{ ...fish, status: 'eaten' }], 1, EVENING)).toEqual([]);
});

test('mornings that have passed are skipped', () => {
  expect(alertsFor([dueIn(2), dueIn(0), dueIn(-3)], 3, EVENING)).toMatchObject([{ day: '2027-04-08' }]);
  expect(alertsFor([dueIn(0)], 1, new Date('2027-04-06T08:59:00+02:00'))).toMatchObject([{ day: TODAY }]);
});

test('120 items on 100 dates give the 60 soonest mornings, in whatever order they were added', () => {
  const items = Array.from({ length: 120 }, (_, index) => dueIn(1 + ((index * 37) % 100), `Food ${index}`));
  const alerts = alertsFor(items, 2, EVENING);
  expect(alerts.map(({ day }) => day)).toEqual(
    Array.from({ length: 60 }, (_, index) => addDays(TODAY, index + 1)),
  );
  expect(alerts[0].dueToday.map(({ name }) => name)).toEqual(['Food 0', 'Food 100']);
  expect(alertsFor([...items].reverse(), 2, EVENING)).toEqual(alerts);
});

test("09:00 is on the phone's clock, across a clock change and after a flight", () => {
  const instants = () =>
    alertsFor([{ ...dueIn(0), expiresOn: '2027-10-31' }], 1, EVENING).map(({ at }) => at);
  expect(instants()).toEqual([new Date('2027-10-30T09:00+02:00'), new Date('2027-10-31T09:00+01:00')]);
  vi.stubEnv('TZ', 'America/Martinique');
  expect(instants()).toEqual([new Date('2027-10-30T09:00-04:00'), new Date('2027-10-31T09:00-04:00')]);
});
