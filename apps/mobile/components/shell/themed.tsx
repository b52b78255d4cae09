import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions, View } from 'react-native';
import { PALETTES } from '@/constants/theme';
import { LargeTextContext, PaletteContext } from '@/hooks/use-look';
import { useAppSelector } from '@/hooks/use-store';
import { selectLanguage } from '@/src/store/selectors/user';
import { dressSystem } from './dress-system';

const LARGE_TEXT_ABOVE = 1.2;

/** The text size, and light or dark by the user's choice or else the system's. */
export function Themed({ children }: { children: ReactNode }) {
  const system = useColorScheme();
  const { fontScale } = useWindowDimensions();
  const theme = useAppSelector(({ device }) => device.preferences.theme);
  const language = useAppSelector(selectLanguage);
  const palette = (theme === 'system' ? system : theme) === 'dark' ? PALETTES.dark : PALETTES.light;
  useEffect(() => dressSystem({ theme, palette, language }), [theme, palette, language]);

  return (
    <PaletteContext value={palette}>
      <StatusBar style={palette.dark ? 'light' : 'dark'} />
      <View style={[styles.ground, { backgroundColor: palette.page }]}>
        <LargeTextContext value={fontScale > LARGE_TEXT_ABOVE}>{children}</LargeTextContext>
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({ ground: { flex: 1 } });
