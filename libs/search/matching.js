// A match set is `{ found, scores }`: the matching entries' indexes, and a score for every entry
// of the library, which is 0 for those that do not match.
import { FIT_BITS, MAX_FIT } from './format.js';
import { hitCount } from './vocabulary.js';

// Outweighs any sum of fits, so that entries found by synonyms alone come last.
const DIRECT = 1 << 20;
// Where a loose match stops reading: the clauses left over are too common to say much.
const LOOSE_HITS = 8000;

/** Scores that let through the entries of a range, and no others. */
export const scoresOfRange = (size, { from, to }) => new Int32Array(size).fill(1, from, to);

/** The entries that have a score and a hit in any source. Their best hit adds to the score. */
function narrow(before, sources) {
  const scores = new Int32Array(before.length);
  const found = new Int32Array(Math.min(before.length, hitCount(sources)));
  const [fitBits, maxFit] = [FIT_BITS, MAX_FIT];
  let count = 0;
  for (const { items, from, to, bonus, isDirect } of sources) {
    const hits = items.decoded(from, to);
    const mark = isDirect ? DIRECT : 0;
    for (let row = from; row < to; row++) {
      const hit = hits[row];
      const index = hit >> fitBits;
      const sofar = before[index];
      if (sofar === 0) continue;
      const score = (sofar + bonus + (hit & maxFit)) | mark;
      const best = scores[index];
      if (best === 0) found[count++] = index;
      if (score > best) scores[index] = score;
    }
  }
  return { found: found.subarray(0, count), scores };
}

const rarestFirst = (clauses) => [...clauses].sort((a, b) => hitCount(a) - hitCount(b));

/** The allowed entries that meet every clause. A clause is a list of sources, and any hit meets it. */
export function matchAll(allowed, clauses) {
  let set = { scores: allowed };
  for (const sources of rarestFirst(clauses)) {
    set = narrow(set.scores, sources);
    if (set.found.length === 0) break;
  }
  return set;
}

/** The allowed entries that meet any clause. Each adds to the score, a rare one the most. */
export function matchMost(allowed, clauses) {
  const scores = new Int32Array(allowed.length);
  const found = [];
  let hitsRead = 0;
  for (const sources of rarestFirst(clauses)) {
    const count = hitCount(sources);
    hitsRead += count;
    if (hitsRead > LOOSE_HITS && found.length > 0) break;
    const weight = Math.round(Math.log(1 + allowed.length / count) * MAX_FIT);
    const set = narrow(allowed, sources);
    set.found.forEach((index) => {
      if (scores[index] === 0) found.push(index);
      scores[index] += weight + (set.scores[index] & ~DIRECT);
    });
  }
  return { found, scores };
}
