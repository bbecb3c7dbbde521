import { hitCount } from './vocabulary.js';

const SHORTEST_TO_CORRECT = 3;
const LONG_WORD = 6;
const SHORTEST_PART = 3;
// A word that the library has is still a likely slip if its neighbor is this much more common.
const MORE_COMMON = 5;
const LENGTH_BITS = 5;
const LONGEST = 2 ** LENGTH_BITS - 1;

/** A word's length and the letters that it has, in 30 bits: enough to rule out most neighbors. */
export function shapeOf(word) {
  let letters = 0;
  for (let at = 0; at < word.length; at++) letters |= 1 << (word.charCodeAt(at) % 25);
  return (letters << LENGTH_BITS) | Math.min(word.length, LONGEST);
}

/** Whether at most `edits` insertions, deletions, changes or swaps turn `a` into `b`. */
function isWithin(edits, a, b, i = 0, j = 0) {
  while (i < a.length && a[i] === b[j]) {
    i++;
    j++;
  }
  if (i === a.length || j === b.length) return a.length - i + b.length - j <= edits;
  if (edits === 0) return false;
  return (
    isWithin(edits - 1, a, b, i + 1, j + 1) ||
    isWithin(edits - 1, a, b, i + 1, j) ||
    isWithin(edits - 1, a, b, i, j + 1) ||
    (a[i] === b[j + 1] && a[i + 1] === b[j] && isWithin(edits - 1, a, b, i + 2, j + 2))
  );
}

function neighborsOf(vocabulary, word, edits) {
  const shapes = vocabulary.shapes();
  const letters = shapeOf(word) & ~LONGEST;
  const [shortest, longest] = [word.length - edits, word.length + edits];
  const neighbors = [];
  for (let row = 0, end = shapes.length; row < end; row++) {
    const shape = shapes[row];
    // An edit loses at most one letter and gains at most one; `x & (x - 1)` forgives one.
    let lost = letters & ~shape;
    lost &= lost - 1;
    if (edits === 1 ? lost : lost & (lost - 1)) continue;
    const length = shape & LONGEST;
    let gained = (shape - length) & ~letters;
    gained &= gained - 1;
    if (edits === 1 ? gained : gained & (gained - 1)) continue;
    if (length < shortest || length > longest) continue;
    const other = vocabulary.wordAt(row);
    if (other !== word && isWithin(edits, word, other)) neighbors.push([other]);
  }
  return neighbors;
}

/** The ways to read a word as two that were run together. */
function splitsOf(word) {
  const splits = [];
  for (let at = SHORTEST_PART; at <= word.length - SHORTEST_PART; at++) {
    splits.push([word.slice(0, at), word.slice(at)]);
  }
  return splits;
}

/** The word, or two, that a term is a likely misspelling of; null if there is none. */
export function likelyWords(vocabulary, term) {
  const { word } = term;
  if (word.length < SHORTEST_TO_CORRECT || word.length > LONGEST || /\d/.test(word)) return null;
  const ownCount = hitCount(vocabulary.sourcesOfTerm(term));
  if (ownCount >= MORE_COMMON) return null;

  function commonest(readings) {
    let [best, bestCount] = [null, ownCount * MORE_COMMON];
    for (const words of readings) {
      const count = Math.min(...words.map((part) => hitCount(vocabulary.sourcesOfWord(part))));
      // People seldom get the first letter wrong.
      const weighed = words[0][0] === word[0] ? count : count / 10;
      if (weighed > bestCount) [best, bestCount] = [words, weighed];
    }
    return best;
  }

  const nearest = commonest(neighborsOf(vocabulary, word, 1));
  if (nearest || word.length < LONG_WORD) return nearest;
  return commonest([...(ownCount > 0 ? [] : neighborsOf(vocabulary, word, 2)), ...splitsOf(word)]);
}
