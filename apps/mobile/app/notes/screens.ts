export const noteScreens = {
  Notes: { screen: () => null, linking: 'notes' },
};
