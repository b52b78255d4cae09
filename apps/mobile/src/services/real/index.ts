import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues } from 'expo-crypto';
import { Platform } from 'react-native';
import type { Services } from '../services';
import { deviceBackgroundRunner } from './background-runner';
import { deviceBiometrics } from './biometrics';
import { secrets, storage } from './device-storage';
import { deviceFileSharer } from './file-sharer';
import { httpBackend } from './http-backend';
import { deviceLocale } from './locale';
import { deviceNotificationSource } from './notification-source';
import { deviceNotifier } from './notifier';
import { devicePresence } from './presence';
import { devicePrivacyScreen } from './privacy-screen';
import { deviceWidgetHost } from './widget-host';

export function realServices(): Services {
  const serverAddress: string = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (!serverAddress && Platform.OS !== 'web') {
    throw new Error('Set EXPO_PUBLIC_API_URL to the address of your Cardfold server');
  }
  return {
    backend: httpBackend(serverAddress),
    storage,
    secrets,
    presence: devicePresence(serverAddress),
    locale: deviceLocale(),
    now: () => Date.now(),
    randomBytes: (count) => getRandomValues(new Uint8Array(count)),
    sha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    notifier: deviceNotifier(),
    files: deviceFileSharer(),
    notificationSource: deviceNotificationSource(),
    widget: deviceWidgetHost(),
    background: deviceBackgroundRunner(),
    biometrics: deviceBiometrics(),
    privacyScreen: devicePrivacyScreen(),
  };
}
