import { memoize } from '../../memoize.js';
import { segmentsOf } from './pathData.js';

/** The smallest `{ x, y, width, height }` that contains `points`; undefined if there are none. */
function enclosePoints(points) {
  if (points.length === 0) return undefined;
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [x, y] of points) {
    left = Math.min(left, x);
    right = Math.max(right, x);
    top = Math.min(top, y);
    bottom = Math.max(bottom, y);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

function listCorners({ x, y, width, height }, [a, b, c, d, e, f] = [1, 0, 0, 1, 0, 0]) {
  return [x, x + width].flatMap((cornerX) =>
    [y, y + height].map((cornerY) => [a * cornerX + c * cornerY + e, b * cornerX + d * cornerY + f])
  );
}

export const transformBox = (box, matrix) => enclosePoints(listCorners(box, matrix));

export const hasArea = (box) => box?.width > 0 && box.height > 0;

/** The point at parameter `t` of a Bézier curve, by De Casteljau's algorithm. */
function evaluateCurve(points, t) {
  if (points.length === 1) return points[0];
  const interpolatePoint = ([x, y], index) => [
    points[index][0] * (1 - t) + x * t,
    points[index][1] * (1 - t) + y * t
  ];
  return evaluateCurve(points.slice(1).map(interpolatePoint), t);
}

/** The parameters in (0, 1) at which one coordinate of a quadratic or cubic curve is extreme. */
function findExtrema([p0, p1, p2, p3]) {
  const a = p3 === undefined ? 0 : p3 - 3 * p2 + 3 * p1 - p0;
  const b = (p3 === undefined ? 1 : 2) * (p2 - 2 * p1 + p0);
  const c = p1 - p0;
  const root = Math.sqrt(b * b - 4 * a * c);
  const parameters = Math.abs(a) < 1e-9 ? [-c / b] : [(root - b) / (2 * a), (-root - b) / (2 * a)];
  return parameters.filter((t) => t > 0 && t < 1);
}

/** The end points and extreme points of a line, a curve or a chain of cubic curves. */
function listExtremePoints(points) {
  if (points.length <= 2) return points;
  if (points.length > 4) return [points.slice(0, 4), points.slice(3)].flatMap(listExtremePoints);
  const parameters = [0, 1].flatMap((axis) => findExtrema(points.map((point) => point[axis])));
  return [points[0], points[points.length - 1], ...parameters.map((t) => evaluateCurve(points, t))];
}

const measurePath = (pathData) =>
  enclosePoints(segmentsOf(pathData).flatMap(({ points }) => listExtremePoints(points)));

function measureBasicShape({ tag, props: { x, y, width, height, cx, cy, rx, ry } }) {
  if (tag === 'ellipse') return { x: cx - rx, y: cy - ry, width: 2 * rx, height: 2 * ry };
  return tag === 'rect' || tag === 'image' ? { x, y, width, height } : undefined;
}

const inflateBox = ({ x, y, width, height }, amount) => ({
  x: x - amount / 2,
  y: y - amount / 2,
  width: width + amount,
  height: height + amount
});

/**
 * Returns a cached `getBounds(node)`: the node's bounding box before its own transform (SVG 2,
 * 8.10), or undefined if it has none. Text is not measured, since that requires font metrics.
 */
export function createBoundsReader({ includesStroke }) {
  const getPathBounds = memoize(measurePath);
  const getBounds = memoize((node) => {
    if (node.tag === 'g') {
      const measurable = node.children.filter((child) => getBounds(child));
      return enclosePoints(
        measurable.flatMap((child) => listCorners(getBounds(child), child.props.transform))
      );
    }
    const box = node.tag === 'path' ? getPathBounds(node.props.d) : measureBasicShape(node);
    return box && includesStroke ? inflateBox(box, node.props.strokeWidth ?? 0) : box;
  });
  return getBounds;
}
