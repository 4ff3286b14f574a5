import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { PremiumAccess } from '@/domain/entitlement';
import { useStorage } from '@/services/ServicesContext';
import { useStores } from '@/stores/StoresProvider';

import { readPremiumAccess } from '../premiumGates';

export function usePremiumAccess(): UseQueryResult<PremiumAccess> {
  const storage = useStorage();
  const { preferenceStore } = useStores();
  return useQuery({
    queryKey: ['premiumAccess'],
    queryFn: async () => {
      const access = await readPremiumAccess(storage);
      preferenceStore.setState({ cachedAccess: access });
      return access;
    },
    placeholderData: () => preferenceStore.getState().cachedAccess ?? undefined,
  });
}
