import { useQueryClient } from '@tanstack/react-query';

import type { SubscriptionPlan } from '@/domain/entitlement';
import { useServices, useStorage } from '@/services/ServicesContext';
import type { PurchaseResult, Subscription } from '@/services/subscriptionService';
import { applyTimeout } from '@/services/timeout';
import { getEntitlement, storeSubscription } from '@/storage/repositories/entitlementRepository';

export const STORE_TIMEOUT_MS = 15_000;

/** Each action rejects after `STORE_TIMEOUT_MS`, and still stores an answer that arrives later. */
interface SubscriptionActions {
  /** Resolves with whether the store reports an active subscription. */
  checkSubscription: () => Promise<boolean>;
  purchasePlan: (plan: SubscriptionPlan) => Promise<PurchaseResult['status']>;
  /** Resolves with whether there was a subscription to restore. */
  restoreSubscription: (email: string) => Promise<boolean>;
}

export function useSubscriptionActions(): SubscriptionActions {
  const service = useServices().subscription;
  const storage = useStorage();
  const queryClient = useQueryClient();

  async function applySubscription(subscription: Subscription | null): Promise<void> {
    await storeSubscription(storage, subscription);
    await queryClient.invalidateQueries();
  }

  async function checkSubscription(): Promise<boolean> {
    const initialEntitlement = await getEntitlement(storage.database);
    const subscription = await service.getEntitlement();
    const currentEntitlement = await getEntitlement(storage.database);
    // A purchase or restore that was stored during this check is newer than its answer.
    if (currentEntitlement.expiresAt !== initialEntitlement.expiresAt)
      return currentEntitlement.premium;
    await applySubscription(subscription);
    return subscription !== null;
  }

  async function purchasePlan(plan: SubscriptionPlan): Promise<PurchaseResult['status']> {
    const result = await service.purchase(plan);
    if (result.status === 'purchased') await applySubscription(result.subscription);
    return result.status;
  }

  async function restoreSubscription(email: string): Promise<boolean> {
    const subscription = await service.restore(email);
    if (subscription) await applySubscription(subscription);
    return subscription !== null;
  }

  return {
    checkSubscription: () => applyTimeout(checkSubscription(), STORE_TIMEOUT_MS),
    purchasePlan: (plan) => applyTimeout(purchasePlan(plan), STORE_TIMEOUT_MS),
    restoreSubscription: (email) => applyTimeout(restoreSubscription(email), STORE_TIMEOUT_MS),
  };
}
