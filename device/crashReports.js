import * as Sentry from '@sentry/react-native';
import { CodedError } from '../libs/errors.js';

const EVENT_FIELDS = [
  'event_id',
  'timestamp',
  'platform',
  'level',
  'release',
  'dist',
  'environment',
  'sdk',
  'debug_meta'
];
const FRAME_FIELDS = ['filename', 'function', 'lineno', 'colno', 'in_app'];

/** Sentry takes `type` from the `name` of any `cause`, which could be a user's record. */
const ERROR_TYPE_PATTERN = /^\w*(Error|Exception)$/;

const pickFields = (source, keys) => Object.fromEntries(keys.map((key) => [key, source?.[key]]));

/**
 * Sentry parses every line of `error.stack`, so a line of a multi-line `message` that contains a
 * slash becomes a frame too. A real frame has a line and a column that are not from `message`.
 */
const isCodeFrame = ({ lineno, colno }, message = '') =>
  colno !== undefined && !message.includes(`:${lineno}:`);

const redactException = ({ type, value, mechanism, stacktrace }, errorCode) => ({
  type: ERROR_TYPE_PATTERN.test(type) ? type : 'Error',
  value: errorCode ?? 'Message withheld',
  mechanism: mechanism && pickFields(mechanism, ['type', 'handled']),
  stacktrace: stacktrace?.frames && {
    frames: stacktrace.frames
      .filter((frame) => isCodeFrame(frame, value))
      .map((frame) => pickFields(frame, FRAME_FIELDS))
  }
});

/**
 * Rebuilds `event` from an allowlist of fields, or returns null if it is not an error. A message
 * can quote a title or an SVG, and no pattern matches every title, so only the stack is kept.
 */
function redactEvent(event, { originalException }) {
  if (!event.exception?.values) return null;
  const errorCode = originalException instanceof CodedError ? originalException.code : undefined;
  return {
    ...pickFields(event, EVENT_FIELDS),
    exception: {
      values: event.exception.values.map((exception) => redactException(exception, errorCode))
    },
    contexts: {
      os: pickFields(event.contexts?.os, ['name', 'version']),
      device: pickFields(event.contexts?.device, ['family', 'model'])
    }
  };
}

/** Starts Sentry if `dsn` is set. Otherwise `report` does nothing. */
export function createCrashReports(dsn) {
  if (!dsn) return { report() {} };

  Sentry.init({
    dsn,
    beforeSend: redactEvent,
    maxBreadcrumbs: 0,
    sendClientReports: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    // Events that the native SDKs raise themselves would not pass through `beforeSend`.
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false
  });
  return {
    report(error) {
      Sentry.captureException(error);
    }
  };
}
