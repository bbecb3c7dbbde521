import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

/** UTF-8, or UTF-16 with a byte order mark. A phone's own TextDecoder knows only the first. */
export const decodeText = (bytes) => legacyHookDecode(bytes, 'utf-8');
