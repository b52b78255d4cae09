export type NotificationSource = unknown;
