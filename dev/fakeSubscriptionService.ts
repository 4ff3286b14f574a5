import { millisecondsInDay } from 'date-fns/constants';

import { getTimestamp, type Clock } from '@/domain/clock';
import type { SubscriptionPlan } from '@/domain/entitlement';
import type { KeyValueStore } from '@/services/keyValueStore';
import type {
  PlanOffer,
  PurchaseResult,
  Subscription,
  SubscriptionService,
} from '@/services/subscriptionService';

export const SUBSCRIPTION_MODES = ['succeed', 'cancel', 'fail', 'slow', 'unreachable'] as const;

/**
 * `cancel` and `fail` affect only `purchase`. `slow` delays `purchase` and `restore` past the app's
 * timeout, and then completes them. `unreachable` rejects every call.
 */
export type SubscriptionMode = (typeof SUBSCRIPTION_MODES)[number];

/** The email of every purchase, and the only one that `restore` accepts. */
export const PURCHASE_EMAIL = 'buyer@example.com';

export interface FakeSubscriptionService extends SubscriptionService {
  /** Applies to later calls. A pending call keeps the mode in which it started. */
  setMode: (mode: SubscriptionMode) => void;
  /** Hides the purchase from `getEntitlement` until it is restored. */
  simulateReinstall: () => void;
}

interface FakeSubscriptionOptions {
  clock: Clock;
  /** Holds the store account. A second service on the same store models a relaunch. */
  purchaseStore: KeyValueStore;
  /** The origin that serves `dev/public/`. */
  origin: string;
  /** The response time. With 0 no timer is set, so calls also settle under fake timers. */
  delayMs: number;
}

interface StoreAccount {
  subscription: Subscription | null;
  hasUsedTrial: boolean;
  needsRestore: boolean;
}

const ACCOUNT_KEY = 'storeAccount';
const EMPTY_ACCOUNT: StoreAccount = {
  subscription: null,
  hasUsedTrial: false,
  needsRestore: false,
};
const SLOW_DELAY_MS = 20_000;
const TRIAL_DAY_COUNT = 3;

const PLAN_TERMS: Record<SubscriptionPlan, { formattedPrice: string; periodDayCount: number }> = {
  weekly: { formattedPrice: '$2.99', periodDayCount: 7 },
  annual: { formattedPrice: '$39.99', periodDayCount: 365 },
};

export function createFakeSubscriptionService({
  clock,
  purchaseStore,
  origin,
  delayMs,
}: FakeSubscriptionOptions): FakeSubscriptionService {
  let mode: SubscriptionMode = 'succeed';

  function readAccount(): StoreAccount {
    const json = purchaseStore.getItem(ACCOUNT_KEY);
    return json === null ? EMPTY_ACCOUNT : JSON.parse(json);
  }

  function updateAccount(changes: Partial<StoreAccount>): void {
    purchaseStore.setItem(ACCOUNT_KEY, JSON.stringify({ ...readAccount(), ...changes }));
  }

  function getActiveSubscription(): Subscription | null {
    const { subscription } = readAccount();
    return subscription && subscription.expiresAt > getTimestamp(clock) ? subscription : null;
  }

  function getOffer(plan: SubscriptionPlan): PlanOffer {
    const hasTrial = plan === 'weekly' && !readAccount().hasUsedTrial;
    const { formattedPrice } = PLAN_TERMS[plan];
    return { plan, formattedPrice, trialDayCount: hasTrial ? TRIAL_DAY_COUNT : 0 };
  }

  function createCheckoutUrl(plan: SubscriptionPlan): string {
    const { formattedPrice, trialDayCount } = getOffer(plan);
    const query = new URLSearchParams({
      plan,
      price: formattedPrice,
      trialDayCount: String(trialDayCount),
      email: PURCHASE_EMAIL,
    });
    return `${origin}/checkout.html?${query}`;
  }

  function completePurchase(plan: SubscriptionPlan): PurchaseResult {
    const dayCount = getOffer(plan).trialDayCount || PLAN_TERMS[plan].periodDayCount;
    const expiry = new Date(clock.getCurrentTime().getTime() + dayCount * millisecondsInDay);
    const subscription = { plan, expiresAt: expiry.toISOString() };
    const hasUsedTrial = plan === 'weekly' || readAccount().hasUsedTrial;
    updateAccount({ subscription, hasUsedTrial, needsRestore: false });
    return { status: 'purchased', subscription };
  }

  function restorePurchase(email: string): Subscription | null {
    if (email.trim().toLowerCase() !== PURCHASE_EMAIL) return null;
    updateAccount({ needsRestore: false });
    return getActiveSubscription();
  }

  function getTransactionDelayMs(): number {
    return mode === 'slow' ? SLOW_DELAY_MS : delayMs;
  }

  async function simulateRequest<Result>(
    getResult: () => Result,
    durationMs = delayMs,
  ): Promise<Result> {
    const isUnreachable = mode === 'unreachable';
    if (durationMs > 0) await new Promise((resolve) => setTimeout(resolve, durationMs));
    if (isUnreachable) throw new Error('Store request failed: mode is unreachable');
    return getResult();
  }

  return {
    listPlans: () => simulateRequest(() => [getOffer('weekly'), getOffer('annual')]),
    getEntitlement: () =>
      simulateRequest(() => (readAccount().needsRestore ? null : getActiveSubscription())),
    getCheckoutUrl: (plan) => simulateRequest(() => createCheckoutUrl(plan)),
    purchase: (plan) => {
      if (mode === 'cancel') return simulateRequest(() => ({ status: 'cancelled' }));
      if (mode === 'fail') return simulateRequest(() => ({ status: 'refused' }));
      return simulateRequest(() => completePurchase(plan), getTransactionDelayMs());
    },
    restore: (email) => simulateRequest(() => restorePurchase(email), getTransactionDelayMs()),
    manageUrl: () => simulateRequest(() => `${origin}/manage.html`),
    setMode: (nextMode) => {
      mode = nextMode;
    },
    simulateReinstall: () => updateAccount({ needsRestore: true }),
  };
}
