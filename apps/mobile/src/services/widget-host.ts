import type { WidgetSnapshot } from '@cardfold/core/widget';

/** The home screen's side of the widget. */
export interface WidgetHost {
  /** The snapshot that was last written, also by an earlier run of the app. */
  read(): Promise<WidgetSnapshot | null>;
  /** Stores a snapshot and redraws every placed widget. */
  write(snapshot: WidgetSnapshot): Promise<void>;
  /** Asks the launcher to offer the widget, and tells whether it could. Only Android has this. */
  pin?: () => Promise<boolean>;
}
