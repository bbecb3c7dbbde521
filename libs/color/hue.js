export const wrapHue = (degrees) => ((degrees % 360) + 360) % 360;

/** The shorter way round between two hues, from 0 to 180 degrees. */
export function hueGap(first, second) {
  const gap = wrapHue(first - second);
  return gap > 180 ? 360 - gap : gap;
}
