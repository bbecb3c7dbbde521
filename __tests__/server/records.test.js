import { randomUUID } from 'node:crypto';
import { groupCommits } from '../../server/database/groupCommit.js';
import { DAY, MINUTE, NOON, iso, plainPalette, testServer } from '../support/testServer.js';

function calls({ call, user }) {
  return {
    call,
    user,
    put: (record, path = 'palettes') => call('PUT', `/${path}/${record.id}`, record),
    pull: async (since) => (await call('GET', since ? `/sync?since=${since}` : '/sync')).body
  };
}

async function signedIn() {
  const server = testServer();
  return { ...server, ...calls(await server.register()) };
}

test('each kind of record comes back as it was sent, under its owner', async () => {
  const { put, pull, user } = await signedIn();
  const palette = plainPalette({ title: `"); DROP TABLE users; -- <b>🎨` });
  const { createdAt, updatedAt } = palette;
  const collection = {
    id: randomUUID(),
    name: 'Café',
    paletteIds: [palette.id],
    createdAt,
    updatedAt
  };
  const item = { id: randomUUID(), libraryEntryId: '23409A', savedAt: createdAt };

  const stored = await put({ ...palette, ownerId: randomUUID(), syncState: 'pending' });
  await put(collection, 'collections');
  await put(item, 'saved-items');

  expect(stored.body).toEqual({ ...palette, ownerId: user.id, revision: expect.any(String) });
  expect(await pull()).toMatchObject({
    palettes: [stored.body],
    collections: [collection],
    savedItems: [item],
    more: false
  });
});

test('the newer updatedAt wins, and the answer is the winner', async () => {
  const { put } = await signedIn();
  const { body: first } = await put(plainPalette());
  expect((await put({ ...first, title: 'Older', updatedAt: iso(NOON - DAY) })).body).toEqual(first);
  expect((await put({ ...first, title: 'Newer', updatedAt: iso(NOON) })).body.title).toBe('Newer');
});

test('a stamp from the future is clamped, so it cannot outrank later edits', async () => {
  const { put, clock } = await signedIn();
  const palette = plainPalette({ updatedAt: iso(NOON + 900 * DAY) });
  expect((await put(palette)).body.updatedAt).toBe(iso(NOON));
  clock.now += MINUTE;
  expect((await put({ ...palette, title: 'Later', updatedAt: iso(clock.now) })).body.title).toBe(
    'Later'
  );
});

test('an old edit pushed late reaches a device that has pulled since, even if the clock falls', async () => {
  const { put, pull, clock } = await signedIn();
  await put(plainPalette());
  const { cursor } = await pull();
  clock.now -= DAY;
  await put(plainPalette({ title: 'Made offline', updatedAt: iso(NOON - 9 * DAY) }));

  const page = await pull(cursor);
  expect(page.palettes.map(({ title }) => title)).toEqual(['Made offline']);
  expect(page.cursor > cursor).toBe(true);
  expect(await pull(page.cursor)).toMatchObject({ palettes: [], cursor: page.cursor });
});

test('records stored in one millisecond page out once each', async () => {
  const { put, pull } = await signedIn();
  await Promise.all(Array.from({ length: 520 }, () => put(plainPalette())));
  const first = await pull();
  const second = await pull(first.cursor);
  expect([first.more, second.more, second.palettes.length]).toEqual([true, false, 20]);
  expect(new Set([...first.palettes, ...second.palettes].map(({ id }) => id)).size).toBe(520);
});

test('a tombstone has no content, and a stale copy does not bring the palette back', async () => {
  const { put, pull, database } = await signedIn();
  const palette = plainPalette();
  await put(palette);
  await put({ ...palette, deleted: true, updatedAt: iso(NOON) });

  expect((await put(palette)).body.deleted).toBe(true);
  expect(Object.keys((await pull()).palettes[0]).sort()).toEqual([
    'deleted',
    'id',
    'ownerId',
    'revision',
    'updatedAt'
  ]);
  expect(database.serialize().includes(palette.title)).toBe(false);
});

test('no account reads or changes another’s records, even with the same id', async () => {
  const ada = await signedIn();
  const bo = calls(await ada.register('bo@studio.test'));
  const { body: hers } = await ada.put(plainPalette());

  expect((await bo.pull()).palettes).toEqual([]);
  const his = await bo.put({ ...hers, title: 'Mine', updatedAt: iso(NOON - DAY) });
  expect(his.body).toMatchObject({ title: 'Mine', ownerId: bo.user.id });
  await bo.put({ id: hers.id, deleted: true, updatedAt: iso(NOON) });
  expect((await ada.pull()).palettes).toEqual([hers]);
});

test('a malformed palette is refused by name, and stores nothing', async () => {
  const { call, put, pull } = await signedIn();
  const [slot] = plainPalette().slots;
  for (const [field, value] of [
    ['title', ''],
    ['title', undefined],
    ['title', 'x'.repeat(61)],
    ['slots', [slot]],
    ['slots', Array(9).fill(slot)],
    ['slots', [slot, { ...slot, hex: 'red' }]],
    ['sourceType', 'dream'],
    ['updatedAt', 'yesterday'],
    ['updatedAt', '2016-12-31T23:59:60Z'],
    ['updatedAt', undefined],
    ['id', 'not-a-uuid']
  ]) {
    expect(await put(plainPalette({ [field]: value }))).toMatchObject({
      status: 400,
      body: { code: 'invalid', message: expect.stringContaining(field) }
    });
  }
  expect((await call('PUT', `/palettes/${randomUUID()}`, plainPalette())).status).toBe(400);
  expect((await call('GET', '/sync?since=soon')).status).toBe(400);
  expect((await pull()).palettes).toEqual([]);
  expect((await put(plainPalette({ title: '🎨'.repeat(60) }))).status).toBe(200);
});

test('a write that fails is undone alone, and the rest of its group commits', async () => {
  const { database } = testServer();
  database.exec('CREATE TABLE notes (word TEXT)');
  const note = (word) => database.prepare('INSERT INTO notes VALUES (?)').run(word);
  const commit = groupCommits(database);

  const results = await Promise.allSettled([
    commit(() => note('first')),
    commit(() => {
      note('half done');
      throw new Error('failed');
    }),
    commit(() => note('third'))
  ]);

  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(database.prepare('SELECT word FROM notes').pluck().all()).toEqual(['first', 'third']);
});
