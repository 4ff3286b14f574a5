import type { Timestamp } from '@/domain/clock';
import type { SubscriptionPlan } from '@/domain/entitlement';

export interface Subscription {
  plan: SubscriptionPlan;
  expiresAt: Timestamp;
}

export interface PlanOffer {
  plan: SubscriptionPlan;
  /** The price of one period, formatted by the store. */
  formattedPrice: string;
  /** 0 when the plan has no trial, or the user has already had it. */
  trialDayCount: number;
}

export type PurchaseResult =
  | { status: 'purchased'; subscription: Subscription }
  | { status: 'cancelled' }
  | { status: 'refused' };

/** Store billing. A call rejects when the store cannot be reached. */
export interface SubscriptionService {
  listPlans: () => Promise<PlanOffer[]>;
  /** Resolves with the active subscription, or null when there is none. */
  getEntitlement: () => Promise<Subscription | null>;
  getCheckoutUrl: (plan: SubscriptionPlan) => Promise<string>;
  purchase: (plan: SubscriptionPlan) => Promise<PurchaseResult>;
  /** Resolves with the active subscription bought with `email`, or null when there is none. */
  restore: (email: string) => Promise<Subscription | null>;
  manageUrl: () => Promise<string>;
}

/** The build has no store billing, so a retry cannot succeed. */
export class PurchasesUnavailableError extends Error {
  constructor() {
    super('SubscriptionService has no store implementation');
  }
}
