// One color is often written in several notations, which convert to slightly different values.
import { colorDistance } from '../../color/index.js';
import { cmykToHex } from '../../notation/index.js';
import { startsWithNotation } from './labels.js';

// The ΔE2000 within which two notations are taken as one color.
const MAX_ROUNDING_DISTANCE = 2;
const MAX_PRINT_DISTANCE = 20;
// A brand guide lists up to four notations of a color: HEX, RGB, HSL and CMYK.
const NEIGHBOR_RANGE = 3;

const isWithinRounding = (first, second) => colorDistance(first, second) < MAX_ROUNDING_DISTANCE;

/** False if the later candidate is on another line that starts with a name of its own. */
function isSameEntry(first, second) {
  const { line } = first.start > second.start ? first : second;
  return first.line === second.line || line.isList || startsWithNotation(line);
}

function isNotationOf(candidate, neighbor) {
  if (neighbor.isCmyk || !isSameEntry(candidate, neighbor)) return false;
  if (!candidate.isCmyk)
    return !neighbor.isLabeled && isWithinRounding(candidate.hex, neighbor.hex);
  // The values were either chosen for a press or computed from the HEX value.
  return (
    colorDistance(candidate.hex, neighbor.hex) < MAX_PRINT_DISTANCE ||
    isWithinRounding(cmykToHex(candidate.cmyk), neighbor.hex)
  );
}

/** Drops each labeled RGB, HSL or CMYK value that restates a neighboring candidate. */
export const removeAlternateNotations = (candidates) =>
  candidates.filter((candidate, index) => {
    if (!candidate.isLabeled) return true;
    const firstIndex = Math.max(0, index - NEIGHBOR_RANGE);
    const neighbors = candidates.slice(firstIndex, index + NEIGHBOR_RANGE + 1);
    return !neighbors.some((neighbor) => isNotationOf(candidate, neighbor));
  });

/** Drops repeated HEX values, and a rounded `hsl()` that redeclares the name of a HEX value. */
export function removeRepeatedEntries(entries) {
  const hexes = new Set();
  const hexByName = new Map();
  return entries.filter(({ color: { hex, isFunction }, name }) => {
    if (hexes.has(hex)) return false;
    if (isFunction && hexByName.has(name) && isWithinRounding(hex, hexByName.get(name)))
      return false;
    hexes.add(hex);
    if (name && !isFunction) hexByName.set(name, hex);
    return true;
  });
}
