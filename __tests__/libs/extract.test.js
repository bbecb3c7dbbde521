import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { colorDistance, rgbToHex } from '../../libs/color/index.js';
import { colorAt, decodePng, extractPalette, sampleSizeFor } from '../../libs/extract/index.js';
import { seededRandom } from '../../libs/random/index.js';
import { paint, pngOf, soften, uint32 } from '../support/images.js';

const photo = (name) => decodePng(readFileSync(`__tests__/fixtures/photos/${name}.png`));
const hexesOf = (image, count = 5) => extractPalette(image, count).map(({ hex }) => hex);
const inDisc = (x, y, centerX, centerY, radius) => Math.hypot(x - centerX, y - centerY) < radius;

function pixelAt({ data, width }, x, y) {
  return [...data.subarray((y * width + x) * 4, (y * width + x + 1) * 4)];
}

function expectSoundPalette(image, colors) {
  for (const { hex, samplePoint } of colors) {
    const [x, y] = [samplePoint.x * image.width, samplePoint.y * image.height];
    expect([x % 1, y % 1]).toEqual([expect.closeTo(0.5), expect.closeTo(0.5)]);
    const [r, g, b, alpha] = pixelAt(image, Math.floor(x), Math.floor(y));
    expect(hex).toBe(rgbToHex({ r, g, b }));
    expect(alpha).toBeGreaterThanOrEqual(64);
  }
  const shares = colors.map(({ share }) => share);
  expect(shares).toEqual([...shares].sort((a, b) => b - a));
  expect(shares.reduce((sum, share) => sum + share)).toBeCloseTo(1);
  expect(new Set(colors.map(({ hex }) => hex)).size).toBe(colors.length);
}

describe.each(['astronaut', 'chelsea', 'coffee', 'rocket'])('the photo %s', (name) => {
  const image = photo(name);

  test.each([2, 5, 8])('gives %i real pixels by share, the same each time', (count) => {
    const colors = extractPalette(image, count);
    expect(colors).toHaveLength(count);
    expectSoundPalette(image, colors);
    expect(extractPalette(image, count)).toEqual(colors);
  });

  test.each([
    [230, 30, 40],
    [20, 170, 180],
    [0, 150, 160],
    [0, 128, 128],
    [250, 210, 20]
  ])('in gray, gives up an accent of %i %i %i on 2%% of it', (r, g, b) => {
    const random = seededRandom(r);
    const radius = Math.sqrt((image.width * image.height * 0.02) / Math.PI);
    const gray = paint(image.width, image.height, (x, y) =>
      inDisc(x, y, 60, 70, radius)
        ? [r, g, b].map((level) => level + random() * 16 - 8)
        : Array(3).fill(pixelAt(image, x, y)[1])
    );
    const distances = hexesOf(gray).map((hex) => colorDistance(hex, rgbToHex({ r, g, b })));
    expect(Math.min(...distances)).toBeLessThan(3);
  });

  test('on a white ground gives exact white first, then its own colors', () => {
    const framed = paint(200, 200, (x, y) =>
      inDisc(x, y, 100, 65, 60) ? pixelAt(image, x, y) : '#FFFFFF'
    );
    const hexes = hexesOf(framed);
    expect(hexes).toHaveLength(5);
    expect(hexes[0]).toBe('#FFFFFF');
  });
});

describe('flat artwork', () => {
  const logo = (ground) =>
    paint(200, 160, (x, y) => {
      if (inDisc(x, y, 110, 80, 24)) return '#F4B400';
      if (inDisc(x, y, 70, 80, 44)) return '#E63946';
      return x > 100 && x < 180 && y > 30 && y < 130 ? '#000000' : ground;
    });

  test.each([0, 1, 2, 4])('gives its exact colors and no blends, blurred by %i px', (radius) => {
    const inks = ['#000000', '#E63946', '#F4B400'];
    expect(hexesOf(soften(logo('#FFFFFF'), radius), 8)).toEqual(['#FFFFFF', ...inks]);
    expect(hexesOf(soften(logo(null), radius), 8)).toEqual(inks);
  });

  test('with fewer slots than colors, still gives colors that it has', () => {
    const hexes = hexesOf(soften(logo('#FFFFFF'), 2), 3);
    expect(hexes.sort()).toEqual(['#000000', '#E63946', '#FFFFFF']);
  });

  test.each([
    ['#FFFFFF', '#FAFAFA'],
    ['#2040A0', '#2242A2']
  ])('keeps %s and %s apart, with their shares', (first, second) => {
    const image = soften(
      paint(200, 100, (x) => (x < 120 ? first : second)),
      1
    );
    expect(extractPalette(image, 5)).toMatchObject([
      { hex: first, share: expect.closeTo(0.6) },
      { hex: second, share: expect.closeTo(0.4) }
    ]);
  });

  test('keeps a gray area that lies between black and white', () => {
    const bands = paint(200, 100, (x) => (x < 110 ? '#FFFFFF' : x < 122 ? '#808080' : '#000000'));
    expect(hexesOf(soften(bands, 1))).toEqual(['#FFFFFF', '#000000', '#808080']);
  });

  test('finds the ink of thin lettering, and a mark on a thousandth of the image', () => {
    const image = paint(200, 200, (x, y) => {
      if (x >= 20 && x < 29 && y >= 20 && y < 29) return '#FF5500';
      return y > 80 && y < 120 && x % 12 < 3 ? '#23409A' : '#FFFFFF';
    });
    expect(hexesOf(soften(image, 1))).toEqual(['#FFFFFF', '#23409A', '#FF5500']);
  });

  test('ignores the overshoot of a sharp resampler at an edge', () => {
    const isOvershoot = (x) => [60, 61, 138, 139].includes(x);
    const image = paint(200, 100, (x) => {
      if (isOvershoot(x)) return '#282828';
      return x > 60 && x < 139 ? '#404040' : '#FFFFFF';
    });
    expect(hexesOf(image)).toEqual(['#FFFFFF', '#404040']);
  });

  test('keeps thin lines that are slightly darker than a distant area', () => {
    const image = paint(200, 100, (x) => {
      if (x < 60) return '#404040';
      return x > 100 && x % 12 < 2 ? '#282828' : '#FFFFFF';
    });
    expect(hexesOf(image)).toEqual(['#FFFFFF', '#404040', '#282828']);
  });

  test('puts each dot well inside its color', () => {
    const image = logo('#FFFFFF');
    for (const { hex, samplePoint } of extractPalette(image, 5)) {
      for (const step of [-0.03, 0.03]) {
        expect(colorAt(image, { ...samplePoint, x: samplePoint.x + step }).hex).toBe(hex);
        expect(colorAt(image, { ...samplePoint, y: samplePoint.y + step }).hex).toBe(hex);
      }
    }
  });

  test('sees every one-pixel stripe', () => {
    const stripes = ['#0000FF', '#00FF00', '#FF0000', '#FFFF00'];
    expect(hexesOf(paint(200, 150, (x) => stripes[x % 4])).sort()).toEqual(stripes);
  });
});

