import { MAX_COLORS, refusal } from '../refusals.js';
import { findCandidates } from './candidates.js';

const CONTEXT_LENGTH = 80;
const MAX_ROW_WORDS = 4;
// A style sheet repeats its colors, so mentions get more room than distinct colors.
const MAX_MENTIONS = MAX_COLORS * 3;

const WORD = /[\p{L}\p{N}][\p{L}\p{N}'’_-]*/gu;
const JOINING_WORD = /^(?:and|or|\d\d?)$/i;

/**
 * The lines that say something, each with its candidates. `isList` means that it holds nothing
 * else, and `isRow` that it holds no more than a name. A candidate gains its `text`, and the text
 * `before` and `after` it on its `line`.
 */
export function readLines(text, isAlphaFirst) {
  const lines = [];
  let line = { candidates: [], wordCount: 0, start: 0 };
  let at = 0;

  function closeLine(end) {
    const { candidates, wordCount, start } = line;
    for (const found of candidates) {
      found.line = line;
      found.text = text.slice(found.start, found.end);
      found.before = text.slice(Math.max(start, found.start - CONTEXT_LENGTH), found.start);
      found.after = text.slice(found.end, Math.min(end, found.end + CONTEXT_LENGTH));
    }
    line.isList = wordCount === 0;
    line.isRow = wordCount <= MAX_ROW_WORDS;
    line.above = lines.at(-1);
    line.text = text.slice(start, Math.min(end, start + CONTEXT_LENGTH));
    if (candidates.length > 0 || wordCount > 0) lines.push(line);
    line = { candidates: [], wordCount: 0, start: end + 1 };
  }

  function passOver(end) {
    text
      .slice(at, end)
      .split('\n')
      .forEach((piece, index) => {
        if (index > 0) closeLine(at++);
        const words = piece.slice(0, CONTEXT_LENGTH).match(WORD);
        if (words) line.wordCount += words.filter((word) => !JOINING_WORD.test(word)).length;
        at += piece.length;
      });
  }

  let mentions = 0;
  for (const candidate of findCandidates(text, isAlphaFirst)) {
    if (++mentions > MAX_MENTIONS) throw refusal('tooManyColors');
    passOver(candidate.start);
    line.candidates.push(candidate);
    at = candidate.end;
  }
  passOver(text.length);
  closeLine(text.length);
  return lines;
}
