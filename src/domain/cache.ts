/** Returns the value at `key`, storing the result of `createValue` first when there is none. */
export function getOrCreate<Key, Value>(
  cache: Map<Key, Value>,
  key: Key,
  createValue: () => Value,
): Value {
  const cachedValue = cache.get(key);
  if (cachedValue !== undefined) return cachedValue;
  const value = createValue();
  cache.set(key, value);
  return value;
}
