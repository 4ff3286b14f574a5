import { createStore, type StateCreator, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { KeyValueStore } from '@/services/keyValueStore';

/** Creates a store that loads its state from `key` at once, and writes it on every change. */
export function createPersistedStore<State>(
  keyValueStore: KeyValueStore,
  key: string,
  createState: StateCreator<State, [['zustand/persist', unknown]]>,
): StoreApi<State> {
  const storage = createJSONStorage<State>(() => keyValueStore);
  return createStore<State>()(persist(createState, { name: key, version: 1, storage }));
}
