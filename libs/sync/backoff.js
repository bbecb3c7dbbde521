const FIRST_WAIT_MS = 2000;
const LONGEST_WAIT_MS = 5 * 60 * 1000;

/** Doubles with each failure. The jitter keeps phones from returning to a server all at once. */
export function retryDelay(failures, random, retryAfterMs = 0) {
  const ceiling = Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** (failures - 1));
  return Math.max(retryAfterMs, ceiling * (0.5 + random() / 2));
}
