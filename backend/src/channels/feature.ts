import { listChannels, listGuideChannels, type Channel } from '@afterglow/core/channels/contract';
import { mayWatch } from '@afterglow/core/channels/rights';
import type { Feature } from '../platform/feature';
import { handle } from '../platform/http/handler';
import { imageUrl } from '../platform/images';
import type { Lineup } from './lineup';
import type { ChannelRow } from './tables';

function toChannel(row: ChannelRow): Channel {
  return {
    id: row.id,
    name: row.name,
    logoUrl: imageUrl(row.logo),
    number: row.number,
    group: row.group,
    timeshiftHours: row.timeshiftHours,
    restartAllowed: row.restartAllowed,
    allowedHome: row.allowedHome,
    allowedAway: row.allowedAway,
    homeOnly: row.homeOnly,
  };
}

export function channelsFeature(lineup: Lineup): Feature {
  return {
    routes: [
      handle(listChannels, ({ viewer }) =>
        lineup
          .all()
          .filter((channel) => mayWatch(channel, viewer))
          .map(toChannel),
      ),
      handle(listGuideChannels, () => lineup.all().map(toChannel)),
    ],
  };
}
