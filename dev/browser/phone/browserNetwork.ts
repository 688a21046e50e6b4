import type { Connection, Network } from '../../../mobile/src/platform/network';

/** Names both the stored choice and the channel on which pages of this origin hear of it. */
const NAME = 'phone.connection';

export const chosenConnection = () => (localStorage.getItem(NAME) ?? 'wifi') as Connection;

/** Moves the phone to another network; `none` is airplane mode. By default, one of the same kind. */
export function switchNetwork(connection = chosenConnection()) {
  localStorage.setItem(NAME, connection);
  new BroadcastChannel(NAME).postMessage(null);
}

const current = () => (navigator.onLine ? chosenConnection() : 'none');

export const browserNetwork: Network = {
  current: async () => current(),
  onChange(listener) {
    const listening = new AbortController();
    const tell = () => listener(current());
    new BroadcastChannel(NAME).addEventListener('message', tell, listening);
    window.addEventListener('online', tell, listening);
    window.addEventListener('offline', tell, listening);
    return () => listening.abort();
  },
};
