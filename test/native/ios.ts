import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { LANGUAGES } from '@cardfold/core/text';
import { IOSConfig, linkedLibraries, read } from './project.ts';

const EXTENSION = 'ExpoWidgetsTarget';
const GROUP = 'group.app.cardfold';
const GROUPS = 'com.apple.security.application-groups';

const keysOf = (plist) => plist.match(/(?<=<key>)[^<]+/g);

/** The string or strings under a key of a property list. */
const stringsAt = (plist, key) =>
  plist.match(new RegExp(`<key>${key}</key>\\s*<(\\w+)>.*?</\\1>`, 's'))[0].match(/(?<=<string>)[^<]+/g);

export function checkIos(app) {
  const ios = join(app, 'ios');
  const info = read(ios, 'Cardfold/Info.plist');
  const project = IOSConfig.XcodeUtils.getPbxproj(app);
  const filesOf = (targetName, kind) => {
    const [, { buildPhases }] = IOSConfig.Target.findNativeTargetByName(project, targetName);
    const phases = project.hash.project.objects[`PBX${kind}BuildPhase`];
    return buildPhases
      .flatMap(({ value }) => phases[value]?.files ?? [])
      .map(({ comment }) => comment.split(' ')[0]);
  };

  test('iOS embeds the widget extension in three sizes', () => {
    assert.deepEqual(filesOf('Cardfold', 'CopyFiles'), [`${EXTENSION}.appex`]);
    assert.ok(filesOf(EXTENSION, 'Sources').includes('Overview.swift'));
    assert.match(read(ios, EXTENSION, 'Overview.swift'), /\[\.systemSmall, \.systemMedium, \.systemLarge\]/);
    const libraries = linkedLibraries('ios');
    assert.ok(libraries.has('expo-widgets') && libraries.has('@expo/ui'));
  });

  test('iOS gives the app and the extension one app group, and no other entitlement', () => {
    for (const target of ['Cardfold', EXTENSION]) {
      const entitlements = read(ios, target, `${target}.entitlements`);
      assert.deepEqual(keysOf(entitlements), [GROUPS]);
      assert.deepEqual(stringsAt(entitlements, GROUPS), [GROUP]);
      assert.deepEqual(stringsAt(read(ios, target, 'Info.plist'), 'ExpoWidgetsAppGroupIdentifier'), [GROUP]);
    }
  });

  test('iOS names the widget in every language', () => {
    assert.deepEqual(filesOf(EXTENSION, 'Resources'), ['Localizable.xcstrings']);
    const { strings } = JSON.parse(read(ios, EXTENSION, 'Localizable.xcstrings'));
    const keys = read(ios, EXTENSION, 'Overview.swift').match(/(?<=(DisplayName|description)\(")\w+/g);
    assert.deepEqual(Object.keys(strings), keys);
    for (const key of keys) assert.deepEqual(Object.keys(strings[key].localizations), [...LANGUAGES]);
  });

  test('iOS asks only for Face ID, in every language', () => {
    assert.deepEqual(
      keysOf(info).filter((key) => key.endsWith('UsageDescription')),
      ['NSFaceIDUsageDescription'],
    );
    assert.deepEqual(stringsAt(info, 'CFBundleLocalizations'), [...LANGUAGES]);
    for (const language of LANGUAGES)
      assert.match(
        read(ios, `Cardfold/Supporting/${language}.lproj/InfoPlist.strings`),
        /NSFaceIDUsageDescription = ".+";/,
      );
  });

  test('iOS opens cardfold:// links', () => {
    assert.ok(stringsAt(info, 'CFBundleURLSchemes').includes('cardfold'));
  });

  test('iOS may sync in the background, but not on a push', () => {
    assert.deepEqual(stringsAt(info, 'UIBackgroundModes').sort(), ['fetch', 'processing']);
    assert.deepEqual(stringsAt(info, 'BGTaskSchedulerPermittedIdentifiers'), [
      'com.expo.modules.backgroundtask.processing',
    ]);
  });

  test('iOS backs up neither the storage nor the widget’s timeline', () => {
    assert.match(info, /<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/);
    assert.match(read(ios, 'Cardfold/AppDelegate.swift'), /isExcludedFromBackup = true/);
  });
}
