export type Notifier = unknown;
