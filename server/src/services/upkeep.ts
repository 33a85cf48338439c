import { Refusal } from '@zestover/core';
import {
  ExportLinks,
  RateCounters,
  Replays,
  ScanSlots,
  Sessions,
  SignInCodes,
  SocialSignIns,
} from '../entities';
import type { Visitor } from './caller';
import { unlessAborted } from './deadline';
import { DAY, instantAfter, SECOND } from './durations';

const HEALTH_TIMEOUT = 2 * SECOND;
/** After a change of zone, a day can end up to 26 hours later than it would have. */
const SCANS_KEPT = 2 * DAY;
/** However much has piled up, each statement ends well within the database's time limit. */
const SWEPT_AT_ONCE = 5000;

export async function checkHealth({ db }: Visitor) {
  try {
    await unlessAborted(AbortSignal.timeout(HEALTH_TIMEOUT), () => db.query('SELECT 1'));
    return { status: 'ok' as const };
  } catch (cause) {
    throw Object.assign(new Refusal('unavailable', 'The database cannot be reached.'), { cause });
  }
}

export async function sweepExpired({ db, now }: Visitor): Promise<void> {
  async function sweep({ options }: { options: { name: string } }, column: string, before: string | number) {
    for (let swept = SWEPT_AT_ONCE; swept === SWEPT_AT_ONCE;) {
      [, swept] = await db.query<[unknown, number]>(
        `DELETE FROM ${options.name} WHERE ctid = ANY(ARRAY(
           SELECT ctid FROM ${options.name} WHERE "${column}" < $1 LIMIT $2 FOR UPDATE SKIP LOCKED))`,
        [before, SWEPT_AT_ONCE],
      );
    }
  }
  for (const table of [SignInCodes, SocialSignIns, Sessions, ExportLinks, Replays]) {
    await sweep(table, 'expiresAt', now.toISOString());
  }
  await sweep(ScanSlots, 'resetsAt', instantAfter(now, -SCANS_KEPT));
  // The rate limiter reads the system's clock.
  await sweep(RateCounters, 'expire', Date.now());
}
