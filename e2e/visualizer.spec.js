import { formatHex, wcagContrast } from 'culori';
import UPNG from 'upng-js';
import { button, expect, expectAccessible, openTab, shown, test } from './support/app.js';
import { shareFile } from './support/files.js';
import { grantPro } from './support/pro.js';
import {
  CATEGORY_NAMES,
  getPreview,
  getRoleButton,
  getThumbnails,
  openVisualizer,
  sampleTextColors
} from './support/visualizer.js';

const HARBOR = ['#E63946', '#F1FAEE', '#A8DADC', '#457B9D', '#1D3557'];
const LONG_TITLE = 'The Quiet Harbor Botanical Society of Northern Lights & Sons';
const PALETTES = {
  pastel: '#CDB4DB #FFC8DD #FFAFCC #BDE0FE #A2D2FF',
  dark: '#0D1B2A #1B263B #415A77 #3A0F2E #14532D',
  'two-color': '#1D3FBB #FFD23F',
  'eight-color': '#001219 #005F73 #0A9396 #94D2BD #E9D8A6 #EE9B00 #CA6702 #AE2012'
};

const getShapesFilledWith = (scope, hex) => scope.locator(`path[fill="${hex}"]`);

async function openExportSheet(page) {
  await grantPro(page);
  await button(page, 'Export image').click();
  await expect(button(page, 'Share PNG')).toBeVisible();
}

async function sharePng(page) {
  const { bytes } = await shareFile(page, button(page, 'Share PNG'));
  const image = UPNG.decode(bytes);
  const rgba = new Uint8Array(UPNG.toRGBA8(image)[0]);
  const getPixel = (x, y) => {
    const offset = (y * image.width + x) * 4;
    return formatHex(`rgb(${rgba.subarray(offset, offset + 3).join(' ')})`).toUpperCase();
  };
  return { width: image.width, height: image.height, getPixel };
}

test('a free user gets one scene a category, and three locked thumbnails in their colors', async ({
  page
}) => {
  await openVisualizer(page, HARBOR);
  const lockedThumbnails = page.getByRole('radio', { name: /needs Pro$/ });
  for (const categoryName of CATEGORY_NAMES) {
    await openTab(page, categoryName);
    await expect(getThumbnails(page).first()).toBeChecked();
    await expect(
      lockedThumbnails.filter({ has: getShapesFilledWith(page, '#E63946') })
    ).toHaveCount(3);
  }
});

test('tapping a role recolors the preview and the thumbnails', async ({ page }) => {
  await openVisualizer(page, HARBOR);
  await getRoleButton(page, 'Background').click();
  await expect(button(page, 'Background, #A8DADC')).toBeVisible();
  for (const artwork of [getPreview(page), ...(await getThumbnails(page).all())]) {
    await expect(artwork.locator('path').first()).toHaveAttribute('fill', '#A8DADC');
  }
});

test('an illegible text color shows a warning', async ({ page }) => {
  await openVisualizer(page, HARBOR);
  await getRoleButton(page, 'Text').click();
  await expect(page.getByText(/hard to read on the background and the surface/)).toBeVisible();
});

for (const [paletteName, hexes] of Object.entries(PALETTES)) {
  test(`text contrasts with the shape under it in every scene: ${paletteName}`, async ({
    page
  }) => {
    await openVisualizer(page, hexes.split(' '), LONG_TITLE);
    await grantPro(page);
    for (const categoryName of CATEGORY_NAMES) {
      await openTab(page, categoryName);
      for (const thumbnail of await getThumbnails(page).all()) {
        await thumbnail.check();
        const samples = await sampleTextColors(page);
        expect(samples.length).toBeGreaterThan(10);
        const failures = samples.filter(({ color, ground }) => wcagContrast(color, ground) < 3);
        expect.soft(failures, await thumbnail.innerText()).toEqual([]);
      }
    }
  });
}

test('the screen and its export sheet are accessible', async ({ page }) => {
  await openVisualizer(page, HARBOR);
  await expectAccessible(page);
  await openExportSheet(page);
  await expectAccessible(page);
});

test.describe('the exported dashboard', () => {
  const SIDEBAR_POINT = [170, 1500];
  const CORNER_POINT = [2159, 2159];

  test.use({ deviceScaleFactor: 3 });
  test.beforeEach(async ({ page }) => {
    await openVisualizer(page, HARBOR);
    await openTab(page, 'Chart');
  });

  test('is a PNG of the stated size, in the exact palette colors', async ({ page }) => {
    await openExportSheet(page);
    await expect(shown(page, '2160 × 2160 px')).toBeVisible();
    const { width, height, getPixel } = await sharePng(page);
    expect([width, height]).toEqual([2160, 2160]);
    expect(getPixel(...SIDEBAR_POINT)).toBe('#E63946');
    expect(getPixel(...CORNER_POINT)).toBe('#F1FAEE');
  });

  test('uses the selected color-vision view', async ({ page }) => {
    await page.getByRole('radio', { name: 'No color' }).click();
    await openExportSheet(page);
    const { getPixel } = await sharePng(page);
    expect(getPixel(...SIDEBAR_POINT)).toBe('#7C7C7C');
  });
});

test('a cycled role is unchanged when the Visualizer is reopened', async ({ page }) => {
  await openVisualizer(page, HARBOR);
  await getRoleButton(page, 'Primary').click();
  await button(page, 'Back').click();
  await button(page, 'Visualizer').click();
  await expect(getRoleButton(page, 'Primary')).toHaveAccessibleName('Primary, #F1FAEE');
});
