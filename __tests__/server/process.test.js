import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startMailCatcher } from '../../dev/mailCatcher.js';
import { openDatabase } from '../../server/database/open.js';
import { connect, send } from '../../network/index.js';
import { PASSWORD, codeIn, plainPalette } from '../support/testServer.js';

const login = { email: 'ada@studio.test', password: PASSWORD };
const folder = mkdtempSync(join(tmpdir(), 'smalt-server-'));
const children = [];

afterAll(() => {
  children.forEach((child) => child.kill('SIGKILL'));
  rmSync(folder, { recursive: true });
});

const run = (script, env, ...args) =>
  spawnSync(process.execPath, [script, ...args], { env, encoding: 'utf8' });

async function deadMailServer() {
  const catcher = await startMailCatcher();
  catcher.close();
  return catcher.url;
}

/** The production entry point, as `npm run server` starts it, on a free port. */
async function startServer(file, smtpUrl) {
  const env = {
    PORT: '0',
    DATABASE_FILE: join(folder, file),
    SMTP_URL: smtpUrl ?? (await deadMailServer()),
    MAIL_FROM: 'Smalt <hello@smalt.test>'
  };
  const child = spawn(process.execPath, ['server/index.js'], { env });
  children.push(child);
  const server = { child, env, log: '', token: null };
  child.stdout.on('data', (text) => (server.log += text));
  server.logged = async (pattern) => {
    while (!pattern.test(server.log)) await once(child.stdout, 'data');
    return pattern.exec(server.log)[0];
  };
  const baseUrl = await server.logged(/http:\/\/127\.0\.0\.1:\d+/);
  server.api = connect({ baseUrl, getToken: () => server.token });
  return server;
}

test('it names each setting that is missing or malformed, without echoing a value', () => {
  const { status, stderr } = run('server/index.js', { PORT: '0', SMTP_URL: 'me:hunter2@mail' });
  expect(status).toBe(1);
  expect(stderr).toMatch(
    /DATABASE_FILE is not set.*\nSMTP_URL is not valid.*\nMAIL_FROM is not set/
  );
  expect(stderr).not.toMatch(/PORT|hunter2/);
});

test('a database from a newer server is refused', () => {
  const file = join(folder, 'newer.sqlite');
  const database = openDatabase(file);
  database.pragma('user_version = 999');
  database.close();
  expect(() => openDatabase(file)).toThrow('version 999');
});

test('confirmed writes survive a kill, and a backup taken meanwhile restores them', async () => {
  const first = await startServer('live.sqlite');
  first.token = (await first.api.register(login)).token;
  const confirmed = await Promise.all(
    Array.from({ length: 20 }, () => first.api.pushRecord('palettes', plainPalette()))
  );
  const backUp = () => run('server/backup.js', first.env, join(folder, 'backup.sqlite'));
  expect(backUp().status).toBe(0);
  expect(backUp().stderr).toContain('already exists');
  first.child.kill('SIGKILL');
  await once(first.child, 'exit');

  for (const file of ['live.sqlite', 'backup.sqlite']) {
    const next = await startServer(file);
    next.token = first.token;
    expect((await next.api.pullPage()).palettes).toEqual(expect.arrayContaining(confirmed));
  }
});

test('it mails over SMTP, outlives the mail server, logs no secrets and shuts down cleanly', async () => {
  let deliver;
  const arrival = new Promise((resolve) => (deliver = resolve));
  const catcher = await startMailCatcher(deliver);
  const server = await startServer('mail.sqlite', catcher.url);
  await server.api.register(login);

  await server.api.requestResetCode(login);
  const mail = await arrival;
  expect(mail.to).toBe(login.email);
  server.token = (await server.api.resetPassword({ ...login, code: codeIn(mail) })).token;
  await server.api.pushRecord('palettes', plainPalette());

  catcher.close();
  await server.api.requestResetCode(login);
  await server.logged(/mail could not be sent/);
  expect(await send({ url: '/health' })).toEqual({ status: 'ok' });

  server.child.kill('SIGTERM');
  expect(await once(server.child, 'close')).toEqual([0, null]);
  expect(existsSync(`${server.env.DATABASE_FILE}-wal`)).toBe(false);
  expect(server.log).toContain('/palettes/:id');
  for (const secret of [login.email, PASSWORD, server.token, codeIn(mail), 'Harbor', '#23409A']) {
    expect(server.log).not.toContain(secret);
  }
});
