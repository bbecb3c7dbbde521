import { createContext } from 'react';

/** The role colors and the functions that derive colors from them; see libs/roles/paint.js. */
export const PaintContext = createContext(null);

/**
 * `{ simulateColor, shadowDensity, idPrefix }`. It is separate from PaintContext so that a role
 * change re-renders only the shapes whose color changed.
 */
export const RenderContext = createContext(null);

/** The typefaces and the brand name; see libs/lettering/brand.js. */
export const LetteringContext = createContext(null);

/** The fill color under the current element, from which text derives a legible color. */
export const GroundContext = createContext(null);
