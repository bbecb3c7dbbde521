import { entryIdFor } from '../../libs/library/entryId.js';
import { generatedPalettes } from './generate/index.js';
import { createNameBook } from './names/nameBook.js';
import { createShelf } from './shelf.js';
import { namedColors } from './sources/namedColors.js';
import { publishedPalettes } from './sources/publishedPalettes.js';
import { describe } from './tags/index.js';
import { THEMES } from './themes.js';

function toEntry(draft) {
  const { name, hexes, quality, source, theme } = draft;
  return {
    id: entryIdFor(hexes),
    kind: hexes.length === 1 ? 'color' : 'palette',
    name,
    hexes,
    colorCount: hexes.length,
    ...describe(draft),
    quality,
    source,
    theme: theme?.id ?? null
  };
}

/**
 * Every LibraryEntry, the same on every run. Each also carries what only the build reads: its
 * `source`, and the `quality`, `theme` and `fit` that ranking is packed from.
 */
export function buildEntries() {
  const nameBook = createNameBook();
  const shelf = createShelf();
  const colors = namedColors(nameBook);
  return [
    ...colors,
    ...publishedPalettes(nameBook, shelf),
    ...generatedPalettes(THEMES, colors, nameBook, shelf)
  ].map(toEntry);
}
