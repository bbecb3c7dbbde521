import { hexToOklch } from '../color/index.js';

export const makeSlot = (hex, { name = null, locked = false, samplePoint = null } = {}) => ({
  hex,
  name,
  locked,
  samplePoint
});

/** The slot in another color, which no longer comes from its point in the photo. */
export const withHex = (slot, hex) =>
  hex === slot.hex ? slot : { ...slot, hex, samplePoint: null };

export const hexesOf = (slots) => slots.map(({ hex }) => hex);

export const haveSameSlots = (first, second) =>
  first.length === second.length &&
  first.every((slot, index) =>
    ['hex', 'name', 'locked'].every((key) => slot[key] === second[index][key])
  );

export function indexOfMostColorful(slots) {
  const chromas = slots.map(({ hex }) => hexToOklch(hex).c);
  return chromas.indexOf(Math.max(...chromas));
}
