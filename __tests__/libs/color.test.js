import { differenceCiede2000, lab65, oklch } from 'culori';
import { THEMES } from '../../constants/theme.js';
import {
  colorDistance,
  contrastRatio,
  hexToHsl,
  hexToLab,
  hexToOklch,
  hslToHex,
  hueGap,
  inkFor,
  normalizeHex,
  oklchToHex,
  rgbToHex
} from '../../libs/color/index.js';
import { seededRandom } from '../../libs/random/index.js';

const random = seededRandom(1);
const COLORS = [
  ...['#000000', '#FFFFFF', '#808080', '#010101', '#FEFFFF', '#FF0000', '#0000FF', '#FFFF00'],
  ...Array.from({ length: 2000 }, () =>
    rgbToHex({ r: random() * 255, g: random() * 255, b: random() * 255 })
  )
];

test.each([
  ['0f8', '#00FF88'],
  ['#0F8', '#00FF88'],
  ['aAbBcC', '#AABBCC'],
  [' #23409a\n', '#23409A']
])('normalizes %j', (text, hex) => expect(normalizeHex(text)).toBe(hex));

test.each(['', '#', 'red', 'fade', '12345', '#12345678', '##123', '12 34 56', 'ggg', null, 123])(
  'refuses %j as a HEX',
  (text) => expect(normalizeHex(text)).toBeNull()
);

test('HSL and OKLCH lead back to the same color', () => {
  expect(COLORS.map((hex) => hslToHex(hexToHsl(hex)))).toEqual(COLORS);
  expect(COLORS.map((hex) => oklchToHex(hexToOklch(hex)))).toEqual(COLORS);
});

test('hslToHex uses the full precision of the lightness', () => {
  expect(hslToHex({ h: 0, s: 0, l: 73.501 / 255 })).toBe('#4A4A4A');
});

test('Lab and ΔE2000 agree with culori', () => {
  const reference = differenceCiede2000();
  const errors = COLORS.flatMap((hex, index) => [
    ...['l', 'a', 'b'].map((axis) => Math.abs(hexToLab(hex)[axis] - lab65(hex)[axis])),
    Math.abs(colorDistance(hex, COLORS.at(index - 1)) - reference(hex, COLORS.at(index - 1)))
  ]);
  expect(Math.max(...errors)).toBeLessThan(0.001);
});

test('a color outside sRGB keeps its lightness and hue', () => {
  const { l, h } = oklch(oklchToHex({ l: 0.7, c: 0.4, h: 200 }));
  expect(l).toBeCloseTo(0.7, 2);
  expect(hueGap(h, 200)).toBeLessThan(1);
});

test('ink meets AA on every color', () => {
  expect(COLORS.filter((hex) => contrastRatio(hex, inkFor(hex)) < 4.5)).toEqual([]);
});

test.each(Object.keys(THEMES))('the %s theme passes its own contrast test', (name) => {
  const { colors } = THEMES[name];
  const tones = ['accent', 'danger', 'success', 'warning'];
  const pairs = [
    ...['ground', 'panel', 'sunken'].flatMap((ground) =>
      ['text', 'muted', ...tones].map((ink) => [ink, ground])
    ),
    ...tones.flatMap((tone) => [tone, 'text', 'muted'].map((ink) => [ink, `${tone}Soft`])),
    ['onHeader', 'header'],
    ['onAccent', 'accent'],
    ['onInverse', 'inverse']
  ];
  expect(pairs.filter(([ink, ground]) => contrastRatio(colors[ink], colors[ground]) < 4.5)).toEqual(
    []
  );
});
