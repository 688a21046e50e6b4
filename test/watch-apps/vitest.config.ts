import { defineConfig } from 'vitest/config';

// Apart from `npm test`, because these checks need kotlinc and ktlint on PATH.
export default defineConfig({
  test: { dir: import.meta.dirname, testTimeout: 600_000, hookTimeout: 600_000 },
});
