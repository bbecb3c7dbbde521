import { toNumbers } from '../css/lengths.js';
import { effectsGroup, withEffects } from './effects.js';
import { drawMarkers, hasMarkers } from './markers.js';
import { lengthOf } from './measure.js';
import { makeNode } from './node.js';
import { applyFill, applyStroke, isStrokeFirst } from './paints.js';
import { pairsOf } from './pathData.js';
import { transformOf } from './transform.js';
import { aspectOf } from './viewport.js';

const RASTER_DATA = /^data:(?!image\/svg)[^,]*;base64,/i;

const position = (item, name) => lengthOf(item, name) ?? 0;
const pathNode = (d) => (d ? makeNode('path', { d }) : null);

function radiiOf(item) {
  const [rx, ry] = ['rx', 'ry'].map((name) => lengthOf(item, name)).map((r) => (r < 0 ? null : r));
  return { rx: rx ?? ry ?? undefined, ry: ry ?? rx ?? undefined };
}

function boxOf(item) {
  const width = lengthOf(item, 'width');
  const height = lengthOf(item, 'height');
  if (!(width > 0 && height > 0)) return null;
  return { x: position(item, 'x'), y: position(item, 'y'), width, height };
}

function ellipseNode(item, { rx, ry }) {
  if (!(rx > 0 && ry > 0)) return null;
  return makeNode('ellipse', { cx: position(item, 'cx'), cy: position(item, 'cy'), rx, ry });
}

function polylineNode({ element }, ending) {
  const points = pairsOf(toNumbers(element.attributes.points));
  return points.length > 1 ? pathNode(`M${points.join(' ')}${ending}`) : null;
}

export const SHAPES = {
  path: ({ element }) => pathNode(element.attributes.d),
  polyline: (item) => polylineNode(item, ''),
  polygon: (item) => polylineNode(item, 'Z'),
  line: (item) => pathNode(`M${['x1', 'y1', 'x2', 'y2'].map((name) => position(item, name))}`),
  circle(item) {
    const radius = lengthOf(item, 'r');
    return ellipseNode(item, { rx: radius, ry: radius });
  },
  ellipse: (item) => ellipseNode(item, radiiOf(item)),
  rect(item) {
    const box = boxOf(item);
    return box && makeNode('rect', Object.assign(box, radiiOf(item)));
  }
};

export const isHidden = ({ inherited: { visibility } }) =>
  visibility === 'hidden' || visibility === 'collapse';

export function drawShape(reader, item, into) {
  const { element, style, scope } = item;
  const node = SHAPES[element.name](item);
  if (!node) return;
  if (isHidden(style)) {
    // A hidden shape paints nothing, but it contributes to its group's bounding box.
    Object.assign(node.props, { fill: 'none', transform: transformOf(reader, item) });
    if (!scope.isClip) reader.add(into, node);
    return;
  }
  if (scope.isClip) {
    node.props.clipRule = style.inherited['clip-rule'] === 'evenodd' ? 'evenodd' : 'nonzero';
    reader.add(into, withEffects(reader, item, node));
    return;
  }

  // react-native-svg has no paint-order, so a stroke under its fill is a second shape.
  const hasOrder = style.inherited['paint-order'] && isStrokeFirst(style);
  const stroked = hasOrder ? makeNode(node.tag, { ...node.props, fill: 'none' }) : node;
  if (element.name === 'line') node.props.fill = 'none';
  else applyFill(reader, item, node);
  const isLayered = applyStroke(reader, item, stroked) && hasOrder;
  const isMarked = node.tag === 'path' && hasMarkers(style);
  if (!isLayered && !isMarked) {
    reader.add(into, withEffects(reader, item, node));
    return;
  }
  const layers = effectsGroup(reader, item, into);
  if (isLayered) reader.add(layers, stroked);
  reader.add(layers, node);
  if (isMarked) drawMarkers(reader, item, node.props.d, layers);
}

/** Only embedded bitmaps are drawn: a phone would fetch any other address. */
export function drawImage(reader, item, into) {
  const { href = '', attributes } = item.element;
  if (isHidden(item.style) || item.scope.isClip || !href) return;
  const box = RASTER_DATA.test(href) && boxOf(item);
  if (!box) {
    reader.warnings.add(/^data:/i.test(href) ? 'unshownImages' : 'linkedFiles');
    return;
  }
  if (!item.scope.mask) reader.warnings.add('images');
  const props = {
    ...box,
    href: href.replace(/\s+/g, ''),
    preserveAspectRatio: aspectOf(attributes)
  };
  reader.add(into, withEffects(reader, item, makeNode('image', props)));
}
