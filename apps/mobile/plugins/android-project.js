// @ts-check
// JavaScript, because Expo compiles a TypeScript plugin but not what it imports.
const { cp } = require('node:fs/promises');
const { basename, join } = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

/**
 * Replaces a provider of the same name, so that a second prebuild adds nothing.
 * @param {{ $: object, provider?: { $: Record<string, string> }[] }} application
 * @param {Record<string, string>} attributes
 */
function setProvider(application, attributes) {
  const others = application.provider?.filter(({ $ }) => $['android:name'] !== attributes['android:name']);
  application.provider = [...(others ?? []), { $: attributes }];
}

/**
 * Copies the file of that name from plugins/android to a path under the project's app/src/main.
 * @type {import('expo/config-plugins').ConfigPlugin<string>}
 */
const withAndroidFile = (config, path) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      await cp(
        join(projectRoot, 'plugins/android', basename(path)),
        join(platformProjectRoot, 'app/src/main', path),
      );
      return mod;
    },
  ]);

module.exports = { setProvider, withAndroidFile };
