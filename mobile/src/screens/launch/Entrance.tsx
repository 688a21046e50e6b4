import { Tabs } from '../../navigation/Tabs';
import { obstacleOf, useSession } from '../../store/session';
import { LaunchScreen } from './LaunchScreen';
import { OtherEquipmentScreen } from './OtherEquipmentScreen';
import { SuspendedScreen } from './SuspendedScreen';

/** The bottom of the stack: the tabs, unless something stands before them. */
export function Entrance() {
  const launching = useSession((session) => session.launching);
  const obstacle = useSession(obstacleOf);
  if (launching) return <LaunchScreen />;
  if (obstacle === 'suspended') return <SuspendedScreen />;
  if (obstacle === 'other-equipment') return <OtherEquipmentScreen />;
  return <Tabs />;
}
