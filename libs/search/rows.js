// Converts a search result to the rows of Explore's list.
import { TAG_KINDS } from './format.js';

const SUGGESTION_CATEGORIES = ['ideas', ...TAG_KINDS];
const SUGGESTION_INTERVAL = 3;

function createTileRows(entries, columnCount, section) {
  const rows = [];
  for (let start = 0; start < entries.length; start += columnCount) {
    const rowEntries = entries.slice(start, start + columnCount);
    rows.push({ type: 'tiles', section, columnCount, entries: rowEntries });
  }
  return rows;
}

/** A featured palette, then tiles, with a row of suggested searches at intervals. */
function createBrowseRows(entries, columnCount) {
  const featured = entries[0]?.kind === 'palette' ? [{ type: 'featured', entry: entries[0] }] : [];
  const tileRows = createTileRows(entries.slice(featured.length), columnCount, 'matches');
  return featured.concat(
    tileRows.flatMap((row, index) => {
      const category = SUGGESTION_CATEGORIES[index / SUGGESTION_INTERVAL];
      return category ? [row, { type: 'suggestions', category }] : row;
    })
  );
}

const prependHeading = (heading, rows) => (rows.length > 0 ? [heading, ...rows] : []);

function createMatchRows({ isBrowsing, namedCount, hex }, entries, columnCount) {
  if (isBrowsing) return createBrowseRows(entries, columnCount);
  if (namedCount === 0) return createTileRows(entries, columnCount, 'matches');
  const nearestRows = createTileRows(entries.slice(namedCount), columnCount, 'nearest');
  return [
    ...createTileRows(entries.slice(0, namedCount), columnCount, 'matches'),
    ...prependHeading({ type: 'nearestHeading', hex }, nearestRows)
  ];
}

/** `entries` are the matches loaded so far. While there are more, the last row is "loading". */
export function createRows(result, entries, columnCount) {
  const { total, related, correction } = result;
  const rows = createMatchRows(result, entries, columnCount);
  if (entries.length < total) return [...rows, { type: 'loading', loadedCount: entries.length }];
  const relatedRows = createTileRows(related, columnCount, 'related');
  return [...rows, ...prependHeading({ type: 'relatedHeading', correction }, relatedRows)];
}
