import { expect, expectAccessible, openApp, openTab, test } from './support/app.js';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Licenses/ }).click();
});

test('the Licenses screen lists data, font and software credits', async ({ page }) => {
  for (const name of ['Colors and palettes', 'Fonts and icons', 'Open-source software']) {
    await expect(page.getByRole('heading', { name })).toBeVisible();
  }
  await expectAccessible(page);
});

test('a credit opens its copyright notice and license text', async ({ page }) => {
  await page.getByRole('button', { name: /^Inter,/ }).click();
  await expect(page.getByText(/^Copyright 2020 The Inter Project Authors/)).toBeVisible();
  await expect(page.getByText(/THE FONT SOFTWARE IS PROVIDED "AS IS"/)).toBeAttached();
  await expectAccessible(page);
});
