import {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withInfoPlist,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { withAndroidFile } from './android-project';

/** Since Android 12, `allowBackup: false` no longer stops a transfer to a new phone. These rules do. */
const withExtractionRules: ConfigPlugin = (config) =>
  withAndroidManifest(withAndroidFile(config, 'res/xml/data_extraction_rules.xml'), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    application.$['android:fullBackupContent'] = 'false';
    return mod;
  });

const withStorageExcluded: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.RCTAsyncStorageExcludeFromBackup = true;
    return mod;
  });

const EXCLUDE_APP_GROUP = `\
    if let group = Bundle.main.object(forInfoDictionaryKey: "ExpoWidgetsAppGroupIdentifier") as? String,
      let container = FileManager.default.containerURL(forSecurityApplicationGroupIdentifier: group) {
      var library = container.appendingPathComponent("Library")
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? library.setResourceValues(values)
    }`;

/** The widget's timeline is in the app group's preferences, which only code can exclude. */
const withAppGroupExcluded: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_APP_GROUP,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      tag: 'cardfold-no-backup',
      comment: '//',
    }).contents;
    return mod;
  });

/** Drafts must stay on the phone, and everything else comes back from the server. */
const withNoBackup: ConfigPlugin = (config) =>
  withPlugins(config, [withExtractionRules, withStorageExcluded, withAppGroupExcluded]);

export default withNoBackup;
