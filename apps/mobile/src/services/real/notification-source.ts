import type { NotificationSource } from '../notification-source';

export const deviceNotificationSource = (): NotificationSource => null;
