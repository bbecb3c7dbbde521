import { atLightness, isDark, mix } from '../../libs/roles/index.js';

const OAK = '#C4A27A';
const LEAF = '#4A7556';
export const ROAST = '#5B3A29';

// Things that are not printed keep their own lightness and take only a cast from the palette.
export const graphite = ({ primary }) => atLightness(primary, 0.2, 0.012);
export const steel = ({ background }) => atLightness(background, 0.84, 0.008);
export const chalk = ({ background }) => atLightness(background, 0.97, 0.01);
export const timber = ({ background }) => mix(OAK, background, 0.25);
export const foliage = ({ secondary }) => mix(LEAF, secondary, 0.15);
/** The surface role for plinths, lightened on a dark palette so that products separate from it. */
export const getStoneColor = ({ surface }) =>
  isDark(surface) ? atLightness(surface, 0.66, 0.03) : surface;
/** The light one of the surface and text roles, for things that must stand out on a dark palette. */
export const getLightNeutral = ({ surface, text }) => (isDark(surface) ? text : surface);
export const paving = ({ background }) =>
  atLightness(background, isDark(background) ? 0.34 : 0.8, 0.015);
