import { differenceCiede2000, hsl, lab65, lch65, wcagContrast } from 'culori';
import fc from 'fast-check';
import { explainHealth, scoreHealth } from '../../../libs/health/index.js';
import { hexToTone, labToTone, toneDistance, toneToHex } from '../../../libs/health/tone.js';
import strings from '../../../locales/en/health.json';
import { hexArbitrary } from '../../support/hexArbitrary.js';

const HARBOR = ['#264653', '#2A9D8F', '#E9C46A', '#F4A261', '#E76F51'];
const paletteArbitrary = fc.array(hexArbitrary, { minLength: 2, maxLength: 8 });

fc.configureGlobal({ seed: 4, numRuns: 60 });

const getSum = (values) => values.reduce((sum, value) => sum + value, 0);
const getMean = (values) => getSum(values) / values.length;
const getHueDistance = (first, second) => Math.abs(((first - second + 900) % 360) - 180);

// The documented definitions, unrounded, with culori and a brute-force search over rotations.
const REFERENCE_SCALES = {
  contrast(hexes) {
    const ratios = hexes.flatMap((hex, index) =>
      hexes.slice(0, index).map((other) => wcagContrast(hex, other))
    );
    return getMean(ratios.map((ratio) => (ratio >= 3 ? 100 : 0)));
  },

  harmony(hexes) {
    const colors = hexes
      .map((hex) => ({ hue: hsl(hex).h, chroma: lch65(hex).c }))
      .filter(({ chroma }) => chroma >= 8);
    if (colors.length === 0) return 100;
    const totalChroma = getSum(colors.map(({ chroma }) => chroma));
    let minAngle = Infinity;
    for (const offsets of [[0], [0, 180], [0, 150, 210], [0, 120, 240], [0, 90, 180, 270]]) {
      const tolerance = offsets.length === 1 ? 30 : 0;
      for (let rotation = 0; rotation < 360; rotation += 0.25) {
        const weightedAngles = colors.map(({ hue, chroma }) => {
          const distances = offsets.map((offset) => getHueDistance(hue, rotation + offset));
          return chroma * Math.max(0, Math.min(...distances) - tolerance);
        });
        minAngle = Math.min(minAngle, getSum(weightedAngles) / totalChroma);
      }
    }
    return 100 * (1 - minAngle / 30);
  },

  balance(hexes) {
    const residuals = hexes
      .map((hex) => lch65(hex).l)
      .sort((a, b) => a - b)
      .map((lightness, index) => lightness - (10 + (80 * index) / (hexes.length - 1)));
    const mean = getMean(residuals);
    return 100 - 3 * Math.sqrt(getMean(residuals.map((residual) => (residual - mean) ** 2)));
  },

  vibrancy: (hexes) => (100 * getMean(hexes.map((hex) => lch65(hex).c))) / 55
};

describe('scoreHealth', () => {
  test.each([
    [HARBOR, { contrast: 40, harmony: 67, balance: 61, vibrancy: 76 }],
    [['#000000', '#FFFFFF'], { contrast: 100, harmony: 100, balance: 70, vibrancy: 0 }],
    [['#FF0000', '#FF0000'], { contrast: 0, harmony: 100, balance: 0, vibrancy: 100 }]
  ])('scores %j as %j', (hexes, expected) => {
    expect(scoreHealth(hexes)).toEqual(expected);
  });

  // Rounding accounts for 0.5. The 0.25° rotation grid adds up to 0.42 to harmony.
  test.each([
    ['contrast', 0.501],
    ['harmony', 0.92],
    ['balance', 0.501],
    ['vibrancy', 0.501]
  ])('%s matches its definition within %d', (name, tolerance) => {
    fc.assert(
      fc.property(paletteArbitrary, (hexes) => {
        const expected = Math.min(100, Math.max(0, REFERENCE_SCALES[name](hexes)));
        expect(Math.abs(scoreHealth(hexes)[name] - expected)).toBeLessThan(tolerance);
      })
    );
  });
});

describe('explainHealth', () => {
  const findExplanation = (hexes, name) =>
    explainHealth(hexes).find((finding) => finding.name === name);

  test.each([
    [2, 100],
    [3, 100],
    [4, 83],
    [5, 80],
    [6, 80],
    [7, 76],
    [8, 75]
  ])('the contrast ceiling of %d slots is %d', (size, ceiling) => {
    expect(findExplanation(Array(size).fill('#000000'), 'contrast')).toMatchObject({ ceiling });
  });

  test.each([
    ['contrast', HARBOR, { reason: 'some', count: 6, pairs: 10 }],
    ['harmony', ['#000000', '#FFFFFF'], { reason: 'neutral' }],
    ['harmony', ['#FF0000', '#00FF00', '#0000FF'], { reason: 'fits', scheme: 'triadic' }],
    [
      'harmony',
      ['#FF0000', '#00FF00', '#0000FF', '#FF9900'],
      { reason: 'outlier', hex: '#FF9900', angle: 36 }
    ],
    ['balance', HARBOR, { reason: 'noDark' }],
    ['balance', ['#000000', '#555555'], { reason: 'noLight' }],
    ['balance', ['#666666', '#888888'], { reason: 'midtones' }],
    ['balance', ['#000000', '#050505', '#0A0A0A', '#FFFFFF'], { reason: 'bunched' }],
    ['vibrancy', HARBOR, { reason: 'lowestChroma', hex: '#264653' }]
  ])('explains %s of %j as %j', (name, hexes, expected) => {
    expect(findExplanation(hexes, name)).toMatchObject(expected);
  });

  test('every reason has a string', () => {
    fc.assert(
      fc.property(paletteArbitrary, (hexes) => {
        for (const { name, reason } of explainHealth(hexes)) {
          expect(strings[name]).toHaveProperty(reason === 'some' ? 'some_other' : reason);
        }
      }),
      { numRuns: 300 }
    );
  });
});

describe('tones', () => {
  test("labToTone inverts culori's Lab conversion", () => {
    fc.assert(
      fc.property(hexArbitrary, (hex) => {
        const { l, a, b } = lab65(hex);
        expect(toneToHex(labToTone(l, a, b))).toBe(hex);
      })
    );
  });

  test('labToTone preserves the L* of a point outside sRGB', () => {
    const axis = fc.integer({ min: -200, max: 200 });
    fc.assert(
      fc.property(fc.nat(100), axis, axis, (l, a, b) => {
        expect(labToTone(l, a, b).l).toBeCloseTo(l, 0);
      })
    );
  });

  test("toneDistance equals culori's ΔE2000", () => {
    const [first, second] = HARBOR;
    const expected = differenceCiede2000()(first, second);
    expect(toneDistance(hexToTone(first), hexToTone(second))).toBeCloseTo(expected, 5);
  });
});
