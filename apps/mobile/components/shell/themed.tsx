import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { PALETTES } from '@/constants/theme';
import { PaletteContext } from '@/hooks/use-look';
import { useAppSelector } from '@/hooks/use-store';
import { selectLanguage } from '@/src/store/selectors/user';
import { dressSystem } from './dress-system';

/** Light or dark, by the user's choice or else the system's. */
export function Themed({ children }: { children: ReactNode }) {
  const system = useColorScheme();
  const theme = useAppSelector(({ device }) => device.preferences.theme);
  const language = useAppSelector(selectLanguage);
  const palette = (theme === 'system' ? system : theme) === 'dark' ? PALETTES.dark : PALETTES.light;
  useEffect(() => dressSystem({ theme, palette, language }), [theme, palette, language]);

  return (
    <PaletteContext value={palette}>
      <StatusBar style={palette.dark ? 'light' : 'dark'} />
      <View style={[styles.ground, { backgroundColor: palette.page }]}>{children}</View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({ ground: { flex: 1 } });
