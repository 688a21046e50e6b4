import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { SECOND } from '@afterglow/core/time';
import { t } from 'i18next';
import { Linking, Platform } from 'react-native';
import type { LocalNotification, Notifications } from '../platform/notifications';
import { colors } from '../theme';

const ANDROID_CHANNEL = 'alerts';

const prepareAndroidChannel = () =>
  notifee.createChannel({
    id: ANDROID_CHANNEL,
    name: t('reminders:notification.kind'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });

const toNotifee = ({ id, title, body, channelId }: LocalNotification): Notification => ({
  id,
  title: asPlainText(title),
  body: asPlainText(body),
  data: { channelId },
  ios: { sound: 'default' },
  android: {
    channelId: ANDROID_CHANNEL,
    smallIcon: 'ic_notification',
    color: colors.ember,
    pressAction: { id: 'default' },
  },
});

// On Android, Notifee reads titles and bodies as HTML.
const asPlainText = (text: string) =>
  Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;

export const notifications: Notifications = {
  async checkAccess() {
    const { authorizationStatus, android } = await notifee.getNotificationSettings();
    const silenced = await notifee.isChannelBlocked(ANDROID_CHANNEL);
    return {
      allowed: authorizationStatus >= AuthorizationStatus.AUTHORIZED && !silenced,
      punctual: android.alarm !== AndroidNotificationSetting.DISABLED,
    };
  },

  askPermission: async () => void (await notifee.requestPermission()),

  openSettings(what) {
    if (Platform.OS === 'ios') return Linking.openSettings();
    return what === 'punctual'
      ? notifee.openAlarmPermissionSettings()
      : notifee.openNotificationSettings();
  },

  async show(notification) {
    await prepareAndroidChannel();
    await notifee.displayNotification(toNotifee(notification));
  },

  async schedule(wanted, now) {
    const phoneAheadMs = Date.now() - now;
    const { punctual } = await notifications.checkAccess();
    // An exact alarm that Android does not permit is dropped without a word.
    const type = punctual
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE;

    for (const id of await notifee.getTriggerNotificationIds()) {
      if (!wanted.some((kept) => kept.id === id)) await notifee.cancelTriggerNotification(id);
    }
    await prepareAndroidChannel();
    for (const notification of wanted) {
      await notifee.createTriggerNotification(toNotifee(notification), {
        type: TriggerType.TIMESTAMP,
        // Notifee throws for a time that has just passed.
        timestamp: Math.max(notification.at + phoneAheadMs, Date.now() + 2 * SECOND),
        alarmManager: { type },
      });
    }
  },

  waitingIds: () => notifee.getTriggerNotificationIds(),

  onOpen(listener) {
    function open(notification: Notification | undefined) {
      const channelId = notification?.data?.channelId;
      if (typeof channelId === 'string') listener(channelId);
    }
    async function onEvent({ type, detail }: Event) {
      if (type === EventType.PRESS) open(detail.notification);
    }
    notifee.onForegroundEvent(onEvent);
    notifee.onBackgroundEvent(onEvent);
    // iOS reports the tap that started the app as an event.
    if (Platform.OS === 'android') {
      void notifee.getInitialNotification().then((initial) => open(initial?.notification));
    }
  },
};
