// Reads colors from unstructured text: a list, a table, source code, a URL or prose.
import { parseCssColor } from '../../color/css.js';
import { startFindings } from '../findings.js';
import { refusal } from '../refusals.js';
import { removeAlternateNotations, removeRepeatedEntries } from './duplicates.js';
import { nameDistinctColors } from './labels.js';
import { readLines } from './lines.js';
import { normalizeCharacters, removeNonColorText } from './preprocess.js';
import { selectColors, selectRgbTuples } from './select.js';
import { extractTable } from './table.js';

// Markers of Android resources, XAML and Paint.NET palettes, which use #AARRGGBB.
const ALPHA_FIRST_FORMAT =
  /<resources\b|<color name=[^<>]{1,200}>\s*#|\bandroid:\w+=|\bx:Key=|^\s*; ?paint\.net/i;
const MAX_KEYWORD_LIST_LENGTH = 4000;

/** Reads "teal, gold and tomato". Returns no entries if `text` contains any other word. */
function parseKeywordList(text) {
  if (text.length > MAX_KEYWORD_LIST_LENGTH) return [];
  const words = [...new Set(text.match(/[\p{L}\p{N}]+/gu))].filter((word) => word !== 'and');
  const entries = words.map((name) => ({ color: parseCssColor(name), name }));
  return entries.every(({ color }) => color?.alpha === 1) ? entries : [];
}

/** Lists each color once, in order of first occurrence. Table rows come first. */
export function readLooseText(rawText) {
  const findings = startFindings();
  const table = extractTable(normalizeCharacters(rawText));
  const text = removeNonColorText(table.remainingText);
  const lines = readLines(text, ALPHA_FIRST_FORMAT.test(rawText));
  const candidates = selectColors(lines);

  for (const { color, value } of table.entries) if (!color.hex) findings.skip(value);
  for (const candidate of candidates) if (!candidate.hex) findings.skip(candidate.text);

  let entries = [
    ...table.entries.filter(({ color }) => color.hex),
    ...nameDistinctColors(removeAlternateNotations(candidates.filter(({ hex }) => hex)))
  ];
  if (table.entries.length === 0 && candidates.length === 0) {
    entries = [...nameDistinctColors(selectRgbTuples(lines, text)), ...parseKeywordList(text)];
  }
  for (const { color, name } of removeRepeatedEntries(entries)) findings.add(color, name);

  const result = findings.finish('text', null);
  if (result.colors.length === 0) throw refusal('noColors');
  return result;
}
