import { button, expect, expectAccessible, openApp, openTab, test } from './support/app.js';
import { expectSlots, openEditor } from './support/editor.js';
import { grantPro } from './support/pro.js';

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
