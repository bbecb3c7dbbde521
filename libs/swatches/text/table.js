// Reads a CSV, spreadsheet or Markdown table whose header names a HEX column.
import { normalizeHex } from '../../color/index.js';

const DELIMITERS = ['\t', '|', ';', ','];
const HEX_HEADER = /\bhex(?:adecimal|_?code)?\b/i;
const NAME_HEADER = /name|label|title|token|colou?r/i;
const COMMENT_LINE = /^\s*(?:# |\/\/)/;
// Spreadsheets store 003366 as 3366 and 2E8000 in scientific notation.
const SPREADSHEET_NUMBER = /^\d[\d.,]*(?:E\+\d+)?$/i;

const parseHexCell = (cell) => normalizeHex(cell.replace(/[`*'=]/g, ''));

/** Splits on `delimiter` outside double quotes. */
function splitCells(line, delimiter) {
  const cells = [''];
  line.split('"').forEach((segment, index) => {
    const isQuoted = index % 2 === 1;
    const parts = isQuoted ? [segment] : segment.split(delimiter);
    cells[cells.length - 1] += parts[0];
    for (const part of parts.slice(1)) cells.push(part);
  });
  return cells.map((cell) => cell.trim());
}

function parseHeader(line) {
  if (!HEX_HEADER.test(line) || /[0-9a-f]{6}|#\w/i.test(line)) return null;
  const delimiter = DELIMITERS.find((option) => line.includes(option));
  if (!delimiter) return null;
  const cells = splitCells(line, delimiter);
  return {
    delimiter,
    isHexColumn: cells.map((cell) => HEX_HEADER.test(cell)),
    nameColumn: cells.findIndex((cell) => NAME_HEADER.test(cell) && !HEX_HEADER.test(cell))
  };
}

/** Returns null unless the line has a value, and nothing else, in the HEX columns of `header`. */
function parseRow(line, { delimiter, isHexColumn, nameColumn }) {
  if (!line.includes(delimiter) || COMMENT_LINE.test(line)) return null;
  const cells = splitCells(line, delimiter);
  const values = cells.filter((cell, index) => cell && isHexColumn[index]);
  const isValue = (cell) => parseHexCell(cell) || SPREADSHEET_NUMBER.test(cell);
  if (values.length === 0 || !values.every(isValue)) return null;

  const otherCells = cells.filter((_, index) => !isHexColumn[index]);
  const name = cells[nameColumn] ?? otherCells.find((cell) => /^\p{L}/u.test(cell));
  return {
    entries: values.map((value) => ({ value, name, color: { hex: parseHexCell(value) } })),
    remainingText: otherCells.filter((cell) => cell !== name && cell.includes('#')).join(' | ')
  };
}

/**
 * Returns `entries`, a `{ value, name, color }` for each cell of a HEX column, and the
 * `remainingText` that may hold more colors. `color.hex` is null if `value` is not a HEX value.
 */
export function extractTable(text) {
  if (!HEX_HEADER.test(text)) return { entries: [], remainingText: text };
  const entries = [];
  const remainingLines = [];
  let header = null;
  for (const line of text.split('\n')) {
    const row = header && parseRow(line, header);
    if (row) row.entries.forEach((entry) => entries.push(entry));
    else header = parseHeader(line) ?? header;
    remainingLines.push(row ? row.remainingText : line);
  }
  return { entries, remainingText: remainingLines.join('\n') };
}
