export type WidgetHost = unknown;
