/** Runs one task now and then while the app is closed, when the system allows. */
export interface BackgroundRunner {
  /** Call it as the app loads, since the system may have started it just for this. The task tells whether it succeeded. */
  define(task: () => Promise<boolean>): void;
  setEnabled(enabled: boolean): Promise<void>;
}
