const words = (list) => new Set(list.trim().split(/\s+/));

export const COLOR_PROPERTIES = words('fill stroke color stop-color flood-color lighting-color');
export const MARKER_PROPERTIES = ['marker-start', 'marker-mid', 'marker-end'];
export const LINK_PROPERTIES = new Set(['clip-path', 'mask', 'filter', ...MARKER_PROPERTIES]);

export const UNINHERITED = words(`
  display opacity overflow clip-path mask mask-type filter mix-blend-mode vector-effect
  transform transform-origin transform-box stop-color stop-opacity flood-color flood-opacity
  lighting-color baseline-shift alignment-baseline background-color
`);

/** The properties that may also be written as attributes. */
export const PRESENTATION = new Set([
  ...COLOR_PROPERTIES,
  ...LINK_PROPERTIES,
  ...words(`
    display opacity overflow mask-type vector-effect transform transform-origin visibility
    stop-opacity flood-opacity fill-opacity fill-rule clip-rule paint-order stroke-width
    stroke-opacity stroke-linecap stroke-linejoin stroke-miterlimit stroke-dasharray
    stroke-dashoffset font-family font-size font-style font-weight text-anchor text-decoration
    letter-spacing word-spacing baseline-shift alignment-baseline dominant-baseline writing-mode
    color-interpolation-filters
  `)
]);

export const GEOMETRY = words('x y width height cx cy r rx ry');

const SHORTHANDS = words('font marker background white-space');

export const isVariable = (property) => property[0] === '-' && property[1] === '-';

export const isKnown = (property) =>
  isVariable(property) ||
  [PRESENTATION, UNINHERITED, GEOMETRY, SHORTHANDS].some((names) => names.has(property));
