import { LockSettingsPage } from './lock-settings';

export const lockScreens = {
  LockSettings: { screen: LockSettingsPage, linking: 'settings/lock' },
};
