import { MAX_SLOT_NAME_LENGTH, MAX_TITLE_LENGTH } from '../../constants/limits.js';
import { rgbToHex } from '../color/index.js';
import { clipText } from '../text/index.js';
import { MAX_COLORS, refusal } from './refusals.js';

const MAX_EXCERPT_LENGTH = 32;
const PLAIN_WORDS = /^[!-~]+(?: [!-~]+)*$/;
const HALF_A_CHARACTER = /\p{Cs}/gu;
// Float32 and hand-rounded values land a little outside their range.
const ROUNDING_SLACK = 0.005;

/** One line of at most `max` whole characters, or null when there are none. */
export function tidied(text, max) {
  if (typeof text !== 'string') return null;
  if (text.length <= max && PLAIN_WORDS.test(text)) return text;
  return clipText(text.slice(0, max * 8).replace(HALF_A_CHARACTER, ''), max) || null;
}

/** A piece of the input that is short enough to quote in a message. */
export const excerpt = (text) => tidied(text, MAX_EXCERPT_LENGTH) ?? '';

export const isFraction = (value) =>
  typeof value === 'number' && value >= -ROUNDING_SLACK && value <= 1 + ROUNDING_SLACK;

export const fractionsToHex = ({ r, g, b }) => rgbToHex({ r: r * 255, g: g * 255, b: b * 255 });

/**
 * Where every reader puts what it finds. A note counts what the user should be told: `cmyk`
 * (converted), `translucent` (alpha dropped), `garbled` (a name was not UTF-8), `unread` (skipped).
 */
export function startFindings() {
  const colors = [];
  const notes = new Map();

  function note(code, example) {
    if (!notes.has(code)) notes.set(code, { code, count: 0, example: excerpt(example) });
    notes.get(code).count++;
  }

  return {
    colors,

    add({ hex, alpha = 1, isCmyk }, rawName) {
      if (colors.length === MAX_COLORS) throw refusal('tooManyColors');
      const name = tidied(rawName, MAX_SLOT_NAME_LENGTH);
      colors.push({ hex, name });
      if (isCmyk) note('cmyk', name ?? hex);
      if (alpha < 1) note('translucent', name ?? hex);
      if (name?.includes('\uFFFD')) note('garbled', name);
    },

    skip: (value) => note('unread', value),

    finish(format, title) {
      if (colors.length === 0 && notes.has('unread')) {
        throw refusal('notAColor', { value: notes.get('unread').example });
      }
      return { title: tidied(title, MAX_TITLE_LENGTH), colors, format, notes: [...notes.values()] };
    }
  };
}
