import { toFraction } from '../css/lengths.js';
import { buildFilter } from './filters.js';
import { EFFECT_REGION, placement } from './measure.js';
import { BOX_UNITS, USER_UNITS, makeNode, oneOf, unitsOf } from './node.js';
import { compose, transformOf } from './transform.js';

function linked(reader, { style, scope }, property, name, build) {
  const element = reader.find(style.own[property]?.address);
  return element?.name === name ? reader.definitionOf(element, scope, build) : null;
}

function buildClip(reader, item) {
  const clipPathUnits = oneOf(item.element.attributes.clipPathUnits, [BOX_UNITS]);
  // A clip path cannot contain groups, so its transform is applied to each shape. In bounding box
  // units that is deferred until the box is known, because the transform applies after the box.
  const transform = transformOf(reader, item);
  const scope = {
    ...item.scope,
    isClip: true,
    clipTransform: clipPathUnits ? undefined : transform
  };
  const node = makeNode('clipPath', { clipPathUnits }, reader.drawChildren({ ...item, scope }));
  const outerClip = linked(reader, item, 'clip-path', 'clipPath', buildClip);
  return { ...node, outerClip, deferredTransform: clipPathUnits && transform };
}

function buildMask(reader, item) {
  const { element, style } = item;
  const maskUnits = unitsOf(element.attributes.maskUnits, BOX_UNITS);
  const node = makeNode('mask', {
    ...placement(item, element.attributes, maskUnits, EFFECT_REGION),
    maskUnits,
    maskContentUnits: unitsOf(element.attributes.maskContentUnits, USER_UNITS),
    maskType: style.own['mask-type'] === 'alpha' ? 'alpha' : undefined
  });
  const mask = { element, node, uses: [] };
  node.children = reader.drawChildren({ ...item, scope: { ...item.scope, mask, isCopy: false } });
  if (!node.props.maskType) reader.masks.set(element, mask);
  return node;
}

// A phone takes the clip rule from the clipped element, and knows no clip on a clip.
function clipped(node, clip) {
  node.links.clipPath = clip;
  node.props.clipRule ??= clip.children[0]?.props.clipRule;
  return clip.outerClip ? clipped(makeNode('g', {}, [node]), clip.outerClip) : node;
}

/** Gives a node its element's transform, opacity, filter, mask and clip. May wrap it in groups. */
export function withEffects(reader, item, node, offset) {
  const { own } = item.style;
  const { isClip, clipTransform } = item.scope;
  if (!isClip) {
    if (own.opacity && toFraction(own.opacity) < 1) node.props.opacity = toFraction(own.opacity);
    const mask = own.mask && linked(reader, item, 'mask', 'mask', buildMask);
    if (mask) node.links.mask = mask;
    const filter = own.filter && linked(reader, item, 'filter', 'filter', buildFilter);
    if (filter) node.links.filter = filter;
    // A string value is a list of CSS filter functions; `fallback` is a second url().
    if (typeof own.filter === 'string' || own.filter?.fallback) reader.warnings.add('filters');
    if ((own['mix-blend-mode'] ?? 'normal') !== 'normal') reader.warnings.add('blendModes');
  }
  // A string value is a CSS basic shape, such as circle().
  if (typeof own['clip-path'] === 'string') reader.warnings.add('relativeLayout');
  const clip = own['clip-path'] && linked(reader, item, 'clip-path', 'clipPath', buildClip);
  const outermost = clip ? clipped(node, clip) : node;
  if (clipTransform || own.transform || offset) {
    outermost.props.transform = compose(clipTransform, transformOf(reader, item), offset);
  }
  return outermost;
}

const isEmpty = (object) => Object.keys(object).length === 0;

/** Where an element's content goes: a group with its effects, or `into` itself if it has none. */
export function effectsGroup(reader, item, into, offset) {
  const group = makeNode('g', {}, []);
  const outermost = withEffects(reader, item, group, offset);
  if (isEmpty(group.props) && isEmpty(group.links)) return into;
  reader.add(into, outermost);
  return group.children;
}
