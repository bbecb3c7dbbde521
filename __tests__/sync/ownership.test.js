import { planMembership, planNewCollection } from '../../libs/records/index.js';
import { memoryStorage } from '../support/memoryStorage.js';
import { ADA, BO, openStudio, syncInTurn } from './studio.js';

const sessionOf = (device) => device.session.getState();

async function guestSignsIn() {
  const studio = await openStudio();
  const guest = await studio.newDevice();
  const sketch = await guest.save({ title: 'Sketch' });
  await guest.account.signIn(ADA);
  await syncInTurn(guest);
  return { ...studio, guest, sketch };
}

test('a guest’s palettes are uploaded only once the offer is accepted', async () => {
  const { guest, tablet } = await guestSignsIn();
  await syncInTurn(tablet);
  expect([sessionOf(await guest.restart()).offersUpload, tablet.titles()]).toEqual([
    true,
    ['Harbor']
  ]);

  await guest.account.uploadGuestRecords();
  await syncInTurn(guest, tablet);
  expect([sessionOf(guest).offersUpload, tablet.titles()]).toEqual([false, ['Harbor', 'Sketch']]);
});

test('a declined offer is not made to that account again', async () => {
  const { guest } = await guestSignsIn();
  await guest.account.declineUpload();
  await guest.account.signOut();
  await guest.account.signIn(ADA);
  expect([sessionOf(guest).offersUpload, guest.titles()]).toEqual([false, ['Harbor', 'Sketch']]);
});

test('a guest’s palette joins the account when it joins a collection', async () => {
  const { guest, sketch, tablet } = await guestSignsIn();
  const { id } = await guest.edit(planNewCollection('Client'));
  await guest.edit(planMembership(id, sketch.id, true));
  await syncInTurn(guest, tablet);
  expect(tablet.collections()[0].paletteIds).toEqual([sketch.id]);
});

test.each([
  ['a sign-out', null, (phone) => phone.account.signOut()],
  [
    'a 401',
    ADA.email,
    (phone) => {
      phone.link.fault = 401;
      return phone.sync.run();
    }
  ]
])('after %s, pending work stays and waits for its owner', async (_, expiredEmail, leave) => {
  const { server, phone, tablet } = await openStudio();
  phone.link.fault = 'offline';
  await phone.save({ title: 'Unsent' });
  await leave(phone);
  expect(sessionOf(phone)).toMatchObject({ user: null, expiredEmail });
  expect([phone.titles(), await phone.tokenStore.read()]).toEqual([['Harbor', 'Unsent'], null]);

  await syncInTurn(phone);
  await phone.account.register(BO);
  await phone.account.uploadGuestRecords();
  await syncInTurn(phone);
  const bo = await server.signIn(BO.email);
  expect([phone.titles(), (await bo.call('GET', '/sync')).body.palettes]).toEqual([[], []]);

  await phone.account.signOut();
  await phone.account.signIn(ADA);
  await syncInTurn(phone, tablet);
  expect(tablet.titles()).toEqual(['Harbor', 'Unsent']);
});

test('switching accounts in the middle of an upload sends the next account none of it', async () => {
  const { server, phone } = await openStudio();
  const bo = await server.register(BO.email);
  phone.link.fault = 'offline';
  for (let count = 0; count < 20; count++) await phone.save({ title: `Study ${count}` });
  await phone.sync.run();

  let release;
  const held = new Promise((resolve) => (release = resolve));
  phone.link.fault = ({ method, url }) =>
    url === '/auth/logout' ? 'offline' : method === 'PUT' && held;
  const upload = phone.sync.run();
  await phone.account.signOut();
  await phone.account.signIn(BO);
  release();
  await upload;

  expect((await bo.call('GET', '/sync')).body.palettes).toEqual([]);
  expect(phone.user().email).toBe(BO.email);
});

test('the token is in the secure store alone, and signing out ends it on the server', async () => {
  const { server, phone } = await openStudio();
  const token = await phone.tokenStore.read();
  expect([...phone.storage.rows.values()].join()).not.toContain(token);
  await phone.account.signOut();
  await phone.account.signIn(ADA);
  expect((await server.caller(token)('GET', '/sync')).status).toBe(401);
});

test('a phone restored from a backup keeps both versions of a palette that diverged', async () => {
  const { newDevice, guest, sketch } = await guestSignsIn();
  const restored = await newDevice({ storage: memoryStorage(new Map(guest.storage.rows)) });
  expect(sessionOf(restored)).toMatchObject({ user: null, expiredEmail: ADA.email });
  await guest.account.uploadGuestRecords();
  await restored.save({ id: sketch.id, title: 'Reworked' });

  await restored.account.signIn(ADA);
  await syncInTurn(guest, restored);
  expect(restored.titles()).toEqual(['Harbor', 'Reworked', 'Sketch']);
});

describe('deleting the account', () => {
  test('kept palettes, also those made elsewhere, become a guest’s and can join a new account', async () => {
    const { phone, tablet } = await openStudio();
    await tablet.save({ title: 'Dusk' });
    await tablet.edit(planNewCollection('Client'));
    await syncInTurn(tablet);

    await phone.account.deleteAccount({ keepCopies: true });
    await tablet.sync.run();

    for (const device of [phone, tablet]) {
      expect(device.palettes()).toMatchObject(Array(2).fill({ ownerId: null, syncState: 'local' }));
      expect([device.user(), device.tables().collections.size]).toEqual([null, 0]);
    }
    await phone.account.register(BO);
    await phone.account.uploadGuestRecords();
    await tablet.account.signIn(BO);
    await syncInTurn(phone, tablet);
    expect(tablet.palettes()).toMatchObject(Array(2).fill({ syncState: 'synced' }));
  });

  test('without copies, only what was never the account’s stays', async () => {
    const { guest } = await guestSignsIn();
    await guest.account.deleteAccount({ keepCopies: false });
    expect((await guest.restart()).titles()).toEqual(['Sketch']);
  });

  test('offline, nothing changes', async () => {
    const { phone } = await openStudio();
    phone.link.fault = 'offline';
    await expect(phone.account.deleteAccount({ keepCopies: false })).rejects.toMatchObject({
      code: 'offline'
    });
    expect([phone.user().email, phone.titles()]).toEqual([ADA.email, ['Harbor']]);
  });

  test('a second try after a lost reply finishes as the user chose', async () => {
    const { phone } = await openStudio();
    phone.link.fault = 'lostReply';
    await expect(phone.account.deleteAccount({ keepCopies: false })).rejects.toMatchObject({
      code: 'timeout'
    });
    phone.link.fault = null;
    await phone.account.deleteAccount({ keepCopies: false });
    expect([phone.user(), phone.titles()]).toEqual([null, []]);
  });
});
