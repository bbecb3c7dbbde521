export { readArtwork, readArtworkInSteps, recolorArtwork } from './artwork.js';
export {
  MAX_FILE_MEGABYTES,
  MAX_PREVIEW_SHAPES,
  MAX_SOURCE_COLORS,
  checkArtworkSize
} from './limits.js';
export { KEEP, autoMap, mappedColors } from './mapping.js';
export { drawnProps, pngSizeOf, previewMarkup } from './preview.js';
export { WARNINGS } from './warnings.js';
