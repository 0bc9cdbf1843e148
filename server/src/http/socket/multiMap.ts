/** Maps a key to a set of values, and drops the key with its last value. */
export function createMultiMap<Key, Value>() {
  const valuesByKey = new Map<Key, Set<Value>>();
  return {
    /** In insertion order. */
    get: (key: Key): ReadonlySet<Value> => valuesByKey.get(key) ?? new Set(),

    add(key: Key, value: Value) {
      valuesByKey.set(key, (valuesByKey.get(key) ?? new Set<Value>()).add(value));
    },

    delete(key: Key, value: Value) {
      const values = valuesByKey.get(key);
      values?.delete(value);
      if (values?.size === 0) {
        valuesByKey.delete(key);
      }
    },
  };
}
