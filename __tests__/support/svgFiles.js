/** A 1 × 1 red PNG. */
export const PNG_DATA_URL =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8DwHwAFBQIAX8jx0gAAAABJRU5ErkJggg==';

export const encodeUtf8 = (text) => Uint8Array.from(Buffer.from(text));

export const createSvg = (content, rootAttributes = 'viewBox="0 0 100 100"') =>
  `<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink" ${rootAttributes}>${content}</svg>`;

export const createRect = (attributes = '') => `<rect width="10" height="10" ${attributes}/>`;

export const createSvgWithColors = (colorCount) =>
  createSvg(
    Array.from({ length: colorCount }, (_, index) => createRect(`fill="rgb(${index},0,0)"`)).join(
      ''
    )
  );

/** Three 100 × 100 squares, from dark to light, and a transparent fourth. */
export const THREE_FILLS_SVG = createSvg(
  ['#111111', '#CC3333', '#EEEEEE']
    .map((fill, index) => `<rect x="${index * 100}" width="100" height="100" fill="${fill}"/>`)
    .join(''),
  'viewBox="0 0 400 100"'
);
