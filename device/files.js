import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

/** Writes text or bytes, making any folder on the way, and returns the file's address. */
export function writeFile(folder, path, data) {
  const file = new File(folder, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(data);
  return file.uri;
}

// Paths are relative to the document folder, whose own address changes when iOS updates the app.
export const files = {
  /** Null when the user backs out. Nothing is read until `readBytes` is called. */
  async pick({ types = ['*/*'] } = {}) {
    const { canceled, assets } = await getDocumentAsync({ type: types });
    if (canceled) return null;
    const [{ name, size, uri }] = assets;
    const file = new File(uri);
    // Some of Android's document providers give no size.
    return { name, size: size ?? file.size, readBytes: () => file.bytes() };
  },

  write: async (path, data) => writeFile(Paths.document, path, data),

  read: async (path) => new File(Paths.document, path).bytes(),

  async remove(path) {
    const file = new File(Paths.document, path);
    if (file.exists) file.delete();
  }
};
