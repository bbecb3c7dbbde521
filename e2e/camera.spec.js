import { hexToRgb } from '../libs/color/index.js';
import { chromiumOptions } from '../scripts/chromium.js';
import { button, expect, expectAccessible, shown, test } from './support/app.js';
import { getBands, getPhoto, openExtract, readHexes } from './support/extract.js';
import { bringToFront } from './support/pro.js';

const launchOptions = chromiumOptions();
launchOptions.args.push('--use-fake-device-for-media-stream');
test.use({ launchOptions });

test.beforeEach(({ page }) => openExtract(page));

test('a photo from the camera gives its colors', async ({ page, context }) => {
  await context.grantPermissions(['camera']);
  await button(page, 'Use camera').click();
  await page.waitForFunction(
    () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA
  );
  await expectAccessible(page);
  await button(page, 'Take photo').click();

  await expect(getPhoto(page)).toBeVisible();
  // Chromium's fake camera shows a green test pattern.
  const [dominantHex] = await readHexes(getBands(page));
  const { r, g, b } = hexToRgb(dominantHex);
  expect(g - Math.max(r, b)).toBeGreaterThan(100);
});

test('a denied camera permission is explained, with Open Settings', async ({ page }) => {
  await button(page, 'Use camera').click();
  await expect(shown(page, 'Camera access is off')).toBeVisible();
  await expectAccessible(page);
  // The browser's stand-in for Linking.openSettings logs this message.
  const settingsMessage = page.waitForEvent('console', (message) =>
    message.text().includes('system settings')
  );
  await button(page, 'Open Settings').click();
  await settingsMessage;
});

test('the camera starts after the permission is granted in Settings', async ({ page, context }) => {
  await button(page, 'Use camera').click();
  await expect(shown(page, 'Camera access is off')).toBeVisible();
  await context.grantPermissions(['camera']);
  await bringToFront(page);
  await expect(button(page, 'Take photo')).toBeEnabled();
});
