import { useQueryClient } from '@tanstack/react-query';

import { useForegroundEffect } from '@/hooks/useForegroundEffect';

import { useSubscriptionActions } from './useSubscriptionActions';

/** Checks the subscription in the background, at launch and on each return to the foreground. */
export function useSubscriptionCheck(): void {
  const { checkSubscription } = useSubscriptionActions();
  const queryClient = useQueryClient();
  useForegroundEffect(() => {
    // An unreachable store is normal offline. The stored entitlement stays, but may have expired.
    checkSubscription().catch(() => queryClient.invalidateQueries());
  });
}
