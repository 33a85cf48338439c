import { LIMITS, Refusal } from '@zestover/core';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { In } from 'typeorm';
import { RateCounters } from '../entities';
import type { Caller, Visitor } from './caller';
import { DAY, HOUR, MINUTE, SECOND } from './durations';
import { hashOf } from './secrets';

const RATES = {
  codesToAddress: { most: LIMITS.codesPerHourPerAddress, per: HOUR, of: 'codes an hour for one address' },
  signInsFromIp: { most: LIMITS.codesPerHourPerIp, per: HOUR, of: 'sign-ins an hour from one network' },
  generations: { most: LIMITS.generationsPerHour, per: HOUR, of: 'recipe requests an hour' },
  images: { most: 2 * LIMITS.generationsPerHour, per: HOUR, of: 'recipe images an hour' },
  photos: { most: LIMITS.photoAttemptsPerHour, per: HOUR, of: 'photos an hour' },
  receipts: { most: LIMITS.receiptsPerDay, per: DAY, of: 'receipts a day' },
};
type Rate = keyof typeof RATES;

const keyOf = (rate: string, subject: string) => `${rate}:${hashOf(subject)}`;

function limiterOf({ parts }: Visitor, rate: Rate) {
  return new RateLimiterPostgres({
    storeClient: parts.database,
    storeType: 'typeorm',
    tableName: RateCounters.options.name,
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: '',
    points: RATES[rate].most,
    duration: RATES[rate].per / SECOND,
  });
}

function inWords(wait: number): string {
  const inEnglish = new Intl.RelativeTimeFormat('en');
  return wait > HOUR
    ? inEnglish.format(Math.ceil(wait / HOUR), 'hour')
    : inEnglish.format(Math.ceil(wait / MINUTE), 'minute');
}

/** Takes a connection of its own, so never call it inside a transaction. */
export async function countAgainst(visitor: Visitor, rate: Rate, subject: string): Promise<void> {
  try {
    await limiterOf(visitor, rate).consume(keyOf(rate, subject));
  } catch (outcome) {
    if (!(outcome instanceof RateLimiterRes)) throw outcome;
    const { most, of } = RATES[rate];
    throw new Refusal(
      'rate-limited',
      `The limit is ${most} ${of}. Try again ${inWords(outcome.msBeforeNext)}.`,
    );
  }
}

export async function giveBack(visitor: Visitor, rate: Rate, subject: string): Promise<void> {
  await limiterOf(visitor, rate).reward(keyOf(rate, subject));
}

export async function forgetCounters({ db, user }: Caller): Promise<void> {
  const keys = Object.keys(RATES).flatMap((rate) => [keyOf(rate, user.id), keyOf(rate, user.email)]);
  await db.delete(RateCounters, { key: In(keys) });
}
