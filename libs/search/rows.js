// Lays a search result out as the rows of Explore's list.
import { TAG_KINDS } from './format.js';

const SHELVES = ['ideas', ...TAG_KINDS];
const ROWS_BETWEEN_SHELVES = 3;

function tileRows(entries, columns, section) {
  const rows = [];
  for (let at = 0; at < entries.length; at += columns) {
    rows.push({ type: 'tiles', section, entries: entries.slice(at, at + columns) });
  }
  return rows;
}

const headed = (section, entries, columns) =>
  entries.length > 0 ? [{ type: 'heading', section }, ...tileRows(entries, columns, section)] : [];

/** One palette shown large, then tiles, with shelves of things to search for among the first. */
function browseRows(entries, columns) {
  const featured = entries[0]?.kind === 'palette' ? [{ type: 'featured', entry: entries[0] }] : [];
  const tiles = tileRows(entries.slice(featured.length), columns, 'matches');
  return featured.concat(
    tiles.flatMap((row, at) => {
      const shelf = SHELVES[at / ROWS_BETWEEN_SHELVES];
      return shelf ? [row, { type: 'shelf', shelf }] : row;
    })
  );
}

function matchRows({ isBrowsing, namedCount }, entries, columns) {
  if (isBrowsing) return browseRows(entries, columns);
  if (namedCount === 0) return tileRows(entries, columns, 'matches');
  return [
    ...tileRows(entries.slice(0, namedCount), columns, 'matches'),
    ...headed('nearest', entries.slice(namedCount), columns)
  ];
}

/** `entries` are the matches read so far. While there are more, the last row says so. */
export function rowsOf(result, entries, columns) {
  const rows = result.total === 0 ? [{ type: 'empty' }] : matchRows(result, entries, columns);
  if (entries.length < result.total) return [...rows, { type: 'more', shown: entries.length }];
  return [...rows, ...headed('related', result.related, columns)];
}
