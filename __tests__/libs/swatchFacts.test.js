import { formatHex } from 'culori';
import { contrastRatio, hexToOklch, hueGap, rgbToHex } from '../../libs/color/index.js';
import { harmoniesOf } from '../../libs/harmony/index.js';
import { NOTATIONS, cmykToHex, hexToCmyk, spellColor } from '../../libs/notation/index.js';
import { scaleOf } from '../../libs/scale/index.js';

const LEVELS = [0, 1, 17, 64, 127, 128, 200, 238, 254, 255];
const GRID = LEVELS.flatMap((r) => LEVELS.flatMap((g) => LEVELS.map((b) => rgbToHex({ r, g, b }))));

describe('values', () => {
  test.each([
    [
      '#808080',
      [
        '#808080',
        'rgb(128, 128, 128)',
        'hsl(0, 0%, 50.2%)',
        'oklch(59.99% 0 0)',
        'lab(53.59 0 0)',
        'cmyk(0%, 0%, 0%, 50%)'
      ]
    ],
    [
      '#FF0000',
      [
        '#FF0000',
        'rgb(255, 0, 0)',
        'hsl(0, 100%, 50%)',
        'oklch(62.8% 0.2577 29.23)',
        'lab(54.29 80.8 69.89)',
        'cmyk(0%, 100%, 100%, 0%)'
      ]
    ]
  ])('of %s', (hex, expected) => {
    expect(NOTATIONS.map((notation) => spellColor(hex, notation))).toEqual(expected);
  });

  test.each(['rgb', 'hsl', 'oklch', 'lab'])('%s parses back to the same HEX', (notation) => {
    expect(GRID.map((hex) => formatHex(spellColor(hex, notation)).toUpperCase())).toEqual(GRID);
  });

  test('unrounded CMYK converts back', () =>
    expect(GRID.map((hex) => cmykToHex(hexToCmyk(hex)))).toEqual(GRID));
});

describe('scale', () => {
  test('runs from 50 to 950, and marks the step nearest to the color', () => {
    const nearestStep = (hex) =>
      scaleOf(hex)
        .filter(({ isNearest }) => isNearest)
        .map(({ step }) => step);
    expect(
      scaleOf('#23409A')
        .map(({ step }) => step)
        .join()
    ).toBe('50,100,200,300,400,500,600,700,800,900,950');
    expect(['#FFFFFF', '#2A9D8F', '#000000'].map(nearestStep)).toEqual([[50], [500], [950]]);
  });

  test('is even in lightness and keeps its hue, for any color', () => {
    const faulty = GRID.filter((hex) => {
      const tones = scaleOf(hex).map((tone) => hexToOklch(tone.hex));
      return tones.some(
        ({ l, c, h }, index) =>
          Math.abs(l - (0.97 - index * 0.073)) > 0.003 ||
          (c > 0.04 && hueGap(h, hexToOklch(hex).h) > 3)
      );
    });
    expect(faulty).toEqual([]);
  });

  test('600 always passes AA on white', () => {
    expect(
      Math.min(...GRID.map((hex) => contrastRatio(scaleOf(hex)[6].hex, '#FFFFFF')))
    ).toBeGreaterThan(4.5);
  });
});

describe('harmonies', () => {
  test('turn the color wheel', () => {
    expect(
      Object.fromEntries(harmoniesOf('#FF0000').map(({ scheme, hexes }) => [scheme, hexes]))
    ).toMatchObject({
      analogous: ['#FF0080', '#FF0000', '#FF8000'],
      complementary: ['#FF0000', '#00FFFF'],
      triadic: ['#FF0000', '#00FF00', '#0000FF']
    });
  });

  test('each holds the color once, and fits a free palette', () => {
    const isSound = (hex, hexes) =>
      hexes.includes(hex) && new Set(hexes).size === hexes.length && hexes.length <= 5;
    expect(
      GRID.filter((hex) => !harmoniesOf(hex).every(({ hexes }) => isSound(hex, hexes)))
    ).toEqual([]);
  });

  test('a gray has only its tones', () => {
    expect(harmoniesOf('#808080').map(({ scheme }) => scheme)).toEqual(['monochrome']);
  });
});
