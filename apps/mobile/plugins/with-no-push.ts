import {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { setProvider } from './android-project';

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

/** expo-notifications bundles Firebase messaging, which this provider would start with the app. */
const withoutFirebase: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = getMainApplicationOrThrow(mod.modResults);
    addMetaDataItemToMainApplication(application, 'firebase_messaging_auto_init_enabled', 'false');
    setProvider(application, {
      'android:name': 'com.google.firebase.provider.FirebaseInitProvider',
      'android:authorities': '${applicationId}.firebaseinitprovider',
      'tools:node': 'remove',
    });
    return mod;
  });

/** expo-notifications and expo-widgets both add it, whatever their options say. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

const withoutLiveActivities: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.NSSupportsLiveActivities = false;
    return mod;
  });

/** Reminders are local notifications. Keep this before the libraries in app.json: the first plugin runs last. */
const withNoPush: ConfigPlugin = (config) =>
  withPlugins(config, [withoutFirebase, withoutPushEntitlement, withoutLiveActivities]);

export default withNoPush;
