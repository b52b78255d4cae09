export const categoryScreens = {
  Categories: { screen: () => null, linking: 'settings/categories' },
};
