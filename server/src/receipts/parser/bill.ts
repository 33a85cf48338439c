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

/** Tills list the taxes, their sum, or both. Some print it on the row of the total. */
function taxOn({ taxes }: Basket, rows: readonly KindedRow[]): number {
  const [, besideTotal = 0] = /\btax +\$?(\d*\.\d\d)/i.exec(rows[0]?.label ?? '') ?? [];
  const amounts = [...taxes, ...amountsOf(rows, 'tax'), Math.round(Number(besideTotal) * 100)];
  const largest = Math.max(...amounts);
  return add(amounts) % largest === 0 ? largest : add(amounts);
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
  const sums = paidAt < 0 ? footer : footer.slice(0, paidAt);
  const tax = taxOn(basket, sums);
  const [tendered = 0, change = 0] = amountsOf(footer, 'payment');
  const subtotals = [...basket.subtotals.slice(-1), ...amountsOf(sums, 'subtotal')];
  const workedOut = [tendered - change, ...subtotals.map((cents) => cents + (taxIsAdded ? tax : 0))];
  const everyAmount = [...footer.map((row) => row.cents), ...workedOut];

  function billsFor(total: number, lateDiscounts: Discount[] = []): Bill[] {
    const isConfirmed = everyAmount.filter((cents) => cents === total).length > 1;
    const taxes = taxIsAdded ? [tax, 0] : [0, tax];
    return total > 0 ? taxes.map((tax) => ({ total, tax, lateDiscounts, isConfirmed })) : [];
  }

  // A later total counts first only if tax or discounts lead to it. It may also hold cash back or savings.
  const totals = amountsOf(sums, 'total');
  const [first = 0, ...later] = totals;
  const discounts = amountsOf(sums, 'discount');
  const [lowered, taxed] = [first - add(discounts), first + tax];
  return [
    ...([...later, tendered].includes(lowered)
      ? billsFor(
          lowered,
          discounts.map((cents) => lateDiscount(cents, basket)),
        )
      : []),
    ...(later.includes(taxed) ? billsFor(taxed) : []),
    ...[...totals, ...workedOut, tendered].flatMap((total) => billsFor(total)),
  ];
}
