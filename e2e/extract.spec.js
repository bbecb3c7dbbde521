import { button, expect, expectAccessible, openApp, openTab, shown, test } from './support/app.js';
import { expectSlots, saveDraft, swatchHexes } from './support/editor.js';
import {
  choosePhoto,
  dragDot,
  expectBandHexes,
  expectSimilarColor,
  getBands,
  getDots,
  openExtract,
  readHexes
} from './support/extract.js';
import { createImageFile } from './support/photoFiles.js';
import { grantPro, lapsePro } from './support/pro.js';

const PHOTO_PATH = '__tests__/fixtures/photos/coffee.png';

const LOGO_HEXES = ['#000000', '#E63946', '#F4B400'];
const LOGO_SHAPES = `
  <rect x="620" y="170" width="480" height="620" rx="60" fill="#000000" transform="rotate(4)"/>
  <circle cx="400" cy="480" r="270" fill="#E63946"/>
  <circle cx="640" cy="480" r="140" fill="#F4B400"/>`;

const createBackground = (hex) => `<rect width="100%" height="100%" fill="${hex}"/>`;

async function chooseImage(page, options) {
  await choosePhoto(page, await createImageFile(page, { width: 1230, height: 970, ...options }));
}

test.beforeEach(({ page }) => openExtract(page));

test('check 1: offline, a photo gives 5 swatches with dots and no network call', async ({
  page,
  context
}) => {
  // A phone has the app's assets on disk, but a browser must finish downloading them first.
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));

  await choosePhoto(page, PHOTO_PATH);

  await expect(getBands(page)).toHaveCount(5);
  expect(await readHexes(getDots(page))).toEqual(await readHexes(getBands(page)));
  expect(requestUrls.filter((url) => !/^(blob|data):/.test(url))).toEqual([]);
});

test('a palette from a photo, with a dragged dot, survives a restart', async ({ page }) => {
  await choosePhoto(page, PHOTO_PATH);
  await dragDot(page, 4, { x: 0.5, y: 0.3 });
  const hexes = await readHexes(getBands(page));
  await button(page, 'Use palette').click();
  await expectSlots(page, hexes);
  await saveDraft(page, 'Espresso');
  await expect(button(page, 'Edit')).toBeVisible();

  await openApp(page);
  await openTab(page, 'Collections');
  await page.getByRole('button', { name: /^Espresso/ }).click();
  await expect.poll(() => swatchHexes(page)).toEqual(hexes);
});

test('the screen is accessible with and without a photo', async ({ page }) => {
  await expectAccessible(page);
  await choosePhoto(page, PHOTO_PATH);
  await expectAccessible(page);
});

test('a sixth color opens the Paywall for a free user', async ({ page }) => {
  await choosePhoto(page, PHOTO_PATH);
  await button(page, 'More: Colors, needs Pro').click();
  await button(page, 'Close').click();
  await expect(getBands(page)).toHaveCount(5);
});

test('Pro extracts up to 8 colors, and 5 after it lapses', async ({ page }) => {
  await grantPro(page);
  await choosePhoto(page, PHOTO_PATH);
  for (const count of [6, 7, 8]) {
    await button(page, 'More: Colors').click();
    await expect(getDots(page)).toHaveCount(count);
  }
  await expect(button(page, 'More: Colors')).toBeDisabled();
  await lapsePro(page);
  await expect(getDots(page)).toHaveCount(5);
});

test('flat artwork keeps its colors through the resize', async ({ page }) => {
  await test.step('a logo on white', async () => {
    await chooseImage(page, { shapes: createBackground('#FFFFFF') + LOGO_SHAPES });
    await expectBandHexes(page, ['#FFFFFF', ...LOGO_HEXES]);
    await expect(shown(page, 'This image has only 4 distinct colors.')).toBeVisible();
  });
  await test.step('a logo on transparency', async () => {
    await chooseImage(page, { shapes: LOGO_SHAPES });
    await expectBandHexes(page, LOGO_HEXES);
  });
  await test.step('a logo saved as JPEG', async () => {
    await chooseImage(page, { shapes: createBackground('#FFFFFF') + LOGO_SHAPES, format: 'jpeg' });
    await expect(getBands(page)).toHaveCount(4);
    const hexes = await readHexes(getBands(page));
    ['#FFFFFF', ...LOGO_HEXES].forEach((hex, index) => expectSimilarColor(hexes[index], hex));
  });
  await test.step('two close colors', async () => {
    const circle = '<circle cx="600" cy="480" r="300" fill="#2242A2"/>';
    await chooseImage(page, { shapes: createBackground('#2040A0') + circle });
    await expectBandHexes(page, ['#2040A0', '#2242A2']);
  });
  await test.step('a small mark on transparency', async () => {
    await chooseImage(page, { shapes: '<circle cx="900" cy="200" r="9" fill="#2A9D8F"/>' });
    await expectBandHexes(page, ['#2A9D8F']);
  });
});

test('a one-pixel image gives one color, and the Editor adds a companion', async ({ page }) => {
  await chooseImage(page, { width: 1, height: 1, shapes: createBackground('#23409A') });
  await expectBandHexes(page, ['#23409A']);
  await expect(page.getByText('This image has only one color.')).toBeVisible();
  await button(page, 'Use palette').click();
  await expectSlots(page, ['#23409A', expect.not.stringMatching('#23409A')]);
});

test('a transparent image shows a message and no colors', async ({ page }) => {
  await chooseImage(page, { shapes: '' });
  await expect(shown(page, 'No colors in this image')).toBeVisible();
  await expect(getBands(page)).toHaveCount(0);
});

test('an unreadable file shows a message, and the next pick works', async ({ page }) => {
  await choosePhoto(page, { name: 'a.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') });
  await expect(shown(page, 'This file could not be read.')).toBeVisible();
  await choosePhoto(page, PHOTO_PATH);
  await expect(getBands(page)).toHaveCount(5);
  await expect(shown(page, 'This file could not be read.')).toBeHidden();
});
