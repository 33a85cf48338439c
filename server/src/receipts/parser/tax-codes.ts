import type { PrintedLine } from '../printed-receipt';

/** In Europe food bears a reduced rate, and other goods one of at least 19%. */
const HIGHEST_FOOD_RATE = 7;
const LOWEST_STANDARD_RATE = 19;

const RATE_OF_CODE =
  /^\(?([A-Z]|\d\d?)\)?(?: *[/=:-] *| +|(?<=[A-Z]))(?:T[VU]A +)?(\d\d?(?:[.,]\d\d?)?)(?: ?%|(?<=[.,]\d+) )/i;
const AMERICAN_FOOD_FLAGS = ['F', 'FS', 'NF', 'TF', 'KF', 'FT', 'FN', 'FC', 'S', 'B', 'E'];
const AMERICAN_OTHER_FLAGS = ['T', 'X', 'A', 'H'];

const toRate = (text = '') => parseFloat(text.replace(',', '.'));

/** Reads the receipt's VAT table, and gives what a line's codes say about it. */
export function readTaxCodes(rows: readonly string[], currency: string | null) {
  const rates = new Map<string, number>();
  for (const row of rows) {
    const [, code, rate] = RATE_OF_CODE.exec(row) ?? [];
    if (code) rates.set(code.toUpperCase(), toRate(rate));
  }

  return (codes: readonly string[]): PrintedLine['taxedAs'] => {
    if (currency === 'USD') {
      if (codes.some((code) => AMERICAN_FOOD_FLAGS.includes(code))) return 'food';
      return codes.some((code) => AMERICAN_OTHER_FLAGS.includes(code)) ? 'other' : undefined;
    }
    const rate = codes
      .flatMap((code) => (code.endsWith('%') ? toRate(code) : (rates.get(code) ?? [])))
      .at(-1);
    if (rate === undefined) return undefined;
    return rate <= HIGHEST_FOOD_RATE ? 'food' : rate >= LOWEST_STANDARD_RATE ? 'other' : undefined;
  };
}
