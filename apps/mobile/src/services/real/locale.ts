import { getLocales } from 'expo-localization';
import type { DeviceLocale } from '../device-locale';

export const deviceLocale = (): DeviceLocale => ({
  tags: getLocales().map(({ languageCode, regionCode }) =>
    [languageCode, regionCode].filter(Boolean).join('-'),
  ),
  currency: getLocales()[0].currencyCode,
});
