import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { startDevBackend } from '../../dev/backend/dev-backend';
import { createScratch } from '../../test/support/scratch';

// React Native's own code runs only under its Jest preset, so native/ is a Jest suite.
test.for(['ios', 'android'])(
  'the adapters, the production entry and every screen work on %s',
  { timeout: 1_200_000 },
  async (phone, { onTestFinished }) => {
    const scratch = await createScratch();
    const { DATABASE_URL: databaseUrl, MEDIA_DIR: mediaDir, TOKEN_SECRET: secret } = scratch.env;
    const backend = await startDevBackend({ databaseUrl, mediaDir, secret, port: 0 });
    onTestFinished(() => backend.stop().then(scratch.remove));

    const failures = await promisify(execFile)(
      'node',
      ['../node_modules/jest/bin/jest.js', '--runInBand'],
      {
        cwd: `${import.meta.dirname}/..`,
        env: { ...process.env, PHONE: phone, BACKEND_URL: backend.url },
        maxBuffer: Infinity,
      },
    ).then(
      () => '',
      (error) => error.message,
    );
    expect(failures).toBe('');
  },
);
