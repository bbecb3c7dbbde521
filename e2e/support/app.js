import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { API_PORT } from './ports.js';

export { expect };

/** Playwright's test, which also fails on an uncaught error in the page. */
export const test = base.extend({
  page: async ({ page }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await provide(page);
    expect(errors).toEqual([]);
  }
});

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

/** Text on the screen in front; those behind it stay in the page, hidden. */
export const shown = (scope, text) =>
  scope.getByText(text, { exact: true }).filter({ visible: true });

export const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

const prepared = new WeakSet();

/** Starts the app, or restarts it with what is on the device. */
export async function openApp(page, path = '/') {
  if (!prepared.has(page)) {
    prepared.add(page);
    await page.addInitScript((port) => (globalThis.smaltApiPort = port), API_PORT);
    // A saved file must not reload the page in the middle of a test.
    if (process.env.SMALT_URL) await page.routeWebSocket(/\/(hot|message)/, () => {});
  }
  await page.goto(path);
  await page.getByRole('heading').first().waitFor({ timeout: 90_000 });
}

/** Opens Detail on an unsaved palette, as a link does. */
export function openPalette(page, hexes, title = 'Harbor') {
  const colors = hexes.map((hex) => hex.slice(1)).join('-');
  return openApp(page, `/palette?colors=${colors}&title=${encodeURIComponent(title)}`);
}

/** Saves a palette, which must fit the slot limit, and stays on its Detail. */
export async function openSavedPalette(page, hexes, title = 'Harbor') {
  await openPalette(page, hexes, title);
  await button(page, 'Save').click();
  await expect(button(page, 'Edit')).toBeVisible();
}

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const faults = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  expect(faults).toEqual([]);
}
