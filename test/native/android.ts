import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { LANGUAGES } from '@cardfold/core/text';
import { linkedLibraries, read, XML } from './project.ts';

const PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'DETECT_SCREEN_CAPTURE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
];

const xml = (...path) => XML.parseXMLAsync(read(...path));
const nameOf = ({ $ }) => $['android:name'];
const named = (elements, name) => elements.find((element) => nameOf(element).endsWith(name));
const isRemoved = ({ $ }) => $['tools:node'] === 'remove';
const actionsOf = (element) => element['intent-filter'].flatMap(({ action }) => action.map(nameOf));

export async function checkAndroid(app) {
  const main = join(app, 'android/app/src/main');
  const { manifest } = await xml(main, 'AndroidManifest.xml');
  const [application] = manifest.application;
  const libraries = linkedLibraries('android');
  const paths = [...libraries.values()]
    .map((folder) => `${folder}/src/main/AndroidManifest.xml`)
    .filter(existsSync);
  const manifests = [manifest, ...(await Promise.all(paths.map(async (path) => (await xml(path)).manifest)))];
  const assertExists = (...files) =>
    assert.deepEqual(
      files.filter((file) => !existsSync(join(main, file))),
      [],
    );

  test('Android has a resizable widget that redraws itself, with its preview and fonts', async () => {
    const receiver = named(application.receiver, '.widget.Overview');
    assert.ok(actionsOf(receiver).includes('android.appwidget.action.APPWIDGET_UPDATE'));
    const { $ } = (await xml(main, 'res/xml/widgetprovider_overview.xml'))['appwidget-provider'];
    assert.equal($['android:resizeMode'], 'horizontal|vertical');
    assert.equal($['android:updatePeriodMillis'], '1800000');
    assertExists(
      'java/app/cardfold/widget/Overview.java',
      'res/drawable/overview_preview.png',
      'assets/fonts/Inter_500Medium.ttf',
      'assets/fonts/Inter_700Bold.ttf',
    );
  });

  test('Android names the widget in every language', () => {
    assert.equal(named(application.receiver, '.widget.Overview').$['android:label'], '@string/widget_name');
    assert.match(
      read(main, 'res/values/strings.xml'),
      /"widget_overview_description"[^>]*>@string\/widget_description</,
    );
    for (const folder of ['values', ...LANGUAGES.map((language) => `values-b+${language}`)])
      assert.match(read(main, 'res', folder, 'strings.xml'), /"widget_name".*"widget_description"/s);
    assert.deepEqual(read(main, 'res/xml/locales_config.xml').match(/(?<=name=")\w+/g), [...LANGUAGES]);
  });

  test('Android serves the widget’s picture through our own provider', () => {
    assert.ok(isRemoved(named(application.provider, '.RNWidgetImageProvider')));
    const theirs = read(libraries.get('react-native-android-widget'), 'src/main/AndroidManifest.xml');
    assert.ok(theirs.includes(named(application.provider, '.PictureProvider').$['android:authorities']));
    assertExists('java/app/cardfold/widget/PictureProvider.java');
  });

  test('Android opens cardfold:// links in the running app', () => {
    const activity = named(application.activity, '.MainActivity');
    const schemes = activity['intent-filter'].flatMap(({ data = [] }) =>
      data.map(({ $ }) => $['android:scheme']),
    );
    assert.deepEqual(schemes, ['cardfold']);
    assert.equal(activity.$['android:launchMode'], 'singleTask');
  });

  test('Android links the notification listener, which only the system can bind', () => {
    const services = manifests.flatMap((each) => each.application?.[0].service ?? []);
    const listener = named(services, '.BankListenerService');
    assert.equal(listener?.$['android:permission'], 'android.permission.BIND_NOTIFICATION_LISTENER_SERVICE');
    assert.deepEqual(actionsOf(listener), ['android.service.notification.NotificationListenerService']);
  });

  test('Android links one widget library', () => {
    const linked = ['react-native-android-widget', 'expo-widgets', '@expo/ui'].filter((name) =>
      libraries.has(name),
    );
    assert.deepEqual(linked, ['react-native-android-widget']);
  });

  test('Android neither backs up nor transfers anything', async () => {
    assert.equal(application.$['android:allowBackup'], 'false');
    assert.equal(application.$['android:dataExtractionRules'], '@xml/data_extraction_rules');
    const rules = (await xml(main, 'res/xml/data_extraction_rules.xml'))['data-extraction-rules'];
    for (const [{ include, exclude }] of [rules['cloud-backup'], rules['device-transfer']]) {
      assert.equal(include, undefined);
      for (const domain of ['root', 'file', 'database', 'sharedpref', 'external'])
        assert.ok(
          exclude.some(({ $ }) => $.domain === domain && $.path === '.'),
          domain,
        );
    }
  });

  test('Android asks for these permissions and no others', () => {
    const asked = manifests.flatMap((each) => each['uses-permission'] ?? []);
    const removed = asked.filter(isRemoved).map(nameOf);
    const kept = new Set(asked.map(nameOf).filter((name) => !removed.includes(name)));
    assert.deepEqual(
      [...kept].sort(),
      PERMISSIONS.map((name) => `android.permission.${name}`),
    );
  });

  test('Android never starts Firebase', () => {
    assert.ok(isRemoved(named(application.provider, '.FirebaseInitProvider')));
    assert.equal(
      named(application['meta-data'], 'firebase_messaging_auto_init_enabled').$['android:value'],
      'false',
    );
    assert.doesNotMatch(read(app, 'android/app/build.gradle'), /google-services/);
  });

  test('Android has room for a large ledger', () => {
    assert.match(read(app, 'android/gradle.properties'), /^AsyncStorage_db_size_in_MB=1024$/m);
  });

  test('Android has its adaptive, monochrome and notification icons and both splashes', () => {
    assert.match(read(main, 'res/mipmap-anydpi-v26/ic_launcher.xml'), /<foreground.*<monochrome/s);
    assert.match(read(main, 'res/values-night/colors.xml'), /#0F172A/);
    assertExists('res/drawable-xxhdpi/notification_icon.png', 'res/drawable-xxhdpi/splashscreen_logo.png');
  });
}
