import { expect, openApp } from './app.js';

export const getSearchField = (page) =>
  page.getByRole('searchbox', { name: 'Search colors and palettes' });

export const getHexField = (page) => page.getByRole('textbox', { name: 'Search by HEX' });

/** The mounted tiles of a section: "matches", "nearest" or "related". */
export const getTiles = (page, section = 'matches') =>
  page.getByTestId(`row-${section}`).getByTestId('entry-tile');

export async function openExplore(page) {
  await openApp(page);
  await getTiles(page).first().waitFor();
}

async function readTileNames(page, section) {
  const texts = await getTiles(page, section).allInnerTexts();
  return texts.map((text) => text.split('\n')[0]);
}

/** Waits until the first tiles of `section` show `entries`, in order. */
export const expectLeadingTiles = (page, entries, section) =>
  expect
    .poll(async () => (await readTileNames(page, section)).slice(0, entries.length))
    .toEqual(entries.map(({ name }) => name));
