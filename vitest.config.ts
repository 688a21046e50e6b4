import { defineConfig } from 'vitest/config';
import { BaseSequencer, type TestSpecification } from 'vitest/node';

/** Vitest takes these small files for quick ones. Started last, they would leave a core idle. */
const isLong = ({ moduleId }: TestSpecification) =>
  /\/(native|accessibility)\.test\.ts$/.test(moduleId);

class LongFirst extends BaseSequencer {
  async sort(files: TestSpecification[]) {
    return (await super.sort(files)).sort((a, b) => Number(isLong(b)) - Number(isLong(a)));
  }
}

export default defineConfig({
  test: {
    // Generous, so that a busy machine slows the tests without failing them.
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000, interval: 100 } },
    maxWorkers: 3,
    sequence: { sequencer: LongFirst },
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
