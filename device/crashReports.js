import * as Sentry from '@sentry/react-native';
import { CodedError } from '../libs/errors.js';

const only = (source = {}, keys) => Object.fromEntries(keys.map((key) => [key, source[key]]));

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

/**
 * Rebuilds an event from the fields that cannot hold anyone's work. An error's message can quote
 * a title or an SVG, and no pattern finds every title, so the message goes and the stack stays.
 */
function withoutContent(event, { originalException }) {
  if (!event.exception?.values) return null;
  const values = event.exception.values.map(({ type, mechanism, stacktrace }) => ({
    type,
    value: originalException instanceof CodedError ? originalException.code : 'Message withheld',
    mechanism: only(mechanism, ['type', 'handled']),
    stacktrace: { frames: stacktrace?.frames?.map((frame) => only(frame, FRAME_FIELDS)) }
  }));
  return {
    ...only(event, EVENT_FIELDS),
    exception: { values },
    contexts: {
      os: only(event.contexts?.os, ['name', 'version']),
      device: only(event.contexts?.device, ['family', 'model'])
    }
  };
}

/** Starts Sentry if there is a DSN. Without one, `report` sends nothing anywhere. */
export function createCrashReports(dsn) {
  if (dsn) {
    Sentry.init({
      dsn,
      beforeSend: withoutContent,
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
  }
  return { report: (error) => void Sentry.captureException(error) };
}
