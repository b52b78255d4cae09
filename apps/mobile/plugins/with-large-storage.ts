import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const MEGABYTES = '1024';

/** On Android, AsyncStorage refuses writes beyond 6 MB unless it is built with a higher cap. */
const withLargeStorage: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      MEGABYTES,
    );
    return mod;
  });

export default withLargeStorage;
