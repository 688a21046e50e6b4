import type { IncomingMessage } from 'node:http';
import { MINUTE } from '@afterglow/core/time';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import type { Platform } from '../feature';
import { Refusal } from '../refusal';

/** The caller's address as limits count it: a whole IPv6 /56 is one, since a home has that many. */
export const limitedAddress = (platform: Platform) => (request: IncomingMessage) =>
  ipKeyGenerator(platform.sourceAddress(request));

export function limitRequestRate(platform: Platform) {
  const limit = platform.settings.REQUESTS_PER_MINUTE;
  const requests = platform.rates.perMinute('requests', limit);
  return rateLimit({
    windowMs: MINUTE,
    limit,
    keyGenerator: limitedAddress(platform),
    store: {
      increment(address) {
        requests.count(address);
        const { hits, msLeft } = requests.usageOf(address);
        return { totalHits: hits, resetTime: new Date(Date.now() + msLeft) };
      },
      // The library demands these, but calls them only under options that we leave off.
      decrement() {},
      resetKey() {},
    },
    standardHeaders: 'draft-7',
    legacyHeaders: false,
    handler: (_request, _response, next) =>
      next(new Refusal('too_many_requests', 'Too many requests from this address')),
  });
}