describe('small and see-through images', () => {
  test('one color gives one swatch', () => {
    expect(
      extractPalette(
        paint(1, 1, () => '#123456'),
        5
      )
    ).toEqual([{ hex: '#123456', share: 1, samplePoint: { x: 0.5, y: 0.5 } }]);
    expect(hexesOf(paint(200, 200, () => '#000000'))).toEqual(['#000000']);
  });

  test('two visible pixels are found among near-transparent ones', () => {
    const visible = { '7,191': '#FF0000', '150,3': '#0000FF' };
    const image = paint(200, 200, (x, y) => visible[`${x},${y}`] ?? [0, 255, 0, 20]);
    expect(hexesOf(image).sort()).toEqual(['#0000FF', '#FF0000']);
    expect(colorAt(image, { x: 0.5, y: 0.5 })).toBeNull();
  });

  test('a transparent or empty image gives no colors', () => {
    expect(hexesOf(paint(50, 50, () => null))).toEqual([]);
    expect(hexesOf(paint(0, 0, () => null))).toEqual([]);
  });

  test('any blocks of color at any size give a sound palette', () => {
    const level = fc.integer({ min: 0, max: 255 });
    const upTo = (max) => fc.integer({ min: 1, max });
    const inks = fc.array(fc.tuple(level, level, level, level), { maxLength: 12 });
    fc.assert(
      fc.property(
        upTo(70),
        upTo(70),
        upTo(20),
        upTo(8),
        inks,
        (width, height, block, count, more) => {
          const colors = ['#808080', ...more];
          const image = paint(
            width,
            height,
            (x, y) => colors[(Math.floor(x / block) + Math.floor(y / block) * 5) % colors.length]
          );
          const palette = extractPalette(image, count);
          expect(palette.length).toBeLessThanOrEqual(count);
          expectSoundPalette(image, palette);
        }
      ),
      { seed: 1, numRuns: 150 }
    );
  });
});

test('bad arguments are refused by name', () => {
  expect(() => extractPalette({ data: [1, 2, 3], width: 1, height: 1 }, 5)).toThrow(/four bytes/);
  expect(() =>
    extractPalette(
      paint(1, 1, () => '#000000'),
      0
    )
  ).toThrow(/whole number/);
});

test('a point past the border reads the pixel at the border', () => {
  const image = paint(2, 1, (x) => ['#FF0000', '#00FF00'][x]);
  expect(colorAt(image, { x: 1.4, y: -2 })).toEqual({
    hex: '#00FF00',
    samplePoint: { x: 0.75, y: 0.5 }
  });
});

test.each([
  [4032, 3024, 200, 150],
  [3024, 4032, 150, 200],
  [9000, 10, 200, 1],
  [16, 9, 16, 9]
])('a %i × %i photo is read at %i × %i', (width, height, ...size) => {
  expect(Object.values(sampleSizeFor({ width, height }))).toEqual(size);
});

test.each([
  ['sRGB', 0.43607, '#EA3323'],
  ['Display P3', 0.51512, '#FF0000']
])('a PNG with an %s profile gives the color that it shows', (_, redX, shown) => {
  const tagTable = [uint32(1), Buffer.from('rXYZ'), uint32(144), uint32(20)];
  const red = [Buffer.from('XYZ \0\0\0\0'), uint32(redX * 65536), Buffer.alloc(8)];
  const profile = Buffer.concat([Buffer.alloc(128), ...tagTable, ...red]);
  const [hex] = hexesOf(
    decodePng(
      pngOf(
        paint(4, 4, () => '#EA3323'),
        profile
      )
    )
  );
  expect(colorDistance(hex, shown)).toBeLessThan(0.2);
});
