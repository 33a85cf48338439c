import { productNamedIn, type Basket, type Discount, type KindedRow } from './basket';

/** One way in which the figures under the products can be meant. */
export interface Bill {
  total: number;
  /** Only where it comes on top of the prices. */
  tax: number;
  /** Taken off after the products were summed. */
  lateDiscounts: Discount[];
  /** Whether a second row bears the total out. */
  isConfirmed: boolean;
}

const add = (amounts: readonly number[]) => amounts.reduce((sum, cents) => sum + cents, 0);

/** What the products must add up to. */
export function goodsOn({ total, tax, lateDiscounts }: Bill): number {
  return total - tax + add(lateDiscounts.map(({ cents }) => cents));
}

function amountsOf(rows: readonly KindedRow[], kind: KindedRow['kind']): number[] {
  return rows.flatMap((row, place) => {
    const next = rows[place + 1];
    // Large print can put the total on a row of its own.
    const cents = row.cents ?? (kind === 'total' && !next?.label ? next?.cents : undefined);
    return row.kind === kind && cents ? [Math.abs(cents)] : [];
  });
}

/** Tills list the taxes, their sum, or both. */
function addedTax(taxes: readonly number[]): number {
  const largest = Math.max(0, ...taxes);
  return add(taxes) % largest === 0 ? largest : add(taxes);
}

/** A coupon block further down may name the product that a discount was for. */
function lateDiscount(cents: number, { footer, products }: Basket): Discount {
  const coupon = footer.find((row) => row.kind === 'product' && row.cents === cents);
  return { cents, product: coupon && productNamedIn(coupon.text, products) };
}

/** The likeliest reading comes first. */
export function readBills(basket: Basket, taxIsAdded: boolean): Bill[] {
  const { footer } = basket;
  const paidAt = footer.findIndex((row) => row.kind === 'payment' && row.cents !== undefined);
  const beforePayment = paidAt < 0 ? footer : footer.slice(0, paidAt);
  const payments = amountsOf(footer, 'payment');
  const subtotals = [...basket.subtotals.slice(-1), ...amountsOf(beforePayment, 'subtotal')];
  const taxBesideTotal = footer
    .slice(0, 1)
    .flatMap((row) => (/\btax\b/i.test(row.text) && /\d*\.\d\d/.exec(row.label)) || []);
  const tax = addedTax([
    ...basket.taxes,
    ...amountsOf(beforePayment, 'tax'),
    ...taxBesideTotal.map((amount) => Math.round(Number(amount) * 100)),
  ]);
  const late = amountsOf(beforePayment, 'discount').map((cents) => lateDiscount(cents, basket));

  // A later, higher total includes cash back.
  const totals = amountsOf(beforePayment, 'total').filter((cents, _, [first = 0]) => cents <= first + tax);
  const [tendered = 0, change = 0] = payments;
  const withTax = subtotals.map((cents) => cents + (taxIsAdded ? tax : 0));
  const printed = [...totals.toReversed(), tendered - change, tendered, ...withTax].filter(
    (cents) => cents > 0,
  );
  const everyAmount = [...footer.map((row) => row.cents), tendered - change, ...withTax];
  const discountsLowerTheTotal = new Set(totals).size > 1;
  return printed.flatMap((total) =>
    (taxIsAdded ? [tax, 0] : [0, tax]).flatMap((tax) =>
      (discountsLowerTheTotal ? [late, []] : [[], late]).map((lateDiscounts) => ({
        total,
        tax,
        lateDiscounts,
        isConfirmed: everyAmount.filter((cents) => cents === total).length > 1,
      })),
    ),
  );
}
