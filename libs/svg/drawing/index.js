import { toLength } from '../css/lengths.js';
import { createBoundsReader, hasArea } from './bounds.js';
import { applyColor, siteOf } from './colors.js';
import { checkCopies, checkDrawCallCount } from './copies.js';
import { effectsGroup } from './effects.js';
import { makeNode } from './node.js';
import { getMeanScale } from './transform.js';
import { aspectOf, frameTransform, viewBoxOf, viewBoxText } from './viewport.js';

// What a browser gives an image that states no size.
const DEFAULT_BOX = { x: 0, y: 0, width: 300, height: 150 };
const ELEMENTS_PER_STEP = 100;

function statedSize({ attributes }) {
  const [width, height] = [attributes.width, attributes.height].map((text) => toLength(text));
  return width > 0 && height > 0 ? { x: 0, y: 0, width, height } : undefined;
}

function measureContent(nodes) {
  const bounds = createBoundsReader({ includesStroke: true })(makeNode('g', {}, nodes));
  return hasArea(bounds) ? bounds : DEFAULT_BOX;
}

function backgroundOf(reader, item, box) {
  const site = siteOf(reader, item.style.own['background-color'], item.style);
  if (!site?.alpha) return [];
  const node = makeNode('rect', { ...box, fillOpacity: site.alpha });
  applyColor(reader, item, node, 'fill', site);
  return [node];
}

/**
 * The normalized drawing that the preview and the PNG are made from: styles resolved, copies
 * written out, a viewBox present, and nothing that runs or fetches. Yields the share done.
 */
export function* readDrawing(reader) {
  const { root, elements } = reader.document;
  checkCopies(reader.document);
  const size = statedSize(root);
  const statedBox = viewBoxOf(root.attributes) ?? size;
  const item = reader.itemAt(root, { viewport: statedBox ?? DEFAULT_BOX, mask: null });
  const nodes = [];
  reader.queueChildren(item, effectsGroup(reader, item, nodes));
  for (let step = 1; reader.queue.length > 0; step++) {
    reader.drawNext();
    if (step % ELEMENTS_PER_STEP === 0) yield Math.min(1, reader.itemCount / elements.length);
  }
  checkDrawCallCount(nodes);

  const box = statedBox ?? measureContent(nodes);
  return {
    width: (size ?? box).width,
    height: (size ?? box).height,
    viewBox: viewBoxText(box),
    viewBoxScale: getMeanScale(frameTransform(root.attributes, size ?? box)),
    preserveAspectRatio: aspectOf(root.attributes),
    nodes: [...backgroundOf(reader, item, box), ...nodes],
    nodeCount: reader.nodeCount
  };
}
