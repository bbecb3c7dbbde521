import { CodedError } from '../../libs/errors.js';

export const bearerToken = (request) => /^Bearer (\S+)$/i.exec(request.headers.authorization)?.[1];

/** Every route needs a live token, checked before its body is read, unless its config is `open`. */
export function guardRoutes(app, sessions) {
  app.decorateRequest('userId', null);
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    if (request.routeOptions.config.open) return;
    const token = bearerToken(request);
    const session = token && sessions.find(token);
    if (!session?.userId) {
      throw new CodedError('signedOut', 'Sign in to continue.', { accountDeleted: !!session });
    }
    request.userId = session.userId;
  });
}
