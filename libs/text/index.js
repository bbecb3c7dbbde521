export { decodeText } from './decode.js';
export { safeFileName } from './fileName.js';
export { foldText } from './fold.js';
export { clipText, tidyText } from './tidy.js';
