import { REFUSAL_STATUS, RefusalBody, type RefusalCode } from '@afterglow/core/api/refusals';
import type { Access, Route } from '@afterglow/core/api/route';
import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type ResponseConfig,
} from '@asteasolutions/zod-to-openapi';
import type { z } from 'zod';
import manifest from '../../../package.json' with { type: 'json' };

const ACCESS: Record<Access, { description: string; refusals: RefusalCode[] }> = {
  anyone: { description: 'Open to anyone.', refusals: [] },
  household: { description: 'Needs sign-in or the home network.', refusals: ['sign_in_required'] },
  decoders: {
    description: 'Needs sign-in or the home network, and the equipment that Afterglow serves.',
    refusals: ['sign_in_required', 'other_equipment'],
  },
  account: { description: 'Needs sign-in.', refusals: ['sign_in_required'] },
};

const json = (schema: z.ZodType) => ({ 'application/json': { schema } });

function responsesOf(route: Route) {
  const responses: Record<number, ResponseConfig> = {};
  for (const [status, description] of route.statuses ?? [[route.response ? 200 : 204, 'Done']]) {
    responses[status] = { description, content: route.response && json(route.response) };
  }
  for (const code of [...ACCESS[route.access].refusals, ...(route.refusals ?? [])]) {
    const others = responses[REFUSAL_STATUS[code]]?.description;
    const description = others ? `${others}, ${code}` : code;
    responses[REFUSAL_STATUS[code]] = { description, content: json(RefusalBody) };
  }
  return responses;
}

export function describeApi(routes: Route[]) {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'token', { type: 'http', scheme: 'bearer' });
  for (const route of routes) {
    registry.registerPath({
      method: route.method,
      path: route.path,
      summary: route.summary,
      description: ACCESS[route.access].description,
      tags: route.path.split('/').slice(1, 2),
      security: route.access === 'account' ? [{ token: [] }] : [{}, { token: [] }],
      request: {
        params: route.params,
        query: route.query,
        body: route.body && { content: json(route.body) },
      },
      responses: responsesOf(route),
    });
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Afterglow', version: manifest.version },
  });
}
