import { isFiller, wordsOf } from '../../../libs/search/words.js';
import { nearestPigment, pigmentsIn } from '../pigments.js';
import { THEMES } from '../themes.js';
import { industryScores, moodScores, styleScores } from './rules.js';
import { themesInName } from './themesInName.js';
import { traitsOf } from './traits.js';

const MOST_TAGS = 3;
const TAG_FROM = 0.36;

// A theme's word for a mood or a style needs some support from the colors; an industry needs none.
const COLOR_SHARE = 0.7;
const THEME_SHARE = { moods: 0.3, styles: 0.3, industries: 0.6 };

const MOST_FAMILIES = 3;
const MOST_PIGMENTS = 3;

const themeById = new Map(THEMES.map((theme) => [theme.id, theme]));

function strongestTags(scores, themeShare, themes) {
  const strengthOf = (tag) =>
    themes.some(({ id }) => id === tag)
      ? 1
      : COLOR_SHARE * scores[tag] + themeShare * themes.some(({ tags }) => tags.includes(tag));
  return Object.keys(scores)
    .map((tag) => [tag, Math.min(1, strengthOf(tag))])
    .sort((a, b) => b[1] - a[1])
    .filter(([, strength], place) => place === 0 || (place < MOST_TAGS && strength >= TAG_FROM));
}

/** The color words for these colors: the commonest families, then the most colorful pigments. */
function colorWords(hexes) {
  const pigments = pigmentsIn(hexes);
  const countOf = (family) => hexes.filter((hex) => nearestPigment(hex).family === family).length;
  const families = [...new Set(pigments.map(({ family }) => family))];
  return [
    ...families.sort((a, b) => countOf(b) - countOf(a)).slice(0, MOST_FAMILIES),
    // Half of "hot-pink" or "duck-egg" would match the wrong searches.
    ...pigments.slice(0, MOST_PIGMENTS).flatMap(({ id }) => (id.includes('-') ? [] : id))
  ];
}

/**
 * The moods, styles, industries and synonyms of a draft entry, each strongest first, and `fit`,
 * the strength of each tag.
 */
export function describe({ name, hexes, theme, words = [] }) {
  const ownThemes = theme ? [theme] : [];
  const themes = hexes.length === 1 ? themesInName(name, hexes[0]) : ownThemes;
  const traits = traitsOf(hexes);
  const [moods, styles] = [moodScores(traits), styleScores(traits)];
  const scores = { moods, styles, industries: industryScores(traits, { ...moods, ...styles }) };

  const description = { fit: {} };
  for (const [kind, themeShare] of Object.entries(THEME_SHARE)) {
    const tags = strongestTags(scores[kind], themeShare, themes);
    description[kind] = tags.map(([tag]) => tag);
    for (const [tag, strength] of tags) description.fit[tag] = strength;
  }

  const synonyms = [
    ...themes.flatMap(({ id }) => wordsOf(id)),
    ...(theme?.aliases ?? words),
    ...colorWords(hexes),
    themeById.get(description.moods[0]).aliases[0]
  ];
  return { ...description, synonyms: [...new Set(synonyms)].filter((word) => !isFiller(word)) };
}
