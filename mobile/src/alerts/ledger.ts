import { startOf } from '@afterglow/core/guide/listings';
import {
  fireTimeOf,
  isDue,
  isPending,
  MAX_SCHEDULED_ALERTS,
  REMINDER_HISTORY_MS,
  soonestFirst,
} from '@afterglow/core/reminders/rules';
import { MINUTE, type Clock } from '@afterglow/core/time';
import type { Notifications } from '../platform/notifications';
import { belongsTo, useAlertStore, type StoredAlert } from '../store/alerts';
import { useSession } from '../store/session';
import { startingSoon } from './wording';

/** This far into a program, a late alert is still worth showing. */
const STILL_USEFUL_MS = 5 * MINUTE;

/** Gives the one function that changes alerts. It keeps the store and the system in step. */
export function createAlertLedger(notifications: Notifications, clock: Clock) {
  async function apply(edit: (alerts: StoredAlert[]) => StoredAlert[]) {
    await useAlertStore.loaded;
    const { allowed } = await notifications.checkAccess();
    const waitingIds = await notifications.waitingIds();
    const now = clock.now();
    const mayShow = (alert: StoredAlert) =>
      allowed && belongsTo(useSession.getState().userId)(alert);

    async function settle(alert: StoredAlert): Promise<StoredAlert> {
      if (!isDue(alert, now)) return alert;
      const wasShown = alert.handedOver && !waitingIds.includes(alert.id);
      if (!wasShown) {
        const tooLate = now > startOf(alert) + STILL_USEFUL_MS;
        if (tooLate || !mayShow(alert)) return { ...alert, state: 'cancelled', reason: 'missed' };
        await notifications.show(startingSoon(alert));
      }
      return { ...alert, state: 'fired' };
    }

    const recent = edit(useAlertStore.getState().alerts).filter(
      (alert) => fireTimeOf(alert) > now - REMINDER_HISTORY_MS,
    );
    const alerts = await Promise.all(recent.sort(soonestFirst).map(settle));
    const nearest = alerts.filter(isPending).filter(mayShow).slice(0, MAX_SCHEDULED_ALERTS);

    // The system first: an alert that it would not take must not look saved.
    await notifications.schedule(
      nearest.map((alert) => ({ ...startingSoon(alert), at: fireTimeOf(alert) })),
      now,
    );
    useAlertStore.setState({
      alerts: alerts.map((alert) => ({ ...alert, handedOver: nearest.includes(alert) })),
    });
  }

  let lastChange: Promise<unknown> = Promise.resolve();
  return (edit = (alerts: StoredAlert[]) => alerts) => {
    const change = lastChange.then(() => apply(edit));
    lastChange = Promise.allSettled([change]);
    return change;
  };
}
