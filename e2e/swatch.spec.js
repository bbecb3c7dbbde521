import { button, expect, expectAccessible, openPalette, test } from './support/app.js';
import { readClipboard } from './support/clipboard.js';
import { expectSlots } from './support/editor.js';

/** Returns the `[r, g, b]` that Chromium paints for `cssColor`. */
const paintColor = (page, cssColor) =>
  page.evaluate((fillStyle) => {
    const context = new OffscreenCanvas(1, 1).getContext('2d');
    context.fillStyle = fillStyle;
    context.fillRect(0, 0, 1, 1);
    return [...context.getImageData(0, 0, 1, 1).data.slice(0, 3)];
  }, cssColor);

test.beforeEach(async ({ page }) => {
  await openPalette(page, ['#EE0000', '#FAF3E0']);
  await page.getByRole('button', { name: /^#EE0000/ }).click();
});

test('each copied CSS value paints the same color in Chromium', async ({ page }) => {
  for (const [notation, prefix] of [
    ['HEX', '#'],
    ['RGB', 'rgb('],
    ['HSL', 'hsl('],
    ['OKLCH', 'oklch('],
    ['Lab', 'lab(']
  ]) {
    await page.getByRole('button', { name: `Copy ${notation},` }).click();
    await expect.poll(() => readClipboard(page)).toContain(prefix);
    expect(await paintColor(page, await readClipboard(page))).toEqual([0xee, 0, 0]);
  }
});

test('tapping a step of the scale copies its HEX value', async ({ page }) => {
  const step = page.getByRole('button', { name: /^Copy step 950/ });
  const [expectedHex] = (await step.innerText()).match(/#\w{6}/);
  await step.click();
  await expect.poll(() => readClipboard(page)).toBe(expectedHex);
});

test('a harmony starts a palette', async ({ page }) => {
  await button(page, 'Triadic: start a palette').click();
  await expectSlots(page, ['#EE0000', '#00EE00', '#0000EE']);
});

test('the color screen is accessible', async ({ page }) => {
  await expect(page.getByRole('heading', { name: 'Tints and shades' })).toBeVisible();
  await expectAccessible(page);
});
