import { judgeChannel, type Whereabouts } from '@afterglow/core/channels/rights';
import type { Lineup } from '../../channels/lineup';
import { orNotFound, Refusal } from '../../platform/refusal';

const MESSAGES = {
  'needs-sign-in': 'Sign in to watch this channel outside your home',
  'home-only': 'Not available outside your home',
  'not-offered': 'This channel is not offered in the app',
};

/** The channel, if the viewer may watch it where they are now. */
export function allowedChannel(lineup: Lineup, id: string, viewer: Whereabouts) {
  const channel = orNotFound(lineup.get(id), 'channel');
  const verdict = judgeChannel(channel, viewer);
  if (verdict === 'allowed') return channel;
  throw new Refusal('channel_not_allowed', MESSAGES[verdict], { verdict });
}
