const SAMPLE_EDGE = 200;

/** The largest size of the same shape that fits in `box`. */
export function fitInside({ width, height }, box) {
  const scale = Math.min(box.width / width, box.height / height);
  return { width: width * scale, height: height * scale };
}

/** The pixel size to read a photo at. A smaller one is left alone: enlarging it invents blends. */
export function sampleSizeFor({ width, height }) {
  const edge = Math.min(SAMPLE_EDGE, Math.max(width, height));
  const size = fitInside({ width, height }, { width: edge, height: edge });
  return { width: Math.round(size.width) || 1, height: Math.round(size.height) || 1 };
}
