/** Whether the user is looking at the app, and whether the device has a network. */
export interface Presence {
  inFront(): boolean;
  onFrontChange(listener: (inFront: boolean) => void): void;
  onNetworkChange(listener: () => void): void;
}
