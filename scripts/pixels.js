/**
 * An image's RGBA bytes as Chromium draws it, or null if it does not open. It is loaded as an
 * `<img>`, which runs no scripts and fetches nothing.
 */
export async function renderImage(page, file, size = { width: 1, height: 1 }, type = 'svg+xml') {
  const source = `data:image/${type};base64,${Buffer.from(file).toString('base64')}`;
  const pixels = await page.evaluate(
    async ({ source, width, height }) => {
      const image = Object.assign(new globalThis.Image(width, height), { src: source });
      if (await image.decode().catch(() => true)) return null;
      const context = new globalThis.OffscreenCanvas(width, height).getContext('2d');
      context.drawImage(image, 0, 0, width, height);
      const reader = new globalThis.FileReader();
      reader.readAsDataURL(new Blob([context.getImageData(0, 0, width, height).data]));
      await new Promise((resolve) => (reader.onload = resolve));
      return reader.result.split(',')[1];
    },
    { source, ...size }
  );
  return pixels && Buffer.from(pixels, 'base64');
}

/** How many pixels pass `test`, which gets each image's [r, g, b, a] at one place. */
export function countPixels(test, first, second = first) {
  const pixel = (data, at) => [data[at], data[at + 1], data[at + 2], data[at + 3]];
  let count = 0;
  for (let at = 0; at < first.length; at += 4)
    if (test(pixel(first, at), pixel(second, at))) count++;
  return count;
}

/** A test for two pixels that differ by more than `steps` in alpha or in a premultiplied channel. */
export const differsBy = (steps) => (p, q) =>
  Math.abs(p[3] - q[3]) > steps ||
  [0, 1, 2].some((channel) => Math.abs(p[channel] * p[3] - q[channel] * q[3]) > steps * 255);
