import { createWriteStream, existsSync } from 'node:fs';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Command } from 'commander';
import { chargesIn, monthIn, writeBillingCsv } from '../catalogue/billing';
import { Refusal } from '../platform/refusal';
import { withStorage } from './command';

interface ExportOptions {
  timeZone: string;
  output?: string;
  json?: boolean;
}

export function addCommands(topic: Command) {
  topic
    .command('export')
    .description("Write a month's charges as CSV, oldest first")
    .argument('<month>', 'such as 2027-01')
    .option(
      '--time-zone <zone>',
      'where the month starts and ends',
      new Intl.DateTimeFormat().resolvedOptions().timeZone,
    )
    .option('--output <file>', 'write to a new file and not to standard output')
    .action(async (month: string, _options, command: Command) => {
      const { timeZone, output, json } = command.optsWithGlobals<ExportOptions>();
      const period = monthIn(month, timeZone);
      if (output && existsSync(output)) {
        throw new Refusal(
          'invalid_request',
          `${output} exists already. Give the name of a new file.`,
        );
      }
      await withStorage(async ({ db }) => {
        const open = () => (output ? createWriteStream(output, { flags: 'wx' }) : process.stdout);
        if (!json) return writeBillingCsv(db, period, open());
        const charges = await Readable.from(chargesIn(db, period)).toArray();
        await pipeline([`${JSON.stringify(charges)}\n`], open());
      });
    });
}
