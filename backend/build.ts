import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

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
  // core is unbuilt TypeScript, so it alone goes into the bundle.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@afterglow/core'),
});
