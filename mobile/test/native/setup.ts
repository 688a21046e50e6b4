// The libraries' own JavaScript runs. Only their native halves are doubles.
import './doubles/engine';
import './doubles/system';
import './doubles/disk';
import './doubles/firebase';
import './doubles/notifee';
import './doubles/watch';
import './doubles/player';

jest.mock('react-native/Libraries/ReactNative/requireNativeComponent', () => ({
  __esModule: true,
  default: (name) => (name === 'RCTVideo' ? require('./doubles/player').Player : name),
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
