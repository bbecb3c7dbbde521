import { existsSync, readFileSync } from 'node:fs';
import { DEV_MAILBOX } from '../dev/dataFolder.js';
import { TEST_LOGIN } from '../dev/testLogin.js';
import {
  field,
  newLogin,
  signInThroughUi,
  signOutThroughUi,
  signUpThroughUi,
  submitLogin
} from './support/account.js';
import {
  test as base,
  button,
  expect,
  expectAccessible,
  openApp,
  openPalette,
  openSavedPalette,
  openTab,
  shown
} from './support/app.js';

const HEXES = ['#23409A', '#E3A93C', '#F3E6CB'];
const OFFLINE_BANNER = 'Saved on this device; will sync later.';

/** `second` is another device: a browser context that shares only the server. */
const test = base.extend({
  second: async ({ browser }, provide) => {
    const context = await browser.newContext();
    const page = await context.newPage();
    await openApp(page);
    await provide(page);
    await context.close();
  }
});

const badge = (page, name) => page.getByRole('img', { name, exact: true });

const storedPalettes = (page) =>
  page.evaluate(() =>
    Object.entries(localStorage)
      .filter(([key]) => key.startsWith('smalt:1:palettes:'))
      .map(([, text]) => JSON.parse(text).record)
  );

function mailedCode(email) {
  const lines = existsSync(DEV_MAILBOX) ? readFileSync(DEV_MAILBOX, 'utf8').split('\n') : [];
  const mail = lines.findLast((line) => line.includes(email));
  return mail && /\d{8}/.exec(JSON.parse(mail).text)[0];
}

async function saveAsGuest(page, title) {
  await openSavedPalette(page, HEXES, title);
  await button(page, 'Back').click();
}

test('check 9: a palette saved offline syncs on reconnect and reaches a second device', async ({
  page,
  context,
  second
}) => {
  await openApp(page);
  const login = await signUpThroughUi(page);
  await signInThroughUi(second, login);
  await openPalette(page, HEXES, 'Night train');

  await context.setOffline(true);
  await button(page, 'Save').click();
  await expect(shown(page, OFFLINE_BANNER)).toBeVisible();
  await expect(badge(page, 'Waiting to sync')).toBeVisible();
  expect(await storedPalettes(page)).toMatchObject([{ syncState: 'pending' }]);

  await context.setOffline(false);
  await expect(badge(page, 'Synced')).toBeVisible();
  await expect(shown(page, OFFLINE_BANNER)).toBeHidden();
  expect(await storedPalettes(page)).toMatchObject([{ syncState: 'synced' }]);
  await openTab(second, 'Collections');
  await expect(shown(second, 'Night train')).toBeVisible();
});

test('signing out warns about changes that have not synced', async ({ page, context }) => {
  await openApp(page);
  await signUpThroughUi(page);
  await openPalette(page, HEXES);
  await context.setOffline(true);
  await button(page, 'Save').click();
  await expect(badge(page, 'Waiting to sync')).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'Settings');

  await button(page, 'Sign out').click();

  await expect(page.getByRole('dialog')).toContainText('1 change has not synced yet.');
  await expectAccessible(page);
});

test('the forms say what is wrong, keep what was typed, and work from the keyboard', async ({
  page,
  context
}) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await button(page, 'Create account').click();
  await submitLogin(page, { email: 'ada', password: 'short' }, 'Create account');
  await expect(shown(page, 'Enter an email address, like name@studio.com.')).toBeVisible();
  await expect(shown(page, 'Use at least 8 characters.')).toBeVisible();
  await expectAccessible(page);
  await submitLogin(page, TEST_LOGIN, 'Create account');
  await expect(shown(page, 'This email already has an account. Sign in instead.')).toBeVisible();

  await button(page, 'Sign in').click();
  await expect(field(page, 'Email')).toHaveValue(TEST_LOGIN.email);
  await submitLogin(page, newLogin(), 'Sign in');
  await expect(shown(page, 'That email and password don’t match.')).toBeVisible();
  await expectAccessible(page);

  await context.setOffline(true);
  await submitLogin(page, TEST_LOGIN, 'Sign in');
  await expect(page.getByRole('alert')).toContainText('can’t reach its server');
  await context.setOffline(false);
  await field(page, 'Email').press('Enter');
  await expect(field(page, 'Password')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(button(page, 'Sign out')).toBeVisible();
});

test('a mailed code resets the password; the other device is signed out and keeps its palettes', async ({
  page,
  second
}) => {
  await saveAsGuest(second, 'Harbor');
  const { email } = await signUpThroughUi(second);
  await expect(button(second, 'Sync now, Up to date')).toBeVisible();

  await openApp(page);
  await openTab(page, 'Collections');
  await button(page, 'Sign in').click();
  await field(page, 'Email').fill(email);
  await button(page, 'Forgot password?').click();
  await expectAccessible(page);
  await button(page, 'Send code').click();
  await expect.poll(() => mailedCode(email)).toBeTruthy();
  await field(page, '8-digit code').fill(` ${mailedCode(email)} `);
  await field(page, 'New password').fill('a new password');
  await expectAccessible(page);
  await button(page, 'Set new password').click();
  await expect(shown(page, 'Harbor')).toBeVisible();

  await openTab(second, 'Collections');
  await expect(button(second, 'Sign in again')).toBeVisible();
  await expect(shown(second, 'Harbor')).toBeVisible();
});

test('the upload offer can wait, and palettes outlive sign-out and a deleted account', async ({
  page
}) => {
  const login = newLogin();
  await saveAsGuest(page, 'Harbor');
  await openTab(page, 'Settings');
  await button(page, 'Create account').click();
  await submitLogin(page, login, 'Create account');
  await expect(page.getByRole('dialog')).toContainText('You saved 1 palette on this device');
  await expectAccessible(page);
  await button(page, 'Not now').click();
  expect(await storedPalettes(page)).toMatchObject([{ ownerId: null, syncState: 'local' }]);

  await button(page, 'Upload from this device, 1 palette').click();
  await expect.poll(() => storedPalettes(page)).toMatchObject([{ syncState: 'synced' }]);
  await expectAccessible(page);
  await signOutThroughUi(page);
  expect(await storedPalettes(page)).toHaveLength(1);

  await signInThroughUi(page, login);
  await button(page, 'Delete account').click();
  await expect(page.getByRole('radio', { name: /Keep local copies/ })).toBeChecked();
  await expectAccessible(page);
  await button(page.getByRole('dialog'), 'Delete account').click();
  await expect(shown(page, 'Your account has been deleted')).toBeVisible();
  expect(await storedPalettes(page)).toMatchObject([{ title: 'Harbor', ownerId: null }]);

  await button(page, 'Sign in').click();
  await submitLogin(page, login, 'Sign in');
  await expect(shown(page, 'That email and password don’t match.')).toBeVisible();
});

test('a refused palette offers a retry, and deleting the account can take it off the device', async ({
  page
}) => {
  await openApp(page);
  await signUpThroughUi(page);
  await page.route('**/palettes/*', (route) => route.fulfill({ status: 422 }), { times: 1 });
  await openSavedPalette(page, HEXES);
  await expect(badge(page, 'Sync failed')).toBeVisible();
  await button(page, 'Retry sync').click();
  await expect(badge(page, 'Synced')).toBeVisible();

  await button(page, 'Back').click();
  await openTab(page, 'Settings');
  await button(page, 'Delete account').click();
  await page.getByRole('radio', { name: /Remove them too/ }).click();
  await button(page.getByRole('dialog'), 'Delete account').click();
  await expect.poll(() => storedPalettes(page)).toEqual([]);
});
