import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { sharing } from '../../device/sharing.js';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.useFakeTimers();

const HOUR_MS = 60 * 60 * 1000;

async function shareXml(data, fileName = 'colors.xml') {
  await sharing.share({ fileName, mimeType: 'text/xml', data });
  const [uri] = shareAsync.mock.lastCall;
  return new File(uri);
}

test("the file is in the cache directory, which Android's FileProvider exposes", async () => {
  const file = await shareXml('<resources/>');
  expect(file.uri.startsWith(Paths.cache.uri)).toBe(true);
});

test('the share sheet receives the MIME type', async () => {
  const { uri } = await shareXml('<resources/>');
  expect(shareAsync).toHaveBeenLastCalledWith(uri, {
    mimeType: 'text/xml',
    dialogTitle: 'colors.xml'
  });
});

test('a non-ASCII file name is percent-encoded in the URI', async () => {
  const { uri } = await shareXml('<resources/>', '青.xml');
  expect(uri).toMatch(/\/%E9%9D%92\.xml$/);
});

test('a later share with the same file name leaves the earlier file intact', async () => {
  const firstFile = await shareXml('first');
  jest.advanceTimersByTime(HOUR_MS);
  const secondFile = await shareXml('second');
  expect([await firstFile.text(), await secondFile.text()]).toEqual(['first', 'second']);
});

test('a share deletes the files that were shared over a day earlier', async () => {
  const firstFile = await shareXml('first');
  jest.advanceTimersByTime(25 * HOUR_MS);
  await shareXml('second');
  expect(firstFile.exists).toBe(false);
});

test('text is shared as a message, the only field that both platforms send', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await sharing.shareText('smalt://palette?colors=264653-2A9D8F');
  expect(share).toHaveBeenCalledWith({ message: 'smalt://palette?colors=264653-2A9D8F' });
});
