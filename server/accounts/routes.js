import {
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  RESET_CODE_PATTERN,
  normalizeEmail
} from '../../libs/account/rules.js';
import { CodedError } from '../../libs/errors.js';
import { answers, instant, nothing, object, string, text, uuid } from '../schemas.js';
import { bearerToken } from './guard.js';
import { createRateLimits } from './rateLimits.js';
import { resetCodeRepository } from './resetCodes.js';
import { resetMail } from './resetMail.js';
import { hashPassword, matchesPassword } from './secrets.js';
import { userRepository } from './users.js';

const email = { type: 'string', format: 'email-address' };
const password = text(MAX_PASSWORD_LENGTH);
const newPassword = { ...password, minLength: MIN_PASSWORD_LENGTH };
const code = { type: 'string', pattern: RESET_CODE_PATTERN.source };
const login = object({ token: string, user: object({ id: uuid, email, createdAt: instant }) });
const noContent = { schema: { response: answers(204, nothing) } };

export async function accountRoutes(app, options) {
  const { database, sessions, mailer, now, passwordCost, rateMaximums } = options;
  const users = userRepository(database, now);
  const resetCodes = resetCodeRepository(database, now);
  const limits = createRateLimits(app, rateMaximums);

  const openRoute = (body, response, preHandler = []) => ({
    config: { open: true },
    bodyLimit: 4096,
    schema: { body: object(body), response },
    onRequest: limits.requests.hook,
    preHandler: [async ({ body }) => void (body.email = normalizeEmail(body.email)), ...preHandler]
  });

  const signIn = (user) => ({ token: sessions.open(user.id), user });

  const replacePassword = database.transaction((user, passwordHash) => {
    users.setPassword(user.id, passwordHash);
    sessions.closeAll(user.id);
    return signIn(user);
  });

  async function findByLogin(body) {
    const user = users.byEmail(body.email);
    if (!user) {
      // An unknown address takes as long as a wrong password.
      await hashPassword(body.password, passwordCost);
      return null;
    }
    const isRight = await matchesPassword(body.password, user.passwordHash);
    // A reset may have ended this password while it was being checked.
    return isRight && users.byEmail(body.email)?.passwordHash === user.passwordHash ? user : null;
  }

  app.post(
    '/auth/register',
    openRoute({ email, password: newPassword }, answers(201, login)),
    async ({ body }, reply) => {
      const user = users.add(body.email, await hashPassword(body.password, passwordCost));
      if (!user) throw new CodedError('emailTaken', 'This email already has an account.');
      reply.code(201);
      return signIn(user);
    }
  );

  app.post(
    '/auth/login',
    openRoute({ email, password }, answers(200, login), [limits.wrongPasswords.hook]),
    async (request) => {
      const user = await findByLogin(request.body);
      if (!user) throw new CodedError('wrongLogin', 'That email and password do not match.');
      await limits.wrongPasswords.refund(request);
      return signIn(user);
    }
  );

  app.post(
    '/auth/forgot-password',
    openRoute({ email }, answers(202, object({})), [limits.mails.hook]),
    async ({ body, log }, reply) => {
      const user = users.byEmail(body.email);
      if (user) {
        // Not awaited, so every address gets the same answer. An SMTP error's text may name one.
        mailer
          .send(resetMail(user.email, resetCodes.issue(user.id)))
          .catch((error) => log.error({ code: error.code }, 'mail could not be sent'));
      }
      reply.code(202);
      return {};
    }
  );

  app.post(
    '/auth/reset-password',
    openRoute({ email, code, password: newPassword }, answers(200, login)),
    async ({ body }) => {
      const user = users.byEmail(body.email);
      if (!user || !resetCodes.redeem(user.id, body.code)) {
        throw new CodedError('wrongCode', 'That code is wrong or has expired.');
      }
      return replacePassword(user, await hashPassword(body.password, passwordCost));
    }
  );

  app.post('/auth/logout', noContent, async (request, reply) => {
    sessions.close(bearerToken(request));
    return reply.code(204).send();
  });

  app.delete('/account', noContent, async ({ userId }, reply) => {
    users.remove(userId);
    return reply.code(204).send();
  });
}
