import type { FridgeItem } from '@zestover/core';

/** One tap: which phone, and the id of the edit that it made. */
export interface Act {
  by: number;
  editId: string;
}

/** Each has a name of its own, which its parts keep. */
export interface Purchase {
  item: FridgeItem;
  takings: (Act & { grams: number })[];
  removals: (Act & { status: string; isUndone: boolean })[];
  isReweighed: boolean;
}

export type Ledger = ReturnType<typeof createLedger>;

/** What the two cooks did, written down as they would tell it. */
export function createLedger() {
  const purchases = new Map<string, Purchase>();
  return {
    purchases,
    meals: [] as (Act & { id: string })[],
    /** For each field of each record, the values that may rightly be its last. */
    fields: new Map<string, (Act & { value: unknown })[]>(),
    listRows: new Set<string>(),
    /** Rows and dish scans that someone deleted. */
    deleted: new Set<string>(),
    /** The record that each edit was about. */
    subjects: new Map<string, string>(),

    bought(item: FridgeItem) {
      if (!purchases.has(item.id))
        purchases.set(item.id, { item, takings: [], removals: [], isReweighed: false });
    },
  };
}
