import { MAX_SLOT_NAME_LENGTH, MAX_TITLE_LENGTH } from '../../constants/limits.js';
import { normalizeHex } from '../color/index.js';
import { decodeText } from '../text/index.js';
import { ASE_SIGNATURE, readAse, writeAse } from './ase.js';
import { writeAndroid, writeCss, writeHexList, writeTailwind, writeTokens } from './code.js';
import { tidied } from './findings.js';
import { foreignKindOf, hasSignature } from './foreign.js';
import { isGimpPalette, readGimp, writeGimp } from './gimp.js';
import { readJson } from './json.js';
import { readLink, writeLink } from './link.js';
import { readProcreate, writeProcreate } from './procreate.js';
import { checkSize, refusal } from './refusals.js';
import { readLooseText } from './text/index.js';

export { readLinkQuery } from './link.js';
export { isPlaceholderName } from './names.js';
export { MAX_COLORS, MAX_MEGABYTES, attempt, checkSize } from './refusals.js';

const UNTITLED = 'Palette';

const WRITERS = new Map([
  ['hex', writeHexList],
  ['ase', writeAse],
  ['swatches', writeProcreate],
  ['gpl', writeGimp],
  ['css', writeCss],
  ['tailwind', writeTailwind],
  ['tokens', writeTokens],
  ['android', writeAndroid],
  ['link', writeLink]
]);

/** As `readSwatches`, for pasted text. */
export function readSwatchText(text) {
  checkSize(text.length);
  if (!text.trim()) throw refusal('empty');
  if (isGimpPalette(text)) return readGimp(text);
  return readLink(text) ?? readJson(text) ?? readLooseText(text);
}

/**
 * `{ title, colors: [{ hex, name }], format, notes }` for a file of any format, told by its
 * content. A sound palette file may hold no colors; all else that has none throws a CodedError.
 */
export function readSwatches(bytes) {
  checkSize(bytes.length);
  if (hasSignature(bytes, ASE_SIGNATURE)) return readAse(bytes);
  if (hasSignature(bytes, 'PK\x03\x04')) return readProcreate(bytes);
  const kind = foreignKindOf(bytes);
  if (kind) throw refusal('foreign', { kind });
  const text = decodeText(bytes);
  if (text.includes('\0')) throw refusal('foreign', { kind: 'binary' });
  return readSwatchText(text);
}

function checkedSlot(slot) {
  const hex = /^#[0-9A-F]{6}$/.test(slot.hex) ? slot.hex : normalizeHex(slot.hex);
  if (!hex) throw refusal('unwritable', { reason: `"${slot.hex}" is not a color` });
  return { hex, name: tidied(slot.name, MAX_SLOT_NAME_LENGTH) };
}

/** Bytes for `ase` and `swatches`; text for the other formats. */
export function writeSwatches({ title, slots }, format) {
  if (!WRITERS.has(format)) throw refusal('unknownFormat', { format });
  return WRITERS.get(format)({
    title: tidied(title, MAX_TITLE_LENGTH) ?? UNTITLED,
    slots: slots.map(checkedSlot)
  });
}
