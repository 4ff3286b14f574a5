import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStore } from '../keyValueStore';

/** Each `storeId` names a separate file. */
export function createDeviceKeyValueStore(storeId: string): KeyValueStore {
  const storage = createMMKV({ id: storeId });
  return {
    getItem: (key) => storage.getString(key) ?? null,
    setItem: (key, value) => storage.set(key, value),
    removeItem: (key) => storage.remove(key),
  };
}
