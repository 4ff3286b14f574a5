import {
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useStorage } from '@/services/ServicesContext';
import type { SqlExecutor } from '@/storage/database';

/** Runs `readData` now and after every write. `queryKey` must hold all of its inputs. */
export function useStorageQuery<Data>(
  queryKey: QueryKey,
  readData: (database: SqlExecutor) => Promise<Data>,
  { keepsPreviousData = false } = {},
): UseQueryResult<Data> {
  const { database } = useStorage();
  return useQuery({
    queryKey,
    queryFn: () => readData(database),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
