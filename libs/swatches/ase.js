// Adobe Swatch Exchange, big-endian: a header, then blocks of type, body length and body.
import { convertLabToRgb } from 'culori/fn';
import { hexToFractions, inksToHex } from '../notation/index.js';
import { fractionsToHex, isFraction, startFindings } from './findings.js';
import { labelsOf } from './names.js';
import { refusal } from './refusals.js';

const fourLetters = (text) =>
  [...text].reduce((code, letter) => code * 256 + letter.charCodeAt(0), 0);

export const ASE_SIGNATURE = 'ASEF';
const RGB = fourLetters('RGB ');
const HEADER_SIZE = 12;
const BLOCK_HEAD_SIZE = 6;
const BLOCK = { color: 0x0001, groupStart: 0xc001, groupEnd: 0xc002 };
// A global swatch recolors all artwork that uses it when it is edited.
const GLOBAL_SWATCH = 0;
const MAX_LAB_AXIS = 200;

const allFractions = (values) => values.every(isFraction);

const MODELS = {
  [RGB]: { channels: 3, isValid: allFractions, toHex: ([r, g, b]) => fractionsToHex({ r, g, b }) },
  [fourLetters('CMYK')]: { channels: 4, isValid: allFractions, toHex: inksToHex, isCmyk: true },
  [fourLetters('Gray')]: {
    channels: 1,
    isValid: allFractions,
    toHex: ([level]) => fractionsToHex({ r: level, g: level, b: level })
  },
  // Under D50, with lightness as a fraction.
  [fourLetters('LAB ')]: {
    channels: 3,
    isValid: ([l, a, b]) => isFraction(l) && Math.hypot(a, b) <= MAX_LAB_AXIS,
    toHex: ([l, a, b]) => fractionsToHex(convertLabToRgb({ l: l * 100, a, b }))
  }
};

/** A name is a count of UTF-16 units, the units, and a zero that the count includes. */
function readName(view, start, end) {
  const next = start + 2 > end ? Infinity : start + 2 + view.getUint16(start) * 2;
  if (next > end) throw refusal('damaged');
  let name = '';
  for (let at = start + 2, unit; at < next && (unit = view.getUint16(at)); at += 2) {
    name += String.fromCharCode(unit);
  }
  return { name, next };
}

function readColor(view, start, end, findings) {
  const { name, next } = readName(view, start, end);
  const model = next + 4 <= end && MODELS[view.getUint32(next)];
  if (!model || next + 4 + model.channels * 4 > end) throw refusal('damaged');
  const values = [];
  while (values.length < model.channels) values.push(view.getFloat32(next + 4 + values.length * 4));
  if (!model.isValid(values)) throw refusal('damaged');
  findings.add({ hex: model.toHex(values), isCmyk: model.isCmyk }, name);
}

export function readAse(bytes) {
  if (bytes.length < HEADER_SIZE) throw refusal('truncated');
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const findings = startFindings();
  const groups = [];
  let at = HEADER_SIZE;
  let blocksOwed = view.getUint32(8);

  // Some writers leave groups out of the count, so blocks past it are read too.
  const isBlockNext = () =>
    at + BLOCK_HEAD_SIZE <= bytes.length && Object.values(BLOCK).includes(view.getUint16(at));
  while (blocksOwed-- > 0 || isBlockNext()) {
    const start = at + BLOCK_HEAD_SIZE;
    const end = start > bytes.length ? Infinity : start + view.getUint32(at + 2);
    if (end > bytes.length) throw refusal('truncated');
    const type = view.getUint16(at);
    if (type === BLOCK.color) readColor(view, start, end, findings);
    else if (type === BLOCK.groupStart) groups.push(readName(view, start, end).name);
    else if (type !== BLOCK.groupEnd) throw refusal('damaged');
    at = end;
  }
  return findings.finish('ase', groups.length === 1 ? groups[0] : null);
}

const nameSize = (name) => 2 + (name.length + 1) * 2;
// The model, three channels and the kind of swatch.
const RGB_SIZE = 4 + 3 * 4 + 2;

/** One group, named for the palette, of global RGB swatches. */
export function writeAse({ title, slots }) {
  const labels = labelsOf(slots);
  const blockCount = slots.length + 2;
  const bodies = labels.reduce((sum, label) => sum + nameSize(label) + RGB_SIZE, nameSize(title));
  const view = new DataView(new ArrayBuffer(HEADER_SIZE + blockCount * BLOCK_HEAD_SIZE + bodies));

  let at = 0;
  const claim = (size) => (at += size) - size;
  const putShort = (value) => view.setUint16(claim(2), value);
  const putLong = (value) => view.setUint32(claim(4), value);
  function startNamedBlock(type, name, sizeAfterName) {
    putShort(type);
    putLong(nameSize(name) + sizeAfterName);
    putShort(name.length + 1);
    const start = claim((name.length + 1) * 2);
    for (let unit = 0; unit < name.length; unit++) {
      view.setUint16(start + unit * 2, name.charCodeAt(unit));
    }
  }

  putLong(fourLetters(ASE_SIGNATURE));
  [1, 0].forEach(putShort);
  putLong(blockCount);
  startNamedBlock(BLOCK.groupStart, title, 0);
  slots.forEach(({ hex }, index) => {
    const { r, g, b } = hexToFractions(hex);
    startNamedBlock(BLOCK.color, labels[index], RGB_SIZE);
    putLong(RGB);
    [r, g, b].forEach((channel) => view.setFloat32(claim(4), channel));
    putShort(GLOBAL_SWATCH);
  });
  putShort(BLOCK.groupEnd);
  putLong(0);
  return new Uint8Array(view.buffer);
}
