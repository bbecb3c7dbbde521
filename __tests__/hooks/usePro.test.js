import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createLocalBilling } from '../../dev/localBilling.js';
import { provideServices } from '../../hooks/services.js';
import usePro, { buyProduct, isProNow, refreshPro, startPro } from '../../hooks/usePro.js';
import { PAYMENT_DEADLINE_MS } from '../../libs/entitlement/deadline.js';
import { NO_ENTITLEMENT } from '../../libs/entitlement/index.js';
import { fakeServices } from '../support/fakeServices.js';
import { memoryStorage } from '../support/memoryStorage.js';

const PASS_DURATION_MS = 31 * 24 * 60 * 60 * 1000;

let billing;
let storage;

async function startApp(overrides) {
  provideServices(fakeServices({ storage, billing, ...overrides }));
  await startPro();
  await jest.advanceTimersByTimeAsync(0);
}

/** Suspends the next call of `billing[methodName]`. Returns a function that resolves it. */
function deferNextCall(methodName) {
  let resolveCall;
  const promise = new Promise((resolve) => (resolveCall = resolve));
  jest.spyOn(billing, methodName).mockReturnValueOnce(promise);
  return resolveCall;
}

async function enterForeground() {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  listener('active');
  await jest.advanceTimersByTimeAsync(0);
}

async function makeSlowPurchase(productId) {
  billing.simulate('slow');
  await expect(buyProduct(productId)).rejects.toMatchObject({ code: 'timeout' });
  billing.simulate('success');
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2030-03-01') });
  storage = memoryStorage();
  billing = createLocalBilling({ storage: memoryStorage() });
  return startApp();
});

describe('with an active pass', () => {
  beforeEach(() => buyProduct('pass31'));

  test('Pro survives an offline restart', async () => {
    billing.simulate('offline');
    await startApp();
    expect(isProNow()).toBe(true);
  });

  test('Pro ends at expiresAt even if no timer has fired', () => {
    jest.setSystemTime(Date.now() + PASS_DURATION_MS);
    expect(isProNow()).toBe(false);
  });

  test('a mounted component updates at expiresAt, offline', async () => {
    billing.simulate('offline');
    const { result } = renderHook(usePro);
    await act(() => jest.advanceTimersByTimeAsync(PASS_DURATION_MS - 1));
    expect(result.current).toMatchObject({ isPro: true, slotLimit: 8 });
    await act(() => jest.advanceTimersByTimeAsync(1));
    expect(result.current).toMatchObject({ isPro: false, slotLimit: 5 });
  });

  test('a second pass is refused without a call to purchase', async () => {
    jest.spyOn(billing, 'purchase');
    await expect(buyProduct('pass31')).rejects.toMatchObject({
      code: 'passActive',
      details: { expiresAt: '2030-04-01T00:00:00.000Z' }
    });
    expect(billing.purchase).not.toHaveBeenCalled();
  });

  test('a refund takes effect when the app enters the foreground', async () => {
    jest.spyOn(billing, 'getEntitlement').mockResolvedValue(NO_ENTITLEMENT);
    await enterForeground();
    expect(isProNow()).toBe(false);
  });

  test('a build without Billing ignores the cache', async () => {
    await startApp({ billing: null });
    expect(isProNow()).toBe(false);
  });
});

test.each(['cancel', 'failure', 'timeout', 'offline'])(
  'outcome %s leaves the entitlement unchanged',
  async (outcome) => {
    await buyProduct('pass31');
    const expected = await billing.getEntitlement();
    billing.simulate(outcome);
    await expect(buyProduct('annual')).rejects.toThrow();
    expect(renderHook(usePro).result.current.entitlement).toEqual(expected);
  }
);

test('a slow purchase is granted when the app enters the foreground', async () => {
  await makeSlowPurchase('annual');
  expect(isProNow()).toBe(false);
  await enterForeground();
  expect(isProNow()).toBe(true);
});

test.each(['pass31', 'annual'])('buying %s after a slow pass does not charge again', async (id) => {
  await makeSlowPurchase('pass31');
  jest.spyOn(billing, 'purchase');
  expect(await buyProduct(id)).toBe(true);
  expect(billing.purchase).not.toHaveBeenCalled();
});

test('a purchase that resolves after the timeout is granted', async () => {
  const resolvePurchase = deferNextCall('purchase');
  const rejection = expect(buyProduct('annual')).rejects.toMatchObject({ code: 'timeout' });
  await jest.advanceTimersByTimeAsync(PAYMENT_DEADLINE_MS);
  await rejection;
  resolvePurchase(await billing.purchase('annual'));
  await jest.advanceTimersByTimeAsync(0);
  expect(isProNow()).toBe(true);
});

test('a lookup that started before a purchase does not revoke it', async () => {
  const resolveLookup = deferNextCall('getEntitlement');
  const refresh = refreshPro();
  await buyProduct('annual');
  resolveLookup(NO_ENTITLEMENT);
  await refresh;
  expect(isProNow()).toBe(true);
});

test('a failed cache write does not fail a purchase', async () => {
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('ENOSPC'));
  expect(await buyProduct('annual')).toBe(true);
});

test('a corrupt cache grants nothing', async () => {
  await storage.setItem('smalt:1:entitlement', '{"active":tr');
  billing.simulate('offline');
  await startApp();
  expect(isProNow()).toBe(false);
});
