import { CodedError } from '../errors.js';

const MEGABYTE = 1024 * 1024;

export const MAX_FILE_MEGABYTES = 2;
export const MAX_SOURCE_COLORS = 64;
export const MAX_NESTING = 256;
export const MAX_ENTITY_GROWTH = 4 * MEGABYTE;
/** Counts every copy that `use` and markers make. */
export const MAX_ELEMENTS = 150_000;
/** Counts a mask, clip path or pattern once for every reference to it. */
export const MAX_DRAW_CALLS = 10 * MAX_ELEMENTS;
export const MAX_SELECTOR_TESTS = 2_000_000;
/** Each previewed shape is a native view. The SVG export has no such limit. */
export const MAX_PREVIEW_SHAPES = 20_000;

const REFUSALS = {
  unreadable: [null, 'This file could not be read.'],
  tooLarge: [MAX_FILE_MEGABYTES, 'This file is larger than % MB.'],
  tooManyColors: [MAX_SOURCE_COLORS, 'This file has more than % colors.'],
  tooDeep: [MAX_NESTING, 'This file nests its groups more than % levels deep.'],
  entityGrowth: [MAX_ENTITY_GROWTH / MEGABYTE, "This file's entities expand past % MB."],
  tooManyElements: [MAX_ELEMENTS, 'This file draws more than % elements.'],
  tooManyRules: [MAX_SELECTOR_TESTS, "This file's style rules need more than % tests."]
};

/** The error for a file that is refused; `details.limit` is the limit that it passed. */
export function refusal(code) {
  const [limit, message] = REFUSALS[code];
  return new CodedError(code, message.replace('%', limit), { limit });
}

export function checkArtworkSize(byteCount) {
  if (byteCount > MAX_FILE_MEGABYTES * MEGABYTE) throw refusal('tooLarge');
}
