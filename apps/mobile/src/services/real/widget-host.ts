import type { WidgetHost } from '../widget-host';

export const deviceWidgetHost = (): WidgetHost => null;
