import { requireOptionalNativeModule } from 'expo';
import { AppRegistry, Linking } from 'react-native';
import type { NotificationSource } from '../notification-source';
import { fromNative, type NativeNotification } from './native-notification';

/** Started by TaskQueue.kt. */
const TASK = 'BankNotification';

/** modules/bank-notifications. */
interface BankNotifications extends Pick<
  NotificationSource,
  'listenTo' | 'status' | 'rebind' | 'installedApps' | 'openAccessSettings'
> {
  addListener(event: 'onConnectionChange', listener: () => void): unknown;
}

/** Null on iOS, which lets no app read another's notifications. */
export function deviceNotificationSource(): NotificationSource | null {
  const native = requireOptionalNativeModule<BankNotifications>('BankNotifications');
  if (!native) return null;
  return {
    listenTo: (appIds) => native.listenTo(appIds),
    onPosted: (receive) =>
      AppRegistry.registerHeadlessTask(TASK, () => (data: NativeNotification) => receive(fromNative(data))),
    status: () => native.status(),
    onStatusChange: (listener) => void native.addListener('onConnectionChange', listener),
    rebind: () => native.rebind(),
    installedApps: () => native.installedApps(),
    openAccessSettings: () => native.openAccessSettings(),
    openAppInfo: () => Linking.openSettings(),
  };
}
