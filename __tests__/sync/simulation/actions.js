import { pickOne } from '../../../libs/random/index.js';
import {
  planMembership,
  planNewCollection,
  planRemoval,
  planRename,
  planToggleSaved
} from '../../../libs/records/index.js';
import { slotsOf } from '../../support/testDevice.js';
import { NETWORK_PROFILES } from './device.js';
import { waitUntilIdle } from './network.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const CLOCK_OFFSETS_MS = [0, 0, 90_000, -90_000, 400 * DAY_MS, -400 * DAY_MS];

/** Each save has a unique first color, which identifies it under any id or title. */
export const getSaveMarker = (palette) => palette.slots[0].hex;

/** What the users' successful actions require of the final state. */
export const createExpectations = () => ({
  // Every save, with the id of its account, or null for a guest's.
  ownerIdByMarker: new Map(),
  // Saves that no user has since edited or deleted.
  liveMarkers: new Set(),
  // `${paletteId}${marker}` of each deleted version.
  deletedVersions: new Set(),
  liveItemIds: new Set(),
  deletedItemIds: new Set(),
  additions: [],
  // `collectionId` of a deleted collection, or `${collectionId}${paletteId}` of a removed member.
  removals: new Set()
});

/** Saves a new palette, or an edit of `base`. */
async function savePalette({ expected }, { app }, base) {
  const marker = `#${String(expected.ownerIdByMarker.size).padStart(6, '0')}`;
  const slots = slotsOf(marker, '#FFFFFF');
  const saved = await app.save({ id: base?.id, revision: base?.revision, title: marker, slots });
  expected.ownerIdByMarker.set(marker, saved.ownerId);
  expected.liveMarkers.add(marker);
  if (saved.id === base?.id) expected.liveMarkers.delete(getSaveMarker(base));
}

const editPalette = (context, device) =>
  savePalette(context, device, pickOne(context.random, device.app.palettes()));

/** The Editor stays open on one version while other versions arrive. */
async function openOrSaveDraft(context, device) {
  const { draft } = device;
  device.draft = draft ? null : pickOne(context.random, device.app.palettes());
  if (draft) await savePalette(context, device, draft);
}

async function deleteRandomPalette({ random, expected }, { app }) {
  const palette = pickOne(random, app.palettes());
  if (!palette) return;
  await app.edit(planRemoval('palettes', palette.id));
  expected.liveMarkers.delete(getSaveMarker(palette));
  expected.deletedVersions.add(palette.id + getSaveMarker(palette));
}

async function createCollection(context, { app }) {
  if (app.user()) await app.edit(planNewCollection('Client'));
}

async function renameCollection({ random, clock }, { app }) {
  const collection = pickOne(random, app.collections());
  if (collection) await app.edit(planRename(collection.id, `Client ${clock.now}`));
}

async function deleteCollection({ random, expected }, { app }) {
  const collection = pickOne(random, app.collections());
  if (!collection) return;
  await app.edit(planRemoval('collections', collection.id));
  expected.removals.add(collection.id);
}

async function toggleMembership({ random, expected }, { app }) {
  const collection = pickOne(random, app.collections());
  const palette = pickOne(random, app.palettes());
  if (!collection || !palette) return;
  const isAddition = !collection.paletteIds.includes(palette.id);
  await app.edit(planMembership(collection.id, palette.id, isAddition));
  if (isAddition) expected.additions.push({ collectionId: collection.id, paletteId: palette.id });
  else expected.removals.add(collection.id + palette.id);
}

async function toggleSavedItem({ random, expected }, { app }) {
  const plan = planToggleSaved(pickOne(random, ['moss', 'rust', 'dusk']));
  let removedIds = [];
  const item = await app.edit((tables, author) => {
    const writes = plan(tables, author);
    removedIds = writes.filter(({ record }) => !record || record.deleted).map(({ id }) => id);
    // A removal of several items that fails may still have removed some of them.
    removedIds.forEach((id) => expected.liveItemIds.delete(id));
    return writes;
  });
  removedIds.forEach((id) => expected.deletedItemIds.add(id));
  if (removedIds.length === 0) expected.liveItemIds.add(item.id);
}

// Not awaited: the round advances only when its messages are delivered.
const startSync = (context, { app }) => void app.sync.run();

const deliverMessages = ({ network, random }) => network.deliverMessages(random() * 24);

async function deliverDelayedRequest({ server, delayedRequests }) {
  if (delayedRequests.length > 0) await server.app.inject(delayedRequests.pop());
}

function changeNetworkProfile({ random }, device) {
  device.networkProfile = pickOne(random, ['online', ...Object.keys(NETWORK_PROFILES)]);
}

function changeStorageFailureRate({ random }, device) {
  device.storageFailureRate = pickOne(random, [0, 0.4]);
}

function changeClockOffset({ random }, device) {
  device.clockOffsetMs = pickOne(random, CLOCK_OFFSETS_MS);
}

const restartApp = (context, device) => device.restart();

const expireTokens = ({ server }) => server.database.exec('DELETE FROM sessions');

async function signOut(context, { app }) {
  if (app.user()) await app.account.signOut();
}

async function signIn({ random, logins }, { app }) {
  if (!app.user()) await app.account.signIn(logins[random() < 0.75 ? 0 : 1]);
}

const ACTION_WEIGHTS = [
  [savePalette, 25],
  [editPalette, 80],
  [openOrSaveDraft, 20],
  [deleteRandomPalette, 20],
  [createCollection, 10],
  [renameCollection, 10],
  [deleteCollection, 3],
  [toggleMembership, 50],
  [toggleSavedItem, 20],
  [startSync, 40],
  [deliverMessages, 100],
  [deliverDelayedRequest, 10],
  [changeNetworkProfile, 30],
  [changeStorageFailureRate, 10],
  [changeClockOffset, 10],
  [restartApp, 15],
  [expireTokens, 2],
  [signOut, 5],
  [signIn, 40]
];

const ACTIONS = ACTION_WEIGHTS.flatMap(([action, weight]) => Array(weight).fill(action));

export async function runRandomAction(context, device) {
  try {
    await pickOne(context.random, ACTIONS)(context, device);
  } catch (error) {
    // The user sees this error, so the action adds no expectation.
    if (error.code !== 'storageFailed') throw error;
  }
  await waitUntilIdle();
}
