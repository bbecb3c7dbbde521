import { setImmediate as nextTurn } from 'node:timers/promises';
import { v4 } from 'uuid';
import { pickOne } from '../../../libs/random/index.js';
import { memoryStorage } from '../../support/memoryStorage.js';
import { memoryTokenStore } from '../../support/memoryTokenStore.js';
import { openDevice } from '../../support/testDevice.js';

export const WEATHER = {
  clear: [null],
  offline: ['offline'],
  patchy: [null, null, null, 'offline', 'timeout', 'lostReply', 'late', 408, 429, 503],
  deaf: [null, 'lostReply', 'lostReply', 'late']
};

const forever = new Promise(() => {});

export async function letTimePass(turns) {
  for (let turn = 0; turn < turns; turn++) await nextTurn();
}

/** A device on a bad network with a wrong clock, whose app can be killed at any moment. */
export async function createPhone({ server, random, clock, lateRequests }) {
  const [storage, tokenStore] = [memoryStorage(), memoryTokenStore()];
  const phone = { weather: 'clear', clockError: 0, launches: 0, draft: null, app: null, launch };

  async function launch() {
    const mine = ++phone.launches;
    // A killed app gets no further: whatever it asks for next is never answered.
    const whileAlive =
      (call) =>
      (...args) =>
        phone.launches === mine ? call(...args) : forever;
    const mortal = ({ rows, ...calls }) =>
      Object.fromEntries(Object.entries(calls).map(([name, call]) => [name, whileAlive(call)]));

    const link = server.link();
    link.fault = whileAlive(async (request) => {
      const fault = request.url.startsWith('/auth')
        ? null
        : pickOne(random, WEATHER[phone.weather]);
      await letTimePass(Math.floor(random() * 4));
      if (fault !== 'late') return fault;
      lateRequests.push(request);
      return 'timeout';
    });

    phone.app = await openDevice(link, {
      storage: mortal(storage),
      tokenStore: mortal(tokenStore),
      now: () => clock.now + phone.clockError,
      newId: () => v4({ random: Uint8Array.from({ length: 16 }, () => random() * 256) })
    });
    phone.app.sync.resume();
  }

  await launch();
  return phone;
}
