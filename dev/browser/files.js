// A browser has no document folder, so files are kept in IndexedDB.
import { getDocumentAsync } from 'expo-document-picker';

const STORE = 'files';

const settled = (request) =>
  new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

async function inStore(work) {
  const opening = indexedDB.open('smalt-documents');
  opening.onupgradeneeded = () => opening.result.createObjectStore(STORE);
  const database = await settled(opening);
  try {
    return await settled(work(database.transaction(STORE, 'readwrite').objectStore(STORE)));
  } finally {
    database.close();
  }
}

export const files = {
  async pick({ types = ['*/*'] } = {}) {
    const { canceled, assets } = await getDocumentAsync({ type: types, base64: false });
    if (canceled) return null;
    const [{ name, size, file }] = assets;
    return { name, size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) };
  },

  async write(path, data) {
    const bytes = typeof data === 'string' ? new TextEncoder().encode(data) : data;
    await inStore((store) => store.put(bytes, path));
    return `documents:///${path}`;
  },

  async read(path) {
    const bytes = await inStore((store) => store.get(path));
    if (!bytes) throw new Error(`There is no file at ${path}.`);
    return bytes;
  },

  remove: (path) => inStore((store) => store.delete(path))
};
