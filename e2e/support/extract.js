import { colorDistance } from '../../libs/color/index.js';
import { colorAt, decodePng } from '../../libs/extract/index.js';
import { button, expect, openApp, openTab } from './app.js';

/** In ΔE2000. JPEG compression shifts a flat color by a level or two. */
const JPEG_TOLERANCE = 1;

export const getDots = (page) => page.getByRole('img', { name: /^Dot \d/ });

export const getBands = (page) => page.getByRole('button', { name: /^Color \d, / });

export const getPhoto = (page) => page.getByRole('img', { name: 'Your photo' });

/** The HEX in the label of each element that `locator` matches. */
export const readHexes = (locator) =>
  locator.evaluateAll((elements) => elements.map(({ ariaLabel }) => ariaLabel.match(/#\w{6}/)[0]));

export const expectBandHexes = (page, hexes) =>
  expect.poll(() => readHexes(getBands(page))).toEqual(hexes);

export function expectSimilarColor(actual, expected) {
  expect(colorDistance(actual, expected), `${actual} vs ${expected}`).toBeLessThan(JPEG_TOLERANCE);
}

export async function openExtract(page) {
  await openApp(page);
  await openTab(page, 'Extract');
}

export async function choosePhoto(page, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await button(page, 'Choose photo').click();
  await (await fileChooser).setFiles(file);
  await expect(button(page, 'Choose photo')).not.toHaveAttribute('aria-busy', 'true');
}

/** The page coordinates of `point` (0–1 on each axis) in the element's box. */
export async function getPagePoint(locator, point = { x: 0.5, y: 0.5 }) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + point.x * width, y: y + point.y * height };
}

/** Drags the dot at `index` to `point` on the photo, and leaves the pointer down. */
export async function startDotDrag(page, index, point) {
  await getDots(page).nth(index).hover();
  const { x, y } = await getPagePoint(getPhoto(page), point);
  await page.mouse.down();
  await page.mouse.move(x, y, { steps: 8 });
}

export async function dragDot(page, index, point) {
  await startDotDrag(page, index, point);
  await page.mouse.up();
  await expect(page.getByTestId('loupe')).toBeHidden();
}

/** The color on screen under each dot's center, from a screenshot with the dots hidden. */
export async function readScreenHexesUnderDots(page) {
  const png = await page.screenshot({ style: '[aria-label^="Dot "] { opacity: 0 }' });
  const screenshot = decodePng(png);
  const centers = await Promise.all((await getDots(page).all()).map((dot) => getPagePoint(dot)));
  return centers.map(
    ({ x, y }) => colorAt(screenshot, { x: x / screenshot.width, y: y / screenshot.height }).hex
  );
}
