import { fillPath, Refusal, ROUTES } from '@zestover/core';
import { MoreThan, type EntityManager } from 'typeorm';
import * as tables from '../entities';
import { describeUser } from './account';
import type { Caller, Visitor } from './caller';
import { instantAfter, MINUTE } from './durations';
import { ROWS_AT_ONCE, TEXT_AT_ONCE, type JsonPieces } from './large-replies';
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
  photos: tables.Photos,
};

/** Bookkeeping, and the ids of other people. */
const WITHHELD = ['userId', 'sequence', 'fingerprint', 'sharerId', 'originalUserId'];

type Row = Record<string, unknown>;
type Kind = keyof typeof EXPORTED;

/** The rows that follow `last`, as plain rows, which take a fraction of the time and memory of entities. */
function readRows(db: EntityManager, userId: string, kind: Kind, last?: Row): Promise<Row[]> {
  const { tableName, primaryColumns } = db.dataSource.getMetadata(EXPORTED[kind]);
  const keys = primaryColumns.map((column) => column.databaseName);
  const order = keys.length > 1 ? keys.filter((key) => key !== 'userId') : keys;
  const columns = order.map((key) => `"${key}"`);
  const after = last ? `AND (${columns}) > (${order.map((_, index) => `$${index + 2}`)})` : '';
  return db.query(
    `SELECT ${kind === 'photos' ? 'id' : '*'} FROM ${tableName} WHERE "userId" = $1 ${after}
     ORDER BY ${columns} LIMIT ${ROWS_AT_ONCE}`,
    [userId, ...(last ? order.map((key) => last[key]) : [])],
  );
}

function exported(kind: Kind, row: Row) {
  if (kind === 'photos') return photoPath(String(row.id));
  return Object.fromEntries(Object.entries(row).filter(([column]) => !WITHHELD.includes(column)));
}

/**
 * Each piece is read in a transaction of its own, so a slow download keeps no connection. Most accounts fit
 * in one piece, and their records are then those of one instant, whatever another phone does meanwhile.
 */
export async function exportUser(caller: Pick<Caller, 'parts' | 'db' | 'user'>): Promise<JsonPieces> {
  const kindsLeft = Object.keys(EXPORTED) as Kind[];
  let last: Row | undefined;

  const readPiece = () =>
    caller.db.transaction('REPEATABLE READ', async (db) => {
      let text = '';
      for (let [kind] = kindsLeft; kind && text.length < TEXT_AT_ONCE; [kind] = kindsLeft) {
        const rows = await readRows(db, caller.user.id, kind, last);
        if (!last) text += `,"${kind}":[`;
        for (const row of rows) {
          text += (last ? ',' : '') + JSON.stringify(exported(kind, row));
          last = row;
        }
        if (rows.length === ROWS_AT_ONCE) continue;
        text += ']';
        last = undefined;
        kindsLeft.shift();
      }
      return text;
    });

  async function* piecesFrom(piece: string) {
    for (; kindsLeft.length > 0; piece = await readPiece()) yield piece;
    yield `${piece}}`;
  }
  // The first is read while a failure can still be answered with a refusal.
  return piecesFrom(`{"user":${JSON.stringify(await describeUser(caller))}${await readPiece()}`);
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
