import { createContext } from 'react';

/** `{ paint, see, shadowDensity }`: the colors, the color-vision view, and how soft shadows are. */
export const StageContext = createContext(null);

/** The typefaces and the brand name; see libs/lettering/brand.js. */
export const LetteringContext = createContext(null);

/** The color underneath, from which lettering picks a legible ink. */
export const GroundContext = createContext(null);
