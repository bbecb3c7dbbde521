import { PRESENTATION } from './css/properties.js';
import { validPathData } from './drawing/pathData.js';
import { escapeXml } from './xml/characters.js';
import { SVG_NAMESPACE } from './xml/element.js';

const PNG_LONG_EDGE = 2048;

export function getPngSize({ width, height }) {
  const scale = PNG_LONG_EDGE / Math.max(width, height);
  const toPixels = (length) => Math.max(1, Math.round(length * scale));
  return { width: toPixels(width), height: toPixels(height) };
}

// Checking path data costs more than all the rest of reading, so it waits for the first drawing.
const checkedPaths = new WeakMap();

/** A node's props under a color mapping. `idPrefix` keeps two drawings on one page apart. */
export function resolveNodeProps(node, colors, idPrefix) {
  const props = {};
  for (const name in node.props) if (node.props[name] !== undefined) props[name] = node.props[name];
  for (const name in node.colors) props[name] = colors[node.colors[name]] ?? node.colors[name];
  for (const name in node.links) {
    const address = `#${idPrefix}${node.links[name].id}`;
    props[name] = name === 'href' ? address : `url(${address})`;
  }
  if (node.id) props.id = idPrefix + node.id;
  if (node.tag === 'path') {
    if (!checkedPaths.has(node)) checkedPaths.set(node, validPathData(props.d));
    props.d = checkedPaths.get(node);
  }
  return props;
}

const subtreeColorCache = new WeakMap();

/** The distinct source colors of `node` and its descendants. Linked definitions are excluded. */
export function listSubtreeColors(node) {
  if (typeof node === 'string') return [];
  if (!node.children) return Object.values(node.colors);
  if (!subtreeColorCache.has(node)) {
    const colors = [...Object.values(node.colors), ...node.children.flatMap(listSubtreeColors)];
    subtreeColorCache.set(node, [...new Set(colors)]);
  }
  return subtreeColorCache.get(node);
}

/** The number of `image` nodes in `nodes` and their descendants. */
export const countImages = (nodes) =>
  nodes.reduce(
    (count, node) => count + (node.tag === 'image' ? 1 : countImages(node.children ?? [])),
    0
  );

/** A node as SVG text. Its properties go in `style`, where no rule of a host document beats them. */
export function nodeMarkup(node, colors, idPrefix) {
  if (typeof node === 'string') return escapeXml(node);
  let attributes = '';
  let style = '';
  for (const [name, value] of Object.entries(resolveNodeProps(node, colors, idPrefix))) {
    const property = name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
    const text = escapeXml(Array.isArray(value) ? `matrix(${value})` : String(value));
    if (PRESENTATION.has(property) && name !== 'transform') style += `${property}:${text};`;
    else attributes += ` ${name}="${text}"`;
  }
  if (style) attributes += ` style="${style}"`;
  const content = (node.children ?? []).map((child) => nodeMarkup(child, colors, idPrefix));
  return `<${node.tag}${attributes}>${content.join('')}</${node.tag}>`;
}

/** The normalized drawing as an SVG file, for comparing it with the export. */
export function previewMarkup({ drawing }, colors) {
  const { width, height, viewBox, preserveAspectRatio, definitions, nodes } = drawing;
  const markup = (list) => list.map((node) => nodeMarkup(node, colors, 'd')).join('');
  return (
    `<svg xmlns="${SVG_NAMESPACE}" width="${width}" height="${height}" viewBox="${viewBox}" ` +
    `preserveAspectRatio="${preserveAspectRatio}"><defs>${markup(definitions)}</defs>` +
    `${markup(nodes)}</svg>`
  );
}
