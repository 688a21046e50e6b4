import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { startSampleBackend } from '../../test/support/sample-backend';
import { createScratch } from '../../test/support/scratch';

// React Native's own code runs only under its Jest preset, so native/ is a Jest suite.
test.for(['ios', 'android'])(
  'the adapters, the production entry and every screen work on %s',
  { timeout: 1_200_000 },
  async (phone, { onTestFinished }) => {
    const scratch = await createScratch();
    const backend = await startSampleBackend(scratch);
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
