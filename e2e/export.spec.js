import { INDEPENDENT_READERS } from '../__tests__/support/independentReaders.js';
import { rgbToHex } from '../libs/color/index.js';
import { decodePng } from '../libs/extract/decodePng.js';
import {
  button,
  expect,
  expectAccessible,
  openApp,
  openPalette,
  shown,
  test
} from './support/app.js';
import { readClipboard } from './support/clipboard.js';
import { swatchHexes } from './support/editor.js';
import { shareFile } from './support/files.js';

const HEXES = ['#264653', '#2A9D8F', '#E9C46A', '#FAF3E0', '#EE0000', '#003366'];
const TITLE = 'R&D <x> Crème 青';

const getFormatRow = (page, title) => page.getByRole('button', { name: new RegExp(`^${title}`) });
const expectSwatches = (page, hexes) => expect.poll(() => swatchHexes(page)).toEqual(hexes);

async function openExportSheet(page) {
  await openPalette(page, HEXES, TITLE);
  await button(page, 'Export').click();
}

/** Returns the distinct colors in the center column of `image`, from top to bottom. */
function listCenterColumnColors({ data, width, height }) {
  const hexes = new Set();
  for (let y = 0; y < height; y++) {
    const [r, g, b] = data.subarray((y * width + width / 2) * 4);
    hexes.add(rgbToHex({ r, g, b }));
  }
  return [...hexes];
}

test('a free user shares files offline that independent readers open', async ({
  page,
  context
}) => {
  await openExportSheet(page);
  await context.setOffline(true);

  async function expectReadable(control, format, expectedFileName) {
    const { fileName, bytes } = await shareFile(page, control);
    const { colors } = await INDEPENDENT_READERS[format](bytes);
    expect(fileName).toBe(expectedFileName);
    // Tailwind lists the scales after the colors, and Terrazzo sorts tokens by name.
    const hexes = colors.slice(0, HEXES.length).map(({ hex }) => hex);
    expect(new Set(hexes)).toEqual(new Set(HEXES));
  }

  await expectReadable(getFormatRow(page, 'Illustrator'), 'ase', 'R-D-x-Crème-青.ase');
  await expectReadable(getFormatRow(page, 'Procreate'), 'swatches', 'R-D-x-Crème-青.swatches');
  for (const [title, format, fileName] of [
    ['GIMP', 'gpl', 'R-D-x-Crème-青.gpl'],
    ['Tailwind', 'tailwind', 'R-D-x-Crème-青.tailwind.css'],
    ['Design tokens', 'tokens', 'R-D-x-Crème-青.tokens.json'],
    ['Android', 'android', 'colors.xml']
  ]) {
    await getFormatRow(page, title).click();
    await expectReadable(button(page, 'Share file'), format, fileName);
    await button(page.getByRole('dialog'), 'Back').click();
  }
});

test('Chromium parses the shared CSS as one variable for each color', async ({ page }) => {
  await openExportSheet(page);
  await getFormatRow(page, 'CSS variables').click();
  const { bytes } = await shareFile(page, button(page, 'Share file'));
  const values = await page.evaluate(async (css) => {
    const [{ style }] = (await new CSSStyleSheet().replace(css)).cssRules;
    return Array.from(style, (name) => style.getPropertyValue(name));
  }, bytes.toString());
  expect(values).toEqual(HEXES);
});

test('Copy puts the previewed text on the clipboard', async ({ page }) => {
  await openExportSheet(page);
  await getFormatRow(page, 'HEX list').click();
  await expect(page.getByRole('group', { name: 'Preview' })).toHaveText(HEXES.join(''));
  await button(page, 'Copy').click();
  await expect.poll(() => readClipboard(page)).toBe(`${HEXES.join('\n')}\n`);
});

test('a preview opens at its top after the list was scrolled', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openExportSheet(page);
  await getFormatRow(page, 'Tailwind').click();
  await expect(shown(page, '@theme {')).toBeInViewport();
});

test('the palette card is a PNG of the stated size with the exact colors', async ({ page }) => {
  await openExportSheet(page);
  await getFormatRow(page, 'Palette card').click();
  const { bytes } = await shareFile(page, button(page, 'Share image'));
  const image = decodePng(new Uint8Array(bytes));
  await expect(shown(page, `A PNG of ${image.width} × ${image.height} pixels.`)).toBeVisible();
  expect(listCenterColumnColors(image).filter((hex) => HEXES.includes(hex))).toEqual(HEXES);
});

test('the palette card lists only the pairs that pass AA', async ({ page }) => {
  await openPalette(page, ['#777777', '#FFFFFF', '#000000']);
  await button(page, 'Export').click();
  await getFormatRow(page, 'Palette card').click();
  await expect(page.getByText(/:1 · A/)).toHaveText(['21.00:1 · AAA', '4.69:1 · AA']);
});

test('the export sheet and its previews are accessible', async ({ page }) => {
  await openExportSheet(page);
  await expectAccessible(page);
  for (const title of ['Palette card', 'Tailwind']) {
    await getFormatRow(page, title).click();
    await expectAccessible(page);
    await button(page.getByRole('dialog'), 'Back').click();
  }
});

test.describe('a smalt:// link', () => {
  test('opens as an unsaved palette with its title', async ({ page }) => {
    await openExportSheet(page);
    await getFormatRow(page, 'Smalt link').click();
    const { bytes } = await shareFile(page, button(page, 'Share link'));

    await openApp(page, bytes.toString().replace('smalt://', '/'));
    await expectSwatches(page, HEXES);
    await expect(shown(page, TITLE)).toBeVisible();
    await expect(shown(page, 'Not saved yet')).toBeVisible();
  });

  test('opens when its title has an incomplete percent escape', async ({ page }) => {
    await openApp(page, '/palette?colors=264653-2A9D8F&title=Caf%C3');
    await expectSwatches(page, ['#264653', '#2A9D8F']);
  });

  for (const [defect, path, message] of [
    ['a truncated color', '/palette?colors=264653-2A9', '“2A9” in the link is not a color.'],
    ['a truncated path', '/palet', 'The link has no colors in it.']
  ]) {
    test(`with ${defect} gets an accessible message and a link to Explore`, async ({ page }) => {
      await openApp(page, path);
      await expect(page.getByText(message)).toBeVisible();
      await expectAccessible(page);
      await button(page, 'Explore palettes').click();
      await expect(page.getByRole('tab', { name: 'Explore', selected: true })).toBeVisible();
    });
  }
});
