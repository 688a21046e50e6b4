export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The TV channel that a tap opens. */
  channelId: string;
}

export interface TimedNotification extends LocalNotification {
  /** On the server's clock. */
  at: number;
}

export interface NotificationAccess {
  allowed: boolean;
  /** False where Android withholds exact alarms, and may show a notification minutes late. */
  punctual: boolean;
}

export interface Notifications {
  checkAccess(): Promise<NotificationAccess>;
  /** Shows the system's prompt, unless the system has stopped asking. */
  askPermission(): Promise<void>;
  openSettings(what: keyof NotificationAccess): Promise<void>;
  show(notification: LocalNotification): Promise<void>;
  /** Replaces all that are waiting. `now` is the server's time, which the phone's may not be. */
  schedule(notifications: TimedNotification[], now: number): Promise<void>;
  waitingIds(): Promise<string[]>;
  /** Also hears of the tap that started the app. */
  onOpen(listener: (channelId: string) => void): void;
}
