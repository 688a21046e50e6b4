import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

// core is unbuilt TypeScript. Drizzle and zod are hundreds of small modules, which Node is slow to
// load, and whatever extends zod must share our copy.
const BUNDLED = ['@afterglow/core', 'drizzle-orm', 'zod', '@asteasolutions/zod-to-openapi'];

await rm(`${import.meta.dirname}/dist`, { recursive: true, force: true });
await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: { main: 'src/main.ts', operator: 'src/operator/main.ts' },
  outdir: 'dist',
  bundle: true,
  splitting: true,
  sourcemap: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(manifest.dependencies).filter((name) => !BUNDLED.includes(name)),
});
