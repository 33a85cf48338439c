import { randomUUID } from 'node:crypto';
import { estimateExpiry, findFood, LIMITS, priceField, roundTo, type Day } from '@zestover/core';
import type { ReceiptReading } from '../parts/photo-readers';
import { nameProduct } from './naming/name-product';
import { readPackSize, type PackSize } from './naming/pack-size';
import { categoryOf, isFood, taxTellsFood } from './naming/sort-product';
import { spellOut } from './naming/spell-out';
import { vocabularyFor, type Vocabulary } from './naming/vocabulary';
import { weighProduct } from './naming/weigh-product';
import type { PrintedLine, PrintedReceipt } from './printed-receipt';
import { decidePurchaseDay } from './purchase-day';

const UNNAMED = 'Unnamed product';
/** Leaves room in a name for a model's words beside the label's. */
const LONGEST_TEXT = LIMITS.nameLength / 3;

function tidy(text: string | null | undefined, length = LONGEST_TEXT): string {
  return (text ?? '')
    .slice(0, length)
    .replace(/[\s\p{C}]+/gu, ' ')
    .trim();
}

const asPrice = (amount: number | null) => priceField.safeParse(amount).data ?? null;

/** A rôti is a raw joint, unless it is sold by the slice. */
function wordsOf({ words, isSliced }: PackSize): string {
  return isSliced && /\br[oô]ti\b(?!.*\bcuit)/i.test(words) ? `${words} CUIT` : words;
}

function nameAndWeigh(line: PrintedLine, vocabulary: Vocabulary) {
  const [label, proposed] = [tidy(line.label), tidy(line.name)];
  const size = readPackSize(label);
  const spelt = spellOut(wordsOf(size), vocabulary) || label.toLowerCase();
  const food = findFood(proposed) ?? findFood(spelt);
  const amount = weighProduct(line, size, food);
  const isSeveral =
    food?.aisle === 'produce'
      ? amount.weightGrams > 1.5 * food.pieceGrams
      : amount.unit === 'pcs' && amount.quantity > 1;
  const words = nameProduct({ spelt, proposed, isSeveral, isFrench: vocabulary.isFrench }) || UNNAMED;
  const name = tidy(
    words.replace(/^./u, (first) => first.toUpperCase()),
    LIMITS.nameLength,
  );
  return { ...line, label: label || name, name, amount };
}

function addsUp({ lines, extras = 0 }: PrintedReceipt, total: number): boolean {
  const sum = lines.reduce(
    (paid, { price, discount = 0 }) => paid + (price ?? 0) - Math.abs(discount),
    extras,
  );
  return roundTo(sum - total, 2) === 0;
}

/** Names, categorises, weighs and dates what any reader found on a receipt. */
export function describeReceipt(printed: PrintedReceipt, today: Day): ReceiptReading {
  const printedCurrency = /^[a-z]{3}$/i.exec(printed.currency ?? '')?.[0].toUpperCase() ?? null;
  const currency = printedCurrency ?? 'EUR';
  const { purchasedOn, dateDoubt } = decidePurchaseDay(printed.date, printedCurrency, today);
  const total = asPrice(printed.total);

  const bought = printed.lines.filter(({ price }) => !price || price > 0).slice(0, LIMITS.receiptLines);
  const vocabulary = vocabularyFor(
    bought.map(({ label }) => tidy(label)),
    currency,
  );
  const named = bought.map((line) => nameAndWeigh(line, vocabulary));
  const trustsTax = taxTellsFood(named);

  const lines = named.map((line) => {
    const included = line.name !== UNNAMED && isFood(line, trustsTax);
    const category = included ? categoryOf(line) : 'other';
    const price = asPrice(line.price);
    const paid = price === null ? null : Math.max(0, price - Math.abs(line.discount ?? 0));
    return {
      id: randomUUID(),
      name: line.name,
      printed: line.label,
      ...line.amount,
      category,
      price,
      priceEur: currency === 'EUR' ? asPrice(paid) : null,
      estExpiresOn: estimateExpiry(category, purchasedOn),
      included,
    };
  });
  return {
    store: tidy(printed.store) || null,
    purchasedOn,
    dateDoubt,
    currency,
    total,
    addsUp: total === null ? null : addsUp(printed, total),
    lines,
  };
}
