import type { DishScan, Receipt, ScanDay } from '@zestover/core';
import { EntitySchema } from 'typeorm';
import {
  day,
  decimal,
  flag,
  instant,
  integer,
  json,
  optional,
  ownedId,
  sequence,
  text,
  type HistoryRow,
  type Owned,
} from './columns';

export interface ScanSlotRow extends Owned, ScanDay {
  id: string;
  kind: 'fridge' | 'dish';
  /** Set while the photo is being read, so that the slot frees itself after a crash. Null once it counts. */
  heldUntil: string | null;
}

export const ScanSlots = new EntitySchema<ScanSlotRow>({
  name: 'scan_slots',
  columns: { ...ownedId, kind: text, day, resetsAt: instant, heldUntil: optional(instant) },
  indices: [{ name: 'scan_slots_by_reset', columns: ['resetsAt'] }],
});

/** A photo has the id of its receipt or dish scan. */
export const Photos = new EntitySchema<Owned & { id: string; jpeg: Buffer }>({
  name: 'photos',
  columns: { ...ownedId, jpeg: { type: 'bytea' } },
});

export interface ReceiptRow extends HistoryRow, Omit<Receipt, 'imageRef'> {
  /** Equal for two photos of one receipt. */
  fingerprint: string;
}

export const Receipts = new EntitySchema<ReceiptRow>({
  name: 'receipts',
  columns: {
    ...ownedId,
    sequence,
    scannedAt: instant,
    store: optional(text),
    purchasedOn: day,
    dateDoubt: optional(text),
    currency: text,
    total: optional(decimal),
    addsUp: optional(flag),
    addedBefore: flag,
    confirmedAt: optional(instant),
    lines: json,
    fingerprint: text,
  },
  indices: [
    { name: 'receipts_by_age', columns: ['userId', 'sequence'] },
    { name: 'receipts_by_fingerprint', columns: ['userId', 'fingerprint'] },
  ],
});

export type DishScanRow = HistoryRow & Omit<DishScan, 'imageRef'>;

export const DishScans = new EntitySchema<DishScanRow>({
  name: 'dish_scans',
  columns: {
    ...ownedId,
    sequence,
    title: text,
    components: json,
    score: integer,
    nutriScore: text,
    kcal: integer,
    proteinG: decimal,
    carbsG: decimal,
    fatG: decimal,
    tip: text,
    createdAt: instant,
  },
  indices: [{ name: 'dish_scans_by_age', columns: ['userId', 'sequence'] }],
});
