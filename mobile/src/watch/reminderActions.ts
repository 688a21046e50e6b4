import { getProgram } from '@afterglow/core/guide/contract';
import { startOf } from '@afterglow/core/guide/listings';
import { ALERT_LEAD_MS } from '@afterglow/core/reminders/rules';
import { t } from 'i18next';
import { programQuery } from '../api/guide';
import { setAutoSwitch, showOnTv, switchInTheWay } from '../api/reminders';
import type { Services } from '../app/services';
import { formatDayAndTime } from '../i18n/format';
import { describeSwitch, describeSwitchConflict } from '../screens/reminders/wording';
import { channelNameOf } from './guidePages';
import { button, confirmation, failure, needsPhone, onDecoder } from './screens';
import type { Target } from './targets';

/** The phone is in a pocket, so the system's permission prompt is not opened from here. */
export async function setAlert(services: Services, { programId }: Target<'alert'>) {
  const { api, alerts, clock } = services;
  const program = await api.call(getProgram, { params: { id: programId } });
  const now = clock.now();
  if (startOf(program) <= now) return failure(t('watch:alreadyStarted'));

  const saved = await alerts.set(program, await channelNameOf(services, program.channelId));
  if (!saved) return needsPhone('allowNotifications');
  const showsAt = startOf(program) - ALERT_LEAD_MS;
  return showsAt > now
    ? confirmation(t('reminders:set.alert'), formatDayAndTime(showsAt, now), {
        to: 'cancelAlert',
        programId,
      })
    : confirmation(t('reminders:set.alert'), t('watch:alertShownNow'));
}

export const switchAtStart = (services: Services, target: Target<'autoSwitch'>) =>
  onDecoder(services, target, async (decoder) => {
    const wish = { ...target, decoderId: decoder.id };
    try {
      const reminder = await setAutoSwitch(services, wish);
      const undo: Target | undefined = wish.replace
        ? undefined
        : { to: 'cancelAutoSwitch', id: reminder.id };
      return confirmation(t('reminders:set.autoSwitch'), describeSwitch(reminder, decoder), undo);
    } catch (error) {
      const other = switchInTheWay(error);
      if (!other) throw error;
      const { title } = await services.queries.fetchQuery(
        programQuery(services.api, wish.programId),
      );
      const keep = (programId: string) => ({ ...wish, programId, replace: true });
      return {
        tone: 'warning',
        title: t('reminders:conflict.title'),
        text: describeSwitchConflict(other, decoder),
        rows: [
          button('tv', t('reminders:conflict.keep', { title: other.title }), keep(other.programId)),
          button('swap', t('reminders:conflict.replace', { title }), keep(wish.programId)),
        ],
      };
    }
  });

export const switchNow = (services: Services, target: Target<'showOnTv'>) =>
  onDecoder(services, target, async ({ id, name }) => {
    await showOnTv(services, id, target.channelId);
    return confirmation(t('watch:switched'), t('reminders:nowShowing', { decoder: name }));
  });
