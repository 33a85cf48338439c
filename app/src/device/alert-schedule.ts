import type { MorningAlert } from '@zestover/core';
import { alertWords } from '../i18n/fridge';
import type { Alerts, PendingAlert } from './device';

const isSame = (a: PendingAlert, b: PendingAlert) =>
  a.at === b.at && a.title === b.title && a.body === b.body;

async function replacePending(alerts: Alerts, wanted: PendingAlert[]) {
  const pending = await alerts.pending();
  for (const alert of pending) {
    if (!wanted.some((other) => isSame(alert, other))) await alerts.cancel(alert.at);
  }
  for (const alert of wanted) {
    if (!pending.some((other) => isSame(alert, other))) await alerts.schedule(alert);
  }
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
