/** Caches one value per key object for as long as that object exists. */
export function memoize<Key extends object, Value>(
  createValue: (key: Key) => Value,
): (key: Key) => Value {
  const cache = new WeakMap<Key, Value>();
  return (key) => {
    const value = cache.get(key) ?? createValue(key);
    cache.set(key, value);
    return value;
  };
}
