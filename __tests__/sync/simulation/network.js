import { setImmediate } from 'node:timers/promises';

// An upper bound on the event loop iterations that the server and a device need for one message.
const ITERATIONS_PER_MESSAGE = 6;

export async function waitUntilIdle() {
  for (let count = 0; count < ITERATIONS_PER_MESSAGE; count++) await setImmediate();
}

/** Holds requests and responses, and delivers them in an order that depends only on `random`. */
export function createNetwork(random) {
  const queuedMessages = [];

  return {
    /** Resolves when the simulation delivers this message. */
    waitForDelivery: () => new Promise((resolve) => queuedMessages.push(resolve)),

    async deliverMessages(maxCount = Infinity) {
      await waitUntilIdle();
      for (let count = 0; count < maxCount && queuedMessages.length > 0; count++) {
        const [deliver] = queuedMessages.splice(Math.floor(random() * queuedMessages.length), 1);
        deliver();
        await waitUntilIdle();
      }
    }
  };
}
