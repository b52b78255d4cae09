import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import type { TextStyle } from 'react-native';

export type Weight = 400 | 500 | 600 | 700;

/** A font loaded at run time is a family of one weight. */
export const font = (weight: Weight): TextStyle => ({ fontFamily: `Inter${weight}` });

export const loadFonts = (): Promise<unknown> =>
  loadAsync({
    Inter400: Inter_400Regular,
    Inter500: Inter_500Medium,
    Inter600: Inter_600SemiBold,
    Inter700: Inter_700Bold,
    ...Ionicons.font,
  });
