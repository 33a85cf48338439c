import {
  changeSettings,
  isPaid,
  LIMITS,
  preferencesSchema,
  Refusal,
  standingAt,
  type User,
  type UserChange,
} from '@zestover/core';
import { SignInCodes, Users } from '../entities';
import { refuseAsMissing, type Caller } from './caller';
import { DAY } from './durations';
import { forgetCounters } from './rate-limits';
import { hashOf } from './secrets';
import { changeOnce, inTurn } from './transactions';

/** A removal that arrives again must not erase an allergy added back since, however long the phone was away. */
const CHANGES_REMEMBERED = 3650 * DAY;

export async function describeUser({ parts, user }: Pick<Caller, 'parts' | 'user'>): Promise<User> {
  const subscription = await parts.billingFor(user.id).status();
  return { ...user, subscription, isPro: isPaid(subscription), tier: standingAt(user.points).tier };
}

export async function changeUser(caller: Caller, change: UserChange): Promise<User> {
  const { id } = caller.user;
  const storedUser = async ({ db }: Caller) =>
    (await db.findOneBy(Users, { id })) ?? refuseAsMissing('account');
  async function apply(caller: Caller) {
    const changed = changeSettings(await storedUser(caller), change);
    const { alertLeadDays, timeZone, onboarded, preferences } = changed;
    if (!preferencesSchema.safeParse(preferences).success) {
      throw new Refusal(
        'limit-reached',
        `A list of preferences holds at most ${LIMITS.termsPerList} entries.`,
      );
    }
    await caller.db.update(Users, { id }, { alertLeadDays, timeZone, onboarded, preferences });
  }
  await changeOnce(caller, apply, CHANGES_REMEMBERED);
  return describeUser({ ...caller, user: await storedUser(caller) });
}

/** Every other table follows by its foreign key. */
export async function deleteUser(caller: Caller): Promise<undefined> {
  await inTurn(caller, async (caller) => {
    const { db, user } = caller;
    // Locked first, so that no session begins after these are copied.
    await db.query('SELECT FROM users WHERE id = $1 FOR UPDATE', [user.id]);
    await db.query('INSERT INTO orphaned_sessions SELECT "tokenHash" FROM sessions WHERE "userId" = $1', [
      user.id,
    ]);
    await db.delete(Users, { id: user.id });
    await db.delete(SignInCodes, { addressHash: hashOf(user.email) });
    await forgetCounters(caller);
  });
}
