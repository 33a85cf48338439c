import { randomUUID } from 'node:crypto';
import { accountDeleted, FIRST_SETTINGS, Refusal, type Session } from '@zestover/core';
import { OrphanedSessions, Sessions, Users, type UserRow } from '../entities';
import { describeUser } from './account';
import type { Caller, Visitor } from './caller';
import { DAY, instantAfter } from './durations';
import { hashOf, newSecret } from './secrets';

const SESSION_LIFE = 180 * DAY;
/** Renewing on every request would turn each read into a write. */
const RENEWED_EVERY = 7 * DAY;

export async function findOrCreateUser({ db, now }: Visitor, email: string): Promise<UserRow> {
  const user = { ...FIRST_SETTINGS, id: randomUUID(), email, createdAt: now.toISOString(), points: 0 };
  await db.createQueryBuilder().insert().into(Users).values(user).orIgnore().execute();
  return db.findOneByOrFail(Users, { email });
}

export async function startSession(visitor: Visitor, user: UserRow): Promise<Session> {
  const token = newSecret();
  const expiresAt = instantAfter(visitor.now, SESSION_LIFE);
  await visitor.db.insert(Sessions, { tokenHash: hashOf(token), userId: user.id, expiresAt });
  return { token, user: await describeUser({ ...visitor, user }) };
}

function tokenHashOf(authorization = ''): string | undefined {
  const token = /^Bearer (\S+)$/i.exec(authorization)?.[1];
  return token && hashOf(token);
}

/** Runs on every request, so it is one plain query. */
export async function findCaller(visitor: Visitor, authorization?: string): Promise<Caller | undefined> {
  const { db, now } = visitor;
  const tokenHash = tokenHashOf(authorization);
  if (!tokenHash) return undefined;
  const [session] = await db.query<(UserRow & { expiresAt: string })[]>(
    `SELECT users.*, "expiresAt" FROM sessions JOIN users ON users.id = "userId" WHERE "tokenHash" = $1`,
    [tokenHash],
  );
  if (!session) return undefined;

  const { expiresAt, ...user } = session;
  const timeLeft = Date.parse(expiresAt) - now.getTime();
  if (timeLeft <= 0) return undefined;
  if (timeLeft < SESSION_LIFE - RENEWED_EVERY) {
    await db.update(Sessions, { tokenHash }, { expiresAt: instantAfter(now, SESSION_LIFE) });
  }
  return { ...visitor, user, tokenHash };
}

export async function requireCaller(visitor: Visitor, authorization?: string): Promise<Caller> {
  const caller = await findCaller(visitor, authorization);
  if (caller) return caller;
  const tokenHash = tokenHashOf(authorization);
  const isOrphaned = tokenHash && (await visitor.db.existsBy(OrphanedSessions, { tokenHash }));
  throw isOrphaned ? accountDeleted() : new Refusal('signed-out', 'Sign in to go on.');
}

export async function signOut({ db, tokenHash }: Caller): Promise<undefined> {
  await db.delete(Sessions, { tokenHash });
}
