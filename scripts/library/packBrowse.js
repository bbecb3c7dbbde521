// The order of the entries that Explore shows with no query.
import { hexToLab } from '../../libs/color/index.js';
import { seededRandom } from '../../libs/random/index.js';
import { FRONT_PAGE_COUNT, FRONT_PAGE_SIZE } from '../../libs/search/format.js';
import { getAppeal } from './packAppeal.js';

// One entry in COLOR_INTERVAL is a single color. The interval is coprime with every column count,
// so that colors do not line up in one column.
const COLOR_INTERVAL = 7;
const COLOR_OFFSET = 4;

// The next entry is the one of the best CANDIDATE_COUNT that differs most from the last RECENT_COUNT.
const CANDIDATE_COUNT = 12;
const RECENT_COUNT = 6;

// The theme of each front page's first palette, which Explore shows as the palette of the day.
const FEATURED_THEMES = [
  'terracotta',
  'ocean',
  'cherry blossom',
  'havana',
  'dusk',
  'lagoon',
  'golden hour',
  'provence',
  'coral',
  'tuscany',
  'mountain',
  'bali',
  'peony',
  'santorini',
  'mid century',
  'lotus',
  'sunset',
  'amalfi',
  'rose gold',
  'iceland',
  'sunrise'
];

const THEME_REPEAT_PENALTY = 0.15;
const JITTER = 0.04;
const SEED = 40000;

/** Sorts by ascending appeal, so that the best item is on top of the stack. */
function createStack(items, random) {
  const countByTheme = new Map();
  return items
    .toSorted((a, b) => b.appeal - a.appeal)
    .map((item) => {
      const repeatCount = countByTheme.get(item.theme) ?? 0;
      if (item.theme) countByTheme.set(item.theme, repeatCount + 1);
      const score = item.appeal - THEME_REPEAT_PENALTY * repeatCount + JITTER * random();
      return { ...item, score };
    })
    .sort((a, b) => a.score - b.score);
}

function getMeanLab(hexes) {
  const labs = hexes.map(hexToLab);
  return ['l', 'a', 'b'].map((axis) => labs.reduce((sum, lab) => sum + lab[axis], 0) / labs.length);
}

function getDissimilarity(first, second) {
  if (first.theme && first.theme === second.theme) return 0;
  const [l, a, b] = first.lab.map((value, axis) => value - second.lab[axis]);
  return Math.hypot(l / 2, a, b);
}

/** Moves the next item from `stacks` to the end of `sequence`, if any is left. */
function appendNext(sequence, { colors, palettes }) {
  const isColorPosition = sequence.length % COLOR_INTERVAL === COLOR_OFFSET && colors.length > 0;
  const stack = isColorPosition || palettes.length === 0 ? colors : palettes;
  const recent = sequence.slice(-RECENT_COUNT);
  const distances = stack
    .slice(-CANDIDATE_COUNT)
    .map((item) => Math.min(...recent.map((other) => getDissimilarity(item, other))));
  const offsetFromEnd = distances.lastIndexOf(Math.max(...distances)) - distances.length;
  sequence.push(...stack.splice(offsetFromEnd, 1));
}

/** Removes and returns the best of `palettes` that has `theme`, or else the best of all. */
function takeFeatured(palettes, theme) {
  const index = palettes.findLastIndex((item) => item.theme === theme);
  return index >= 0 ? palettes.splice(index, 1) : palettes.splice(-1);
}

/** Every entry's index: the front pages, then the rest by descending appeal. */
export function getBrowseOrder(entries) {
  const random = seededRandom(SEED);
  const items = entries.map((entry, index) => ({
    index,
    kind: entry.kind,
    theme: entry.theme,
    appeal: getAppeal(entry),
    lab: getMeanLab(entry.hexes)
  }));
  const selectKind = (kind) => items.filter((item) => item.kind === kind);
  const stacks = {
    colors: createStack(selectKind('color'), random),
    palettes: createStack(selectKind('palette'), random)
  };

  const frontPages = Array.from({ length: FRONT_PAGE_COUNT }, (_, day) =>
    takeFeatured(stacks.palettes, FEATURED_THEMES[day])
  );
  // Filled round-robin, so that the pages are equally good.
  for (let position = 1; position < FRONT_PAGE_SIZE; position++) {
    for (const page of frontPages) appendNext(page, stacks);
  }

  const order = frontPages.flat();
  while (order.length < entries.length) appendNext(order, stacks);
  return order.map(({ index }) => index);
}
