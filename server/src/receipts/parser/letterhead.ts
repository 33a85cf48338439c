import { foldText } from '@zestover/core';
import type { PrintedReceipt } from '../printed-receipt';

/** By currency. The last group trades in several. */
const CHAINS = Object.entries({
  EUR: `Carrefour, E.Leclerc, Leclerc, Auchan, Intermarché, Super U, Hyper U, U Express, Monoprix, Franprix,
    Géant Casino, Casino, Picard, Biocoop, Naturalia, La Vie Claire, Grand Frais, Leader Price, Cora, Vival,
    Colruyt, Delhaize, Dunnes Stores, SuperValu, Kaufland, Rewe, Edeka`,
  GBP: "Tesco, Sainsbury's, Asda, Morrisons, Waitrose, Marks & Spencer, Iceland, Ocado, Budgens, Farmfoods",
  USD: `Walmart, Costco, Whole Foods, Safeway, Trader Joe's, Kroger, Target, Publix, Wegmans, Albertsons,
    Sam's Club, Food Lion, Stop & Shop, ShopRite, Meijer, Ralphs, Vons, WinCo, Grocery Outlet`,
  CAD: 'Loblaws, Sobeys, No Frills, Provigo',
  '': 'Lidl, Aldi, Spar, Co-op, Woolworths, Coles',
}).flatMap(([currency, names]) =>
  names.split(/,\s+/).map((name) => ({
    name,
    currency,
    spelling: new RegExp(`\\b${[...foldText(name).replaceAll(' ', '')].join(' ?')}\\b`),
  })),
);

/** OCR cannot see € or £, so the country's habits have to show the currency. The first that fits counts. */
const CURRENCY_SIGNS: [currency: string, sign: RegExp][] = [
  ['CHF', /\bCHF\b/],
  ['EUR', /€|\bEUR(OS?)?\b/],
  ['GBP', /£|\bGBP\b|\.co\.uk|\bGB ?\d{3}/],
  ['CAD', /\b(CAD|HST|TPS|TVQ)\b/],
  ['AUD', /\b(AUD|ABN)\b/],
  ['ZAR', /\bZAR\b|\.co\.za|\d R +\/kg/],
  ['EUR', /\b(T[VU]A|TTC|SIRET|MWST)\b/i],
  ['USD', /\$ ?\d|\bUSD\b|\b[A-Z]{2} ?\d{5}$/m],
];

const MONTH = '(?:jan|f[eé][bv]|mar|a[pv]r|ma[iy]|jui?[nl]|aug|ao[uû]|sep|oct|nov|d[eé]c)[a-zéû]{0,6}\\.?';
const [DAY, YEAR] = ['(?:[0-2]?\\d|3[01])', '(?:20)?[0-4]\\d'];
const TIME = '\\d\\d?[:h]\\d\\d';
const WHOLE_DATE = new RegExp(
  [
    `20\\d\\d-\\d\\d-\\d\\d|20\\d\\d/\\d\\d/\\d\\d`,
    `${DAY}([/.-])${DAY}\\1${YEAR}(?=${TIME}|(?![\\d]|[.,/-]\\d))`,
    `${DAY}(?:er|st|nd|rd|th)?[ -]?${MONTH}[ -]?${YEAR}(?![\\d:h])`,
    `\\b${MONTH} ${DAY},? 20\\d\\d`,
    `${DAY} ${DAY} 20\\d\\d(?= +${TIME})`,
  ]
    .map((form) => `(?<!\\d[.,/-]?)(?:${form})`)
    .join('|'),
  'i',
);
const DAY_AND_MONTH = new RegExp(
  `(?<=^|\\b(?:le|date) ?:? *)\\d\\d/\\d\\d(?= |$)|(?<!\\S)\\d\\d/\\d\\d(?= +(?:a )?${TIME})`,
  'i',
);
const ANOTHER_DATE = /valable|valid|jusqu|avant le|expir|until|before|\bdu \d.* au \d|birth|\bdlc\b/i;
const LETTERHEAD_ROWS = 8;

function findDate(rows: readonly string[]): string | null {
  const candidates = rows.filter((row) => !ANOTHER_DATE.test(row));
  const timed = candidates.filter((row) => new RegExp(TIME, 'i').test(row));
  for (const form of [WHOLE_DATE, DAY_AND_MONTH]) {
    const [date] = [...timed, ...candidates].flatMap((row) => form.exec(row)?.[0] ?? []);
    if (date) return date;
  }
  return null;
}

function findChain(rows: readonly string[]) {
  const words = foldText(rows.filter((row) => !/\d[.,]\d\d/.test(row)).join(' '));
  return CHAINS.find(({ spelling }) => spelling.test(words));
}

/** A shop that is no chain usually prints its name first. */
function nameOnTop([first = '']: readonly string[]): string | null {
  if (!/^[\p{L}'&. -]{4,40}$/u.test(first) || /bienvenue|welcome|ticket|receipt|copy|duplicata/i.test(first))
    return null;
  return first
    .toLowerCase()
    .replace(/ +/g, ' ')
    .replace(/(?<=^|[ -])\p{L}/gu, (letter) => letter.toUpperCase());
}

function guessCurrency(text: string): string | null {
  if (/\d,\d\d\b/.test(text) && !/\btax\b/i.test(text)) return 'EUR';
  if (/\b(merci|payer|articles?|caisse)\b/i.test(text)) return 'EUR';
  if (/\bVAT\b/.test(text)) return 'GBP';
  return /\b(tax|subtotal)\b/i.test(text) ? 'USD' : null;
}

export function readLetterhead(rows: readonly string[]): Pick<PrintedReceipt, 'store' | 'date' | 'currency'> {
  const text = rows.join('\n');
  const chain = findChain(rows.slice(0, LETTERHEAD_ROWS)) ?? findChain(rows);
  const [signed] = CURRENCY_SIGNS.find(([, sign]) => sign.test(text)) ?? [];
  return {
    store: chain?.name ?? nameOnTop(rows),
    date: findDate(rows),
    currency: signed ?? (chain?.currency || guessCurrency(text)),
  };
}
