import { button, expect, test } from './support/app.js';
import {
  choosePhoto,
  dragDot,
  expectBandHexes,
  expectSimilarColor,
  getBands,
  getDots,
  getPagePoint,
  getPhoto,
  openExtract,
  readHexes,
  readScreenHexesUnderDots,
  startDotDrag
} from './support/extract.js';
import { addExifOrientation, createImageFile } from './support/photoFiles.js';

// The quadrants of the test image, in descending order of area.
const TOP_LEFT = '#E63946';
const TOP_RIGHT = '#2A9D8F';
const BOTTOM_LEFT = '#F4B400';
const BOTTOM_RIGHT = '#23409A';
const QUADRANT_HEXES = [TOP_LEFT, TOP_RIGHT, BOTTOM_LEFT, BOTTOM_RIGHT];
const QUADRANT_SHAPES = `
  <rect width="55%" height="60%" fill="${TOP_LEFT}"/>
  <rect x="55%" width="45%" height="60%" fill="${TOP_RIGHT}"/>
  <rect y="60%" width="55%" height="40%" fill="${BOTTOM_LEFT}"/>
  <rect x="55%" y="60%" width="45%" height="40%" fill="${BOTTOM_RIGHT}"/>`;

const BOTTOM_RIGHT_POINT = { x: 0.9, y: 0.8 };

const createQuadrantFile = (page, options) =>
  createImageFile(page, { width: 800, height: 600, shapes: QUADRANT_SHAPES, ...options });

const chooseQuadrants = async (page, options) =>
  choosePhoto(page, await createQuadrantFile(page, options));

test.beforeEach(({ page }) => openExtract(page));

for (const [name, size] of [
  ['tall', { width: 400, height: 1200 }],
  ['wide', { width: 1600, height: 400 }]
]) {
  test(`on a letterboxed ${name} photo, each swatch is the pixel under its dot`, async ({
    page
  }) => {
    await chooseQuadrants(page, size);
    await expectBandHexes(page, QUADRANT_HEXES);
    await expect.poll(() => readScreenHexesUnderDots(page)).toEqual(QUADRANT_HEXES);

    // Both points are near the corner that all quadrants share, so a small offset would fail.
    await dragDot(page, 3, { x: 0.53, y: 0.57 });
    await expect(getBands(page).last()).toContainText(TOP_LEFT);
    await dragDot(page, 3, { x: 0.58, y: 0.64 });
    await expect(getBands(page).last()).toContainText(BOTTOM_RIGHT);
    expect(await readScreenHexesUnderDots(page)).toEqual(QUADRANT_HEXES);
  });
}

test('on an EXIF-rotated photo, each swatch is the pixel under its dot', async ({ page }) => {
  for (const [orientation, expectedTopLeftHex] of [
    [2, TOP_RIGHT],
    [3, BOTTOM_RIGHT],
    [6, BOTTOM_LEFT],
    [8, TOP_RIGHT]
  ]) {
    await test.step(`orientation ${orientation}`, async () => {
      const file = await createQuadrantFile(page, { format: 'jpeg' });
      await choosePhoto(page, addExifOrientation(file, orientation));
      await expect(getDots(page)).toHaveCount(4);
      await dragDot(page, 3, { x: 0.1, y: 0.1 });

      const hexes = await readHexes(getBands(page));
      expectSimilarColor(hexes[3], expectedTopLeftHex);
      const screenHexes = await readScreenHexesUnderDots(page);
      hexes.forEach((hex, index) => expectSimilarColor(hex, screenHexes[index]));
    });
  }
});

test('during a drag, a loupe shows the color clear of the finger', async ({ page }) => {
  await chooseQuadrants(page);
  const loupe = page.getByTestId('loupe');
  for (const [point, expectedHex] of [
    [{ x: 0.03, y: 0.9 }, BOTTOM_LEFT],
    [{ x: 0.97, y: 0.03 }, TOP_RIGHT]
  ]) {
    await startDotDrag(page, 3, point);
    await expect(loupe).toHaveText(expectedHex);
    await expect(loupe).toBeInViewport({ ratio: 0.99 });
    const finger = await getPagePoint(getPhoto(page), point);
    const center = await getPagePoint(loupe);
    expect(Math.hypot(center.x - finger.x, center.y - finger.y)).toBeGreaterThan(75);
    await page.mouse.up();
    await expect(loupe).toBeHidden();
  }
});

test('a touch drag moves the dot and does not scroll the screen', async ({ page, context }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await chooseQuadrants(page);
  const photoBox = await getPhoto(page).boundingBox();
  const { x, y: startY } = await getPagePoint(getDots(page).last());

  const session = await context.newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await sendTouch('touchStart', [{ x, y: startY }]);
  for (let y = startY; y > photoBox.y + 20; y -= 20) await sendTouch('touchMove', [{ x, y }]);
  await sendTouch('touchEnd', []);

  await expect(getBands(page).last()).toContainText(TOP_RIGHT);
  expect(await getPhoto(page).boundingBox()).toEqual(photoBox);
});

test('a dot that is dropped on transparency returns to its last visible pixel', async ({
  page
}) => {
  await chooseQuadrants(page, { shapes: `<rect width="50%" height="100%" fill="${TOP_LEFT}"/>` });
  await dragDot(page, 0, { x: 0.9, y: 0.5 });
  await expectBandHexes(page, [TOP_LEFT]);
  const photoCenter = await getPagePoint(getPhoto(page));
  await expect.poll(async () => (await getPagePoint(getDots(page))).x).toBeLessThan(photoCenter.x);
});

test('a tap on the photo moves the selected dot', async ({ page }) => {
  await chooseQuadrants(page);
  await getBands(page).first().click();
  await expect(page.getByText('Tap the photo to move dot 1 there.')).toBeVisible();
  const { x, y } = await getPagePoint(getPhoto(page), BOTTOM_RIGHT_POINT);
  await page.touchscreen.tap(x, y);
  await expect(getBands(page).first()).toContainText(BOTTOM_RIGHT);
});

test('a picked color survives a change of count', async ({ page }) => {
  await chooseQuadrants(page);
  await dragDot(page, 0, BOTTOM_RIGHT_POINT);
  await button(page, 'Fewer: Colors').click({ clickCount: 3 });
  await expectBandHexes(page, [BOTTOM_RIGHT, expect.any(String)]);
});

test('Reset dots restores the extracted colors', async ({ page }) => {
  await chooseQuadrants(page);
  await dragDot(page, 0, BOTTOM_RIGHT_POINT);
  await button(page, 'Reset dots').click();
  await expectBandHexes(page, QUADRANT_HEXES);
});
