import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import Fastify from 'fastify';
import { CodedError } from '../libs/errors.js';
import { guardRoutes } from './accounts/guard.js';
import { accountRoutes } from './accounts/routes.js';
import { sessionRepository } from './accounts/sessions.js';
import { answerError } from './errors.js';
import { exportRoutes } from './exports/routes.js';
import { FORMATS, answers, object, string } from './schemas.js';
import { syncRoutes } from './sync/routes.js';

const REQUEST_TIMEOUT_MS = 3 * 60 * 1000;

// The route's pattern and not the URL, whose query can hold a file's name.
const serializers = { req: ({ method, routeOptions }) => ({ method, route: routeOptions.url }) };

// Nothing served here is a page. A kept SVG opened in a browser may load and run nothing.
const contentSecurityPolicy = {
  useDefaults: false,
  directives: { defaultSrc: ["'none'"], sandbox: [] }
};

/** The whole API on an open database, not yet listening. `mailer` has `send(message)`. */
export function buildApp({ logger, trustProxy = false, now = Date.now, ...options }) {
  const app = Fastify({
    logger: logger && { ...logger, serializers },
    trustProxy,
    frameworkErrors: answerError,
    requestTimeout: REQUEST_TIMEOUT_MS,
    ajv: { customOptions: { coerceTypes: false, formats: FORMATS } }
  });
  const sessions = sessionRepository(options.database, now);

  app.setErrorHandler(answerError);
  app.setNotFoundHandler(async () => {
    throw new CodedError('notFound', 'There is no such route.');
  });
  app.register(helmet, { contentSecurityPolicy });
  // Any origin may call: a token is sent by hand, never as a cookie.
  app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['account-deleted', 'retry-after'],
    maxAge: 7200
  });
  app.register(rateLimit, { global: false });

  app.register(async (api) => {
    guardRoutes(api, sessions);
    api.get(
      '/health',
      { config: { open: true }, schema: { response: answers(200, object({ status: string })) } },
      async () => {
        options.database.pragma('user_version');
        return { status: 'ok' };
      }
    );
    for (const routes of [accountRoutes, syncRoutes, exportRoutes]) {
      api.register(routes, { ...options, sessions, now });
    }
  });
  return app;
}
