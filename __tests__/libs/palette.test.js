import { colorDistance, hexToOklch, hueGap, rgbToHex } from '../../libs/color/index.js';
import { hasEdits, makeDraft, parseDraft, withSlotMoved } from '../../libs/palette/draft.js';
import {
  companionFor,
  filterByWords,
  hexesOf,
  makeSlot,
  shuffleSlots,
  slotsToJoin,
  wordsOfPalette
} from '../../libs/palette/index.js';
import { seededRandom } from '../../libs/random/index.js';

const SEEDS = Array.from({ length: 300 }, (_, seed) => seed);

describe('shuffle', () => {
  test('keeps locked slots, and gives every other a new, distinct color', () => {
    for (const random of SEEDS.map(seededRandom)) {
      const before = Array.from({ length: 2 + Math.floor(random() * 7) }, () =>
        makeSlot(rgbToHex({ r: random() * 255, g: random() * 255, b: random() * 255 }), {
          name: 'Typed',
          locked: random() < 0.3
        })
      );
      const after = shuffleSlots(before, random);
      after.forEach((slot, index) => {
        if (before[index].locked) return expect(slot).toBe(before[index]);
        const others = after.filter((other) => other !== slot);
        expect(slot.name).toBeNull();
        expect(colorDistance(slot.hex, before[index].hex)).toBeGreaterThan(2);
        expect(Math.min(...others.map(({ hex }) => colorDistance(hex, slot.hex)))).toBeGreaterThan(
          6
        );
      });
    }
  });

  test('uses one analogous, complementary or triadic scheme around the locked hue', () => {
    const lockedHex = '#23409A';
    const hueOffsetsByScheme = {
      analogous: [0, 30, 60],
      complementary: [0, 180],
      triadic: [0, 120]
    };
    const schemeNames = SEEDS.map((seed) => {
      const hueGaps = hexesOf(slotsToJoin([lockedHex], 4, seededRandom(seed)))
        .map(hexToOklch)
        .filter(({ c }) => c > 0.03)
        .map(({ h }) => hueGap(h, hexToOklch(lockedHex).h));
      return Object.keys(hueOffsetsByScheme).find((name) =>
        hueGaps.every((gap) =>
          hueOffsetsByScheme[name].some((offset) => Math.abs(offset - gap) < 10)
        )
      );
    });
    expect(new Set(schemeNames)).toEqual(new Set(Object.keys(hueOffsetsByScheme)));
  });

  test('spreads lightness from dark to light', () => {
    for (const random of SEEDS.map(seededRandom)) {
      const levels = slotsToJoin([], 5, random).map(({ hex }) => hexToOklch(hex).l);
      expect(Math.max(...levels) - Math.min(...levels)).toBeGreaterThan(0.45);
    }
  });

  test.each(['#000000', '#FFFFFF', '#808080', '#E76F51'])('finds %s a companion', (hex) => {
    expect(colorDistance(hex, companionFor(hex))).toBeGreaterThan(15);
  });
});

describe('a draft', () => {
  const draft = makeDraft({
    title: 'Harbor',
    slots: ['#111111', '#222222', '#333333'].map((hex) => ({ hex }))
  });

  test('has edits only while it differs from where it started', () => {
    const slots = withSlotMoved(draft.slots, 0, 2);
    expect(hexesOf(slots)).toEqual(['#222222', '#333333', '#111111']);
    expect(hasEdits({ ...draft, slots })).toBe(true);
    expect(hasEdits({ ...draft, slots: withSlotMoved(slots, 2, 0) })).toBe(false);
  });

  test('reads back from its stored text', () => {
    expect(parseDraft(JSON.stringify(draft))).toEqual(draft);
  });

  test.each([null, '', '{"slots":', '{}', JSON.stringify({ ...draft, slots: [{}, {}] })])(
    'is not read from %j',
    (text) => expect(parseDraft(text)).toBeNull()
  );
});

test.each([
  ['creme', ['Crème brûlée']],
  ['0f8', ['Harbor']],
  ['#00ff88  HARB', ['Harbor']],
  ['buoy', ['Harbor']],
  ['null', []],
  [' ', ['Crème brûlée', 'Harbor']]
])('finds own palettes by %j', (query, titles) => {
  const palettes = [
    { title: 'Crème brûlée', slots: [makeSlot('#FFE39B')] },
    { title: 'Harbor', slots: [makeSlot('#00FF88', { name: 'Buoy' })] }
  ];
  expect(filterByWords(palettes, query, wordsOfPalette).map(({ title }) => title)).toEqual(titles);
});
