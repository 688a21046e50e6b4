import type { Program } from '../guide/contract';
import { startOf } from '../guide/listings';
import { DAY, MINUTE, toIso } from '../time';
import type { Reminder } from './contract';

export const ALERT_LEAD_MS = 2 * MINUTE;

/** A switch that has not reached its decoder by then is dropped as missed. */
export const SWITCH_GRACE_MS = 2 * MINUTE;

/** How long a reminder stays listed after its time. */
export const REMINDER_HISTORY_MS = 7 * DAY;

/** Android holds 50 waiting notifications for an app, and iOS 64. */
export const MAX_SCHEDULED_ALERTS = 50;

export type AlertedProgram = Pick<Program, 'id' | 'title' | 'channelId' | 'start'>;

export const fireTimeOf = (reminder: Reminder) => Date.parse(reminder.fireAt);

export const isPending = (reminder: Reminder) => reminder.state === 'pending';

export const isDue = (reminder: Reminder, now: number) =>
  isPending(reminder) && fireTimeOf(reminder) <= now;

export const soonestFirst = (a: Reminder, b: Reminder) => fireTimeOf(a) - fireTimeOf(b);

/** A program has at most one alert, so the two share an id. */
export const alertFor = (program: AlertedProgram): Reminder => ({
  id: program.id,
  programId: program.id,
  type: 'alert',
  decoderId: null,
  fireAt: toIso(startOf(program) - ALERT_LEAD_MS),
  state: 'pending',
  reason: null,
  title: program.title,
  channelId: program.channelId,
  start: program.start,
});

/** The alert as it should be, given its program in today's guide: null if it has left. */
export function followProgram(
  alert: Reminder,
  program: AlertedProgram | null,
  now: number,
): Reminder {
  if (!program) {
    return isPending(alert) ? { ...alert, state: 'cancelled', reason: 'left_guide' } : alert;
  }
  const moved = alertFor(program);
  // One that has fired does so again only if its program was put off.
  return fireTimeOf(moved) > now ? moved : { ...moved, state: alert.state, reason: alert.reason };
}
