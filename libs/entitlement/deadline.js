import { CodedError } from '../errors.js';

// A purchase or a restore waits on a person, who may be typing a password.
export const PAYMENT_DEADLINE_MS = 90_000;
export const LOOKUP_DEADLINE_MS = 10_000;

/** Rejects with `timeout` if the store has not answered in time. The request itself goes on. */
export function withDeadline(request, milliseconds) {
  let timer;
  const deadline = new Promise((_, reject) => {
    const giveUp = () => reject(new CodedError('timeout', 'The store did not answer in time.'));
    timer = setTimeout(giveUp, milliseconds);
  });
  return Promise.race([request, deadline]).finally(() => clearTimeout(timer));
}
