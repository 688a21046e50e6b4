import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Generous, so that a busy machine slows the tests without failing them.
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000, interval: 100 } },
    maxWorkers: 3,
    env: { TZ: 'Europe/Oslo' },
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{core,backend,mobile,dev}/test/**/*.test.ts'],
          exclude: ['mobile/test/native/**'],
          setupFiles: ['test/support/seed-properties.ts'],
        },
      },
      {
        extends: true,
        test: {
          name: 'journeys',
          include: ['test/journeys/**/*.test.ts'],
          globalSetup: ['test/support/build.ts'],
        },
      },
    ],
  },
});
