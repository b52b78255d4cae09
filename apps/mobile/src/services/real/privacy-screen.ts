import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { PrivacyScreen } from '../privacy-screen';

const FULL_BLUR = 1;

/** iOS blurs the picture. Android blanks it with the flag that also forbids screenshots. */
export const devicePrivacyScreen = (): PrivacyScreen | null =>
  Platform.OS === 'ios'
    ? { raise: () => enableAppSwitcherProtectionAsync(FULL_BLUR), lower: disableAppSwitcherProtectionAsync }
    : { raise: preventScreenCaptureAsync, lower: allowScreenCaptureAsync };
