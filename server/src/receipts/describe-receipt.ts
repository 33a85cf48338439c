import { randomUUID } from 'node:crypto';
import { estimateExpiry, findFood, isHouseholdGood, LIMITS, roundTo, weigh, type Day } from '@zestover/core';
import type { ReceiptReading } from '../parts/photo-readers';
import type { PrintedReceipt } from './printed-receipt';
import { decidePurchaseDay } from './purchase-day';

/** Names, categorises, weighs and dates what any reader found on a receipt. */
export function describeReceipt(printed: PrintedReceipt, today: Day): ReceiptReading {
  const { purchasedOn, dateDoubt } = decidePurchaseDay(printed.date, printed.currency, today);
  const currency = printed.currency ?? 'EUR';
  const paid = printed.lines.reduce((sum, line) => sum + (line.price ?? 0) - (line.discount ?? 0), 0);
  const lines = printed.lines.slice(0, LIMITS.receiptLines).map((line) => {
    const name = line.name ?? line.label.charAt(0) + line.label.slice(1).toLowerCase();
    const food = findFood(name);
    const category = food?.category ?? 'other';
    const amount = line.grams
      ? { quantity: line.grams, unit: 'g' as const }
      : { quantity: line.count ?? 1, unit: 'pcs' as const };
    return {
      id: randomUUID(),
      name,
      printed: line.label,
      ...amount,
      weightGrams: weigh(amount, food?.pieceGrams),
      category,
      price: line.price,
      priceEur:
        currency === 'EUR' && line.price !== null ? roundTo(line.price - (line.discount ?? 0), 2) : null,
      estExpiresOn: estimateExpiry(category, purchasedOn),
      included: line.isFood ?? !isHouseholdGood(name),
    };
  });
  const { store, total, extras = 0 } = printed;
  const addsUp = total === null ? null : Math.abs(paid + extras - total) < 0.015;
  return { store, purchasedOn, dateDoubt, currency, total, addsUp, lines };
}
