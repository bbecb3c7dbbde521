// Path data for the shapes that scenes are made of. Strings join into one path, and one path
// is one native view, so shapes of the same color are drawn together. Angles are in degrees,
// clockwise from twelve o'clock, and closed shapes run clockwise so that overlaps stay filled.

export const DEGREE = Math.PI / 180;

const short = (value) => Math.round(value * 100) / 100;
const point = ([x, y]) => `${short(x)} ${short(y)}`;

export const range = (count) => Array.from({ length: count }, (_, index) => index);

export const sumOf = (values) => values.reduce((sum, value) => sum + value, 0);

export const times = (count, draw) => range(count).map(draw).join('');

export const grid = (columns, rows, draw) =>
  times(columns * rows, (index) => draw(index % columns, Math.floor(index / columns)));

export const polar = (x, y, radius, angle) => [
  x + radius * Math.sin(angle * DEGREE),
  y - radius * Math.cos(angle * DEGREE)
];

export const line = (points) => `M${points.map(point).join('L')}`;

export const polygon = (points) => `${line(points)}Z`;

/** `radius` is one number, or four from the top left corner round. */
export function rect(x, y, width, height, radius = 0) {
  const [a, b, c, d] = Array.isArray(radius) ? radius : [radius, radius, radius, radius];
  const corner = (r, dx, dy) => (r ? `a${r} ${r} 0 0 1 ${dx * r} ${dy * r}` : '');
  return (
    `M${point([x + a, y])}H${short(x + width - b)}${corner(b, 1, 1)}` +
    `V${short(y + height - c)}${corner(c, -1, 1)}H${short(x + d)}${corner(d, -1, -1)}` +
    `V${short(y + a)}${corner(a, 1, -1)}Z`
  );
}

export const arch = (x, y, width, height) =>
  rect(x, y, width, height, [width / 2, width / 2, 0, 0]);

export function oval(x, y, rx, ry) {
  const half = (side) => `a${point([rx, ry])} 0 0 1 ${side * 2 * short(rx)} 0`;
  return `M${point([x - rx, y])}${half(1)}${half(-1)}Z`;
}

export const circle = (x, y, radius) => oval(x, y, radius, radius);

const arcTo = (x, y, radius, from, to) =>
  `A${point([radius, radius])} 0 ${Math.abs(to - from) > 180 ? 1 : 0} ${to > from ? 1 : 0} ` +
  point(polar(x, y, radius, to));

export const arc = (x, y, radius, from, to) =>
  `M${point(polar(x, y, radius, from))}${arcTo(x, y, radius, from, to)}`;

export const sector = (x, y, inner, outer, from, to) =>
  `${arc(x, y, outer, from, to)}L${point(polar(x, y, inner, to))}${arcTo(x, y, inner, to, from)}Z`;

/** A smooth line through the points (Catmull–Rom). */
export function curve(points) {
  const at = (index) => points[Math.min(points.length - 1, Math.max(0, index))];
  const handle = (index, side) =>
    point([0, 1].map((n) => at(index)[n] + (side * (at(index + 1)[n] - at(index - 1)[n])) / 6));
  const segment = (index) =>
    `C${handle(index, 1)} ${handle(index + 1, -1)} ${point(at(index + 1))}`;
  return `M${point(points[0])}${times(points.length - 1, segment)}`;
}

/** The area between two smooth lines. */
export const band = (top, bottom) => `${curve(top)}L${curve([...bottom].reverse()).slice(1)}Z`;

/** Evenly spaced points for a list of heights. */
export const spread = (left, width, heights) =>
  heights.map((y, index) => [left + (index * width) / (heights.length - 1), y]);

export function leaf(x, y, length, angle, fullness = 32) {
  const reach = length / 2 / Math.cos(fullness * DEGREE);
  const side = (turn) => point(polar(x, y, reach, angle + turn));
  const [root, tip] = [point([x, y]), point(polar(x, y, length, angle))];
  return `M${root}Q${side(-fullness)} ${tip}Q${side(fullness)} ${root}Z`;
}

export const star = (x, y, inner, outer, points) =>
  polygon(range(points * 2).map((n) => polar(x, y, n % 2 ? inner : outer, (n * 180) / points)));

export const spokes = (x, y, inner, outer, count) =>
  times(count, (n) => line([inner, outer].map((radius) => polar(x, y, radius, (n * 360) / count))));

/** A disc with a scalloped edge. */
export function rosette(x, y, radius, lobes) {
  const lobe = radius * Math.sin(Math.PI / lobes) * 1.04;
  const edge = times(lobes, (n) => circle(...polar(x, y, radius - lobe, (n * 360) / lobes), lobe));
  return circle(x, y, radius - lobe) + edge;
}

/** An open wavy line of `count` half waves. */
export const wave = (x, y, step, height, count) =>
  `M${x} ${y}${times(count, (n) => `q${step / 2} ${n % 2 ? height : -height} ${step} 0`)}`;

/** The side of a cylinder seen from a little above; its top is centered on x, y. */
export const drum = (x, y, radius, height, depth) =>
  `M${x - radius} ${y}a${radius} ${short(depth)} 0 0 0 ${radius * 2} 0v${height}` +
  `a${radius} ${short(depth)} 0 0 1 ${-radius * 2} 0Z`;
