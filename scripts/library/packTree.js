import { createDistanceFunction } from '../../libs/search/colorTree.js';
import { LEAF_SIZE, RADIUS_SCALE } from '../../libs/search/format.js';
import { packDigits, packNumbers } from './packColumns.js';

const CENTERING_STEPS = 8;
const MAX_CENTERING_POINTS = 100;
const CHANNEL_SHIFTS = [16, 8, 0];

function findFarthest(points, rgb) {
  const getDistance = createDistanceFunction(rgb);
  let farthest = { rgb, distance: 0 };
  for (const point of points) {
    const distance = getDistance(point.rgb);
    if (distance > farthest.distance) farthest = { rgb: point.rgb, distance };
  }
  return farthest;
}

/** Approximates the minimum bounding ball's center by moving the mean toward the farthest point. */
function findCenter(points) {
  const stride = Math.ceil(points.length / MAX_CENTERING_POINTS);
  const samples = points.filter((_, index) => index % stride === 0);
  let channels = CHANNEL_SHIFTS.map(
    (shift) => samples.reduce((sum, { rgb }) => sum + ((rgb >> shift) & 255), 0) / samples.length
  );
  let best = { radius: Infinity };
  for (let step = 0; step < CENTERING_STEPS; step++) {
    const center = channels.reduce((rgb, channel) => (rgb << 8) | Math.round(channel), 0);
    const { rgb, distance } = findFarthest(samples, center);
    if (distance < best.radius) best = { center, radius: distance };
    channels = channels.map(
      (channel, index) => channel + (((rgb >> CHANNEL_SHIFTS[index]) & 255) - channel) / (step + 8)
    );
  }
  return best.center;
}

/** Sorts `points` along the axis from the color `pole` to the point farthest from it. */
function sortAlongAxis(points, pole) {
  const getPoleDistance = createDistanceFunction(pole);
  const getOppositeDistance = createDistanceFunction(findFarthest(points, pole).rgb);
  return points
    .map(({ rgb, entry }) => {
      const projection = getPoleDistance(rgb) ** 2 - getOppositeDistance(rgb) ** 2;
      return { rgb, entry, projection };
    })
    .sort((a, b) => a.projection - b.projection);
}

/** The ball tree that libs/search/colorTree.js reads. `colorLists` has each entry's RGB values. */
export function packTree(colorLists) {
  const balls = [];

  /** Records the node's ball and returns its points in leaf order. */
  function buildNode(node, points) {
    const center = findCenter(points);
    const farthest = findFarthest(points, center);
    balls[node] = { center, radius: farthest.distance };
    if (points.length <= LEAF_SIZE) return points;
    const sorted = sortAlongAxis(points, farthest.rgb);
    const middle = sorted.length >> 1;
    const left = buildNode(2 * node, sorted.slice(0, middle));
    return left.concat(buildNode(2 * node + 1, sorted.slice(middle)));
  }

  const unordered = colorLists.flatMap((colors, entry) => colors.map((rgb) => ({ rgb, entry })));
  const points = buildNode(1, unordered);
  return {
    pointColors: packNumbers(points.map(({ rgb }) => rgb)),
    pointEntries: packDigits(points.map(({ entry }) => entry)),
    nodeCenters: packNumbers(Array.from(balls, (ball) => ball?.center ?? 0)),
    nodeRadii: packNumbers(
      Array.from(balls, (ball) => Math.ceil((ball?.radius ?? 0) * RADIUS_SCALE))
    )
  };
}
