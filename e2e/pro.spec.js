import {
  button,
  expect,
  expectAccessible,
  openApp,
  openPalette,
  openTab,
  shown,
  test
} from './support/app.js';
import { readClipboard } from './support/clipboard.js';
import { expectSlots, openEditor, swatchHexes } from './support/editor.js';
import { bringToFront, grantPro, lapsePro, simulateStore } from './support/pro.js';

const HEXES = ['#264653', '#2A9D8F', '#E9C46A', '#F4A261', '#E76F51'];

const selectPlan = (page, name) => page.getByRole('radio', { name }).click();

test('check 2: a sixth slot opens the Paywall and the palette stays at five', async ({ page }) => {
  await openEditor(page, HEXES);
  await button(page, 'Add color, needs Pro').click();
  await expect(page.getByRole('heading', { name: 'Up to eight colors a palette' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Close').click();
  await expectSlots(page, HEXES);
});

test('check 11: a second pass is refused with the expiry date', async ({ page }) => {
  await page.clock.setSystemTime(new Date(2030, 2, 1, 12));
  await openApp(page);
  await grantPro(page, 'pass31');
  await openTab(page, 'Settings');
  await button(page, 'See plans').click();
  await selectPlan(page, '31-day pass');
  await button(page, 'Buy the pass for $6.99').click();
  await expect(page.getByRole('alert')).toContainText('You already have a pass');
  await expect(page.getByRole('alert')).toContainText('April 1, 2030');
  await expectAccessible(page);
});

test('a purchase returns to the Editor with its unsaved edits', async ({ page }) => {
  await openEditor(page, HEXES);
  const lockSwitch = page.getByRole('switch', { name: 'Lock color 2' });
  await lockSwitch.click();
  await button(page, 'Add color, needs Pro').click();
  await button(page, 'Start 7-day free trial').click();
  await button(page, 'Add color').click();
  await expectSlots(page, [...HEXES, expect.any(String)]);
  await expect(lockSwitch).toBeChecked();
});

test.describe('from Settings', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page);
    await openTab(page, 'Settings');
    await button(page, 'Get Pro').click();
    await selectPlan(page, 'Annual');
  });

  test('a failed purchase succeeds on retry', async ({ page }) => {
    await simulateStore(page, 'failure');
    await button(page, 'Subscribe for $34.99 a year').click();
    await expect(page.getByRole('alert')).toContainText('The purchase did not go through');
    await simulateStore(page, 'success');
    await button(page, 'Try again').click();
    await expect(button(page, 'See plans')).toBeVisible();
    await expectAccessible(page);
  });

  test('a slow purchase completes when the app enters the foreground', async ({ page }) => {
    await simulateStore(page, 'slow');
    await button(page, 'Subscribe for $34.99 a year').click();
    await expect(page.getByRole('alert')).toContainText('The store is taking too long');
    await bringToFront(page);
    await expect(button(page, 'See plans')).toBeVisible();
  });

  test('a purchase persists across a restart', async ({ page }) => {
    await button(page, 'Subscribe for $34.99 a year').click();
    await expect(button(page, 'See plans')).toBeVisible();
    await openApp(page);
    await openTab(page, 'Settings');
    await expect(shown(page, 'Pro, annual')).toBeVisible();
  });
});

test.describe('a palette of seven slots after Pro lapses', () => {
  const SEVEN_HEXES = [...HEXES, '#6A4C93', '#111111'];

  test.beforeEach(async ({ page }) => {
    await openPalette(page, SEVEN_HEXES);
    await grantPro(page);
    await button(page, 'Save').click();
    await expect(button(page, 'Edit')).toBeVisible();
    await lapsePro(page);
  });

  test('all HEX values can be copied', async ({ page }) => {
    await button(page, 'Copy HEX values').click();
    const clipboardText = await readClipboard(page);
    expect(clipboardText.match(/#\w{6}/g)).toEqual(SEVEN_HEXES);
  });

  test('renewing from Edit opens all slots', async ({ page }) => {
    await button(page, 'Edit').click();
    await page.getByRole('button', { name: 'Renew Pro to edit all 7' }).click();
    await button(page, 'Subscribe for $4.99 a month').click();
    await expectSlots(page, SEVEN_HEXES);
  });

  test('choosing five to edit leaves the saved palette intact', async ({ page }) => {
    await button(page, 'Edit').click();
    await expectAccessible(page);
    await button(page, 'Keep these 5').click();
    await expectSlots(page, HEXES);
    await button(page, 'Back').click();
    await expect.poll(() => swatchHexes(page)).toEqual(SEVEN_HEXES);
  });
});
