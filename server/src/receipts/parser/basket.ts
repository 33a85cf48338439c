import { findFood, foldText } from '@zestover/core';
import type { Row } from './row';
import { kindOf, type RowKind } from './row-kind';

export interface Product extends Row {
  section?: string;
}

export interface Discount {
  /** Positive. */
  cents: number;
  /** Missing on a discount for the whole basket. */
  product?: Product;
  row?: Row;
}

/** The top of a receipt, down to its total. */
export interface Basket {
  /** Those without a price are rows of words, which may be products whose price was not read. */
  products: Product[];
  discounts: Discount[];
  /** Prices without a word beside them, each with the product above it. */
  strays: (Discount & { row: Row })[];
  subtotals: number[];
  taxes: number[];
  /** The rows from the total on. */
  footer: KindedRow[];
}

export type KindedRow = Row & { kind: RowKind };

const near = (a?: number, b?: number) => a !== undefined && b !== undefined && Math.abs(a - b) <= 1;
const isPriced = (row?: Row) => row?.cents !== undefined;

export function sumOf({ products, discounts }: Pick<Basket, 'products' | 'discounts'>): number {
  const add = (parts: readonly { cents?: number }[]) => parts.reduce((sum, { cents = 0 }) => sum + cents, 0);
  return add(products) - add(discounts);
}

/** The last of the products that share most words with the text, which tills cut at any length. */
export function productNamedIn(text: string, products: readonly Product[]): Product | undefined {
  const stemsOf = (words: string) =>
    (foldText(words).match(/[a-z]{4,}|\d{5,}/g) ?? []).map((word) => word.slice(0, 5));
  const stems = new Set(stemsOf(text));
  const shared = products.map((product) => stemsOf(product.text).filter((stem) => stems.has(stem)).length);
  return products[shared.lastIndexOf(Math.max(1, ...shared))];
}

/** OCR turns "2 @ 0.69" into "200.69" or "2 0.69". It is a count if it multiplies out to the price. */
function countIn({ text }: Row, cents?: number): number | undefined {
  const digits = text.replace(/\D/g, '');
  for (const [countEnd, priceStart] of [
    [1, 1],
    [1, 2],
    [2, 2],
    [2, 3],
  ]) {
    const count = Number(digits.slice(0, countEnd));
    if (count > 1 && cents && count * Number(digits.slice(priceStart)) === cents) return count;
  }
  return undefined;
}

const explains = (row: Row, product?: Row) =>
  near(row.workedOutCents, product?.cents) || countIn(row, product?.cents) !== undefined;

/** A row of figures belongs to the product above or below it. The arithmetic tells which. */
function attachFigures(row: Row, above: Product | undefined, below: Row | undefined): boolean {
  const isAmount = Boolean(row.count ?? row.grams ?? row.unitCents);
  const completesAbove = above && !isPriced(above) && isPriced(row) && (isAmount || !explains(row, below));
  const isFree = (product?: Row) => product && !product.grams && !product.workedOutCents;
  const explained = [above, below].find((product) => isFree(product) && explains(row, product));
  const likely = /qty/i.test(row.text) || !isFree(above) ? below : above;
  const owner = completesAbove ? above : (explained ?? (isAmount ? likely : undefined));
  if (!owner) return false;

  if (completesAbove || (isAmount && isPriced(row) && owner.cents === row.unitCents)) {
    owner.cents = row.cents;
    owner.codes = [...owner.codes, ...row.codes];
  }
  owner.grams ??= row.grams;
  owner.workedOutCents ??= row.workedOutCents;
  if (!owner.grams) owner.count = row.count ?? owner.count ?? countIn(row, owner.cents);
  return true;
}

function cancel(basket: Basket, { label, cents = 0 }: Row, isAnnounced: boolean): boolean {
  const place = basket.products.findLastIndex(
    (product) => product.cents === Math.abs(cents) && (isAnnounced || product.label === label),
  );
  if (place >= 0) basket.products.splice(place, 1);
  return place >= 0;
}

function addDiscount(basket: Basket, row: Row, above: Product | undefined): void {
  const cents = Math.abs(row.cents ?? 0);
  const dearEnough = basket.products.filter((product) => (product.cents ?? 0) >= cents);
  const product = productNamedIn(row.text, dearEnough) ?? dearEnough.find((each) => each === above);
  if (cents > 0) basket.discounts.push({ cents, product, row });
}

/** The sum so far shows a total whose words OCR garbled, and a product that is only named like one. */
function kindBySum(row: KindedRow, basket: Basket, later: readonly KindedRow[]): RowKind {
  const { kind, cents, label } = row;
  if (kind === 'product' && cents === sumOf(basket) && !findFood(label)) {
    const isRepeated = later.some((other) => other.cents === cents);
    if (basket.products.filter(isPriced).length >= (isRepeated ? 2 : 4)) return 'total';
  }
  const isEnd = (kind === 'total' || kind === 'payment') && cents !== undefined;
  if (isEnd && later.find((other) => other.label && isPriced(other))?.kind === 'product') {
    const isTotalAbove = (least: number) =>
      later.some((other) => other.kind === 'total' && (other.cents ?? 0) > least);
    if (/^total/i.test(label) && cents <= sumOf(basket) && isTotalAbove(sumOf(basket))) return 'subtotal';
    if (cents !== sumOf(basket) && isTotalAbove(sumOf(basket) + cents)) return 'product';
  }
  return kind;
}

export function readBasket(printed: readonly Row[]): Basket {
  const rows = printed.map((row) => ({ ...row, kind: kindOf(row) }));
  const basket: Basket = { products: [], discounts: [], strays: [], subtotals: [], taxes: [], footer: [] };
  let section: string | undefined;
  let above: Product | undefined;

  for (const [place, row] of rows.entries()) {
    const [before, after] = [rows[place - 1], rows[place + 1]];
    const hasBegun = basket.products.some((product) => isPriced(product) || product.workedOutCents);
    const below = rows.slice(place + 1, place + 3).find(({ kind, label }) => kind === 'product' && label);
    if (row.kind === 'product' && !row.label && attachFigures(row, above, below)) continue;
    row.kind = kindBySum(row, basket, rows.slice(place + 1));

    switch (row.kind) {
      case 'product':
        if (row.label) basket.products.push((above = { ...row, section }));
        else if (row.cents) basket.strays.push({ cents: row.cents, product: above, row });
        break;
      case 'heading':
        section = row.label;
        // "FROMAGE" over a weight and a price is a product after all.
        above = after?.kind === 'product' && !after.label && isPriced(after) ? { ...row } : undefined;
        if (above) basket.products.push(above);
        break;
      case 'cancellation':
        cancel(basket, row, true);
        break;
      case 'discount':
        if (before?.kind === 'usual-price' || cancel(basket, row, before?.kind === 'cancellation')) break;
        if (hasBegun) addDiscount(basket, row, above);
        break;
      case 'subtotal':
      case 'tax':
        if (row.cents !== undefined) basket[row.kind === 'tax' ? 'taxes' : 'subtotals'].push(row.cents);
        above = undefined;
        break;
      case 'total':
      case 'payment':
        if (hasBegun && (isPriced(row) || row.kind === 'total'))
          return { ...basket, footer: rows.slice(place) };
    }
  }
  return basket;
}
