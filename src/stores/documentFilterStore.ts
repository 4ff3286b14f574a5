import { createStore, type StoreApi } from 'zustand';

import type { DocumentFilter } from '@/storage/repositories/documentListRepository';

export type DocumentFilterState = Omit<DocumentFilter, 'today'>;

export function createDocumentFilterStore(): StoreApi<DocumentFilterState> {
  return createStore<DocumentFilterState>(() => ({ kind: 'invoice', status: 'all', query: '' }));
}

/** Shows all documents of `kind`, so that no filter hides one that was just created. */
export function resetDocumentFilter(
  store: StoreApi<DocumentFilterState>,
  kind: DocumentFilterState['kind'],
): void {
  store.setState({ kind, status: 'all', query: '' });
}
