import type { SourceApp } from '@cardfold/core/drafts';
import type { Notice } from '@cardfold/core/notices';

/** Another app's notification. Its text must never be stored, logged, dispatched or sent. */
export interface PostedNotification {
  appId: string;
  postedAt: number;
  /** Found still showing when the listener connected, so it may have been delivered before. */
  swept: boolean;
  notice: Notice;
}

/** Access can be granted while nothing arrives, so the two are told apart. */
export interface ListenerStatus {
  granted: boolean;
  connected: boolean;
}

export interface NotificationSource {
  /** Sets the apps whose notifications are delivered, also while Cardfold is closed. None stops the listener. */
  listenTo(appIds: string[]): Promise<void>;
  /** Sets the one receiver, while the app starts. It must not reject. */
  onPosted(receive: (posted: PostedNotification) => Promise<void>): void;
  status(): Promise<ListenerStatus>;
  onStatusChange(listener: () => void): void;
  rebind(): Promise<void>;
  installedApps(): Promise<SourceApp[]>;
  /** Opens the system's screen on which access is granted. */
  openAccessSettings(): Promise<void>;
  /** Opens the system's page about Cardfold, which has "Allow restricted settings". */
  openAppInfo(): Promise<void>;
}
