export { ROLES, assignRoles, cycleRole } from './assign.js';
export { findIllegibleGrounds, createPaint } from './paint.js';
export { apart, atLightness, blendKeepingHue, isDark, lightnessOf, mix, shift } from './tones.js';
