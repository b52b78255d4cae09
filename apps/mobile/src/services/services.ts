import type { Backend } from './backend';
import type { BackgroundRunner } from './background-runner';
import type { Biometrics } from './biometrics';
import type { DeviceLocale } from './device-locale';
import type { FileSharer } from './file-sharer';
import type { NotificationSource } from './notification-source';
import type { Notifier } from './notifier';
import type { Presence } from './presence';
import type { PrivacyScreen } from './privacy-screen';
import type { DeviceStorage, SecretStore } from './storage';
import type { WidgetHost } from './widget-host';

/** Everything outside the app. An entry point builds these and hands them in. Null means the platform has none. */
export interface Services {
  backend: Backend;
  storage: DeviceStorage;
  secrets: SecretStore;
  presence: Presence;
  locale: DeviceLocale;
  now: () => number;
  randomBytes: (count: number) => Uint8Array;
  /** As lower-case hex. */
  sha256: (text: string) => Promise<string>;
  notifier: Notifier;
  files: FileSharer;
  notificationSource: NotificationSource | null;
  widget: WidgetHost | null;
  background: BackgroundRunner | null;
  biometrics: Biometrics | null;
  privacyScreen: PrivacyScreen | null;
}
