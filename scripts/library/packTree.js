import { distanceFrom } from '../../libs/search/colorTree.js';
import { LEAF_SIZE, RADIUS_STEPS } from '../../libs/search/format.js';
import { packNumbers } from './packColumns.js';

const CENTERING_STEPS = 12;
const SHIFTS = [16, 8, 0];

function farthest(points, rgb) {
  const distanceTo = distanceFrom(rgb);
  let far = { rgb, distance: 0 };
  for (const point of points) {
    const distance = distanceTo(point.rgb);
    if (distance > far.distance) far = { rgb: point.rgb, distance };
  }
  return far;
}

/** A small ball around the points: the center takes ever shorter steps toward the farthest one. */
function ballAround(points) {
  let channels = SHIFTS.map(
    (shift) => points.reduce((sum, { rgb }) => sum + ((rgb >> shift) & 255), 0) / points.length
  );
  let best = { radius: Infinity };
  for (let step = 0; step < CENTERING_STEPS; step++) {
    const center = channels.reduce((rgb, channel) => (rgb << 8) | Math.round(channel), 0);
    const edge = farthest(points, center);
    if (edge.distance < best.radius) best = { center, radius: edge.distance, edge: edge.rgb };
    channels = channels.map(
      (channel, at) => channel + (((edge.rgb >> SHIFTS[at]) & 255) - channel) / (step + 8)
    );
  }
  return best;
}

/** The columns of the ball tree that libs/search/colorTree.js walks. `colorLists` is by entry. */
export function packTree(colorLists) {
  const balls = [];

  function arrange(ball, points) {
    balls[ball] = ballAround(points);
    if (points.length <= LEAF_SIZE) return points;
    const { edge } = balls[ball];
    const [toOneEnd, toOtherEnd] = [edge, farthest(points, edge).rgb].map(distanceFrom);
    const lined = points
      .map((point) => ({ ...point, place: toOneEnd(point.rgb) ** 2 - toOtherEnd(point.rgb) ** 2 }))
      .sort((a, b) => a.place - b.place);
    const half = lined.length >> 1;
    return arrange(2 * ball, lined.slice(0, half)).concat(arrange(2 * ball + 1, lined.slice(half)));
  }

  const points = arrange(
    1,
    colorLists.flatMap((colors, entry) => colors.map((rgb) => ({ rgb, entry })))
  );
  return {
    pointColors: packNumbers(points.map(({ rgb }) => rgb)),
    pointEntries: packNumbers(points.map(({ entry }) => entry)),
    ballCenters: packNumbers(Array.from(balls, (ball) => ball?.center ?? 0)),
    ballRadii: packNumbers(
      Array.from(balls, (ball) => Math.ceil((ball?.radius ?? 0) * RADIUS_STEPS))
    )
  };
}
