import { fillPath, ROUTES } from '@zestover/core';
import type { EntitySchema } from 'typeorm';
import { Photos, type DishScans, type Receipts } from '../entities';
import type { HistoryRow } from '../entities/columns';
import type { Photo } from '../parts/photo-readers';
import { refuseAsMissing, type Caller } from './caller';
import { inTurn } from './transactions';

/** Reads the request's photo. Called once the limits allow it, so that a refused upload takes no memory. */
export type Upload = () => Promise<Photo>;

export function photoPath(id: string): string {
  return fillPath(ROUTES.getPhoto.path, { id });
}

export async function readPhoto({ db, user }: Caller, id: string): Promise<Buffer> {
  return (await db.findOneBy(Photos, { userId: user.id, id }))?.jpeg ?? refuseAsMissing('photo');
}

export async function deleteWithPhoto(
  caller: Caller,
  table: typeof Receipts | typeof DishScans,
  id: string,
): Promise<undefined> {
  await inTurn(caller, async ({ db, user }) => {
    const { affected } = await db.delete(table as EntitySchema<HistoryRow>, { userId: user.id, id });
    if (affected) await db.delete(Photos, { userId: user.id, id });
  });
}
