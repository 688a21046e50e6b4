import { expect, test } from 'vitest';
import { useBackend } from '../../../test/support/backend';

const backend = useBackend();

test('the OpenAPI document lists every route', async () => {
  const { body } = await backend.api().get('/openapi.json');
  for (const { path, method, summary } of backend.routes) {
    expect(body.paths[path][method].summary).toBe(summary);
  }
  expect(body.components.schemas.Channel.required).toContain('timeshiftHours');
});

test('an unknown route, a bad parameter and an oversized body are refused in JSON', async () => {
  const api = backend.api();
  expect(await api.get('/nowhere')).toMatchObject({ status: 404, body: { code: 'not_found' } });
  expect(await api.get('/images/..%2Fsecret')).toMatchObject({ status: 400 });
  expect(await api.post('/context', { text: 'x'.repeat(20_000) })).toMatchObject({
    status: 413,
    body: { code: 'too_large' },
  });
});
