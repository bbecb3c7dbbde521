// How well an entry fits a word or a tag, from 0 to 1. Search ranks by it.
import { hexToLab } from '../../libs/color/index.js';
import { isFiller, wordsOf } from '../../libs/search/words.js';

// The share of the scale that each kind of hit gets.
const BANDS = { theme: [0.8, 1], name: [0.45, 0.8], tag: [0.01, 0.55], synonym: [0.01, 0.5] };

const SAMPLES = 96;
// Colors this far apart in CIELAB count about a third alike.
const LIKENESS_SPREAD = 18;

const within = ([low, high], share) => low + (high - low) * share;

export const qualityOf = (entry) => entry.quality ?? 0.5;

/** For each entry, from 0 to 1, how much its colors are like those of the rest of the group. */
export function likenesses(group) {
  const labLists = group.map(({ hexes }) => hexes.map(hexToLab));
  const all = labLists.flat();
  const samples = all.filter((_, at) => at % Math.ceil(all.length / SAMPLES) === 0);
  const densityAt = (p) =>
    samples.reduce((sum, q) => {
      const squared = (p.l - q.l) ** 2 + (p.a - q.a) ** 2 + (p.b - q.b) ** 2;
      return sum + Math.exp(-squared / LIKENESS_SPREAD ** 2);
    }, 0);
  const means = labLists.map(
    (labs) => labs.reduce((sum, lab) => sum + Math.sqrt(densityAt(lab)), 0) / labs.length
  );

  // A palette's colors are spread out, so it is held against the other palettes only.
  const best = {};
  group.forEach(({ kind }, at) => (best[kind] = Math.max(best[kind] ?? 1, means[at])));
  return group.map(({ kind }, at) => means[at] / best[kind]);
}

/** The fit of a palette that was made for this word, or 0. "Art" is only half of "art deco". */
function themeFit(entry, word) {
  const themeWords = wordsOf(entry.theme ?? '');
  if (!themeWords.includes(word)) return 0;
  return within(BANDS.theme, qualityOf(entry) - (themeWords.length > 1 ? 0.9 : 0));
}

export function nameFit(entry, word, likeness) {
  const words = wordsOf(entry.name).filter((other) => other === word || !isFiller(other));
  const isHead = words[words.length - 1] === word;
  const share = 0.45 * likeness + 0.35 * qualityOf(entry) + 0.15 / words.length + 0.05 * isHead;
  return Math.max(themeFit(entry, word), within(BANDS.name, share));
}

// Tags and synonyms are listed strongest first.
const strengthOf = (entry, list, item) => entry.fit?.[item] ?? 1 / (1 + list.indexOf(item) / 2);

export function tagFit(entry, kind, tag) {
  const isPalette = entry.kind === 'palette';
  const share =
    0.5 * strengthOf(entry, entry[kind], tag) + 0.4 * qualityOf(entry) + 0.1 * isPalette;
  return Math.max(themeFit(entry, tag), within(BANDS.tag, share));
}

export function synonymFit(entry, word, likeness) {
  const strength = strengthOf(entry, entry.synonyms.flatMap(wordsOf), word);
  const isTheme = themeFit(entry, word) > 0;
  const share = 0.3 * strength + 0.3 * qualityOf(entry) + 0.2 * likeness + 0.2 * isTheme;
  return within(BANDS.synonym, share);
}
