import { signInThroughUi, signUpThroughUi } from './support/account.js';
import { button, expect, expectAccessible, openApp, shown, test } from './support/app.js';
import { shareFile } from './support/files.js';
import { grantPro } from './support/pro.js';
import { openVisualizer } from './support/visualizer.js';

const getKeepButton = (page) => button(page, 'Keep PNG in my account');
const getRowAction = (page, action) =>
  page.getByRole('button', { name: new RegExp(`^${action} Crème.*\\.png$`) });
const openKeptExports = (page) => page.getByRole('button', { name: /^Kept exports/ }).click();

async function openSceneExportSheet(page) {
  await openVisualizer(page, ['#264653', '#E9C46A', '#FAF3E0'], 'Crème');
  await grantPro(page);
  await button(page, 'Export image').click();
}

async function signUpAndOpenSheet(page) {
  await openApp(page);
  const login = await signUpThroughUi(page);
  await openSceneExportSheet(page);
  return login;
}

async function keepPng(page) {
  await getKeepButton(page).click();
  await expect(page.getByRole('img', { name: 'PNG is kept in your account' })).toBeVisible();
}

test('a guest is offered sign-in instead of Keep', async ({ page }) => {
  await openSceneExportSheet(page);
  await expect(page.getByRole('button', { name: /^Sign in to keep exports/ })).toBeVisible();
  await expect(getKeepButton(page)).toHaveCount(0);
});

test('sharing uploads nothing', async ({ page }) => {
  await signUpAndOpenSheet(page);
  await shareFile(page, button(page, 'Share PNG'));
  await openKeptExports(page);
  await expect(shown(page, 'No kept exports yet')).toBeVisible();
});

test('Keep fails visibly offline and succeeds on retry', async ({ page }) => {
  await signUpAndOpenSheet(page);
  await page.route('**/exports?*', (route) => route.abort(), { times: 1 });
  await getKeepButton(page).click();
  await expect(page.getByRole('alert')).toContainText('The file could not be kept.');
  await keepPng(page);
});

test('the list fails visibly offline and loads on retry', async ({ page, context }) => {
  await openApp(page);
  await signUpThroughUi(page);
  await context.setOffline(true);
  await openKeptExports(page);
  await expect(shown(page, 'Your exports could not be loaded')).toBeVisible();
  await context.setOffline(false);
  await button(page, 'Try again').click();
  await expect(shown(page, 'No kept exports yet')).toBeVisible();
});

test('the sheet, the list and the delete dialog are accessible', async ({ page }) => {
  await signUpAndOpenSheet(page);
  await expectAccessible(page);
  await keepPng(page);
  await openKeptExports(page);
  await expect(getRowAction(page, 'Share')).toBeVisible();
  await expectAccessible(page);
  await getRowAction(page, 'Delete').click();
  await expectAccessible(page);
});

test.describe('on a second device', () => {
  let secondPage;

  test.beforeEach(async ({ page, browser }) => {
    const login = await signUpAndOpenSheet(page);
    await keepPng(page);
    secondPage = await browser.newPage();
    await openApp(secondPage);
    await signInThroughUi(secondPage, login);
    await openKeptExports(secondPage);
  });

  test.afterEach(() => secondPage.close());

  test('a kept export is the same file', async ({ page }) => {
    const original = await shareFile(page, button(page, 'Share PNG'));
    const downloaded = await shareFile(secondPage, getRowAction(secondPage, 'Share'));
    expect(downloaded.fileName).toBe(original.fileName);
    expect(downloaded.bytes.equals(original.bytes)).toBe(true);
  });

  test('a deletion reaches the first device', async ({ page }) => {
    await openKeptExports(page);
    await expect(getRowAction(page, 'Share')).toBeVisible();

    await getRowAction(secondPage, 'Delete').click();
    await button(secondPage, 'Delete').click();
    await expect(shown(secondPage, 'No kept exports yet')).toBeVisible();

    await getRowAction(page, 'Share').click();
    await expect(page.getByRole('alert')).toContainText('It was deleted on another device.');
    await expect(shown(page, 'No kept exports yet')).toBeVisible();
  });
});
