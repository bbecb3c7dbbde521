import { signInThroughUi, signOutThroughUi, signUpThroughUi } from './support/account.js';
import { button, expect, expectAccessible, openApp, openTab, test } from './support/app.js';
import { expectSlots, openEditor, saveDraft } from './support/editor.js';

const HEXES = ['#264653', '#2A9D8F', '#E9C46A'];
const EDITED_HEXES = HEXES.slice(0, 2);

const getDraftBar = (page) => button(page, 'Continue your unsaved palette');

/** Saves a palette, removes its last color in the Editor, and returns to Detail without saving. */
async function leaveUnsavedEdit(page) {
  await openEditor(page, HEXES);
  await button(page, 'More for color 3').click();
  await button(page, 'Remove color').click();
  await button(page, 'Back').click();
}

test('Detail leads back to the unsaved edits of its palette', async ({ page }) => {
  await leaveUnsavedEdit(page);
  await expectAccessible(page);
  await button(page, 'Continue editing').click();
  await expectSlots(page, EDITED_HEXES);
});

test('saving a draft after a rename keeps the new title and makes no copy', async ({ page }) => {
  await leaveUnsavedEdit(page);
  await button(page, 'Rename').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Harbor Final');
  await button(page, 'Save').click();
  await button(page, 'Edit').click();
  await saveDraft(page);
  await expect(button(page, 'Edit')).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'Collections');
  await expect(page.getByTestId('own-palette')).toHaveText([/^Harbor Final2 colors/]);
});

test.describe("a draft of an account's palette", () => {
  let ownerLogin;

  test.beforeEach(async ({ page }) => {
    await openApp(page);
    ownerLogin = await signUpThroughUi(page);
    await leaveUnsavedEdit(page);
    await button(page, 'Back').click();
    await expect(getDraftBar(page)).toBeVisible();
  });

  test('is hidden from another account until its owner returns', async ({ page }) => {
    await signOutThroughUi(page);
    await signUpThroughUi(page);
    await expect(getDraftBar(page)).toBeHidden();

    await signOutThroughUi(page);
    await signInThroughUi(page, ownerLogin);
    await getDraftBar(page).click();
    await expectSlots(page, EDITED_HEXES);
  });

  test('is discarded when the account is deleted with its local copies', async ({ page }) => {
    await openTab(page, 'Settings');
    await button(page, 'Delete account').click();
    await page.getByRole('radio', { name: /Remove them too/ }).click();
    await button(page.getByRole('dialog'), 'Delete account').click();
    await expect(button(page, 'Create account')).toBeVisible();
    await expect(getDraftBar(page)).toBeHidden();
  });
});
