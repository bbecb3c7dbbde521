import { connect } from '../../network/index.js';
import {
  downloadKeptExport,
  keepExport,
  listKeptExports,
  removeKeptExport
} from '../../network/keptExports.js';
import { testServer } from '../support/testServer.js';

const png = (size, fileName = 'poster.png') => ({
  fileName,
  mimeType: 'image/png',
  bytes: new Uint8Array(size).fill(200)
});

async function signedIn() {
  const server = testServer({ exportLimits: { maxFileBytes: 100, maxTotalBytes: 150 } });
  const ada = await server.register();
  connect({ ...server.link().api, getToken: () => ada.token });
  return { server, ada };
}

test('an export is kept, listed newest first, downloaded byte for byte and removed', async () => {
  await signedIn();
  const bytes = Uint8Array.of(9, 9, 0, 255, 128, 9).subarray(2, 5);
  const first = await keepExport({ ...png(0), bytes });
  const second = await keepExport(png(10, 'Café & co #2.png'));

  expect(second).toMatchObject({ fileName: 'Café & co #2.png', size: 10 });
  expect(await listKeptExports()).toMatchObject({ exports: [second, first], usedBytes: 13 });
  expect([...(await downloadKeptExport(first.id))]).toEqual([0, 255, 128]);
  await removeKeptExport(first.id);
  await expect(downloadKeptExport(first.id)).rejects.toMatchObject({ code: 'notFound' });
});

test('a file is served as an inert attachment, to its owner alone', async () => {
  const { server, ada } = await signedIn();
  const { id } = await keepExport({ ...png(5, '藍 "logo".svg'), mimeType: 'image/svg+xml' });
  const bo = await server.register('bo@studio.test');

  expect((await bo.call('GET', `/exports/${id}`)).status).toBe(404);
  expect((await bo.call('DELETE', `/exports/${id}`)).status).toBe(404);
  expect((await bo.call('GET', '/exports')).body.exports).toEqual([]);
  expect((await ada.call('GET', `/exports/${id}`)).headers).toMatchObject({
    'content-type': 'image/svg+xml',
    'content-disposition': expect.stringMatching(
      /^attachment;.*UTF-8''%E8%97%8D%20%22logo%22\.svg/
    ),
    'content-security-policy': expect.stringContaining('sandbox'),
    'x-content-type-options': 'nosniff'
  });
});

test('size and total are limited, and removing a file makes room', async () => {
  await signedIn();
  await expect(keepExport(png(101))).rejects.toMatchObject({ code: 'tooLarge' });
  const { id } = await keepExport(png(100));
  await expect(keepExport(png(51))).rejects.toMatchObject({ code: 'quotaExceeded' });
  await removeKeptExport(id);
  await expect(keepExport(png(51))).resolves.toMatchObject({ size: 51 });
});

test.each([
  ['an empty file', png(0)],
  ['a path for a name', png(5, '../poster.png')],
  ['a line break in a name', png(5, 'a\r\nb.png')],
  ['another type', { ...png(5), mimeType: 'text/html' }]
])('%s is refused', async (_, file) => {
  await signedIn();
  await expect(keepExport(file)).rejects.toMatchObject({ code: 'invalid' });
});
