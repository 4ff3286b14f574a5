import type { UseQueryResult } from '@tanstack/react-query';

import type { Client } from '@/domain/client';
import { useStorageQuery } from '@/hooks/useStorageQuery';
import { getClient } from '@/storage/repositories/clientRepository';

export function useClient(clientId: string): UseQueryResult<Client | null> {
  return useStorageQuery(['client', clientId], (database) => getClient(database, clientId));
}
