// Invariants of the committed asset. Color differences come from culori, not from the build's code.

import { converter, differenceCiede2000 } from 'culori';
import { readFileSync } from 'node:fs';
import { INDUSTRIES, MOODS, STYLES } from '../../../constants/tags.js';
import { hexesOfEntryId } from '../../../libs/library/entryId.js';
import { memoize } from '../../../libs/memoize.js';
import { nameKey } from '../../../libs/search/words.js';
import { isExcluded } from '../../../scripts/library/exclusions.js';
import { listEntries, openBundledLibrary } from '../../support/bundledLibrary.js';

// The package's CommonJS entry point has no usable export, so the test reads its JSON build.
const COLOR_NAMES_PATH = 'node_modules/color-name-list/dist/colornames.json';

const toLab = memoize(converter('lab65'));
const computeDeltaE = differenceCiede2000();
const listNames = (list) => list.map(({ name }) => name);

const entries = listEntries(openBundledLibrary());
const colors = entries.filter(({ kind }) => kind === 'color');
const palettes = entries
  .filter(({ kind }) => kind === 'palette')
  .map((palette) => ({ ...palette, labs: palette.hexes.map((hex) => toLab(hex)) }));

describe('counts', () => {
  test('there are more than 40,000 entries', () => {
    expect(entries.length).toBeGreaterThan(40_000);
  });

  test('there are more than 30,000 named colors', () => {
    expect(colors.length).toBeGreaterThan(30_000);
  });

  test.each([2, 3, 4, 5, 6, 7, 8])('at least 1,000 palettes have %i colors', (expectedCount) => {
    const matches = palettes.filter(({ hexes }) => hexes.length === expectedCount);
    expect(matches.length).toBeGreaterThanOrEqual(1000);
  });

  test('docs/library.md states the current counts', () => {
    const documentation = readFileSync('docs/library.md', 'utf8');
    expect(documentation).toContain(entries.length.toLocaleString('en-US'));
    expect(documentation).toContain(colors.length.toLocaleString('en-US'));
  });
});

describe('ids', () => {
  test('ids are unique', () => {
    expect(new Set(entries.map(({ id }) => id)).size).toBe(entries.length);
  });

  test('every id decodes to the colors of its entry', () => {
    const mismatches = entries.filter(({ id, hexes }) => `${hexesOfEntryId(id)}` !== `${hexes}`);
    expect(listNames(mismatches)).toEqual([]);
  });
});

describe('names', () => {
  test('names are unique after search normalization', () => {
    expect(new Set(listNames(entries).map(nameKey)).size).toBe(entries.length);
  });

  test('no name is on the exclusion list', () => {
    expect(listNames(entries).filter(isExcluded)).toEqual([]);
  });

  test('no palette name has a serial number or an unfilled placeholder', () => {
    expect(listNames(palettes).filter((name) => /\d$|[~*]|undefined/.test(name))).toEqual([]);
  });

  test('every color has the name and value that color-name-list gives it', () => {
    const sourceColors = JSON.parse(readFileSync(COLOR_NAMES_PATH, 'utf8'));
    const hexByName = new Map(sourceColors.map(({ name, hex }) => [name, hex.toUpperCase()]));
    const mismatches = colors.filter(({ name, hexes }) => hexByName.get(name) !== hexes[0]);
    expect(listNames(mismatches)).toEqual([]);
  });
});

describe.each([
  ['moods', MOODS],
  ['styles', STYLES],
  ['industries', INDUSTRIES]
])('%s', (kind, tags) => {
  test('every entry has one to three', () => {
    const invalid = entries.filter((entry) => entry[kind].length < 1 || entry[kind].length > 3);
    expect(listNames(invalid)).toEqual([]);
  });

  test('the asset uses exactly the tags that the filters offer', () => {
    expect(new Set(entries.flatMap((entry) => entry[kind]))).toEqual(new Set(tags));
  });

  test('every tag has palettes of every color count', () => {
    const combinations = palettes.flatMap((palette) =>
      palette[kind].map((tag) => `${tag} ${palette.colorCount}`)
    );
    expect(new Set(combinations).size).toBe(tags.length * 7);
  });
});

test('every entry has a synonym', () => {
  expect(listNames(entries.filter(({ synonyms }) => synonyms.length === 0))).toEqual([]);
});

describe('palettes', () => {
  test('no two palettes have the same set of colors', () => {
    const colorSets = palettes.map(({ hexes }) => hexes.toSorted().join());
    expect(new Set(colorSets).size).toBe(palettes.length);
  });

  test('the colors of each palette differ by at least 5 ΔE2000', () => {
    // The tolerance covers the rounding of the sRGB matrix in the two implementations.
    const minDeltaE = 5 - 0.01;
    const invalid = palettes.filter(({ labs }) =>
      labs.some((lab, index) =>
        labs.slice(index + 1).some((other) => computeDeltaE(lab, other) < minDeltaE)
      )
    );
    expect(listNames(invalid)).toEqual([]);
  });

  test('80% of palettes with four or more colors span at least 40 in CIELAB lightness', () => {
    const ranges = palettes
      .filter(({ labs }) => labs.length >= 4)
      .map(({ labs }) => labs.map(({ l }) => l))
      .map((lightnesses) => Math.max(...lightnesses) - Math.min(...lightnesses));
    expect(ranges.filter((range) => range >= 40).length / ranges.length).toBeGreaterThan(0.8);
  });
});
