// Constants shared by the packer and the reader of the library asset. See docs/search.md.
import { INDUSTRIES, MOODS, STYLES } from '../../constants/tags.js';

export const FORMAT_VERSION = 2;

// One digit is one UTF-16 code unit, from "#" up to the first surrogate.
export const DIGIT_OFFSET = 0x23;
export const DIGIT_BASE = 0xd800 - DIGIT_OFFSET;

// A posting's fit is quantized to the digits that are ASCII, which engines store in one byte.
export const MAX_FIT = 0x7e - DIGIT_OFFSET;

// A node of the color tree is split until it has at most LEAF_SIZE points. Its radius is stored in
// units of 1 / RADIUS_SCALE ΔE2000.
export const LEAF_SIZE = 8;
export const RADIUS_SCALE = 32;

// The browse order starts with FRONT_PAGE_COUNT pages of equal quality, one for each day of a cycle.
export const FRONT_PAGE_COUNT = 21;
export const FRONT_PAGE_SIZE = 14;

export const TAGS = { moods: MOODS, styles: STYLES, industries: INDUSTRIES };
export const TAG_KINDS = Object.keys(TAGS);
