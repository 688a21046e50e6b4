import { judgeChannel } from '@afterglow/core/channels/rights';
import { getContext } from '@afterglow/core/context/contract';
import { toIso } from '@afterglow/core/time';
import type { Lineup } from '../channels/lineup';
import type { Feature, Platform } from '../platform/feature';
import { handle } from '../platform/http/handler';

export function contextFeature({ clock }: Platform, lineup: Lineup): Feature {
  return {
    routes: [
      handle(getContext, ({ viewer }) => ({
        context: viewer.context,
        householdId: viewer.householdId,
        serverTime: toIso(clock.now()),
        equipment: viewer.equipment,
        suspended: viewer.suspended,
        channelsBehindSignIn: lineup
          .all()
          .filter((channel) => judgeChannel(channel, viewer) === 'needs-sign-in').length,
      })),
    ],
  };
}
