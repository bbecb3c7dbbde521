// The mark is an S of two swatch fans, cut like leaded glass: a pane for each of a palette's eight
// slots, from cobalt through white to amber. It is drawn in a 100-unit square around the origin.
const TINTS = [
  '#6A90F6',
  '#93B0FC',
  '#BCCEFF',
  '#E2EAFF',
  '#FFFFFF',
  '#FFE2A1',
  '#FFC057',
  '#FF9364'
];

const RADIUS = 26.5;
const PANES_PER_FAN = TINTS.length / 2;
const PANE_ANGLE = Math.PI / PANES_PER_FAN;
const GAP = 1.3;
const CORNER = 0.9;

// A pane is drawn this much too small, and a round stroke grows it back to leave the gap.
const INSET = GAP / 2 + CORNER;

function panePath(index) {
  const side = index < PANES_PER_FAN ? 1 : -1;
  const middle = -Math.PI / 4 - side * ((index % PANES_PER_FAN) + 0.5) * PANE_ANGLE;
  const hub = (side * RADIUS * Math.SQRT1_2) / 2;
  const point = (radius, angle) =>
    `${(hub + radius * Math.cos(angle)).toFixed(2)} ${(radius * Math.sin(angle) - hub).toFixed(2)}`;
  const rim = RADIUS - CORNER;
  const half = PANE_ANGLE / 2 - Math.asin(INSET / rim);
  const tip = point(INSET / Math.sin(PANE_ANGLE / 2), middle);
  return `M${tip}L${point(rim, middle - half)}A${rim} ${rim} 0 0 1 ${point(rim, middle + half)}Z`;
}

export const BRAND_BLUE = '#23409A';

/** SVG path attributes for each pane. */
export const MARK_PANES = TINTS.map((tint, index) => ({
  d: panePath(index),
  fill: tint,
  stroke: tint,
  strokeWidth: CORNER * 2,
  strokeLinejoin: 'round'
}));
