/// <reference types="node" />
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  AndroidConfig,
  IOSConfig,
  withPlugins,
  withStringsXml,
  withXcodeProject,
  type ConfigPlugin,
} from 'expo/config-plugins';
import WORDS from './native-words.json';

type Words = (typeof WORDS)['en'];

/** app.json names the widget by these keys. */
const PICKER_KEYS = ['widget_name', 'widget_description'] as const;
const EXTENSION = 'ExpoWidgetsTarget';
const CATALOGUE = 'Localizable.xcstrings';

const byLanguage = <Value>(pick: (words: Words) => Value) =>
  Object.fromEntries(Object.entries(WORDS).map(([language, words]) => [language, pick(words)]));

const withLocales: ConfigPlugin = (config) => ({
  ...config,
  locales: byLanguage(({ faceId, ...picker }) => ({
    ios: { NSFaceIDUsageDescription: faceId },
    android: picker,
  })),
  ios: { ...config.ios, infoPlist: { ...config.ios?.infoPlist, NSFaceIDUsageDescription: WORDS.en.faceId } },
});

const withAndroidDefaults: ConfigPlugin = (config) =>
  withStringsXml(config, (mod) => {
    const items = PICKER_KEYS.map((name) => ({ $: { name }, _: WORDS.en[name] }));
    mod.modResults = AndroidConfig.Strings.setStringItem(items, mod.modResults);
    return mod;
  });

function catalogueOf() {
  const strings = PICKER_KEYS.map(
    (key) =>
      [
        key,
        {
          localizations: byLanguage((words) => ({ stringUnit: { state: 'translated', value: words[key] } })),
        },
      ] as const,
  );
  return { sourceLanguage: 'en', version: '1.0', strings: Object.fromEntries(strings) };
}

/** An extension looks words up in its own bundle, where Expo's `locales` don't go. */
const withExtensionCatalogue: ConfigPlugin = (config) =>
  withXcodeProject(config, async (mod) => {
    const path = join(mod.modRequest.platformProjectRoot, EXTENSION, CATALOGUE);
    await writeFile(path, JSON.stringify(catalogueOf(), null, 2));

    const project = mod.modResults;
    const group = project.findPBXGroupKey({ name: EXTENSION });
    const file = project.addFile(CATALOGUE, group, { lastKnownFileType: 'text.json.xcstrings' });
    // There is no file when an earlier prebuild has added it.
    if (!file) return mod;
    const [target] = IOSConfig.Target.findNativeTargetByName(project, EXTENSION);
    Object.assign(file, { uuid: project.generateUuid(), target });
    project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', target);
    project.addToPbxBuildFileSection(file);
    project.addToPbxResourcesBuildPhase(file);
    return mod;
  });

/** What the system itself says for us: the Face ID prompt, and the widget's entry in the picker. */
const withNativeWords: ConfigPlugin = (config) =>
  withPlugins(config, [withLocales, withAndroidDefaults, withExtensionCatalogue]);

export default withNativeWords;
