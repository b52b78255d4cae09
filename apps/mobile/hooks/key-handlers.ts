export interface KeyHandlers {
  /** Gives true for a key that it has used. */
  onKey: (key: string, code: string) => boolean;
  onPaste?: (text: string) => void;
}
