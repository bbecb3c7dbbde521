import { pickOne } from '../../../libs/random/index.js';
import { memoryStorage } from '../../support/memoryStorage.js';
import { memoryTokenStore } from '../../support/memoryTokenStore.js';
import { openDevice } from '../../support/testDevice.js';

/** The faults that each request draws from. A 'delayed' request times out, and arrives later. */
export const NETWORK_PROFILES = {
  online: [null],
  offline: ['offline'],
  unreliable: [null, null, null, 'offline', 'timeout', 'lostReply', 'delayed', 408, 429, 503],
  lostReplies: [null, 'lostReply', 'lostReply', 'delayed']
};

const STORAGE_WRITES = ['setItem', 'removeItem', 'multiSet', 'multiRemove'];

/** A device with injectable network, storage and clock faults. `restart` kills and starts its app. */
export async function createDevice({ server, network, random, newId, clock, delayedRequests }) {
  const { rows, ...storage } = memoryStorage();
  const tokenStore = memoryTokenStore();
  const device = {
    app: null,
    draft: null,
    networkProfile: 'online',
    storageFailureRate: 0,
    clockOffsetMs: 0,
    restart
  };
  let launchCount = 0;

  function pickFault(request) {
    if (request.url.startsWith('/auth')) return null;
    const fault = pickOne(random, NETWORK_PROFILES[device.networkProfile]);
    if (fault !== 'delayed') return fault;
    delayedRequests.push(request);
    return 'timeout';
  }

  const link = server.link();
  link.fault = pickFault;

  async function sendRequest(config) {
    if (config.url.startsWith('/auth')) return link.api.adapter(config);
    await network.waitForDelivery();
    return link.api.adapter(config).finally(network.waitForDelivery);
  }

  async function restart() {
    const launchId = ++launchCount;

    // The calls of a killed process never resolve.
    const injectFaults =
      (name, method) =>
      async (...args) => {
        if (launchId !== launchCount) return new Promise(() => {});
        if (STORAGE_WRITES.includes(name) && random() < device.storageFailureRate) {
          throw new Error(`Injected ${name} failure`);
        }
        return method(...args);
      };
    const wrapMethods = (methods) =>
      Object.fromEntries(
        Object.entries(methods).map(([name, method]) => [name, injectFaults(name, method)])
      );

    const api = { ...link.api, ...wrapMethods({ adapter: sendRequest }) };
    device.app = await openDevice(
      { api },
      {
        storage: wrapMethods(storage),
        tokenStore: wrapMethods(tokenStore),
        now: () => clock.now + device.clockOffsetMs,
        newId
      }
    );
    device.app.sync.resume();
  }

  await restart();
  return device;
}
