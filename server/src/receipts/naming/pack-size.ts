import type { Amount, Measure } from '@zestover/core';

export const GRAMS_PER_POUND = 453.6;

const UNITS: Record<string, [factor: number, unit: Measure]> = {
  g: [1, 'g'],
  gr: [1, 'g'],
  grs: [1, 'g'],
  kg: [1, 'kg'],
  ml: [1, 'ml'],
  cl: [1, 'cl'],
  l: [1, 'l'],
  lt: [1, 'l'],
  ltr: [1, 'l'],
  litre: [1, 'l'],
  oz: [28.35, 'g'],
  lb: [GRAMS_PER_POUND, 'g'],
  lbs: [GRAMS_PER_POUND, 'g'],
  '#': [GRAMS_PER_POUND, 'g'],
  floz: [29.57, 'ml'],
  pt: [568, 'ml'],
  pint: [568, 'ml'],
  pints: [568, 'ml'],
  gal: [3785, 'ml'],
};

const SIZE = new RegExp(
  String.raw`(?<![\d/]|\d[.])(?:(\d\d?) ?[x*] ?)?(\d{1,4}(?:\.\d{1,3}|,\d{1,2}|,\d{3}(?= ?[kl]))?) ?` +
    String.raw`(fl ?oz|${Object.keys(UNITS).join('|')})(?:x(\d\d?))?(?![\p{L}\d'])`,
  'giu',
);
const PIECES = new RegExp(
  String.raw`(?:(?<!\p{L})x ?|(?<=\p{L})x|\blot (?:de )?)(\d\d?)(?![\d%])|` +
    String.raw`(?<![\d.,/])(\d\d?) ?(?:(?<![2-9]\d)x|ct|pk|pack|pcs?|pces?|p|t|tr|tranches|'s|(?<=\d)s|(doz(?:en)?))(?![\p{L}\d])`,
  'iu',
);
const LEADING_PIECES =
  /^(\d\d?) (?=\p{L})(?!fromages|cheese|c[eé]r[eé]ales|[eé]pices|saisons|spice|grain|bean|up\b)/iu;
/** A class, a calibre, a least count or a boast: "CAT 1", "CAL 57/67", "GRADE A", "MIN 5", "10MN". */
const GRADE =
  /\b(?:(?:cat|categorie|class)\.? ?(?:[12]|ii?)|cal(?:ibre)?\.? ?\d+(?:[/-]\d+)?|grade aa?|min \d\d?|\d\d? ?mi?n|\d ?ingred\w*)\b/gi;
/** Anything heavier is a misreading, or the crate that loose fruit came in. */
const HEAVIEST_PACK = { g: 12_000, kg: 12, ml: 12_000, cl: 1200, l: 12 } as Partial<Record<Measure, number>>;

export interface PackSize {
  /** The label without its size. */
  words: string;
  /** Of the whole pack. */
  content?: Amount;
  pieces?: number;
  /** Its pieces are slices. */
  isSliced: boolean;
  /** It is priced by the piece. */
  isSingle: boolean;
}

/** A price per 100 g is no size, and OCR confuses % with X and O with 0: "2OCL", "160Z". */
function mendSizes(label: string): string {
  return label
    .replace(/(?<= [2-9]\d)X(?= \d+X|$)/, '%')
    .replace(/\d[.,]\d\d\/\w+/, ' ')
    .replace(/(\d ?)0Z\b/g, '$1OZ')
    .replace(/(?<=\d)[\dOoC]+?(?=(?:K?G|GR|[CM]L)\b)/gi, (digits) => digits.replace(/\D/g, '0'));
}

export function readPackSize(label: string): PackSize {
  const text = mendSizes(label);
  const [[, times, size = '', unitName = '', timesAfter] = []] = text.matchAll(SIZE);
  const [factor, unit] = UNITS[unitName.toLowerCase().replace(' ', '')] ?? [0, 'g'];
  const each = Number(size.replace(',', '.')) * factor;
  const quantity = Number(times ?? timesAfter ?? 1) * (factor === 1 ? each : Math.round(each));
  const isPlausible = quantity > 0 && quantity <= (HEAVIEST_PACK[unit] ?? 0);

  const unsized = text.replace(SIZE, ' ').replace(GRADE, ' ').trim();
  const [printed = '', after, before, dozen] = PIECES.exec(unsized) ?? LEADING_PIECES.exec(unsized) ?? [];
  return {
    words: unsized.replace(printed, ' ').trim(),
    content: isPlausible ? { quantity, unit } : undefined,
    pieces: Number(after ?? before) * (dozen ? 12 : 1) || undefined,
    isSliced: /tr(anches)?$/i.test(printed),
    isSingle: /\b(each|ea|pi[eè]ce|pce)\b/i.test(unsized),
  };
}
