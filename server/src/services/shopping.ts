import { randomUUID } from 'node:crypto';
import {
  completeShoppingItem,
  inAisleOrder,
  LIMITS,
  Refusal,
  shoppingFor,
  unpackedItems,
  type Day,
  type NewShoppingItem,
  type ShoppingChange,
  type ShoppingItem,
  type WeekPlan,
} from '@zestover/core';
import { In } from 'typeorm';
import { ShoppingItems, type ShoppingRow } from '../entities';
import { refuseAsMissing, todayOf, type Caller } from './caller';
import { stockFridge } from './stock';
import { changeOnce, commitOnce } from './transactions';

const LOCKED = { mode: 'pessimistic_write' } as const;

const onListOf = ({ user }: Caller) => ({ userId: user.id, status: 'listed' as const });

function toShoppingItem({ userId, status, edited, ...item }: ShoppingRow): ShoppingItem {
  return item;
}

export async function readShoppingList(caller: Caller): Promise<ShoppingItem[]> {
  return inAisleOrder((await caller.db.findBy(ShoppingItems, onListOf(caller))).map(toShoppingItem));
}

export async function getShoppingItem(caller: Caller, id: string): Promise<ShoppingItem> {
  const row = await caller.db.findOneBy(ShoppingItems, { ...onListOf(caller), id });
  return toShoppingItem(row ?? refuseAsMissing('row'));
}

export function addShoppingItem(caller: Caller, { id = randomUUID(), ...typed }: NewShoppingItem) {
  return commitOnce(caller, async ({ db, user }) => {
    const known = await db.findOneBy(ShoppingItems, { userId: user.id, id });
    if (known) return toShoppingItem(known);
    if ((await db.countBy(ShoppingItems, onListOf(caller))) >= LIMITS.shoppingItems) {
      const limit = LIMITS.shoppingItems.toLocaleString('en');
      throw new Refusal('limit-reached', `The list holds at most ${limit} rows. Delete some first.`);
    }
    const item = completeShoppingItem({ ...typed, id });
    await db.insert(ShoppingItems, { ...item, ...onListOf(caller), edited: false });
    return item;
  });
}

export async function changeShoppingItem(caller: Caller, id: string, change: ShoppingChange) {
  const fields = Object.keys(change);
  if (fields.length === 0) return getShoppingItem(caller, id);
  const edited = fields.some((field) => field !== 'bought');
  await changeOnce(caller, async ({ db }) => {
    const row = { ...onListOf(caller), id };
    const { affected } = await db.update(ShoppingItems, row, { ...change, ...(edited && { edited }) });
    if (!affected) refuseAsMissing('row');
  });
  return getShoppingItem(caller, id);
}

export async function deleteShoppingItem(caller: Caller, id: string): Promise<undefined> {
  await caller.db.update(ShoppingItems, { ...onListOf(caller), id }, { status: 'deleted' });
}

/** Rows unpacked before are found in the fridge under their ids, and are not added again. */
export function unpackShopping(caller: Caller, ids: string[], addedOn: Day = todayOf(caller)) {
  return commitOnce(caller, async (caller) => {
    const where = { userId: caller.user.id, id: In(ids), status: In(['listed', 'unpacked']) };
    const rows = await caller.db.find(ShoppingItems, { where, lock: LOCKED });
    await caller.db.update(ShoppingItems, where, { status: 'unpacked' });
    return { items: await stockFridge(caller, unpackedItems(inAisleOrder(rows), addedOn)) };
  });
}

/** Brings the list into line with a linked week. Of an earlier plan, only what the shopper touched stays. */
export async function listWhatToAdd(caller: Caller, plan: WeekPlan): Promise<void> {
  const { db, user } = caller;
  const rows = await db.find(ShoppingItems, {
    where: [onListOf(caller), { userId: user.id, status: 'deleted', fromPlanId: plan.id }],
    lock: LOCKED,
  });
  const untouched = rows.filter(
    (row) => row.fromPlanId && row.status === 'listed' && !row.bought && !row.edited,
  );
  const settled = rows.filter((row) => row.fromPlanId === plan.id && !untouched.includes(row));
  const open = untouched.filter((row) => row.fromPlanId === plan.id);
  const needed = shoppingFor(plan, { settled, open }, todayOf(caller), randomUUID);

  const dropped = untouched.filter((row) => !needed.some(({ id }) => id === row.id));
  if (dropped.length > 0)
    await db.delete(ShoppingItems, { userId: user.id, id: In(dropped.map(({ id }) => id)) });
  const listed = needed.map((item) => ({ ...item, ...onListOf(caller), edited: false }));
  if (listed.length > 0) await db.upsert(ShoppingItems, listed, ['userId', 'id']);
}
