// A computed style is `{ inherited, own }`: what passes to children, and what does not. Colors and
// links are paints, the font size is a number, and every other value is text.
import { parseCssColor } from '../../color/css.js';
import { BLACK } from '../../color/index.js';
import { DEFAULT_FONT_SIZE, toLength } from './lengths.js';
import { NO_PAINT, colorPaint } from './paint.js';
import { GEOMETRY, UNINHERITED, isVariable } from './properties.js';

const VARIABLE = /var\(\s*(--[^\s,()]+)\s*(?:,([^()]*))?\)/g;
// Variables that each repeat the one before would otherwise grow without bound.
const MAX_VALUE_LENGTH = 1024;

const FONT_SIZES = new Map(
  Object.entries({
    'xx-small': '9',
    'x-small': '10',
    small: '13',
    medium: '16',
    large: '18',
    'x-large': '24',
    'xx-large': '32',
    smaller: '83.33%',
    larger: '120%'
  })
);

/** The black that a property has when nothing sets it. To recolor it, the export sets it. */
export const defaultBlack = (element, property) => ({
  ...colorPaint({ hex: BLACK, alpha: 1 }),
  element,
  property
});

export const initialStyle = (root) => ({
  inherited: {
    fill: defaultBlack(root, 'fill'),
    color: defaultBlack(root, 'color'),
    stroke: NO_PAINT,
    'font-size': DEFAULT_FONT_SIZE
  },
  own: {},
  variables: null
});

const substitute = (text, variables) =>
  text
    .slice(0, MAX_VALUE_LENGTH)
    .replace(VARIABLE, (_, name, fallback = '') => variables?.[name]?.value ?? fallback)
    .slice(0, MAX_VALUE_LENGTH)
    .trim();

// A formula such as rgb(var(--brand)) is replaced whole, so it can stand for only one color.
function resolveFormula(formula, variables) {
  const color = parseCssColor(substitute(formula.text, variables));
  if (!color || (formula.hex ?? color.hex) !== color.hex) return { kind: 'unknown' };
  return Object.assign(formula, color);
}

function resolvePaint(paint, variables) {
  if (paint?.kind === 'formula') return resolveFormula(paint, variables);
  if (paint?.kind !== 'variable') return paint ?? undefined;
  const variable = variables?.[paint.name];
  return variable ? variable.paint : resolvePaint(paint.fallback, variables);
}

function variablesOf(declarations, inherited) {
  const variables = Object.create(inherited);
  const pending = new Set([...declarations.keys()].filter(isVariable));
  function resolve(name) {
    if (!pending.delete(name)) return;
    const { value, paint, keyword } = declarations.get(name);
    if (keyword) return;
    value.match(/--[^\s,()]+/g)?.forEach(resolve);
    variables[name] = {
      value: substitute(value, variables),
      paint: resolvePaint(paint, variables)
    };
  }
  pending.forEach(resolve);
  return variables;
}

export function computeStyle(declarations, parent, initial) {
  let { inherited, variables } = parent;
  const own = {};
  declarations.forEach((_, property) => {
    if (variables === parent.variables && isVariable(property)) {
      variables = variablesOf(declarations, variables);
    }
  });

  declarations.forEach(({ value: text, paint, keyword, hasVariable }, property) => {
    if (isVariable(property)) return;
    let value = hasVariable ? substitute(text, variables) : text;
    if (paint) value = resolvePaint(paint, variables);

    if (UNINHERITED.has(property) || GEOMETRY.has(property)) {
      if (keyword) value = keyword === 'inherit' ? parent.own[property] : undefined;
      own[property] = value;
      return;
    }
    if (keyword === 'initial') value = initial.inherited[property];
    else if (keyword || !value || (property === 'color' && value.name === 'currentcolor')) return;
    else if (property === 'font-size') {
      const around = parent.inherited[property];
      value = toLength(FONT_SIZES.get(value) ?? value, around, around) ?? around;
    }
    if (inherited === parent.inherited) inherited = { ...inherited };
    inherited[property] = value;
  });
  return { inherited, own, variables };
}
