import { dayField, daysBetween, foldText, type Day, type Receipt } from '@zestover/core';

const OLD_AFTER_DAYS = 14;
/** A date without a year that lies further ahead than this is last year's. */
const HALF_A_YEAR_DAYS = 183;

const MONTHS = 'jan feb|fev mar apr|avr may|mai jun|juin jul|juil aug|aou sep oct nov dec'
  .split(' ')
  .map((names) => new RegExp(`(?<![a-z])(?!mardi)(${names})`));

/** Tills write the day first, except in these currencies' countries. Canada's do both. */
const MONTH_FIRST = ['USD'];
const EITHER_ORDER = ['CAD', null];

function toDay(year: number | undefined, month: number, date: number, today: Day): Day[] {
  const write = (fullYear: number) =>
    [fullYear, month, date].map((part) => String(part).padStart(2, '0')).join('-');
  const thisYear = Number(today.slice(0, 4));
  const nearestYear = daysBetween(today, write(thisYear)) > HALF_A_YEAR_DAYS ? thisYear - 1 : thisYear;
  const day = write(year === undefined ? nearestYear : year < 100 ? 2000 + year : year);
  return dayField.safeParse(day).success ? [day] : [];
}

/** The days that a printed date can mean, the country's usual reading first. */
function possibleDays(printed: string, currency: string | null, today: Day): Day[] {
  const text = foldText(printed.slice(0, 60).replace(/\d{1,2}[:h]\d\d(:\d\d)?/gi, ' '));
  const [first, second, third] = (text.match(/\d+/g) ?? []).map(Number);
  const month = MONTHS.findIndex((name) => name.test(text.replace(/^mar \d+ (?=[a-z])/, ''))) + 1;
  if (first === undefined) return [];
  if (month > 0) return toDay(second, month, first, today);
  if (second === undefined) return [];
  if (first > 31) return toDay(first, second, third ?? 0, today);
  const days = [...toDay(third, second, first, today), ...toDay(third, first, second, today)];
  return [...new Set(MONTH_FIRST.includes(currency ?? '') ? days.reverse() : days)];
}

/** The printed date stands, and the review asks if it is old or ambiguous. A missing or future one is today. */
export function decidePurchaseDay(
  printed: string | null,
  currency: string | null,
  today: Day,
): Pick<Receipt, 'purchasedOn' | 'dateDoubt'> {
  const possible = possibleDays(printed ?? '', currency, today);
  const meant = EITHER_ORDER.includes(currency) ? possible : possible.slice(0, 1);
  const past = meant.filter((day) => day <= today).sort();
  const purchasedOn = past.at(-1) ?? today;
  if (past.length > 1) return { purchasedOn, dateDoubt: 'ambiguous' };
  return { purchasedOn, dateDoubt: daysBetween(purchasedOn, today) > OLD_AFTER_DAYS ? 'old' : null };
}
