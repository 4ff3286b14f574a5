import { useState } from 'react';

import type { SubscriptionPlan } from '@/domain/entitlement';
import { useServices } from '@/services/ServicesContext';
import { applyTimeout } from '@/services/timeout';

import { STORE_TIMEOUT_MS, useSubscriptionActions } from './useSubscriptionActions';

type PurchaseState =
  | { step: 'choosing' }
  | { step: 'waiting' }
  | { step: 'checkout'; url: string }
  | { step: 'failed'; error: unknown; hasFinishedCheckout: boolean };

interface PurchaseFlow {
  state: PurchaseState;
  openCheckout: () => Promise<void>;
  failCheckout: (error: unknown) => void;
  completePurchase: () => Promise<void>;
  retryPurchase: () => Promise<void>;
}

/** Runs a purchase of `plan`. Success shows as a change of the premium access. */
export function usePurchaseFlow(
  plan: SubscriptionPlan,
  onDecline: (status: 'cancelled' | 'refused') => void,
): PurchaseFlow {
  const { subscription } = useServices();
  const { checkSubscription, purchasePlan } = useSubscriptionActions();
  const [state, setState] = useState<PurchaseState>({ step: 'choosing' });

  function runStoreCall(hasFinishedCheckout: boolean, call: () => Promise<void>): Promise<void> {
    setState({ step: 'waiting' });
    return call().catch((error: unknown) =>
      setState({ step: 'failed', error, hasFinishedCheckout }),
    );
  }

  function openCheckout(): Promise<void> {
    return runStoreCall(false, async () => {
      const url = await applyTimeout(subscription.getCheckoutUrl(plan), STORE_TIMEOUT_MS);
      setState({ step: 'checkout', url });
    });
  }

  function completePurchase(): Promise<void> {
    return runStoreCall(true, async () => {
      const status = await purchasePlan(plan);
      if (status !== 'purchased') onDecline(status);
    });
  }

  function retryPurchase(): Promise<void> {
    const hasFinishedCheckout = state.step === 'failed' && state.hasFinishedCheckout;
    return runStoreCall(hasFinishedCheckout, async () => {
      // The failed attempt may have completed at the store.
      if (await checkSubscription()) return;
      await (hasFinishedCheckout ? completePurchase() : openCheckout());
    });
  }

  function failCheckout(error: unknown): void {
    setState({ step: 'failed', error, hasFinishedCheckout: false });
  }

  return { state, openCheckout, failCheckout, completePurchase, retryPurchase };
}
