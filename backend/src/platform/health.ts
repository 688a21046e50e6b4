import { defineRoute } from '@afterglow/core/api/route';
import { z } from 'zod';
import { handle } from './http/handler';

const getHealth = defineRoute({
  method: 'get',
  path: '/health',
  summary: 'Answers once the backend has started',
  access: 'anyone',
  response: z.object({ status: z.literal('ok') }),
});

export const healthRoute = handle(getHealth, () => ({ status: 'ok' as const }));
