import { normalizeHex } from '../color/hex.js';
import { isFiller, wordsOf } from './words.js';

export const MAX_QUERY_LENGTH = 200;
const MAX_TERMS = 8;

const SPACED_HEX = /^(?:#\s*)?([0-9a-f]{2})\s+([0-9a-f]{2})\s+([0-9a-f]{2})$/i;
const MARKED_HEX = /#(?:[0-9a-f]{6}|[0-9a-f]{3})\b/gi;
const MARKED_DIGITS = /^#\s*[0-9a-f]*$/i;

// Words that say what the colors are for, not what they look like: "fall vibes", "luxury brand".
const GENERIC_WORDS = new Set(
  `app brand branding combination combinations combo design hues ideas inspiration inspired logo
  shades theme themed tones vibe vibes website`.split(/\s+/)
);

export const isStopWord = (word) => isFiller(word) || GENERIC_WORDS.has(word);

/** A color, also as it is pasted from code or a design tool: `# 00 ff 88`, `"#0f8";`, `0x00FF88`. */
export const readHex = (text) =>
  normalizeHex(
    text
      .replace(/^[\s"'`]+|[\s"'`;,]+$/g, '')
      .replace(/^(?:#+\s*|0x)/i, '#')
      .replace(SPACED_HEX, '#$1$2$3')
  );

/** `word` joined with each adjacent word, so that "sea foam" also finds "seafoam". */
function getCompounds(word, words) {
  const index = words.indexOf(word);
  const [previous, next] = [words[index - 1], words[index + 1]];
  return [previous && previous + word, next && word + next].filter(Boolean);
}

/** The terms that every match needs: `words` without stop words, unless there are no others. */
export function createTerms(words) {
  const keywords = words.filter((word) => !isStopWord(word));
  return [...new Set(keywords.length > 0 ? keywords : words)].slice(0, MAX_TERMS).map((word) => ({
    word,
    compounds: getCompounds(word, words),
    isPrefix: word === words[words.length - 1]
  }));
}

/**
 * Parses the search field's text.
 *
 * - `words`: all of its words, which an exact name has in the same order.
 * - `terms`: see `createTerms`.
 * - `hex`: a color in it. With `isAmbiguous`, the same characters are also its one word ("facade").
 * - `isBadHex`: it starts with "#" but is not a color.
 */
export function parseText(input) {
  const text = input.trim().slice(0, MAX_QUERY_LENGTH);
  const wholeHex = readHex(text);
  const isAmbiguous = wholeHex !== null && /^[0-9a-f]+$/i.test(text);
  const hex = wholeHex ?? normalizeHex(text.match(MARKED_HEX)?.[0]);
  const isBadHex = hex === null && text.startsWith('#');

  const hasNoWords = wholeHex ? !isAmbiguous : MARKED_DIGITS.test(text);
  const words = hasNoWords ? [] : wordsOf(text.replace(MARKED_HEX, ' '));
  return { isBlank: text === '', words, terms: createTerms(words), hex, isAmbiguous, isBadHex };
}
