// A mask's colors are its transparency, and must outlast the recoloring of anything that it shares
// with visible artwork: a class, an inherited fill, a gradient or a reused shape.
import { collectDefinitions } from '../drawing/node.js';
import { nodeMarkup } from '../preview.js';
import { SVG_NAMESPACE } from '../xml/element.js';
import { spellColor } from './spelling.js';

// Normalized shapes leave these unsaid, so a copy must not inherit them from where it is put.
const RESET = {
  stroke: 'none',
  fillRule: 'nonzero',
  strokeLinecap: 'butt',
  strokeLinejoin: 'miter',
  strokeDasharray: 'none'
};

/** Puts a self-contained copy in the mask's place. The original stays, renamed, for its ids' sake. */
function copyEdits({ element, node }, sources) {
  const { start, attributes, valueStarts } = element;
  const idPrefix = `smalt-${start}-`;
  const props = { ...node.props, ...RESET, xmlns: SVG_NAMESPACE, id: attributes.id };
  const isNeeded = (changes) => sources.some((hex) => changes[hex]);
  let copy;
  const writeCopy = () => {
    const children = [...collectDefinitions(node), ...node.children];
    return nodeMarkup({ ...node, id: null, props, children }, {}, idPrefix);
  };
  return [
    { start, end: start, write: (changes) => isNeeded(changes) && (copy ??= writeCopy()) },
    {
      start: valueStarts.id,
      end: valueStarts.id,
      write: (changes) => isNeeded(changes) && idPrefix
    }
  ];
}

export function protectMasks({ masks, shownCopies }) {
  const additions = [];
  const edits = [];
  for (const mask of masks.values()) {
    const shared = mask.uses.filter(({ site }) => site.isPainted);
    if (shared.some(({ element, isCopy }) => isCopy || shownCopies.has(element))) {
      edits.push(...copyEdits(mask, [...new Set(shared.map(({ site }) => site.hex))]));
      continue;
    }
    for (const { element, prop, site } of shared) {
      const { hex, alpha } = site;
      const valueFor = (changes) => changes[hex] && spellColor(hex, alpha);
      additions.push({ element, property: prop, valueFor });
    }
  }
  return { additions, edits };
}
