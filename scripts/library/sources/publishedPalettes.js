import { NUM_THEMES, asCSS } from '@thi.ng/color-palettes';
import * as cartocolor from 'cartocolor';
import chromotome from 'chromotome';
import colorbrewer from 'colorbrewer/index.es.js';
import { createRequire } from 'node:module';
import { MAX_SLOTS, MIN_SLOTS } from '../../../constants/limits.js';
import { normalizeHex } from '../../../libs/color/index.js';
import { listBlendNames, listRampNames } from '../names/described.js';

// They are named after brands and other people's works.
const LEFT_OUT_OF_CHROMOTOME = /^(hermes|bloomberg|hilda|juxtapoz|risograph)/;
const REPEATS_COLORBREWER = /^cb_/;

const QUALITY = { artist: 0.55, chart: 0.3 };

const byArtist = (source, nouns, words) => (colors) => ({
  source,
  colors,
  words,
  quality: QUALITY.artist,
  namesFor: (hexes) => listBlendNames(hexes, nouns)
});

const forCharts = (source, colors, isRamp) => ({
  source,
  colors,
  words: ['chart', 'map', 'data', isRamp ? 'gradient' : 'categorical'],
  quality: QUALITY.chart,
  namesFor: isRamp
    ? listRampNames
    : (hexes) => listBlendNames(hexes, ['Atlas', 'Legend', 'Chart', 'Map'])
});

const sizesOf = (scheme) =>
  Object.entries(scheme).flatMap(([size, colors]) => (/^\d+$/.test(size) ? [colors] : []));

function sanzoWada() {
  const combinations = [];
  for (const color of createRequire(import.meta.url)('dictionary-of-colour-combinations')) {
    for (const number of color.combinations) (combinations[number - 1] ??= []).push(color.hex);
  }
  return combinations.map(
    byArtist(
      'dictionary-of-colour-combinations',
      ['Kimono', 'Obi', 'Parasol', 'Fan'],
      ['wada', 'sanzo', 'japanese']
    )
  );
}

const thing = () =>
  Array.from({ length: NUM_THEMES }, (_, id) => asCSS(id)).map(
    byArtist('@thi.ng/color-palettes', ['Snapshot', 'Scene', 'Vignette', 'Collage'], ['photo'])
  );

const tome = () =>
  chromotome
    .getAll()
    .filter(({ name }) => !LEFT_OUT_OF_CHROMOTOME.test(name))
    .map(({ colors }) => colors)
    .map(byArtist('chromotome', ['Cutouts', 'Blocks', 'Shapes'], ['illustration', 'poster']));

function brewer() {
  const { schemeGroups, ...schemes } = colorbrewer;
  return Object.entries(schemes).flatMap(([id, scheme]) =>
    sizesOf(scheme).map((colors) =>
      forCharts('colorbrewer', colors, !schemeGroups.qualitative.includes(id))
    )
  );
}

const carto = () =>
  Object.entries(cartocolor)
    .filter(([id, scheme]) => scheme.tags && !REPEATS_COLORBREWER.test(id))
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .flatMap(([, scheme]) =>
      sizesOf(scheme).map((colors) =>
        forCharts('cartocolor', colors, !scheme.tags.includes('qualitative'))
      )
    );

/** The openly licensed palettes that people made, with their colors unchanged, under our names. */
export const loadPublishedPalettes = (nameRegistry, paletteRegistry) =>
  [...sanzoWada(), ...thing(), ...tome(), ...brewer(), ...carto()]
    .map(({ colors, ...palette }) => ({ ...palette, hexes: colors.map(normalizeHex) }))
    .filter(({ hexes }) => hexes.length >= MIN_SLOTS && hexes.length <= MAX_SLOTS)
    .filter(({ hexes }) => hexes.every(Boolean) && paletteRegistry.registerHexes(hexes))
    .map(({ namesFor, ...palette }) => ({
      ...palette,
      name: nameRegistry.claimFirst(namesFor(palette.hexes))
    }));
