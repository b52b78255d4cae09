import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';
import { setProvider, withAndroidFile } from './android-project';

const AUTHORITY = '${applicationId}.rnwidget.imageprovider';

/**
 * react-native-android-widget serves the widget's picture, balances and all, to any app that asks.
 * This puts a provider in its place that answers the launcher and the system only.
 */
const withPrivateWidgetPicture: ConfigPlugin = (config) =>
  withAndroidManifest(withAndroidFile(config, 'java/app/cardfold/widget/PictureProvider.java'), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    setProvider(application, {
      'android:name': 'com.reactnativeandroidwidget.RNWidgetImageProvider',
      'android:authorities': AUTHORITY,
      'tools:node': 'remove',
    });
    setProvider(application, {
      'android:name': 'app.cardfold.widget.PictureProvider',
      'android:authorities': AUTHORITY,
      'android:exported': 'true',
    });
    return mod;
  });

export default withPrivateWidgetPicture;
