import { Platform, type KeyboardTypeOptions } from 'react-native';

/** For an amount that may be negative. The decimal pad has no minus on iOS, in Safari either. */
export const SIGNED_KEYBOARD = Platform.select<KeyboardTypeOptions>({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
});
