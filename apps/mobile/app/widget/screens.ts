import { WidgetSettingsPage } from './widget-settings';

export const widgetScreens = {
  WidgetSettings: { screen: WidgetSettingsPage, linking: 'settings/widget' },
};
