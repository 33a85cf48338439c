import { nameField } from '@zestover/core';
import type { ReceiptReader } from '../parts/photo-readers';
import { describeReceipt } from '../receipts/describe-receipt';
import type { PrintedLine, PrintedReceipt } from '../receipts/printed-receipt';
import { chatWith } from './chat';
import type { ModelServer } from './connection';
import { RECEIPT_TASK, type ReceiptAnswer } from './receipt-task';

const RECEIPT_PIXELS = 1_500_000;

/** Models leave a text blank as often as they write null. */
const filledIn = (text: string | null) => nameField.safeParse(text).data;

function linesOf(products: ReceiptAnswer['products']): PrintedLine[] {
  const lines: PrintedLine[] = [];
  for (const { label, price, name, isFood, count, grams, discount } of products) {
    if (price !== null && price < 0) {
      // A discount that the model took for a product belongs to the line above.
      const above = lines.at(-1);
      if (above) above.discount = -price;
      continue;
    }
    lines.push({
      label,
      price,
      isFood,
      name: filledIn(name),
      count: count || undefined,
      grams: grams || undefined,
      discount: discount ? Math.abs(discount) : undefined,
    });
  }
  return lines;
}

function asPrinted({ store, date, currency, total, products }: ReceiptAnswer): PrintedReceipt {
  return {
    store: filledIn(store) ?? null,
    date,
    currency,
    total,
    lines: linesOf(products),
  };
}

export function createModelReceiptReader(server: ModelServer): ReceiptReader {
  const ask = chatWith(server);
  return {
    async read(photo, today, signal) {
      const answer = await ask(RECEIPT_TASK, { jpeg: await photo.toJpeg(RECEIPT_PIXELS) }, signal);
      return describeReceipt(asPrinted(answer), today);
    },
    close: () => Promise.resolve(),
  };
}
