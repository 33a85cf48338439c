import type { FridgeItem } from '../contract/fridge-item';
import { addDays, localInstant, type Day } from './days';
import { inFridge } from './expiry';

const ALERT_HOUR = 9;
/** iOS holds 64 pending notifications. */
const MORNINGS_AHEAD = 60;

export interface MorningAlert {
  day: Day;
  at: Date;
  dueToday: FridgeItem[];
  dueAfterLead: FridgeItem[];
}

/** The alerts that should be pending: one for each morning on which something is due, or soon will be. */
export function alertsFor(items: readonly FridgeItem[], leadDays: number, now: Date): MorningAlert[] {
  const dueOn = new Map<Day, FridgeItem[]>();
  for (const item of inFridge(items)) {
    const sameDay = dueOn.get(item.expiresOn);
    if (sameDay) sameDay.push(item);
    else dueOn.set(item.expiresOn, [item]);
  }
  const mornings = new Set([...dueOn.keys()].flatMap((day) => [addDays(day, -leadDays), day]));
  return [...mornings]
    .sort()
    .map((day) => ({
      day,
      at: localInstant(day, ALERT_HOUR),
      dueToday: dueOn.get(day) ?? [],
      dueAfterLead: dueOn.get(addDays(day, leadDays)) ?? [],
    }))
    .filter((alert) => alert.at > now)
    .slice(0, MORNINGS_AHEAD);
}
