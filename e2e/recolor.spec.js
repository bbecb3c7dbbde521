import { readFileSync } from 'node:fs';
import UPNG from 'upng-js';
import {
  THREE_FILLS_SVG,
  createRect,
  createSvg,
  createSvgWithColors
} from '../__tests__/support/svgFiles.js';
import { countPixels, differsBy, renderImage } from '../scripts/pixels.js';
import { button, expect, expectAccessible, openPalette, shown, test } from './support/app.js';
import { shareFile } from './support/files.js';
import { grantPro, lapsePro } from './support/pro.js';
import { getArtworkPreview, getRadio, importArtwork, pickArtwork } from './support/recolor.js';

const PALETTE = ['#E9C46A', '#264653', '#2A9D8F'];
const AUTO_MAPPED_FILLS = ['#264653', '#2A9D8F', '#E9C46A'];

function expectPreviewFills(page, expectedFills) {
  const shapes = getArtworkPreview(page).locator('rect');
  const readFills = () =>
    shapes.evaluateAll((rects) => rects.map((rect) => rect.getAttribute('fill')));
  return expect.poll(readFills).toEqual(expectedFills);
}

function decodePng(bytes) {
  const image = UPNG.decode(bytes);
  return { width: image.width, height: image.height, pixels: Buffer.from(UPNG.toRGBA8(image)[0]) };
}

test.beforeEach(async ({ page }) => {
  await openPalette(page, PALETTE);
  await grantPro(page);
  await button(page, 'Recolor').click();
});

test('check 10: an SVG with 3 fills is auto-mapped, previewed and shared as SVG and PNG', async ({
  page
}) => {
  await importArtwork(page, THREE_FILLS_SVG, 'Our logo: v2?.SVG');
  await button(page, 'Auto-map').click();
  await expectPreviewFills(page, AUTO_MAPPED_FILLS);
  await button(page, 'Export').click();

  const svgFile = await shareFile(page, button(page, 'Share SVG'));
  const svgPixels = await renderImage(page, svgFile.bytes, { width: 4, height: 1 });
  const expectedRgba = ['264653ff', '2a9d8fff', 'e9c46aff', '00000000'];
  expect(svgFile.fileName).toBe('Our-logo-v2-Harbor.svg');
  expect(svgPixels.toString('hex')).toBe(expectedRgba.join(''));

  await expect(page.getByText('2048 × 512 px')).toBeVisible();
  const pngFile = await shareFile(page, button(page, 'Share PNG'));
  const { width, height, pixels } = decodePng(pngFile.bytes);
  const centerOffsets = [256, 768, 1280, 1792].map((x) => 4 * (256 * width + x));
  expect(pngFile.fileName).toBe('Our-logo-v2-Harbor.png');
  expect([width, height]).toEqual([2048, 512]);
  expect(centerOffsets.map((offset) => pixels.toString('hex', offset, offset + 4))).toEqual(
    expectedRgba
  );
});

test("the PNG matches Chromium's rendering of the exported SVG", async ({ page }) => {
  await importArtwork(page, readFileSync('__tests__/fixtures/artwork/features.svg'));
  await button(page, 'Export').click();
  const svgFile = await shareFile(page, button(page, 'Share SVG'));
  const { pixels, ...size } = decodePng((await shareFile(page, button(page, 'Share PNG'))).bytes);
  const mismatchCount = countPixels(
    differsBy(24),
    pixels,
    await renderImage(page, svgFile.bytes, size)
  );
  expect(mismatchCount / (size.width * size.height)).toBeLessThan(0.002);
});

test('a reassigned color and a kept color are restored after a restart', async ({ page }) => {
  await importArtwork(page, THREE_FILLS_SVG);
  await getRadio(page, 'Color 1, #E9C46A').click();
  await getRadio(page, '#CC3333 becomes #2A9D8F').click();
  await getRadio(page, 'Keep the original color').click();
  await expectPreviewFills(page, ['#E9C46A', '#CC3333', '#E9C46A']);

  await openPalette(page, PALETTE);
  await button(page, 'Recolor').click();
  await button(page, /^logo\.svg, 3 colors/).click();
  await expectPreviewFills(page, ['#E9C46A', '#CC3333', '#E9C46A']);
});

test('an auto-map can be undone', async ({ page }) => {
  await importArtwork(page, THREE_FILLS_SVG);
  await getRadio(page, 'Keep the original color').click();
  await button(page, 'Auto-map').click();
  await expectPreviewFills(page, AUTO_MAPPED_FILLS);
  await button(page, 'Undo').click();
  await expectPreviewFills(page, ['#111111', '#2A9D8F', '#E9C46A']);
});

test('the preview can show the original colors', async ({ page }) => {
  await importArtwork(page, THREE_FILLS_SVG);
  await page.getByRole('checkbox', { name: 'Original' }).click();
  await expectPreviewFills(page, ['#111111', '#CC3333', '#EEEEEE']);
});

test('a rejected file shows the reason', async ({ page }) => {
  await pickArtwork(page, THREE_FILLS_SVG.slice(0, -20));
  await expect(shown(page, 'This file could not be read.')).toBeVisible();
  await pickArtwork(page, createSvgWithColors(65));
  await expect(shown(page, 'This file has more than 64 colors.')).toBeVisible();
});

test('a linked image produces a warning and no request', async ({ page }) => {
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await importArtwork(
    page,
    createSvg(`${createRect()}<image width="9" height="9" href="linked.png"/>`)
  );
  await button(page, 'Not fully supported: Linked files').click();
  await expect(page.getByText('Smalt never downloads them.')).toBeVisible();
  expect(requestUrls.join()).not.toContain('linked.png');
});

test('export is locked after Pro lapses', async ({ page }) => {
  await importArtwork(page, THREE_FILLS_SVG);
  await lapsePro(page);
  await button(page, 'Export, needs Pro').click();
  await expect(button(page, /^Restore/)).toBeVisible();
});

test('every Recolor screen and sheet is accessible', async ({ page }) => {
  await expect(shown(page, 'Your artwork, in this palette')).toBeVisible();
  await expectAccessible(page);
  await importArtwork(page, createSvg('<text y="50">Logo</text>'));
  await expectAccessible(page);
  for (const controlName of [/^Not fully supported/, 'Export']) {
    await button(page, controlName).click();
    await expectAccessible(page);
    await button(page, 'Close').click();
  }
  await button(page, 'Back').click();
  await expect(button(page, 'Remove logo.svg')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Remove logo.svg').click();
  await expectAccessible(page);
});
