import { foldText } from '@zestover/core';
import type { Row } from './row';
import { kindOf, namesGoods, type RowKind } from './row-kind';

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
  /** Amounts that are left out unless the total calls for them, each with the product above it. */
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
  for (const length of [1, 2]) {
    const count = Number(digits.slice(0, length));
    const unitPrices = [digits.slice(length), digits.slice(length + 1)].map(Number);
    if (count > 1 && cents && unitPrices.includes(cents / count)) return count;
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

/** The figures show a total whose words OCR garbled, and a product that is only named like a total. */
function kindByFigures(
  { kind, cents, label }: KindedRow,
  basket: Basket,
  later: readonly KindedRow[],
): RowKind {
  if (cents === undefined && kind !== 'total') return kind;
  const sum = sumOf(basket);
  const nextTotal = later.findIndex(
    (row) => row.kind === 'total' && (row.cents ?? 0) > Math.max(sum, cents ?? 0),
  );
  const goodsFollow = () =>
    later
      .slice(0, Math.max(0, nextTotal))
      .some((row) => row.kind === 'product' && isPriced(row) && namesGoods(row.label));

  if (kind === 'product' && cents && !namesGoods(label)) {
    const prices = basket.products.flatMap((product) => product.cents ?? []);
    const isPaid = later.some((row) => row.cents === cents && row.label !== label);
    const isAboutTheSum = Math.abs(cents - sum) < sum / 3 && cents > 1.5 * Math.max(...prices);
    const isTheSum = cents === sum && prices.length >= (isPaid ? 2 : 4);
    if ((isTheSum || (isPaid && isAboutTheSum)) && !goodsFollow()) return 'total';
  }
  if ((kind === 'total' || kind === 'payment') && goodsFollow())
    return /^total/i.test(label) ? 'subtotal' : 'product';
  return kind;
}

export function readBasket(printed: readonly Row[]): Basket {
  const rows = printed.map((row) => ({ ...row, kind: kindOf(row) }));
  const basket: Basket = { products: [], discounts: [], strays: [], subtotals: [], taxes: [], footer: [] };
  let section: string | undefined;
  let above: Product | undefined;
  const keepAside = (row: Row) =>
    row.cents && basket.strays.push({ cents: Math.abs(row.cents), product: above, row });

  for (const [place, row] of rows.entries()) {
    const [before, after] = [rows[place - 1], rows[place + 1]];
    const hasBegun = basket.products.some((product) => isPriced(product) || product.workedOutCents);
    const below = rows.slice(place + 1, place + 3).find(({ kind, label }) => kind === 'product' && label);
    if (row.kind === 'product' && !row.label && attachFigures(row, above, below)) continue;
    row.kind = kindByFigures(row, basket, rows.slice(place + 1));

    switch (row.kind) {
      case 'product':
        if (row.label) basket.products.push((above = { ...row, section }));
        else keepAside(row);
        break;
      case 'note':
        keepAside(row);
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
        else keepAside(row);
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
