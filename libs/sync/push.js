import { purge, put, recordsOf } from '../records/index.js';

// Phones open about this many connections to one host.
const PARALLEL_REQUESTS = 6;
// Answers are stored a wave at a time, so a large upload redraws lists a few dozen times in all.
const WAVE_SIZE = 60;

/** The write that makes the device agree with a record from the server. */
export const accept = (kind, record) =>
  record.deleted ? purge(kind, record.id) : put(kind, { ...record, syncState: 'synced' });

// 401 ends the session, and 408 and 429 are retried. Any other 4xx rejects this record only.
const isRefusal = ({ details }) =>
  details?.status >= 400 && details.status < 500 && ![401, 408, 429].includes(details.status);

function settle(tables, { kind, record, winner }) {
  const current = tables[kind].get(record.id);
  // An edit made during the push stays pending.
  if (current?.revision !== record.revision || current.ownerId !== record.ownerId) return [];
  return [winner ? accept(kind, winner) : put(kind, { ...current, syncState: 'failed' })];
}

async function pushWave(wave, { api, records, isCurrent }) {
  const answers = [];
  let failure = null;

  async function drain() {
    while (wave.length > 0 && !failure && isCurrent()) {
      const { kind, record } = wave.shift();
      try {
        answers.push({ kind, record, winner: await api.pushRecord(kind, record) });
      } catch (error) {
        if (isRefusal(error)) answers.push({ kind, record, winner: null });
        else failure = error;
      }
    }
  }

  await Promise.all(Array.from({ length: PARALLEL_REQUESTS }, drain));
  await records.change((tables) => answers.flatMap((answer) => settle(tables, answer)));
  if (failure) throw failure;
}

/** Sends the owner's pending records, and throws when the rest must wait for another try. */
export async function pushPending(round) {
  const pending = recordsOf(round.records.state.getState(), round.ownerId, 'pending');
  for (let start = 0; start < pending.length && round.isCurrent(); start += WAVE_SIZE) {
    await pushWave(pending.slice(start, start + WAVE_SIZE), round);
    round.onProgress();
  }
}
