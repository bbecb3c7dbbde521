import { MAX_SOURCE_COLORS, refusal } from '../limits.js';

/** The written color behind a paint, following `currentColor`; undefined if it paints nothing. */
export function siteOf(reader, paint, style) {
  const site = paint?.name === 'currentcolor' ? style.inherited.color : paint;
  if (site?.kind === 'unknown') reader.warnings.add('colorFormulas');
  return site?.hex ? site : undefined;
}

/**
 * Gives a node's `prop` a color. Outside a mask that makes it a source color. In a mask it stands
 * for transparency and stays fixed; the mask notes it, in case visible artwork shares it.
 */
export function applyColor(reader, item, node, prop, site) {
  const { mask } = item.scope;
  if (mask) {
    site.isInMask = true;
    node.props[prop] = site.hex;
    mask.uses.push({ site, prop, element: item.element, isCopy: item.scope.isCopy });
    return;
  }
  site.isPainted = true;
  node.colors[prop] = site.hex;
  if (item.scope.isCopy) reader.shownCopies.add(item.element);
  if (reader.sourceColors.add(site.hex).size > MAX_SOURCE_COLORS) throw refusal('tooManyColors');
}
