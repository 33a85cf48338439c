import { Refusal } from '@zestover/core';
import type { SelectQueryBuilder } from 'typeorm';
import type { HistoryRow } from '../entities/columns';

export interface PageQuery {
  after?: string;
  limit: number;
}

/** One page of a history, newest first. Rows added meanwhile shift no later page. */
export async function readPage<Row extends HistoryRow, Item>(
  history: SelectQueryBuilder<Row>,
  { after, limit }: PageQuery,
  toItem: (row: Row) => Item,
): Promise<{ items: Item[]; next: string | null }> {
  if (after) {
    if (!/^\d{1,15}$/.test(after)) throw new Refusal('invalid', 'after: Use the `next` of the page before.');
    history.andWhere('sequence < :after', { after });
  }
  const rows = await history
    .orderBy('sequence', 'DESC')
    .limit(limit + 1)
    .getMany();
  const page = rows.slice(0, limit);
  return { items: page.map(toItem), next: rows.length > limit ? String(page.at(-1)?.sequence) : null };
}
