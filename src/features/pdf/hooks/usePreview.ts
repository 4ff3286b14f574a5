import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices, useStorage } from '@/services/ServicesContext';

import { loadPreview, type Preview } from '../loadPreview';

export function usePreview(documentId: string): UseQueryResult<Preview | null> {
  const storage = useStorage();
  const services = useServices();
  return useQuery({
    queryKey: ['preview', documentId],
    queryFn: () => loadPreview(storage, services, documentId),
  });
}
