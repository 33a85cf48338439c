export const PLANS = ['monthly', 'yearly'] as const;
export type Plan = (typeof PLANS)[number];

export const SUBSCRIPTION_STATUSES = ['active', 'grace', 'expired'] as const;

export interface Subscription {
  plan: Plan;
  status: (typeof SUBSCRIPTION_STATUSES)[number];
  expiresAt: string;
}

export interface PlanOffer {
  plan: Plan;
  price: number;
  /** An ISO 4217 code. */
  currency: string;
}

/** One user's subscription. Null means that they have never had one. */
export interface Billing {
  getPlans(): Promise<PlanOffer[]>;
  purchase(plan: Plan): Promise<Subscription>;
  restore(): Promise<Subscription | null>;
  status(): Promise<Subscription | null>;
}

export function isPaid(subscription: Subscription | null): boolean {
  return subscription !== null && subscription.status !== 'expired';
}

/** For a build that no store sells plans in: nobody is a subscriber, and the paywall says so. */
export const NO_BILLING: Billing = {
  getPlans: async () => [],
  purchase: () => Promise.reject(new Error('No plan is on sale.')),
  restore: async () => null,
  status: async () => null,
};
