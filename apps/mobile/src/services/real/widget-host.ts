import type { WidgetHost } from '../widget-host';

/** A browser has no widgets. Android and iOS each have their own file. */
export const deviceWidgetHost = (): WidgetHost | null => null;
