// A paint is one of:
//   { kind: 'color', hex, alpha, start, end }     a color, and where it is written
//   { kind: 'formula', text, start, end }         a color that depends on the element's style
//   { kind: 'keyword', name }                     none, currentcolor, context-fill, context-stroke
//   { kind: 'link', address, fallback }           url(#gradient) red
//   { kind: 'variable', name, fallback }          var(--brand, red)
import parse from 'css-tree/parser';
import { parseCssColor } from '../../color/css.js';

export const NO_PAINT = { kind: 'keyword', name: 'none' };

const KEYWORDS = new Set(['none', 'currentcolor', 'context-fill', 'context-stroke']);
const FORMULA = /^color-mix\(|\bfrom\s|\b(?:var|calc)\(/i;

export const colorPaint = ({ hex, alpha }, start, end) => ({
  kind: 'color',
  hex,
  alpha,
  start,
  end,
  isWideGamut: false,
  isPainted: false,
  isInMask: false
});

function paintFrom([node, next], value) {
  if (!node) return null;
  const name = node.name?.toLowerCase();
  if (node.type === 'Url') {
    return { kind: 'link', address: node.value.trim(), fallback: paintFrom([next], value) };
  }
  // Inkscape follows a color with its print equivalent, which a new color must not keep.
  if (next && next.name !== 'icc-color') return null;
  if (node.type === 'Identifier' && KEYWORDS.has(name)) return { kind: 'keyword', name };
  if (node.type === 'Function' && name === 'var') {
    const [variable, , ...rest] = node.children.toArray();
    const fallback = rest[0]?.children?.toArray() ?? [];
    return { kind: 'variable', name: variable.name, fallback: paintFrom(fallback, value) };
  }
  if (node.type === 'Function' && name === 'light-dark') {
    return paintFrom([node.children.first], value);
  }

  const start = node.loc.start.offset;
  const end = (next ?? node).loc.end.offset;
  const text = value.slice(start, node.loc.end.offset);
  const color = parseCssColor(text);
  if (!color) return FORMULA.test(text) ? { kind: 'formula', text, start, end } : null;
  if (name === 'transparent') return { kind: 'keyword', name };
  return { ...colorPaint(color, start, end), isWideGamut: name === 'color' };
}

/** The paint that a property's value names, with offsets in the value, or null if it is invalid. */
export function parsePaint(value) {
  try {
    const options = { context: 'value', positions: true, parseCustomProperty: true };
    return paintFrom(parse(value, options).children.toArray(), value);
  } catch {
    return null;
  }
}

/**
 * A copy of a parsed paint for one place where it is written. `place` holds the offset of the raw
 * text in the document and, if that text had to be decoded, the way back to it.
 */
export function placePaint(paint, offset, place) {
  if (paint.fallback) return { ...paint, fallback: placePaint(paint.fallback, offset, place) };
  if (paint.start === undefined) return paint;
  const { start, decoded, sites } = place;
  const site = { ...paint };
  site.start = start + (decoded ? decoded.startOf(offset + paint.start) : offset + paint.start);
  site.end = start + (decoded ? decoded.endOf(offset + paint.end) : offset + paint.end);
  site.isInMask = place.isInMask;
  sites.push(site);
  return site;
}
