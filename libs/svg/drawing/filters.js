import { toLength, toNumbers } from '../css/lengths.js';
import { EFFECT_REGION, placement } from './measure.js';
import { BOX_UNITS, USER_UNITS, makeNode, oneOf, unitsOf } from './node.js';
import { applyOwnColor } from './paintServers.js';

const BLEND_MODES = ['normal', 'multiply', 'screen', 'darken', 'lighten'];
const OPERATORS = ['over', 'in', 'out', 'atop', 'xor', 'arithmetic'];
const IDENTITY = [1, 0, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0, 1, 0];
const MATRIX_DEFAULTS = { matrix: IDENTITY, saturate: [1], hueRotate: [0], luminanceToAlpha: [] };
const COLOR_ROWS = 15;
const SUBREGION = { x: undefined, y: undefined, width: undefined, height: undefined };

const numbersOf = (attributes, names, fallback) =>
  Object.fromEntries(names.map((name) => [name, toLength(attributes[name]) ?? fallback]));

const blurOf = ({ stdDeviation }, fallback) => ({
  stdDeviation: toNumbers(stdDeviation).slice(0, 2).join(' ') || fallback
});

// The primitives that react-native-svg draws on a phone.
const PRIMITIVES = {
  feFlood: () => ({}),
  feMerge: () => ({}),
  feGaussianBlur: (attributes) => blurOf(attributes, '0'),
  feOffset: (attributes) => numbersOf(attributes, ['dx', 'dy'], 0),
  feDropShadow: (attributes) => ({
    ...blurOf(attributes, '2'),
    ...numbersOf(attributes, ['dx', 'dy'], 2)
  }),
  feComposite: (attributes) => ({
    operator: oneOf(attributes.operator, OPERATORS),
    ...numbersOf(attributes, ['k1', 'k2', 'k3', 'k4'])
  }),
  feBlend({ mode = 'normal' }, warnings) {
    if (!BLEND_MODES.includes(mode)) warnings.add('blendModes');
    return { mode: oneOf(mode, BLEND_MODES) };
  },
  feColorMatrix(attributes, warnings) {
    const type = oneOf(attributes.type, Object.keys(MATRIX_DEFAULTS)) ?? 'matrix';
    const defaults = MATRIX_DEFAULTS[type];
    const given = toNumbers(attributes.values);
    const values = given.length === defaults.length ? given : defaults;
    const changesColor = values.some((value, at) => at < COLOR_ROWS && value !== defaults[at]);
    if (changesColor) warnings.add('filterColors');
    return { type, values: values.join(' ') || undefined };
  }
};

/** Whether a primitive outputs colors other than those of its input. SourceAlpha is black. */
const computesColors = ({ in: input, operator, mode = 'normal' }) =>
  input === 'SourceAlpha' || operator === 'arithmetic' || mode !== 'normal';

function buildPrimitive(reader, item, units) {
  const { name, attributes, children } = item.element;
  // What a filter does to a mask's colors is only transparency.
  const warnings = item.scope.mask ? new Set() : reader.warnings;
  const node = makeNode(name, {
    ...placement(item, attributes, units, SUBREGION),
    ...PRIMITIVES[name](attributes, warnings),
    in: attributes.in,
    in2: attributes.in2,
    result: attributes.result,
    colorInterpolationFilters: /srgb/i.test(item.style.inherited['color-interpolation-filters'])
      ? 'sRGB'
      : undefined
  });
  if (name === 'feGaussianBlur' || name === 'feDropShadow') reader.warnings.add('blurs');
  if (computesColors(node.props)) warnings.add('filterColors');
  if (name === 'feFlood' || name === 'feDropShadow') applyOwnColor(reader, item, node, 'flood');
  if (name === 'feMerge') {
    node.children = children
      .filter((child) => child.name === 'feMergeNode')
      .map((child) => makeNode(child.name, { in: child.attributes.in }));
  }
  return node;
}

/** Null for a filter that a phone cannot draw, which leaves its element unfiltered. */
export function buildFilter(reader, item) {
  const { attributes, children } = item.element;
  const steps = children.filter(({ name }) => /^fe[A-Z]/.test(name));
  const primitiveUnits = unitsOf(attributes.primitiveUnits, USER_UNITS);
  const primitives = steps
    .filter(({ name }) => name in PRIMITIVES)
    .map((step) => buildPrimitive(reader, reader.itemAt(step, item.scope), primitiveUnits));
  if (primitives.length < steps.length) {
    reader.warnings.add('filters');
    return null;
  }
  const filterUnits = unitsOf(attributes.filterUnits, BOX_UNITS);
  const region = placement(item, attributes, filterUnits, EFFECT_REGION);
  return makeNode('filter', { ...region, filterUnits, primitiveUnits }, primitives);
}
