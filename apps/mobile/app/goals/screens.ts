export const goalScreens = {
  Goals: { screen: () => null, linking: 'goals' },
};
