import { once } from 'node:events';
import { DAY } from '@afterglow/core/time';
import { Argument, InvalidArgumentError, type Command } from 'commander';
import { findChannel } from '../channels/change-channel';
import { checkGuide } from '../guide/import/check-guide';
import { importGuide, type GuideReport, type ImportOptions } from '../guide/import/import-guide';
import { programsOverlapping } from '../guide/queries';
import { followedGuide, followGuide, unfollowGuide } from '../guide/refresh';
import { setProgramRestart } from '../guide/restart';
import { importHistory } from '../imports/history';
import { report, table, withStorage } from './command';
import { wordGuideImports } from './guide-wording';
import { withProgress } from './progress';
import { describeWarnings } from './warnings';

const NO_LOGOS = ['--no-logos', 'fetch nothing that the file names'] as const;

function timeZone(name: string) {
  try {
    return new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone;
  } catch {
    throw new InvalidArgumentError('Name a zone such as Europe/Oslo.');
  }
}

const wholeNumberUpTo = (max: number) => (text: string) => {
  if (/^[1-9]\d*$/.test(text) && Number(text) <= max) return Number(text);
  throw new InvalidArgumentError(`Give a whole number from 1 to ${max}.`);
};

const describeImport = (result: GuideReport) => [
  `Programs: ${result.added} added, ${result.changed} changed, ${result.removed} removed, ${result.unchanged} unchanged, ${result.tooOld} too old to keep.`,
  `Channels covered: ${result.channels}, until ${result.until}. Logos stored: ${result.logos}.`,
  ...describeWarnings(result),
];

const readingCommand = (topic: Command, name: string) =>
  topic
    .command(name)
    .argument('<file>', 'an XMLTV file or its HTTP(S) address, plain or gzipped')
    .option(
      '--zone <zone>',
      'the zone of times that name none, such as Europe/Oslo (default: UTC)',
      timeZone,
    )
    .option('--language <code>', 'preferred where a text comes in several (default: the first)');

/** Prints a channel at a time, so that a large guide is never held whole. */
async function checkAsJson(file: string, options: ImportOptions) {
  const opening = '{"programs":[';
  let started = false;
  const warned = await checkGuide(file, options, async (programs) => {
    const text = (started ? ',' : opening) + JSON.stringify(programs).slice(1, -1);
    started = true;
    if (!process.stdout.write(text)) await once(process.stdout, 'drain');
  });
  console.log(`${started ? '' : opening}],${JSON.stringify(warned).slice(1)}`);
}

function addImportCommands(topic: Command) {
  readingCommand(topic, 'import')
    .description('Update the channels and hours that a guide covers, all or nothing')
    .option(...NO_LOGOS)
    .action(async (file: string, options: ImportOptions, command: Command) => {
      const result = await withProgress((onProgress) =>
        withStorage((storage) => importGuide(storage, file, { ...options, onProgress })),
      );
      report(command, result, describeImport);
    });

  readingCommand(topic, 'check')
    .description('Show how a guide would be read, with no database')
    .action(async (file: string, options: ImportOptions, command: Command) => {
      if (command.optsWithGlobals().json) return checkAsJson(file, options);
      const rows: (string | number | null)[][] = [];
      const warned = await withProgress((onProgress) =>
        checkGuide(file, { ...options, onProgress }, ([first, ...rest]) => {
          if (first)
            rows.push([first.channel, rest.length + 1, first.start, (rest.at(-1) ?? first).end]);
        }),
      );
      report(command, warned, () => [
        table(['Channel', 'Programs', 'From', 'Until'], rows),
        ...describeWarnings(warned),
      ]);
    });

  readingCommand(topic, 'follow')
    .description('Import a guide now, and have the backend import it again on a schedule')
    .option('--every <hours>', 'the time between imports', wholeNumberUpTo(168), 6)
    .option(...NO_LOGOS)
    .action(
      async (
        file: string,
        { every, ...options }: ImportOptions & { every: number },
        command: Command,
      ) => {
        const result = await withProgress((onProgress) =>
          withStorage((storage) =>
            followGuide(storage, file, { ...options, everyHours: every, onProgress }),
          ),
        );
        report(command, result, () => [
          `The backend will import this guide every ${every} h.`,
          ...describeImport(result),
        ]);
      },
    );

  topic
    .command('unfollow')
    .description('Stop the scheduled imports. The listings stay')
    .action(async (_options, command: Command) => {
      await withStorage(unfollowGuide);
      report(command, { followed: null }, () => 'No guide is followed.');
    });
}

export function addCommands(topic: Command) {
  addImportCommands(topic);

  topic
    .command('status')
    .description('Show the followed guide and how the latest imports went')
    .action(async (_options, command: Command) => {
      const status = await withStorage(async (storage) => ({
        followed: await followedGuide(storage),
        ...(await importHistory(storage.db, 'guide')),
      }));
      report(command, status, ({ followed, recent }) => [
        followed
          ? `Following ${followed.source} every ${followed.everyHours} h, next at ${followed.dueAt.toISOString()}.`
          : 'No guide is followed.',
        ...wordGuideImports(recent),
      ]);
    });

  topic
    .command('list')
    .description("Show a channel's airing and coming programs with their ids")
    .argument('<channel>', 'its id, as "channels list" shows it')
    .option('--days <days>', 'how far ahead to look', wholeNumberUpTo(31), 1)
    .action(async (channel: string, { days }: { days: number }, command: Command) => {
      const programs = await withStorage(async ({ db, clock }) =>
        programsOverlapping(db, clock.now(), clock.now() + days * DAY, [
          (await findChannel(db, channel)).id,
        ]),
      );
      report(command, programs, () =>
        table(
          ['Id', 'Start', 'Title', 'Restart'],
          programs.map(({ id, start, title, restartAllowed }) => [
            id,
            start,
            title,
            restartAllowed ? 'on' : 'off',
          ]),
        ),
      );
    });

  topic
    .command('restart')
    .description('Turn restart off for one program, or let it follow its channel again')
    .argument('<program>', 'its id, as "guide list" shows it')
    .addArgument(new Argument('<state>', 'whether it may be restarted').choices(['on', 'off']))
    .action(async (id: string, state: string, _options, command: Command) => {
      const program = await withStorage((storage) =>
        setProgramRestart(storage, id, state === 'on'),
      );
      report(
        command,
        program,
        ({ title, start, restartAllowed }) =>
          `Restart is ${restartAllowed ? 'on' : 'off'} for "${title}" at ${start}.`,
      );
    });
}
