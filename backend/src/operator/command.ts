import type { Command } from 'commander';
import stringWidth from 'fast-string-width';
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

/** Aligned columns with one line for each row, so that grep and sort work on it. */
export function table(head: string[], rows: (string | number | null)[][]): string {
  const widths: number[] = [];
  const lines = (head.length > 0 ? [head, ...rows] : rows).map((row) =>
    row.map((value, column) => {
      const text = String(value ?? '').replace(/\p{Cc}/gu, ' ');
      const width = stringWidth(text);
      widths[column] = Math.max(widths[column] ?? 0, width);
      return { text, width };
    }),
  );
  const padded = ({ text, width }: { text: string; width: number }, column: number) =>
    text + ' '.repeat((widths[column] ?? width) - width);
  return lines.map((cells) => cells.map(padded).join('  ').trimEnd()).join('\n');
}
