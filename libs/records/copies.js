import { MAX_TITLE_LENGTH } from '../../constants/limits.js';
import { clipText } from '../text/tidy.js';

// The server makes such copies too, and has no locale.
const CONFLICT_SUFFIX = '(other version)';

export const suffixedTitle = (title, suffix) =>
  `${clipText(title, MAX_TITLE_LENGTH - suffix.length - 1)} ${suffix}`;

/** The title of the version that lost when two devices changed one palette. */
export const conflictTitle = (title) => suffixedTitle(title, CONFLICT_SUFFIX);

export const isConflictCopy = ({ title }) => title.endsWith(CONFLICT_SUFFIX);

const fingerprint = ({ title, slots }) =>
  JSON.stringify([title, slots.map(({ hex, name, locked }) => [hex, name, locked])]);

export const isSameWork = (one, other) => fingerprint(one) === fingerprint(other);
