import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { open, readFile } from 'node:fs/promises';
import { expect, onTestFinished } from 'vitest';

const PAGE = await readFile(`${import.meta.dirname}/../../../docs/operating.md`, 'utf8');

/** The shell blocks of one section of the operator's page. */
export function commandsUnder(heading) {
  const section = PAGE.split(/^## /m).find((text) => text.startsWith(`${heading}\n`));
  return [...section.matchAll(/^```sh\n(.*?)^```/gms)].map(([, block]) => block);
}

/** Gives what the commands printed. Whatever they leave running lasts until the test ends. */
export async function runInShell(commands, cwd, env) {
  const output = await open(`${cwd}/terminal`, 'w');
  const shell = spawn('bash', ['-e', '-o', 'pipefail', '-c', commands], {
    cwd,
    env: { ...process.env, ...env },
    stdio: ['ignore', output.fd, output.fd],
    detached: true,
  });
  onTestFinished(() => {
    try {
      process.kill(-shell.pid, 'SIGKILL');
    } catch (error) {
      if (error.code !== 'ESRCH') throw error;
    }
  });
  const [exitCode] = await once(shell, 'exit');
  await output.close();
  const printed = await readFile(`${cwd}/terminal`, 'utf8');
  expect(exitCode, printed).toBe(0);
  return printed;
}
