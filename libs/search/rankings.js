// A ranking is a function `take(count)` that returns the indexes of its next `count` entries, and
// fewer once it runs out. Only what is taken is ever sorted.

/** Highest score first. Equal scores keep the order in which they were found. */
export function byScore({ found, scores }) {
  const left = scores.slice();
  const better = (a, b) => left[b] - left[a];

  return (count) => {
    if (count <= 0) return [];
    const [indexes, unranked, full] = [found, left, count * 2];
    let best = [];
    let cutOff = 0;
    for (let row = 0, end = indexes.length; row < end; row++) {
      if (unranked[indexes[row]] > cutOff && best.push(indexes[row]) >= full) {
        best = best.sort(better).slice(0, count);
        cutOff = left[best[count - 1]];
      }
    }
    best = best.sort(better).slice(0, count);
    for (const index of best) left[index] = 0;
    return best;
  };
}

/** The entries of a range in the order of a column, once around from row `start`. */
export function alongColumn(column, { from, to }, start) {
  let row = start;
  let left = to - from;
  return (count) => {
    const taken = [];
    while (left > 0 && taken.length < count) {
      const index = column.at(row++ % column.length);
      if (index < from || index >= to) continue;
      taken.push(index);
      left--;
    }
    return taken;
  };
}

/** Each ranking in turn. They must have no entry in common. */
export const chain =
  (...rankings) =>
  (count) =>
    rankings.reduce((taken, take) => taken.concat(take(count - taken.length)), []);
