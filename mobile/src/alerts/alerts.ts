import { getProgram } from '@afterglow/core/guide/contract';
import { startOf } from '@afterglow/core/guide/listings';
import {
  alertFor,
  followProgram,
  isPending,
  type AlertedProgram,
} from '@afterglow/core/reminders/rules';
import { HOUR } from '@afterglow/core/time';
import { create } from 'zustand';
import { ApiError, refusalCodeOf } from '../api/ApiError';
import type { Basics } from '../app/services';
import type { NotificationAccess } from '../platform/notifications';
import { belongsTo, useAlertStore, type StoredAlert } from '../store/alerts';
import { useSession } from '../store/session';
import { createAlertLedger } from './ledger';
import { guideChanged } from './wording';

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
      .catch((error: unknown) => {
        if (refusalCodeOf(error) === 'not_found') return null;
        throw error;
      });
    const alert = list().find((candidate) => candidate.programId === programId);
    if (!alert) return;
    const followed = followProgram(alert, program, clock.now());
    const isNews = followed.fireAt !== alert.fireAt || followed.state !== alert.state;
    if (!isNews && followed.title === alert.title) return;

    const update = { ...followed, ...(isNews && { handedOver: false }) };
    await change((alerts) =>
      alerts.map((old) => (old.id === alert.id && isOurs(old) ? { ...old, ...update } : old)),
    );
    if (isNews) await notifications.show(guideChanged({ ...alert, ...update }));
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
