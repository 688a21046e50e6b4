import { lightFormat } from 'date-fns';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Signal from 'lucide-react-native/icons/signal';
import Wifi from 'lucide-react-native/icons/wifi';
import { useConnection, useDevState } from '../panel/conditions';

const SYMBOLS = { wifi: Wifi, cellular: Signal, none: Plane };

export function StatusBar() {
  const { now } = useDevState();
  const Reception = SYMBOLS[useConnection()];
  return (
    <div className="status-bar" aria-hidden>
      <time>{lightFormat(now, 'HH:mm')}</time>
      <Reception size={17} strokeWidth={2.6} />
      <BatteryFull size={23} />
    </div>
  );
}
