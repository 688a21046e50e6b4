import { expect, test } from 'vitest';
import { useBackend } from '../../../test/support/backend';
import { readSettings } from '../../src/platform/settings';

const backend = useBackend({ env: { REQUESTS_PER_MINUTE: '3' } });

test('an address that exceeds the request rate is refused, and no other', async () => {
  const ask = (from) => backend.api({ from }).get('/context');
  const answers = await Promise.all([1, 2, 3, 4].map((host) => ask(`2001:db8:1::${host}`)));
  const refused = answers.filter(({ status }) => status !== 200);
  expect(refused).toMatchObject([{ status: 429, body: { code: 'too_many_requests' } }]);
  expect(refused[0].headers.has('retry-after')).toBe(true);
  expect((await ask('2001:db8:2::1')).status).toBe(200);
});

test.each([
  '',
  'short',
  'a'.repeat(64),
  '0123456789abcdef'.repeat(2),
  'please-change-me-before-going-to-production',
])('the secret "%s" is refused', (TOKEN_SECRET) => {
  expect(() => readSettings({ ...backend.scratch.env, TOKEN_SECRET })).toThrow('TOKEN_SECRET');
});

test.each(['true', '*', 'nginx', '0.0.0.0/0'])(
  'the proxy list "%s" is refused',
  (TRUSTED_PROXIES) => {
    expect(() => readSettings({ ...backend.scratch.env, TRUSTED_PROXIES })).toThrow(
      'TRUSTED_PROXIES',
    );
  },
);
