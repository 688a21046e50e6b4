import { defineConfig } from 'vitest/config';

// Apart from `npm test`, because the release bundles take minutes.
export default defineConfig({ test: { dir: import.meta.dirname, testTimeout: 1_800_000 } });
