import { fridgeItemSchema, inFridge, LIMITS, Refusal, type FridgeItem, type Kitchen } from '@zestover/core';
import type { EntityManager } from 'typeorm';
import { FridgeItems } from '../entities';
import { todayOf, type Caller } from './caller';
import { instantAfter } from './durations';
import { ROWS_AT_ONCE, type JsonPieces } from './large-replies';
import { REPLAYS_KEPT } from './transactions';

// Items are read and edited far more than anything else, so those two skip the query builder.
const FIELDS = fridgeItemSchema.keyof().options;
const COLUMNS = FIELDS.map((field) => `"${field}"`).join(', ');
const OWN_ITEMS = `${COLUMNS} FROM fridge_items WHERE "userId" = $1`;

/** Only a leftover's list can make an item large. `||` unpacks it, since its stored size is a compressed one. */
const IS_LARGE = `pg_column_size("leftoverOf" || '[]') > 2000`;
/** Stands for the list of a large item. No real name is empty. */
const UNREAD = `CASE WHEN ${IS_LARGE} THEN '[""]' ELSE "leftoverOf" END AS "leftoverOf"`;
const OWN_ITEMS_IN_BRIEF = OWN_ITEMS.replace('"leftoverOf"', UNREAD);
const isUnread = (item: FridgeItem) => item.leftoverOf?.[0] === '';

/** The active items, soonest expiry first. */
async function readInBrief({ db, user }: Caller): Promise<FridgeItem[]> {
  // As one JSON value, which Node reads much faster than pg reads rows, a field at a time.
  const [{ items }] = await db.query<[{ items: FridgeItem[] | null }]>(
    `SELECT json_agg(item) AS items FROM (SELECT ${OWN_ITEMS_IN_BRIEF} AND status = 'active') AS item`,
    [user.id],
  );
  return inFridge(items ?? []);
}

/** Fills in the first few lists that were left unread. */
async function withLists(caller: Caller, items: FridgeItem[]): Promise<FridgeItem[]> {
  const ids = items.filter(isUnread).map(({ id }) => id);
  if (ids.length === 0) return items;
  const whole = await findItems(caller, ids.slice(0, ROWS_AT_ONCE));
  return items.map((item) => ({
    ...item,
    leftoverOf: (whole.find(({ id }) => id === item.id) ?? item).leftoverOf,
  }));
}

/** The items a few at a time, each with its whole list. */
async function* inBatches(caller: Caller, items: FridgeItem[]) {
  for (let first = 0; first < items.length; first += ROWS_AT_ONCE) {
    yield withLists(caller, items.slice(first, first + ROWS_AT_ONCE));
  }
}

export async function listFridge(caller: Caller): Promise<{ items: FridgeItem[] } | JsonPieces> {
  const items = await readInBrief(caller);
  async function* inPieces() {
    let opening = '{"items":[';
    for await (const batch of inBatches(caller, items)) {
      yield opening + JSON.stringify(batch).slice(1, -1);
      opening = ',';
    }
    yield ']}';
  }
  return items.some(isUnread) ? inPieces() : { items };
}

/** The items to cook from. Leftovers whose list stays unread cannot be checked, so none of them is on offer. */
export async function readFridge(caller: Caller): Promise<FridgeItem[]> {
  const items = await withLists(caller, await readInBrief(caller));
  return items.map((item) => (isUnread(item) ? { ...item, weightGrams: 0 } : item));
}

export async function kitchenOf(caller: Caller, day = todayOf(caller)): Promise<Kitchen> {
  return { items: await readFridge(caller), restrictions: caller.user.preferences, day };
}

export function findItems({ db, user }: Caller, ids: readonly string[]): Promise<FridgeItem[]> {
  return db.query(`SELECT ${OWN_ITEMS} AND id = ANY($2)`, [user.id, ids]);
}

/** Keeps edits away from these items until the transaction ends. */
export function lockItems({ db, user }: Caller, ids: readonly string[]): Promise<FridgeItem[]> {
  return db.query(`SELECT ${OWN_ITEMS} AND id = ANY($2) FOR UPDATE`, [user.id, ids]);
}

