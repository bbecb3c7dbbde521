/**
 * The RGBA bytes of an image file as Chromium renders it at `size`, or null if it fails to decode.
 * It is loaded as an `<img>`, which runs no scripts and fetches nothing.
 */
export async function renderImage(page, file, size, mimeType = 'image/svg+xml') {
  const dataUrl = `data:${mimeType};base64,${Buffer.from(file).toString('base64')}`;
  const base64Pixels = await page.evaluate(
    async ({ dataUrl, width, height }) => {
      const image = Object.assign(new Image(width, height), { src: dataUrl });
      if (await image.decode().catch(() => true)) return null;
      const context = new OffscreenCanvas(width, height).getContext('2d');
      context.drawImage(image, 0, 0, width, height);
      const reader = new FileReader();
      reader.readAsDataURL(new Blob([context.getImageData(0, 0, width, height).data]));
      await new Promise((resolve) => (reader.onload = resolve));
      return reader.result.split(',')[1];
    },
    { dataUrl, ...size }
  );
  return base64Pixels && Buffer.from(base64Pixels, 'base64');
}

const getPixel = (data, offset) => [
  data[offset],
  data[offset + 1],
  data[offset + 2],
  data[offset + 3]
];

/** The number of positions at which `predicate(firstPixel, secondPixel)` is true. */
export function countPixels(predicate, firstImage, secondImage = firstImage) {
  let count = 0;
  for (let offset = 0; offset < firstImage.length; offset += 4) {
    if (predicate(getPixel(firstImage, offset), getPixel(secondImage, offset))) count++;
  }
  return count;
}

/** A predicate: two pixels differ by more than `tolerance` in alpha or a premultiplied channel. */
export const differsBy = (tolerance) => (first, second) =>
  Math.abs(first[3] - second[3]) > tolerance ||
  [0, 1, 2].some(
    (channel) => Math.abs(first[channel] * first[3] - second[channel] * second[3]) > tolerance * 255
  );
