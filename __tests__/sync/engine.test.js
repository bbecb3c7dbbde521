import { planRemoval, planRetry } from '../../libs/records/index.js';
import { retryDelay } from '../../libs/sync/backoff.js';
import { ADA, openStudio, syncInTurn } from './studio.js';

const statesOf = (device) =>
  Object.fromEntries(device.palettes().map(({ title, syncState }) => [title, syncState]));
const waitOf = (device) => [...device.timers].map(({ ms }) => ms);
const fireTimer = (device) => [...device.timers][0].fire();

test.each(['offline', 'timeout', 408, 429, 500, 503])(
  'after %s a save stays pending and is retried with backoff',
  async (fault) => {
    const { phone } = await openStudio();
    phone.link.fault = fault;
    await phone.save({ title: 'Dawn' });
    await phone.sync.resume();
    expect(statesOf(phone).Dawn).toBe('pending');
    expect(phone.sync.state.getState().stalled).toBe(true);
    expect(waitOf(phone)).toEqual([2000]);
    await fireTimer(phone);
    expect(waitOf(phone)).toEqual([4000]);

    phone.link.fault = null;
    await fireTimer(phone);
    expect(statesOf(phone).Dawn).toBe('synced');
    expect(phone.sync.state.getState().stalled).toBe(false);
  }
);

test('the wait is jittered, capped, and never shorter than the server asks', () => {
  expect([
    retryDelay(1, () => 0),
    retryDelay(5000, () => 1),
    retryDelay(1, () => 1, 60_000)
  ]).toEqual([1000, 300_000, 60_000]);
});

test('nothing is scheduled in the background, and pending work resumes after a restart', async () => {
  const { phone } = await openStudio();
  phone.link.fault = 'offline';
  phone.sync.pause();
  await phone.save({ title: 'Dawn' });
  await phone.sync.run();
  expect(waitOf(phone)).toEqual([]);

  const restarted = await phone.restart();
  phone.link.fault = null;
  await restarted.sync.resume();
  expect(statesOf(restarted).Dawn).toBe('synced');
});

test('a refused record fails alone, and waits for a retry', async () => {
  const { phone } = await openStudio();
  phone.link.fault = ({ body }) => (body?.includes('Refused') ? 422 : null);
  await phone.save({ title: 'Refused' });
  await phone.save({ title: 'Dawn' });
  await syncInTurn(phone);
  expect(statesOf(phone)).toEqual({ Harbor: 'synced', Dawn: 'synced', Refused: 'failed' });

  await phone.edit(planRetry());
  await phone.sync.run();
  expect(statesOf(phone).Refused).toBe('synced');
});

test('an edit made during a push stays pending', async () => {
  const { phone, harbor } = await openStudio();
  phone.link.fault = async () => {
    phone.link.fault = 'offline';
    await phone.save({ id: harbor.id, title: 'Third' });
    return null;
  };
  await phone.save({ id: harbor.id, title: 'Second' });
  await phone.sync.run();
  expect(statesOf(phone)).toEqual({ Third: 'pending' });
  await syncInTurn(phone);
  expect(statesOf(phone)).toEqual({ Third: 'synced' });
});

test('a pull leaves an edit made during it alone', async () => {
  const { phone, tablet, harbor } = await openStudio();
  await tablet.save({ id: harbor.id, title: 'Dusk' });
  await syncInTurn(tablet);
  phone.link.fault = async () => {
    phone.link.fault = 'offline';
    await phone.save({ id: harbor.id, title: 'Dawn' });
    return null;
  };
  await phone.sync.run();
  expect(statesOf(phone)).toEqual({ Dawn: 'pending' });
});

test('a delete is soft until the server confirms it, then purged everywhere', async () => {
  const { phone, tablet, harbor } = await openStudio();
  const holds = (device) => [...device.storage.rows.keys()].some((key) => key.includes(harbor.id));
  phone.link.fault = 'offline';
  await phone.edit(planRemoval('palettes', harbor.id));
  expect([phone.titles(), holds(phone)]).toEqual([[], true]);
  await syncInTurn(phone, tablet);
  expect([holds(phone), holds(tablet)]).toEqual([false, false]);
});

test('a page that could not be stored is pulled again', async () => {
  const { phone, tablet } = await openStudio();
  await phone.save({ title: 'Dawn' });
  await syncInTurn(phone);
  jest.spyOn(tablet.storage, 'multiSet').mockRejectedValueOnce(new Error('disk full'));
  expect(await tablet.sync.run()).toMatchObject({ code: 'storageFailed' });
  await tablet.sync.run();
  expect(tablet.titles()).toEqual(['Dawn', 'Harbor']);
});

test('a pulled record goes beside an unreadable row, not over it', async () => {
  const { phone, tablet, harbor } = await openStudio();
  const key = `smalt:1:palettes:${harbor.id}`;
  tablet.storage.rows.set(key, '{"format":');
  const damaged = await tablet.restart();
  await phone.save({ id: harbor.id, title: 'Dawn' });
  await syncInTurn(phone, damaged);
  expect((await damaged.restart()).titles()).toEqual(['Dawn']);
  expect(tablet.storage.rows.get(key)).toBe('{"format":');
});

test('a Wi-Fi sign-in page’s 200 confirms nothing', async () => {
  const { phone } = await openStudio();
  phone.link.api.adapter = async () => ({ status: 200, headers: {}, data: '<h1>Hotel Wi-Fi</h1>' });
  const captive = await phone.restart();
  await captive.save({ title: 'Dawn' });
  expect(await captive.sync.run()).toMatchObject({ code: 'offline' });
  expect(statesOf(captive).Dawn).toBe('pending');
});

test('a first upload and a first sync cross many waves and pages', async () => {
  const { newDevice, tablet } = await openStudio();
  const laden = await newDevice();
  for (let count = 0; count < 600; count++) await laden.save({ title: `Study ${count}` });
  await laden.account.signIn(ADA);
  await laden.account.uploadGuestRecords();
  await laden.sync.run();
  await tablet.sync.run();
  expect(tablet.palettes()).toHaveLength(601);
});
