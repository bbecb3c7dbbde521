import { AppState } from 'react-native';
import { provideServices } from '../../hooks/services.js';
import { startRecords, stopRecords, workspace } from '../../hooks/useRecords.js';
import { fakeServices } from '../support/fakeServices.js';

jest.useFakeTimers();
afterEach(stopRecords);

const POLL_INTERVAL_MS = 30_000;
const RESPONSES = {
  '/auth/login': { token: 'token-1', user: { id: 'user-1', email: 'ada@studio.test' } },
  '/sync': { palettes: [], collections: [], savedItems: [], cursor: '2026-03-01T12:00:00.000Z' }
};

/** Starts the records hook against a stub server. `adapter` records each request. */
async function launchApp(replacements) {
  const adapter = jest.fn(async ({ url }) => ({ status: 200, headers: {}, data: RESPONSES[url] }));
  const services = fakeServices({ ...replacements, api: { baseUrl: 'memory://smalt', adapter } });
  provideServices(services);
  await startRecords();
  await jest.advanceTimersByTimeAsync(0);
  return { adapter, services };
}

async function launchSignedIn() {
  const app = await launchApp();
  await workspace().account.signIn({ email: 'ada@studio.test', password: 'ultramarine' });
  await jest.advanceTimersByTimeAsync(0);
  app.adapter.mockClear();
  return app;
}

function emitAppState(status) {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  listener(status);
}

test('a guest makes no request', async () => {
  const { adapter } = await launchApp();
  await jest.advanceTimersByTimeAsync(2 * POLL_INTERVAL_MS);
  expect(adapter).not.toHaveBeenCalled();
});

test('a launch syncs with the stored token', async () => {
  const { services } = await launchSignedIn();
  const { adapter } = await launchApp(services);
  expect(adapter.mock.calls).toMatchObject([
    [{ url: '/sync', headers: { Authorization: 'Bearer token-1' } }]
  ]);
});

test('the app polls in the foreground', async () => {
  const { adapter } = await launchSignedIn();
  await jest.advanceTimersByTimeAsync(2 * POLL_INTERVAL_MS);
  expect(adapter).toHaveBeenCalledTimes(2);
});

test('the app does not poll in the background', async () => {
  const { adapter } = await launchSignedIn();
  emitAppState('background');
  await jest.advanceTimersByTimeAsync(2 * POLL_INTERVAL_MS);
  expect(adapter).not.toHaveBeenCalled();
});

test('a return to the foreground syncs immediately', async () => {
  const { adapter } = await launchSignedIn();
  emitAppState('background');
  emitAppState('active');
  await jest.advanceTimersByTimeAsync(0);
  expect(adapter).toHaveBeenCalledTimes(1);
});

test('a reconnection syncs immediately', async () => {
  const { adapter, services } = await launchSignedIn();
  const [emitReconnect] = services.connectivity.onReconnect.mock.lastCall;
  await emitReconnect();
  expect(adapter).toHaveBeenCalledTimes(1);
});
