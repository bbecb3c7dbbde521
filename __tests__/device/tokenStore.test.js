import * as SecureStore from 'expo-secure-store';
import { tokenStore } from '../../device/tokenStore.js';

const mockKeychain = new Map();

// Only the native module is replaced, so the library still validates the key and the value.
jest.mock('expo-modules-core', () => {
  const actual = jest.requireActual('expo-modules-core');
  const nativeModule = {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getValueWithKeyAsync: async (key) => mockKeychain.get(key)?.value ?? null,
    setValueWithKeyAsync: async (value, key, options) => mockKeychain.set(key, { value, options }),
    deleteValueWithKeyAsync: async (key) => mockKeychain.delete(key)
  };
  return {
    ...actual,
    requireNativeModule: (name) =>
      name === 'ExpoSecureStore' ? nativeModule : actual.requireNativeModule(name)
  };
});

beforeEach(() => mockKeychain.clear());

test('a written token is read back', async () => {
  await tokenStore.write('token-1');
  expect(await tokenStore.read()).toBe('token-1');
});

test('a cleared token reads as null', async () => {
  await tokenStore.write('token-1');
  await tokenStore.clear();
  expect(await tokenStore.read()).toBeNull();
});

test('the token is stored for this device only', async () => {
  await tokenStore.write('token-1');
  const [{ options }] = mockKeychain.values();
  expect(options).toEqual({ keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY });
});
