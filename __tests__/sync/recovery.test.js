import { randomUUID } from 'node:crypto';
import { createStore } from 'zustand/vanilla';
import {
  countUnreadableRecords,
  createRecordStore,
  planRemoval
} from '../../libs/records/index.js';
import { downloadKeptExport } from '../../network/keptExports.js';
import { memoryStorage } from '../support/memoryStorage.js';
import { ADA, BO, openStudio, syncInTurn } from './studio.js';

/** Restarts `device` while every row read fails, as during a transient storage error. */
async function restartWithFailingReads(device) {
  const multiGet = jest.spyOn(device.storage, 'multiGet').mockRejectedValue(new Error('I/O error'));
  const restarted = await device.restart();
  multiGet.mockRestore();
  return restarted;
}

describe('unreadable rows', () => {
  test('a corrupt synced palette is restored from the server', async () => {
    const { tablet, harbor } = await openStudio();
    tablet.storage.rows.set(`smalt:1:palettes:${harbor.id}`, '{"format":');
    const restarted = await tablet.restart();
    expect(countUnreadableRecords(restarted.tables())).toBe(1);

    await restarted.sync.run();

    expect(restarted.titles()).toEqual(['Harbor']);
    expect(countUnreadableRecords(restarted.tables())).toBe(0);
  });

  test('an unsent edit survives a launch at which its row was unreadable', async () => {
    const { phone, tablet, harbor } = await openStudio();
    phone.link.fault = 'offline';
    await phone.save({ id: harbor.id, title: 'Unsent' });
    await phone.sync.run();
    await syncInTurn(await restartWithFailingReads(phone));

    await syncInTurn(await phone.restart(), tablet);

    expect(tablet.titles()).toEqual(['Harbor', 'Unsent']);
  });

  test('a fallback row does not restore a palette that is deleted later', async () => {
    const { phone, harbor } = await openStudio();
    await syncInTurn(await restartWithFailingReads(phone));
    const recovered = await phone.restart();

    await recovered.edit(planRemoval('palettes', harbor.id));
    await recovered.sync.run();

    expect((await phone.restart()).titles()).toEqual([]);
  });
});

describe('a page whose new record was stored and whose purge failed', () => {
  async function pullPartialPage() {
    const { phone, tablet, harbor } = await openStudio();
    const dawn = await phone.save({ title: 'Dawn' });
    await phone.edit(planRemoval('palettes', harbor.id));
    await phone.sync.run();
    jest.spyOn(tablet.storage, 'multiRemove').mockRejectedValueOnce(new Error('I/O error'));
    await tablet.sync.run();
    return { phone, tablet, dawn };
  }

  test('the stored record is visible immediately', async () => {
    const { tablet } = await pullPartialPage();
    expect(tablet.titles()).toEqual(['Dawn', 'Harbor']);
  });

  test('the stored record is purged by a later tombstone', async () => {
    const { phone, tablet, dawn } = await pullPartialPage();
    await phone.edit(planRemoval('palettes', dawn.id));
    await syncInTurn(phone, tablet);
    expect((await tablet.restart()).titles()).toEqual([]);
  });
});

test('after a failed load, a change sees the stored records', async () => {
  const { phone, harbor } = await openStudio();
  const store = createRecordStore({ storage: phone.storage, createStore });
  jest.spyOn(phone.storage, 'getAllKeys').mockRejectedValueOnce(new Error('I/O error'));
  await expect(store.load()).rejects.toMatchObject({ code: 'storageFailed' });
  const plan = jest.fn(() => []);

  await store.change(plan);

  const [tables] = plan.mock.lastCall;
  expect([...tables.palettes.keys()]).toEqual([harbor.id]);
});

test('an unreadable token is reported as an expired session', async () => {
  const { phone } = await openStudio();
  jest.spyOn(phone.tokenStore, 'read').mockRejectedValueOnce(new Error('Keystore error'));
  const restarted = await phone.restart();
  expect(restarted.session.getState()).toMatchObject({ user: null, expiredEmail: ADA.email });
});

test('a reconnection resets the backoff', async () => {
  const { phone } = await openStudio();
  phone.link.fault = 'offline';
  for (let attempt = 0; attempt < 6; attempt++) await phone.sync.run();
  await phone.sync.handleReconnect();
  expect([...phone.timers]).toMatchObject([{ ms: 2000 }]);
});

test('two accounts that uploaded the same palette id each see their own version', async () => {
  const { newDevice } = await openStudio();
  const original = await newDevice();
  const sketch = await original.save({ title: 'Sketch' });
  const clone = await newDevice({ storage: memoryStorage(new Map(original.storage.rows)) });
  await clone.account.register(BO);
  await clone.save({ id: sketch.id, title: 'Reworked' });
  await original.account.signIn(ADA);
  await original.account.uploadGuestRecords();
  await syncInTurn(clone, original);

  async function listTitlesAs(login) {
    await original.account.signOut();
    await original.account.signIn(login);
    await original.sync.run();
    return original.titles();
  }

  expect(await listTitlesAs(BO)).toEqual(['Reworked']);
  expect(await listTitlesAs(ADA)).toEqual(['Harbor', 'Sketch']);
});

describe('an account deleted on another device', () => {
  const GUEST_PALETTE = { title: 'Harbor', ownerId: null, syncState: 'local' };

  test('its palettes are released on the next sync after a storage failure', async () => {
    const { phone, tablet } = await openStudio();
    await phone.account.deleteAccount({ keepCopies: false });
    jest.spyOn(tablet.storage, 'multiSet').mockRejectedValueOnce(new Error('Disk full'));

    await tablet.sync.run();
    await tablet.sync.run();

    expect(tablet.palettes()).toMatchObject([GUEST_PALETTE]);
  });

  test('its palettes are released when a file download receives the 401', async () => {
    const { phone, tablet } = await openStudio();
    await phone.account.deleteAccount({ keepCopies: false });

    // The tablet connected last, so the download uses its token.
    await expect(downloadKeptExport(randomUUID())).rejects.toMatchObject({ code: 'signedOut' });

    expect(tablet.palettes()).toMatchObject([GUEST_PALETTE]);
  });
});

test('a captive portal’s 200 does not confirm an account deletion', async () => {
  const { phone } = await openStudio();
  phone.link.fault = 200;

  await expect(phone.account.deleteAccount({ keepCopies: false })).rejects.toThrow('status 200');

  expect(phone.titles()).toEqual(['Harbor']);
});
