import { createRows, openLibrary } from '../../../libs/search/index.js';
import { packSampleLibrary } from '../../support/sampleLibrary.js';

const library = openLibrary(JSON.parse(packSampleLibrary()));

function listRowTypes(query, columnCount) {
  const result = library.search(query);
  return createRows(result, result.matches, columnCount).map((row) => row.section ?? row.type);
}

test('browsing starts with a featured palette and offers suggestions', () => {
  const expected = ['featured', 'matches', 'suggestions', 'matches', 'loading'];
  expect(listRowTypes({ limit: 5 }, 2)).toEqual(expected);
});

test('browsing colors features no palette', () => {
  expect(listRowTypes({ kind: 'color' }, 2)).not.toContain('featured');
});

test('the last page has no loading row', () => {
  expect(listRowTypes({ text: 'ocean' }, 3)).toEqual(['matches', 'matches']);
});

test('related entries follow the matches under a heading', () => {
  const expected = ['matches', 'relatedHeading', 'related', 'related'];
  expect(listRowTypes({ text: 'lavender' }, 6)).toEqual(expected);
});

test('the nearest colors follow the name matches under a heading', () => {
  const expected = ['matches', 'nearestHeading', 'nearest', 'loading'];
  expect(listRowTypes({ text: 'facade', limit: 3 }, 2)).toEqual(expected);
});
