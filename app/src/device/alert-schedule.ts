import type { MorningAlert } from '@zestover/core';
import { alertWords } from '../i18n/fridge';
import type { Alerts, PendingAlert } from './device';

const isSame = (a: PendingAlert, b: PendingAlert) =>
  a.at === b.at && a.title === b.title && a.body === b.body;

/** Android drops the alarms of an app that is force-stopped but still lists them, so each run sets all anew once. */
const setInThisRun = new WeakSet<Alerts>();

async function replacePending(alerts: Alerts, wanted: PendingAlert[]) {
  const pending = await alerts.pending();
  for (const alert of pending) {
    if (!wanted.some((other) => isSame(alert, other))) await alerts.cancel(alert.at);
  }
  const standing = setInThisRun.has(alerts) ? pending : [];
  for (const alert of wanted) {
    // iOS refuses an instant that has passed, as 09:00 may have while this waited its turn.
    const isAhead = Date.parse(alert.at) > Date.now();
    if (isAhead && !standing.some((other) => isSame(alert, other))) await alerts.schedule(alert);
  }
  setInThisRun.add(alerts);
}

let lastTurn: Promise<unknown> = Promise.resolve();

/** Brings the phone's pending alerts into line. Calls take turns, so the last one decides. */
export function scheduleAlerts(alerts: Alerts, mornings: MorningAlert[]): Promise<void> {
  const wanted = mornings.map((morning) => ({
    at: morning.at.toISOString(),
    ...alertWords.notification(morning),
  }));
  const turn = Promise.allSettled([lastTurn]).then(() => replacePending(alerts, wanted));
  lastTurn = turn;
  return turn;
}
