// Rewrites the parts of a drawing that react-native-svg renders incorrectly on iOS or Android into
// equivalent SVG. A browser renders both forms alike, so Chromium can verify each rewrite.
import { memoize } from '../../memoize.js';
import { createBoundsReader, hasArea } from '../drawing/bounds.js';
import { collectDefinitions, countNodes } from '../drawing/node.js';
import { transformPathData } from '../drawing/pathData.js';
import { getMeanScale } from '../drawing/transform.js';
import { MAX_PREVIEW_SHAPES } from '../limits.js';
import { expandPatternFill } from './patterns.js';
import { findUnitConverter } from './units.js';

// Adaptation copies definitions; this bounds the drawing's total growth.
const MAX_ADAPTED_NODES = 2 * MAX_PREVIEW_SHAPES;

/** Calls `visitNode(node, scale)` in post-order; `scale` is that of the accumulated transforms. */
function visitNodes(nodes, parentScale, visitNode) {
  for (const node of nodes) {
    if (typeof node === 'string') continue;
    const { transform } = node.props;
    const scale = transform ? parentScale * getMeanScale(transform) : parentScale;
    if (node.children) visitNodes(node.children, scale, visitNode);
    visitNode(node, scale);
  }
}

/** Android retains a canvas-sized bitmap for each translucent group, but none for a shape. */
function moveOpacityToOnlyChild({ tag, props, links, children }) {
  if (tag !== 'g' || props.opacity === undefined || children.length !== 1 || links.filter) return;
  const [child] = children;
  child.props.opacity = props.opacity * (child.props.opacity ?? 1);
  props.opacity = undefined;
  moveOpacityToOnlyChild(child);
}

/** `getBox(node)` returns the exact bounding box, or undefined if `node` cannot be adapted. */
function adaptLinks(reader, node, getBox) {
  for (const [prop, definition] of Object.entries(node.links)) {
    const convertUnits = findUnitConverter(definition);
    if (!convertUnits) continue;
    if (getBox(node)) {
      node.links[prop] = reader.define(convertUnits(definition, getBox(node)));
      reader.nodeCount += countNodes(definition.children);
    } else {
      reader.warnings.add(prop === 'filter' ? 'filters' : 'relativeLayout');
      // An unconverted gradient is only skewed, but any other definition could hide the node.
      if (prop !== 'fill' && prop !== 'stroke') delete node.links[prop];
    }
  }
  if (node.links.stroke?.tag === 'pattern') reader.warnings.add('patterns');
  if (node.links.fill?.tag !== 'pattern') return;
  if (getBox(node)) expandPatternFill(reader, node, getBox(node));
  else reader.warnings.add('patterns');
}

/** Android applies a clip path's transform to its cached geometry again on every draw. */
function flattenPathTransform({ tag, props, links }) {
  if (tag !== 'path' || !props.transform || links.clipPath) return;
  props.d = transformPathData(props.d, props.transform);
  props.transform = undefined;
}

/** Adapts `nodes` in place, yielding progress (0–1). Returns the definitions that they reference. */
export function* adaptToNative(reader, nodes) {
  const getBounds = createBoundsReader({ includesStroke: false });
  const hasText = memoize(
    (node) => typeof node === 'string' || Boolean(node.children?.some((child) => hasText(child)))
  );
  function getBox(node) {
    if (reader.nodeCount >= MAX_ADAPTED_NODES || hasText(node)) return undefined;
    return hasArea(getBounds(node)) ? getBounds(node) : undefined;
  }

  // A definition precedes those that reference it, so it is adapted before it is copied.
  const linkingNodes = [];
  visitNodes([...reader.definitions, ...nodes], 1, (node, scale) => {
    moveOpacityToOnlyChild(node);
    // Native code applies no transform to a blur radius, so the renderer needs this scale.
    for (const primitive of node.links.filter?.children ?? []) primitive.userScale = scale;
    if (Object.keys(node.links).length > 0) linkingNodes.push(node);
  });
  for (const [index, node] of linkingNodes.entries()) {
    adaptLinks(reader, node, getBox);
    yield index / linkingNodes.length;
  }

  const definitions = [...collectDefinitions({ children: nodes })];
  for (const { tag, children } of definitions) {
    if (tag === 'clipPath') children.forEach(flattenPathTransform);
  }
  return definitions;
}
