// SMALT_HISTORIES=1000 npx jest simulation
import { createMemoryServer } from '../../dev/memoryServer.js';
import { pickOne, seededRandom } from '../../libs/random/index.js';
import { KINDS } from '../../libs/records/index.js';
import { makeMove, markOf, signInAgain } from './simulation/moves.js';
import { createPhone, letTimePass } from './simulation/phone.js';

const HISTORIES = Number(process.env.SMALT_HISTORIES ?? 25);
const MOVES_A_HISTORY = 150;

const clock = { now: Date.parse('2026-03-01T09:00:00Z') };
const server = createMemoryServer({ now: () => clock.now, rateMaximums: { requests: 1e9 } });
afterAll(server.close);

async function playHistory(seed) {
  const world = {
    server,
    clock,
    random: seededRandom(seed),
    login: { email: `history-${seed}@smalt.test`, password: 'three phones' },
    lateRequests: [],
    ledger: {
      saves: 0,
      owedMarks: new Set(),
      owedItems: new Set(),
      deletedVersions: new Set(),
      additions: [],
      undone: new Set()
    }
  };
  await server.app.inject({ method: 'POST', url: '/auth/register', body: world.login });
  const phones = [await createPhone(world), await createPhone(world), await createPhone(world)];
  for (const phone of phones) await signInAgain(world, phone);

  for (let move = 0; move < MOVES_A_HISTORY; move++) {
    clock.now += pickOne(world.random, [0, 0, 1, 5000, 60_000]);
    await makeMove(world, pickOne(world.random, phones));
  }

  // The network heals. A first sync finds out who was signed out, and a last one spreads the rest.
  for (const phone of phones) {
    phone.weather = 'clear';
    await phone.app.sync.run();
    await signInAgain(world, phone);
    await phone.app.account.uploadGuestRecords();
    await phone.app.sync.run();
  }
  await letTimePass(10);
  for (const request of world.lateRequests) await server.app.inject(request);
  const newcomer = await createPhone(world);
  await signInAgain(world, newcomer);
  for (const { app } of [...phones, newcomer]) await app.sync.run();
  return { ledger: world.ledger, phones, truth: newcomer.app.tables() };
}

test.each(Array.from({ length: HISTORIES }, (_, index) => index + 1))(
  'history %i: three devices converge and no save is lost',
  async (seed) => {
    const { ledger, phones, truth } = await playHistory(seed);

    const contents = (tables) => KINDS.map((kind) => Object.fromEntries(tables[kind]));
    for (const { app } of phones) expect(contents(app.tables())).toEqual(contents(truth));

    const palettes = [...truth.palettes.values()];
    const marks = palettes.map(markOf);
    expect(ledger.saves).toBeGreaterThan(0);
    expect({
      lostSaves: [...ledger.owedMarks].filter((mark) => !marks.includes(mark)),
      lostItems: [...ledger.owedItems].filter((id) => !truth.savedItems.has(id)),
      lostAdditions: ledger.additions
        .filter(([id, paletteId]) => !ledger.undone.has(id) && !ledger.undone.has(id + paletteId))
        .filter(([id, paletteId]) => !truth.collections.get(id).paletteIds.includes(paletteId)),
      returnedPalettes: palettes.filter((one) => ledger.deletedVersions.has(one.id + markOf(one))),
      returnedItems: [...truth.savedItems.keys()].filter((id) => !ledger.owedItems.has(id))
    }).toEqual({
      lostSaves: [],
      lostItems: [],
      lostAdditions: [],
      returnedPalettes: [],
      returnedItems: []
    });
  }
);
