import {
  keepPreviousData,
  useInfiniteQuery,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useStorage } from '@/services/ServicesContext';
import type { SqlExecutor } from '@/storage/database';
import { PAGE_SIZE, type Page } from '@/storage/rows';

export type PagedQuery<Row> = UseInfiniteQueryResult<Row[]>;

/** Reads a list page by page. The previous rows stay visible while a new `queryKey` loads. */
export function usePagedQuery<Row>(
  queryKey: QueryKey,
  readPage: (database: SqlExecutor, page: Page) => Promise<Row[]>,
): PagedQuery<Row> {
  const { database } = useStorage();
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => readPage(database, { offset: pageParam, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (rows, _pages, offset) =>
      rows.length < PAGE_SIZE ? null : offset + PAGE_SIZE,
    select: (data) => data.pages.flat(),
    placeholderData: keepPreviousData,
  });
}
