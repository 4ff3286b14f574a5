import type { UseQueryResult } from '@tanstack/react-query';

import type { BusinessProfile } from '@/domain/business';
import { useStorageQuery } from '@/hooks/useStorageQuery';
import { getProfile } from '@/storage/repositories/profileRepository';

export function useProfile(): UseQueryResult<BusinessProfile> {
  return useStorageQuery(['profile'], getProfile);
}
