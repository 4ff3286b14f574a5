import type { UseQueryResult } from '@tanstack/react-query';

import type { OutstandingTotals } from '@/domain/outstanding';
import { useToday } from '@/hooks/TodayProvider';
import { useStorageQuery } from '@/hooks/useStorageQuery';
import { sumOutstandingBalances } from '@/storage/repositories/outstandingRepository';

export function useOutstandingTotals(): UseQueryResult<OutstandingTotals[]> {
  const today = useToday();
  return useStorageQuery(
    ['outstandingTotals', today],
    (database) => sumOutstandingBalances(database, today),
    {
      keepsPreviousData: true,
    },
  );
}
