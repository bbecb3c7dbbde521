import { memoryStorage } from './memoryStorage.js';
import { memoryTokenStore } from './memoryTokenStore.js';

/** Services for a guest with no server and no store. A test replaces those that it is about. */
export const fakeServices = (replacements) => ({
  storage: memoryStorage(),
  clipboard: { copy: jest.fn(async () => {}), read: jest.fn(async () => '') },
  haptics: { tick: jest.fn(), thud: jest.fn() },
  links: { open: jest.fn(async () => {}), openSettings: jest.fn(async () => {}) },
  api: { baseUrl: null },
  tokenStore: memoryTokenStore(),
  connectivity: { onReconnect: jest.fn(() => () => {}) },
  billing: null,
  ...replacements
});
