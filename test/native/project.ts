import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, relative, resolve } from 'node:path';

export const APP = resolve('apps/mobile');

const fromApp = createRequire(join(APP, 'package.json'));
const GENERATED = ['android', 'ios', 'dist', '.expo', 'node_modules'];

export const { IOSConfig, XML } = fromApp('expo/config-plugins');

export const read = (...path) => readFileSync(join(...path), 'utf8');

/** Runs Expo's command line and gives its output. A failure throws with what it printed. */
export const expo = (cwd, ...words) =>
  execFileSync(process.execPath, [fromApp.resolve('expo/bin/cli'), ...words], {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: 'https://cardfold.example',
    },
  });

/** Prebuild writes into the app's folder and its package.json, so it gets a copy. */
export function copyApp(folder) {
  const copy = join(folder, 'apps/mobile');
  cpSync(APP, copy, { recursive: true, filter: (path) => !GENERATED.includes(relative(APP, path)) });
  cpSync('package.json', join(folder, 'package.json'));
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'));
  return copy;
}

/** The native libraries that a build would link, each with its folder. */
export function linkedLibraries(platform) {
  const ask = (command, name) =>
    JSON.parse(
      execFileSync(
        process.execPath,
        [fromApp.resolve('expo/bin/autolinking'), command, '-p', name, '--json'],
        { cwd: APP, encoding: 'utf8' },
      ),
    );
  const { modules } = ask('resolve', platform === 'ios' ? 'apple' : platform);
  const { dependencies } = ask('react-native-config', platform);
  return new Map([
    ...modules.map(({ packageName, projects }) => [packageName, projects?.[0].sourceDir]),
    ...Object.values(dependencies).map(({ name, platforms }) => [name, platforms[platform]?.sourceDir]),
  ]);
}
