import { splitNumbers, toFraction, toLength } from '../css/lengths.js';
import { applyColor, siteOf } from './colors.js';
import { measure } from './measure.js';
import { oneOf } from './node.js';
import { paintServerAt } from './paintServers.js';

const CONTEXT_PROPERTIES = { 'context-fill': 'fill', 'context-stroke': 'stroke' };
const OPACITIES = {
  fill: ['fill-opacity', 'fillOpacity'],
  stroke: ['stroke-opacity', 'strokeOpacity']
};

/** Paints `prop` and gives the paint's own alpha, or undefined when there is no paint. */
function applyPaint(reader, item, node, prop, paint, owner) {
  if (paint?.kind === 'link') {
    const server = paintServerAt(reader, paint.address, item.scope);
    if (!server) return applyPaint(reader, item, node, prop, paint.fallback, owner);
    // A context paint server is positioned in the context element's coordinate system.
    if (owner !== item) reader.warnings.add('relativeLayout');
    node.links[prop] = server;
    return 1;
  }
  const { context } = owner.scope;
  const borrowed = CONTEXT_PROPERTIES[paint?.name];
  if (borrowed && context) {
    return applyPaint(reader, item, node, prop, context.style.inherited[borrowed], context);
  }
  const site = siteOf(reader, paint, owner.style);
  if (!site?.alpha) return undefined;
  applyColor(reader, item, node, prop, site);
  return site.alpha;
}

function paint(reader, item, node, prop) {
  const { inherited } = item.style;
  const alpha = applyPaint(reader, item, node, prop, inherited[prop], item);
  if (alpha) node.props[OPACITIES[prop][1]] = alpha * toFraction(inherited[OPACITIES[prop][0]]);
  return Boolean(alpha);
}

export function strokeWidthOf(item) {
  const width = measure(item, 'stroke-width', item.style.inherited['stroke-width']);
  return width >= 0 ? width : 1;
}

export function applyFill(reader, item, node) {
  if (!paint(reader, item, node, 'fill')) node.props.fill = 'none';
  else if (item.style.inherited['fill-rule'] === 'evenodd') node.props.fillRule = 'evenodd';
}

/** Tells whether there is a stroke. */
export function applyStroke(reader, item, node) {
  if (!paint(reader, item, node, 'stroke')) return false;
  const { inherited } = item.style;
  const { props } = node;
  props.strokeWidth = strokeWidthOf(item);
  props.strokeLinecap = oneOf(inherited['stroke-linecap'], ['round', 'square']);
  props.strokeLinejoin = oneOf(inherited['stroke-linejoin'], ['round', 'bevel']);
  props.vectorEffect = oneOf(item.style.own['vector-effect'], ['non-scaling-stroke']);
  const miterLimit = toLength(inherited['stroke-miterlimit']);
  if (miterLimit >= 1) props.strokeMiterlimit = miterLimit;

  const dashes = splitNumbers(inherited['stroke-dasharray']).map((dash) => measure(item, '', dash));
  if (dashes.every((dash) => dash >= 0) && dashes.some((dash) => dash > 0)) {
    props.strokeDasharray = dashes.join(' ');
    props.strokeDashoffset = measure(item, '', inherited['stroke-dashoffset']);
  }
  return true;
}

/** Whether `paint-order` puts the stroke under the fill. */
export const isStrokeFirst = ({ inherited }) =>
  /^(?:markers\s+)?stroke/.test(inherited['paint-order']);
