import { normalizeHex } from '../color/index.js';
import { SCALE_STEPS } from '../scale/index.js';
import { foldText } from '../text/index.js';

const MAX_PREFIX_WORDS = 3;

// What other tools call a swatch that nobody named.
const PLACEHOLDER = /^(?:untitled|unknown|unnamed|[rclk]=[-\d.]+(?: \w=[-\d.]+)*)$/i;

export const isPlaceholderName = ({ hex, name }) =>
  PLACEHOLDER.test(name) || normalizeHex(name) === hex;

// ASCII only, as Android and Tailwind's class names take nothing else.
const wordsOf = (text) => foldText(text ?? '').match(/[a-z0-9]+/g) ?? [];

/** A bare number would pass for a step of a scale, and JSON would sort it to the front. */
export function identifierOf(name) {
  const joined = wordsOf(name).join('-');
  return /^\d+$/.test(joined) ? `color-${joined}` : joined;
}

/** What every identifier of a palette starts with. It always starts with a letter. */
export function prefixOf(title) {
  const words = wordsOf(title).slice(0, MAX_PREFIX_WORDS);
  return (/^[a-z]/.test(words[0] ?? '') ? words : ['palette', ...words]).join('-');
}

/** Numbers a name until nothing that it claims is taken by an earlier one. */
function madeUnique(names, joint, claimsOf) {
  const taken = new Set();
  const copies = new Map();
  return names.map((name) => {
    let copy = copies.get(name) ?? 1;
    let unique = name;
    let claims = claimsOf(unique);
    while (claims.some((claim) => taken.has(claim))) {
      unique = `${name}${joint}${++copy}`;
      claims = claimsOf(unique);
    }
    copies.set(name, copy);
    claims.forEach((claim) => taken.add(claim));
    return unique;
  });
}

/** Names for people. Adobe's apps merge swatches that share one. */
export const labelsOf = (slots) =>
  madeUnique(
    slots.map(({ hex, name }) => name ?? hex),
    ' ',
    (label) => [label.toLowerCase()]
  );

/** Names for code, the same in every format. "Blue 500" stays clear of the scale of "Blue". */
export const identifiersOf = (slots) =>
  madeUnique(
    slots.map(({ name }, index) => identifierOf(name) || `color-${index + 1}`),
    '-',
    (identifier) => [identifier, ...SCALE_STEPS.map((step) => `${identifier}-${step}`)]
  );
