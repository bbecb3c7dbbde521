/** The first of `items` with the lowest cost. */
export function leastBy(items, costOf) {
  const costs = items.map(costOf);
  return items[costs.indexOf(Math.min(...costs))];
}
