import { Refusal, type Billing } from '@zestover/core';
import { runUntilStopped } from './lifecycle';
import { startServer } from './start-server';

/** Until a store's billing is put behind the interface, nobody is a subscriber. */
const NO_BILLING: Billing = {
  getPlans: async () => [],
  purchase: () => Promise.reject(new Refusal('unavailable', 'Purchases are not available.')),
  restore: async () => null,
  status: async () => null,
};

await runUntilStopped(() => startServer(process.env, () => NO_BILLING));
