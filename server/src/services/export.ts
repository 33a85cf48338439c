import { fillPath, Refusal, ROUTES } from '@zestover/core';
import { MoreThan, type EntitySchema } from 'typeorm';
import * as tables from '../entities';
import type { Owned } from '../entities/columns';
import { describeUser } from './account';
import type { Caller, Visitor } from './caller';
import { instantAfter, MINUTE } from './durations';
import { photoPath } from './photos';
import { hashOf, newSecret } from './secrets';

const EXPORTED = {
  fridgeItems: tables.FridgeItems,
  recipes: tables.Recipes,
  cookLogs: tables.CookLogs,
  receipts: tables.Receipts,
  dishScans: tables.DishScans,
  scansUsed: tables.ScanSlots,
  weekPlans: tables.WeekPlans,
  shoppingItems: tables.ShoppingItems,
  adoptions: tables.Adoptions,
  identities: tables.Identities,
};

/** Bookkeeping, and the ids of other people. */
const WITHHELD = ['userId', 'sequence', 'fingerprint', 'sharerId', 'originalUserId'];

export async function exportUser(caller: Pick<Caller, 'parts' | 'db' | 'user'>) {
  const { db } = caller;
  const where = { userId: caller.user.id };
  const records: Record<string, object[]> = {};
  for (const [name, table] of Object.entries(EXPORTED)) {
    const rows = await db.findBy(table as EntitySchema<Owned>, where);
    records[name] = rows.map((row) =>
      Object.fromEntries(Object.entries(row).filter(([column]) => !WITHHELD.includes(column))),
    );
  }
  const photos = await db.find(tables.Photos, { where, select: { id: true } });
  return { user: await describeUser(caller), ...records, photos: photos.map(({ id }) => photoPath(id)) };
}

/** Never replayed, since the first reply would keep the link's code in the clear. */
export async function linkToExport({ db, user, now, parts }: Caller): Promise<{ url: string }> {
  const code = newSecret();
  const link = { userId: user.id, codeHash: hashOf(code), expiresAt: instantAfter(now, MINUTE) };
  await db.upsert(tables.ExportLinks, link, ['userId']);
  return { url: parts.publicUrl + fillPath(ROUTES.downloadExport.path, { code }) };
}

export async function downloadExport(visitor: Visitor, code: string) {
  const { db, now } = visitor;
  const proof = { codeHash: hashOf(code), expiresAt: MoreThan(now.toISOString()) };
  const link = await db.findOneBy(tables.ExportLinks, proof);
  const { affected } = await db.delete(tables.ExportLinks, proof);
  if (!link || !affected) throw new Refusal('not-found', 'This link has expired. Export again from the app.');
  return exportUser({ ...visitor, user: await db.findOneByOrFail(tables.Users, { id: link.userId }) });
}
