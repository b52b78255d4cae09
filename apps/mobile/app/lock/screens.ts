export const lockScreens = {
  LockSettings: { screen: () => null, linking: 'settings/lock' },
};
