import { Refusal } from '@zestover/core';
import type { SelectQueryBuilder } from 'typeorm';
import type { HistoryRow } from '../entities/columns';
import { ROWS_AT_ONCE, TEXT_AT_ONCE } from './large-replies';

export interface PageQuery {
  after?: string;
  limit: number;
}

/** One page of a history, newest first, cut short if its rows are huge. Rows added meanwhile shift no later page. */
export async function readPage<Row extends HistoryRow, Item>(
  history: SelectQueryBuilder<Row>,
  { after, limit }: PageQuery,
  toItem: (row: Row) => Item,
): Promise<{ items: Item[]; next: string | null }> {
  if (after && !/^\d{1,15}$/.test(after))
    throw new Refusal('invalid', 'after: Use the `next` of the page before.');
  const items: Item[] = [];
  let next = after ?? null;
  for (let length = 0; length < TEXT_AT_ONCE;) {
    const wanted = limit - items.length;
    const rest = next ? history.clone().andWhere('sequence < :next', { next }) : history.clone();
    const rows = await rest
      .orderBy('sequence', 'DESC')
      .limit(Math.min(wanted + 1, ROWS_AT_ONCE))
      .getMany();
    const taken = rows.slice(0, wanted);
    items.push(...taken.map(toItem));
    next = String(taken.at(-1)?.sequence ?? next);
    if (rows.length > wanted) break;
    if (rows.length < ROWS_AT_ONCE) return { items, next: null };
    length += JSON.stringify(rows).length;
  }
  return { items, next };
}
