// Android ignores a pattern's origin and rasterizes its tile in user units; iOS ignores its
// transforms. Editors write an image fill as a one-tile pattern, so tiles become plain groups.
import { transformBox } from '../drawing/bounds.js';
import { BOX_UNITS, countNodes, makeNode } from '../drawing/node.js';
import { compose, getBoxMatrix, invertMatrix, scaling, translation } from '../drawing/transform.js';
import { frameTransform, viewBoxOf } from '../drawing/viewport.js';

const MAX_NODES_PER_FILL = 400;
// A shape that overlaps a tile by less than this fraction does so through rounding.
const OVERLAP_TOLERANCE = 0.001;

function getTileRect({ patternUnits, x, y, width, height }, box) {
  if (patternUnits !== BOX_UNITS) return { x, y, width, height };
  return transformBox({ x, y, width, height }, getBoxMatrix(box));
}

function getContentTransform(props, tileFrame, box) {
  if (viewBoxOf(props)) return frameTransform(props, tileFrame);
  return props.patternContentUnits === BOX_UNITS ? scaling(box.width, box.height) : undefined;
}

/** The index of the first tile that covers `[start, start + length]`, and the number of tiles. */
function getTileRange(start, length, tileStart, tileLength) {
  const first = Math.floor((start - tileStart) / tileLength + OVERLAP_TOLERANCE);
  const end = Math.ceil((start + length - tileStart) / tileLength - OVERLAP_TOLERANCE);
  return { first, count: Math.max(1, end - first) };
}

/**
 * A group that paints the pattern fill of `shape`, whose bounding box is `box`. Returns null if
 * that takes more than MAX_NODES_PER_FILL nodes.
 */
function createTileGroup(reader, shape, box) {
  const pattern = shape.links.fill;
  const { patternTransform } = pattern.props;
  const tile = getTileRect(pattern.props, box);
  const area = transformBox(box, patternTransform && invertMatrix(patternTransform));
  const columns = getTileRange(area.x, area.width, tile.x, tile.width);
  const rows = getTileRange(area.y, area.height, tile.y, tile.height);
  const tileFrame = { ...tile, x: 0, y: 0 };
  const contentTransform = getContentTransform(pattern.props, tileFrame, box);
  const content = makeNode('g', { transform: contentTransform }, pattern.children);
  const tileCount = columns.count * rows.count;
  const nodeCount = tileCount * (1 + countNodes([content]));
  // nodeCount is NaN if patternTransform is singular.
  if (!(nodeCount <= MAX_NODES_PER_FILL)) return null;
  reader.nodeCount += nodeCount;

  const tileClip = reader.define(makeNode('clipPath', {}, [makeNode('rect', tileFrame)]));
  const tiles = Array.from({ length: tileCount }, (_, index) => {
    const x = tile.x + (columns.first + (index % columns.count)) * tile.width;
    const y = tile.y + (rows.first + Math.floor(index / columns.count)) * tile.height;
    const transform = compose(patternTransform, translation(x, y));
    return { ...makeNode('g', { transform }, [content]), links: { clipPath: tileClip } };
  });

  const { fillRule: clipRule = 'nonzero', fillOpacity } = shape.props;
  const outline = makeNode(shape.tag, { ...shape.props, transform: undefined, clipRule });
  const group = makeNode('g', { clipRule, opacity: fillOpacity }, tiles);
  group.links.clipPath = reader.define(makeNode('clipPath', {}, [outline]));
  return group;
}

/** Replaces the pattern-filled `shape`, in place, with a group of its tiles and its stroke. */
export function expandPatternFill(reader, shape, box) {
  const tileGroup = createTileGroup(reader, shape, box);
  // Adjacent tiles can show antialiasing seams.
  if (tileGroup?.children.length !== 1) reader.warnings.add('patterns');
  if (!tileGroup) return;

  const { transform, opacity, clipRule, ...shapeProps } = shape.props;
  const { fill, stroke, ...effectLinks } = shape.links;
  const strokeShape = {
    ...shape,
    props: { ...shapeProps, fill: 'none' },
    links: stroke ? { stroke } : {}
  };
  const group = makeNode('g', { transform, opacity, clipRule }, [tileGroup, strokeShape]);
  Object.assign(shape, group, { links: effectLinks });
}
