import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { unzipSync } from 'fflate';
import { scaleOf } from '../../../libs/scale/index.js';
import { CARD, planCard } from '../../../libs/swatches/card.js';
import { writeSwatches } from '../../../libs/swatches/index.js';

const NAMES = [
  "St. Patrick's Blue",
  '100 Mph',
  'Crème brûlée',
  'R&D <x>',
  '青',
  '🎨',
  'Two\nlines',
  null,
  'Blue',
  'Blue',
  'Blue 500',
  'blue 2',
  '500',
  '*/ a{} --> ]]>',
  '$a.{b}',
  'White'
];
const LABELS = [
  "St. Patrick's Blue",
  '100 Mph',
  'Crème brûlée',
  'R&D <x>',
  '青',
  '🎨',
  'Two lines',
  '#7774F1',
  'Blue',
  'Blue 2',
  'Blue 500',
  'blue 2 2',
  '500',
  '*/ a{} --> ]]>',
  '$a.{b}',
  'White'
];
const slots = NAMES.map((name, index) => ({
  name,
  hex: `#${(index * 0x1110b4 + 5).toString(16).padStart(6, '0').toUpperCase()}`
}));
const hexes = slots.map(({ hex }) => hex);
const TITLES = [...new Set(NAMES)];
const FORMATS = ['ase', 'swatches', 'gpl', 'tokens', 'tailwind', 'android'];

const hexesOf = ({ colors }) => colors.map(({ hex }) => hex);
const namesOf = ({ colors }) => colors.map(({ name }) => name);

describe('independent readers', () => {
  let results;
  beforeAll(() => {
    const files = TITLES.flatMap((title) =>
      FORMATS.map((format) => [
        format,
        Buffer.from(writeSwatches({ title, slots }, format)).toString('base64')
      ])
    );
    const script = join(__dirname, '../../support/readIndependently.js');
    results = JSON.parse(
      execFileSync(process.execPath, [script], { input: JSON.stringify(files) })
    );
  });

  test.each(TITLES.map((title, index) => [title, index]))(
    'open every format titled %j',
    (title, index) => {
      const [ase, procreate, gimp, tokens, tailwind, android] = results.slice(
        index * FORMATS.length
      );
      const shownTitle = title?.replace('\n', ' ') ?? 'Palette';

      for (const read of [ase, procreate, gimp])
        expect([read.title, hexesOf(read)]).toEqual([shownTitle, hexes]);
      for (const read of [ase, gimp]) expect(namesOf(read)).toEqual(LABELS);
      expect(hexesOf(tokens).sort()).toEqual(hexes);
      expect(hexesOf(android)).toEqual(hexes);
      expect(hexesOf(tailwind)).toEqual([
        ...hexes,
        ...hexes.flatMap((hex) => hexesOf({ colors: scaleOf(hex) }))
      ]);
      for (const read of [tokens, tailwind, android])
        expect(new Set(namesOf(read)).size).toBe(read.colors.length);
      for (const name of namesOf(android)) expect(name).toMatch(/^[a-z][a-z0-9_]*$/);
      // Tailwind's own colors stay as they are.
      expect(namesOf(tailwind).filter((name) => /^(white|blue-\d+)$/.test(name))).toEqual([]);
    }
  );
});

test.each(TITLES)('the title %j stays inside its comment', (title) => {
  const css = writeSwatches({ title, slots }, 'css');
  expect(css).toMatch(
    /^\/\* [^*<\n]* \*\/\n:root \{\n( {2}--[a-z][a-z0-9-]*: #[0-9A-F]{6};\n){16}\}\n$/
  );
  expect(new Set(css.match(/--[\w-]+:/g)).size).toBe(slots.length);
  expect(writeSwatches({ title, slots }, 'android').match(/--/g)).toHaveLength(2);
});

// ase-utils ignores the version, the count and the lengths.
test('ASE is right byte for byte', () => {
  const bytes = writeSwatches({ title: 'A', slots: [{ hex: '#FF0000', name: 'Red' }] }, 'ase');
  const expected = `41534546 0001 0000 00000003
    c001 00000006 0002 0041 0000
    0001 0000001c 0004 005200650064 0000 52474220 3f800000 00000000 00000000 0000
    c002 00000000`;
  expect(Buffer.from(bytes).toString('hex')).toBe(expected.replace(/\s/g, ''));
});

test('Procreate gets HSV, in a list', () => {
  const zip = unzipSync(writeSwatches({ title: 'A', slots: [{ hex: '#00FFFF' }] }, 'swatches'));
  expect(JSON.parse(Buffer.from(zip['Swatches.json']))).toEqual([
    { name: 'A', swatches: [{ hue: 0.5, saturation: 1, brightness: 1, alpha: 1, colorSpace: 0 }] }
  ]);
});

test('identifiers stay readable', () => {
  const css = writeSwatches({ title: 'Café Nº 9 by the sea', slots: slots.slice(0, 5) }, 'css');
  expect(css.match(/(?<=--cafe-no-9-)[\w-]+/g)).toEqual([
    'st-patricks-blue',
    '100-mph',
    'creme-brulee',
    'r-d-x',
    'color-5'
  ]);
});

test('the HEX list and the link', () => {
  const palette = { title: "R&D (it's #1)", slots: [{ hex: '#264653' }, { hex: '0f8' }] };
  expect(writeSwatches(palette, 'hex')).toBe('#264653\n#00FF88\n');
  expect(writeSwatches(palette, 'link')).toBe(
    'smalt://palette?title=R%26D%20%28it%27s%20%231%29&colors=264653-00FF88'
  );
});

test.each([
  ['an unknown format', slots, 'constructor', 'no format named'],
  ['a value that is no color', [{ hex: 'red;}' }], 'css', 'is not a color'],
  ['more than Procreate holds', [...slots, ...slots], 'swatches', 'at most 30']
])('refuses %s', (_, given, format, message) => {
  expect(() => writeSwatches({ title: 'A', slots: given }, format)).toThrow(message);
});

test('the card lists each pair that passes AA once, strongest first', () => {
  const { pairs, pixels } = planCard(['#777777', '#FFFFFF', '#000000', '#FFFFFF']);
  expect(pairs.map(({ first, second, label }) => [first, second, label])).toEqual([
    ['#FFFFFF', '#000000', '21.00'],
    ['#777777', '#000000', '4.69']
  ]);
  expect(pixels.height - planCard(['#777777', '#FFFFFF', '#000000']).pixels.height).toBe(
    CARD.band * 2
  );
});
