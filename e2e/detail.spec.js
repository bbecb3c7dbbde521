import { signUpThroughUi } from './support/account.js';
import { button, expect, openApp, openTab, shown, test } from './support/app.js';
import { saveDraft } from './support/editor.js';
import { getSearchField, getTiles, openExplore } from './support/explore.js';

const openFirstPalette = (page) => getTiles(page).first().getByRole('button').first().click();

test('a library color opens with its name on a large swatch', async ({ page }) => {
  await openExplore(page);
  await getSearchField(page).fill('walrus');
  await page.getByRole('button', { name: /^Walrus, #/ }).click();
  await expect(page.getByRole('heading', { name: 'Walrus' })).toBeVisible();
});

test('adding a library palette to a collection asks a guest to sign in', async ({ page }) => {
  await openExplore(page);
  await openFirstPalette(page);
  await button(page, 'Add to collection').click();
  await expect(shown(page, 'Sign in for cloud saves and collections')).toBeVisible();
});

test('a signed-in user adds a library palette to a collection', async ({ page }) => {
  await openExplore(page);
  await signUpThroughUi(page);
  await openTab(page, 'Explore');
  await openFirstPalette(page);
  await button(page, 'Add to collection').click();
  await button(page, 'New collection').click();
  await page.getByRole('textbox', { name: 'Collection name' }).fill('Ideas');
  await button(page, 'Create').click();
  await expect(page.getByRole('checkbox', { name: 'Ideas, 1 palette' })).toBeChecked();
});

test('Back from an imported palette skips the Import screen', async ({ page }) => {
  await openApp(page);
  await button(page, 'New palette').click();
  await page.getByRole('button', { name: /^Import colors/ }).click();
  await page.getByRole('textbox').filter({ visible: true }).fill('#264653 #2A9D8F');
  await page.getByRole('button', { name: /^Use / }).click();
  await saveDraft(page);
  await expect(button(page, 'Edit')).toBeVisible();
  await button(page, 'Back').click();
  await expect(getSearchField(page)).toBeVisible();
});
