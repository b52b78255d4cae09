/** Keeps the app's picture out of the system's app switcher. */
export interface PrivacyScreen {
  /** Needs a window, so it is called from a screen and never from a background task. */
  raise(): Promise<void>;
  lower(): Promise<void>;
}
