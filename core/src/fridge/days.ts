/** A calendar day, `YYYY-MM-DD`. Days sort and compare as text. */
export type Day = string;

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

export function addDays(day: Day, days: number): Day {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: Day, to: Day): number {
  return Math.round((Date.parse(to) - Date.parse(from)) / DAY_MS);
}

/** The day on this device's own clock. */
export function localDay(instant: Date): Day {
  return new Date(instant.getTime() - instant.getTimezoneOffset() * MINUTE_MS).toISOString().slice(0, 10);
}

/** An hour of a day on this device's own clock. */
export function localInstant(day: Day, hour: number): Date {
  const date = new Date(day);
  return new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate(), hour);
}

// Making a formatter costs far more than using one.
const calendars = new Map<string, Intl.DateTimeFormat>();

function calendarOf(timeZone: string): Intl.DateTimeFormat {
  const key = timeZone.toLowerCase();
  const calendar =
    calendars.get(key) ??
    new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
  calendars.set(key, calendar);
  return calendar;
}

export function isTimeZone(name: string): boolean {
  try {
    return /^[a-z]/i.test(name) && Boolean(calendarOf(name));
  } catch {
    return false;
  }
}

export function dayIn(timeZone: string, instant: Date): Day {
  const [month, day, year] = calendarOf(timeZone).format(instant).split('/');
  return `${year}-${month}-${day}`;
}

/** Found by halving, since a clock change can shorten a day, lengthen it or skip its midnight. */
export function nextMidnightIn(timeZone: string, instant: Date): Date {
  const today = dayIn(timeZone, instant);
  let stillToday = Math.floor(instant.getTime() / MINUTE_MS);
  let tomorrow = stillToday + (2 * DAY_MS) / MINUTE_MS;
  while (tomorrow - stillToday > 1) {
    const minute = Math.floor((stillToday + tomorrow) / 2);
    if (dayIn(timeZone, new Date(minute * MINUTE_MS)) > today) tomorrow = minute;
    else stillToday = minute;
  }
  return new Date(tomorrow * MINUTE_MS);
}
