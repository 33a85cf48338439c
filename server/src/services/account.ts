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
import { forgetCounters } from './rate-limits';
import { hashOf } from './secrets';
import { inTurn } from './transactions';

export async function describeUser({ parts, user }: Pick<Caller, 'parts' | 'user'>): Promise<User> {
  const subscription = await parts.billingFor(user.id).status();
  return { ...user, subscription, isPro: isPaid(subscription), tier: standingAt(user.points).tier };
}

export async function changeUser(caller: Caller, change: UserChange): Promise<User> {
  const { id } = caller.user;
  const user = await inTurn(caller, async ({ db }) => {
    const changed = changeSettings((await db.findOneBy(Users, { id })) ?? refuseAsMissing('account'), change);
    const { alertLeadDays, timeZone, onboarded, preferences } = changed;
    if (!preferencesSchema.safeParse(preferences).success) {
      throw new Refusal(
        'limit-reached',
        `A list of preferences holds at most ${LIMITS.termsPerList} entries.`,
      );
    }
    await db.update(Users, { id }, { alertLeadDays, timeZone, onboarded, preferences });
    return changed;
  });
  return describeUser({ ...caller, user });
}

/** Every other table follows by its foreign key. */
export async function deleteUser(caller: Caller): Promise<undefined> {
  await inTurn(caller, async (caller) => {
    await caller.db.delete(Users, { id: caller.user.id });
    await caller.db.delete(SignInCodes, { addressHash: hashOf(caller.user.email) });
    await forgetCounters(caller);
  });
}
