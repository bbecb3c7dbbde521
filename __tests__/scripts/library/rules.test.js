import { entryIdFor, hexesOfEntryId } from '../../../libs/library/entryId.js';
import { seededRandom } from '../../../libs/random/index.js';
import { isExcluded } from '../../../scripts/library/exclusions.js';
import { orderColors } from '../../../scripts/library/generate/orderColors.js';
import { listSubstitutes, sampleRecipe } from '../../../scripts/library/generate/recipes.js';
import { createNameRegistry } from '../../../scripts/library/names/nameRegistry.js';
import { createPaletteRegistry } from '../../../scripts/library/paletteRegistry.js';
import { computeTags } from '../../../scripts/library/tags/index.js';
import { computeEmotions } from '../../../scripts/library/tags/traits.js';
import { THEMES } from '../../../scripts/library/themes.js';

describe('entry ids', () => {
  // Users save these ids, so the expected values must never change.
  test.each([
    [['#B7410E'], 'c-b7410e'],
    [['#B7410E', '#F5E9D3'], 'p-b7410ef5e9d3']
  ])('%j has the id %s', (hexes, expectedId) => {
    expect(entryIdFor(hexes)).toBe(expectedId);
  });

  test.each(['', 'c-b7410', 'p-b7410e', 'c-b7410ef5e9d3', `p-${'b7410e'.repeat(9)}`])(
    'the malformed id "%s" decodes to null',
    (id) => {
      expect(hexesOfEntryId(id)).toBeNull();
    }
  );
});

describe('exclusions', () => {
  test.each(['Barbie Pink', 'TIFFANY  blue', 'Orangina', 'VIC 20 Sky'])('excludes "%s"', (name) => {
    expect(isExcluded(name)).toBe(true);
  });

  test.each(['Rapeseed', 'Van Dyke Brown', 'Cocktail Green'])('keeps "%s"', (name) => {
    expect(isExcluded(name)).toBe(false);
  });
});

describe('name registry', () => {
  test('skips a name that is claimed under another spelling', () => {
    const registry = createNameRegistry();
    registry.claim('Grey Harbour');
    expect(registry.claimFirst(['Gray Harbor', 'Gray Coast'])).toBe('Gray Coast');
  });

  test('skips a name that repeats a word', () => {
    expect(createNameRegistry().claimFirst(['Birthday Day', 'Birthday Card'])).toBe(
      'Birthday Card'
    );
  });

  test('throws when no candidate is available', () => {
    expect(() => createNameRegistry().claimFirst(['Barbie Pink'])).toThrow('No available name');
  });
});

describe('palette registry', () => {
  const HEXES = ['#264653', '#2A9D8F', '#E9C46A'];

  function addAfterOriginal(hexes) {
    const registry = createPaletteRegistry();
    registry.registerHexes(HEXES);
    return registry.registerHexes(hexes);
  }

  test('rejects near-identical colors within a palette', () => {
    expect(createPaletteRegistry().registerHexes(['#264653', '#284855', '#E9C46A'])).toBe(false);
  });

  test('rejects a reordered near-duplicate', () => {
    expect(addAfterOriginal(['#EBC66D', '#284855', '#2C9F91'])).toBe(false);
  });

  test('accepts a palette that differs in one color', () => {
    expect(addAfterOriginal(['#264653', '#2A9D8F', '#E76F51'])).toBe(true);
  });
});

describe('generator', () => {
  test('a two-color recipe keeps the first pigment of its look', () => {
    const random = seededRandom(1);
    const invalidThemes = THEMES.filter((theme) => {
      const [look] = theme.looks;
      const substitutes = listSubstitutes(look, theme);
      const recipe = sampleRecipe({ look, substitutes, colorCount: 2, maxSwapCount: 1 }, random);
      return !recipe.includes(look.pigments[0]);
    });
    expect(invalidThemes.map(({ title }) => title)).toEqual([]);
  });

  test('orders a single-hue palette by lightness', () => {
    const hexes = ['#999999', '#000000', '#FFFFFF', '#555555'];
    expect(orderColors(hexes, true)).toEqual(['#000000', '#555555', '#999999', '#FFFFFF']);
  });
});

describe('tags', () => {
  // From the published formulas, for CIELAB (53.24, 80.09, 67.20): C = 104.55, h = 40.0.
  test.each([
    ['heat', 2.35],
    ['weight', 0.3],
    ['activity', 3.0]
  ])('the %s of pure red is %d', (axis, expected) => {
    expect(computeEmotions('#FF0000')[axis]).toBeCloseTo(expected, 1);
  });

  test.each([
    ['#F6761B', 'moods', 'warm'],
    ['#B7D1E6', 'moods', 'calm'],
    ['#39FF14', 'styles', 'neon'],
    ['#F9D3DD', 'styles', 'pastel'],
    ['#8F4A22', 'styles', 'earthy'],
    ['#16294D', 'industries', 'finance']
  ])('%s has %s that include "%s"', (hex, kind, expectedTag) => {
    expect(computeTags({ name: 'Untitled', hexes: [hex] })[kind]).toContain(expectedTag);
  });

  test('a color inherits the theme in its name when it matches that theme', () => {
    expect(computeTags({ name: 'Cappuccino', hexes: ['#6F4E37'] }).synonyms).toContain('coffee');
  });

  test('a color does not inherit a theme that it does not match', () => {
    const { synonyms } = computeTags({ name: 'Cappuccino', hexes: ['#2A52FF'] });
    expect(synonyms).not.toContain('coffee');
  });
});
