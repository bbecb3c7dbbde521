import {
  DAY,
  MINUTE,
  NOON,
  PASSWORD,
  codeIn,
  iso,
  plainPalette,
  testServer
} from '../support/testServer.js';

const email = 'ada@studio.test';
const isLive = async (account) => (await account.call('GET', '/sync')).status === 200;

describe('signing in', () => {
  test('an address is one account whatever its case and outer spaces', async () => {
    const { call } = testServer();
    const made = await call('POST', '/auth/register', {
      email: ' Ada@Studio.TEST ',
      password: PASSWORD
    });
    expect(made).toMatchObject({ status: 201, body: { token: expect.any(String) } });
    expect(made.body.user).toEqual({ id: expect.any(String), email, createdAt: iso(NOON) });

    const again = await call('POST', '/auth/login', {
      email: 'ADA@studio.test',
      password: PASSWORD
    });
    expect(again.body.user).toEqual(made.body.user);
    expect(again.body.token).not.toBe(made.body.token);
    expect(await call('POST', '/auth/register', { email, password: PASSWORD })).toMatchObject({
      status: 409,
      body: { code: 'emailTaken' }
    });
  });

  test.each([
    [{ email: 'ada', password: PASSWORD }],
    [{ email: 'a@studio.test, b@studio.test', password: PASSWORD }],
    [{ email: 'a\r\nb@studio.test', password: PASSWORD }],
    [{ email, password: 'short' }],
    [{ email, password: 12345678 }],
    [{ email }]
  ])('%j cannot register', async (body) => {
    expect(await testServer().call('POST', '/auth/register', body)).toMatchObject({
      status: 400,
      body: { code: 'invalid' }
    });
  });

  test('a wrong password and an unknown address get the same answer', async () => {
    const { call, register } = testServer();
    await register();
    const wrong = await call('POST', '/auth/login', { email, password: 'not it' });
    const unknown = await call('POST', '/auth/login', {
      email: 'bo@studio.test',
      password: 'not it'
    });
    expect(wrong).toMatchObject({ status: 401, body: { code: 'wrongLogin' } });
    expect(unknown.body).toEqual(wrong.body);
  });

  test('no password, token or code is stored as it is', async () => {
    const { call, register, database, mails } = testServer();
    const { token } = await register();
    await call('POST', '/auth/forgot-password', { email });
    const stored = database.serialize().toString('latin1');
    expect(stored).toContain('scrypt$');
    for (const secret of [PASSWORD, token, codeIn(mails[0])]) expect(stored).not.toContain(secret);
  });

  test('logout ends that token alone', async () => {
    const server = testServer();
    const [phone, tablet] = [await server.register(), await server.signIn()];
    expect((await phone.call('POST', '/auth/logout')).status).toBe(204);
    expect([await isLive(phone), await isLive(tablet)]).toEqual([false, true]);
  });

  test('a token expires after 60 idle days, and use keeps it alive', async () => {
    const server = testServer();
    const [used, idle] = [await server.register(), await server.signIn()];
    server.clock.now += 40 * DAY;
    await isLive(used);
    server.clock.now += 21 * DAY;
    expect([await isLive(used), await isLive(idle)]).toEqual([true, false]);
  });

  test.each([
    'GET /sync',
    'PUT /palettes/1',
    'PUT /collections/1',
    'PUT /saved-items/1',
    'GET /exports',
    'POST /exports',
    'GET /exports/1',
    'DELETE /exports/1',
    'POST /auth/logout',
    'DELETE /account'
  ])('%s needs a token', async (route) => {
    const { call, caller } = testServer();
    expect((await call(...route.split(' '))).status).toBe(401);
    expect((await caller('made-up')(...route.split(' '))).status).toBe(401);
  });
});

