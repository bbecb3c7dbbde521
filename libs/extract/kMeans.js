import { recenter, tally } from './cluster.js';
import { squaredDistance } from './pixels.js';
import { chooseSeeds } from './seeds.js';

const ITERATIONS = 10;

/** Hands each of a cluster's tones to the nearest center, and counts those that left. */
function reassign(home, clusters) {
  // A tone that is less than halfway to another center cannot be nearer to it.
  const others = clusters.filter((other) => other !== home);
  const halfways = others.map((other) => squaredDistance(home, other) >> 2);
  const safe = Math.min(...halfways);
  const { l, a, b, tones } = home;
  const before = tones.length;
  for (let index = before - 1; index >= 0; index--) {
    const tone = tones[index];
    const dl = tone.l - l;
    const da = tone.a - a;
    const db = tone.b - b;
    const fromHome = dl * dl + da * da + db * db;
    if (fromHome <= safe) continue;

    let nearest = home;
    let least = fromHome;
    for (let other = 0; other < others.length; other++) {
      if (fromHome <= halfways[other]) continue;
      const distance = squaredDistance(tone, others[other]);
      if (distance >= least) continue;
      least = distance;
      nearest = others[other];
    }
    // A cluster keeps its last tone, so that no slot is left empty.
    if (nearest === home || tones.length === 1) continue;
    tones.splice(index, 1);
    tally(home, tone, -tone.weight);
    nearest.tones.push(tone);
    tally(nearest, tone, tone.weight);
  }
  return before - tones.length;
}

/** Weighted k-means in Lab. Gives fewer than `count` clusters when there are fewer colors. */
export function clusterTones(tones, count) {
  const clusters = chooseSeeds(tones, count);
  for (let iteration = 0; iteration < ITERATIONS; iteration++) {
    const moved = clusters.reduce((sum, home) => sum + reassign(home, clusters), 0);
    // Once nothing moves, the remaining iterations would change nothing.
    if (moved === 0) break;
    clusters.forEach(recenter);
  }
  return clusters;
}
