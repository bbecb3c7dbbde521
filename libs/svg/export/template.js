// An edit is a stretch of the file that a mapping may rewrite: a written color `{ start, end, hex,
// alpha }`, or `{ start, end, write(changes) }`, which gives the new text or nothing.
import { SVG_NAMESPACE } from '../xml/element.js';
import { additionEdits } from './additions.js';
import { protectMasks } from './masks.js';
import { spellColor } from './spelling.js';

const DECLARED_ENCODING = /^(\s*<\?xml[^>]*?encoding\s*=\s*["'])([^"']*)/;

/** The export is saved as UTF-8 and must open as a file, whatever the original was. */
function repairs({ text, root }) {
  const edits = [];
  const [whole, lead, encoding = 'utf-8'] = DECLARED_ENCODING.exec(text) ?? [];
  if (!/^utf-8$/i.test(encoding) && (/^u/i.test(encoding) || /[^\t-~]/.test(text))) {
    edits.push({ start: lead.length, end: whole.length, write: () => 'UTF-8' });
  }
  if (root.tag === 'svg' && !root.attributes.xmlns) {
    const at = root.start + '<svg'.length;
    edits.push({ start: at, end: at, write: () => ` xmlns="${SVG_NAMESPACE}"` });
  }
  return edits;
}

/** Puts back the entity references whose text holds nothing to edit. Both lists are in order. */
function untouchedEntities(expansions, edits) {
  let next = 0;
  return expansions
    .filter(({ start, end }) => {
      while (next < edits.length && edits[next].end <= start) next++;
      return !(edits[next]?.start < end);
    })
    .map(({ start, end, reference }) => ({ start, end, write: () => reference }));
}

const inOrder = (edits) => edits.sort((a, b) => a.start - b.start || a.end - b.end);

/**
 * Cuts the file once at every place that a mapping can change. A color that lost the cascade or
 * sits in a hidden layer changes along with its visible twin, so that editors show the same.
 */
export function buildTemplate(reader, sites) {
  const { document, sourceColors, defaults, declarationsOf } = reader;
  const protection = protectMasks(reader);
  const blacks = defaults
    .filter((site) => site.isPainted)
    .map(({ element, property, hex }) => ({ element, property, valueFor: (to) => to[hex] }));
  const changing = inOrder([
    ...sites.filter((site) => sourceColors.has(site.hex) && (site.isPainted || !site.isInMask)),
    ...additionEdits([...blacks, ...protection.additions], declarationsOf),
    ...protection.edits,
    ...repairs(document)
  ]);
  const restoring = untouchedEntities(document.expansions, changing);
  const edits = restoring.length > 0 ? inOrder([...changing, ...restoring]) : changing;

  const pieces = [];
  let at = 0;
  for (const { start, end } of edits) {
    pieces.push(document.text.slice(at, start), document.text.slice(start, end));
    at = end;
  }
  pieces.push(document.text.slice(at));
  return { pieces, edits };
}

/** One pass over the original's pieces, so two colors can swap. */
export function fillTemplate({ pieces, edits }, changes) {
  const filled = pieces.slice();
  for (let index = 0; index < edits.length; index++) {
    const { write, hex, alpha } = edits[index];
    const text = write ? write(changes) : changes[hex] && spellColor(changes[hex], alpha);
    if (text) filled[2 * index + 1] = text;
  }
  return filled.join('');
}
