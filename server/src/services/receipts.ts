import { randomUUID } from 'node:crypto';
import {
  changeReceipt,
  NO_FOOD_FOUND,
  Refusal,
  tickedItems,
  type FridgeItem,
  type Receipt,
  type ReceiptChange,
} from '@zestover/core';
import { IsNull, Not } from 'typeorm';
import { Photos, Receipts, type ReceiptRow } from '../entities';
import type { ReceiptReading } from '../parts/photo-readers';
import { refuseAsMissing, todayOf, type Caller } from './caller';
import { unlessAborted } from './deadline';
import { readPage, type PageQuery } from './history';
import { deleteWithPhoto, photoPath, type Upload } from './photos';
import { countAgainst, giveBack } from './rate-limits';
import { hashOf } from './secrets';
import { stockFridge } from './stock';
import { changeOnce, commitOnce } from './transactions';

/** Enough to check a line against the print. */
const KEPT_PIXELS = 2_000_000;

function toReceipt({ userId, sequence, fingerprint, ...receipt }: ReceiptRow): Receipt {
  return { ...receipt, imageRef: photoPath(receipt.id) };
}

/** Figures are read more steadily than words, from one photo to the next. */
function fingerprintOf({ purchasedOn, total, lines }: ReceiptReading): string {
  return hashOf(JSON.stringify([purchasedOn, total ?? lines.map((line) => line.price ?? line.name)]));
}

async function readAndKeep(caller: Caller, upload: Upload, signal: AbortSignal): Promise<Receipt> {
  const { parts, user, now } = caller;
  const photo = await unlessAborted(signal, upload);
  const reading = await unlessAborted(signal, () => parts.receiptReader.read(photo, todayOf(caller), signal));
  if (reading.lines.length === 0) throw new Refusal('no-food-found', NO_FOOD_FOUND);
  const jpeg = await photo.toJpeg(KEPT_PIXELS);

  return commitOnce(caller, async ({ db }) => {
    const id = randomUUID();
    const alike = { userId: user.id, fingerprint: fingerprintOf(reading) };
    const addedBefore = await db.existsBy(Receipts, { ...alike, confirmedAt: Not(IsNull()) });
    const receipt = { ...reading, id, scannedAt: now.toISOString(), addedBefore, confirmedAt: null };
    await db.insert(Receipts, { ...receipt, ...alike });
    await db.insert(Photos, { userId: user.id, id, jpeg });
    return { ...receipt, imageRef: photoPath(id) };
  });
}

export async function scanReceipt(caller: Caller, upload: Upload, signal: AbortSignal): Promise<Receipt> {
  await countAgainst(caller, 'photos', caller.user.id);
  try {
    await countAgainst(caller, 'receipts', caller.user.id);
    return await readAndKeep(caller, upload, signal);
  } catch (error) {
    await giveBack(caller, 'receipts', caller.user.id);
    throw error;
  }
}

export function listReceipts({ db, user }: Caller, query: PageQuery) {
  return readPage(db.createQueryBuilder(Receipts, 'receipt').where({ userId: user.id }), query, toReceipt);
}

export async function getReceipt({ db, user }: Caller, id: string): Promise<Receipt> {
  return toReceipt((await db.findOneBy(Receipts, { userId: user.id, id })) ?? refuseAsMissing('receipt'));
}

async function saveReview({ db, user }: Caller, receipt: Receipt): Promise<Receipt> {
  const { id, purchasedOn, lines, confirmedAt } = receipt;
  await db.update(Receipts, { userId: user.id, id }, { purchasedOn, lines, confirmedAt });
  return receipt;
}

/** A confirmed receipt is the record of what went into the fridge, and changes no more. */
export async function correctReceipt(caller: Caller, id: string, change: ReceiptChange): Promise<Receipt> {
  await changeOnce(caller, async (caller) => {
    const receipt = await getReceipt(caller, id);
    if (!receipt.confirmedAt) await saveReview(caller, changeReceipt(receipt, change));
  });
  return getReceipt(caller, id);
}

export function confirmReceipt(
  caller: Caller,
  id: string,
  change: ReceiptChange,
): Promise<{ items: FridgeItem[] }> {
  return commitOnce(caller, async (caller) => {
    const receipt = await getReceipt(caller, id);
    const confirmed = receipt.confirmedAt
      ? receipt
      : await saveReview(caller, {
          ...changeReceipt(receipt, change),
          confirmedAt: caller.now.toISOString(),
        });
    return { items: await stockFridge(caller, tickedItems(confirmed)) };
  });
}

export function deleteReceipt(caller: Caller, id: string): Promise<undefined> {
  return deleteWithPhoto(caller, Receipts, id);
}
