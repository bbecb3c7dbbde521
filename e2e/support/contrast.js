import { expect } from './app.js';

export const getTextField = (page) => page.getByRole('textbox', { name: 'Text color' });

export const getBackgroundField = (page) => page.getByRole('textbox', { name: 'Background color' });

export async function enterPair(page, text, background) {
  await getTextField(page).fill(text);
  await getBackgroundField(page).fill(background);
}

export const expectRatio = (page, label) =>
  expect(page.getByRole('status', { name: `Contrast ratio ${label} to 1` })).toBeVisible();

export const expectVerdict = (page, name) =>
  expect(page.getByRole('img', { name, exact: true })).toBeVisible();
