import { AboutPage } from './about';
import { SettingsPage } from './settings';

export const settingsScreens = {
  Settings: { screen: SettingsPage, linking: 'settings' },
  About: { screen: AboutPage, linking: 'settings/about' },
};
