import { fillPath, Refusal, ROUTES } from '@zestover/core';
import { MoreThan, type EntityManager } from 'typeorm';
import * as tables from '../entities';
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

const listed = (columns: { databaseName: string }[]) =>
  columns.map(({ databaseName }) => `"${databaseName}"`);

/** As plain rows, since years of records take several times the memory as entities. */
async function readRecords(db: EntityManager, userId: string) {
  const records: Record<string, object[]> = {};
  for (const [name, table] of Object.entries(EXPORTED)) {
    const { tableName, columns, primaryColumns } = db.dataSource.getMetadata(table);
    const shown = columns.filter(({ databaseName }) => !WITHHELD.includes(databaseName));
    records[name] = await db.query(
      `SELECT ${listed(shown)} FROM ${tableName} WHERE "userId" = $1 ORDER BY ${listed(primaryColumns)}`,
      [userId],
    );
  }
  const photos = await db.find(tables.Photos, {
    where: { userId },
    select: { id: true },
    order: { id: 'ASC' },
  });
  return { ...records, photos: photos.map(({ id }) => photoPath(id)) };
}

/** The records are those of one instant, whatever another phone does meanwhile. */
export async function exportUser(caller: Pick<Caller, 'parts' | 'db' | 'user'>) {
  const records = await caller.db.transaction('REPEATABLE READ', (db) => readRecords(db, caller.user.id));
  return { user: await describeUser(caller), ...records };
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
