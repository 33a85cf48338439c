import type { Billing, Subscription } from '@zestover/core';
import { runUntilStopped } from '../../../server/src/lifecycle';
import { startServer } from '../../../server/src/start-server';

// The production server, except that everyone is a subscriber, so that the paid routes can be reached.
const YEARLY: Subscription = { plan: 'yearly', status: 'active', expiresAt: '2199-01-01T00:00:00.000Z' };
const subscribed = async () => YEARLY;
const billing: Billing = {
  getPlans: async () => [],
  purchase: subscribed,
  restore: subscribed,
  status: subscribed,
};

await runUntilStopped(() => startServer(process.env, () => billing));
