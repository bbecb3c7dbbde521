import { BLACK } from '../../color/index.js';
import { toFraction } from '../css/lengths.js';
import { applyColor, siteOf } from './colors.js';
import { placement } from './measure.js';
import { BOX_UNITS, USER_UNITS, makeNode, unitsOf } from './node.js';
import { parseTransform } from './transform.js';
import { aspectOf, viewBoxOf, viewBoxText } from './viewport.js';

const LINEAR = { x1: '0%', y1: '0%', x2: '100%', y2: '0%' };
const RADIAL = { cx: '50%', cy: '50%', r: '50%', fx: undefined, fy: undefined };
const TILE = { x: '0', y: '0', width: '0', height: '0' };
const MAX_TEMPLATES = 32;

const isGradient = (element) => /^(?:linear|radial)Gradient$/.test(element?.name);
const isPattern = (element) => element?.name === 'pattern';
const isStop = (element) => element.name === 'stop';

/** A gradient or pattern takes whatever it lacks from the one that its `href` names. */
function withTemplates(reader, element, isKin, isContent) {
  const chain = [];
  for (let next = element; isKin(next) && chain.length < MAX_TEMPLATES;) {
    chain.push(next);
    next = reader.find(next.href);
  }
  return {
    attributes: Object.assign({}, ...chain.map((link) => link.attributes).reverse()),
    holder: chain.find((link) => link.children.some(isContent)) ?? element
  };
}

/** Sets a stop's or a flood's color and opacity. Either is black when nothing sets it. */
export function applyOwnColor(reader, item, node, kind) {
  const { element, style } = item;
  const property = `${kind}-color`;
  const site = siteOf(reader, style.own[property] ?? reader.blackOf(property)(element), style);
  const opacity = toFraction(style.own[`${kind}-opacity`]) * (site?.alpha ?? 0);
  node.props[`${kind}Opacity`] = opacity;
  // A clear stop still tints the fade toward it, but a clear flood is nothing.
  if (site && (opacity > 0 || kind === 'stop'))
    applyColor(reader, item, node, `${kind}Color`, site);
  else node.props[`${kind}Color`] = BLACK;
}

function buildGradient(reader, item) {
  const { element, scope } = item;
  const { attributes, holder } = withTemplates(reader, element, isGradient, isStop);
  let offset = 0;
  const stops = holder.children.filter(isStop).map((stop) => {
    offset = Math.max(offset, toFraction(stop.attributes.offset, 0));
    const node = makeNode('stop', { offset });
    applyOwnColor(reader, reader.itemAt(stop, scope), node, 'stop');
    return node;
  });
  if (stops.length === 0) return null;
  if (/reflect|repeat/.test(attributes.spreadMethod)) reader.warnings.add('repeatingGradients');

  const gradientUnits = unitsOf(attributes.gradientUnits, BOX_UNITS);
  const lengths = element.name === 'linearGradient' ? LINEAR : RADIAL;
  const props = {
    ...placement(item, attributes, gradientUnits, lengths),
    gradientUnits,
    gradientTransform: parseTransform(attributes.gradientTransform)
  };
  // Native code has no focal radius, so the stops are moved outward to start at it.
  const { fr: focalRadius } = placement(item, attributes, gradientUnits, { fr: '0' });
  if (focalRadius > 0 && focalRadius <= props.r) {
    for (const stop of stops)
      stop.props.offset += ((1 - stop.props.offset) * focalRadius) / props.r;
  }
  return makeNode(element.name, props, stops);
}

function buildPattern(reader, item) {
  const { attributes, holder } = withTemplates(reader, item.element, isPattern, Boolean);
  const patternUnits = unitsOf(attributes.patternUnits, BOX_UNITS);
  const tile = placement(item, attributes, patternUnits, TILE);
  if (tile.width <= 0 || tile.height <= 0) return null;

  const viewBox = viewBoxOf(attributes);
  const props = {
    ...tile,
    patternUnits,
    patternTransform: parseTransform(attributes.patternTransform),
    ...(viewBox
      ? { viewBox: viewBoxText(viewBox), preserveAspectRatio: aspectOf(attributes) }
      : { patternContentUnits: unitsOf(attributes.patternContentUnits, USER_UNITS) })
  };
  return makeNode('pattern', props, reader.drawChildren(reader.itemAt(holder, item.scope)));
}

/** The gradient or pattern at `address`: null if it paints nothing, undefined if there is none. */
export function paintServerAt(reader, address, scope) {
  const element = reader.find(address);
  if (isGradient(element)) return reader.definitionOf(element, scope, buildGradient);
  return isPattern(element) ? reader.definitionOf(element, scope, buildPattern) : undefined;
}
