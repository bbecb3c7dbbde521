import { isFiller, wordsOf } from '../../../libs/search/words.js';
import { findNearestPigment, listPigments } from '../pigments.js';
import { THEMES } from '../themes.js';
import { scoreIndustryTags, scoreModifiers, scoreMoodTags, scoreStyleTags } from './rules.js';
import { findThemesInName } from './themesInName.js';
import { computeTraits } from './traits.js';

const MAX_TAG_COUNT = 3;
const MIN_TAG_STRENGTH = 0.36;
const MIN_MODIFIER_SCORE = 0.6;

// A theme's mood or style needs some support from the colors to pass; its industry needs none.
const COLOR_WEIGHT = 0.7;
const THEME_WEIGHTS = { moods: 0.3, styles: 0.3, industries: 0.6 };

const MAX_FAMILY_COUNT = 3;
const MAX_PIGMENT_COUNT = 3;

const themeById = new Map(THEMES.map((theme) => [theme.id, theme]));

/** Returns `[tag, strength]` pairs, strongest first. There is always at least one. */
function selectTags(scores, themeWeight, themes) {
  const getStrength = (tag) =>
    themes.some(({ id }) => id === tag)
      ? 1
      : COLOR_WEIGHT * scores[tag] + themeWeight * themes.some(({ tags }) => tags.includes(tag));
  return Object.keys(scores)
    .map((tag) => [tag, Math.min(1, getStrength(tag))])
    .sort((a, b) => b[1] - a[1])
    .slice(0, MAX_TAG_COUNT)
    .filter(([, strength], index) => index === 0 || strength >= MIN_TAG_STRENGTH);
}

/** The most frequent hue families of `hexes`, then the pigments with the highest chroma. */
function listColorWords(hexes) {
  const pigments = listPigments(hexes);
  const countColors = (family) =>
    hexes.filter((hex) => findNearestPigment(hex).family === family).length;
  const families = [...new Set(pigments.map(({ family }) => family))];
  return [
    ...families.sort((a, b) => countColors(b) - countColors(a)).slice(0, MAX_FAMILY_COUNT),
    // One word of "hot-pink" or "duck-egg" would match unrelated queries.
    ...pigments.slice(0, MAX_PIGMENT_COUNT).flatMap(({ id }) => (id.includes('-') ? [] : id))
  ];
}

const listModifiers = (traits) =>
  Object.entries(scoreModifiers(traits))
    .filter(([, score]) => score >= MIN_MODIFIER_SCORE)
    .flatMap(([phrase]) => wordsOf(phrase));

/**
 * The moods, styles, industries and synonyms of a draft entry, each strongest first, and `fit`,
 * the strength of each tag.
 */
export function computeTags({ name, hexes, theme, look, words = [] }) {
  const paletteThemes = theme ? [theme] : [];
  const themes = hexes.length === 1 ? findThemesInName(name, hexes[0]) : paletteThemes;
  const traits = computeTraits(hexes);
  const [moods, styles] = [scoreMoodTags(traits), scoreStyleTags(traits)];
  const scores = { moods, styles, industries: scoreIndustryTags(traits, moods, styles) };

  const tagFields = { fit: {} };
  for (const [kind, themeWeight] of Object.entries(THEME_WEIGHTS)) {
    const tags = selectTags(scores[kind], themeWeight, themes);
    tagFields[kind] = tags.map(([tag]) => tag);
    for (const [tag, strength] of tags) tagFields.fit[tag] = strength;
  }

  const synonyms = [
    ...themes.flatMap(({ id }) => wordsOf(id)),
    ...(theme?.aliases ?? words),
    ...listColorWords(hexes),
    themeById.get(tagFields.moods[0]).aliases[0],
    ...(traits.isPalette ? listModifiers(traits) : []),
    ...wordsOf(look?.name ?? '')
  ];
  return { ...tagFields, synonyms: [...new Set(synonyms)].filter((word) => !isFiller(word)) };
}
