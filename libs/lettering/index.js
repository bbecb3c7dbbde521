export { createLettering } from './brand.js';
export { SYSTEM_FACE, isRightToLeft } from './script.js';
export { EM, openTypeface } from './typeface.js';
