import { CodedError } from '../../libs/errors.js';

const byEmail = (request) => request.body.email;

// Only the routes that need no token are limited, so an upload of any size is never slowed.
const LIMITS = {
  // By network address, which a whole studio may share.
  requests: { max: 100, timeWindow: '1 minute' },
  wrongPasswords: { max: 10, timeWindow: '15 minutes', keyGenerator: byEmail },
  mails: { max: 5, timeWindow: '1 hour', keyGenerator: byEmail }
};

// Enough that a flood of other addresses cannot push a count out within its window.
const KEYS_REMEMBERED = 100_000;

/** For each limit, a hook that counts a request, and `refund`, which uncounts it. */
export function createRateLimits(app, maximums = {}) {
  function createLimit([name, options]) {
    const max = maximums[name] ?? options.max;
    const count = app.createRateLimit({ ...options, max, cache: KEYS_REMEMBERED });

    async function hook(request, reply) {
      const { isExceeded, ttlInSeconds } = await count(request);
      if (!isExceeded) return;
      reply.header('retry-after', ttlInSeconds);
      throw new CodedError('rateLimited', `Too many tries. Wait ${ttlInSeconds} seconds.`);
    }

    return [name, { hook, refund: (request) => count(request, { refund: true }) }];
  }

  return Object.fromEntries(Object.entries(LIMITS).map(createLimit));
}
