import { entryIdFor } from '../../libs/library/entryId.js';
import { generatePalettes } from './generate/index.js';
import { createNameRegistry } from './names/nameRegistry.js';
import { createPaletteRegistry } from './paletteRegistry.js';
import { loadNamedColors } from './sources/namedColors.js';
import { loadPublishedPalettes } from './sources/publishedPalettes.js';
import { addAssociatedWords } from './tags/associations.js';
import { computeTags } from './tags/index.js';
import { THEMES } from './themes.js';

function toEntry(draft) {
  const { name, hexes, quality, source, theme } = draft;
  return {
    id: entryIdFor(hexes),
    kind: hexes.length === 1 ? 'color' : 'palette',
    name,
    hexes,
    colorCount: hexes.length,
    ...computeTags(draft),
    quality,
    source,
    theme: theme?.id ?? null
  };
}

/**
 * Builds every LibraryEntry deterministically. Each also has build-only fields: its `source`, and
 * the `quality`, `theme` and `fit` that ranking is computed from.
 */
export function buildEntries() {
  const nameRegistry = createNameRegistry();
  const paletteRegistry = createPaletteRegistry();
  const colors = loadNamedColors(nameRegistry);
  const palettes = [
    ...loadPublishedPalettes(nameRegistry, paletteRegistry),
    ...generatePalettes(THEMES, colors, nameRegistry, paletteRegistry)
  ];
  return [...colors.map(toEntry), ...addAssociatedWords(palettes.map(toEntry), colors)];
}
