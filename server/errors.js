import { CodedError } from '../libs/errors.js';

const STATUS_BY_CODE = {
  invalid: 400,
  wrongCode: 400,
  signedOut: 401,
  wrongLogin: 401,
  notFound: 404,
  emailTaken: 409,
  quotaExceeded: 413,
  rateLimited: 429
};

/** Every failure leaves as `{ code, message, details? }`. Only the server's own are logged. */
export function answerError(error, request, reply) {
  const { code, message, details, statusCode } = error;
  if (error instanceof CodedError) {
    return reply.code(STATUS_BY_CODE[code]).send({ code, message, details });
  }
  if (statusCode >= 400 && statusCode < 500) {
    return reply
      .code(statusCode)
      .send({ code: statusCode === 413 ? 'tooLarge' : 'invalid', message });
  }
  request.log.error({ err: error }, 'request failed');
  return reply.code(500).send({ code: 'serverError', message: 'The server failed. Try again.' });
}
