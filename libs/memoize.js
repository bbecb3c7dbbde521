/**
 * Caches the results of `compute` by its arguments, for as long as the returned function lives.
 * A single argument may be of any type; several must be strings, numbers or booleans.
 */
export function memoize(compute) {
  const cache = new Map();
  return (...args) => {
    const key = args.length === 1 ? args[0] : args.join('|');
    if (!cache.has(key)) cache.set(key, compute(...args));
    return cache.get(key);
  };
}
