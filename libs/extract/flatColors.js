// Logos and screenshots are areas of one exact color, with soft edges between them. Clustering
// their pixels would spend spare slots on the edges, so the areas are found first and each edge
// pixel is counted toward the color that it is a blend of.
import { makeTone } from './histogram.js';
import { blueOf, channelGap, greenOf, isVisible, pixelsAround, redOf } from './pixels.js';
import { ARTIFACT_GAP, explainEdges } from './softEdges.js';

/** A color is flat where it holds for this many pixels each way. Steps in an edge are narrower. */
const FLAT_REACH = 2;

// Shares of the visible image.
const MIN_FLAT_SHARE = 0.2;
const MAX_TEXTURE_SHARE = 0.01;
const MAX_ARTIFACT_SHARE = 0.02;
const MIN_DETAIL_SHARE = 0.003;

function isFlatAt(image, at) {
  const pixel = image.pixels[at];
  return (
    pixel === image.pixels[at + 1] &&
    pixelsAround(image, at, FLAT_REACH).every((other) => other === pixel)
  );
}

function looksFlat(image, spots) {
  const step = Math.ceil(spots.length / 64);
  let hits = 0;
  for (let index = 0; index < spots.length; index += step) {
    if (isFlatAt(image, spots[index])) hits += step;
  }
  return hits >= spots.length * MIN_FLAT_SHARE;
}

/** Every flat color, largest first. It reads runs of all pixels, so that no small mark is missed. */
function findAreas(image, sample) {
  const { pixels } = image;
  const colors = new Map();
  for (let start = 0, end = 1, last = pixels.length; start < last; start = end++) {
    const pixel = pixels[start];
    while (pixels[end] === pixel) end++;
    if (end - start === 1 || !isVisible(pixel)) continue;
    if (!colors.has(pixel)) colors.set(pixel, { pixel, weight: 0, spots: [] });
    const color = colors.get(pixel);
    color.weight += (end - start) / sample.weight;
    for (let at = start + FLAT_REACH; color.spots.length === 0 && at < end - FLAT_REACH; at += 3) {
      if (isFlatAt(image, at)) color.spots.push(at);
    }
  }
  const areas = [...colors.values()]
    .filter((color) => color.spots.length > 0)
    .sort((first, second) => second.weight - first.weight);
  const isArtifact = (area, rank) =>
    area.weight < sample.spots.length * MAX_ARTIFACT_SHARE &&
    areas.findIndex((other) => channelGap(area.pixel, other.pixel) <= ARTIFACT_GAP) < rank;
  return areas.filter((area, rank) => !isArtifact(area, rank));
}

const toTone = ({ pixel, weight, spots }) =>
  makeTone(redOf(pixel), greenOf(pixel), blueOf(pixel), Math.round(weight) || 1, spots, true);

/** Splits a sample into exact flat tones, and the `rest` of its spots, which are photographic. */
export function separateFlatColors(image, sample) {
  const { pixels } = image;
  const { spots } = sample;
  const areas = looksFlat(image, spots) ? findAreas(image, sample) : [];
  if (areas.length === 0) return { tones: [], rest: spots };

  const areaOf = new Map(areas.map((area) => [area.pixel, area]));
  const rest = [];
  for (const at of spots) {
    const area = areaOf.get(pixels[at]);
    (area?.spots ?? rest).push(at);
    // Runs have counted every pixel of an area but those that stand alone in their row.
    if (area && pixels[at - 1] !== area.pixel && pixels[at + 1] !== area.pixel) area.weight += 1;
  }

  const inks = explainEdges(image, rest, areaOf, spots.length * MAX_TEXTURE_SHARE);
  if (!inks) return { tones: areas.map(toTone), rest };
  const details = inks.filter((ink) => ink.weight >= spots.length * MIN_DETAIL_SHARE);
  return { tones: [...areas, ...details].map(toTone), rest: [] };
}
