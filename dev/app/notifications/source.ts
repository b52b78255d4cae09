import type { SourceApp } from '@cardfold/core/drafts';
import type { Notice } from '@cardfold/core/notices';
import type {
  ListenerStatus,
  NotificationSource,
  PostedNotification,
} from '@/src/services/notification-source';

const GRANT = 'dev/notification-access';

const appNamed = (name: string): SourceApp => ({
  id: `com.example.${name.toLowerCase().replace(/\s/g, '')}`,
  name,
});

export const DEMO_BANK = appNamed('Demo Bank');

/** Plays Android. Only the permission outlives a reload: the notification tray is in memory. */
class StandInSource implements NotificationSource {
  private readonly installed = new Set([DEMO_BANK.name, 'Demo Wallet', 'Messages', 'Chat']);
  private readonly tray: PostedNotification[] = [];
  private listed: string[] = [];
  private bound = true;
  private receive?: (posted: PostedNotification) => Promise<void>;
  private statusListener?: () => void;

  async listenTo(appIds: string[]) {
    this.listed = appIds;
  }

  onPosted(receive: (posted: PostedNotification) => Promise<void>) {
    this.receive = receive;
  }

  async status(): Promise<ListenerStatus> {
    const granted = localStorage.getItem(GRANT) === 'true';
    return { granted, connected: granted && this.bound };
  }

  onStatusChange(listener: () => void) {
    this.statusListener = listener;
  }

  installedApps = async () => [...this.installed].map(appNamed);
  rebind = () => this.setBound(true);
  /** There is no system screen, so the user is taken to have allowed it there. */
  openAccessSettings = () => this.setGranted(true);
  openAppInfo = async () => undefined;

  async setGranted(granted: boolean) {
    localStorage.setItem(GRANT, String(granted));
    await this.setBound(granted);
  }

  async setBound(bound: boolean) {
    this.bound = bound;
    this.statusListener?.();
    for (const posted of this.tray) await this.deliver({ ...posted, swept: true });
  }

  /** Posts a notification, installing its app if need be, and tells how far it got. */
  async post(appName: string, notice: Notice): Promise<string> {
    this.installed.add(appName);
    const posted = { appId: appNamed(appName).id, postedAt: Date.now(), swept: false, notice };
    if (this.listed.includes(posted.appId)) this.tray.push(posted);
    return this.deliver(posted);
  }

  private async deliver(posted: PostedNotification) {
    if (!this.listed.includes(posted.appId))
      return 'Not read: drafting is off, or this app is not on the bank list.';
    if (!(await this.status()).connected) return 'Left in the tray until the listener connects.';
    await this.receive?.(posted);
    return 'Delivered to Cardfold.';
  }
}

export const notificationSource = new StandInSource();
