import { getProgram } from '@afterglow/core/guide/contract';
import { startOf } from '@afterglow/core/guide/listings';
import {
  alertFor,
  followProgram,
  isPending,
  type AlertedProgram,
} from '@afterglow/core/reminders/rules';
import { HOUR, MINUTE } from '@afterglow/core/time';
import { create } from 'zustand';
import { ApiError, nullIfRefused } from '../api/ApiError';
import type { Basics } from '../app/services';
import type { NotificationAccess } from '../platform/notifications';
import { belongsTo, useAlertStore, type StoredAlert } from '../store/alerts';
import { useSession } from '../store/session';
import { createAlertLedger } from './ledger';
import { guideChanged } from './wording';

/** Guides shift many programs by a minute or two; an alert follows those without a word. */
const NOTABLE_MOVE_MS = 5 * MINUTE;

/** What the system allowed when it was last asked. */
export const useNotificationAccess = create<NotificationAccess>(() => ({
  allowed: false,
  punctual: true,
}));

export type Alerts = ReturnType<typeof createAlerts>;

export function createAlerts({ device: { notifications }, api, clock }: Basics) {
  const change = createAlertLedger(notifications, clock);
  const isOurs = (alert: StoredAlert) => belongsTo(useSession.getState().userId)(alert);
  const list = () => useAlertStore.getState().alerts.filter(isOurs);

  async function checkAccess() {
    const access = await notifications.checkAccess();
    useNotificationAccess.setState(access);
    return access;
  }

  async function follow(programId: string) {
    const program = await api
      .call(getProgram, { params: { id: programId } })
      .catch(nullIfRefused('not_found'));
    const isOutdated = (alert: StoredAlert) =>
      alert.programId === programId &&
      isOurs(alert) &&
      (program ? program.start !== alert.start || program.title !== alert.title : isPending(alert));
    if (!list().some(isOutdated)) return;

    const news: StoredAlert[] = [];
    function update(alert: StoredAlert) {
      const followed = { ...alert, ...followProgram(alert, program, clock.now()) };
      const isMoved = Math.abs(startOf(followed) - startOf(alert)) >= NOTABLE_MOVE_MS;
      if (isMoved || !program) news.push(followed);
      return followed;
    }
    await change((alerts) => alerts.map((alert) => (isOutdated(alert) ? update(alert) : alert)));
    for (const alert of news) await notifications.show(guideChanged(alert));
  }

  return {
    list,
    checkAccess,

    /** Gives false, and saves nothing, if notifications are not allowed. */
    async set(program: AlertedProgram, channelName: string) {
      if (!(await checkAccess()).allowed) return false;
      const { userId } = useSession.getState();
      const wouldDouble = (old: StoredAlert) =>
        old.programId === program.id && (userId === null || isOurs(old));
      await change((alerts) => [
        ...alerts.filter((old) => !wouldDouble(old)),
        { ...alertFor(program), channelName, userId, handedOver: false },
      ]);
      return true;
    },

    remove: (programId: string) =>
      change((alerts) => alerts.filter((old) => old.programId !== programId || !isOurs(old))),

    /** Catches up with the permission, the account, the time and, if it can be had, the guide. */
    async reconcile() {
      await checkAccess();
      await change();
      // A program can still be put off after its alert has shown.
      const open = list().filter(
        (alert) => isPending(alert) || startOf(alert) > clock.now() - 3 * HOUR,
      );
      try {
        for (const { programId } of open) await follow(programId);
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
      }
    },
  };
}
