import type { NetworkContext } from '../context/contract';
import type { Channel } from './contract';

export type ChannelRights = Pick<Channel, 'allowedHome' | 'allowedAway' | 'homeOnly'>;

export interface Whereabouts {
  context: NetworkContext;
  signedIn: boolean;
}

export type RightsVerdict = 'allowed' | 'needs-sign-in' | 'home-only' | 'not-offered';

/** The one rule behind the channel list, the stream call, and every playlist and segment. */
export function judgeChannel(channel: ChannelRights, viewer: Whereabouts): RightsVerdict {
  if (viewer.context === 'away' && channel.allowedAway) return 'allowed';
  if (!channel.allowedHome) return 'not-offered';
  if (viewer.context === 'home') return 'allowed';
  if (channel.homeOnly) return 'home-only';
  return viewer.signedIn ? 'allowed' : 'needs-sign-in';
}

export const mayWatch = (channel: ChannelRights, viewer: Whereabouts) =>
  judgeChannel(channel, viewer) === 'allowed';
