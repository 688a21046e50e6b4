import type { Tokens } from '@afterglow/core/accounts/contract';
import { SECOND } from '@afterglow/core/time';
import { focusManager } from '@tanstack/react-query';
import { allowedChannelsQuery } from '../api/channels';
import { streamsQuery } from '../api/streams';
import type { Basics } from '../app/services';
import { isInContact, useSession } from '../store/session';
import { authorizeCalls } from './authorizeCalls';
import { createContextCheck } from './contextCheck';
import { followSession } from './followSession';
import { createSignOutQueue } from './signOutQueue';
import { createTokenKeeper } from './tokenKeeper';
import { watchFailures } from './watchFailures';

// The system does not report a VPN, nor every move from one Wi-Fi network to another.
const POLL_MS = 20 * SECOND;

// A phone that leaves Wi-Fi has no network for a moment, which is not worth calling offline.
const HANDOVER_MS = 1.5 * SECOND;

export interface SessionService {
  /** Resolves once the first context and channel calls have ended, well or badly. */
  launched: Promise<void>;
  /** Asks where the viewer is, and resolves once `useSession` has the answer. Never rejects. */
  recheck(): Promise<void>;
  signIn(tokens: Tokens): Promise<void>;
  /** Needs no network. The backend is told as soon as it answers. */
  signOut(): Promise<void>;
}

function showAccount(tokens: Tokens | null) {
  const { userId = null, householdId = null } = tokens ?? {};
  const session = useSession.getState();
  if (userId === session.userId) return;
  const staysInHousehold = !tokens && session.context === 'home';
  useSession.setState({
    userId,
    signedIn: tokens !== null,
    ...(!staysInHousehold && { householdId, equipment: null, suspended: false }),
  });
}

/** Keeps `useSession` and the server clock current. It needs no screen. */
export function startSession(
  basics: Basics,
  askToSignInAgain: () => Promise<unknown>,
): SessionService {
  const { api, device, queries } = basics;
  const tokens = createTokenKeeper(device.secrets, api, {
    onChange: showAccount,
    onEnded: () => void Promise.all([recheck(), askToSignInAgain()]),
  });
  const checkContext = createContextCheck(basics, tokens);
  const signOuts = createSignOutQueue(device.secrets, api);

  async function recheck() {
    await checkContext();
    if (isInContact(useSession.getState())) signOuts.deliver();
  }

  authorizeCalls(api.http, tokens, askToSignInAgain);
  watchFailures(api.http, recheck);

  const recheckInForeground = () => void (focusManager.isFocused() && recheck());
  focusManager.subscribe(recheckInForeground);
  setInterval(recheckInForeground, POLL_MS);
  device.network.onChange((connection) => {
    setTimeout(recheck, connection === 'none' ? HANDOVER_MS : 0);
  });

  async function launch() {
    const [connection] = await Promise.all([device.network.current(), tokens.current()]);
    followSession(queries);
    if (connection !== 'none') {
      void queries.prefetchQuery(streamsQuery(api));
      await Promise.all([recheck(), queries.prefetchQuery(allowedChannelsQuery(api))]);
    }
    useSession.setState({ launching: false });
  }

  return {
    launched: launch(),
    recheck,
    async signIn(issued) {
      await tokens.replace(issued);
      await recheck();
    },
    async signOut() {
      const ended = await tokens.current();
      if (!ended) return;
      await signOuts.add(ended.refreshToken);
      await tokens.replace(null);
      void recheck();
    },
  };
}
