import { findFood, foldText, isHouseholdGood } from '@zestover/core';
import { isHeading, namesSection } from '../sections';
import type { Row } from './row';

export type RowKind =
  | 'product'
  | 'heading'
  | 'discount'
  | 'cancellation'
  /** The usual price of a product whose own row already shows the lower one. */
  | 'usual-price'
  | 'subtotal'
  | 'tax'
  | 'total'
  | 'payment'
  | 'note';

const LOOKALIKES: Record<string, string> = {
  o: '[o0]',
  l: '[l1i]',
  i: '[i1l]',
  t: '[ti]',
  v: '[vu]',
  u: '[uv]',
  m: '[mhn]',
  g: '[g9s]',
  s: '[s5]',
  ' ': ' ?',
};

/** Whole words, also when OCR has swapped a letter for one that looks like it. */
function anyOf(phrases: string): RegExp {
  const spellings = phrases.split(/,\s+/).join('|');
  return new RegExp(`(?<![a-z])(?:${spellings.replace(/./g, (sign) => LOOKALIKES[sign] ?? sign)})(?![a-z])`);
}

const TOTAL = anyOf('t o t a l?, totale, totaux, ttl, summe');
const SUBTOTAL = anyOf('su.?b t o t a l?, subttl, sous total, ss? total, zwischensumme, hors, avant, before');
const DUE = anyOf(`a payer, a regler, montant du, montant ttc, net ttc, to pay, amount due,
  balance(?= due| to pay|$), bal(?= due|$), zu zahlen`);
/** Too short for look-alikes, and the sum cannot tell when a product was taken for a tax. */
const TAX = /(?<![a-z])(?:tax|taxes|t[vu]a|vat|gst|hst|pst|tps|tvq|mwst|ht)(?![a-z])/;
const PAYMENT = anyOf(`cb, carte, cartes, bancaire, sans contact, especes?, cheque, paiement, reglement,
  rendu, a rendre, monnaie, titres? restaurant, tickets? resto, tickets? restaurant, visa, mastercard, mcard,
  maestro, amex, american express, discover, debit, credit, card, cash, change, tend, tendered, payment,
  contactless, ebt, eftpos, interac, bargeld, zuruck, kreditkarte, kartenzahlung`);
const DISCOUNT = anyOf(`remises?, rem imm[a-z]*, reductions?, reduc, rabais, ristourne, promos?, promotions?,
  offres?, offert, gratuit, bons? immediats?, bon d achat, bri, avantages?, prix en baisse, lot virtuel,
  pourcentage, discounts?, disc, savings?, coupons?, cpn, offers?, vouchers?, multi buy, multi save,
  meal deal, price cut, markdown, clubcard price, rabatt, preisvorteil`);
const USUAL_PRICE = anyOf(`regular price, reg price, reg, original price, orig price, was, prix initial,
  prix normal, ancien prix, au lieu de`);
const CANCELLATION = anyOf(
  'void, voided, cancelled, canceled, annulation, annulee?, annul, correction, storno',
);
const NOTE = anyOf(`you saved?, economises?, economies?, dont, eco part[a-z]*, deee, soit, prix au, cagnotte,
  cagnottes, fidelite, fid, solde, cumul[a-z]*, gagnes?, ticket e leclerc, vignettes?, vign, points?, eligibles?,
  tare, rounding, arrondi, tel, telephone, siret, ouvert, horaires, lundi, samedi, dimanche, uhr, capital,
  caisse [0-9]+, caissiere?, cashier, member, date, nombre de lignes, for$`);
const ITEM_COUNT = anyOf('articles?, items');

const TILL_WORDS = [TOTAL, DUE, TAX, PAYMENT, DISCOUNT, USUAL_PRICE, NOTE, ITEM_COUNT];
const TILL_PHRASES = [
  'regular price',
  'card savings',
  'subtotal',
  'sous total',
  'montant du',
  'remise immediate',
];
const DEPOSIT = anyOf('deposit, consignes?, crv, redemp, pfand');

/** Carte Noire is coffee and Total is a yogurt. */
export function namesGoods(label: string): boolean {
  return findFood(label) !== undefined || isHouseholdGood(label) || DEPOSIT.test(foldText(label));
}

/** The label holds little but the till's own words, unlike "CASH VALLEY HONEY ROAST". */
function isMostly(tillWords: RegExp, label: string): boolean {
  const others = foldText(label).replace(new RegExp(tillWords, 'g'), '');
  return (others.match(/[a-z]{4,}/g) ?? []).length <= 1 && !/\d ?(g|kg|[cm]?l|oz)\b/.test(others);
}

function kindOfSum(words: string): RowKind {
  if (SUBTOTAL.test(words)) return 'subtotal';
  if (DUE.test(words)) return 'total';
  if (DISCOUNT.test(words)) return /apres|after/.test(words) ? 'total' : 'note';
  if (TAX.test(words) && !/incl|ttc/.test(words)) return 'tax';
  return namesSection(words) ? 'subtotal' : 'total';
}

/** Worn print garbles the till's own words past any list of look-alikes: "Reaul ar Pr.l.ce". */
function mendTillPhrase(label: string): string {
  const letters = foldText(label).replaceAll(' ', '');
  const phrase = TILL_PHRASES.find((words) => {
    const wanted = [...words.replace(' ', '')];
    const inPlace = wanted.filter((letter, place) =>
      letters.slice(Math.max(0, place - 1), place + 2).includes(letter),
    );
    return Math.abs(letters.length - wanted.length) <= 1 && inPlace.length >= 0.75 * wanted.length;
  });
  return phrase && !namesGoods(label) ? phrase : label;
}

export function kindOf({ label: printed, cents, grams, text }: Row): RowKind {
  const label = mendTillPhrase(printed);
  const words = foldText(label);
  const isSum = TOTAL.test(words) || DUE.test(words) || /^s/.test(SUBTOTAL.exec(words)?.[0] ?? '');
  if (CANCELLATION.test(words)) return 'cancellation';
  if (cents !== undefined && cents < 0) return isSum && !namesGoods(label) ? 'note' : 'discount';
  if (cents === undefined && !grams && isHeading(text)) return 'heading';
  if (!isSum && !TILL_WORDS.some((tillWords) => tillWords.test(words))) return 'product';

  const opens = (tillWords: RegExp) => tillWords.exec(words)?.index === 0;
  if (opens(TOTAL) && isHeading(words.replace(TOTAL, ''))) return 'subtotal';
  if (namesGoods(label) && !opens(DISCOUNT) && !opens(NOTE)) return 'product';
  if (NOTE.test(words) && !(opens(DISCOUNT) && /^re/.test(words))) return 'note';
  if (USUAL_PRICE.test(words) && isMostly(USUAL_PRICE, label) && opens(USUAL_PRICE)) return 'usual-price';
  if (isSum) return kindOfSum(words);
  if (DISCOUNT.test(words)) return 'discount';
  if (TAX.test(words) && isMostly(TAX, label)) return 'tax';
  if (PAYMENT.test(words) && isMostly(PAYMENT, label)) return 'payment';
  return ITEM_COUNT.test(words) && /\d/.test(words) ? 'subtotal' : 'product';
}
