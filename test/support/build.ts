import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const options = {
  cwd: `${import.meta.dirname}/../..`,
  env: { ...process.env, NODE_ENV: 'production' },
};

const run = (command, ...args) => promisify(execFile)(command, args, options);

/** Builds the browser pages and the production backend once, for all journeys. */
export default async function build() {
  await Promise.all([
    run('npx', 'vite', 'build', '--config', 'dev/vite.config.ts', '--logLevel', 'error'),
    run('npm', 'run', 'build'),
  ]);
}
