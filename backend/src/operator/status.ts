import type { Command } from 'commander';
import { readStatus, type Status } from '../status/status';
import { report, table, withStorage } from './command';
import { wordGuideImports } from './guide-wording';

const gigabytes = (bytes: number) => `${(bytes / 1e9).toFixed(1)} GB`;

const wordService = ({ nodes, decoders, lateAutoSwitches, jobs, disk }: Status) =>
  table(
    [],
    [
      ['Backends', nodes > 0 ? `${nodes} running` : 'None is running'],
      ['Decoders', `${decoders.online} of ${decoders.registered} online`],
      ['Recording plans', `${decoders.awaitingPlan} waiting`],
      ['Auto-switches', `${lateAutoSwitches} late`],
      ['Jobs', `${jobs.late} late, ${jobs.failing} failing`],
      [
        'Disk',
        disk
          ? `${gigabytes(disk.freeBytes)} free of ${gigabytes(disk.sizeBytes)}`
          : 'No media folder',
      ],
    ],
  );

function wordFeed({ feedMode, fault, lagSec }: Status['channels'][number], nodes: number) {
  if (nodes === 0) return 'Stopped';
  if (feedMode === 'relay')
    return fault ? `Relayed. When last read: ${fault}` : 'Relayed while watched';
  return fault ?? (lagSec === null ? 'Starting' : 'Copying');
}

const wordChannels = ({ channels, nodes }: Status) =>
  channels.length === 0
    ? 'There are no channels. Add them with: channels import FILE'
    : table(
        ['No.', 'Channel', 'Feed', 'Lag', 'Guide left'],
        channels.map((channel) => [
          channel.number,
          channel.id,
          wordFeed(channel, nodes),
          channel.lagSec === null ? '' : `${Math.round(channel.lagSec)} s`,
          `${channel.guideDaysLeft.toFixed(1)} days`,
        ]),
      );

export function addCommands(topic: Command) {
  topic
    .addHelpText('after', "\nLag is the time since a segment of the channel's feed was copied.")
    .action(async () => {
      report(topic, await withStorage(readStatus), (status) => [
        wordService(status),
        wordChannels(status),
        ...wordGuideImports(status.guideImports.recent),
      ]);
    });
}
