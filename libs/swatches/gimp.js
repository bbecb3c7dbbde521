// The palette format of GIMP, Inkscape and Krita: a header, then rows of "R G B name".
import { hexToRgb, rgbToHex } from '../color/index.js';
import { excerpt, startFindings } from './findings.js';
import { labelsOf } from './names.js';
import { refusal } from './refusals.js';

const HEADER = /^[^\S\r\n]*GIMP[^\S\r\n]+Palette[^\S\r\n]*$/im;
const SETTING = /^(name|columns|channels)\s*:(.*)$/i;
const ROW = /^(\d{1,3})\s+(\d{1,3})\s+(\d{1,3})(?:\s+([^]*))?$/;
// Aseprite announces a fourth number with "Channels: RGBA".
const ALPHA_AND_NAME = /^(\d{1,3})?\s*([^]*)$/;
// A comment, or the end-of-file mark that old Windows tools leave.
const IGNORED = ['#', '\x1a'];

export const isGimpPalette = (text) => HEADER.test(text.slice(0, 1000));

export function readGimp(text) {
  const findings = startFindings();
  const settings = {};
  const lines = text.split(/\r\n?|\n/);

  for (
    let index = lines.findIndex((line) => HEADER.test(line)) + 1;
    index < lines.length;
    index++
  ) {
    const line = lines[index].trim();
    const row = ROW.exec(line);
    if (row && Math.max(row[1], row[2], row[3]) <= 255) {
      const hex = rgbToHex({ r: Number(row[1]), g: Number(row[2]), b: Number(row[3]) });
      const rest = settings.channels === 'RGBA' && ALPHA_AND_NAME.exec(row[4] ?? '');
      if (rest) findings.add({ hex, alpha: (rest[1] ?? 255) / 255 }, rest[2]);
      else findings.add({ hex }, row[4]);
    } else if (SETTING.test(line)) {
      const [, key, value] = SETTING.exec(line);
      settings[key.toLowerCase()] = value.trim();
    } else if (line && !IGNORED.includes(line[0])) {
      const isCutShort = index === lines.length - 1 && /^\d+(?:\s+\d+)?$/.test(line);
      throw isCutShort
        ? refusal('truncated')
        : refusal('badRow', { line: index + 1, value: excerpt(line) });
    }
  }
  return findings.finish('gpl', settings.name);
}

export function writeGimp({ title, slots }) {
  const labels = labelsOf(slots);
  const rows = slots.map(({ hex }, index) => {
    const { r, g, b } = hexToRgb(hex);
    return `${[r, g, b].map((channel) => String(channel).padStart(3)).join(' ')}\t${labels[index]}`;
  });
  return ['GIMP Palette', `Name: ${title}`, `Columns: ${slots.length}`, '#', ...rows, ''].join(
    '\n'
  );
}
