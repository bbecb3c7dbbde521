import {
  button,
  expect,
  expectAccessible,
  openApp,
  openPalette,
  openSavedPalette,
  openTab,
  shown,
  test
} from './support/app.js';
import {
  enterPair,
  expectRatio,
  expectVerdict,
  getBackgroundField,
  getTextField
} from './support/contrast.js';
import { swatchHexes } from './support/editor.js';
import { getTiles, openExplore } from './support/explore.js';
import { grantPro } from './support/pro.js';

const HEXES = ['#777777', '#FFFFFF', '#111111', '#D62728', '#2CA02C'];

const selectRadio = (page, name) => page.getByRole('radio', { name }).click();

test.describe('the Contrast tab', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page);
    await openTab(page, 'Contrast');
  });

  test('check 6: #777777 on white is 4.48, fails AA normal and passes AA large', async ({
    page
  }) => {
    await enterPair(page, '#777777', '#FFFFFF');
    await expectRatio(page, '4.48');
    await expectVerdict(page, 'AA normal: Fail');
    await expectVerdict(page, 'AA large: Pass');
  });

  test('check 7: Fix for AA darkens the text until AA normal passes', async ({ page }) => {
    await grantPro(page);
    await enterPair(page, '#777777', '#FFFFFF');
    await button(page, 'Fix for AA').click();
    await button(page, 'Use this fix').click();
    await expect(getTextField(page)).toHaveValue('#747474');
    await expectRatio(page, '4.67');
    await expectVerdict(page, 'AA normal: Pass');
    await expectAccessible(page);
  });

  test('a purchase from the locked Fix button returns to the same pair', async ({ page }) => {
    await enterPair(page, '#FFFFFF', '#0078D7');
    await button(page, 'Fix for AA, needs Pro').click();
    await expect(page.getByRole('heading', { name: 'One-tap contrast fixes' })).toBeVisible();
    await button(page, 'Start 7-day free trial').click();
    await expect(button(page, 'Fix for AA')).toBeVisible();
    await expectRatio(page, '4.49');
  });

  test('Fix reports a level that no lightness reaches', async ({ page }) => {
    await grantPro(page);
    await enterPair(page, '#777777', '#808080');
    await button(page, 'Fix for AA').click();
    await selectRadio(page, 'AAA');
    await expect(shown(page, 'No lightness passes AAA normal')).toBeVisible();
    await expect(button(page, 'Use this fix')).toBeHidden();
  });

  test('swap exchanges the normalized colors', async ({ page }) => {
    await enterPair(page, '0f8', '123456');
    await button(page, 'Swap text and background').click();
    await expect(getTextField(page)).toHaveValue('#123456');
    await expect(getBackgroundField(page)).toHaveValue('#00FF88');
  });

  test('an invalid HEX shows an error and keeps the last valid color', async ({ page }) => {
    await enterPair(page, '#000000', '#FFFFFF');
    await getTextField(page).fill('red');
    await expect(shown(page, 'Not a valid HEX')).toBeVisible();
    await expectRatio(page, '21.00');
  });

  test('a color-vision view recolors the sample and lists the confusable pair', async ({
    page
  }) => {
    await enterPair(page, '#D62728', '#008000');
    await selectRadio(page, 'No color');
    await expect(page.getByTestId('contrast-sample')).toHaveCSS(
      'background-color',
      'rgb(109, 109, 109)'
    );
    await expect(shown(page, '#D62728 and #008000')).toBeVisible();
  });
});

test.describe('with a saved palette', () => {
  test.beforeEach(({ page }) => openSavedPalette(page, HEXES));

  test('a fix is applied to the palette', async ({ page }) => {
    await grantPro(page);
    await button(page, 'Contrast').click();
    await selectRadio(page, '#777777 as text');
    await button(page, 'Fix for AA').click();
    await expectVerdict(page, 'Before: #777777 on #FFFFFF, ratio 4.48, Fail');
    await expectVerdict(page, 'After: #747474 on #FFFFFF, ratio 4.67, Pass');
    await expectAccessible(page);
    await button(page, 'Apply to palette').click();
    await button(page, 'Back').click();
    await expect.poll(() => swatchHexes(page)).toEqual(HEXES.with(0, '#747474'));
  });

  test('the tab starts from the strongest pair of a chosen palette', async ({ page }) => {
    await button(page, 'Back').click();
    await openTab(page, 'Contrast');
    await page.getByRole('button', { name: 'Pick from a palette' }).click();
    await expectAccessible(page);
    await button(page, 'Harbor').click();
    await expect(getTextField(page)).toHaveValue('#111111');
    await expect(getBackgroundField(page)).toHaveValue('#FFFFFF');
    await expectAccessible(page);
  });
});

test('a palette saved from the library can be chosen in the tab', async ({ page }) => {
  await openExplore(page);
  await getTiles(page).first().click();
  await button(page, 'Save').click();
  await expect(button(page, 'Saved')).toBeVisible();
  const [firstHex] = await swatchHexes(page);
  await button(page, 'Back').click();
  await openTab(page, 'Contrast');
  await page.getByRole('button', { name: 'Pick from a palette' }).click();
  await page.getByRole('dialog').getByRole('button').last().click();
  await expect(page.getByRole('radio', { name: `${firstHex} as text` })).toBeVisible();
});

test.describe('the grid of eight colors', () => {
  const getCells = (page) => page.getByRole('button', { name: /^#\w{6} on #\w{6}/ });

  test.beforeEach(async ({ page }) => {
    await openPalette(page, [...HEXES, '#264653', '#E9C46A', '#6A4C93']);
    await button(page, 'Contrast').click();
    await button(page, 'Check all pairs').click();
  });

  test('fits a phone with 44 pt cells', async ({ page }) => {
    await expect(getCells(page)).toHaveCount(56);
    await expect(getCells(page).nth(6)).toBeInViewport({ ratio: 0.99 });
    const { width, height } = await getCells(page).first().boundingBox();
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
    await expectAccessible(page);
  });

  test('a cell opens its pair', async ({ page }) => {
    await page.getByRole('button', { name: '#E9C46A on #264653' }).click();
    await expect(getTextField(page)).toHaveValue('#E9C46A');
    await expect(getBackgroundField(page)).toHaveValue('#264653');
  });
});
