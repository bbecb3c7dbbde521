import FlatQueue from 'flatqueue';
import { deltaE2000, writeLab } from '../color/lab.js';
import { countBits, hasBit, listBits } from './bitset.js';
import { openNumberColumn } from './columns.js';
import { DIGIT_OFFSET, LEAF_SIZE, RADIUS_SCALE } from './format.js';

// Up to this many entries, measuring each is faster than locating them in the tree.
const MAX_SCANNED_ENTRIES = 200;
// Orders equal distances by entry index, which puts a color before the palettes that contain it.
const TIE_BREAK = 1e-12;

/** Returns a function that gives ΔE2000 from `origin`. Both colors are 0xRRGGBB integers. */
export function createDistanceFunction(origin) {
  const lab = new Float64Array(3);
  const convertToLab = (rgb) => writeLab(rgb >> 16, (rgb >> 8) & 255, rgb & 255, lab, 0);
  convertToLab(origin);
  const [l, a, b] = lab;
  return (rgb) => {
    convertToLab(rgb);
    return deltaE2000(l, a, b, lab[0], lab[1], lab[2]);
  };
}

/** The first point in [from, to) whose entry is in the bitset `allowed`, or `to`. */
function findAllowedPoint(pointEntries, allowed, from, to) {
  const digitOffset = DIGIT_OFFSET;
  for (let point = from; point < to; point++) {
    // hasBit is inlined: without a JIT the call costs more than the loop body.
    const index = pointEntries.charCodeAt(point) - digitOffset;
    if (allowed[index >> 5] & (1 << index)) return point;
  }
  return to;
}

/**
 * A ball tree with one point for each color of each entry. Node 1 holds all points, and nodes 2n and
 * 2n + 1 hold the halves of node n.
 *
 * Returns `rankByDistance(hex, allowed)`, which yields the allowed entries by their nearest color.
 */
export function openColorTree(data, entries) {
  const pointColors = openNumberColumn(data.pointColors);
  const centers = openNumberColumn(data.nodeCenters);
  const radii = openNumberColumn(data.nodeRadii);
  const { pointEntries } = data;

  return function* rankByDistance(hex, allowed) {
    const getDistance = createDistanceFunction(parseInt(hex.slice(1), 16));
    // Holds entry indexes by distance, and node objects by a lower bound on their points' distances.
    const queue = new FlatQueue();
    const enqueueEntry = (index, rgb) => queue.push(index, getDistance(rgb) + index * TIE_BREAK);

    function enqueueNode(node, from, to, searchFrom) {
      const firstAllowed = findAllowedPoint(pointEntries, allowed, searchFrom, to);
      if (firstAllowed === to) return;
      const lowerBound = getDistance(centers.at(node)) - radii.at(node) / RADIUS_SCALE;
      queue.push({ node, from, to, firstAllowed }, lowerBound);
    }

    function expandNode({ node, from, to, firstAllowed }) {
      if (to - from > LEAF_SIZE) {
        const middle = (from + to) >> 1;
        enqueueNode(2 * node, from, middle, firstAllowed);
        enqueueNode(2 * node + 1, middle, to, Math.max(firstAllowed, middle));
        return;
      }
      for (let point = firstAllowed; point < to; point++) {
        const index = pointEntries.charCodeAt(point) - DIGIT_OFFSET;
        if (hasBit(allowed, index)) enqueueEntry(index, pointColors.at(point));
      }
    }

    if (countBits(allowed) > MAX_SCANNED_ENTRIES) {
      enqueueNode(1, 0, pointEntries.length, 0);
    } else {
      for (const index of listBits(allowed)) {
        for (const rgb of entries.getRgbValues(index)) enqueueEntry(index, rgb);
      }
    }

    const yielded = new Set();
    while (queue.length > 0) {
      const item = queue.pop();
      if (typeof item === 'object') {
        expandNode(item);
      } else if (!yielded.has(item)) {
        yielded.add(item);
        yield item;
      }
    }
  };
}
