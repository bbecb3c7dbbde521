import { hexToLab } from '../color/index.js';

/** In a mapping from source color to slot index, this keeps the source color. */
export const KEEP = -1;

const lightnessOf = (hex) => hexToLab(hex).l;

/** The colors' indexes from darkest to lightest, by CIELAB L*. */
export function lightnessOrder(hexes) {
  const lightness = hexes.map(lightnessOf);
  return hexes.map((_, index) => index).sort((a, b) => lightness[a] - lightness[b] || a - b);
}

/**
 * Pairs source colors with slots by lightness rank. When the counts differ the ranks are spread
 * evenly, so darkest meets darkest and lightest meets lightest. A lone color takes the nearest.
 */
export function autoMap(sourceColors, slotColors) {
  const slots = lightnessOrder(slotColors);
  if (sourceColors.length === 1) {
    const gap = (slot) => Math.abs(lightnessOf(slotColors[slot]) - lightnessOf(sourceColors[0]));
    return {
      [sourceColors[0]]: slots.reduce((best, slot) => (gap(slot) < gap(best) ? slot : best))
    };
  }
  const count = sourceColors.length;
  const slotRank = (rank) =>
    count > slots.length
      ? Math.floor(((rank + 0.5) * slots.length) / count)
      : Math.round((rank * (slots.length - 1)) / (count - 1));
  return Object.fromEntries(
    lightnessOrder(sourceColors).map((index, rank) => [sourceColors[index], slots[slotRank(rank)]])
  );
}

/** The `{ [sourceColor]: color }` that a mapping stands for. */
export const mappedColors = (mapping, slotColors) =>
  Object.fromEntries(
    Object.entries(mapping).map(([source, slot]) => [source, slotColors[slot] ?? source])
  );

/**
 * The mapping stored in `record` if it was made for `paletteKey`, otherwise the auto-map. An entry
 * whose slot index is out of range falls back to its auto-mapped slot.
 */
export function restoreMapping(record, paletteKey, slotColors) {
  const storedMapping = record.paletteKey === paletteKey ? record.mapping : {};
  return Object.fromEntries(
    Object.entries(autoMap(record.sourceColors, slotColors)).map(([source, autoIndex]) => [
      source,
      storedMapping[source] < slotColors.length ? storedMapping[source] : autoIndex
    ])
  );
}
