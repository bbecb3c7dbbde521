import { openDevice } from '../support/testDevice.js';
import { PASSWORD, testServer } from '../support/testServer.js';

export const ADA = { email: 'ada@studio.test', password: PASSWORD };
export const BO = { email: 'bo@studio.test', password: PASSWORD };

/** Lets each device’s round under way end, then mends its connection and syncs it. */
export async function syncInTurn(...devices) {
  for (const device of devices) {
    await device.sync.run();
    device.link.fault = null;
    await device.sync.run();
  }
}

/** Ada's phone and tablet, both signed in and holding the palette "Harbor". */
export async function openStudio() {
  const server = testServer();
  const newDevice = (parts) => openDevice(server.link(), { now: () => server.clock.now, ...parts });
  const [phone, tablet] = [await newDevice(), await newDevice()];
  await phone.account.register(ADA);
  await tablet.account.signIn(ADA);
  const harbor = await phone.save({ title: 'Harbor' });
  await syncInTurn(phone, tablet);
  return { server, clock: server.clock, newDevice, phone, tablet, harbor };
}
