import { router, useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { useDialogs } from '@/components/feedback/dialogContext';
import { LoadingState } from '@/components/feedback/LoadingState';
import { StateMessage } from '@/components/feedback/StateMessage';
import { showSuccessToast } from '@/components/feedback/ToastOverlay';
import { ScrollContent } from '@/components/layout/ScrollContent';
import type { SubscriptionPlan } from '@/domain/entitlement';
import { useCloseScreen } from '@/hooks/useCloseScreen';

import { CheckoutView } from '../components/CheckoutView';
import { PlanChooser } from '../components/PlanChooser';
import { usePremiumAccess } from '../hooks/usePremiumAccess';
import { usePurchaseFlow } from '../hooks/usePurchaseFlow';
import { describeStoreError } from '../subscriptionText';

const DECLINE_MESSAGES = {
  cancelled: { title: 'Purchase cancelled', message: 'Nothing has changed.' },
  refused: {
    title: 'The payment was refused',
    message: 'Nothing has changed. Check your payment method, then try again.',
  },
};

export function PaywallScreen(): ReactNode {
  const closeScreen = useCloseScreen();
  const isFocused = useIsFocused();
  const { showMessage } = useDialogs();
  const accessQuery = usePremiumAccess();
  const [plan, setPlan] = useState<SubscriptionPlan>('weekly');

  function handleDecline(status: keyof typeof DECLINE_MESSAGES): void {
    closeScreen();
    void showMessage(DECLINE_MESSAGES[status]);
  }

  const { state, ...flow } = usePurchaseFlow(plan, handleDecline);

  // A value cached before this screen opened may describe premium that has since expired.
  const isPremium = accessQuery.isFetchedAfterMount && accessQuery.data?.isPremium;
  useEffect(() => {
    if (!isPremium || !isFocused) return;
    showSuccessToast('Premium unlocked');
    router.back();
  }, [isPremium, isFocused]);

  switch (state.step) {
    case 'choosing':
      return <PlanChooser plan={plan} onPlanChange={setPlan} onContinue={flow.openCheckout} />;
    case 'waiting':
      return <LoadingState message="Contacting the store…" />;
    case 'checkout':
      return (
        <CheckoutView
          url={state.url}
          onFinish={flow.completePurchase}
          onCancel={() => handleDecline('cancelled')}
          onFail={flow.failCheckout}
        />
      );
    case 'failed':
      return (
        <ScrollContent>
          <StateMessage
            icon="cloud-offline-outline"
            tone="danger"
            title="Purchase not confirmed"
            message={describeStoreError(state.error)}
          >
            <Button label="Retry" tone="premium" onPress={flow.retryPurchase} />
          </StateMessage>
        </ScrollContent>
      );
  }
}
