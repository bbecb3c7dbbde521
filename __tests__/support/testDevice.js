import { randomUUID } from 'node:crypto';
import { createStore } from 'zustand/vanilla';
import {
  indexSavedItems,
  listCollections,
  listPalettes,
  planSave
} from '../../libs/records/index.js';
import { createWorkspace } from '../../libs/sync/index.js';
import { connect } from '../../network/index.js';
import { memoryStorage } from './memoryStorage.js';
import { memoryTokenStore } from './memoryTokenStore.js';

export const slotsOf = (...hexes) =>
  hexes.map((hex) => ({ hex, name: null, locked: false, samplePoint: null }));

/** The app without its screens. Timers never fire by themselves: they wait in `timers`. */
export async function openDevice(link, given) {
  const timers = new Set();
  const parts = {
    storage: memoryStorage(),
    tokenStore: memoryTokenStore(),
    now: Date.now,
    newId: randomUUID,
    random: () => 1,
    ...given
  };
  const workspace = createWorkspace({
    ...parts,
    createStore,
    connect: (session) => connect({ ...link?.api, ...session }),
    schedule(fire, ms) {
      const timer = { fire, ms };
      timers.add(timer);
      return () => timers.delete(timer);
    }
  });
  await workspace.load();

  const tables = workspace.records.getState;
  const user = () => workspace.session.getState().user;
  const palettes = () => listPalettes(tables().palettes, user()?.id);
  return {
    ...workspace,
    ...parts,
    link,
    timers,
    tables,
    user,
    palettes,
    titles: () =>
      palettes()
        .map(({ title }) => title)
        .sort(),
    collections: () => listCollections(tables().collections, tables().palettes, user()?.id),
    savedItems: () => indexSavedItems(tables().savedItems, user()?.id).items,
    save: (draft) => workspace.edit(planSave({ slots: slotsOf('#23409A', '#F3E6CB'), ...draft })),
    restart: () => openDevice(link, parts)
  };
}
