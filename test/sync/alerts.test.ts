import { addDays, alertsFor, completeItem, localInstant } from '@zestover/core';
import { expect, test, vi } from 'vitest';
import { scheduleAlerts } from '../../app/src/device/alert-schedule';
import { TODAY, useStillClock } from './phone';

useStillClock();

const dueIn = (days, name) => completeItem({ id: name, name, expiresOn: addDays(TODAY, days) }, TODAY);
const morning = (days) => localInstant(addDays(TODAY, days), 9).toISOString();
const [salmon, milk] = [dueIn(4, 'Salmon'), dueIn(10, 'Milk')];

/** One run of the app, on a phone whose system holds `pending`. */
function launch(pending = new Map()) {
  const alerts = {
    pending: async () => [...pending.values()],
    cancel: vi.fn(async (at) => pending.delete(at)),
    schedule: vi.fn(async (alert) => {
      if (Date.parse(alert.at) <= Date.now()) throw new Error('Time interval must be greater than 0');
      expect(pending.set(alert.at, alert).size).toBeLessThanOrEqual(64);
    }),
  };
  return {
    ...alerts,
    pending,
    bringIntoLine: (items, leadDays = 1) => scheduleAlerts(alerts, alertsFor(items, leadDays, new Date())),
    texts: () => Object.fromEntries([...pending.values()].map(({ at, body }) => [at, body])),
  };
}

test('alerts name the food, follow its date and the lead time, and go when it does', async () => {
  const phone = launch();
  await phone.bringIntoLine([salmon, dueIn(5, 'Eggs')]);
  expect(phone.texts()).toEqual({
    [morning(3)]: 'Tomorrow: Salmon.',
    [morning(4)]: 'Today: Salmon. Tomorrow: Eggs.',
    [morning(5)]: 'Today: Eggs.',
  });
  await phone.bringIntoLine([dueIn(7, 'Salmon')], 3);
  expect(phone.texts()).toEqual({ [morning(4)]: 'In 3 days: Salmon.', [morning(7)]: 'Today: Salmon.' });
  await phone.bringIntoLine([]);
  expect(phone.texts()).toEqual({});
});

test('an alert that is right is left alone, except once after each start, when the system may have dropped it', async () => {
  const phone = launch();
  await phone.bringIntoLine([salmon]);
  await phone.bringIntoLine([salmon, milk]);
  expect([phone.schedule.mock.calls.length, phone.cancel.mock.calls.length]).toEqual([4, 0]);

  const restarted = launch(phone.pending);
  await restarted.bringIntoLine([salmon, milk]);
  expect([restarted.schedule.mock.calls.length, restarted.pending.size]).toEqual([4, 4]);
});

test('the phone never holds more than 64, even while all of them move', async () => {
  const phone = launch();
  const dueFrom = (first) =>
    Array.from({ length: 120 }, (_, index) => dueIn(first + (index % 100), `Food ${index}`));
  await phone.bringIntoLine(dueFrom(200));
  await phone.bringIntoLine(dueFrom(3));
  expect(Object.keys(phone.texts())).toEqual(Array.from({ length: 60 }, (_, index) => morning(2 + index)));
});

test('signing out while alerts are being set leaves none', async () => {
  const phone = launch();
  await Promise.all([phone.bringIntoLine([salmon, milk]), phone.bringIntoLine([])]);
  expect(phone.texts()).toEqual({});
});

test('09:00 passing in the middle costs no later alert, and a failure is made good next time', async () => {
  const phone = launch();
  phone.schedule.mockRejectedValueOnce(new Error('Busy'));
  await expect(phone.bringIntoLine([salmon])).rejects.toThrow('Busy');
  const second = phone.bringIntoLine([salmon]);
  vi.setSystemTime(morning(3));
  await second;
  expect(phone.texts()).toEqual({ [morning(4)]: 'Today: Salmon.' });
});
