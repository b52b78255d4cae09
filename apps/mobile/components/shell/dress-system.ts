import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { Palette } from '@/constants/theme';
import type { Preferences } from '@/src/store/slices/device';

/** Makes what the system draws for us, such as the keyboard and pickers, match the app. */
export function dressSystem({
  theme,
  palette,
}: {
  theme: Preferences['theme'];
  palette: Palette;
  language: string;
}): void {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  void setBackgroundColorAsync(palette.page);
}
