export { LEVELS, MIN_RATIOS, TEXT_SIZES, checkContrast, gradeOf, targetFor } from './check.js';
export { fixContrast } from './fix.js';
export { checkAllPairs, findSlotIndex, strongestPair } from './pairs.js';
