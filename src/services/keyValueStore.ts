/** Synchronous storage for this phone's own settings. Nothing in it is part of a backup. */
export interface KeyValueStore {
  getItem: (key: string) => string | null;
  setItem: (key: string, value: string) => void;
  removeItem: (key: string) => void;
}
