// The order of the page that Explore shows with no query.
import { hexToLab } from '../../libs/color/index.js';
import { seededRandom } from '../../libs/random/index.js';
import { qualityOf } from './packFit.js';

// Coprime with every column count, so that colors do not line up in one column.
const COLOR_EVERY = 7;
const LOOK_AHEAD = 10;
const LOOK_BACK = 6;
const SEED = 40000;

// A tile shows five colors best. Each repeat of a theme costs this much quality.
const BEST_COUNT = 5;
const COUNT_PENALTY = 0.06;
const REPEAT_PENALTY = 0.25;
const JITTER = 0.15;

function bestFirst(items, random) {
  const merit = ({ entry }) =>
    qualityOf(entry) - COUNT_PENALTY * Math.abs(entry.hexes.length - BEST_COUNT);
  const repeats = new Map();
  return items
    .sort((a, b) => merit(b) - merit(a))
    .map((item) => {
      const { theme } = item.entry;
      const earlier = repeats.get(theme) ?? 0;
      if (theme) repeats.set(theme, earlier + 1);
      return { ...item, score: merit(item) - REPEAT_PENALTY * earlier + JITTER * random() };
    })
    .sort((a, b) => b.score - a.score);
}

function meanLab(hexes) {
  const labs = hexes.map(hexToLab);
  return ['l', 'a', 'b'].map((axis) => labs.reduce((sum, lab) => sum + lab[axis], 0) / labs.length);
}

/** Every entry's index: good ones first, each unlike the few before it. */
export function browseOrder(entries) {
  const random = seededRandom(SEED);
  const items = entries.map((entry, index) => ({ entry, index, lab: meanLab(entry.hexes) }));
  const [colors, palettes] = ['color', 'palette'].map((kind) =>
    bestFirst(
      items.filter(({ entry }) => entry.kind === kind),
      random
    ).reverse()
  );

  const order = [];
  while (order.length < entries.length) {
    const isColorsTurn = order.length % COLOR_EVERY === COLOR_EVERY - 4 && colors.length > 0;
    const pile = isColorsTurn || palettes.length === 0 ? colors : palettes;
    const recent = order.slice(-LOOK_BACK);
    const gaps = pile
      .slice(-LOOK_AHEAD)
      .map(({ lab: [l, a, b] }) =>
        Math.min(...recent.map(({ lab }) => Math.hypot((l - lab[0]) / 2, a - lab[1], b - lab[2])))
      );
    order.push(...pile.splice(gaps.lastIndexOf(Math.max(...gaps)) - gaps.length, 1));
  }
  return order.map(({ index }) => index);
}
