import { pickOne } from '../../../libs/random/index.js';
import {
  planMembership,
  planNewCollection,
  planRemoval,
  planRename,
  planSave,
  planToggleSaved
} from '../../../libs/records/index.js';
import { slotsOf } from '../../support/testDevice.js';
import { WEATHER, letTimePass } from './phone.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const CLOCK_ERRORS = [0, 0, 90_000, -90_000, 400 * DAY_MS, -400 * DAY_MS];

/** Every save has a first color of its own, by which it is found again under any id or title. */
export const markOf = (palette) => palette.slots[0].hex;

// A move chooses its target inside the store's turn, so the ledger notes what the user really saw.
const withOne = (list, plan) => (world, phone) =>
  phone.app.edit((...turn) => {
    const record = pickOne(world.random, phone.app[list]());
    return record ? plan(record, world, phone)(...turn) : [];
  });

/** A save is owed until a user who saw it edits or deletes it. */
function planMarkedSave(seen, { ledger }) {
  const mark = `#${String(++ledger.saves).padStart(6, '0')}`;
  if (seen) ledger.owedMarks.delete(markOf(seen));
  ledger.owedMarks.add(mark);
  const slots = slotsOf(mark, '#FFFFFF');
  return planSave({ id: seen?.id, revision: seen?.revision, title: `Save ${mark}`, slots });
}

export const signInAgain = async ({ login }, { app }) => app.user() || app.account.signIn(login);

const MOVES = {
  create: [3, (world, { app }) => app.edit(planMarkedSave(null, world))],
  edit: [8, withOne('palettes', planMarkedSave)],
  // The Editor stays open on a version while others arrive.
  openOrSaveDraft: [
    2,
    async (world, phone) => {
      if (phone.draft) await phone.app.edit(planMarkedSave(phone.draft, world));
      phone.draft = phone.draft ? null : pickOne(world.random, phone.app.palettes());
    }
  ],
  remove: [
    2,
    withOne('palettes', (palette, { ledger }) => {
      ledger.owedMarks.delete(markOf(palette));
      ledger.deletedVersions.add(palette.id + markOf(palette));
      return planRemoval('palettes', palette.id);
    })
  ],
  startCollection: [1, (world, { app }) => app.user() && app.edit(planNewCollection('Client'))],
  rename: [1, withOne('collections', ({ id }, { clock }) => planRename(id, `Client ${clock.now}`))],
  removeCollection: [
    0.3,
    withOne('collections', ({ id }, { ledger }) => {
      ledger.undone.add(id);
      return planRemoval('collections', id);
    })
  ],
  file: [
    5,
    withOne('collections', ({ id, paletteIds }, { random, ledger }, { app }) => {
      const palette = pickOne(random, app.palettes());
      if (!palette) return () => [];
      const isIn = !paletteIds.includes(palette.id);
      if (isIn) ledger.additions.push([id, palette.id]);
      else ledger.undone.add(id + palette.id);
      return planMembership(id, palette.id, isIn);
    })
  ],
  toggleSaved: [
    2,
    ({ random, ledger }, { app }) =>
      app.edit((...turn) => {
        const writes = planToggleSaved(pickOne(random, ['moss', 'rust', 'dusk']))(...turn);
        for (const { id, record } of writes) {
          if (record && !record.deleted) ledger.owedItems.add(id);
          else ledger.owedItems.delete(id);
        }
        return writes;
      })
  ],
  sync: [6, (world, { app }) => app.sync.run()],
  wait: [6, ({ random }) => letTimePass(Math.floor(random() * 12))],
  changeWeather: [
    3,
    ({ random }, phone) => (phone.weather = pickOne(random, Object.keys(WEATHER)))
  ],
  setClock: [1, ({ random }, phone) => (phone.clockError = pickOne(random, CLOCK_ERRORS))],
  restart: [1.5, (world, phone) => phone.launch()],
  deliverLate: [
    1,
    ({ server, lateRequests }) => lateRequests.length && server.app.inject(lateRequests.pop())
  ],
  signOut: [0.3, (world, { app }) => app.user() && app.account.signOut()],
  expireTokens: [0.2, ({ server }) => server.database.exec('DELETE FROM sessions')],
  signIn: [3, signInAgain]
};

const DECK = Object.values(MOVES).flatMap(([weight, move]) => Array(weight * 10).fill(move));

export const makeMove = (world, phone) => pickOne(world.random, DECK)(world, phone);
