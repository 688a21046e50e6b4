import { MAX_TIMESHIFT_HOURS } from '@afterglow/core/channels/contract';
import { Option, type Command } from 'commander';
import {
  AWAY_RULES,
  changeChannel,
  withdrawChannel,
  type ChannelChanges,
} from '../channels/change-channel';
import { importLineup } from '../channels/import-lineup';
import { readLineup } from '../channels/m3u';
import { channels, type ChannelRow } from '../channels/tables';
import { collectWarnings } from '../imports/warnings';
import { summarise, wordChannels, wordLineupImport } from './channel-wording';
import { report, table, withStorage } from './command';
import { describeWarnings } from './warnings';

interface SetOptions extends Pick<ChannelChanges, 'away' | 'number' | 'name' | 'guideId' | 'logo'> {
  timeshift?: string;
  restart?: 'on' | 'off';
  home?: 'on' | 'off';
  feed?: ChannelRow['feedMode'];
}

const FILE = ['<file>', 'an M3U file or its HTTP(S) address'] as const;

const TIMESHIFT_HOURS = Array.from({ length: MAX_TIMESHIFT_HOURS + 1 }, (_, hours) => `${hours}`);

const choice = (flags: string, description: string, choices: readonly string[]) =>
  new Option(flags, description).choices(choices);

export function addCommands(topic: Command) {
  topic
    .command('import')
    .description('Add and update channels from a line-up, keeping what you have set')
    .argument(...FILE)
    .option('--no-logos', 'fetch nothing that the file names')
    .action(async (file: string, options: { logos: boolean }, command: Command) => {
      const result = await withStorage((storage) => importLineup(storage, file, options));
      report(command, result, wordLineupImport);
    });

  topic
    .command('check')
    .description('Show how a line-up would be read, with no database')
    .argument(...FILE)
    .action(async (file: string, _options, command: Command) => {
      const [warned, warn] = collectWarnings();
      const entries = await readLineup(file, warn);
      const found = entries.map(({ name, number, guideId, url }) => ({
        name,
        number,
        guideId,
        url,
      }));
      report(command, { channels: found, ...warned }, () => [
        table(
          ['No.', 'Name', 'Guide id', 'Group'],
          entries.map(({ number, name, guideId, group }) => [number, name, guideId, group]),
        ),
        ...describeWarnings(warned),
      ]);
    });

  topic
    .command('list')
    .description('Show every channel with its id and rights')
    .action(async (_options, command: Command) => {
      const rows = await withStorage(({ db }) =>
        db.select().from(channels).orderBy(channels.number),
      );
      report(command, rows.map(summarise), wordChannels);
    });

  topic
    .command('set')
    .description('Change a channel. Later imports keep the change')
    .argument('<id>', 'as "channels list" shows it')
    .addOption(choice('--away <rule>', 'who may watch away from home', AWAY_RULES))
    .addOption(choice('--home <state>', 'whether it plays at home', ['on', 'off']))
    .addOption(choice('--timeshift <hours>', 'how far viewers may rewind', TIMESHIFT_HOURS))
    .addOption(choice('--restart <state>', 'whether programs may be restarted', ['on', 'off']))
    .addOption(
      choice(
        '--feed <mode>',
        'store the feed, or relay one that already holds the hours',
        channels.feedMode.enumValues,
      ),
    )
    .option(
      '--number <number>',
      'its place in the list; a channel that has it swaps numbers',
      Number,
    )
    .option('--name <name>', 'the name that viewers see')
    .option('--guide-id <id>', 'its channel id in the XMLTV guide')
    .option('--logo <file>', 'a picture or its HTTP(S) address')
    .action(
      async (
        id: string,
        { timeshift, restart, home, feed, ...plain }: SetOptions,
        command: Command,
      ) => {
        const changes = {
          ...plain,
          timeshiftHours: timeshift ? Number(timeshift) : undefined,
          restartAllowed: restart && restart === 'on',
          allowedHome: home && home === 'on',
          feedMode: feed,
        };
        const row = await withStorage((storage) => changeChannel(storage, id, changes));
        report(command, summarise(row), (channel) => wordChannels([channel]));
      },
    );

  topic
    .command('withdraw')
    .description('Remove a channel and its listings')
    .argument('<id>', 'as "channels list" shows it')
    .action(async (id: string, _options, command: Command) => {
      const row = await withStorage((storage) => withdrawChannel(storage, id));
      report(
        command,
        summarise(row),
        ({ name }) =>
          `Withdrew ${name}. Take it out of your line-up too, or the next import adds it again.`,
      );
    });
}
