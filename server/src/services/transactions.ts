import { Replays } from '../entities';
import type { Caller } from './caller';
import { DAY, instantAfter } from './durations';

export const REPLAYS_KEPT = 2 * DAY;

type Work<Result> = (caller: Caller) => Promise<Result>;

/** A transaction that waits for the same user's others, on any server, so that counts and limits are exact. */
export function inTurn<Result>(caller: Caller, work: Work<Result>): Promise<Result> {
  return caller.db.transaction(async (db) => {
    await db.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [caller.user.id]);
    return work({ ...caller, db });
  });
}

/** Answers a repeated request with its first success, and does the work otherwise. */
export async function unlessRepeated<Reply>(caller: Caller, work: Work<Reply>): Promise<Reply> {
  const { db, user, replayKey } = caller;
  const first = replayKey && (await db.findOneBy(Replays, { userId: user.id, keyHash: replayKey }));
  if (!first) return work(caller);
  return (first.reply === null ? undefined : JSON.parse(first.reply)) as Reply;
}

/** The transaction that ends a request. Its reply commits with it, so that no crash can part the two. */
export function commitOnce<Reply>(caller: Caller, work: Work<Reply>, keptFor = REPLAYS_KEPT): Promise<Reply> {
  const { user, replayKey, now } = caller;
  async function workAndRemember(caller: Caller) {
    const reply = await work(caller);
    if (replayKey) {
      await caller.db.insert(Replays, {
        userId: user.id,
        keyHash: replayKey,
        reply: JSON.stringify(reply) ?? null,
        expiresAt: instantAfter(now, keptFor),
      });
    }
    return reply;
  }
  return inTurn(caller, (caller) => unlessRepeated(caller, workAndRemember));
}

/** A try that was delayed on its way changes nothing, so it cannot undo what came after its retry. */
export function changeOnce(caller: Caller, change: Work<unknown>, keptFor?: number): Promise<void> {
  return commitOnce(caller, async (caller) => void (await change(caller)), keptFor);
}
