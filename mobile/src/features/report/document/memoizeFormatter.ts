/**
 * Caches `format` by `getKey`, which must cover every field that `format` reads. The dose table
 * repeats a few texts over thousands of rows, and i18next and Intl are slow without a JIT.
 */
export function memoizeFormatter<Value>(
  format: (value: Value) => string,
  getKey: (value: Value) => string,
): (value: Value) => string {
  const textsByKey = new Map<string, string>();
  return (value) => {
    const key = getKey(value);
    const text = textsByKey.get(key) ?? format(value);
    textsByKey.set(key, text);
    return text;
  };
}
