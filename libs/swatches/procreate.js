// A Procreate palette is a ZIP that holds Swatches.json, with colors as HSV fractions.
import { convertHsvToRgb, convertRgbToHsv } from 'culori/fn';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { hexToFractions } from '../notation/index.js';
import { decodeText } from '../text/index.js';
import { fractionsToHex, isFraction, startFindings } from './findings.js';
import { MAX_BYTES, refusal } from './refusals.js';

const ENTRY = 'Swatches.json';
const MAX_CELLS = 30;
// A fixed date makes the same palette the same bytes.
const ENTRY_DATE = new Date(2025, 0, 1);
const END_RECORD_SIZE = 22;

function hasEndRecord(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const last = bytes.length - END_RECORD_SIZE;
  for (let at = last; at >= Math.max(0, last - 0xffff); at--) {
    if (view.getUint32(at) === 0x504b0506) return true;
  }
  return false;
}

function unzipEntry(bytes) {
  let entry;
  // fflate inflates no more than the size that the entry declares, so that size is safe to trust.
  const filter = (file) => {
    if (entry || file.name.split('/').pop() !== ENTRY) return false;
    entry = file;
    return file.originalSize <= MAX_BYTES;
  };
  let unzipped;
  try {
    unzipped = unzipSync(bytes, { filter });
  } catch {
    throw refusal(hasEndRecord(bytes) ? 'damaged' : 'truncated');
  }
  if (!entry) throw refusal('foreign', { kind: 'archive' });
  if (!unzipped[entry.name]) throw refusal('tooLargeUnzipped');
  return unzipped[entry.name];
}

/** Older files hold a list of palettes, and newer ones a single palette. */
function parsePalettes(text) {
  let palettes;
  try {
    palettes = [JSON.parse(text)].flat();
  } catch {
    throw refusal('damaged');
  }
  if (!palettes.every((palette) => Array.isArray(palette?.swatches))) throw refusal('damaged');
  return palettes;
}

export function readProcreate(bytes) {
  const palettes = parsePalettes(decodeText(unzipEntry(bytes)));
  const findings = startFindings();
  for (const cell of palettes.flatMap(({ swatches }) => swatches)) {
    if (cell === null) continue;
    const { hue, saturation, brightness, alpha, name } = cell;
    if (![hue, saturation, brightness].every(isFraction)) throw refusal('damaged');
    const hex = fractionsToHex(convertHsvToRgb({ h: hue * 360, s: saturation, v: brightness }));
    findings.add({ hex, alpha: isFraction(alpha) ? alpha : 1 }, name);
  }
  return findings.finish('swatches', palettes[0]?.name);
}

export function writeProcreate({ title, slots }) {
  if (slots.length > MAX_CELLS) {
    throw refusal('unwritable', { reason: `Procreate takes at most ${MAX_CELLS} colors` });
  }
  const swatches = slots.map(({ hex }) => {
    const { h = 0, s, v } = convertRgbToHsv(hexToFractions(hex));
    return { hue: h / 360, saturation: s, brightness: v, alpha: 1, colorSpace: 0 };
  });
  const json = JSON.stringify([{ name: title, swatches }]);
  // The entry is at most 4 KB, so it is stored without compression.
  return zipSync({ [ENTRY]: strToU8(json) }, { level: 0, mtime: ENTRY_DATE });
}
