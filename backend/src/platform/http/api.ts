import { randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { fillPath } from '@afterglow/core/api/route';
import compression from 'compression';
import express, { type ErrorRequestHandler } from 'express';
import helmet from 'helmet';
import swaggerUi from 'swagger-ui-express';
import type { Platform } from '../feature';
import type { Logger } from '../logger';
import { isOutage } from '../outage';
import { Refusal } from '../refusal';
import { bodyTooLarge, readJsonBody } from './body';
import type { RouteHandler } from './handler';
import { describeApi } from './openapi';
import { limitRequestRate } from './rate-limit';
import type { Viewer } from './viewer';

/** Express and its body reader mark the caller's mistakes with a 4xx status. */
function asRefusal(error: unknown): Refusal | null {
  if (error instanceof Refusal) return error;
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) return bodyTooLarge();
  if (status < 500) return new Refusal('invalid_request', 'The request could not be read');
  return null;
}

function answerErrors(log: Logger): ErrorRequestHandler {
  return (err: unknown, request, response, _next) => {
    let refusal = asRefusal(err);
    if (!refusal) {
      const incident = randomUUID();
      log.error({ err, incident, method: request.method, path: request.path }, 'request failed');
      refusal = isOutage(err)
        ? new Refusal('unavailable', 'The service is unavailable. Try again in a moment', {
            incident,
          })
        : new Refusal('internal', 'Something went wrong on our side', { incident });
    }
    if (response.headersSent) response.destroy();
    else response.status(refusal.status).set('Cache-Control', 'no-store').json(refusal.body);
  };
}

export function createApi(
  platform: Platform,
  identify: (request: IncomingMessage) => Viewer,
  handlers: RouteHandler[],
) {
  const api = express();
  api.set('trust proxy', platform.settings.TRUSTED_PROXIES);
  api.use(
    helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }),
    limitRequestRate(platform),
    compression(),
    readJsonBody,
  );

  for (const { route, serve } of handlers) {
    const path = fillPath(route.path, (parameter) => `:${parameter}`);
    api[route.method](path, (request, response) => {
      // Most answers depend on the caller's address, which no cache can see.
      response.set('Cache-Control', 'no-store');
      if (route.ignoresToken) delete request.headers.authorization;
      return serve(identify(request), request, response);
    });
  }

  const description = describeApi(handlers.map(({ route }) => route));
  api.get('/openapi.json', (_request, response) => void response.json(description));
  api.use('/docs', swaggerUi.serve, swaggerUi.setup(description));

  api.use(() => {
    throw new Refusal('not_found', 'There is no such route');
  });
  api.use(answerErrors(platform.log));
  return api;
}
