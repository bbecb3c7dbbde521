/** `compute`, run once for each list of arguments. They must be strings, numbers or booleans. */
export function remember(compute) {
  const results = new Map();
  return (...values) => {
    const key = values.length === 1 ? values[0] : values.join('|');
    if (!results.has(key)) results.set(key, compute(...values));
    return results.get(key);
  };
}
