import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

function findChromium(): string {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const onPath = NAMES.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync);
  const found = process.env.CHROMIUM_PATH || onPath;
  if (!found)
    throw new Error('Chromium is not on the PATH. Install it, or set CHROMIUM_PATH to its program.');
  return found;
}

/** Playwright's launch options for the system's own Chromium. */
export const systemChromium = () => ({
  executablePath: findChromium(),
  args: ['--disable-gpu', '--disable-quic'],
});
