import { createStore, type StateCreator, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { KeyValueStore } from '@/services/keyValueStore';

/** Creates a store that loads its state from `key` at once, and writes it on every change. */
export function createPersistedStore<State>(
  keyValueStore: KeyValueStore,
  key: string,
  createState: StateCreator<State, [['zustand/persist', unknown]]>,
): StoreApi<State> {
  function setItem(name: string, value: string): void {
    try {
      keyValueStore.setItem(name, value);
    } catch (error) {
      // A full disk must not crash the tap or keystroke that caused the write. The state stays in
      // memory, and the next change writes all of it again.
      console.error(error);
    }
  }

  const storage = createJSONStorage<State>(() => ({ ...keyValueStore, setItem }));
  return createStore<State>()(persist(createState, { name: key, version: 1, storage }));
}
