import { between } from '../../../libs/random/index.js';
import { getSwatch, mean } from '../swatch.js';
import { listColorTerms } from './colorTerms.js';

// Thresholds on a palette's mean OKLCH lightness and chroma.
const MIN_LIGHT_LIGHTNESS = 0.76;
const MAX_DARK_LIGHTNESS = 0.52;
const MIN_VIVID_CHROMA = 0.13;

// Each kind of name draws a random rank from its range, so kinds interleave but the best sort first.
const RANK_RANGES = { phrase: [0, 1], pattern: [0.2, 3], color: [1.5, 4], fallback: [4, 5] };
const NAMED_COLOR_COUNT = 2;

function classifyTone(hexes) {
  const swatches = hexes.map((hex) => getSwatch(hex));
  const lightness = mean(swatches, ({ l }) => l);
  if (lightness < MAX_DARK_LIGHTNESS) return 'dark';
  if (mean(swatches, ({ c }) => c) >= MIN_VIVID_CHROMA) return 'vivid';
  return lightness >= MIN_LIGHT_LIGHTNESS ? 'light' : null;
}

/** Candidate names for a palette, best first. Each contains the theme's title, for search. */
export function listThemedNames(theme, hexes, random) {
  const colorTerms = listColorTerms(hexes).slice(0, NAMED_COLOR_COUNT);
  const patterns = [...theme.patterns.any, ...(theme.patterns[classifyTone(hexes)] ?? [])];
  const fillColor = (pattern) => colorTerms.map((term) => pattern.replace('*', term));
  const namesByKind = {
    phrase: theme.phrases,
    pattern: patterns.filter((pattern) => !pattern.includes('*')),
    color: patterns.filter((pattern) => pattern.includes('*')).flatMap(fillColor),
    fallback: theme.phrases.flatMap((phrase) => fillColor(`${phrase} in *`))
  };
  return Object.entries(namesByKind)
    .flatMap(([kind, names]) =>
      names.map((name) => ({ name, rank: between(random, ...RANK_RANGES[kind]) }))
    )
    .sort((a, b) => a.rank - b.rank)
    .map(({ name }) => name);
}
