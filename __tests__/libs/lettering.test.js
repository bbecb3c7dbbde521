import fc from 'fast-check';
import { SYSTEM_FACE, isRightToLeft, createLettering } from '../../libs/lettering/index.js';
import { openTypefaces } from '../support/typefaces.js';

const faces = openTypefaces();
const TOLERANCE = 1e-6;

function fitTitle(title, { face = 'serif', isUppercase = false, width = 260, height = 96 } = {}) {
  return createLettering(faces, title).fitTitle(face, isUppercase, 0, width, height, 54);
}

const anyTitle = fc
  .string({
    unit: fc.constantFrom(...'WMil aeo -&ßÉñЖя東京、م🌙'),
    minLength: 1,
    maxLength: 60,
    size: 'max'
  })
  .filter((title) => title.trim() !== '');

const anyOptions = fc.record({
  face: fc.constantFrom(...Object.keys(faces)),
  width: fc.integer({ min: 100, max: 500 }),
  height: fc.integer({ min: 40, max: 150 })
});

const assertForAnyTitle = (predicate) =>
  fc.assert(fc.property(anyTitle, anyOptions, predicate), { seed: 6, numRuns: 300 });

describe('fitting a title', () => {
  test('stays inside the box', () => {
    assertForAnyTitle((title, options) => {
      const { lines, size, height } = fitTitle(title, options);
      const typeface = createLettering(faces, title).faceFor(options.face, lines.join(''));
      const widths = lines.map((line) => typeface.widthOf(line, 0) * size);
      expect(Math.max(...widths)).toBeLessThanOrEqual(options.width + TOLERANCE);
      expect(height).toBeLessThanOrEqual(options.height + TOLERANCE);
    });
  });

  test('drops no character', () => {
    const removeSpaces = (text) => text.replaceAll(' ', '');
    assertForAnyTitle((title, options) => {
      expect(removeSpaces(fitTitle(title, options).lines.join(''))).toBe(removeSpaces(title));
    });
  });

  test('sets a short title on one line at the maximum size', () => {
    expect(fitTitle('Duo')).toMatchObject({ lines: ['Duo'], size: 54 });
  });

  test('breaks a 60-character title into balanced lines', () => {
    expect(fitTitle('The Quiet Harbor Botanical Society of Northern Lights & Sons').lines).toEqual([
      'The Quiet Harbor',
      'Botanical Society of',
      'Northern Lights & Sons'
    ]);
  });

  test('measures the uppercase text, which can be longer', () => {
    expect(fitTitle('Maß', { isUppercase: true }).lines).toEqual(['MASS']);
  });

  test.each([
    ['a joined emoji', '👩🏽‍🎨'],
    ['a flag', '🇧🇷'],
    ['a Devanagari conjunct', 'क्षि']
  ])('never splits %s', (_, cluster) => {
    const { lines } = fitTitle(cluster.repeat(24), { width: 100, height: 150 });
    expect(lines.length).toBeGreaterThan(1);
    for (const line of lines) expect(line.replaceAll(cluster, '')).toBe('');
  });

  test('gives a zero-width title a finite size', () => {
    expect(fitTitle('\u200B')).toMatchObject({ size: 54, width: 0 });
  });
});

describe('typeface fallback', () => {
  test.each([
    ['the requested typeface', 'Étude Órgão', faces.serif],
    ['Inter', 'Привет', faces.bold],
    ['the system font', '東京の夜', SYSTEM_FACE]
  ])('selects %s for "%s"', (_, title, expected) => {
    expect(createLettering(faces, title).faceFor('serif', title)).toBe(expected);
  });
});

test.each(Object.keys(faces))('the %s typeface applies kerning', (name) => {
  const { widthOf } = faces[name];
  expect(widthOf('AV')).toBeLessThan(widthOf('A') + widthOf('V'));
});

test.each([
  ['12 مقهى', true],
  ['שלום Harbor', true],
  ['Harbor שלום', false],
  ['2024', false]
])('the first letter of "%s" sets right-to-left to %s', (text, expected) => {
  expect(isRightToLeft(text)).toBe(expected);
});
