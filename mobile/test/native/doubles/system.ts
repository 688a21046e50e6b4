import { AppState, DeviceEventEmitter, NativeModules, Platform } from 'react-native';

export const isAndroid = Platform.OS === 'android';
export const emitsEvents = { addListener() {}, removeListeners() {} };

AppState.currentState = 'active';
AppState.addEventListener = (type, listener) =>
  DeviceEventEmitter.addListener(`app ${type}`, listener);

export function moveAppTo(state) {
  AppState.currentState = state;
  DeviceEventEmitter.emit('app change', state);
}

export const keychain = { locked: false, entries: new Map() };

const whenUnlocked =
  (act) =>
  async (options, ...rest) => {
    if (!keychain.locked) return act(options, ...rest);
    throw Object.assign(new Error('Locked'), { code: isAndroid ? 'E_CRYPTO_FAILED' : '-25308' });
  };

NativeModules.RNKeychainManager = {
  getConstants: () => ({}),
  getGenericPasswordForOptions: whenUnlocked(
    ({ service }) => keychain.entries.get(service) ?? false,
  ),
  setGenericPasswordForOptions: whenUnlocked((options, username, password) => {
    keychain.entries.set(options.service, { ...options, username, password });
    return options;
  }),
  resetGenericPasswordForOptions: whenUnlocked(({ service }) => keychain.entries.delete(service)),
};

export const radio = {
  state: { type: 'wifi', isConnected: true, details: { ipAddress: '192.168.1.2' } },
  joinUnnoticed(type, details = {}) {
    radio.state = { type, isConnected: type !== 'none', details };
  },
  join(type, details) {
    radio.joinUnnoticed(type, details);
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', reported());
  },
};

// Android knows whether the internet answers. On iOS the library would go and find out.
const reported = () => ({
  ...radio.state,
  ...(isAndroid && { isInternetReachable: radio.state.isConnected }),
});

NativeModules.RNCNetInfo = {
  ...emitsEvents,
  configure() {},
  getCurrentState: async () => reported(),
};
