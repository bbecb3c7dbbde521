import { formatHex, oklch, wcagContrast } from 'culori';
import fc from 'fast-check';
import {
  ROLES,
  assignRoles,
  blendKeepingHue,
  cycleRole,
  findIllegibleGrounds,
  createPaint
} from '../../libs/roles/index.js';

const HARBOR = ['#E63946', '#F1FAEE', '#A8DADC', '#457B9D', '#1D3557'];
const MIDNIGHT = ['#0D1B2A', '#1B263B', '#415A77', '#3A0F2E', '#14532D'];

const createColorArbitrary = (min, max) =>
  fc
    .array(fc.integer({ min, max }), { minLength: 3, maxLength: 3 })
    .map((channels) => formatHex(`rgb(${channels.join(' ')})`).toUpperCase());

const anyColor = createColorArbitrary(0, 255);

// The dark, mid-tone and pastel ranges give palettes in which no two colors pass AA.
const anyPalette = fc.oneof(
  ...[
    anyColor,
    createColorArbitrary(0, 70),
    createColorArbitrary(95, 145),
    createColorArbitrary(200, 255)
  ].map((color) => fc.array(color, { minLength: 2, maxLength: 8 }))
);

const anyRole = fc.constantFrom(...ROLES);
const anyRoleExceptText = anyRole.filter((role) => role !== 'text');

const assertProperty = (...args) => fc.assert(fc.property(...args), { seed: 6, numRuns: 150 });

const cycleRoles = (hexes, roles) =>
  roles.reduce((overrides, role) => cycleRole(hexes, overrides, role), {});

describe('for any palette of 2 to 8 colors', () => {
  test('every role and chart series is a valid color', () => {
    assertProperty(anyPalette, (hexes) => {
      const paint = createPaint(hexes);
      for (const hex of [...ROLES.map((role) => paint[role]), ...paint.series]) {
        expect(hex).toMatch(/^#[0-9A-F]{6}$/);
      }
    });
  });

  test('the initial text role passes AA on the background and the surface', () => {
    assertProperty(anyPalette, (hexes) => {
      const { text, background, surface } = assignRoles(hexes);
      expect(wcagContrast(text, background)).toBeGreaterThanOrEqual(4.5);
      expect(wcagContrast(text, surface)).toBeGreaterThanOrEqual(4.5);
    });
  });

  test('the text role is a palette color whenever one passes', () => {
    assertProperty(anyPalette, (hexes) => {
      const { text, background, surface } = assignRoles(hexes);
      const isLegible = (hex) =>
        wcagContrast(hex, background) >= 4.5 && wcagContrast(hex, surface) >= 4.5;
      expect(hexes.includes(text)).toBe(hexes.some(isLegible));
    });
  });

  test('small text passes AA on any ground, however the other roles are cycled', () => {
    assertProperty(anyPalette, fc.array(anyRoleExceptText), anyColor, (hexes, roles, ground) => {
      const paint = createPaint(hexes, cycleRoles(hexes, roles));
      for (const hex of [ground, paint.background, paint.surface]) {
        const inks = [
          paint.getTextColor(hex),
          paint.getMutedTextColor(hex),
          paint.tintOn(hex, paint.primary)
        ];
        for (const ink of inks) expect(wcagContrast(ink, hex)).toBeGreaterThanOrEqual(4.5);
      }
    });
  });

  test('large text passes AA large on any ground', () => {
    assertProperty(anyPalette, anyColor, (hexes, ground) => {
      expect(
        wcagContrast(createPaint(hexes).getTextColor(ground, true), ground)
      ).toBeGreaterThanOrEqual(3);
    });
  });

  test('charts get at least five series', () => {
    assertProperty(anyPalette, (hexes) => {
      expect(new Set(createPaint(hexes).series).size).toBeGreaterThanOrEqual(5);
    });
  });

  test('every tap changes the role, given two distinct colors', () => {
    assertProperty(anyPalette, fc.array(anyRole), anyRole, (hexes, earlierRoles, role) => {
      fc.pre(new Set(hexes).size > 1);
      const overrides = cycleRoles(hexes, earlierRoles);
      const nextOverrides = cycleRole(hexes, overrides, role);
      expect(assignRoles(hexes, nextOverrides)[role]).not.toBe(assignRoles(hexes, overrides)[role]);
    });
  });
});

describe('initial assignment', () => {
  test('a light palette uses its lightest color as background and its most vivid as primary', () => {
    expect(assignRoles(HARBOR)).toMatchObject({
      background: '#F1FAEE',
      text: '#1D3557',
      primary: '#E63946'
    });
  });

  test('a dark palette uses its darkest color as background', () => {
    expect(assignRoles(MIDNIGHT).background).toBe('#0D1B2A');
  });

  test('a cream background gets a lighter surface', () => {
    const { background, surface } = assignRoles(['#FEFAE0', '#BC6C25']);
    expect(oklch(surface).l).toBeGreaterThan(oklch(background).l);
  });

  test('a white background gets a darker surface', () => {
    expect(oklch(assignRoles(['#FFFFFF', '#BC6C25']).surface).l).toBeLessThan(0.98);
  });
});

describe('cycling', () => {
  test('visits the palette in order', () => {
    const primaries = [1, 2, 3, 4].map(
      (tapCount) => assignRoles(HARBOR, cycleRoles(HARBOR, Array(tapCount).fill('primary'))).primary
    );
    expect(primaries).toEqual(HARBOR.slice(1));
  });

  test('removes the override after a full cycle', () => {
    expect(cycleRoles(HARBOR, Array(HARBOR.length).fill('primary'))).toEqual({});
  });

  test('swaps a brand color that becomes the background with the previous background', () => {
    expect(assignRoles(HARBOR, { background: '#E63946' }).primary).toBe('#F1FAEE');
  });

  test('keeps an illegible text override and reports it', () => {
    const paint = createPaint(HARBOR, { text: '#A8DADC' });
    expect(paint.getTextColor(paint.background)).toBe('#A8DADC');
    expect(findIllegibleGrounds(paint)).toEqual(['background', 'surface']);
  });
});

test('blending blue into yellow stays blue', () => {
  const blended = oklch(blendKeepingHue('#FFD23F', '#1D3FBB', 0.5));
  expect(Math.abs(blended.h - oklch('#1D3FBB').h)).toBeLessThan(2);
  expect(blended.c).toBeGreaterThan(0.1);
});
