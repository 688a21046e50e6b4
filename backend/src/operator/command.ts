import Table from 'cli-table3';
import type { Command } from 'commander';
import { createLogger } from '../platform/logger';
import { readStorageSettings } from '../platform/settings';
import { openStorage, type Storage } from '../platform/storage';

/** Opens the database and media store named by the environment for the length of one command. */
export async function withStorage<Result>(work: (storage: Storage) => Promise<Result>) {
  const log = createLogger('warn', process.stderr);
  const storage = await openStorage(readStorageSettings(process.env), Date, log);
  try {
    return await work(storage);
  } finally {
    await storage.pool.end();
  }
}

// Names come from outside files, and must not be able to steer the operator's terminal.
const CONTROL_CHARACTERS = /[^\P{Cc}\n]/gu;

/** Prints the result as JSON under `--json`, and otherwise as `describe` words it. */
export function report<Result>(
  command: Command,
  result: Result,
  describe: (result: Result) => string | string[],
) {
  const { json } = command.optsWithGlobals<{ json?: boolean }>();
  if (json) console.log(JSON.stringify(result));
  else console.log([describe(result)].flat().join('\n').replace(CONTROL_CHARACTERS, ' '));
}

export function table(head: string[], rows: (string | number | null)[][]): string {
  const drawn = new Table({ head, style: { head: [], border: [], compact: true } });
  for (const row of rows) drawn.push(row);
  return drawn.toString();
}
