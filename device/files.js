import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/** Writes a string or bytes to `path` under `directory`, creating parents, and returns the URI. */
export function writeFile(directory, path, data) {
  const file = new File(directory, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(data);
  return file.uri;
}

// Paths are relative to the document directory, whose URI changes when iOS updates the app.
export const files = {
  /** Resolves to null if the user cancels. Nothing is read until `readBytes` is called. */
  async pick({ types = ['*/*'] } = {}) {
    const { canceled, assets } = await getDocumentAsync({
      type: types,
      // Expo Go on Android cannot read the picker's cache directory, but can read a content URI.
      copyToCacheDirectory: Platform.OS === 'ios'
    });
    if (canceled) return null;
    const [{ name, uri }] = assets;
    const file = new File(uri);
    return { name, size: file.size, readBytes: () => file.bytes() };
  },

  write: async (path, data) => writeFile(Paths.document, path, data),

  read: async (path) => new File(Paths.document, path).bytes(),

  async remove(path) {
    const file = new File(Paths.document, path);
    if (file.exists) file.delete();
  }
};
