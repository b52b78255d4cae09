export type BackgroundRunner = unknown;
