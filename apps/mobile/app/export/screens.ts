export const exportScreens = {
  Export: { screen: () => null, linking: 'export' },
};
