// The first palettes for a query must have the colors that its word describes.
import { converter } from 'culori';
import { THEMES } from '../../../scripts/library/themes.js';
import { openBundledLibrary } from '../../support/bundledLibrary.js';

const RESULT_COUNT = 20;

const library = openBundledLibrary();
const toOklch = converter('oklch');

const searchPalettes = (query) =>
  library.search({ ...query, kind: 'palette', limit: RESULT_COUNT }).matches;
const listResultColors = (query) =>
  searchPalettes(query).flatMap(({ hexes }) => hexes.map((hex) => toOklch(hex)));
const getShare = (items, predicate) => items.filter(predicate).length / items.length;

test.each([
  ['autumn', 0, 115],
  ['fire', 0, 100],
  ['coffee', 30, 100],
  ['forest', 105, 190],
  ['ocean', 165, 275],
  ['lavender', 265, 335],
  // These are not themes: the first is an alias, the others are words from color names.
  ['cappuccino', 30, 100],
  ['asparagus', 95, 165],
  ['redwood', 0, 75]
])('most chromatic colors for "%s" have an OKLCH hue from %i to %i', (text, minHue, maxHue) => {
  const chromaticColors = listResultColors({ text }).filter(({ c }) => c > 0.03);
  expect(getShare(chromaticColors, ({ h }) => h >= minHue && h <= maxHue)).toBeGreaterThan(0.7);
});

test.each([
  ['pastel', ({ l, c }) => l > 0.72 && c < 0.13],
  ['dark', ({ l }) => l < 0.5],
  ['light', ({ l }) => l > 0.8],
  ['vibrant', ({ c }) => c > 0.12],
  ['muted', ({ c }) => c < 0.09],
  ['neutral', ({ c }) => c < 0.05]
])('most colors for the style "%s" are within its OKLCH limits', (style, isWithinLimits) => {
  expect(getShare(listResultColors({ styles: [style] }), isWithinLimits)).toBeGreaterThan(0.75);
});

test('every theme title and alias returns a full page of palettes', () => {
  const words = THEMES.flatMap(({ title, aliases }) => [title, ...aliases]);
  expect(words.filter((text) => searchPalettes({ text }).length < RESULT_COUNT)).toEqual([]);
});

test.each([
  'black and gold',
  'coffee shop',
  'deep sea',
  'earth tones',
  'high contrast',
  'law firm'
])('the phrase "%s" returns a full page of palettes', (text) => {
  expect(searchPalettes({ text })).toHaveLength(RESULT_COUNT);
});
