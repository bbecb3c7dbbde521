// An entry's id spells out its colors. Users save ids, and this way no rebuild, new source or
// renaming can make one mean other colors.

const ENTRY_ID = /^(?:c-[0-9a-f]{6}|p-(?:[0-9a-f]{6}){2,8})$/;

/** `c-b7410e` for a color, `p-b7410ef5e9d3` for a palette. */
export const entryIdFor = (hexes) =>
  `${hexes.length === 1 ? 'c' : 'p'}-${hexes.join('').replace(/#/g, '').toLowerCase()}`;

/** The colors that an id stands for, even if the library no longer lists it; null if malformed. */
export const hexesOfEntryId = (id) =>
  ENTRY_ID.test(id)
    ? id
        .slice(2)
        .match(/.{6}/g)
        .map((digits) => `#${digits.toUpperCase()}`)
    : null;
