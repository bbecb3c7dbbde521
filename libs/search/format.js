// What the packer and the reader of the library asset agree on. docs/search.md has the layout.
import { INDUSTRIES, MOODS, STYLES } from '../../constants/tags.js';

export const FORMAT_VERSION = 1;

// Numbers are fixed-width digits in the ASCII characters from "#" to "~".
export const ZERO = 35;
export const BASE = 92;

// A hit is an entry's index followed by these bits, which say how well it fits the word or tag.
export const FIT_BITS = 10;
export const MAX_FIT = 2 ** FIT_BITS - 1;

// A ball of the color tree is split in half until it holds this many colors or fewer.
export const LEAF_SIZE = 8;
export const RADIUS_STEPS = 32;

export const TAGS = { moods: MOODS, styles: STYLES, industries: INDUSTRIES };
export const TAG_KINDS = Object.keys(TAGS);
