export const widgetScreens = {
  WidgetSettings: { screen: () => null, linking: 'settings/widget' },
};
