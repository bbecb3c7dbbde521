import { BLACK } from '../color/index.js';
import { seededRandom } from '../random/index.js';
import { shuffleSlots } from './shuffle.js';
import { makeSlot } from './slot.js';

/** `count` new slots that go with `hexes`, which may be none. */
export function slotsToJoin(hexes, count, random) {
  const held = hexes.map((hex) => makeSlot(hex, { locked: true }));
  const blank = Array.from({ length: count }, () => makeSlot(BLACK));
  return shuffleSlots([...held, ...blank], random).slice(hexes.length);
}

/** A second color for a lone one, the same every time. */
export const companionFor = (hex) =>
  slotsToJoin([hex], 1, seededRandom(parseInt(hex.slice(1), 16)))[0].hex;
