import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { PremiumAccess } from '@/domain/entitlement';
import { useStorage } from '@/services/ServicesContext';
import { getEntitlement } from '@/storage/repositories/entitlementRepository';
import type { StorageContext } from '@/storage/storageContext';
import { useStores } from '@/stores/StoresProvider';

import { getPremiumAccess } from '../premiumGates';

/** Returns the access at this moment. An action that is gated asks this, not a rendered value. */
export async function readPremiumAccess({
  database,
  clock,
}: StorageContext): Promise<PremiumAccess> {
  return getPremiumAccess(await getEntitlement(database), clock.getCurrentTime());
}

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
