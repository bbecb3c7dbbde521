export { ROLES, assignRoles, cycleRole } from './assign.js';
export { hardToReadOn, paintFor } from './paint.js';
export { apart, atLightness, blendKeepingHue, isDark, lightnessOf, mix, shift } from './tones.js';
