import { CodedError } from '../errors.js';
import { colorAt } from './colorAt.js';
import { separateFlatColors } from './flatColors.js';
import { histogramTones } from './histogram.js';
import { clusterTones } from './kMeans.js';
import { packPixels } from './pixels.js';
import { placeDot } from './placeDot.js';
import { samplePixels } from './sample.js';

/**
 * Up to `count` colors of an RGBA image, largest share first. Each is the real pixel at its
 * `samplePoint`, and the same image always gives the same result.
 */
export function extractPalette(source, count) {
  if (!Number.isInteger(count) || count < 1) {
    throw new CodedError('badCount', 'The number of colors must be a whole number from 1 up.');
  }
  const image = packPixels(source);
  const sample = samplePixels(image);
  if (sample.spots.length === 0) return [];

  const flat = separateFlatColors(image, sample);
  const clusters = clusterTones(flat.tones.concat(histogramTones(image, flat.rest)), count);
  clusters.sort((first, second) => second.weight - first.weight);

  const { width, height } = image;
  const total = clusters.reduce((sum, cluster) => sum + cluster.weight, 0);
  const taken = [];
  return clusters.map((cluster) => {
    const at = placeDot(image, cluster, taken);
    taken.push(at);
    const point = { x: ((at % width) + 0.5) / width, y: (Math.floor(at / width) + 0.5) / height };
    return { ...colorAt(source, point), share: cluster.weight / total };
  });
}
