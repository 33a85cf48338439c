import type { Billing } from '@zestover/core';

/** Billing for a build that no store sells subscriptions in. The paywall says so when there are no plans. */
export const closedShop: Billing = {
  getPlans: async () => [],
  purchase: () => Promise.reject(new Error('This build has no plans on sale.')),
  restore: async () => null,
  status: async () => null,
};
