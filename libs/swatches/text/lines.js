import { MAX_COLORS, refusal } from '../refusals.js';
import { KIND, findCandidates } from './candidates.js';

const CONTEXT_LENGTH = 80;
const MAX_ROW_WORDS = 4;
// A style sheet repeats its colors, so the limit on candidates is above that on distinct colors.
const MAX_CANDIDATES = MAX_COLORS * 3;

const WORD = /[\p{L}\p{N}][\p{L}\p{N}'’_-]*/gu;
const CONJUNCTION_OR_ORDINAL = /^(?:and|or|\d\d?)$/i;

function countWords(segment) {
  const words = segment.slice(0, CONTEXT_LENGTH).match(WORD);
  return words ? words.filter((word) => !CONJUNCTION_OR_ORDINAL.test(word)).length : 0;
}

/** Returns `{ start, end, candidates, wordCount }` for each line that has a word or a candidate. */
function groupByLine(text, candidates) {
  const lines = [];
  let line = { start: 0, end: 0, candidates: [], wordCount: 0 };
  let offset = 0;
  let candidateCount = 0;

  function closeLine() {
    line.end = offset++;
    if (line.candidates.length > 0 || line.wordCount > 0) lines.push(line);
    line = { start: offset, end: offset, candidates: [], wordCount: 0 };
  }

  function advanceTo(end) {
    const segments = text.slice(offset, end).split('\n');
    segments.forEach((segment, index) => {
      if (index > 0) closeLine();
      if (segment) line.wordCount += countWords(segment);
      offset += segment.length;
    });
  }

  for (const candidate of candidates) {
    advanceTo(candidate.start);
    offset = candidate.end;
    // A word such as "decade" can be a color only on a line without other words.
    if (candidate.kind === KIND.word && line.wordCount > 0) continue;
    if (++candidateCount > MAX_CANDIDATES) throw refusal('tooManyColors');
    line.candidates.push(candidate);
  }
  advanceTo(text.length);
  closeLine();
  return lines;
}

/**
 * Returns the non-blank lines of `text`, linked by `above` and `below`. `isList` means that a line
 * has only candidates, and `isRow` that it has at most a short name too. Each candidate gains its
 * `line`, its `text`, and the text `before` and `after` it on that line.
 */
export function readLines(text, isAlphaFirst) {
  const lines = groupByLine(text, findCandidates(text, isAlphaFirst));
  lines.forEach((line, index) => {
    line.text = text.slice(line.start, Math.min(line.end, line.start + CONTEXT_LENGTH));
    line.isList = line.wordCount === 0;
    line.isRow = line.wordCount <= MAX_ROW_WORDS;
    line.above = lines[index - 1];
    line.below = lines[index + 1];
    for (const candidate of line.candidates) {
      const { start, end } = candidate;
      candidate.line = line;
      candidate.text = text.slice(start, end);
      candidate.before = text.slice(Math.max(line.start, start - CONTEXT_LENGTH), start);
      candidate.after = text.slice(end, Math.min(line.end, end + CONTEXT_LENGTH));
    }
  });
  return lines;
}
