/** Remembers `compute` by its one argument. Made anew for each file, so nothing outlives it. */
export function memoize(compute) {
  const known = new Map();
  return (key) => {
    let value = known.get(key);
    if (value === undefined) {
      value = compute(key);
      known.set(key, value);
    }
    return value;
  };
}
