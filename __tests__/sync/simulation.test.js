// SMALT_HISTORIES=1000 npx jest simulation
import { v4 } from 'uuid';
import { createMemoryServer } from '../../dev/memoryServer.js';
import { pickOne, seededRandom } from '../../libs/random/index.js';
import { KINDS } from '../../libs/records/index.js';
import { createExpectations, getSaveMarker, runRandomAction } from './simulation/actions.js';
import { createDevice } from './simulation/device.js';
import { createNetwork } from './simulation/network.js';

const HISTORY_COUNT = Number(process.env.SMALT_HISTORIES ?? 20);
const ACTIONS_PER_HISTORY = 200;
const DEVICE_COUNT = 3;

// One server for all histories, since compiling its schemas takes longer than a history.
let context;
const clock = { now: 0 };
const server = createMemoryServer({
  now: () => clock.now,
  newId: () => context.newId(),
  rateMaximums: { requests: 1e9 }
});
afterAll(server.close);

async function createContext(seed) {
  clock.now = Date.parse('2026-03-01T09:00:00Z');
  const random = seededRandom(seed);
  const logins = ['first', 'second'].map((name) => ({
    email: `${name}-${seed}@smalt.test`,
    password: 'three devices'
  }));
  for (const body of logins)
    await server.app.inject({ method: 'POST', url: '/auth/register', body });
  return {
    server,
    clock,
    random,
    logins,
    newId: () => v4({ random: Uint8Array.from({ length: 16 }, () => random() * 256) }),
    network: createNetwork(random),
    delayedRequests: [],
    expected: createExpectations()
  };
}

async function syncEveryAccount({ app }) {
  for (const login of context.logins) {
    if (app.user()) await app.account.signOut();
    await app.account.signIn(login);
    await app.account.uploadGuestRecords();
    await context.network.deliverMessages();
  }
}

/** Runs random actions, then removes every fault and syncs. Returns each device's stored tables. */
async function runHistory() {
  const devices = [];
  while (devices.length < DEVICE_COUNT) devices.push(await createDevice(context));
  for (const { app } of devices) await app.account.signIn(context.logins[0]);

  for (let count = 0; count < ACTIONS_PER_HISTORY; count++) {
    clock.now += pickOne(context.random, [0, 0, 1, 5000, 60_000]);
    await runRandomAction(context, pickOne(context.random, devices));
  }

  for (const device of devices) {
    Object.assign(device, { networkProfile: 'online', storageFailureRate: 0 });
  }
  // The first pass uploads every device's changes, and the second distributes them.
  for (const device of devices) await syncEveryAccount(device);
  for (const request of context.delayedRequests) await server.app.inject(request);
  for (const device of devices) await syncEveryAccount(device);

  for (const device of devices) await device.restart();
  return devices.map(({ app }) => app.tables());
}

async function downloadServerTables() {
  const device = await createDevice(context);
  await syncEveryAccount(device);
  return device.app.tables();
}

/** Each way in which the server's tables break an expectation, with the values that break it. */
function findViolations({ palettes, collections, savedItems }, expected) {
  const storedPalettes = [...palettes.values()];
  const storedMarkers = new Set(storedPalettes.map(getSaveMarker));

  const isLostAddition = ({ collectionId, paletteId }) =>
    !expected.removals.has(collectionId) &&
    !expected.removals.has(collectionId + paletteId) &&
    !collections.get(collectionId).paletteIds.includes(paletteId);
  const isInWrongAccount = (palette) =>
    ![null, palette.ownerId].includes(expected.ownerIdByMarker.get(getSaveMarker(palette)));
  const wasDeleted = (palette) => expected.deletedVersions.has(palette.id + getSaveMarker(palette));

  return Object.entries({
    lostSaves: [...expected.liveMarkers].filter((marker) => !storedMarkers.has(marker)),
    lostItems: [...expected.liveItemIds].filter((id) => !savedItems.has(id)),
    lostAdditions: expected.additions.filter(isLostAddition),
    leakedPalettes: storedPalettes.filter(isInWrongAccount),
    undeletedPalettes: storedPalettes.filter(wasDeleted),
    undeletedItems: [...expected.deletedItemIds].filter((id) => savedItems.has(id))
  }).filter(([, values]) => values.length > 0);
}

const getRecords = (tables) => KINDS.map((kind) => Object.fromEntries(tables[kind]));

test.each(Array.from({ length: HISTORY_COUNT }, (_, index) => index + 1))(
  'history %i: three devices converge with no save lost or leaked',
  async (seed) => {
    context = await createContext(seed);
    const deviceTables = await runHistory();
    const serverTables = await downloadServerTables();

    expect(context.expected.ownerIdByMarker.size).toBeGreaterThan(0);
    for (const tables of deviceTables) expect(getRecords(tables)).toEqual(getRecords(serverTables));
    expect(findViolations(serverTables, context.expected)).toEqual([]);
  }
);
