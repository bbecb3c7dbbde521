/** One line, with single spaces and none at the ends. */
export const tidyText = (text) => text.replace(/[\s\p{Cc}]+/gu, ' ').trim();

/** Tidy text of at most `max` characters, never cut inside a surrogate pair. */
export const clipText = (text, max) => Array.from(tidyText(text)).slice(0, max).join('').trim();
