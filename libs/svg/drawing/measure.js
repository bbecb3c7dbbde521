import { toLength } from '../css/lengths.js';
import { BOX_UNITS } from './node.js';

const ACROSS = new Set('x x1 x2 cx fx dx rx refX width markerWidth'.split(' '));
const DOWN = new Set('y y1 y2 cy fy dy ry refY height markerHeight'.split(' '));
const VIEWPORT_UNIT = /v(?:w|h|min|max)\s*$/i;

/** What 100% is for the named length (SVG 2, 8.9). */
function getPercentageBase(name, { width, height }) {
  if (ACROSS.has(name)) return width;
  return DOWN.has(name) ? height : Math.hypot(width, height) / Math.SQRT2;
}

export function measure({ style, scope }, name, text) {
  if (text === undefined) return undefined;
  // The browser window is unknown, so viewport units are read as percentages of the SVG viewport.
  const resolvableText = String(text).replace(VIEWPORT_UNIT, '%');
  return toLength(
    resolvableText,
    getPercentageBase(name, scope.viewport),
    style.inherited['font-size']
  );
}

/** One of an element's own lengths, from its style or its attribute. */
export const lengthOf = (item, name) =>
  measure(item, name, item.style.own[name] ?? item.element.attributes[name]);

/** The lengths that place a gradient, pattern, mask or filter, each with its default. */
export function placement(item, attributes, units, defaults) {
  const read = (name, text) =>
    units === BOX_UNITS ? toLength(text, 1) : measure(item, name, text);
  return Object.fromEntries(
    Object.entries(defaults).map(([name, fallback]) => [
      name,
      read(name, attributes[name]) ?? read(name, fallback)
    ])
  );
}

export const EFFECT_REGION = { x: '-10%', y: '-10%', width: '120%', height: '120%' };
