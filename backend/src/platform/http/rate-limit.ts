import type { IncomingMessage } from 'node:http';
import { MINUTE } from '@afterglow/core/time';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import type { Platform } from '../feature';
import { Refusal } from '../refusal';

/** The caller's address as limits count it: a whole IPv6 /56 is one, since a home has that many. */
export const limitedAddress = (platform: Platform) => (request: IncomingMessage) =>
  ipKeyGenerator(platform.sourceAddress(request));

/** Counted by each node for itself, so that a flood costs the database nothing. */
export const limitRequestRate = (platform: Platform) =>
  rateLimit({
    windowMs: MINUTE,
    limit: platform.settings.REQUESTS_PER_MINUTE,
    keyGenerator: limitedAddress(platform),
    standardHeaders: 'draft-7',
    legacyHeaders: false,
    handler: (_request, _response, next) =>
      next(new Refusal('too_many_requests', 'Too many requests from this address')),
  });
