import { between } from '../../../libs/random/index.js';
import { pigmentsIn } from '../pigments.js';
import { mean, swatchOf } from '../swatch.js';
import { pairsOf } from './described.js';

// In mean OKLCH lightness and chroma.
const LIGHT_FROM = 0.76;
const DARK_BELOW = 0.52;
const VIVID_FROM = 0.13;
const MUTED_BELOW = 0.06;

const ADJECTIVES = {
  vivid: ['Bright', 'Vivid'],
  light: ['Soft', 'Pale', 'Airy'],
  dark: ['Deep', 'Dusky'],
  muted: ['Faded', 'Hushed']
};

function tonesOf(hexes) {
  const swatches = hexes.map(swatchOf);
  const [lightness, chroma] = [mean(swatches, ({ l }) => l), mean(swatches, ({ c }) => c)];
  if (lightness < DARK_BELOW) return ['dark'];
  if (chroma >= VIVID_FROM) return ['vivid'];
  if (lightness >= LIGHT_FROM) return ['light'];
  return chroma < MUTED_BELOW ? ['muted'] : [];
}

// Each kind of name draws a place in line from its range, so the kinds mingle but the best lead.
const PLACES = {
  phrase: [0, 1],
  pattern: [0.1, 3],
  pigment: [0.2, 3],
  adjective: [0.4, 3],
  minorPigment: [3, 4],
  longer: [3.5, 5]
};

/** Names for a theme's palette, best first. All hold the theme's title, so that search finds it. */
export function themedNames(theme, hexes, random) {
  const tones = tonesOf(hexes);
  const adjectives = tones.flatMap((tone) => ADJECTIVES[tone]);
  const patterns = ['any', ...tones].flatMap((tone) => theme.patterns[tone] ?? []);
  const colors = pigmentsIn(hexes)
    .map(({ title }) => title.replace(`${theme.title} `, ''))
    .filter((color) => color !== theme.title);
  const [leads, others] = [colors.slice(0, 2), colors.slice(2)];
  const painted = (titles) =>
    titles.flatMap((title) =>
      patterns.filter((text) => text.includes('*')).map((text) => text.replace('*', title))
    );
  const placed = (names, [first, last]) =>
    names.map((name) => ({ name, place: between(random, first, last) }));

  return [
    ...placed(theme.phrases, PLACES.phrase),
    ...placed(
      patterns.filter((text) => !text.includes('*')),
      PLACES.pattern
    ),
    ...placed(painted(leads), PLACES.pigment),
    ...placed(
      adjectives.map((adjective) => `${adjective} ${theme.title}`),
      PLACES.adjective
    ),
    ...placed(painted(others), PLACES.minorPigment),
    ...placed(
      theme.phrases.flatMap((phrase) => leads.map((title) => `${phrase} in ${title}`)),
      PLACES.longer
    )
  ]
    .sort((a, b) => a.place - b.place)
    .map(({ name }) => name)
    .concat(pairsOf(hexes).map((pair) => `${theme.title} in ${pair}`));
}
