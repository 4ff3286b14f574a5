import type { Timestamp } from './clock';

export type SubscriptionPlan = 'weekly' | 'annual';

export interface Entitlement {
  installId: string;
  premium: boolean;
  plan: SubscriptionPlan | null;
  expiresAt: Timestamp | null;
  /** The last successful answer from the subscription service, or null before the first. */
  lastCheckedAt: Timestamp | null;
  exportsUsed: number;
}
