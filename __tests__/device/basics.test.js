import * as Clipboard from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import { Linking } from 'react-native';
import { clipboard } from '../../device/clipboard.js';
import { haptics } from '../../device/haptics.js';
import { links } from '../../device/links.js';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(() => Promise.reject(new Error('No motor')))
}));

test('a copy that the clipboard refuses is a failure', async () => {
  Clipboard.setStringAsync.mockResolvedValueOnce(true).mockResolvedValueOnce(false);
  await clipboard.copy('#23409A');
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('#23409A');
  await expect(clipboard.copy('#23409A')).rejects.toThrow('refused');
});

test('a phone that cannot vibrate carries on', async () => {
  await expect(haptics.thud()).resolves.toBeUndefined();
  expect(Haptics.impactAsync).toHaveBeenCalledWith('medium');
});

test('Open Settings goes to the system', async () => {
  await links.openSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
