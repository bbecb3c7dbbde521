import { getSquaredDistance, getSwatch, minBy } from '../swatch.js';

const getDistance = (first, second) => Math.sqrt(getSquaredDistance(first.point, second.point));

const getPathLength = (path) =>
  path.slice(1).reduce((total, swatch, index) => total + getDistance(path[index], swatch), 0);

function buildGreedyPath(start, swatches) {
  const path = [start];
  while (path.length < swatches.length) {
    const unvisited = swatches.filter((swatch) => !path.includes(swatch));
    path.push(minBy(unvisited, (swatch) => getDistance(path.at(-1), swatch)));
  }
  return path;
}

/** Orders `hexes` along their shortest nearest-neighbor path, from its darker or lighter end. */
export function orderColors(hexes, isDarkFirst) {
  const swatches = hexes.map((hex) => getSwatch(hex));
  const path = minBy(
    swatches.map((start) => buildGreedyPath(start, swatches)),
    getPathLength
  );
  const startsDark = path[0].l < path.at(-1).l;
  return (startsDark === isDarkFirst ? path : path.reverse()).map(({ hex }) => hex);
}
