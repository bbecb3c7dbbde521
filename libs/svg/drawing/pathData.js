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

function endOf(pattern, text, at) {
  pattern.lastIndex = at;
  return pattern.test(text) ? pattern.lastIndex : 0;
}

/** Path data up to its first error. A browser draws that much; a phone's parser would throw. */
export function validPathData(data) {
  const text = data.trim();
  let valid = 0;
  if (!/^m/i.test(text)) return '';
  for (let at; (at = endOf(COMMAND, text, valid));) {
    const pattern = ARGUMENTS[text[valid]];
    const commandStart = valid;
    if (pattern) while ((at = endOf(pattern, text, at))) valid = at;
    else valid = at;
    if (valid === commandStart) break;
  }
  return text.slice(0, valid).trimEnd().replace(/,$/, '');
}

export const transformPathData = (data, matrix) =>
  svgpath(validPathData(data)).matrix(matrix).toString();

/** A path's segments as `{ command, points }`: its start, any control points, and its end. */
export function segmentsOf(data) {
  const segments = [];
  let subpathStart;
  svgpath(validPathData(data))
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
