// Runs the real Sentry SDK and inspects the envelopes that it passes to its native module.
import * as Sentry from '@sentry/react-native';
import { NativeModules } from 'react-native';
import { createCrashReports } from '../../device/crashReports.js';
import { CodedError } from '../../libs/errors.js';

jest.mock('@sentry/react-native', () => {
  // The SDK starts an interval on import, which would keep Jest from exiting.
  jest.useFakeTimers({ advanceTimers: true });
  require('react-native').NativeModules.RNSentry = {
    initNativeSdk: jest.fn(async () => true),
    captureEnvelope: jest.fn(async () => true),
    closeNativeSdk: async () => {},
    disableNativeFramesTracking() {},
    fetchModules: async () => null,
    fetchNativeSdkInfo: async () => null,
    fetchNativeRelease: async () => ({ id: 'app.smalt.palettes', version: '1.0.0', build: '1' }),
    fetchNativeDeviceContexts: async () => ({
      user: { id: 'installation-id' },
      breadcrumbs: [{ category: 'touch', message: 'Harbor' }],
      contexts: {
        os: { name: 'Phone OS', version: '18.0' },
        device: { family: 'Phone', model: 'Phone 16', name: 'Phone of ada@example.com' }
      }
    })
  };
  return jest.requireActual('@sentry/react-native');
});

const DSN = 'https://key@sentry.invalid/1';
const USER_CONTENT = /Harbor|264653|ada@|example\.com|<svg|installation-id/;

const getNativeModule = () => NativeModules.RNSentry;

async function getSentEnvelopes() {
  await Sentry.flush();
  return getNativeModule().captureEnvelope.mock.calls.map(([base64]) =>
    Buffer.from(base64, 'base64').toString()
  );
}

/** An envelope is a header line, then a header line and a payload line for each item. */
async function getSentEvent() {
  const [envelope] = await getSentEnvelopes();
  return JSON.parse(envelope.split('\n')[2]);
}

test('without a DSN, Sentry does not start', () => {
  createCrashReports(undefined).report(new Error('Failure'));
  expect(Sentry.getClient()).toBeUndefined();
  expect(getNativeModule().initNativeSdk).not.toHaveBeenCalled();
});

describe('with a DSN', () => {
  let crashReports;

  beforeAll(() => {
    // A development build sends each stack to Metro for symbolication first.
    globalThis.__DEV__ = false;
    crashReports = createCrashReports(DSN);
  });
  beforeEach(() => getNativeModule().captureEnvelope.mockClear());
  afterAll(() => Sentry.close());

  test('the native SDK collects nothing by itself', () => {
    const [options] = getNativeModule().initNativeSdk.mock.lastCall;
    expect(options).toMatchObject({
      maxBreadcrumbs: 0,
      enableAutoSessionTracking: false,
      enableNativeCrashHandling: false,
      enableAppHangTracking: false,
      enableWatchdogTerminationTracking: false
    });
    expect(options.attachScreenshot).toBeFalsy();
  });

  test('an error is sent with its type and stack', async () => {
    function renderPalette() {
      return new TypeError('Cannot render Harbor');
    }
    crashReports.report(renderPalette());
    const [exception] = (await getSentEvent()).exception.values;
    expect(exception).toMatchObject({ type: 'TypeError', value: 'Message withheld' });
    expect(exception.stacktrace.frames.at(-1).function).toBe('renderPalette');
  });

  test('an event has only allowlisted fields', async () => {
    crashReports.report(new Error('Failure'));
    expect(await getSentEvent()).toEqual({
      event_id: expect.any(String),
      timestamp: expect.any(Number),
      platform: 'javascript',
      level: 'error',
      release: 'app.smalt.palettes@1.0.0+1',
      dist: '1',
      environment: 'production',
      sdk: expect.objectContaining({ settings: { infer_ip: 'never' } }),
      debug_meta: { images: [] },
      exception: expect.any(Object),
      contexts: {
        os: { name: 'Phone OS', version: '18.0' },
        device: { family: 'Phone', model: 'Phone 16' }
      }
    });
  });

  test('a CodedError is sent with its code', async () => {
    crashReports.report(new CodedError('writeFailed', 'Cannot write Harbor'));
    expect((await getSentEvent()).exception.values[0].value).toBe('writeFailed');
  });

  test.each([
    ['a message', new Error('Harbor #264653 of ada@example.com')],
    ['a multi-line message', new Error('Invalid:\n<svg id="Harbor" fill="#264653"\n href="/a.png')],
    ['a message line that resembles a frame', new Error('Invalid:\nada@/Harbor/draft:10:30')],
    ['a cause', new Error('Failure', { cause: new Error('Harbor') })],
    ['a record as the cause', new Error('Failure', { cause: { name: 'Harbor' } })],
    ['error properties', new CodedError('invalidTitle', 'Failure', { title: 'Harbor' })],
    ['a thrown string', 'Harbor #264653'],
    ['a thrown object', { title: 'Harbor', email: 'ada@example.com' }]
  ])('user content in %s is not sent', async (_, error) => {
    crashReports.report(error);
    const envelopes = await getSentEnvelopes();
    expect(envelopes).toHaveLength(1);
    expect(envelopes[0]).not.toMatch(USER_CONTENT);
  });

  test('breadcrumbs are not sent', async () => {
    Sentry.addBreadcrumb({ category: 'console', message: 'Saved Harbor' });
    crashReports.report(new SyntaxError('Failure'));
    expect(await getSentEvent()).not.toHaveProperty('breadcrumbs');
  });

  test('reporting continues after a failed send', async () => {
    getNativeModule().captureEnvelope.mockRejectedValueOnce(new Error('Sentry is unreachable'));
    crashReports.report(new Error('First failure'));
    crashReports.report(new RangeError('Second failure'));
    expect((await getSentEnvelopes())[1]).toContain('RangeError');
  });
});
