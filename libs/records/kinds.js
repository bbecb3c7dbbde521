/** In the order of their upload: a collection follows the palettes that it names. */
export const KINDS = ['palettes', 'savedItems', 'collections'];

export const SOURCE_TYPES = ['photo', 'library', 'color', 'blank'];
export const STORED_HEX = /^#[0-9A-F]{6}$/;
export const MAX_SOURCE_REF_LENGTH = 200;
export const MAX_COLLECTION_SIZE = 10000;

/** How many earlier revisions an edit names. Forgetting one can cost a spare copy, never a save. */
export const MAX_REPLACED = 32;

export const RECORD_PATHS = {
  palettes: '/palettes',
  savedItems: '/saved-items',
  collections: '/collections'
};
