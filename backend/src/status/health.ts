import { setTimeout as sleep } from 'node:timers/promises';
import { defineRoute } from '@afterglow/core/api/route';
import { SECOND } from '@afterglow/core/time';
import { z } from 'zod';
import { handle } from '../platform/http/handler';
import { Refusal } from '../platform/refusal';
import type { Storage } from '../platform/storage';

const PATIENCE_MS = 3 * SECOND;

const OK = { status: 'ok' } as const;

const PROBE = {
  method: 'get',
  access: 'anyone',
  response: z.object({ status: z.literal('ok') }),
} as const;

const getHealth = defineRoute({
  ...PROBE,
  path: '/health',
  summary: 'Answers once the backend has started',
});

const getReadiness = defineRoute({
  ...PROBE,
  path: '/ready',
  summary: 'Answers 200 while this node reaches the database and the media store',
  refusals: ['unavailable'],
});

async function demandAnswer(from: string, question: Promise<unknown>) {
  const answered = await Promise.race([
    question.then(() => true),
    sleep(PATIENCE_MS, false, { ref: false }),
  ]).catch(() => false);
  if (!answered) throw new Refusal('unavailable', `The ${from} does not answer`);
}

export const healthRoutes = ({ pool, media }: Storage) => [
  handle(getHealth, () => OK),
  handle(getReadiness, async () => {
    await Promise.all([
      demandAnswer('database', pool.query('select')),
      // Only a read tells a missing bucket from a missing file.
      demandAnswer('media store', media.read('ready')),
    ]);
    return OK;
  }),
];
