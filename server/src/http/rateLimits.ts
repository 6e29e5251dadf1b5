import type {RateLimitOptions} from '@fastify/rate-limit';
import {LIMITS} from '@pinnie/contract/limits';

/** Admins are exempt, because they may enter a whole season by script. */
function defineUserRateLimit(max: number, timeWindow: string): RateLimitOptions {
  return {
    max,
    timeWindow,
    keyGenerator: request => request.session.userId,
    allowList: request => request.session.isAdmin,
  };
}

/**
 * Values for a route's `config.rateLimit`. Each route of each server process counts separately.
 * Sign-in codes, join requests and chat messages are counted in PostgreSQL by their use cases.
 */
export const RATE_LIMITS = {
  signIn: {max: LIMITS.signInRequestsPerMinute, timeWindow: '1 minute'},
  profileEdit: defineUserRateLimit(LIMITS.profileEditsPerMinute, '1 minute'),
  photoChange: defineUserRateLimit(LIMITS.photoChangesPerMinute, '1 minute'),
  search: defineUserRateLimit(LIMITS.searchesPerMinute, '1 minute'),
  newTeam: defineUserRateLimit(LIMITS.newTeamsPerHour, '1 hour'),
  teamWrite: defineUserRateLimit(LIMITS.teamWritesPerMinute, '1 minute'),
};
