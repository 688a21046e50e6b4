import { DeviceEventEmitter, NativeModules } from 'react-native';
import { emitsEvents, isAndroid } from './system';

const EXACT_ALARM_TYPES = [2, 3, 4];
const PRESS = 1;

export const tray = {
  authorizationStatus: 1,
  allowsExactAlarms: true,
  channelBlocked: false,
  waiting: new Map(),
  shown: [],
  startedAppWith: null,
  tap: (notification) =>
    DeviceEventEmitter.emit('app.notifee.notification-event', {
      type: PRESS,
      detail: { notification },
    }),
};

const channels = new Set();
const canShow = ({ android }) => !isAndroid || channels.has(android.channelId);

NativeModules.NotifeeApiModule = {
  ...emitsEvents,
  ANDROID_API_LEVEL: 36,
  getNotificationSettings: async () => ({
    authorizationStatus: tray.authorizationStatus,
    ...(isAndroid && { android: { alarm: Number(tray.allowsExactAlarms) } }),
  }),
  isChannelBlocked: async () => tray.channelBlocked,
  createChannel: async ({ id }) => channels.add(id),
  displayNotification: async (notification) =>
    canShow(notification) && tray.shown.push(notification),
  async createTriggerNotification(notification, { timestamp, alarmManager }) {
    const isDropped =
      isAndroid && !tray.allowsExactAlarms && EXACT_ALARM_TYPES.includes(alarmManager.type);
    if (canShow(notification) && !isDropped) tray.waiting.set(notification.id, timestamp);
  },
  getTriggerNotificationIds: async () => [...tray.waiting.keys()],
  cancelTriggerNotification: async (id) => tray.waiting.delete(id),
  cancelAllNotificationsWithIds: async ([id]) => tray.waiting.delete(id),
  getInitialNotification: async () => tray.startedAppWith,
};
