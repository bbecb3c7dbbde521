import { openNumberColumn } from './columns.js';
import { countPostings } from './postings.js';
import { isStopWord } from './query.js';

const MIN_WORD_LENGTH = 3;
const MIN_LENGTH_FOR_TWO_EDITS = 6;
// An indexed word is still corrected if it has fewer postings than this, and its replacement has
// this many times more.
const FREQUENCY_FACTOR = 5;
// The first letter is seldom mistyped.
const OTHER_INITIAL_WEIGHT = 0.1;
// A common word two edits away beats a rare word one edit away: "fuschia" means "fuchsia".
const SECOND_EDIT_WEIGHT = 0.02;

const LENGTH_BITS = 5;
const LENGTH_MASK = 2 ** LENGTH_BITS - 1;
const LETTER_BITS = 26;

/** A word's letter set and length in 31 bits. It rejects most candidates without a comparison. */
export function getSignature(word) {
  let letters = 0;
  for (const letter of word) letters |= 1 << (letter.charCodeAt(0) % LETTER_BITS);
  return (letters << LENGTH_BITS) | Math.min(word.length, LENGTH_MASK);
}

/** Whether at most `maxEdits` insertions, deletions, substitutions or swaps turn `a` into `b`. */
function isWithinEdits(maxEdits, a, b, i = 0, j = 0) {
  while (i < a.length && a[i] === b[j]) {
    i++;
    j++;
  }
  if (i === a.length || j === b.length) return a.length - i + b.length - j <= maxEdits;
  if (maxEdits === 0) return false;
  return (
    isWithinEdits(maxEdits - 1, a, b, i + 1, j + 1) ||
    isWithinEdits(maxEdits - 1, a, b, i + 1, j) ||
    isWithinEdits(maxEdits - 1, a, b, i, j + 1) ||
    (a[i] === b[j + 1] && a[i + 1] === b[j] && isWithinEdits(maxEdits - 1, a, b, i + 2, j + 2))
  );
}

/** The rows of `signatures` that may be within `maxEdits` (1 or 2) of `word`. */
function findCandidateRows(signatures, word, maxEdits) {
  const letters = getSignature(word) & ~LENGTH_MASK;
  const rows = [];
  for (let row = 0, end = signatures.length; row < end; row++) {
    const signature = signatures[row];
    // An edit removes at most one letter and adds at most one; `x & (x - 1)` clears one bit.
    let removed = letters & ~signature;
    removed &= removed - 1;
    if (maxEdits === 1 ? removed : removed & (removed - 1)) continue;
    const length = signature & LENGTH_MASK;
    let added = (signature - length) & ~letters;
    added &= added - 1;
    if (maxEdits === 1 ? added : added & (added - 1)) continue;
    if (Math.abs(length - word.length) <= maxEdits) rows.push(row);
  }
  return rows;
}

/** Every division of `word` into two words. */
function listSplits(word) {
  const splits = [];
  for (let index = MIN_WORD_LENGTH; index <= word.length - MIN_WORD_LENGTH; index++) {
    splits.push([word.slice(0, index), word.slice(index)]);
  }
  return splits;
}

const isCorrectable = (word) =>
  word.length >= MIN_WORD_LENGTH &&
  word.length <= LENGTH_MASK &&
  !/\d/.test(word) &&
  !isStopWord(word);

/** Returns `correctTerm(term)`: the one or two words that it likely misspells, or null. */
export function createSpellChecker(data, vocabulary) {
  let signatures;

  function findNeighbors(word, maxEdits) {
    if (!signatures) {
      const column = openNumberColumn(data.wordSignatures);
      signatures = new Int32Array(column.length).map((_, row) => column.at(row));
    }
    return findCandidateRows(signatures, word, maxEdits)
      .map(vocabulary.getWord)
      .filter((other) => other !== word && isWithinEdits(maxEdits, word, other))
      .map((other) => [other]);
  }

  /** The highest-scoring of `best` and the `replacements`, whose score is frequency × `weight`. */
  function selectBest(best, replacements, word, weight) {
    return replacements.reduce((current, words) => {
      const counts = words.map((part) => countPostings(vocabulary.getWordClause(part)));
      const initialWeight = words[0][0] === word[0] ? 1 : OTHER_INITIAL_WEIGHT;
      const score = Math.min(...counts) * initialWeight * weight;
      return score > current.score ? { words, score } : current;
    }, best);
  }

  return function correctTerm(term) {
    const { word } = term;
    if (!isCorrectable(word)) return null;
    const frequency =
      countPostings(vocabulary.getTermClause(term)) +
      countPostings(vocabulary.getCompletionClause(term));
    if (frequency >= FREQUENCY_FACTOR) return null;

    const unchanged = { words: null, score: frequency * FREQUENCY_FACTOR };
    const oneEdit = selectBest(unchanged, findNeighbors(word, 1), word, 1);
    const isFinal = oneEdit.score >= FREQUENCY_FACTOR || word.length < MIN_LENGTH_FOR_TWO_EDITS;
    if (isFinal) return oneEdit.words;
    const distant = [...findNeighbors(word, 2), ...listSplits(word)];
    return selectBest(oneEdit, distant, word, SECOND_EDIT_WEIGHT).words;
  };
}
