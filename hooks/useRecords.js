import { AppState } from 'react-native';
import { v4 as newId } from 'uuid';
import { createStore, useStore } from 'zustand';
import { createWorkspace } from '../libs/sync/index.js';
import { connect } from '../network/index.js';
import { services } from './services.js';

const workspaces = new WeakMap();
let stopSyncing = () => {};

function schedule(work, ms) {
  const timer = setTimeout(work, ms);
  return () => clearTimeout(timer);
}

/** The records, account and sync that belong to the services that the app was handed. */
export function workspace() {
  const handed = services();
  if (!workspaces.has(handed)) {
    const { storage, tokenStore, api } = handed;
    const created = createWorkspace({
      storage,
      tokenStore,
      createStore,
      connect: (session) => connect({ ...api, ...session }),
      now: () => Date.now(),
      newId,
      random: Math.random,
      schedule
    });
    workspaces.set(handed, created);
  }
  return workspaces.get(handed);
}

function keepSyncing(sync) {
  const stopWatching = services().connectivity.onReconnect(sync.handleReconnect);
  const appState = AppState.addEventListener('change', (status) =>
    status === 'active' ? sync.resume() : sync.pause()
  );
  sync.resume();
  return () => {
    stopWatching();
    appState.remove();
    sync.pause();
  };
}

/** Reads the device's records. Sync starts behind it and is never waited for. */
export async function startRecords() {
  stopRecords();
  const { load, sync } = workspace();
  await load();
  if (services().api.baseUrl) stopSyncing = keepSyncing(sync);
}

export function stopRecords() {
  stopSyncing();
  stopSyncing = () => {};
}

export const useSession = (select) => useStore(workspace().session, select);

/** Reads `select(tables, userId)`, which must return the same value until its inputs change. */
export default function useRecords(select) {
  const userId = useSession((session) => session.user?.id ?? null);
  return useStore(workspace().records, (tables) => select(tables, userId));
}
