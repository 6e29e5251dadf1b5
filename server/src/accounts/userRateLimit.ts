import type {RateLimitOptions} from '@fastify/rate-limit';

export function createUserRateLimit({maxPerMinute}: {maxPerMinute: number}): RateLimitOptions {
  return {
    max: maxPerMinute,
    timeWindow: '1 minute',
    keyGenerator: request => request.session.userId,
  };
}
