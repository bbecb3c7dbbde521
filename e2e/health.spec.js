import { scoreHealth, weakScores } from '../libs/health/index.js';
import {
  button,
  expect,
  expectAccessible,
  openPalette,
  openSavedPalette,
  shown,
  test
} from './support/app.js';
import { openEditor, saveDraft, slotHexes, swatchHexes } from './support/editor.js';
import { grantPro, lapsePro } from './support/pro.js';

const HEXES = ['#264653', '#2A9D8F', '#E9C46A', '#F4A261', '#E76F51'];

const listWeakScores = (hexes) => weakScores(scoreHealth(hexes));

async function openRemap(page) {
  await grantPro(page);
  await button(page, 'Remap for health').click();
}

test('a guest sees the four scores and the contrast ceiling', async ({ page }) => {
  await openPalette(page, HEXES);
  for (const score of ['Contrast: 40', 'Harmony: 67', 'Balance: 61', 'Vibrancy: 76']) {
    await expect(page.getByRole('img', { name: `${score} out of 100` })).toBeVisible();
  }
  await expect(page.getByText('5 colors top out at 80')).toBeVisible();
  await expect(button(page, 'Remap for health, needs Pro')).toBeVisible();
  await expectAccessible(page);
});

test.describe('remapping a saved palette', () => {
  test.beforeEach(async ({ page }) => {
    await openSavedPalette(page, HEXES);
    await openRemap(page);
  });

  test('Accept saves healthy colors', async ({ page }) => {
    await expectAccessible(page);
    await button(page, 'Accept').click();
    await expect(page.getByText('There is nothing to remap')).toBeVisible();
    expect(listWeakScores(await swatchHexes(page))).toEqual([]);
  });

  test('Undo restores the colors from before Accept', async ({ page }) => {
    await button(page, 'Accept').click();
    await expect(button(page, 'Undo')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Undo').click();
    await expect.poll(() => swatchHexes(page)).toEqual(HEXES);
  });

  test('Cancel changes nothing', async ({ page }) => {
    await button(page, 'Cancel').click();
    await expect(page.getByRole('dialog')).toBeHidden();
    expect(await swatchHexes(page)).toEqual(HEXES);
  });

  test('Accept opens the Paywall if Pro has lapsed meanwhile', async ({ page }) => {
    await lapsePro(page);
    await button(page, 'Accept').click();
    await expect(page.getByRole('heading', { name: 'Palette Health remapping' })).toBeVisible();
  });

  test('a failed write is reported and keeps the proposal open', async ({ page }) => {
    await page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new DOMException('setItem exceeded the quota', 'QuotaExceededError');
      };
    });
    await button(page, 'Accept').click();
    await expect(page.getByText('That could not be saved on this device')).toBeVisible();
    await expect(button(page, 'Accept')).toBeVisible();
    expect(await swatchHexes(page)).toEqual(HEXES);
  });
});

test('accepting the remap of an unsaved palette opens it in the Editor', async ({ page }) => {
  await openPalette(page, HEXES);
  await openRemap(page);
  await button(page, 'Accept').click();
  await expect(page.getByTestId('slot')).toHaveCount(HEXES.length);
  expect(listWeakScores(await slotHexes(page))).toEqual([]);
});

test('the accepted remap of an unsaved palette stays as a draft after Back', async ({ page }) => {
  await openPalette(page, HEXES);
  await openRemap(page);
  await button(page, 'Accept').click();
  await expect(button(page, 'Shuffle')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect(button(page, 'Continue your unsaved palette')).toBeVisible();
});

test('the remap names a score that locks make unreachable', async ({ page }) => {
  await openEditor(page, ['#FF0000', '#FF9999', '#777777']);
  await page.getByRole('switch', { name: 'Lock color 1' }).click();
  await page.getByRole('switch', { name: 'Lock color 2' }).click();
  await saveDraft(page);
  await openRemap(page);
  await expect(shown(page, 'Still under 70: Contrast')).toBeVisible();
  await expectAccessible(page);
});
