import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/services/ServicesContext';
import type { PlanOffer } from '@/services/subscriptionService';
import { applyTimeout } from '@/services/timeout';

import { STORE_TIMEOUT_MS } from './useSubscriptionActions';

export function usePlanOffers(): UseQueryResult<PlanOffer[]> {
  const { subscription } = useServices();
  return useQuery({
    queryKey: ['planOffers'],
    queryFn: () => applyTimeout(subscription.listPlans(), STORE_TIMEOUT_MS),
    // A write to the database changes no offer.
    staleTime: 'static',
    meta: { expectsErrors: true },
  });
}
