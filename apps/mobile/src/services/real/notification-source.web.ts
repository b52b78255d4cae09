import type { NotificationSource } from '../notification-source';

/** A browser can't read other apps' notifications. */
export const deviceNotificationSource = (): NotificationSource | null => null;
