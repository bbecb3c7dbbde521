import { randomUUID } from 'node:crypto';
import { button, expect, openTab } from './app.js';

export const newLogin = () => ({
  email: `designer-${randomUUID().slice(0, 8)}@smalt.test`,
  password: 'ultramarine 1828'
});

export const field = (page, label) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

/** Fills the account form in front and presses its button. */
export async function submitLogin(page, { email, password }, label) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, label).click();
}

async function enterFromSettings(page, login, label, { upload = true } = {}) {
  await openTab(page, 'Settings');
  await button(page, label).click();
  await submitLogin(page, login, label);
  const answer = button(page, upload ? 'Upload' : 'Not now');
  await expect(button(page, 'Sign out').or(answer)).toBeVisible();
  if (await answer.isVisible()) await answer.click();
  await expect(button(page, 'Sign out')).toBeVisible();
  return login;
}

// These start on any tab and end on Settings. An upload offer is accepted unless `upload` is false.
export const signUpThroughUi = (page, options) =>
  enterFromSettings(page, newLogin(), 'Create account', options);

export const signInThroughUi = (page, login, options) =>
  enterFromSettings(page, login, 'Sign in', options);

export async function signOutThroughUi(page) {
  await openTab(page, 'Settings');
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(button(page, 'Create account')).toBeVisible();
}
