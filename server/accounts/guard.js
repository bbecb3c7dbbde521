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
      // A header, because the client of a file download receives the error body as raw bytes.
      if (session) reply.header('account-deleted', 'true');
      throw new CodedError('signedOut', 'The bearer token is missing, expired or revoked.');
    }
    request.userId = session.userId;
  });
}
