import type { Alarm } from '@cardfold/core/reminders';
import type { Id } from '@cardfold/core/rows';

/** With `undetermined` the app may still ask. After `denied` only the system's settings can allow it. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied' | 'unsupported';

export interface ScheduledReminder extends Pick<
  Alarm,
  'id' | 'reminderId' | 'day' | 'time' | 'repeat' | 'title'
> {
  body: string;
  /** What Android's settings call these notifications. */
  channelName: string;
}

/** Local notifications. Nothing here reaches a push service. */
export interface Notifier {
  /** False in a browser. */
  worksWhileClosed: boolean;
  permissionState(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Opens the system's page for the permission. A browser has none. */
  openSettings?: () => void;
  /** Replaces a pending one of the same id. */
  schedule(reminder: ScheduledReminder): Promise<void>;
  cancel(id: string): Promise<void>;
  pendingIds(): Promise<string[]>;
  /** Takes away the notifications that are already showing. */
  dismissAll(): Promise<void>;
  /** Tells of each tap once, the one that started the app included. Gives a function that stops listening. */
  onTap(listener: (reminderId: Id) => void): () => void;
}
