import { randomInt } from 'node:crypto';
import { LIMITS, Refusal, type Session } from '@zestover/core';
import { LessThan, MoreThan } from 'typeorm';
import { SignInCodes } from '../entities';
import type { Visitor } from './caller';
import { instantAfter, MINUTE } from './durations';
import { countAgainst } from './rate-limits';
import { hashOf } from './secrets';
import { findOrCreateUser, startSession } from './sessions';

export async function sendCode(visitor: Visitor, email: string, ip: string): Promise<undefined> {
  await countAgainst(visitor, 'signInsFromIp', ip);
  await countAgainst(visitor, 'codesToAddress', email);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const expiresAt = instantAfter(visitor.now, LIMITS.codeMinutes * MINUTE);
  await visitor.db.upsert(
    SignInCodes,
    { addressHash: hashOf(email), codeHash: hashOf(email + code), tries: 0, expiresAt },
    ['addressHash'],
  );
  try {
    await visitor.parts.mailer.sendSignInCode(email, code);
  } catch (cause) {
    const refusal = new Refusal(
      'unavailable',
      "We couldn't send the e-mail. Check the address and try again.",
    );
    throw Object.assign(refusal, { cause });
  }
}

export async function verifyCode(visitor: Visitor, email: string, code: string): Promise<Session> {
  const { db, now } = visitor;
  const addressHash = hashOf(email);
  // The try is counted before the code is compared, so that parallel guesses get no more than their share.
  const tried = await db.increment(
    SignInCodes,
    { addressHash, tries: LessThan(LIMITS.triesPerCode), expiresAt: MoreThan(now.toISOString()) },
    'tries',
    1,
  );
  const used =
    tried.affected && (await db.delete(SignInCodes, { addressHash, codeHash: hashOf(email + code) }));
  if (!used || !used.affected) {
    throw new Refusal('wrong-code', 'This code is wrong or has expired. Check it, or ask for a new one.');
  }
  return startSession(visitor, await findOrCreateUser(visitor, email));
}
