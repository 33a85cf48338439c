import { findFood, LIMITS } from '@zestover/core';
import type { PrintedReceipt } from '../printed-receipt';
import { readBasket, sumOf, type Product } from './basket';
import { goodsOn, readBills } from './bill';
import { readLetterhead } from './letterhead';
import { reconcile } from './reconcile';
import { readRow } from './row';
import { readTaxCodes } from './tax-codes';

const MOST_ROWS = 2 * LIMITS.receiptLines;
const TAX_IS_ADDED = ['USD', 'CAD'];
/** Some shops head each shelf with its food, in bare capitals: OEUFS, PATES. */
const LIKE_A_HEADING = /^[^a-z\d]+$/;
const FIRST_COLUMN = /^(\d\d?|[A-Z]) +\W*(?=.{3})|^(\d)\*/;

/** Keeps the priced rows, and those among them that name a food. The rest is letterhead and small talk. */
function likelyProducts(rows: readonly Product[]): Product[] {
  for (const row of rows) row.cents ??= row.workedOutCents;
  const first = rows.findIndex(({ cents }) => cents !== undefined);
  if (first < 0) return [];
  const headings = rows
    .slice(first)
    .filter((row) => row.cents === undefined && !row.isSmudged && LIKE_A_HEADING.test(row.label));
  return rows.filter((row, place) => {
    const { cents, label, isSmudged } = row;
    if (cents !== undefined) return true;
    if (headings.length > 2 && headings.includes(row)) return false;
    return place > first ? isSmudged || findFood(label) : place === first - 1 && isSmudged && findFood(label);
  });
}

/** When no price is missing, a row without one is the rest of a long name, and may hold its hazelnuts. */
function joinWrappedNames(rows: readonly Product[]): Product[] {
  const products = rows.filter(({ cents }) => cents !== undefined);
  const width = Math.max(...products.map(({ label }) => label.length));
  for (const [place, { cents, label }] of rows.entries()) {
    const above = rows[place - 1];
    const [firstWord = ''] = label.split(' ');
    const wouldNotHaveFitted = above && above.label.length + firstWord.length >= width;
    if (cents === undefined && wouldNotHaveFitted && !LIKE_A_HEADING.test(label)) above.label += ` ${label}`;
  }
  return products;
}

/** A number or letter before nearly every label is a column: of counts if they are mostly 1, else of tax codes. */
function takeFirstColumn(products: readonly Product[]): void {
  const entries = products.map(({ label }) => FIRST_COLUMN.exec(label)?.slice(1).find(Boolean));
  const column = entries.filter((entry) => entry !== undefined);
  const holdsCounts = column.filter((entry) => entry === '1').length >= column.length / 2;
  if (column.length < 0.7 * products.length || (column.length < 3 && !holdsCounts)) return;
  for (const [place, product] of products.entries()) {
    const entry = entries[place];
    if (entry === undefined) continue;
    product.label = product.label.replace(FIRST_COLUMN, '');
    if (holdsCounts) product.count ??= Number(entry) || undefined;
    else product.codes = [entry, ...product.codes];
  }
}

/** Turns the rows of a French or English till receipt into its products and sums. */
export function parseReceipt(printedRows: readonly string[]): PrintedReceipt {
  const rows = printedRows.slice(0, MOST_ROWS).map(readRow);
  const letterhead = readLetterhead(rows.map(({ text }) => text));
  const basket = readBasket(rows);
  basket.products = likelyProducts(basket.products);
  takeFirstColumn(basket.products);

  const bill = reconcile(basket, readBills(basket, TAX_IS_ADDED.includes(letterhead.currency ?? '')));
  const lacksNothing = bill !== undefined && sumOf(basket) >= goodsOn(bill);
  const products = lacksNothing ? joinWrappedNames(basket.products) : basket.products;
  const discounts = [...basket.discounts, ...(bill?.lateDiscounts ?? [])];
  const discountOn = (isMeant: (product?: Product) => boolean) =>
    discounts.reduce((sum, { product, cents }) => sum + (isMeant(product) ? cents : 0), 0);
  const taxedAs = readTaxCodes(
    basket.footer.map(({ text }) => text),
    letterhead.currency,
  );

  return {
    ...letterhead,
    total: bill ? bill.total / 100 : null,
    extras: ((bill?.tax ?? 0) - discountOn((product) => !product || !products.includes(product))) / 100,
    lines: products.map((product) => ({
      label: product.label.replace(/ +/g, ' '),
      price: product.cents === undefined ? null : product.cents / 100,
      discount: discountOn((other) => other === product) / 100 || undefined,
      count: product.count,
      grams: product.grams,
      section: product.section,
      taxedAs: taxedAs(product.codes),
    })),
  };
}
