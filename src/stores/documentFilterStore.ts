import { createStore, type StoreApi } from 'zustand';

import type { DocumentFilter } from '@/storage/repositories/documentListRepository';

export type DocumentFilterState = Omit<DocumentFilter, 'today'>;

export function createDocumentFilterStore(): StoreApi<DocumentFilterState> {
  return createStore<DocumentFilterState>(() => ({ kind: 'invoice', status: 'all', query: '' }));
}
