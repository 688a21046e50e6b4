import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/releases/make-sample.ts'],
    globalSetup: ['test/support/build.ts'],
    testTimeout: 300_000,
    expect: { poll: { timeout: 60_000 } },
  },
});
