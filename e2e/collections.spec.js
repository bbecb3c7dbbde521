import { signUpThroughUi } from './support/account.js';
import {
  button,
  expect,
  expectAccessible,
  openApp,
  openSavedPalette,
  openTab,
  shown,
  test
} from './support/app.js';
import { saveDraft } from './support/editor.js';

const HEXES = ['#264653', '#2A9D8F', '#E9C46A'];
const tiles = (page) => page.getByTestId('own-palette').filter({ visible: true });

async function nameCollection(page, name, confirm = 'Create') {
  await page.getByRole('textbox', { name: 'Collection name' }).fill(name);
  await button(page, confirm).click();
}

async function saveFreshPalette(page, title) {
  await button(page, 'New palette').click();
  await page.getByRole('button', { name: 'Start fresh' }).click();
  await saveDraft(page, title);
  await expect(button(page, 'Edit')).toBeVisible();
  await button(page, 'Back').click();
}

/** Signs up and ends inside the collection Bakery, which holds Rye and Brioche. */
async function fillCollection(page) {
  await openApp(page);
  await signUpThroughUi(page);
  await openTab(page, 'Collections');
  await expect(shown(page, 'No collections yet')).toBeVisible();
  await button(page, 'New collection').click();
  await nameCollection(page, 'Bakery');
  await button(page, 'Bakery, 0 palettes').click();
  await saveFreshPalette(page, 'Rye');
  await saveFreshPalette(page, 'Brioche');
  await expect(tiles(page)).toHaveCount(2);
}

test('check 8: signed out, Add to collection asks to sign in', async ({ page }) => {
  await openSavedPalette(page, HEXES);
  await expectAccessible(page);
  await button(page, 'Add to collection').click();
  await expect(shown(page, 'Sign in for cloud saves and collections')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('heading', { name: 'Sign in', exact: true })).toBeVisible();
});

test('check 12: a deleted palette leaves the list and its collection’s count', async ({ page }) => {
  await fillCollection(page);
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(button(page, 'Bakery, 2 palettes')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: /^Rye,/ }).click();
  await button(page, 'Delete palette').click();
  await expectAccessible(page);
  await button(page, 'Delete').click();
  await expect(button(page, 'Bakery, 1 palette')).toBeVisible();
  await expect(tiles(page)).toHaveText([/Brioche/]);
});

test('the Save sheet names the collections that a palette is already in', async ({ page }) => {
  await fillCollection(page);
  await page.getByRole('button', { name: /^Rye,/ }).click();
  await button(page, 'Edit').click();
  await button(page, 'Save').click();
  await expect(shown(page.getByRole('dialog'), 'In Bakery')).toBeVisible();
});

test('a palette is in several collections, and outlives them', async ({ page }) => {
  await fillCollection(page);
  await page.getByRole('button', { name: /^Rye,/ }).click();
  await button(page, 'Add to collection, In Bakery').click();
  await button(page, 'New collection').click();
  await nameCollection(page, ' ');
  await expect(shown(page, 'Type a name.')).toBeVisible();
  await nameCollection(page, 'Ideas');
  await expect(page.getByRole('checkbox', { name: 'Ideas, 1 palette' })).toBeChecked();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await button(page, 'Back').click();

  await button(page, 'Remove Brioche from this collection').click();
  await expect(tiles(page)).toHaveText([/Rye/]);
  await button(page, 'Add palettes').click();
  await page.getByRole('checkbox', { name: 'Brioche' }).click();
  await button(page, 'Done').click();
  await expect(tiles(page)).toHaveCount(2);

  await button(page, 'Rename collection').click();
  await nameCollection(page, 'Boulangerie', 'Save');
  await expect(page.getByRole('heading', { name: 'Boulangerie' })).toBeVisible();
  await button(page, 'Delete collection').click();
  await button(page, 'Delete').click();
  await expect(button(page, 'Ideas, 1 palette')).toBeVisible();
  await expect(shown(page, 'Boulangerie')).toHaveCount(0);
  await expect(tiles(page)).toHaveCount(2);
  await page.getByRole('checkbox', { name: 'In no collection' }).click();
  await expect(tiles(page)).toHaveText([/Brioche/]);
});

test('a guest duplicates, renames and searches their palettes', async ({ page }) => {
  await openSavedPalette(page, HEXES);
  await button(page, 'Duplicate').click();
  await expect(shown(page, 'This is your copy')).toBeVisible();
  await button(page, 'Rename').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Crème brûlée');
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await openTab(page, 'Collections');
  await expect(tiles(page)).toHaveText([/Crème brûlée/, /Harbor/]);

  const search = page.getByRole('searchbox', { name: 'Search your palettes' });
  await search.fill('CREME');
  await expect(tiles(page)).toHaveText([/Crème brûlée/]);
  await search.fill('nothing like it');
  await expect(shown(page, 'No matches')).toBeVisible();
});
