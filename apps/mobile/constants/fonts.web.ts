import Ionicons from '@expo/vector-icons/Ionicons';
import cyrillic from '@fontsource-variable/inter/files/inter-cyrillic-wght-normal.woff2';
import extended from '@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2';
import latin from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import type { TextStyle } from 'react-native';

export const font = (weight: TextStyle['fontWeight']): TextStyle => ({
  fontFamily: 'Inter, system-ui, sans-serif',
  fontWeight: weight,
});

function addFace(address: string, unicodeRange?: string) {
  const face = new FontFace('Inter', `url("${address}")`, {
    weight: '100 900',
    display: 'swap',
    unicodeRange,
  });
  document.fonts.add(face);
  return face;
}

/** The browser fetches a script's file only when a page uses it. */
export function loadFonts(): Promise<unknown> {
  const main = addFace(latin);
  addFace(extended, 'U+100-130, U+132-151, U+154-24F, U+20A0-20AB, U+20AD-20C0');
  addFace(cyrillic, 'U+400-45F, U+2116');
  return Promise.all([main.load(), Ionicons.loadFont()]);
}
