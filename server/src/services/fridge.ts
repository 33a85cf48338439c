import { randomUUID } from 'node:crypto';
import {
  acceptsChange,
  changeItem,
  completeItem,
  takeFromItem,
  type FridgeItem,
  type ItemChange,
  type NewItem,
  type Portion,
} from '@zestover/core';
import { FridgeItems, Portions } from '../entities';
import { refuseAsMissing, todayOf, type Caller } from './caller';
import { findItems, lockItems, reviseItem, stockFridge, writeItems } from './stock';
import { commitOnce } from './transactions';

export async function getItem(caller: Caller, id: string): Promise<FridgeItem> {
  const [item] = await findItems(caller, [id]);
  return item ?? refuseAsMissing('item');
}

export function addItem(caller: Caller, { id = randomUUID(), ...item }: NewItem): Promise<FridgeItem> {
  const completed = completeItem({ ...item, id }, todayOf(caller));
  return commitOnce(caller, async (caller) => (await stockFridge(caller, [completed]))[0] ?? completed);
}

export async function editItem(caller: Caller, id: string, change: ItemChange): Promise<FridgeItem> {
  const edited = await reviseItem(caller, id, (item) =>
    acceptsChange(item, change) ? changeItem(item, change, caller.now) : refuseAsMissing('item'),
  );
  return edited ?? refuseAsMissing('item');
}

export async function deleteItem(caller: Caller, id: string): Promise<undefined> {
  await reviseItem(caller, id, (item) => changeItem(item, { status: 'deleted' }, caller.now));
}

export function takePortion(caller: Caller, itemId: string, portion: Portion): Promise<undefined> {
  return commitOnce(caller, async (caller) => {
    const { db, user, now } = caller;
    const part = { userId: user.id, id: portion.id };
    if ((await db.existsBy(Portions, part)) || (await db.existsBy(FridgeItems, part))) return undefined;

    const [item] = await lockItems(caller, [itemId]);
    if (item?.status !== 'active') refuseAsMissing('item');
    const statusAt = new Date(portion.statusAt ?? now).toISOString();
    await writeItems(caller, takeFromItem(item, portion, { status: portion.status, statusAt }));
    await db.insert(Portions, part);
  });
}
