import {
  capitalised,
  inHandiestUnit,
  roundTo,
  weigh,
  type Amount,
  type Day,
  type Food,
} from '@zestover/core';

// Written out, since Hermes lacks parts of Intl and is slow at the rest.
const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const CURRENCY_SIGNS: Record<string, string> = { EUR: '€', GBP: '£', USD: '$' };
const FRACTIONS: Record<number, string> = { 0.25: '¼', 0.5: '½', 0.75: '¾' };

export { capitalised };

/** Leaves a toast room for what happened to the food. */
export const shortened = (name: string) => name.replace(/^(.{40}).{4,}$/u, '$1…');

export const counted = (count: number, one: string, many = `${one}s`) =>
  `${count} ${count === 1 ? one : many}`;

export function listed(names: readonly string[], most = Infinity): string {
  // One more name takes no more room than "1 more".
  const shown = names.length > most + 1 ? [...names.slice(0, most), `${names.length - most} more`] : names;
  return shown.length > 1 ? `${shown.slice(0, -1).join(', ')} and ${shown.at(-1)}` : shown.join('');
}

/** A line of facts, which breaks only between them. */
export const factsText = (...facts: string[]) =>
  facts.map((fact) => fact.replaceAll(' ', '\u00a0')).join(' · ');

export const weekdayText = (day: Day) => WEEKDAYS[new Date(day).getUTCDay()] ?? '';
export const monthText = (dayOrMonth: string) => MONTHS[Number(dayOrMonth.slice(5, 7)) - 1] ?? '';
export const shortDayText = (day: Day) => `${Number(day.slice(8))} ${monthText(day)}`;
export const dayText = (day: Day) =>
  `${weekdayText(day).slice(0, 3)} ${shortDayText(day)} ${day.slice(0, 4)}`;

export const moneyText = (value: number, currency = 'EUR') =>
  `${CURRENCY_SIGNS[currency] ?? `${currency} `}${value.toFixed(2)}`;

export const kgText = (kg: number) => `${roundTo(kg, kg < 10 ? 2 : 1)} kg`;

export function amountText({ quantity, unit }: Amount): string {
  if (unit === 'pinch') return counted(Math.ceil(quantity), 'pinch', 'pinches');
  if (unit === 'pcs' || unit === 'tbsp' || unit === 'tsp') {
    const fraction = FRACTIONS[quantity % 1];
    const count = fraction ? `${Math.floor(quantity) || ''}${fraction}` : roundTo(quantity, 2);
    return `${count} ${unit === 'pcs' && quantity <= 1 ? 'pc' : unit}`;
  }
  const handy = inHandiestUnit({ quantity, unit });
  const rounded = roundTo(handy.quantity, handy.quantity < 10 ? 2 : 0);
  // In our typeface "1 l" reads as eleven.
  return handy.unit === 'l' ? counted(rounded, 'litre') : `${rounded} ${handy.unit}`;
}

/** A food as it would be written on a list: "Eggs", but "Cucumber". */
export const foodLabel = ({ name, plural, pack, pieceGrams }: Food) =>
  capitalised(plural && weigh(pack, pieceGrams) >= 2 * pieceGrams ? plural : name);
