import { CodedError } from '../errors.js';

export const MAX_MEGABYTES = 2;
export const MAX_BYTES = MAX_MEGABYTES * 1024 * 1024;
export const MAX_COLORS = 10000;

const MESSAGES = {
  empty: () => 'The file is empty.',
  tooLarge: () => `The file is too large: over ${MAX_MEGABYTES} MB.`,
  tooLargeUnzipped: () => `The file is too large: over ${MAX_MEGABYTES} MB once unzipped.`,
  tooManyColors: () => `There are too many colors: over ${MAX_COLORS}.`,
  tooDeep: () => 'The groups are nested too deeply.',
  truncated: () => 'The file is truncated: it ends too early.',
  damaged: () => 'The file is damaged.',
  badRow: ({ line, value }) => `Line ${line} is not three numbers from 0 to 255: "${value}".`,
  foreign: ({ kind }) => `This is not a palette file. It looks like: ${kind}.`,
  noColors: () => 'No colors were found.',
  notAColor: ({ value }) => `No colors were found, and "${value}" is not a valid one.`,
  linkWithoutColors: () => 'The link holds no colors.',
  linkTooShort: ({ min }) => `The link has fewer than ${min} colors.`,
  linkTooLong: ({ max }) => `The link holds more than ${max} colors.`,
  linkBadColor: ({ value }) => `"${value}" in the link is not a color.`,
  unknownFormat: ({ format }) => `There is no format named "${format}".`,
  unwritable: ({ reason }) => `The palette cannot be written: ${reason}.`
};

export const refusal = (code, details) => new CodedError(code, MESSAGES[code](details), details);

/** Call it with a file's size before reading the file. */
export function checkSize(size) {
  if (size > MAX_BYTES) throw refusal('tooLarge');
}

/** `{ found }` or `{ error }`, for a screen that shows either. */
export function attempt(read, input) {
  try {
    return { found: read(input) };
  } catch (error) {
    return { error };
  }
}
