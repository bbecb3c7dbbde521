import { differenceCiede2000 } from 'culori';
import { listEntries, openBundledLibrary } from '../__tests__/support/bundledLibrary.js';
import { button, expect, expectAccessible, openTab, shown, test } from './support/app.js';
import { expectSlots, slotHexes, swatchHexes } from './support/editor.js';
import {
  expectLeadingTiles,
  getHexField,
  getSearchField,
  getTiles,
  openExplore
} from './support/explore.js';

const library = openBundledLibrary();
const entries = listEntries(library);

function scanNearestEntries(hex, count) {
  const getDifference = differenceCiede2000();
  const getDistance = ({ hexes }) => Math.min(...hexes.map((other) => getDifference(hex, other)));
  return entries
    .map((entry) => ({ ...entry, distance: getDistance(entry) }))
    .sort((a, b) => a.distance - b.distance)
    .slice(0, count);
}

const findKeyword = (matchCount) =>
  entries
    .map(({ name }) => name.toLowerCase())
    .find((text) => /^[a-z]{7,}$/.test(text) && library.search({ text }).total === matchCount);

async function searchText(page, text) {
  await getSearchField(page).fill(text);
  await expectLeadingTiles(page, library.search({ text, limit: 2 }).matches);
}

const openFirstTile = (page) => getTiles(page).first().getByRole('button').first().click();

async function selectFilters(page, filter, role, labels) {
  await button(page, filter).click();
  for (const name of labels) await page.getByRole(role, { name, exact: true }).check();
  await page.getByRole('button', { name: /^Show [\d,]+ results?$/ }).click();
}

function expectResultCount(page, isMatch) {
  const count = entries.filter(isMatch).length.toLocaleString('en-US');
  return expect(shown(page, `${count} results`)).toBeVisible();
}

test.beforeEach(({ page }) => openExplore(page));

test('check 4: "0f8" normalizes to #00FF88 and lists the nearest colors first', async ({
  page
}) => {
  await getSearchField(page).fill('0f8');
  await expect(page.getByRole('heading', { name: 'Nearest to #00FF88' })).toBeVisible();
  await expectLeadingTiles(page, scanNearestEntries('#00FF88', 6));
  await expectAccessible(page);
});

test('check 5: a keyword with 2 matches lists them, then a Related section', async ({ page }) => {
  const keyword = findKeyword(2);
  await getSearchField(page).fill(keyword);
  await expect(page.getByText('2 results', { exact: true })).toBeVisible();
  await expect(getTiles(page)).toHaveCount(2);
  await expect(getTiles(page).first()).toContainText(keyword, { ignoreCase: true });
  await expect(page.getByRole('heading', { name: 'Related' })).toBeVisible();
  await expect(getTiles(page, 'related').first()).toBeVisible();
  await expectAccessible(page);
});

