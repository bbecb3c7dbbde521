export { colorAt } from './colorAt.js';
export { decodePng } from './decodePng.js';
export { extractPalette } from './extractPalette.js';
export { findNextColor } from './findNextColor.js';
export { fitInside, sampleSizeFor } from './fit.js';
export { keepPicks } from './keepPicks.js';
