// Renders every icon from apps/mobile/assets/mark.svg. Run it with `npm run icons` after changing the mark.
import { readFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import { systemChromium } from '../chromium.ts';

interface Icon {
  size: number;
  /** The mark's width as a percentage of the icon's. */
  mark: number;
  ground: 'square' | 'rounded' | 'none';
}

// Launchers crop adaptive and maskable icons to a circle, so the mark is smaller on those.
const ICONS: Record<string, Icon> = {
  'assets/icon.png': { size: 1024, mark: 62.5, ground: 'square' },
  'assets/adaptive-foreground.png': { size: 1024, mark: 42, ground: 'none' },
  'assets/adaptive-monochrome.png': { size: 1024, mark: 38, ground: 'none' },
  'assets/splash.png': { size: 512, mark: 62.5, ground: 'rounded' },
  'assets/favicon.png': { size: 48, mark: 75, ground: 'rounded' },
  'assets/notification-icon.png': { size: 96, mark: 87.5, ground: 'none' },
  'assets/mark.png': { size: 192, mark: 62.5, ground: 'rounded' },
  'public/icons/192.png': { size: 192, mark: 62.5, ground: 'rounded' },
  'public/icons/512.png': { size: 512, mark: 62.5, ground: 'rounded' },
  'public/icons/maskable.png': { size: 512, mark: 56.25, ground: 'square' },
};

const mark = await readFile('apps/mobile/assets/mark.svg', 'utf8');

// Chromium dithers a CSS gradient, which makes the file many times larger, so it is drawn as flat bands.
const BANDS = 32;
const gradient = Array.from(
  { length: BANDS },
  (_, band) =>
    `<div style="flex:1;background:color-mix(in srgb, #585BF0, #4F46E5 ${(100 * band) / (BANDS - 1)}%)"></div>`,
).join('');

const pageOf = (icon: Icon) => `
  <body style="margin:0;height:100vh;display:grid;place-items:center">
    <div style="position:fixed;inset:0;display:flex;flex-direction:column;overflow:hidden;
      border-radius:${icon.ground === 'rounded' ? 23 : 0}%">${icon.ground === 'none' ? '' : gradient}</div>
    <div style="position:relative;display:grid;width:${icon.mark}%">${mark}</div>
  </body>`;

const browser = await chromium.launch(systemChromium());
const page = await browser.newPage();
for (const [file, icon] of Object.entries(ICONS)) {
  await page.setViewportSize({ width: icon.size, height: icon.size });
  await page.setContent(pageOf(icon));
  await page.screenshot({ path: `apps/mobile/${file}`, omitBackground: true });
}
await browser.close();
