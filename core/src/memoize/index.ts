/**
 * Caches every result of `compute` for the lifetime of the returned function. The key is the
 * argument itself, or else the result of `getKey`, which must cover every field that `compute` reads.
 */
export function memoize<Argument, Result extends object | string | number | null>(
  compute: (argument: Argument) => Result,
  getKey?: (argument: Argument) => string,
): (argument: Argument) => Result {
  const resultsByKey = new Map<Argument | string, Result>();
  return (argument) => {
    const key = getKey ? getKey(argument) : argument;
    const cachedResult = resultsByKey.get(key);
    if (cachedResult !== undefined) return cachedResult;

    const result = compute(argument);
    resultsByKey.set(key, result);
    return result;
  };
}
