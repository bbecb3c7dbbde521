// An entry's fit for a word or a tag, from 0 to 1. Search ranks by it.
import { hexToLab } from '../../libs/color/index.js';
import { memoize } from '../../libs/memoize.js';
import { isFiller, wordsOf } from '../../libs/search/words.js';

// The range of fits for each kind of posting.
const FIT_RANGES = {
  theme: [0.8, 1],
  partialTheme: [0.62, 0.82],
  name: [0.4, 0.8],
  tag: [0.05, 0.68],
  synonym: [0.05, 0.68]
};

const MAX_SAMPLES = 64;
// The Gaussian kernel's bandwidth, in CIELAB units.
const BANDWIDTH = 18;

// Called for every posting, with few distinct arguments.
const getWords = memoize(wordsOf);
const getLab = memoize(hexToLab);

const scaleToRange = ([low, high], score) => low + (high - low) * score;

export const getQuality = (entry) => entry.quality ?? 0.5;

/**
 * How typical each entry's colors are of `group`, from 0 to 1: their kernel density among the
 * group's colors. Of the entries that mention "ocean", the blue ones score highest.
 */
export function getTypicalities(group) {
  const labLists = group.map(({ hexes }) => hexes.map((hex) => getLab(hex)));
  const labs = labLists.flat();
  const stride = Math.ceil(labs.length / MAX_SAMPLES);
  const samples = labs.filter((_, index) => index % stride === 0);
  const getDensity = (p) =>
    samples.reduce((sum, q) => {
      const squaredDistance = (p.l - q.l) ** 2 + (p.a - q.a) ** 2 + (p.b - q.b) ** 2;
      return sum + Math.exp(-squaredDistance / BANDWIDTH ** 2);
    }, 0);
  const means = labLists.map(
    (list) => list.reduce((sum, lab) => sum + Math.sqrt(getDensity(lab)), 0) / list.length
  );

  // A palette's colors are spread out, so each kind is normalized separately.
  const maxByKind = { color: 1, palette: 1 };
  group.forEach(({ kind }, index) => (maxByKind[kind] = Math.max(maxByKind[kind], means[index])));
  return group.map(({ kind }, index) => means[index] / maxByKind[kind]);
}

/** The fit of a palette generated for `word`, or 0. "art" is a partial theme of "art deco". */
function getThemeFit(entry, word) {
  const themeWords = getWords(entry.theme ?? '');
  if (!themeWords.includes(word)) return 0;
  const range = themeWords.length > 1 ? FIT_RANGES.partialTheme : FIT_RANGES.theme;
  return scaleToRange(range, getQuality(entry));
}

export function getNameFit(entry, word, typicality) {
  const words = getWords(entry.name).filter((other) => other === word || !isFiller(other));
  const isLastWord = words.at(-1) === word;
  const score =
    0.45 * typicality + 0.35 * getQuality(entry) + 0.15 / words.length + 0.05 * isLastWord;
  return Math.max(getThemeFit(entry, word), scaleToRange(FIT_RANGES.name, score));
}

// Tags and synonyms are listed strongest first.
const getStrength = (entry, list, item) =>
  Object.hasOwn(entry.fit ?? {}, item) ? entry.fit[item] : 1 / (1 + list.indexOf(item) / 2);

export function getTagFit(entry, kind, tag) {
  const isPalette = entry.kind === 'palette';
  const score =
    0.5 * getStrength(entry, entry[kind], tag) + 0.4 * getQuality(entry) + 0.1 * isPalette;
  return Math.max(getThemeFit(entry, tag), scaleToRange(FIT_RANGES.tag, score));
}

export function getSynonymFit(entry, word, typicality) {
  const synonymWords = entry.synonyms.flatMap((synonym) => getWords(synonym));
  const strength = getStrength(entry, synonymWords, word);
  const isPalette = entry.kind === 'palette';
  const score = 0.15 * strength + 0.3 * getQuality(entry) + 0.45 * typicality + 0.1 * isPalette;
  return scaleToRange(FIT_RANGES.synonym, score);
}
