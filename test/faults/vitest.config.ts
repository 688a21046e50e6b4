import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/faults/*.test.ts'],
    globalSetup: ['test/support/build.ts', 'test/faults/support/certificate.ts'],
    // Generous, so that a busy machine slows the tests without failing them.
    testTimeout: 400_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 100_000, interval: 200 } },
    maxWorkers: 2,
  },
});
