import { PurchasesUnavailableError, type SubscriptionService } from './subscriptionService';

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new PurchasesUnavailableError());
}

/** Returns the service of a build without store billing. It never grants premium. */
export function createUnavailableSubscriptionService(): SubscriptionService {
  return {
    listPlans: rejectAsUnavailable,
    getEntitlement: rejectAsUnavailable,
    getCheckoutUrl: rejectAsUnavailable,
    purchase: rejectAsUnavailable,
    restore: rejectAsUnavailable,
    manageUrl: rejectAsUnavailable,
  };
}
