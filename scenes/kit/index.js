export { BLACK, WHITE } from '../../libs/color/index.js';
export {
  apart,
  atLightness,
  blendKeepingHue,
  isDark,
  lightnessOf,
  mix,
  shift
} from '../../libs/roles/index.js';
export { default as Box } from './Box.js';
export { default as Brand } from './Brand.js';
export { default as Label } from './Label.js';
export { default as Mark } from './Mark.js';
export { default as Pictogram } from './Pictogram.js';
export { default as Place } from './Place.js';
export { default as RingLabel } from './RingLabel.js';
export { default as Rule } from './Rule.js';
export { default as Shadow } from './Shadow.js';
export { default as Shape } from './Shape.js';
export { default as Solid } from './Solid.js';
export * from './light.js';
export * from './materials.js';
export * from './paths.js';
