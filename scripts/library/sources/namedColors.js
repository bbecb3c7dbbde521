import { colornames } from 'color-name-list';
import { colornames as favorites } from 'color-name-list/bestof';
import { nameKey } from '../../../libs/search/words.js';
import { PIGMENTS } from '../pigments.js';

const QUALITY = { everyday: 1, favorite: 0.7, other: 0.4 };

/** The real named colors whose names `nameRegistry` accepts. */
export function loadNamedColors(nameRegistry) {
  const everyday = new Set(PIGMENTS.map(({ title }) => nameKey(title)));
  const favorite = new Set(favorites.map(({ name }) => name));

  function qualityOf(name) {
    if (everyday.has(nameKey(name))) return QUALITY.everyday;
    return favorite.has(name) ? QUALITY.favorite : QUALITY.other;
  }

  return colornames
    .filter(({ name }) => nameRegistry.claim(name))
    .map(({ name, hex }) => ({
      name,
      hexes: [hex.toUpperCase()],
      quality: qualityOf(name),
      source: 'color-name-list'
    }));
}
