import { retryDelay } from './backoff.js';
import { createCursorStore } from './cursors.js';
import { pullChanges } from './pull.js';
import { pushPending } from './push.js';

// How often an open app looks for what other devices did.
const POLL_MS = 30 * 1000;

/** Runs one round of push and pull at a time, and decides when the next is due. */
export function createSyncEngine({ api, session, records }, device) {
  const { storage, createStore, newId, random, schedule } = device;
  const state = createStore(() => ({ stalled: false }));
  const cursors = createCursorStore(storage, records);
  let running = null;
  let isDue = false;
  let isPaused = false;
  let failures = 0;
  let cancelTimer = () => {};

  /** Resolves to what stopped the round, or to null. */
  async function runRound() {
    const token = session.token();
    const round = {
      api,
      records,
      cursors,
      newId,
      ownerId: session.userId(),
      isCurrent: () => session.token() === token,
      onProgress: () => state.setState({ stalled: false })
    };
    try {
      await pushPending(round);
      await pullChanges(round);
      return null;
    } catch (error) {
      return error;
    }
  }

  async function runWhileDue() {
    let failure;
    do {
      isDue = false;
      failure = await runRound();
      state.setState({ stalled: Boolean(failure && session.token()) });
    } while (isDue && session.token());

    running = null;
    failures = state.getState().stalled ? failures + 1 : 0;
    if (session.token() && !isPaused) {
      const wait = failure ? retryDelay(failures, random, failure.details?.retryAfterMs) : POLL_MS;
      cancelTimer = schedule(run, wait);
    }
    return failure;
  }

  /** Syncs now, or again after the round under way. Resolves to the failure, if any. */
  function run() {
    cancelTimer();
    if (!session.token()) return Promise.resolve(null);
    isDue = true;
    running ??= runWhileDue();
    return running;
  }

  /** Syncs now with the backoff reset, as earlier failures say nothing about a new connection. */
  function handleReconnect() {
    failures = 0;
    return run();
  }

  /** Called at launch and on a return to the foreground. */
  function resume() {
    isPaused = false;
    return handleReconnect();
  }

  function pause() {
    isPaused = true;
    cancelTimer();
  }

  return { state, run, resume, pause, handleReconnect, clearCursor: cursors.clearCursor };
}
