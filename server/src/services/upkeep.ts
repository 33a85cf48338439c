import { Refusal } from '@zestover/core';
import { LessThan, type EntitySchema } from 'typeorm';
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

export async function checkHealth({ db }: Visitor) {
  try {
    await unlessAborted(AbortSignal.timeout(HEALTH_TIMEOUT), () => db.query('SELECT 1'));
    return { status: 'ok' as const };
  } catch (cause) {
    throw Object.assign(new Refusal('unavailable', 'The database cannot be reached.'), { cause });
  }
}

export async function sweepExpired({ db, now }: Visitor): Promise<void> {
  for (const table of [SignInCodes, SocialSignIns, Sessions, ExportLinks, Replays]) {
    await db.delete(table as EntitySchema<{ expiresAt: string }>, { expiresAt: LessThan(now.toISOString()) });
  }
  await db.delete(ScanSlots, { resetsAt: LessThan(instantAfter(now, -SCANS_KEPT)) });
  // The rate limiter reads the system's clock.
  await db.delete(RateCounters, { expire: LessThan(Date.now()) });
}
