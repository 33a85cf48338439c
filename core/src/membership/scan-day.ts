import { dayIn, nextMidnightIn, type Day } from '../fridge/days';

export interface ScanDay {
  day: Day;
  resetsAt: string;
}

/**
 * The day that a scan made now counts towards. The last scan's day runs on until it has ended both in the
 * zone of that scan and in the present one, so that changing zone never yields an extra day's scans.
 */
export function scanDayAt(now: Date, timeZone: string, lastScan?: ScanDay): ScanDay {
  if (lastScan) {
    let end = new Date(lastScan.resetsAt);
    while (dayIn(timeZone, end) <= lastScan.day) end = nextMidnightIn(timeZone, end);
    if (now < end) return { day: lastScan.day, resetsAt: end.toISOString() };
  }
  return { day: dayIn(timeZone, now), resetsAt: nextMidnightIn(timeZone, now).toISOString() };
}
