import { Reminder } from '@afterglow/core/reminders/contract';
import { z } from 'zod';
import { useShallow } from 'zustand/react/shallow';
import { useSession } from './session';
import { createStoredState, listOfReadable } from './storedState';

const StoredAlert = Reminder.extend({
  channelName: z.string(),
  /** The account that set it. One that was set while signed out belongs to the phone. */
  userId: z.string().nullable(),
  /** The system has been told to show it at `fireAt`. */
  handedOver: z.boolean(),
});
export type StoredAlert = z.infer<typeof StoredAlert>;

export const useAlertStore = createStoredState(
  'alerts',
  z.object({
    alerts: listOfReadable(StoredAlert),
  }),
);

export const belongsTo = (userId: string | null) => (alert: StoredAlert) =>
  alert.userId === null || alert.userId === userId;

/** The alerts of whoever is using the phone now. */
export function useAlerts(): StoredAlert[] {
  const userId = useSession((session) => session.userId);
  return useAlertStore(useShallow(({ alerts }) => alerts.filter(belongsTo(userId))));
}
