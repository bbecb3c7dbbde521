import { colorAt } from './colorAt.js';

/** The length of one step, as a fraction of the image's long edge. */
const STEP_FRACTION = 0.04;

const isInsideImage = ({ x, y }) => x >= 0 && x <= 1 && y >= 0 && y <= 1;

/**
 * Returns the color one step from `start` along the unit vector `direction`, as `colorAt` does.
 * Transparent pixels are skipped; the result is null if they continue to the border.
 */
export function findNextColor(image, start, direction) {
  const { width, height } = image;
  const movePoint = ({ x, y }, pixelCount) => ({
    x: x + (direction.x * pixelCount) / width,
    y: y + (direction.y * pixelCount) / height
  });
  let point = movePoint(start, Math.ceil(Math.max(width, height) * STEP_FRACTION));
  while (isInsideImage(point) && !colorAt(image, point)) point = movePoint(point, 1);
  return colorAt(image, point);
}
