import { differenceCiede2000 } from 'culori';
import { listEntries, openBundledLibrary } from '../__tests__/support/bundledLibrary.js';
import { expect, expectAccessible, test } from './support/app.js';
import { expectLeadingTiles, getSearchField, getTiles, openExplore } from './support/explore.js';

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
