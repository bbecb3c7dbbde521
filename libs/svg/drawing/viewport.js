import { toNumbers } from '../css/lengths.js';
import { makeNode } from './node.js';

const ASPECT = /none|x(Min|Mid|Max)Y(Min|Mid|Max)(?:\s+(slice))?/;
const SHARE = { Min: 0, Mid: 0.5, Max: 1 };

export function viewBoxOf(attributes) {
  const [x, y, width, height, extra] = toNumbers(attributes.viewBox);
  return width > 0 && height > 0 && extra === undefined ? { x, y, width, height } : undefined;
}

export const viewBoxText = ({ x, y, width, height }) => `${x} ${y} ${width} ${height}`;

export const aspectOf = (attributes) =>
  ASPECT.exec(attributes.preserveAspectRatio)?.[0] ?? 'xMidYMid';

const contentBox = (attributes, frame) => viewBoxOf(attributes) ?? { ...frame, x: 0, y: 0 };

/** The matrix that fits an element's viewBox in `frame` (SVG 2, 8.2). */
export function frameTransform(attributes, frame) {
  const viewBox = contentBox(attributes, frame);
  const aspect = aspectOf(attributes);
  const [, across = 'Min', down = 'Min', slice] = ASPECT.exec(aspect);
  let scaleX = frame.width / viewBox.width;
  let scaleY = frame.height / viewBox.height;
  if (aspect !== 'none') scaleX = scaleY = (slice ? Math.max : Math.min)(scaleX, scaleY);
  const x = frame.x + (frame.width - viewBox.width * scaleX) * SHARE[across] - viewBox.x * scaleX;
  const y = frame.y + (frame.height - viewBox.height * scaleY) * SHARE[down] - viewBox.y * scaleY;
  return [scaleX, 0, 0, scaleY, x, y];
}

/** Draws the children of a nested `svg`, a `symbol` or a `marker` as plain groups in `frame`. */
export function drawViewport(reader, item, frame, into) {
  if (!(frame.width > 0 && frame.height > 0)) return;
  const { element, style, scope } = item;
  const viewport = contentBox(element.attributes, frame);
  const content = makeNode('g', { transform: frameTransform(element.attributes, frame) }, []);
  if (/visible|auto/.test(style.own.overflow)) {
    reader.add(into, content);
  } else {
    const clipped = makeNode('g', {}, [content]);
    clipped.links.clipPath = reader.define(makeNode('clipPath', {}, [makeNode('rect', frame)]));
    reader.add(into, clipped);
  }
  reader.queueChildren({ ...item, scope: { ...scope, viewport } }, content.children);
}