export async function writeItems({ db, user }: Caller, items: readonly FridgeItem[]): Promise<void> {
  const rows = items.map((item) => ({ ...item, userId: user.id }));
  if (rows.length > 0) await db.upsert(FridgeItems, rows, ['userId', 'id']);
}

function findInBrief(
  { db, user }: Caller,
  ids: readonly string[],
  lock: '' | 'FOR UPDATE' = '',
): Promise<FridgeItem[]> {
  return db.query(`SELECT ${OWN_ITEMS_IN_BRIEF} AND id = ANY($2) ${lock}`, [user.id, ids]);
}

/** Locks these items and writes what becomes of them. Gives them as they were, large lists aside. */
export async function rewriteItems(
  caller: Caller,
  ids: readonly string[],
  rewrite: (batch: FridgeItem[]) => FridgeItem[],
) {
  const items = await findInBrief(caller, ids, 'FOR UPDATE');
  for await (const batch of inBatches(caller, items)) await writeItems(caller, rewrite(batch));
  return items;
}

async function requireRoom({ db, user }: Caller, newItems: number): Promise<void> {
  if (
    (await db.countBy(FridgeItems, { userId: user.id, status: 'active' })) + newItems >
    LIMITS.activeItems
  ) {
    const limit = LIMITS.activeItems.toLocaleString('en');
    throw new Refusal('limit-reached', `A fridge holds at most ${limit} items. Take some out first.`);
  }
}

/** Adds the items whose ids are new, and returns all of them as they are stored. Call it in the user's turn. */
export async function stockFridge(caller: Caller, items: readonly FridgeItem[]): Promise<FridgeItem[]> {
  const byId = new Map(items.map((item) => [item.id, item]));
  const stored = await withLists(caller, await findInBrief(caller, [...byId.keys()]));
  const known = new Map(stored.map((item) => [item.id, item]));
  const added = [...byId.values()].filter(({ id }) => !known.has(id));
  if (added.length > 0) await requireRoom(caller, added.length);
  await writeItems(caller, added);
  // No receipt or list makes leftovers, so one that stays unread only happens to have the same id.
  return [...byId.values()].map((item) => known.get(item.id) ?? item).filter((item) => !isUnread(item));
}

/**
 * Reads an item and writes its revision, in two round trips. If another write came between them, which the
 * row's `xmin` shows, it starts again under a lock. Resolves to undefined when there is no such item.
 * The same two statements do the work of `changeOnce`.
 */
export async function reviseItem(caller: Caller, id: string, revise: (item: FridgeItem) => FridgeItem) {
  const keys = [caller.user.id, id, caller.replayKey];

  async function attempt(db: EntityManager): Promise<FridgeItem | undefined> {
    const [row] = await db.query<(FridgeItem & { xmin: string; isRepeat: boolean })[]>(
      `SELECT xmin, EXISTS (SELECT FROM replays WHERE "userId" = $1 AND "keyHash" = $3) AS "isRepeat",
              ${OWN_ITEMS} AND id = $2`,
      keys,
    );
    if (!row) return undefined;

    const { xmin, isRepeat, ...item } = row;
    if (isRepeat) return item;
    const revised = revise(item);
    const changed = FIELDS.filter((field) => revised[field] !== item[field]);
    if (changed.length === 0 && !caller.replayKey) return revised;
    if (item.status !== 'active' && revised.status === 'active') await requireRoom({ ...caller, db }, 1);

    const assignments = changed.map((field, index) => `"${field}" = $${index + 6}`).join(', ') || 'id = id';
    const [written] = await db.query<object[]>(
      `WITH written AS (
         UPDATE fridge_items SET ${assignments} WHERE "userId" = $1 AND id = $2 AND xmin = $4 RETURNING 1
       ), remembered AS (
         INSERT INTO replays ("userId", "keyHash", "expiresAt")
         SELECT $1, $3::text, $5 FROM written WHERE $3 IS NOT NULL
       ) TABLE written`,
      [...keys, xmin, instantAfter(caller.now, REPLAYS_KEPT), ...changed.map((field) => revised[field])],
    );
    if (written) return revised;
    return db.transaction((db) => lockItems({ ...caller, db }, [id]).then(() => attempt(db)));
  }
  return attempt(caller.db);
}
