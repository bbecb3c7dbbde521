import { expectAnswer } from './client.js';
import { send } from './index.js';

const FILE_TIMEOUT_MS = 2 * 60 * 1000;

const urlOf = (id) => `/exports/${encodeURIComponent(id)}`;

/** Resolves to `{ id, fileName, mimeType, size, createdAt }`. */
export async function keepExport({ fileName, mimeType, bytes }) {
  const kept = await send({
    method: 'post',
    url: '/exports',
    params: { fileName },
    headers: { 'Content-Type': mimeType },
    // Given a view, axios sends the whole buffer under it.
    data: bytes.buffer.slice(bytes.byteOffset, bytes.byteOffset + bytes.byteLength),
    timeout: FILE_TIMEOUT_MS
  });
  return expectAnswer(kept, ({ id }) => id);
}

/** Resolves to `{ exports, usedBytes, maxTotalBytes, maxFileBytes }`, newest first. */
export const listKeptExports = async () =>
  expectAnswer(await send({ url: '/exports' }), (list) => list.exports);

export const downloadKeptExport = async (id) =>
  new Uint8Array(
    await send({ url: urlOf(id), responseType: 'arraybuffer', timeout: FILE_TIMEOUT_MS })
  );

export const removeKeptExport = (id) => send({ method: 'delete', url: urlOf(id) });
