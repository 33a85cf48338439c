import { z } from 'zod';
import { CATEGORIES } from '../food/food';
import { MEASURES, roundTo, UNITS } from '../food/units';
import { LIMITS } from './limits';

/** PostgreSQL stores neither NUL nor half of a surrogate pair. */
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export const textField = (maxLength: number) =>
  z
    .string()
    .trim()
    .min(1, 'This cannot be empty.')
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .refine((text) => !UNSTORABLE.test(text), 'This holds a character that cannot be stored.');

export const idField = z.guid().toLowerCase();
export const nameField = textField(LIMITS.nameLength);
export const unitField = z.enum(UNITS);
export const measureField = z.enum(MEASURES);
export const categoryField = z.enum(CATEGORIES);

const isPlausibleYear = (text: string) => text >= '2000' && text < '2200';
const YEAR_MESSAGE = 'Use a date between the years 2000 and 2199.';
export const dayField = z.iso
  .date('Use a real date, written YYYY-MM-DD.')
  .refine(isPlausibleYear, YEAR_MESSAGE);
export const instantField = z.iso.datetime({ offset: true }).refine(isPlausibleYear, YEAR_MESSAGE);

export const quantityField = z
  .number()
  .min(0.001, 'Use an amount above zero.')
  .max(LIMITS.quantity, 'Use an amount of at most 100,000.');
export const gramsField = z
  .number()
  .min(0)
  .max(LIMITS.quantity * 100_000);
export const priceField = z
  .number()
  .min(0, 'A price cannot be negative.')
  .max(LIMITS.priceEur, 'Use a price of at most €10,000.')
  .overwrite((price) => roundTo(price, 2));

export const listOf = <Item extends z.ZodType>(item: Item) => z.object({ items: z.array(item) });

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  listOf(item).extend({ next: z.string().nullable().describe('Pass as `after` to read the next page.') });

export const pageQuerySchema = z.object({
  after: textField(200).optional(),
  limit: z.coerce.number<number>().int().min(1).max(LIMITS.pageSize).default(30),
});
