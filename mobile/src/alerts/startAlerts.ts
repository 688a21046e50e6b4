import { isDue } from '@afterglow/core/reminders/rules';
import { SECOND } from '@afterglow/core/time';
import { focusManager } from '@tanstack/react-query';
import type { Basics } from '../app/services';
import { navigator, watchChannel } from '../navigation/navigator';
import type { SessionService } from '../session/startSession';
import { useSession } from '../store/session';
import { createAlerts, type Alerts } from './alerts';

const screensMounted = () =>
  new Promise<unknown>((resolve) => {
    if (navigator.isReady()) resolve(null);
    else navigator.addListener('ready', resolve);
  });

/** Keeps alerts current for as long as the app runs. It needs no screen. */
export function startAlerts(basics: Basics, { launched }: SessionService): Alerts {
  const alerts = createAlerts(basics);
  const reconcile = () => void alerts.reconcile();

  // Before that, neither the account nor the server's time is known.
  void launched.then(() => {
    reconcile();
    // The system does not say when it has shown one, and the next in line needs its place.
    setInterval(() => {
      if (alerts.list().some((alert) => isDue(alert, basics.clock.now()))) reconcile();
    }, 10 * SECOND);
    basics.clock.onJump(reconcile);
    focusManager.subscribe((focused) => focused && reconcile());
    useSession.subscribe((now, before) => {
      if (now.userId !== before.userId || now.context !== before.context) reconcile();
    });
  });

  basics.device.notifications.onOpen((channelId) => {
    void launched.then(screensMounted).then(() => watchChannel(channelId));
  });
  return alerts;
}
