import { judgeChannel, type ChannelRights } from '@afterglow/core/channels/rights';
import type { NetworkContext, ViewerContext } from '@afterglow/core/context/contract';
import { create } from 'zustand';

export interface Session extends Pick<
  ViewerContext,
  'householdId' | 'equipment' | 'suspended' | 'channelsBehindSignIn'
> {
  userId: string | null;
  /** Also `offline` until the backend has answered for the first time. */
  context: NetworkContext | 'offline';
  signedIn: boolean;
  /** The first context and channel calls are under way. */
  launching: boolean;
  /** Why the backend is not answering although the phone has a network. */
  outage: 'timeout' | 'unreachable' | null;
}

/** Written by the session service alone. */
export const useSession = create<Session>(() => ({
  userId: null,
  householdId: null,
  context: 'offline',
  signedIn: false,
  equipment: null,
  suspended: false,
  channelsBehindSignIn: 0,
  launching: true,
  outage: null,
}));

/** Why the app cannot serve this household, if it cannot. */
export function obstacleOf({ suspended, equipment }: Session) {
  if (suspended) return 'suspended';
  return equipment === 'silver-button' ? 'other-equipment' : null;
}

export const hasNoNetwork = ({ context, launching, outage }: Session) =>
  context === 'offline' && !launching && !outage;

/** The backend answered when it was last asked. */
export const isInContact = ({ context, outage }: Session) => context !== 'offline' && !outage;

export const regainedContact = (now: Session, before: Session) =>
  isInContact(now) && !isInContact(before);

export const signedInHousehold = ({ signedIn, householdId }: Session) =>
  signedIn ? householdId : null;

/** Signed in, or at home. */
export const hasHousehold = ({ householdId }: Session) => householdId !== null;

/** Offline nothing is refused, since the player itself then says what is wrong. */
export const verdictOn = (channel: ChannelRights, { context, signedIn }: Session) =>
  context === 'offline' ? 'allowed' : judgeChannel(channel, { context, signedIn });
