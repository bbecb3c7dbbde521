import { useStore } from 'zustand';
import { countUnsent, planRetry } from '../libs/records/index.js';
import useRecords, { workspace } from './useRecords.js';

/** Syncs now, and resolves when that is over. It never rejects: the banner tells of a failure. */
export const syncNow = () => workspace().sync.run();

/** Sends a refused record again, or all of them when there is no id. */
export const retryRefused = (id) => workspace().edit(planRetry(id));

const useCount = (name) => useRecords((tables, userId) => countUnsent(tables, userId)[name]);

export default function useSync() {
  return {
    stalled: useStore(workspace().sync.state, (sync) => sync.stalled),
    pending: useCount('pending'),
    failed: useCount('failed'),
    guestPalettes: useCount('guestPalettes'),
    guestItems: useCount('guestItems')
  };
}
