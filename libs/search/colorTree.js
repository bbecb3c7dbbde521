import FlatQueue from 'flatqueue';
import { deltaE2000, writeLab } from '../color/lab.js';
import { numberColumn } from './columns.js';
import { LEAF_SIZE, RADIUS_STEPS } from './format.js';

/** A function that gives ΔE2000 from one color, as 0xRRGGBB, to another. */
export function distanceFrom(origin) {
  const lab = [0.5, 0.5, 0.5];
  const convert = (rgb) => writeLab(rgb >> 16, (rgb >> 8) & 255, rgb & 255, lab, 0);
  convert(origin);
  const [l, a, b] = lab;
  return (rgb) => {
    convert(rgb);
    return deltaE2000(l, a, b, lab[0], lab[1], lab[2]);
  };
}

/**
 * A ball tree over every color of every entry. Ball 1 holds all the points, and balls 2n and
 * 2n + 1 hold the two halves of ball n.
 */
export function openColorTree(data) {
  const colors = numberColumn(data.pointColors);
  const owners = numberColumn(data.pointEntries);
  const centers = numberColumn(data.ballCenters);
  const radii = numberColumn(data.ballRadii);

  /** Ranks the entries that `allowed` lets through by their nearest color to `hex`. */
  return function byDistance(hex, allowed) {
    const distanceTo = distanceFrom(parseInt(hex.slice(1), 16));
    // Holds entries by their distance, and balls (as negative ids) by the least that theirs can be.
    const queue = new FlatQueue();
    const balls = [];
    const ranked = new Set();

    function offerBall(ball, from, to, first) {
      while (first < to && allowed[owners.at(first)] === 0) first++;
      if (first >= to) return;
      const nearest = distanceTo(centers.at(ball)) - radii.at(ball) / RADIUS_STEPS;
      queue.push(-balls.push({ ball, from, to, first }), nearest);
    }

    function openBall({ ball, from, to, first }) {
      if (to - from > LEAF_SIZE) {
        const middle = (from + to) >> 1;
        offerBall(2 * ball, from, middle, first);
        offerBall(2 * ball + 1, middle, to, Math.max(first, middle));
        return;
      }
      for (let point = first; point < to; point++) {
        const index = owners.at(point);
        if (allowed[index] !== 0) queue.push(index, distanceTo(colors.at(point)) + index * 1e-12);
      }
    }

    offerBall(1, 0, owners.length, 0);
    return (count) => {
      const taken = [];
      while (taken.length < count && queue.length > 0) {
        const id = queue.pop();
        if (id < 0) openBall(balls[-id - 1]);
        else if (!ranked.has(id)) {
          ranked.add(id);
          taken.push(id);
        }
      }
      return taken;
    };
  };
}
