import { execFile } from 'node:child_process';

const ROOT = `${import.meta.dirname}/../..`;

/** Runs an operator command as `npm run operator` does. */
export function runOperator(env, ...args) {
  const command = ['--import', 'tsx', 'backend/src/operator/main.ts', ...args];
  const options = { cwd: ROOT, env: { ...process.env, ...env }, maxBuffer: 2 ** 28 };
  return new Promise((resolve) => {
    execFile(process.execPath, command, options, (error, stdout, stderr) =>
      resolve({ exitCode: error ? error.code : 0, stdout, stderr }),
    );
  });
}
