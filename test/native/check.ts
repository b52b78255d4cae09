// What can be checked of the phone apps without Xcode or the Android SDK. Run it with `npm run check:native`.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkAndroid } from './android.ts';
import { checkBundles } from './bundles.ts';
import { checkIos } from './ios.ts';
import { APP, copyApp, expo } from './project.ts';

const folder = mkdtempSync(join(tmpdir(), 'cardfold-native-'));
process.on('exit', () => rmSync(folder, { recursive: true }));

console.log('Generating the Android and iOS projects');
const copy = copyApp(folder);
expo(copy, 'prebuild', '--no-install');

console.log('Exporting the Android and iOS bundles');
const bundles = join(folder, 'bundles');
// Hermes has no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
expo(APP, 'export', '-p', 'android', '-p', 'ios', '--source-maps', '--output-dir', bundles, ...bytecode);

checkBundles(bundles);
await checkAndroid(copy);
checkIos(copy);
