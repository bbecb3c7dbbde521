import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { TAG_KINDS, readHex } from '../libs/search/index.js';

const DEBOUNCE_MS = 250;
// Every HEX is invalid on the way to its last digit, so the verdict waits for a real pause.
const UNFINISHED_HEX_MS = 1000;

const NOTHING_TYPED = { text: '', hex: '' };
const NO_CHIPS = { kind: 'all', moods: [], styles: [], industries: [], colorCount: null };

/** Explore's filters. `typed` is what its two fields show, and `query` is what is searched for. */
const useFilters = create(() => ({
  typed: NOTHING_TYPED,
  query: { ...NOTHING_TYPED, ...NO_CHIPS }
}));
export default useFilters;

let timer;

/** Searches now, for what is typed and with these changes. */
export function applyFilters(changes) {
  clearTimeout(timer);
  const { typed, query } = useFilters.getState();
  const next = { ...query, text: typed.text.trim(), hex: typed.hex.trim(), ...changes };
  next.hex = readHex(next.hex) ?? next.hex;
  if (!shallow(query, next)) useFilters.setState({ query: next });
}

/** `field` is "text" or "hex". */
export function typeInto(field, value) {
  useFilters.setState(({ typed }) => ({ typed: { ...typed, [field]: value } }));
  clearTimeout(timer);
  if (value === '') return applyFilters();
  const isUnfinished = (field === 'hex' || /^#\w*$/.test(value)) && !readHex(value);
  timer = setTimeout(() => applyFilters(), isUnfinished ? UNFINISHED_HEX_MS : DEBOUNCE_MS);
}

export function searchFor(text) {
  typeInto('text', text);
  applyFilters();
}

/** Leaves the HEX field showing its color in the normal form. */
export function finishHex() {
  applyFilters();
  useFilters.setState(({ typed, query }) => ({ typed: { ...typed, hex: query.hex } }));
}

export function toggleTag(kind, tag) {
  const chosen = useFilters.getState().query[kind];
  applyFilters({
    [kind]: chosen.includes(tag) ? chosen.filter((other) => other !== tag) : [...chosen, tag]
  });
}

// A single color has no count from 2 to 8, so the later of the two choices undoes the other.
export const chooseKind = (kind) =>
  applyFilters(kind === 'color' ? { kind, colorCount: null } : { kind });

export function chooseColorCount(colorCount) {
  const { kind } = useFilters.getState().query;
  applyFilters({ colorCount, kind: colorCount && kind === 'color' ? 'palette' : kind });
}

export const clearChips = () => applyFilters(NO_CHIPS);

/** Starts over, with only these filters. */
export function resetFilters(filters = {}) {
  useFilters.setState({ typed: NOTHING_TYPED });
  applyFilters({ ...NO_CHIPS, ...filters });
}

export const hasChips = (query) =>
  query.kind !== 'all' ||
  query.colorCount !== null ||
  TAG_KINDS.some((kind) => query[kind].length > 0);
