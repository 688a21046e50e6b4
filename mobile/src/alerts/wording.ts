import { t } from 'i18next';
import { formatDate, formatTime, joinDetails } from '../i18n/format';
import type { LocalNotification } from '../platform/notifications';
import type { StoredAlert } from '../store/alerts';

export function startingSoon({
  id,
  title,
  channelId,
  channelName,
  start,
}: StoredAlert): LocalNotification {
  const startsAt = t('reminders:notification.startsAt', { time: formatTime(start) });
  return { id, title, channelId, body: joinDetails(startsAt, channelName) };
}

export function guideChanged({
  id,
  title,
  channelId,
  start,
  reason,
}: StoredAlert): LocalNotification {
  const body =
    reason === 'left_guide'
      ? t('reminders:notification.removed')
      : t('reminders:notification.moved', { time: `${formatDate(start)} ${formatTime(start)}` });
  return { id: `${id}-changed`, title, channelId, body };
}
