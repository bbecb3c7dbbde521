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

/** The current index of the slot that was at `storedIndex`, found by color if it has moved. */
function findSlotIndex(storedIndex, storedColors, slotColors) {
  const color = storedColors[storedIndex];
  const hasMoved = slotColors[storedIndex] !== color && slotColors.includes(color);
  return hasMoved ? slotColors.indexOf(color) : storedIndex;
}

/**
 * The mapping that `record` stores for `paletteKey`, or the auto-map if it has none. An entry whose
 * slot index is out of range falls back to its auto-mapped slot.
 */
export function restoreMapping(record, paletteKey, slotColors) {
  const autoMapping = autoMap(record.sourceColors, slotColors);
  const stored = record.mappingsByPalette[paletteKey];
  if (!stored) return autoMapping;
  return Object.fromEntries(
    Object.entries(autoMapping).map(([source, autoIndex]) => {
      const slotIndex = findSlotIndex(stored.mapping[source], stored.slotColors, slotColors);
      return [source, slotIndex < slotColors.length ? slotIndex : autoIndex];
    })
  );
}
