import svgpath from 'svgpath';

// The lookahead keeps "12" from being read as a 1 and a 2 when a number is missing.
const NUMBER = String.raw`[-+]?(?:\d*\.\d+|\d+(?:\.(?!\d)|(?!\.)))(?:[eE](?:-\d+|\+?[0-2]?\d))?(?![\deE])\s*(?:,\s*)?`;
const FLAG = String.raw`[01]\s*(?:,\s*)?`;
const numbers = (count) => NUMBER.repeat(count);

const ARGUMENTS = Object.fromEntries(
  Object.entries({
    hv: numbers(1),
    mlt: numbers(2),
    sq: numbers(4),
    c: numbers(6),
    a: numbers(3) + FLAG + FLAG + numbers(2)
  }).flatMap(([commands, pattern]) =>
    [...commands, ...commands.toUpperCase()].map((command) => [command, new RegExp(pattern, 'y')])
  )
);
const COMMAND = /[mlhvcsqtaz]\s*/iy;
const IMPLICIT_COMMANDS = { M: 'L', m: 'l' };

/** The end index of the match of the sticky `pattern` at `index`, or 0 if there is none. */
function findMatchEnd(pattern, text, index) {
  pattern.lastIndex = index;
  return pattern.test(text) ? pattern.lastIndex : 0;
}

/**
 * Returns the length of the valid prefix of the path data `text`. Calls `onRepeat(command, index)`
 * at the start of each argument group that implicitly repeats `command`.
 */
function scanPathData(text, onRepeat) {
  let validLength = 0;
  if (!/^m/i.test(text)) return 0;
  for (let index; (index = findMatchEnd(COMMAND, text, validLength));) {
    const commandIndex = validLength;
    const pattern = ARGUMENTS[text[commandIndex]];
    if (!pattern) validLength = index;
    while (pattern && (index = findMatchEnd(pattern, text, index))) {
      if (validLength > commandIndex) onRepeat?.(text[commandIndex], validLength);
      validLength = index;
    }
    if (validLength === commandIndex) break;
  }
  return validLength;
}

const trimSeparator = (text) => text.trimEnd().replace(/,$/, '');

/** Path data up to its first error. A browser draws that prefix; a native parser would throw. */
export function validPathData(data) {
  const text = data.trim();
  return trimSeparator(text.slice(0, scanPathData(text)));
}

/** svgpath takes quadratic time on implicitly repeated commands, so each one is made explicit. */
function parsePathData(data) {
  const text = data.trim();
  const parts = [];
  let partStart = 0;
  const validLength = scanPathData(text, (command, index) => {
    parts.push(trimSeparator(text.slice(partStart, index)), IMPLICIT_COMMANDS[command] ?? command);
    partStart = index;
  });
  return svgpath(parts.join('') + trimSeparator(text.slice(partStart, validLength)));
}

export const transformPathData = (data, matrix) => parsePathData(data).matrix(matrix).toString();

/** A path's segments as `{ command, points }`: its start, any control points, and its end. */
export function segmentsOf(data) {
  const segments = [];
  let subpathStart;
  parsePathData(data)
    .abs()
    .unshort()
    .iterate(([letter, ...values], _, x, y) => {
      const command = letter.toUpperCase();
      const points = [[x, y]];
      if (command === 'H') points.push([values[0], y]);
      else if (command === 'V') points.push([x, values[0]]);
      else if (command === 'Z') points.push(subpathStart);
      else points.push(...pairsOf(command === 'A' ? arcAsCurves(x, y, values) : values));
      if (command === 'M') subpathStart = points[1];
      segments.push({ command, points: command === 'M' ? [subpathStart] : points });
    });
  return segments;
}

function arcAsCurves(x, y, arc) {
  const values = [];
  svgpath(`M${x} ${y}A${arc.join(' ')}`)
    .unarc()
    .iterate(([, ...curve]) => void values.push(...curve));
  return values;
}

export const pairsOf = (values) =>
  Array.from({ length: values.length >> 1 }, (_, at) => [values[2 * at], values[2 * at + 1]]);
