import { z } from 'zod';
import { inHandiestUnit, type Amount, type Measure, type Unit } from './units';

type Reading = { value: number } | { problem: string };

/** Reads a number as people type it: `1,5`, `1.5`, `½`, `1 000`, `1,42 €`, `2€50`. */
export function readNumber(typed: string): Reading {
  const text = typed
    .replace(/[¼-¾⅓⅔]/g, ' $&')
    .normalize('NFKC')
    .replace(/(\d) ?(?:€|eur(?:os?)?) ?(?=\d)/i, '$1.')
    .replace(/€|eur(os?)?/gi, '')
    .trim();
  if (text === '') return { problem: 'Enter a number.' };
  if (/^[-−–]/.test(text)) return { problem: 'This cannot be negative.' };

  const fraction = /^(?:(\d+) +)?(\d+)[/⁄]([1-9]\d*)$/.exec(text);
  if (fraction) return { value: Number(fraction[1] ?? 0) + Number(fraction[2]) / Number(fraction[3]) };

  const digits = text.replace(/(\d) (?=\d{3}(?!\d))/g, '$1');
  if (!/^[\d.,]+$/.test(digits) || !/\d/.test(digits)) return { problem: 'Use digits only, as in 1.5.' };
  if (digits.split(/[.,]/).length > 2) return { problem: 'Use only one decimal point or comma.' };
  const value = Number(digits.replace(',', '.'));
  if (/^[1-9]\d{0,2}(,\d{3}|\.\d\d0)$/.test(digits)) {
    return { problem: `This could mean ${value} or ${digits.replace(/[.,]/, '')}. Type one of those.` };
  }
  return { value };
}

/** A form's text field that holds a number under the API's own rule. A blank is null, where allowed. */
export function typedNumber<Value extends number | null>(rule: z.ZodType<Value>) {
  return z
    .string()
    .transform((typed, context): unknown => {
      if (typed.trim() === '' && rule.safeParse(null).success) return null;
      const reading = readNumber(typed);
      if ('value' in reading) return reading.value;
      context.addIssue(reading.problem);
      return z.NEVER;
    })
    .pipe(rule);
}

const AMOUNT = String.raw`(\d{1,5}(?:[.,]\d{1,3})?) ?(kg|g|ml|cl|l|pcs|x)?`;
const AMOUNT_FIRST = new RegExp(String.raw`^${AMOUNT} (?:of |de |d['’])?(\p{L}.*)$`, 'iu');
const AMOUNT_LAST = new RegExp(`^(.+?),? (?:x ?)?${AMOUNT}$`, 'i');

/** Splits "500 g flour" or "milk 1,5 l" into a name and an amount. */
export function readNamedAmount(typed: string): { name: string; amount?: Amount<Unit> } {
  const text = typed.trim().replace(/\s+/g, ' ');
  const first = AMOUNT_FIRST.exec(text);
  const [name, digits, suffix] = first
    ? [first[3], first[1], first[2]]
    : (AMOUNT_LAST.exec(text)?.slice(1) ?? []);
  const reading = readNumber(digits ?? '');
  if (!name || !('value' in reading) || reading.value === 0) return { name: text };
  const unit = (suffix ?? 'pcs').toLowerCase().replace('x', 'pcs') as Measure;
  return { name, amount: inHandiestUnit({ quantity: reading.value, unit }) };
}