describe('rate limits', () => {
  test('ten wrong passwords pause that address, and right ones do not count', async () => {
    const { call, register, signIn } = testServer();
    await register();
    await register('bo@studio.test');
    for (let count = 0; count < 12; count++) expect((await signIn()).token).toBeDefined();
    const guess = () => call('POST', '/auth/login', { email: email.toUpperCase(), password: 'no' });
    for (let count = 0; count < 10; count++) expect((await guess()).status).toBe(401);

    const paused = await guess();
    expect(paused).toMatchObject({ status: 429, body: { code: 'rateLimited' } });
    expect(Number(paused.headers['retry-after'])).toBeGreaterThan(0);
    expect((await signIn('bo@studio.test')).token).toBeDefined();
  });

  test('an address gets five mails an hour', async () => {
    const { call, register, mails } = testServer();
    await register();
    for (let count = 0; count < 5; count++) await call('POST', '/auth/forgot-password', { email });
    expect((await call('POST', '/auth/forgot-password', { email })).status).toBe(429);
    expect(mails).toHaveLength(5);
  });

  test('a network address over its limit can still sync', async () => {
    const { register } = testServer({ rateMaximums: { requests: 1 } });
    const ada = await register();
    expect((await register('bo@studio.test')).code).toBe('rateLimited');
    const palette = plainPalette();
    expect((await ada.call('PUT', `/palettes/${palette.id}`, palette)).status).toBe(200);
  });
});

describe('a forgotten password', () => {
  async function askForCode() {
    const server = testServer();
    const old = await server.register();
    await server.call('POST', '/auth/forgot-password', { email });
    const code = codeIn(server.mails[0]);
    const reset = (tried = code) =>
      server.call('POST', '/auth/reset-password', {
        email,
        code: tried,
        password: 'a new password'
      });
    return { ...server, old, reset, wrongCode: code === '00000000' ? '00000001' : '00000000' };
  }

  test('the code works once, replaces the password and signs other devices out', async () => {
    const { call, caller, signIn, old, reset } = await askForCode();
    const { body } = await reset();
    expect([await isLive({ call: caller(body.token) }), await isLive(old)]).toEqual([true, false]);
    expect((await signIn()).code).toBe('wrongLogin');
    expect((await call('POST', '/auth/login', { email, password: 'a new password' })).status).toBe(
      200
    );
    expect((await reset()).body.code).toBe('wrongCode');
  });

  test('the code expires', async () => {
    const { clock, reset } = await askForCode();
    clock.now += 15 * MINUTE;
    expect((await reset()).body.code).toBe('wrongCode');
  });

  test.each([
    [4, 200],
    [5, 400]
  ])('after %i wrong tries the right code gets %i', async (tries, status) => {
    const { reset, wrongCode } = await askForCode();
    for (let count = 0; count < tries; count++) await reset(wrongCode);
    expect((await reset()).status).toBe(status);
  });

  test('an unknown address gets the same answer and no mail', async () => {
    const { call, mails } = testServer();
    expect((await call('POST', '/auth/forgot-password', { email })).status).toBe(202);
    expect(mails).toEqual([]);
  });
});

test('deleting an account leaves nothing of it, and spares the others', async () => {
  const { register, database } = testServer();
  const [ada, bo] = [await register(), await register('bo@studio.test')];
  const palette = plainPalette({ title: 'Unannounced rebrand' });
  await ada.call('PUT', `/palettes/${palette.id}`, palette);
  await bo.call('PUT', `/palettes/${palette.id}`, { ...palette, title: 'Other work' });
  await ada.call('POST', '/exports?fileName=a.svg', '<svg id="new-logo"/>', {
    'content-type': 'image/svg+xml'
  });

  expect((await ada.call('DELETE', '/account')).status).toBe(204);

  const stored = database.serialize().toString('latin1');
  for (const trace of [email, ada.user.id, palette.title, 'new-logo'])
    expect(stored).not.toContain(trace);
  expect((await ada.call('GET', '/sync')).headers['account-deleted']).toBe('true');
  expect((await bo.call('GET', '/sync')).body.palettes).toHaveLength(1);
  expect((await (await register()).call('GET', '/sync')).body.palettes).toEqual([]);
});
