export { filterByWords, wordsOfEntry, wordsOfPalette } from './filter.js';
export { companionFor, slotsToJoin } from './grow.js';
export { shuffleSlots } from './shuffle.js';
export { haveSameSlots, hexesOf, indexOfMostColorful, makeSlot, withHex } from './slot.js';
