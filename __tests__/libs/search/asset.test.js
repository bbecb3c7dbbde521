import { DIGIT_BASE } from '../../../libs/search/format.js';
import { openLibrary } from '../../../libs/search/index.js';
import { packLibrary, toAssetText } from '../../../scripts/library/pack.js';
import { packDigits } from '../../../scripts/library/packColumns.js';
import { SAMPLE_ENTRIES, packSampleLibrary } from '../../support/sampleLibrary.js';

const library = openLibrary(JSON.parse(Buffer.from(packSampleLibrary()).toString()));

test('every entry survives packing and UTF-8 encoding', () => {
  const expected = SAMPLE_ENTRIES.map(({ quality, theme, ...entry }) => entry);
  expect(expected.map(({ id }) => library.entryById(id))).toEqual(expected);
});

test('the asset does not depend on the order of its input', () => {
  expect(toAssetText(packLibrary(SAMPLE_ENTRIES.toReversed()))).toBe(packSampleLibrary());
});

test('packing rejects two entries with the same colors', () => {
  const [entry] = SAMPLE_ENTRIES;
  expect(() => packLibrary([entry, { ...entry, name: 'Copy' }])).toThrow('duplicate id c-005493');
});

test('packing rejects an index that needs more than one digit', () => {
  expect(() => packDigits([DIGIT_BASE])).toThrow(RangeError);
});

test.each([null, {}, { version: 1 }])('opening %j fails with the expected version', (data) => {
  expect(() => openLibrary(data)).toThrow('expected 2');
});

test('an id that is no longer listed keeps its colors and takes the nearest name', () => {
  expect(library.entryById('p-005494ffeedd')).toMatchObject({
    name: 'Ocean',
    hexes: ['#005494', '#FFEEDD']
  });
});

test('a malformed id gives null', () => {
  expect(library.entryById('c-12')).toBeNull();
});

test.each([-1, 0.5, SAMPLE_ENTRIES.length])('entryAt(%d) is undefined', (index) => {
  expect(library.entryAt(index)).toBeUndefined();
});

test('nearestName ignores a palette that has the exact color', () => {
  expect(library.nearestName('#00FF88')).toBe('Spring Green');
});
