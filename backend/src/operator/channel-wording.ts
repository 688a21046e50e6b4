import { awayRuleOf } from '../channels/change-channel';
import type { LineupReport } from '../channels/import-lineup';
import type { ChannelRow } from '../channels/tables';
import { table } from './command';
import { describeWarnings } from './warnings';

/** Leaves out the feed's address and headers, which may hold credentials. */
export const summarise = (row: ChannelRow) => ({
  id: row.id,
  number: row.number,
  name: row.name,
  guideId: row.guideId,
  allowedHome: row.allowedHome,
  away: awayRuleOf(row),
  timeshiftHours: row.timeshiftHours,
  restartAllowed: row.restartAllowed,
  feedMode: row.feedMode,
});

const onOff = (flag: boolean) => (flag ? 'on' : 'off');

export const wordChannels = (rows: ReturnType<typeof summarise>[]) =>
  table(
    ['No.', 'Id', 'Name', 'Guide id', 'Home', 'Away', 'Timeshift', 'Restart', 'Feed'],
    rows.map((row) => [
      row.number,
      row.id,
      row.name,
      row.guideId,
      onOff(row.allowedHome),
      row.away,
      `${row.timeshiftHours} h`,
      onOff(row.restartAllowed),
      row.feedMode,
    ]),
  );

export function wordLineupImport({
  added,
  changed,
  unchanged,
  missing,
  logos,
  ...warned
}: LineupReport) {
  const lines = [
    `Channels: ${added.length} added, ${changed.length} changed, ${unchanged.length} unchanged. Logos stored: ${logos}.`,
  ];
  if (added.length > 0) {
    lines.push('New channels play only at home until "channels set ID --away" opens them.');
  }
  if (missing.length > 0) {
    lines.push(`Not in this line-up, and kept until you withdraw them: ${missing.join(', ')}`);
  }
  return [...lines, ...describeWarnings(warned)];
}
