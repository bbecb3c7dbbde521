import { segmentsOf } from './pathData.js';
import { compose } from './transform.js';

const corners = (x, y, width, height) => [
  [x, y],
  [x + width, y],
  [x, y + height],
  [x + width, y + height]
];

function outlineOf({ tag, props }) {
  const { d, x, y, width, height, cx, cy, rx, ry } = props;
  if (tag === 'path') return segmentsOf(d).flatMap((segment) => segment.points);
  if (tag === 'ellipse') return corners(cx - rx, cy - ry, 2 * rx, 2 * ry);
  return width ? corners(x, y, width, height) : [];
}

/** A box around all shapes, for a file that states no size. Undefined if there are none. */
export function boundsOf(nodes) {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  function include(node, outer) {
    const matrix = compose(outer, node.props.transform);
    const [a, b, c, d, e, f] = matrix;
    const margin = ((node.props.strokeWidth ?? 0) * Math.hypot(a, b)) / 2;
    for (const [x, y] of outlineOf(node)) {
      left = Math.min(left, a * x + c * y + e - margin);
      right = Math.max(right, a * x + c * y + e + margin);
      top = Math.min(top, b * x + d * y + f - margin);
      bottom = Math.max(bottom, b * x + d * y + f + margin);
    }
    if (node.tag === 'g') for (const child of node.children) include(child, matrix);
  }
  for (const node of nodes) include(node, [1, 0, 0, 1, 0, 0]);
  const box = { x: left, y: top, width: right - left, height: bottom - top };
  return box.width > 0 && box.height > 0 ? box : undefined;
}
