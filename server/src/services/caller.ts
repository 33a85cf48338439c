import { dayIn, isPaid, Refusal, type Day } from '@zestover/core';
import type { EntityManager } from 'typeorm';
import type { UserRow } from '../entities';
import type { ServerParts } from '../parts/server-parts';

/** Whoever sent a request. Inside a transaction, `db` is that transaction. */
export interface Visitor {
  parts: ServerParts;
  db: EntityManager;
  now: Date;
}

/** A visitor with a session. */
export interface Caller extends Visitor {
  user: UserRow;
  tokenHash: string;
  /** Equal for every repeat of one request. */
  replayKey?: string;
}

export function visitorOf(parts: ServerParts): Visitor {
  return { parts, db: parts.database.manager, now: parts.now() };
}

export function todayOf({ user, now }: Caller): Day {
  return dayIn(user.timeZone, now);
}

export async function isSubscriber({ parts, user }: Caller): Promise<boolean> {
  return isPaid(await parts.billingFor(user.id).status());
}

export async function requireSubscription(caller: Caller, feature: string): Promise<void> {
  if (!(await isSubscriber(caller))) throw new Refusal('paid-only', `Subscribe to get ${feature}.`);
}

export function refuseAsMissing(thing: string): never {
  throw new Refusal('not-found', `This ${thing} is no longer there.`);
}
