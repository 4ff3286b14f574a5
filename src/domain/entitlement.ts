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

/** What an `Entitlement` allows at one moment. */
export interface PremiumAccess extends Pick<Entitlement, 'plan' | 'expiresAt'> {
  isPremium: boolean;
  /** Premium is past `expiresAt`, and holds only until the store can be reached. */
  isInGracePeriod: boolean;
  freeExportsLeft: number;
}
