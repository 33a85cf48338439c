import {
  inHandiestUnit,
  quantityField,
  weigh,
  type Amount,
  type Food,
  type ReceiptLine,
} from '@zestover/core';
import type { PrintedLine } from '../printed-receipt';
import type { PackSize } from './pack-size';

const ONE_PIECE = { quantity: 1, unit: 'pcs' } as const;
const SLICE_GRAMS = 40;

function onePack(
  { content, pieces, isSliced, isSingle }: PackSize,
  food: Food | undefined,
  count: number,
): Amount {
  if (content) return content;
  const comesInCartons = food?.aisle === 'dairy' && ['ml', 'l'].includes(food.pack.unit);
  if (pieces && comesInCartons) return { ...food.pack, quantity: pieces * food.pack.quantity };
  // Four slices of a roast are not four roasts.
  if (pieces && isSliced && food?.category === 'meat' && food.pieceGrams > 2 * SLICE_GRAMS)
    return { quantity: pieces * SLICE_GRAMS, unit: 'g' };
  if (pieces) return { quantity: pieces, unit: 'pcs' };
  // Three lemons at the till are three lemons, not three nets.
  const isSoldLoose = (isSingle || count > 1) && food?.aisle === 'produce' && food.pack.unit === 'pcs';
  return food && !isSoldLoose ? food.pack : ONE_PIECE;
}

/** As weighed at the till, else as printed on the label, else the food's usual pack. */
export function weighProduct(
  { grams, count }: PrintedLine,
  size: PackSize,
  food: Food | undefined,
): Pick<ReceiptLine, 'quantity' | 'unit' | 'weightGrams'> {
  const pack = onePack(size, food, count ?? 1);
  const readings: Amount[] = [
    { quantity: grams ?? 0, unit: 'g' },
    { ...pack, quantity: pack.quantity * (count ?? 1) },
  ];
  const amount =
    readings.map(inHandiestUnit).find(({ quantity }) => quantityField.safeParse(quantity).success) ??
    ONE_PIECE;
  return { ...amount, weightGrams: weigh(amount, food?.pieceGrams) };
}
