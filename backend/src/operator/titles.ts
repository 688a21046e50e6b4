import type { Command } from 'commander';
import { listStock, setWithdrawn } from '../catalogue/stock';
import { importTitles } from '../catalogue/import/import-titles';
import { report, table, withStorage } from './command';
import { withProgress } from './progress';

const COLUMNS_HELP = `
Columns, in any order:
  id, name                  needed in every file; the id is yours, and names the title for good
  kind                      movie (the default), series or episode
  rent price, buy price     one or both, for films and series
  currency                  such as NOK, for films and series
  video                     for films and episodes
  series, season, episode   for episodes: the id of the series, and two numbers
  poster, backdrop, synopsis, year, age limit, categories, directors, cast, featured

File paths start from the CSV file's folder. For a title that exists, an empty cell keeps
what it has and a dash (-) clears it.`;

const IDS = ['<ids...>', 'as "titles list" shows them'] as const;

export function addCommands(topic: Command) {
  topic
    .command('import')
    .description('Add and update films, series and episodes. New video is encoded with ffmpeg')
    .argument('<file>', 'a CSV file')
    .addHelpText('after', COLUMNS_HELP)
    .action(async (file: string, _options, command: Command) => {
      const result = await withProgress((onProgress) =>
        withStorage((storage) =>
          importTitles(storage, file, ({ row, lastRow, fraction }) =>
            onProgress(`Encoding row ${row} of ${lastRow}: ${Math.round(fraction * 100)}%`),
          ),
        ),
      );
      report(command, result, ({ added, changed, unchanged, skipped }) => [
        ...skipped.map(({ row, id, problem }) => `Row ${row} (${id || 'no id'}): ${problem}`),
        `${added} added, ${changed} changed, ${unchanged} unchanged, ${skipped.length} skipped.`,
      ]);
      if (result.skipped.length > 0) process.exitCode = 1;
    });

  topic
    .command('list')
    .description('Show every film and series')
    .action(async (_options, command: Command) => {
      report(command, await withStorage(({ db }) => listStock(db)), (stock) =>
        table(
          ['Id', 'Name', 'Kind', 'Year', 'Rent', 'Buy', 'Currency', 'State'],
          stock.map(({ id, name, kind, year, rentPrice, buyPrice, currency, state }) => [
            ...[id, name, kind, year],
            ...[rentPrice, buyPrice, currency, state],
          ]),
        ),
      );
    });

  const changeSale = (withdrawn: boolean, outcome: string) => {
    return async (ids: string[], _options: object, command: Command) => {
      const changed = await withStorage(({ db }) => setWithdrawn(db, ids, withdrawn));
      report(command, changed, () => changed.map(({ name }) => `${name} ${outcome}.`));
    };
  };

  topic
    .command('withdraw')
    .description('Take films or series off sale. Households keep what they have paid for')
    .argument(...IDS)
    .action(changeSale(true, 'is withdrawn'));

  topic
    .command('restore')
    .description('Put withdrawn films or series back on sale')
    .argument(...IDS)
    .action(changeSale(false, 'is back on sale'));
}
