import { codeRequestSchema, Refusal, type Session } from '@zestover/core';
import { IsNull, MoreThan } from 'typeorm';
import { Identities, SocialSignIns, Users } from '../entities';
import type { Identity } from '../parts/identity-provider';
import { refuseAsMissing, type Visitor } from './caller';
import { instantAfter, MINUTE } from './durations';
import { countAgainst } from './rate-limits';
import { hashOf, newSecret } from './secrets';
import { findOrCreateUser, startSession } from './sessions';

export const CALLBACK_PATH = '/auth/social/callback';
const TIME_AT_PROVIDER = 10 * MINUTE;
const TIME_TO_COLLECT = MINUTE;

function providerCalled({ parts }: Visitor, id: string) {
  return parts.identityProviders.find((provider) => provider.id === id) ?? refuseAsMissing('way to sign in');
}

export async function startSocialSignIn(visitor: Visitor, providerId: string, ip: string) {
  const provider = providerCalled(visitor, providerId);
  await countAgainst(visitor, 'signInsFromIp', ip);

  const [secret, state] = [newSecret(), newSecret()];
  const checks = { nonce: newSecret(), codeVerifier: newSecret() };
  const redirectUri = visitor.parts.publicUrl + CALLBACK_PATH;
  const url = await provider.signInUrl({ ...checks, state, redirectUri }).catch((cause: unknown) => {
    const refusal = new Refusal(
      'unavailable',
      `${provider.name} can't be reached. Sign in by e-mail instead.`,
    );
    throw Object.assign(refusal, { cause });
  });
  await visitor.db.insert(SocialSignIns, {
    ...checks,
    stateHash: hashOf(state),
    secretHash: hashOf(secret),
    provider: provider.id,
    expiresAt: instantAfter(visitor.now, TIME_AT_PROVIDER),
  });
  return { url, secret };
}

/** An address that nobody vouches for could be anyone's, so it neither joins an account nor starts one. */
async function userIdOf(visitor: Visitor, { issuer, subject, verifiedEmail }: Identity) {
  const known = await visitor.db.findOneBy(Identities, { issuer, subject });
  if (known) return known.userId;
  if (!verifiedEmail) return undefined;
  const user = await findOrCreateUser(visitor, codeRequestSchema.shape.email.parse(verifiedEmail));
  await visitor.db.upsert(Identities, { issuer, subject, userId: user.id }, ['issuer', 'subject']);
  return user.id;
}

type Outcome = { code: string } | { error: 'expired' | 'cancelled' | 'unverified-email' | 'failed' };

async function outcomeOf(visitor: Visitor, answer: URLSearchParams): Promise<Outcome> {
  const { db, now, parts } = visitor;
  const state = answer.get('state') ?? '';
  const waiting = { stateHash: hashOf(state), codeHash: IsNull(), expiresAt: MoreThan(now.toISOString()) };
  const attempt = await db.findOneBy(SocialSignIns, waiting);
  if (!attempt) return { error: 'expired' };
  if (/^(access_denied|user_cancelled)/.test(answer.get('error') ?? '')) return { error: 'cancelled' };

  const redirectUri = parts.publicUrl + CALLBACK_PATH;
  const provider = providerCalled(visitor, attempt.provider);
  const userId = await userIdOf(visitor, await provider.identify(answer, { ...attempt, state, redirectUri }));
  if (!userId) return { error: 'unverified-email' };

  const code = newSecret();
  const expiresAt = instantAfter(parts.now(), TIME_TO_COLLECT);
  const { affected } = await db.update(SocialSignIns, waiting, { userId, codeHash: hashOf(code), expiresAt });
  return affected ? { code } : { error: 'expired' };
}

/** Takes the provider's answer, and gives the app link that the browser should go on to. */
export async function returnFromProvider(visitor: Visitor, answer: URLSearchParams): Promise<string> {
  const outcome = await outcomeOf(visitor, answer).catch((err: unknown): Outcome => {
    visitor.parts.log.warn({ err }, 'A social sign-in failed');
    return { error: 'failed' };
  });
  return `${visitor.parts.appUrl}sign-in?${new URLSearchParams(outcome)}`;
}

/** Another app can catch the link, so its code works only with the secret that ours got at the start. */
export async function finishSocialSignIn(visitor: Visitor, code: string, secret: string): Promise<Session> {
  const { db, now } = visitor;
  const proof = {
    codeHash: hashOf(code),
    secretHash: hashOf(secret),
    expiresAt: MoreThan(now.toISOString()),
  };
  const attempt = await db.findOneBy(SocialSignIns, proof);
  const { affected } = await db.delete(SocialSignIns, proof);
  if (!affected || !attempt?.userId)
    throw new Refusal('wrong-code', 'This sign-in has expired. Start again.');
  return startSession(visitor, await db.findOneByOrFail(Users, { id: attempt.userId }));
}
