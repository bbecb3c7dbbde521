// A matrix is SVG's six numbers [a, b, c, d, e, f]; undefined is no transform. react-native-svg's
// own reader rejects what minifiers write, such as "translate(1-2)", and CSS units.
import { splitNumbers, toDegrees, toLength } from '../css/lengths.js';

const radians = (angle) => (toDegrees(angle) * Math.PI) / 180;

export const translation = (x, y) => (x === 0 && y === 0 ? undefined : [1, 0, 0, 1, x, y]);
export const scaling = (x, y = x) => [x, 0, 0, y, 0, 0];
export const rotation = (angle) => {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return [cos, sin, -sin, cos, 0, 0];
};

function multiply(m, n) {
  if (!m || !n) return m ?? n;
  return [
    m[0] * n[0] + m[2] * n[1],
    m[1] * n[0] + m[3] * n[1],
    m[0] * n[2] + m[2] * n[3],
    m[1] * n[2] + m[3] * n[3],
    m[0] * n[4] + m[2] * n[5] + m[4],
    m[1] * n[4] + m[3] * n[5] + m[5]
  ];
}

export const compose = (...matrices) => matrices.reduce(multiply, undefined);

/** The matrix that maps the unit square to a box. */
export const getBoxMatrix = ({ x, y, width, height }) => [width, 0, 0, height, x, y];

export const getMeanScale = ([a, b, c, d]) => Math.sqrt(Math.abs(a * d - b * c));

export function invertMatrix([a, b, c, d, e, f]) {
  const determinant = a * d - b * c;
  return [d, -b, -c, a, c * f - d * e, b * e - a * f].map((value) => value / determinant);
}

const about = (x, y, matrix) => compose(translation(x, y), matrix, translation(-x, -y));

const OPERATIONS = new Map(
  Object.entries({
    matrix: (...numbers) => (numbers.length === 6 ? numbers.map(Number) : scaling(NaN)),
    translate: (x, y = '0') => translation(toLength(x), toLength(y)),
    translatex: (x) => translation(toLength(x), 0),
    translatey: (y) => translation(0, toLength(y)),
    scale: (x, y = x) => scaling(Number(x), Number(y)),
    scalex: (x) => scaling(Number(x), 1),
    scaley: (y) => scaling(1, Number(y)),
    rotate: (angle, x = 0, y = 0) => about(Number(x), Number(y), rotation(radians(angle))),
    skewx: (angle) => [1, 0, Math.tan(radians(angle)), 1, 0, 0],
    skewy: (angle) => [1, Math.tan(radians(angle)), 0, 1, 0, 0]
  })
);

/** An invalid list is no transform, as in a browser. */
export function parseTransform(text = '') {
  let matrix;
  for (const step of text.split(')').slice(0, -1)) {
    const [name, numbers] = step.split('(');
    const operation = OPERATIONS.get(name.replace(',', '').trim().toLowerCase());
    if (!operation) return undefined;
    matrix = multiply(matrix, operation(...splitNumbers(numbers).slice(0, 7)));
  }
  return matrix?.every(Number.isFinite) ? matrix : undefined;
}

const EDGES = { left: '0%', top: '0%', center: '50%', right: '100%', bottom: '100%' };

function originOf(text, box) {
  const [first, second = 'center'] = text.split(/\s+/);
  const isSwapped = /top|bottom/.test(first) || /left|right/.test(second);
  const [x, y] = (isSwapped ? [second, first] : [first, second]).map((word) =>
    word.replace(/^(?:left|top|center|right|bottom)$/, (edge) => EDGES[edge])
  );
  return [toLength(x, box.width) ?? 0, toLength(y, box.height) ?? 0];
}

export function transformOf(reader, { style: { own }, scope }) {
  const matrix = own.transform && parseTransform(own.transform);
  if (!matrix) return undefined;
  if (own['transform-box']?.match(/fill|stroke/)) reader.warnings.add('relativeLayout');
  const origin = own['transform-origin'];
  return origin ? about(...originOf(origin, scope.viewport), matrix) : matrix;
}
