import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';
import type {
  LocalNotification,
  Notifications,
  TimedNotification,
} from '../../../../mobile/src/platform/notifications';
import { followDevClock } from '../../dev-clock';
import { askForPermission, showBanner, showSystemSettings } from './system-ui';

// As on Android, the system asks twice and then no more.
const MAX_PROMPTS = 2;

/** What the phone's system remembers while the app is closed. */
const system = createStore(
  persist(
    () => ({ allowed: false, punctual: true, prompts: 0, waiting: [] as TimedNotification[] }),
    { name: 'phone.notifications' },
  ),
);

let openChannel: (channelId: string) => void;
let stopClock: (() => void) | undefined;

function show(notification: LocalNotification) {
  if (system.getState().allowed)
    showBanner(notification, () => openChannel(notification.channelId));
}

function keepWaiting(waiting: TimedNotification[]) {
  system.setState({ waiting });
  stopClock?.();
  if (waiting.length > 0) stopClock = followDevClock(showDue);
}

function showDue(now: number) {
  const { waiting } = system.getState();
  waiting.filter(({ at }) => at <= now).forEach(show);
  keepWaiting(waiting.filter(({ at }) => at > now));
}

export const browserNotifications: Notifications = {
  async checkAccess() {
    const { allowed, punctual } = system.getState();
    return { allowed, punctual };
  },
  async askPermission() {
    const { allowed, prompts } = system.getState();
    if (allowed || prompts >= MAX_PROMPTS) return;
    system.setState({ allowed: await askForPermission(), prompts: prompts + 1 });
  },
  async openSettings() {
    await showSystemSettings(system.getState(), (change) => system.setState(change));
    // Back from the system's settings, the app comes to the foreground.
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  },
  show: async (notification) => show(notification),
  schedule: async (notifications) => keepWaiting(notifications),
  waitingIds: async () => system.getState().waiting.map(({ id }) => id),
  onOpen(listener) {
    openChannel = listener;
    // phone.html?alert=CHANNEL starts the app as a tap on an alert does.
    const tapped = new URLSearchParams(location.search).get('alert');
    if (tapped) listener(tapped);
  },
};
