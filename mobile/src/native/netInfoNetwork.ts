import NetInfo, { NetInfoStateType, type NetInfoState } from '@react-native-community/netinfo';
import type { Connection, Network } from '../platform/network';

function connectionOf({ type, details }: NetInfoState): Connection {
  if (type === NetInfoStateType.none) return 'none';
  if (type === NetInfoStateType.wifi || type === NetInfoStateType.ethernet) return 'wifi';
  // A VPN hides the link under it.
  return type === NetInfoStateType.vpn && !details.isConnectionExpensive ? 'wifi' : 'cellular';
}

export function createNetInfoNetwork(): Network {
  // The library would probe a Google address. Only the kind of link is read from it; the context
  // call tells whether the backend can be reached.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    current: async () => connectionOf(await NetInfo.refresh()),
    onChange(listener) {
      // The library reports every refresh, and every change in signal strength.
      let last: string | undefined;
      return NetInfo.addEventListener((state) => {
        const address = state.type === NetInfoStateType.wifi ? state.details.ipAddress : null;
        const network = `${state.type} ${address}`;
        const changed = last !== undefined && network !== last;
        last = network;
        if (changed) listener(connectionOf(state));
      });
    },
  };
}
