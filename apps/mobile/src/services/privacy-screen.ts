export type PrivacyScreen = unknown;
