import { getDocumentAsync } from 'expo-document-picker';
import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { files, writeFile } from '../../device/files.js';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const BYTES = [65, 83, 69, 70];

/** Answers the picker as an Android document provider that omits the size does. */
function stubPickedFile() {
  const uri = writeFile(Paths.cache, 'DocumentPicker/3f2a.ase', Uint8Array.from(BYTES));
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: 'Brand.ase', uri }] });
}

describe('pick', () => {
  test('resolves to null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await files.pick()).toBeNull();
  });

  test('returns the original name and the size of the file', async () => {
    stubPickedFile();
    expect(await files.pick()).toMatchObject({ name: 'Brand.ase', size: BYTES.length });
  });

  test('reads the bytes on request', async () => {
    stubPickedFile();
    const picked = await files.pick();
    expect([...(await picked.readBytes())]).toEqual(BYTES);
  });

  test('passes the MIME types to the picker', async () => {
    stubPickedFile();
    await files.pick({ types: ['image/svg+xml'] });
    expect(getDocumentAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ type: ['image/svg+xml'] })
    );
  });

  test('copies the file to the cache on iOS only', async () => {
    stubPickedFile();
    await files.pick();
    expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(Platform.OS === 'ios');
  });
});

test('write creates parent directories under the document directory', async () => {
  expect(await files.write('a/b/logo.svg', '<svg/>')).toBe(`${Paths.document.uri}a/b/logo.svg`);
});

test('write replaces a longer file', async () => {
  await files.write('logo.svg', 'a longer first version');
  await files.write('logo.svg', Uint8Array.from(BYTES));
  expect([...(await files.read('logo.svg'))]).toEqual(BYTES);
});

test('read rejects after remove', async () => {
  await files.write('removed.svg', '<svg/>');
  await files.remove('removed.svg');
  await expect(files.read('removed.svg')).rejects.toThrow();
});

test('remove accepts a missing file', async () => {
  await expect(files.remove('missing.svg')).resolves.toBeUndefined();
});
