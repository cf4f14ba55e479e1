import type { RateLimitOptions } from '@fastify/rate-limit';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { Refused } from '../refusal';
import type { Api } from './context';

/** Addresses or accounts counted at once by one limit. */
const TRACKED_KEYS = 50_000;

export type Limiter = (request: FastifyRequest, reply: FastifyReply) => Promise<void>;

/** A hook that allows `max` requests in each window for each key, which by default is the caller's address. */
export function limiter(api: Api, rule: RateLimitOptions, refusal: string): Limiter {
  const options = { ...rule, cache: TRACKED_KEYS };
  const count = api.createRateLimit(options);
  return async (request, reply) => {
    const usage = await count(request);
    if (usage.isAllowed || !usage.isExceeded) return;
    reply.header('retry-after', usage.ttlInSeconds);
    throw new Refused(429, 'rate_limited', refusal);
  };
}

export function perMinute(api: Api, max: number, keyOf?: (request: FastifyRequest) => string): Limiter {
  const options = { max, timeWindow: 60_000, ...(keyOf && { keyGenerator: keyOf }) };
  return limiter(api, options, 'Too many tries. Wait a minute and try again.');
}

/** Counts a signed-in user alone, so that others at the same address cannot use up their share. */
export function perCaller(api: Api, max: number): Limiter {
  const byAddress = perMinute(api, max);
  const byAccount = perMinute(api, max, (request) => request.caller!.user.id);
  return (request, reply) => (request.caller ? byAccount : byAddress)(request, reply);
}
