import { colorDistance } from '../../../libs/color/index.js';
import { remapForHealth, scoreHealth, weakScores } from '../../../libs/health/index.js';
import { hexesOf, makeSlot } from '../../../libs/palette/index.js';
import {
  DISTRIBUTIONS,
  generatePalettes,
  getMeanDistance,
  getMinScore,
  lockFirstSlots
} from '../../support/healthPalettes.js';

const SEED = 2;
const HARBOR = ['#264653', '#2A9D8F', '#E9C46A', '#F4A261', '#E76F51'];

const createSlots = (hexes, lockCount = 0) =>
  lockFirstSlots(
    hexes.map((hex) => makeSlot(hex)),
    lockCount
  );

const remapPalettes = (palettes) =>
  palettes.map((slots) => ({ slots, remapped: remapForHealth(slots) }));

const getMinSeparation = (hexes) =>
  Math.min(
    ...hexes.flatMap((hex, index) =>
      hexes.slice(0, index).map((other) => colorDistance(hex, other))
    )
  );

describe.each(DISTRIBUTIONS)('unlocked %s palettes', (distribution) => {
  let results;
  beforeAll(() => {
    results = remapPalettes(generatePalettes(distribution, 21, SEED));
  });

  test('reach 70 on every score', () => {
    expect(results.filter(({ remapped }) => getMinScore(remapped) < 70)).toEqual([]);
  });

  test('have colors at least 5 ΔE apart', () => {
    expect(results.filter(({ remapped }) => getMinSeparation(hexesOf(remapped)) < 5)).toEqual([]);
  });
});

test.each([
  ['random', 10],
  ['muted', 14]
])('the median %s palette moves by less than %d ΔE', (distribution, limit) => {
  const distances = remapPalettes(generatePalettes(distribution, 49, SEED))
    .map(({ slots, remapped }) => getMeanDistance(slots, remapped))
    .sort((a, b) => a - b);
  expect(distances[24]).toBeLessThan(limit);
});

test.each(['#000000', '#FFFFFF', '#777777', '#00FFFF'])('eight slots of %s reach 70', (hex) => {
  expect(getMinScore(remapForHealth(createSlots(Array(8).fill(hex))))).toBeGreaterThanOrEqual(70);
});

test('a palette whose nearest tier sizes cannot be balanced reaches 70', () => {
  const hexes = ['#4D312A', '#F1C8BD', '#C3A8A1', '#63382C', '#653C31', '#E4A99A', '#5C2E22'];
  expect(getMinScore(remapForHealth(createSlots(hexes)))).toBeGreaterThanOrEqual(70);
});

test('the result is deterministic', () => {
  expect(remapForHealth(createSlots(HARBOR))).toEqual(remapForHealth(createSlots(HARBOR)));
});

test('a healthy palette is returned unchanged', () => {
  const healthy = remapForHealth(createSlots(HARBOR));
  expect(remapForHealth(healthy)).toBe(healthy);
});

test('slot names are preserved', () => {
  const slots = HARBOR.map((hex) => makeSlot(hex, { name: hex }));
  expect(remapForHealth(slots).map(({ name }) => name)).toEqual(HARBOR);
});

describe('with locks', () => {
  let results;
  beforeAll(() => {
    const palettes = DISTRIBUTIONS.flatMap((distribution) =>
      generatePalettes(distribution, 14, SEED)
    );
    results = remapPalettes(palettes.map((slots, index) => lockFirstSlots(slots, 1 + (index % 4))));
  });

  test('locked slots are unchanged', () => {
    for (const { slots, remapped } of results) {
      expect(remapped.filter(({ locked }) => locked)).toEqual(slots.filter(({ locked }) => locked));
    }
  });

  test('the lowest score never decreases', () => {
    expect(
      results.filter(({ slots, remapped }) => getMinScore(remapped) < getMinScore(slots))
    ).toEqual([]);
  });

  test('a fully locked palette is returned unchanged', () => {
    const slots = createSlots(HARBOR, HARBOR.length);
    expect(remapForHealth(slots)).toBe(slots);
  });

  test.each(['#0B0902', '#F8FCF8'])('unlocked copies of a locked %s are separated', (hex) => {
    const remapped = remapForHealth(createSlots(Array(7).fill(hex), 2));
    expect(getMinSeparation(hexesOf(remapped).slice(1))).toBeGreaterThanOrEqual(5);
  });

  test('an unreachable score does not keep the others under 70', () => {
    const remapped = remapForHealth(createSlots(['#FF0000', '#FF9999', '#777777'], 2));
    expect(weakScores(scoreHealth(hexesOf(remapped)))).toEqual(['contrast']);
  });

  test.each([
    ['a distant hue', ['#754B62', '#9F10CB'], 1],
    ['a different tier', ['#96B7B0', '#5569A9'], 1],
    ['a narrow luminance range', ['#37259F', '#DDEBFF', '#A26F5D'], 2]
  ])('finds a solution that requires %s', (_, hexes, lockCount) => {
    expect(getMinScore(remapForHealth(createSlots(hexes, lockCount)))).toBeGreaterThanOrEqual(70);
  });
});
