import assert from 'node:assert/strict';
import { test } from 'node:test';
import { read } from './project.ts';

const WIDGET_LIBRARIES = { android: 'react-native-android-widget', ios: 'expo-widgets' };

export function checkBundles(folder) {
  const { fileMetadata } = JSON.parse(read(folder, 'metadata.json'));
  for (const [platform, library] of Object.entries(WIDGET_LIBRARIES)) {
    const { sources } = JSON.parse(read(folder, `${fileMetadata[platform].bundle}.map`));
    const holds = (name) => sources.some((path) => path.includes(`/node_modules/${name}/`));

    test(`the ${platform} bundle holds its own widget library and not the other`, () => {
      assert.deepEqual(Object.values(WIDGET_LIBRARIES).filter(holds), [library]);
    });

    test(`the ${platform} bundle holds no stand-in, test or web file of ours`, () => {
      const ours = sources.filter((path) => !path.includes('node_modules'));
      assert.ok(ours.some((path) => path.endsWith(`widget-host.${platform}.ts`)));
      assert.deepEqual(
        ours.filter((path) => /^\/dev\/|\/test\/|\.web\./.test(path)),
        [],
      );
    });
  }
}
