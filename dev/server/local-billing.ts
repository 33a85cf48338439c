import type { Billing, Plan, PlanOffer, Subscription } from '@zestover/core';
import type { DataSource } from 'typeorm';
import { DAY, instantAfter } from '../../server/src/services/durations';

const OFFERS: PlanOffer[] = [
  { plan: 'monthly', price: 4.99, currency: 'EUR' },
  { plan: 'yearly', price: 39.99, currency: 'EUR' },
];
const PERIOD = { monthly: 30 * DAY, yearly: 365 * DAY };
const GRACE = 6 * DAY;

export interface LocalBilling extends Billing {
  setState(status: Subscription['status'] | 'none'): Promise<Subscription | null>;
}

/** Grants and expires plans on request. It keeps them in a schema of its own, which migrations never see. */
export async function openLocalBilling(database: DataSource, now: () => Date) {
  await database.query(`
    SELECT pg_advisory_xact_lock(hashtextextended('dev', 0));
    CREATE SCHEMA IF NOT EXISTS dev;
    CREATE TABLE IF NOT EXISTS dev.subscriptions (
      "userId" uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
      subscription jsonb NOT NULL
    );
  `);

  return function billingFor(userId: string): LocalBilling {
    async function grant(plan: Plan, status: Subscription['status']): Promise<Subscription> {
      const timeLeft = { active: PERIOD[plan], grace: GRACE, expired: 0 }[status];
      const subscription = { plan, status, expiresAt: instantAfter(now(), timeLeft) };
      await database.query(
        'INSERT INTO dev.subscriptions VALUES ($1, $2) ON CONFLICT ("userId") DO UPDATE SET subscription = $2',
        [userId, subscription],
      );
      return subscription;
    }

    async function status(): Promise<Subscription | null> {
      const [row] = await database.query<{ subscription: Subscription }[]>(
        'SELECT subscription FROM dev.subscriptions WHERE "userId" = $1',
        [userId],
      );
      if (!row) return null;
      const { plan, status, expiresAt } = row.subscription;
      if (status === 'expired' || expiresAt > now().toISOString()) return row.subscription;
      // As in a store, an active plan renews and a grace period runs out.
      return status === 'active' ? grant(plan, 'active') : { plan, status: 'expired', expiresAt };
    }

    return {
      getPlans: async () => OFFERS,
      purchase: (plan) => grant(plan, 'active'),
      restore: status,
      status,
      async setState(state) {
        if (state !== 'none') return grant((await status())?.plan ?? 'monthly', state);
        await database.query('DELETE FROM dev.subscriptions WHERE "userId" = $1', [userId]);
        return null;
      },
    };
  };
}
