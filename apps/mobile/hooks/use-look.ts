import { createContext, use } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { PALETTES, WIDE_FROM, type Palette } from '@/constants/theme';

export const PaletteContext = createContext(PALETTES.light);

export const usePalette = (): Palette => use(PaletteContext);

export const useIsWide = (): boolean => useWindowDimensions().width >= WIDE_FROM;

export const LargeTextContext = createContext(false);

/** Whether the system's text size is so large that things which share a line need one each. */
export const useLargeText = (): boolean => use(LargeTextContext);

/** Makes a hook for styles that depend on the palette. Each sheet is built once. */
export function themedStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  build: (palette: Palette) => Sheet & StyleSheet.NamedStyles<Record<string, unknown>>,
) {
  const sheets = new Map<Palette, Sheet>();
  const sheetFor = (palette: Palette) => {
    const sheet = sheets.get(palette) ?? StyleSheet.create<Sheet>(build(palette));
    sheets.set(palette, sheet);
    return sheet;
  };
  return function useStyles(): Sheet {
    return sheetFor(usePalette());
  };
}
