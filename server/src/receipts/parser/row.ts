import { GRAMS_PER_POUND } from '../naming/pack-size';

/** The parts of one printed row. Money is in cents. */
export interface Row {
  text: string;
  /** What is left without price, amount and codes. Empty unless it holds a word. */
  label: string;
  /** Negative on a discount or a cancelled product. */
  cents?: number;
  /** There are digits where the price should be, but they make no price. */
  isSmudged: boolean;
  count?: number;
  grams?: number;
  /** The count or the weight times the unit price. */
  workedOutCents?: number;
  unitCents?: number;
  /** Tax codes and flags, in capitals. */
  codes: string[];
}

const LONGEST_ROW = 160;

const pattern = (...parts: string[]) => new RegExp(parts.join(''), 'i');

// OCR has no € or £. It drops them, or gives a letter that looks alike.
const SIGN = String.raw`(?:[$€£] ?)?`;
const CURRENCY = String.raw`(?: *(?:eu[rf]o?s?|[€ecr$£])(?![a-z]))?`;
const MONEY = String.raw`(?<![\d.,])(\d{0,4}[.,]\d\d)`;
const WEIGHT_UNIT = '(k[g9q]|[l1i]bs?)';
const PER_UNIT = String.raw`\d?${CURRENCY} *(?:[/7] ?(?:${WEIGHT_UNIT}|u|un|ea|pce?|l)|each|ea|l.unite)(?![a-z])`;

/** "0,922 kg x 2,49 EUR/kg", "2.51 lb @ 1 lb /1.44" */
const WEIGHED = pattern(
  String.raw`(?:\b(?:net|poids) *:? *)?(?<![\d.,])(\d{0,2}[.,]\d{2,3}) *${WEIGHT_UNIT}(?: net)? *`,
  String.raw`(?:(?:[x*@aà0] *)?(?:1 ?[l1i]b */ *)?${SIGN}${MONEY}(${PER_UNIT})?${CURRENCY})?`,
);
/** "4 @ 2/1.00", "4 AT 1 FOR 0.44" */
const MULTIBUY = pattern(String.raw`(?<!\S)(\d\d?) *(?:@|at) *(\d\d?) *(?:/|for) *${SIGN}${MONEY}`);
/** "2 x 1,15", "3EA @ 0.29/EA" */
const COUNTED = pattern(
  String.raw`(?<!\S)(?:qt[ey] *:? *)?(\d\d?)(?:[.,]0+)? *(?:ea|u|un|pcs?|st)? *[x*@] *[ef]?${SIGN}${MONEY}`,
  `(?:${PER_UNIT}|${CURRENCY})(?![a-z%])`,
);
/** "1.40 each", "2U 0,85/U" */
const UNIT_PRICE = pattern(String.raw`(?:(?<!\S)(\d\d?) ?u +)?(?:@ *)?${SIGN}${MONEY}${PER_UNIT}`);
/** "2  0,99" or "0,99 x 2": the columns between label and total: a unit price, with the count on either side. */
const PRICE_COLUMNS = pattern(
  String.raw`(?: +(\d\d?) ?x?)? +${SIGN}${MONEY}${CURRENCY}(?: *[x*]? +(\d\d?)| *[x*](\d\d?))? *$`,
);
const LEADING_COUNT = /^(\d\d?) ?(?:x| *qty)(?: +|$)/i;

