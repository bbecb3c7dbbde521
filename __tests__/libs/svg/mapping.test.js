import { KEEP, autoMap, mappedColors, restoreMapping } from '../../../libs/svg/index.js';

const GRAYS = ['#111111', '#444444', '#777777', '#AAAAAA', '#DDDDDD'];
const WHITE_AND_BLACK = ['#FFFFFF', '#000000'];

describe('autoMap', () => {
  test('ranks by L*, although these colors have equal HSL lightness', () => {
    expect(autoMap(['#FFFF00', '#0000FF', '#FF0000'], ['#777777', '#EEEEEE', '#111111'])).toEqual({
      '#0000FF': 2,
      '#FF0000': 0,
      '#FFFF00': 1
    });
  });

  test('spreads fewer source colors over all slots', () => {
    expect(Object.values(autoMap(GRAYS.slice(0, 3), GRAYS))).toEqual([0, 2, 4]);
  });

  test('divides more source colors evenly among the slots', () => {
    expect(Object.values(autoMap(GRAYS.slice(0, 4), WHITE_AND_BLACK))).toEqual([1, 1, 0, 0]);
  });

  test('maps a single source color to the nearest lightness', () => {
    expect(autoMap(['#A0A0B0'], GRAYS)).toEqual({ '#A0A0B0': 3 });
  });

  test('returns an empty mapping for no source colors', () => {
    expect(autoMap([], GRAYS)).toEqual({});
  });
});

test('mappedColors resolves KEEP to the source color', () => {
  expect(mappedColors({ '#FF0000': KEEP, '#0000FF': 1 }, GRAYS)).toEqual({
    '#FF0000': '#FF0000',
    '#0000FF': '#444444'
  });
});

describe('restoreMapping', () => {
  const mapping = { '#000000': 3, '#FFFFFF': KEEP };
  const record = {
    sourceColors: ['#000000', '#FFFFFF'],
    mappingsByPalette: { first: { mapping, slotColors: GRAYS } }
  };

  test('follows a color to its new index after a reorder', () => {
    expect(restoreMapping(record, 'first', GRAYS.toReversed())).toEqual({
      '#000000': 1,
      '#FFFFFF': KEEP
    });
  });

  test('returns the stored mapping for the same palette', () => {
    expect(restoreMapping(record, 'first', GRAYS)).toEqual(mapping);
  });

  test('auto-maps for another palette', () => {
    expect(restoreMapping(record, 'second', GRAYS)).toEqual({ '#000000': 0, '#FFFFFF': 4 });
  });

  test('auto-maps only the entries whose slot was removed', () => {
    expect(restoreMapping(record, 'first', WHITE_AND_BLACK)).toEqual({
      '#000000': 1,
      '#FFFFFF': KEEP
    });
  });
});