test('the browse page and a filter sheet are accessible', async ({ page }) => {
  await expect(shown(page, 'Palette of the day')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Mood').click();
  await page.getByRole('checkbox', { name: 'Calm', exact: true }).click();
  await expectAccessible(page);
});

test('search works offline', async ({ page, context }) => {
  await context.setOffline(true);
  await getSearchField(page).fill('ocean');
  await expectLeadingTiles(page, library.search({ text: 'ocean', limit: 4 }).matches);
});

test('the HEX field ranks by distance and shows the normalized value', async ({ page }) => {
  await getHexField(page).fill('0f8');
  await getHexField(page).blur();
  await expect(getHexField(page)).toHaveValue('#00FF88');
  await expectLeadingTiles(page, library.search({ hex: '#00FF88', limit: 4 }).matches);
});

test('an invalid HEX shows an error', async ({ page }) => {
  await getHexField(page).fill('12345');
  await expect(shown(page, 'Not a valid HEX')).toBeVisible();
});

test('chips combine as OR within a kind and AND across kinds', async ({ page }) => {
  await selectFilters(page, 'Mood', 'checkbox', ['Calm', 'Cozy']);
  await selectFilters(page, 'Style', 'checkbox', ['Earthy']);
  await selectFilters(page, 'Color count', 'radio', ['3 colors']);
  await expectResultCount(
    page,
    ({ moods, styles, colorCount }) =>
      (moods.includes('calm') || moods.includes('cozy')) &&
      styles.includes('earthy') &&
      colorCount === 3
  );
});

test('the Colors switch leaves out palettes', async ({ page }) => {
  await searchText(page, 'ocean');
  await page.getByRole('radio', { name: 'Colors' }).click();
  await expectLeadingTiles(
    page,
    library.search({ text: 'ocean', kind: 'color', limit: 6 }).matches
  );
});

test('"No matches" offers to clear the filters', async ({ page }) => {
  await getSearchField(page).fill('zzzzqqqq');
  await expect(page.getByRole('heading', { name: 'No matches' })).toBeVisible();
  await button(page, 'Clear filters').click();
  await expect(getSearchField(page)).toHaveValue('');
  await expect(shown(page, 'Palette of the day')).toBeVisible();
});

test('a misspelling offers its correction', async ({ page }) => {
  await getSearchField(page).fill('fuschia');
  await button(page, 'Did you mean “fuchsia”?').click();
  await expect(getSearchField(page)).toHaveValue('fuchsia');
});

test('the list pages to the last result and unmounts the earlier tiles', async ({ page }) => {
  const { matches } = library.search({ text: 'lagoon', limit: Infinity, kind: 'color' });
  await page.getByRole('radio', { name: 'Colors' }).click();
  await getSearchField(page).fill('lagoon');
  await expectLeadingTiles(page, matches.slice(0, 2));
  await expect(async () => {
    await page.getByTestId('results').evaluate((list) => list.scrollBy(0, 2000));
    await expect(shown(page, matches.at(-1).name)).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [50] });
  await expect.poll(() => getTiles(page).count()).toBeLessThan(matches.length);
});

test('a new query scrolls to the top and keeps the field focused', async ({ page }) => {
  await page.getByTestId('results').evaluate((list) => list.scrollBy(0, 600));
  await searchText(page, 'ocean');
  await expect(button(page, 'Mood')).toBeInViewport();
  await expect(getSearchField(page)).toBeFocused();
});

test('a color card starts a palette from its color', async ({ page }) => {
  const color = entries.find(({ name }) => name === 'Ocean');
  await searchText(page, color.name);
  await button(getTiles(page).first(), 'Start palette from this color').click();
  await expect.poll(async () => (await slotHexes(page))[0]).toBe(color.hexes[0]);
});

test('a saved entry is on the Collections tab after a restart', async ({ page }) => {
  await searchText(page, 'Ocean');
  await page.getByRole('checkbox', { name: 'Save Ocean', exact: true }).click();
  await expect(shown(page, 'Saved to your Collections tab')).toBeVisible();
  await openExplore(page);
  await openTab(page, 'Collections');
  await openTab(page, 'Saved from Explore');
  await expect(page.getByRole('checkbox', { name: 'Save Ocean', exact: true })).toBeChecked();
});

test('a palette above the slot limit shows whole, and a copy keeps five colors', async ({
  page
}) => {
  const palette = entries.find(({ colorCount }) => colorCount === 8);
  await searchText(page, palette.name);
  await openFirstTile(page);
  await expect.poll(() => swatchHexes(page)).toEqual(palette.hexes);
  await button(page, 'Edit a copy').click();
  await button(page, 'Keep these 5').click();
  await expectSlots(page, palette.hexes.slice(0, 5));
});

test('a tag on Detail opens Explore with only that filter', async ({ page }) => {
  const palette = entries.findLast(({ moods }) => moods.includes('cozy'));
  await searchText(page, palette.name);
  await openFirstTile(page);
  await button(page, 'Explore Cozy').click();
  await expectResultCount(page, ({ moods }) => moods.includes('cozy'));
});