const PRICE = /(?<![\d.,]\d*[.,]|\d)([-~] ?[$€£ef]? ?)?(\d{1,4}|(?<!\p{L}))[.,](\d\d)/giu;
/** After a price come a minus sign, a currency and tax codes, but no unit. */
const AFTER_PRICE = /^[\d\p{L}]{0,2}(?:[^\p{L}\d/%]+[\p{L}\d]{1,2}){0,3}[^\p{L}\d/%]*$/u;
const NOT_AFTER_PRICE = /^(?:[.,:]\d|\d? *(?:kg|[l1i]b|oz|[cm]l)\b|l\b)/i;
/** Last columns with digits, but neither a word, a size nor an article number. */
const SMUDGE =
  / {2}(?=.*\d)(?!.*(?:\d{6}|\d ?(?:k?g|[cm]?l|oz|pk|ct|'s)|x\d))(?:eur|[^a-z]|(?<![a-z])[a-z](?![a-z]))+$/i;
const VAT_RATE = /(?<!\S)\(?\d\d?[.,]\d\d? ?%\)?(?!\S)/g;

const DIGIT_FOR: Record<string, string> = { I: '1', l: '1', S: '5', B: '8', Z: '2' };

function mendNumbers(text: string): string {
  const asDigits = (number: string) =>
    /\d/.test(number) ? number.replace(/[^\d.,]/g, (letter) => DIGIT_FOR[letter] ?? '0') : number;
  return text
    .replaceAll('×', 'x')
    .replace(/[−–]/g, '-')
    .replace(/\.{3,}/g, '  ')
    .replace(/(?<=(?:^| {2})[-$]?\d{1,3})(?: ?[.,;] ?|[.,]{2}|'|:(?=\d\d +EUR))(?=\d\d(?!\d))/g, '.')
    .replace(/(?<=^|[ $-])(?:[\dO]{1,3}|[IlSB])[.,][\dOoCcDQ(IlSBZ]{2}(?![a-z])/g, asDigits);
}

const toCents = (money = '') => Math.round(Number(money.replace(',', '.')) * 100);
const hasWord = (text: string) =>
  /\p{L}{3}|\p{L}\p{L}.*\p{L}\p{L}|\b(cb|oj)\b/iu.test(text.replace(/\b(eur|qty)\b/gi, ''));

function findPrice(text: string) {
  for (const match of [...text.matchAll(PRICE)].reverse()) {
    const [printed, minus, whole = '', decimals] = match;
    const after = text.slice(match.index + printed.length).replace(/^ *(eu\p{L}{1,3}|usd|gbp|chf)/iu, ' ');
    const rates = after.match(VAT_RATE) ?? [];
    const flags = after.replace(VAT_RATE, ' ');
    if (!AFTER_PRICE.test(flags) || NOT_AFTER_PRICE.test(flags)) continue;
    const sign = minus || /^\d? ?[€e]?-(?!-)/.test(flags) ? -1 : 1;
    return {
      before: text.slice(0, match.index).replace(/(?:[$€£] ?|(?<= )[ef]|\beuro? *)$/i, ''),
      cents: sign * toCents(`${whole}.${decimals}`),
      codes: [...rates, ...(flags.replace(/^ *e\b/, '').match(/[\p{L}\d]+/gu) ?? [])],
    };
  }
  return undefined;
}

type Amount = Pick<Row, 'count' | 'grams' | 'unitCents' | 'workedOutCents'> & { rest: string };

function counted(count: number, unitCents: number) {
  return count > 0 ? { count, unitCents, workedOutCents: Math.round(count * unitCents) } : { unitCents };
}

function takeWeight(text: string): Amount | undefined {
  const [printed, weight = '', unit = '', rate, perUnit] = WEIGHED.exec(text) ?? [];
  if (!printed) return undefined;
  const weighed = Number(weight.replace(',', '.'));
  const grams = Math.round(weighed * (/^k/i.test(unit) ? 1000 : GRAMS_PER_POUND));
  const rest = text.replace(printed, '  ').replace(/tare *=.*|man wt/i, '');
  if (rate && (perUnit || /[x*@/]/i.test(printed) || findPrice(rest))) {
    return { grams, workedOutCents: Math.round(weighed * toCents(rate)), rest };
  }
  const isPackSize = hasWord(rest) && !/\d{3}$/.test(weight);
  return isPackSize ? undefined : { grams, rest: text.replace(printed, `  ${rate ?? ''} `) };
}

function takeAmount(text: string): Amount {
  const weight = takeWeight(text);
  if (weight) return { ...weight, rest: weight.rest.replace(UNIT_PRICE, '  ') };

  const [offer, bought, inOffer, offerPrice] = MULTIBUY.exec(text) ?? [];
  if (offer) {
    const unitCents = toCents(offerPrice) / (Number(inOffer) || 1);
    return { ...counted(Number(bought), unitCents), rest: text.replace(offer, '  ') };
  }
  const [printed, count, unitPrice] = COUNTED.exec(text) ?? UNIT_PRICE.exec(text) ?? [];
  if (!printed) return { rest: text };
  const rest = text.replace(printed, '  ');
  // In "CREME UHT 3X  2,57" the till cut the label short, and the number is the price.
  if (/x {2}/i.test(printed) && hasWord(rest) && !findPrice(rest)) return { rest: text };
  return { ...counted(Number(count), toCents(unitPrice)), rest };
}

function takePriceColumns(text: string, cents: number): Amount {
  const [printed, before, unitPrice, ...after] = PRICE_COLUMNS.exec(` ${text}`) ?? [];
  if (!printed) {
    const [column, count] = / {2}([1-9]) *x? *$/i.exec(text) ?? [];
    return column ? { count: Number(count), rest: text.slice(0, -column.length) } : { rest: text };
  }
  const unitCents = toCents(unitPrice);
  const rest = ` ${text}`.slice(0, -printed.length);
  const [kilos = ''] = /\d+[.,]\d{3} *$/.exec(rest) ?? [];
  if (kilos) return { grams: Number(kilos.replace(/\D/g, '')), rest: rest.slice(0, -kilos.length) };

  const quotient = Math.abs(cents) / unitCents;
  const count = Number.isInteger(quotient) ? quotient : Number(after.find(Boolean) ?? before);
  const endOfLabel = before && Number(before) !== count ? ` ${before}` : '';
  return { ...counted(count, unitCents), rest: rest + endOfLabel };
}

/** Article numbers, and the flags that stand in columns of their own around the label. */
function takeCodes(text: string): Pick<Row, 'label' | 'codes'> {
  const codes: string[] = [];
  const keep = (code: string) => {
    codes.push(...(code.match(/[a-z]+|[\d.,]+ ?%|(?<!\d)\d\d?(?!\d)/gi) ?? []));
    return '  ';
  };
  const label = text
    .trim()
    .replace(/^\d\d?[.,]\d\d? ?%/, keep)
    .replace(/^(?:\S{1,2} +)?\d{5,}(?= )/, keep)
    .replace(/(?: +\d{6,}|\d{10,}) *[a-z]{0,2}$/i, keep)
    .replace(/(?: {2,}(?:[a-z]{1,2}|\d\d?[.,]\d\d? ?%))+ *$/i, keep)
    .replace(SMUDGE, '')
    .replace(/^\W*(?:wt |(?:sc|mr|vc|cl|mc) {2})/i, '')
    .replace(/^[^\p{L}\d]+|[^\p{L}\d%)\]#]+$/gu, '');
  return { label: hasWord(label) ? label : '', codes };
}

export function readRow(printed: string): Row {
  const text = printed
    .slice(0, LONGEST_ROW)
    .replace(/\s{2,}|\t/g, '  ')
    .trim();
  const { rest, ...amount } = takeAmount(mendNumbers(text));
  const price = findPrice(rest);
  const { rest: beforePrice, ...columns } = price ? takePriceColumns(price.before, price.cents) : { rest };
  const [leading = '', leadingCount] = LEADING_COUNT.exec(beforePrice.trim()) ?? [];
  const { label, codes } = takeCodes(beforePrice.trim().slice(leading.length));
  return {
    text,
    label,
    cents: price?.cents,
    isSmudged: !price && SMUDGE.test(rest),
    count: Number(leadingCount) || undefined,
    ...(amount.grams ? {} : columns),
    ...amount,
    codes: [...codes, ...(price?.codes ?? [])].map((code) => code.toUpperCase()),
  };
}
