import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import { readSettings } from '../../server/settings.js';
import { testServer } from '../support/testServer.js';

const ENV = {
  PORT: '0',
  DATABASE_FILE: 'smalt.sqlite',
  SMTP_URL: 'smtp://mail.smalt.test',
  MAIL_FROM: 'hello@smalt.test'
};

const directory = mkdtempSync(join(tmpdir(), 'smalt-deployment-'));
afterAll(() => rmSync(directory, { recursive: true }));

/** Copies the server's sources, and links only the packages that server/package.json declares. */
function createDeployment() {
  for (const path of ['package.json', 'server', 'libs', 'constants']) {
    cpSync(path, join(directory, path), { recursive: true });
  }
  const { dependencies } = JSON.parse(readFileSync('server/package.json', 'utf8'));
  for (const name of Object.keys(dependencies)) {
    const linkPath = join(directory, 'node_modules', name);
    mkdirSync(dirname(linkPath), { recursive: true });
    symlinkSync(resolve('node_modules', name), linkPath, 'junction');
  }
}

test('the server starts without the app’s dependencies', async () => {
  createDeployment();
  const child = spawn(process.execPath, ['server/index.js'], { cwd: directory, env: ENV });
  const exit = once(child, 'exit');

  const [output] = await Promise.race([once(child.stdout, 'data'), once(child.stderr, 'data')]);
  child.kill();
  await exit;

  expect(output.toString()).toContain('Server listening at http://127.0.0.1:');
});

test.each([
  ['/unknown', 404, 'notFound'],
  ['/%zz', 400, 'invalid']
])('GET %s responds in the documented error format', async (url, status, code) => {
  expect(await testServer().call('GET', url)).toMatchObject({ status, body: { code } });
});

test.each([
  ['TRUST_PROXY', 'true'],
  ['LOG_LEVEL', 'trace']
])('%s=%s is rejected by name', (name, value) => {
  expect(() => readSettings({ ...ENV, [name]: value })).toThrow(`${name} is not valid`);
});

test.each([
  ['loopback', 202],
  ['', 429]
])('with TRUST_PROXY=%j, a second client behind the proxy gets %i', async (value, expected) => {
  const { trustProxy } = readSettings({ ...ENV, TRUST_PROXY: value });
  const { call } = testServer({ trustProxy, rateMaximums: { requests: 1 } });
  const body = { email: 'ada@studio.test' };
  const requestCodeFrom = (address) =>
    call('POST', '/auth/forgot-password', body, { 'x-forwarded-for': address });

  await requestCodeFrom('192.0.2.1');

  expect((await requestCodeFrom('192.0.2.2')).status).toBe(expected);
});
