import rateLimit from '@fastify/rate-limit';
import { RuleError } from '#core';

const REGISTRATIONS_PER_ADDRESS = 60;
const FAILED_SIGN_INS_PER_ADDRESS = 10;
// Higher, so that one stranger cannot keep an operator out.
const FAILED_SIGN_INS_PER_ACCOUNT = 30;

/** Gives the limits, each `{ count(request, reply), forgive(request) }`, or null when they are off. */
export async function createRateLimits(app, perMinute) {
  if (perMinute === 0) return null;
  await app.register(rateLimit, { global: false, timeWindow: 60_000, cache: 50_000 });

  function limit(options) {
    const check = app.createRateLimit({ cache: 50_000, ...options });
    return {
      forgive: (request) => check(request, { refund: true }),
      async count(request, reply) {
        const { isExceeded, ttlInSeconds } = await check(request);
        if (!isExceeded) return;
        reply.header('retry-after', ttlInSeconds);
        throw new RuleError('rate_limited', `Too many requests. Try again in ${ttlInSeconds} s.`, {
          status: 429,
        });
      },
    };
  }

  return {
    device: limit({ max: perMinute, keyGenerator: (request) => request.device }),
    stranger: limit({ max: perMinute }),
    registration: limit({ max: Math.min(perMinute, REGISTRATIONS_PER_ADDRESS) }),
    signIn: [
      limit({ max: FAILED_SIGN_INS_PER_ADDRESS }),
      limit({ max: FAILED_SIGN_INS_PER_ACCOUNT, keyGenerator: (request) => request.account }),
    ],
  };
}
