import { clipText } from './tidy.js';

// At four bytes a character this stays under the 255 bytes that file systems allow.
const MAX_STEM_LENGTH = 56;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

/** A name that every file system takes, keeping the title's letters and digits in any script. */
export function safeFileName(title, extension) {
  const words = title
    .normalize('NFC')
    .replace(/['’]/g, '')
    .match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu);
  const stem = words ? clipText(words.join(' '), MAX_STEM_LENGTH).replace(/ /g, '-') : 'smalt';
  return `${WINDOWS_DEVICE.test(stem) ? `smalt-${stem}` : stem}.${extension}`;
}
