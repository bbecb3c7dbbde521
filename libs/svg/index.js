export { readArtwork, readArtworkInSteps, recolorArtwork } from './artwork.js';
export {
  createImport,
  deleteImport,
  listImports,
  readImportBytes,
  updateImport
} from './imports.js';
export {
  MAX_FILE_MEGABYTES,
  MAX_PREVIEW_SHAPES,
  MAX_SOURCE_COLORS,
  checkArtworkSize
} from './limits.js';
export { KEEP, autoMap, mappedColors, restoreMapping } from './mapping.js';
export {
  countImages,
  getPngSize,
  listSubtreeColors,
  previewMarkup,
  resolveNodeProps
} from './preview.js';
