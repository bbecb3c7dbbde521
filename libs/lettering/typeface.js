import opentype from 'opentype.js';
import { memoize } from '../memoize.js';

/** Outlines are in thousandths of an em, whatever the font's own grid. */
export const EM = 1000;

const POINTS = { M: [''], L: [''], Q: ['1', ''], C: ['1', '2', ''] };

// Relative commands let one cached string be placed anywhere by the move that precedes it.
function traceGlyph(glyph, angle) {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const turned = (x, y) => [Math.round(x * cos - y * sin), Math.round(x * sin + y * cos)];
  let [first, start, pen] = [null, null, null];
  let steps = '';
  for (const command of glyph.getPath(0, 0, EM).commands) {
    if (command.type === 'Z') {
      steps += 'z';
      pen = start;
      continue;
    }
    const points = POINTS[command.type].map((n) => turned(command[`x${n}`], command[`y${n}`]));
    if (first) {
      const offsets = points.map(([x, y]) => `${x - pen[0]} ${y - pen[1]}`);
      steps += command.type.toLowerCase() + offsets.join(' ');
    }
    pen = points[points.length - 1];
    if (command.type === 'M') start = pen;
    first ??= pen;
  }
  return (x, y) =>
    first ? `M${Math.round(x) + first[0]} ${Math.round(y) + first[1]}${steps}` : '';
}

/** A font file as outlines and measures. Widths, tracking and radii are in ems. */
export function openTypeface(bytes) {
  const buffer = bytes.buffer.slice(bytes.byteOffset, bytes.byteOffset + bytes.byteLength);
  const font = opentype.parse(buffer, { lowMemory: true });
  const glyphFor = memoize((letter) => font.charToGlyph(letter));
  const tracer = memoize((letter, angle = 0) => traceGlyph(glyphFor(letter), angle));
  const kerning = memoize((left, right) => font.getKerningValue(glyphFor(left), glyphFor(right)));

  function place(text, tracking) {
    let pen = 0;
    const letters = Array.from(text).map((letter, index, all) => {
      if (index > 0) pen += kerning(all[index - 1], letter) / font.unitsPerEm + tracking;
      const advance = glyphFor(letter).advanceWidth / font.unitsPerEm;
      pen += advance;
      return { letter, x: pen - advance, advance };
    });
    return { letters, width: pen };
  }

  return {
    capHeight: glyphFor('H').getBoundingBox().y2 / font.unitsPerEm,

    /** Combining marks are left to the system, which knows where to put them. */
    covers: (text) =>
      !/\p{M}/u.test(text) && Array.from(text).every((letter) => font.charToGlyphIndex(letter) > 0),

    widthOf: (text, tracking = 0) => place(text, tracking).width,

    /** One line as a path that starts at the origin, on its baseline. */
    outline: memoize((text, tracking) => {
      const { letters, width } = place(text, tracking);
      return { width, path: letters.map(({ letter, x }) => tracer(letter)(x * EM, 0)).join('') };
    }),

    /** Text spread evenly around a circle on the origin, clockwise from the top. */
    outlineRing: memoize((text, radius) => {
      const spare = 2 * Math.PI * radius - place(text, 0).width;
      return place(text, spare / text.length)
        .letters.map(({ letter, x, advance }) => {
          const angle = (x + advance / 2) / radius;
          const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
          const left = radius * sin - (advance / 2) * cos;
          const top = -radius * cos - (advance / 2) * sin;
          return tracer(letter, angle)(left * EM, top * EM);
        })
        .join('');
    })
  };
}
